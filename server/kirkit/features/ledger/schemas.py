from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field, model_validator

from kirkit.core.schemas import Amount, CalendarDate, Money, Note, Schema, Timestamp, Token, parse_money
from kirkit.domain.ledger import ExpenseCategory, LedgerKind
from kirkit.domain.payments import PaymentMethod
from kirkit.domain.periods import DateRange


def require_text(text: str) -> str:
    if not text.strip():
        raise ValueError("must not be empty")
    return text.strip()


Reason = Annotated[Note, AfterValidator(require_text)]


class ExpenseCreate(Schema):
    id: UUID
    amount: Amount
    category: ExpenseCategory
    method: PaymentMethod = PaymentMethod.CASH
    note: Note = ""


class HandoverCreate(Schema):
    id: UUID
    user_id: UUID
    # The user's cash as the client showed it. Negative when the user paid expenses with their own money.
    expected_amount: Money = Field(max_digits=14, decimal_places=2)
    counted_amount: Annotated[Money, BeforeValidator(parse_money)]
    # Otherwise the difference stays on the user's account, where a payment that syncs late offsets it.
    writes_off_difference: bool = False
    note: Note = ""


class CashMovementCreate(Schema):
    id: UUID
    kind: Literal[LedgerKind.OPENING, LedgerKind.ADVANCE, LedgerKind.DEPOSIT, LedgerKind.WITHDRAWAL]
    amount: Amount
    # The recipient of an advance.
    user_id: UUID | None = None
    note: Note = ""

    @model_validator(mode="after")
    def check_recipient(self) -> Self:
        if (self.kind is LedgerKind.ADVANCE) != (self.user_id is not None):
            raise ValueError("userId is required for kind advance, and not accepted for other kinds")
        return self


class EntryReversalCreate(Schema):
    id: UUID
    reason: Reason


class LedgerEntry(Schema):
    id: UUID
    kind: LedgerKind
    amount: Money
    method: PaymentMethod
    user_id: UUID
    is_held: bool
    category: ExpenseCategory | None
    expected_amount: Money | None
    order_id: UUID | None
    reversed_entry_id: UUID | None
    note: str
    by_user_id: UUID
    at: datetime
    version: int


class CashBalance(Schema):
    """The cash that one user carries."""

    id: UUID
    user_id: UUID
    amount: Money
    last_handover_at: datetime | None
    version: int


class CashHolder(CashBalance):
    display_name: str


class CashSummary(Schema):
    office_amount: Money
    holders: list[CashHolder]
    rejected_payment_count: int


class LedgerRow(LedgerEntry):
    # The sum of the entries that match the filter, up to and including this one.
    balance: Money
    user_name: str
    order_number: int | None
    customer_name: str | None
    is_reversible: bool


class LedgerPage(Schema):
    items: list[LedgerRow]
    next_cursor: str | None
    opening_balance: Money
    closing_balance: Money


class DateRangeQuery(Schema):
    start_date: CalendarDate
    end_date: CalendarDate

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if self.start_date > self.end_date:
            raise ValueError("startDate must not be after endDate")
        return self

    @property
    def dates(self) -> DateRange:
        return DateRange(self.start_date, self.end_date)


class LedgerFilter(DateRangeQuery):
    method: PaymentMethod | None = None
    user_id: UUID | None = None
    is_held: bool | None = None


class LedgerQuery(LedgerFilter):
    cursor: Token | None = None
    limit: int = Field(default=50, ge=1, le=200)


class LedgerCursor(Schema):
    """The key of the next page's first entry."""

    at: Timestamp
    sequence_number: int = Field(ge=0, lt=2**63)
