"""Tells staff about orders through the PushService, and maintains their inboxes."""

import logging
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update

from kirkit.adapters.push_service import PushEvent
from kirkit.core.clock import get_now
from kirkit.domain.notifications import NotificationKind, build_notification_texts
from kirkit.domain.permissions import Actor, Role
from kirkit.features.common.collections import SyncedCollection, build_flat_loader
from kirkit.features.common.runtime import Runtime
from kirkit.features.common.scopes import build_order_scope
from kirkit.features.common.writes import WriteContext
from kirkit.features.messaging import schemas
from kirkit.models.notification import Notification
from kirkit.models.order import Order
from kirkit.models.user import User

logger = logging.getLogger(__name__)

RETENTION_PERIOD = timedelta(days=14)


def list_recipient_ids(users: Sequence[User], order: Order, kind: NotificationKind) -> list[UUID]:
    """Administrators and the driver, who are exactly the ones sure to see `order`."""
    admin_ids = {user.id for user in users if user.active and user.role is Role.ADMIN}
    driver_ids = {user.id for user in users if user.active and user.id == order.driver_id}
    recipient_ids = {
        # The driver of a new order is told of the assignment instead.
        NotificationKind.ORDER_CREATED: admin_ids - driver_ids,
        NotificationKind.DRIVER_ASSIGNED: driver_ids,
        NotificationKind.STAGE_CHANGED: admin_ids | driver_ids,
    }
    return sorted(recipient_ids[kind])


async def notify_staff(context: WriteContext, order: Order, kind: NotificationKind) -> None:
    session, actor_id = context.session, context.actor.user_id
    # This query also flushes the change itself, whose errors must not be caught below.
    users = list(await session.scalars(select(User).where(User.business_id == order.business_id)))
    user_ids = list_recipient_ids(users, order, kind)
    if not user_ids:
        return
    actor_name = next(user.display_name for user in users if user.id == actor_id)
    title, body = build_notification_texts(kind, order.number, order.stage, actor_name)
    try:
        async with session.begin_nested():
            await context.runtime.adapters.push_service.send(
                user_ids, title, body, PushEvent(session, order, kind, actor_id)
            )
    except Exception:
        logger.exception("The %s push for order %s failed; the change stays", kind, order.id)


async def mark_notifications_read(context: WriteContext, through: datetime) -> None:
    await context.session.execute(
        update(Notification)
        .where(Notification.user_id == context.actor.user_id, ~Notification.is_read, Notification.at <= through)
        .values(is_read=True, version=context.version)
    )


async def delete_old_notifications(runtime: Runtime) -> None:
    """Devices delete their copies after the same period."""
    async with runtime.database.open_transaction() as session:
        await session.execute(delete(Notification).where(Notification.at < get_now() - RETENTION_PERIOD))


def build_notification_scope(actor: Actor) -> ColumnElement[bool]:
    visible_order = select(Order.id).where(Order.id == Notification.order_id, build_order_scope(actor))
    return (Notification.user_id == actor.user_id) & visible_order.exists()


NOTIFICATIONS = SyncedCollection(
    "notifications", Notification, build_flat_loader(schemas.Notification, Notification), build_notification_scope
)
