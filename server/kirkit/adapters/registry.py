from dataclasses import dataclass

from kirkit.adapters.email_sender import EmailSender, build_email_sender
from kirkit.adapters.job_queue import JobQueue, build_job_queue
from kirkit.adapters.media_storage import MediaStorage
from kirkit.adapters.push_service import InboxPushService, PushService
from kirkit.adapters.s3_media_storage import build_media_storage
from kirkit.adapters.sms_sender import SmsSender, build_sms_sender
from kirkit.core.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Adapters:
    """Every external system other than PostgreSQL. Each entry point passes its own to `create_app`."""

    media_storage: MediaStorage
    job_queue: JobQueue
    push_service: PushService
    # None where the operator has configured no mail server or gateway.
    email_sender: EmailSender | None
    sms_sender: SmsSender | None


def build_production_adapters(settings: Settings) -> Adapters:
    return Adapters(
        media_storage=build_media_storage(settings),
        job_queue=build_job_queue(settings),
        push_service=InboxPushService(),
        email_sender=build_email_sender(settings),
        sms_sender=build_sms_sender(settings),
    )
