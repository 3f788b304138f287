"""Stand-ins that log messages and keep them in memory. Nothing leaves the process."""

import logging
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from kirkit.adapters.push_service import InboxPushService, PushEvent
from kirkit.domain.languages import Language
from kirkit.domain.notifications import LocalizedText
from kirkit.domain.sms import SmsStatus

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class SentEmail:
    to: str
    subject: str
    body: str


@dataclass(frozen=True)
class SentPush:
    user_ids: list[UUID]
    title: str
    body: str


class LoggingEmailSender:
    def __init__(self) -> None:
        self.messages: list[SentEmail] = []
        self.is_failing = False

    async def send(self, to: str, subject: str, body: str) -> None:
        if self.is_failing:
            raise ConnectionError("is_failing is set")
        self.messages.append(SentEmail(to, subject, body))
        logger.info("E-mail to %s: %s\n%s", to, subject, body)


class LoggingSmsSender:
    async def send(self, to: str, body: str) -> SmsStatus:
        logger.info("SMS to %s: %s", to, body)
        return SmsStatus.SENT


class InMemoryPushService(InboxPushService):
    """Keeps the English text of each message, and fills the real inbox so that the app shows it."""

    def __init__(self) -> None:
        self.messages: list[SentPush] = []
        self.is_failing = False

    async def send(self, user_ids: Sequence[UUID], title: LocalizedText, body: LocalizedText, event: PushEvent) -> None:
        await super().send(user_ids, title, body, event)
        if self.is_failing:
            raise ConnectionError("is_failing is set")
        self.messages.append(SentPush(list(user_ids), title[Language.EN], body[Language.EN]))
