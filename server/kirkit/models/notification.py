from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kirkit.core.clock import get_now
from kirkit.domain.notifications import NotificationKind
from kirkit.models.base import SyncedModel, build_sync_index


class Notification(SyncedModel):
    """An entry in one user's inbox. It names no customer, so erasing a customer leaves it alone."""

    __tablename__ = "notifications"
    __table_args__ = (build_sync_index(),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id", ondelete="CASCADE"), index=True)
    kind: Mapped[NotificationKind]
    title: Mapped[dict[str, Any]]
    body: Mapped[dict[str, Any]]
    is_read: Mapped[bool] = mapped_column(default=False)
    at: Mapped[datetime] = mapped_column(default=get_now, index=True)
