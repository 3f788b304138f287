from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kirkit.core.clock import get_now
from kirkit.domain.media import MediaKind, MediaPhase
from kirkit.models.base import TenantModel


class Media(TenantModel):
    __tablename__ = "media"
    __table_args__ = (Index(None, "business_id", "created_at"),)

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    item_id: Mapped[UUID | None] = mapped_column(ForeignKey("order_items.id", ondelete="SET NULL"), index=True)
    kind: Mapped[MediaKind]
    phase: Mapped[MediaPhase]
    url: Mapped[str]
    thumbnail_url: Mapped[str]
    size_mb: Mapped[float]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
