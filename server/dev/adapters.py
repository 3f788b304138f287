from dev.jobs import InProcessJobQueue
from dev.messaging import InMemoryPushService, LoggingEmailSender, LoggingSmsSender
from kirkit.adapters.media_storage import DirectoryMediaStorage
from kirkit.adapters.registry import Adapters
from kirkit.core.settings import Settings


def build_development_adapters(settings: Settings) -> Adapters:
    return Adapters(
        media_storage=DirectoryMediaStorage(settings.media_directory),
        job_queue=InProcessJobQueue(),
        push_service=InMemoryPushService(),
        email_sender=LoggingEmailSender(),
        sms_sender=LoggingSmsSender(),
    )
