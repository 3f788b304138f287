import secrets
from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kirkit.core.clock import get_now
from kirkit.domain.media import MediaKind, MediaPhase
from kirkit.models.base import TenantModel


class Media(TenantModel):
    """A photo or video. `Business.storage_used_bytes` is the sum of `size_bytes`; thumbnails are not counted."""

    __tablename__ = "media"
    __table_args__ = (Index(None, "business_id", "created_at", "id"),)

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    item_id: Mapped[UUID | None] = mapped_column(ForeignKey("order_items.id", ondelete="SET NULL"), index=True)
    kind: Mapped[MediaKind]
    phase: Mapped[MediaPhase]
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    duration_seconds: Mapped[float | None]
    # New for each upload attempt, so that a repeated upload never touches the files of the first.
    storage_key: Mapped[str] = mapped_column(unique=True)
    link_secret: Mapped[str] = mapped_column(default=secrets.token_hex)
    by_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    captured_at: Mapped[datetime]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
