from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, false
from sqlalchemy.orm import Mapped, mapped_column

from kirkit.domain.payments import PaymentMethod
from kirkit.models.base import TenantModel


class Payment(TenantModel):
    """Append-only, enforced by a trigger. A reversal is a row with a negative amount."""

    __tablename__ = "payments"
    __table_args__ = (
        Index(None, "business_id", "at"),
        CheckConstraint("amount <> 0 AND (amount < 0) = (reversed_payment_id IS NOT NULL)", name="amount"),
    )

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id"), index=True)
    amount: Mapped[Decimal]
    method: Mapped[PaymentMethod]
    card_ref: Mapped[str | None]
    note: Mapped[str] = mapped_column(default="")
    reversed_payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"), index=True)
    # An imported refund due, or its reversal. No money moved, so it has no ledger entry and is not revenue.
    is_opening_balance: Mapped[bool] = mapped_column(server_default=false())
    by_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    at: Mapped[datetime]


class Discount(TenantModel):
    """Append-only, enforced by a trigger."""

    __tablename__ = "discounts"
    __table_args__ = (Index(None, "business_id", "at"), CheckConstraint("amount > 0", name="amount"))

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    amount: Mapped[Decimal]
    note: Mapped[str] = mapped_column(default="")
    by_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    at: Mapped[datetime]
