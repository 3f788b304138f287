from dev.jobs import InProcessJobQueue
from dev.messaging import InMemoryPushService, LoggingEmailSender
from kirkit.adapters.media_storage import DirectoryMediaStorage
from kirkit.adapters.registry import Adapters
from tests.support.sms_sender import FakeSmsSender


def build_test_adapters(settings):
    return Adapters(
        media_storage=DirectoryMediaStorage(settings.media_directory),
        job_queue=InProcessJobQueue(),
        push_service=InMemoryPushService(),
        email_sender=LoggingEmailSender(),
        sms_sender=FakeSmsSender(),
    )
