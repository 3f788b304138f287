from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from kirkit.core.clock import get_now
from kirkit.domain.sms import CreditReason, SmsFailure, SmsStatus
from kirkit.domain.sms_templates import SmsTemplateType
from kirkit.models.base import TenantModel


class SmsTemplate(TenantModel):
    """Exists once the business has changed the default."""

    __tablename__ = "sms_templates"
    __table_args__ = (UniqueConstraint("business_id", "type"),)

    type: Mapped[SmsTemplateType]
    is_enabled: Mapped[bool]
    # None for the default text, which follows the business's language.
    body: Mapped[str | None]


class SmsLog(TenantModel):
    """One attempt to send a message. It is the outbox row until `due_at` is cleared."""

    __tablename__ = "sms_logs"
    __table_args__ = (
        Index(None, "business_id"),
        Index("ix_sms_logs_unsettled", "due_at", postgresql_where=text("due_at IS NOT NULL")),
    )

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    template_type: Mapped[SmsTemplateType | None]
    # None for an automatic message.
    by_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    to: Mapped[str]
    body: Mapped[str]
    # What the message holds of the business's credits: 0 once it has failed.
    credit_count: Mapped[int]
    status: Mapped[SmsStatus] = mapped_column(default=SmsStatus.QUEUED)
    failure: Mapped[SmsFailure | None]
    is_resent: Mapped[bool] = mapped_column(default=False)
    at: Mapped[datetime] = mapped_column(default=get_now)
    # When to attempt the message or, once `is_attempted`, when to count the attempt as interrupted.
    due_at: Mapped[datetime | None]
    is_attempted: Mapped[bool] = mapped_column(default=False)
    expires_at: Mapped[datetime | None]


class SmsCreditEntry(TenantModel):
    __tablename__ = "sms_credit_entries"
    __table_args__ = (Index(None, "business_id", "sequence_number"),)

    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    reason: Mapped[CreditReason]
    change: Mapped[int]
    balance_after: Mapped[int]
    order_number: Mapped[int | None]
    at: Mapped[datetime] = mapped_column(default=get_now)
