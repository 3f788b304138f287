"""The interface to push notifications, and its adapter for the stored inbox."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.domain.notifications import LocalizedText, NotificationKind
from kirkit.models.notification import Notification
from kirkit.models.order import Order


@dataclass(frozen=True)
class PushEvent:
    """A change to `order` that the open transaction of `session` has made."""

    session: AsyncSession
    order: Order
    kind: NotificationKind
    by_user_id: UUID


class PushService(Protocol):
    async def send(self, user_ids: Sequence[UUID], title: LocalizedText, body: LocalizedText, event: PushEvent) -> None:
        """Notify `user_ids` once the transaction of `event` commits."""


class InboxPushService:
    """The commit wakes the WebSockets; each device then pulls its rows and shows a local notification."""

    async def send(self, user_ids: Sequence[UUID], title: LocalizedText, body: LocalizedText, event: PushEvent) -> None:
        order = event.order
        values: dict[str, object] = {"business_id": order.business_id, "order_id": order.id, "version": order.version}
        values |= {"kind": event.kind, "title": title, "body": body}
        # A user's own change is listed, but raises no badge or alert.
        rows = [values | {"user_id": user_id, "is_read": user_id == event.by_user_id} for user_id in user_ids]
        await event.session.execute(insert(Notification), rows)
