from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kirkit.domain.ledger import ExpenseCategory, LedgerKind
from kirkit.domain.payments import PaymentMethod
from kirkit.models.base import SyncedModel, build_sync_index


class LedgerAccountMixin:
    """The three columns that identify an account."""

    method: Mapped[PaymentMethod]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # True for cash that the user carries. Other cash is in the office; card and transfer money is at the bank.
    is_held: Mapped[bool]


class LedgerEntry(LedgerAccountMixin, SyncedModel):
    """Money into (positive) or out of (negative) one account. Append-only, enforced by a trigger."""

    __tablename__ = "ledger_entries"
    __table_args__ = (
        build_sync_index(),
        Index(None, "business_id", "at", "sequence_number"),
        Index(None, "user_id", "at"),
    )

    # The ID of the payment, expense, handover or other operation. It is also the `id` of the operation's first entry.
    operation_id: Mapped[UUID] = mapped_column(index=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    kind: Mapped[LedgerKind]
    amount: Mapped[Decimal]
    category: Mapped[ExpenseCategory | None]
    # On the first entry of a handover, whose `amount` is minus the counted cash.
    expected_amount: Mapped[Decimal | None]
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"), index=True)
    reversed_entry_id: Mapped[UUID | None] = mapped_column(ForeignKey("ledger_entries.id"), unique=True)
    # Empty for a payment's entry: the note stays on the payment, where erasing the customer clears it.
    note: Mapped[str] = mapped_column(default="")
    by_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    at: Mapped[datetime]


class LedgerBalance(LedgerAccountMixin, SyncedModel):
    """The sum of an account's entries, stored so that no balance needs a scan of the history."""

    __tablename__ = "ledger_balances"
    __table_args__ = (build_sync_index(), UniqueConstraint("user_id", "method", "is_held"))

    amount: Mapped[Decimal]
    last_handover_at: Mapped[datetime | None]
