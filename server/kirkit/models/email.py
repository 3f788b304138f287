from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from kirkit.core.clock import get_now
from kirkit.models.base import TenantModel


class PendingEmail(TenantModel):
    """An e-mail in the outbox. The body may hold a code, so the row is deleted after the last attempt."""

    __tablename__ = "pending_emails"
    __table_args__ = (Index(None, "business_id"),)

    recipient: Mapped[str]
    subject: Mapped[str]
    body: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now)
