from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kirkit.core.clock import get_now
from kirkit.models.base import TenantModel


class ProcessedMutation(TenantModel):
    """The result that a replay returns. Never pruned, because a device may be offline for any length of time."""

    __tablename__ = "processed_mutations"
    __table_args__ = (Index(None, "business_id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, sort_order=-3)
    error_code: Mapped[str | None]
    error_message: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
