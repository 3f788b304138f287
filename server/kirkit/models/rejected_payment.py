from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kirkit.domain.ledger import Resolution
from kirkit.domain.payments import PaymentMethod
from kirkit.models.base import SyncedModel, build_sync_index


class RejectedPayment(SyncedModel):
    """Money that was taken but could not be applied to its order. `id` is the payment's ID."""

    __tablename__ = "rejected_payments"
    __table_args__ = (
        build_sync_index(),
        Index("ix_rejected_payments_unresolved", "order_id", postgresql_where=text("resolution IS NULL")),
        CheckConstraint("amount > 0", name="amount"),
    )

    # As the device sent it: the order may not exist, or may be another business's.
    order_id: Mapped[UUID]
    amount: Mapped[Decimal]
    method: Mapped[PaymentMethod]
    card_ref: Mapped[str | None]
    note: Mapped[str]
    error_code: Mapped[str]
    by_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    at: Mapped[datetime]
    # Null until accounting resolves it. The ledger records who did, and when.
    resolution: Mapped[Resolution | None]
