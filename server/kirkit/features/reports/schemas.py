from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from kirkit.core.schemas import CalendarDate, Money, Schema, Timestamp, Token
from kirkit.domain.languages import Language
from kirkit.domain.ledger import ExpenseCategory
from kirkit.domain.payments import PaymentMethod
from kirkit.domain.periods import Period
from kirkit.domain.pricing import OrderModule
from kirkit.features.ledger.schemas import DateRangeQuery, LedgerFilter


class Figure(StrEnum):
    COLLECTED = "collected"
    BILLED = "billed"
    DISCOUNTS = "discounts"
    EXPENSES = "expenses"
    AREA = "area"


class RevenueQuery(Schema):
    period: Period = Period.MONTH
    # Any day of the period. Today if omitted.
    date: CalendarDate | None = None


class RevenueBucket(Schema):
    date: date
    # The local hour, in the report of a day.
    hour: int | None
    collected_amount: Money


class MethodTotal(Schema):
    method: PaymentMethod
    collected_amount: Money


class ModuleTotal(Schema):
    module: OrderModule
    collected_amount: Money
    billed_amount: Money


class RevenueTotals(Schema):
    start_date: date
    end_date: date
    collected_amount: Money
    billed_amount: Money
    discount_amount: Money
    expense_amount: Money
    area_m2: Money


class RevenueReport(RevenueTotals):
    period: Period
    # What customers owe now, whatever the period.
    outstanding_amount: Money
    buckets: list[RevenueBucket]
    methods: list[MethodTotal]
    modules: list[ModuleTotal]
    previous: RevenueTotals
    # Collected in the previous period; while this one is running, only up to the same point in it.
    comparable_collected_amount: Money


class FigureQuery(DateRangeQuery):
    figure: Figure
    method: PaymentMethod | None = None
    module: OrderModule | None = None
    hour: int | None = Field(default=None, ge=0, le=23)
    cursor: Token | None = None
    limit: int = Field(default=50, ge=1, le=200)


class FigureCursor(Schema):
    """The key of the next page's first row."""

    at: Timestamp
    id: UUID


class FigureRow(Schema):
    id: UUID
    at: datetime
    # Square metres for the area figure, and otherwise money.
    amount: Money
    order_id: UUID | None
    order_number: int | None
    customer_name: str | None
    module: OrderModule | None
    method: PaymentMethod | None
    category: ExpenseCategory | None
    note: str | None
    by_user_id: UUID | None
    user_name: str | None


class FigurePage(Schema):
    items: list[FigureRow]
    next_cursor: str | None
    total_amount: Money


class DebtKind(StrEnum):
    ALL = "all"
    DELIVERED = "delivered"
    IN_PROGRESS = "inProgress"
    REFUND_DUE = "refundDue"


class OpenAccountFilter(Schema):
    kind: DebtKind = DebtKind.ALL


class OpenAccountQuery(OpenAccountFilter):
    cursor: Token | None = None
    limit: int = Field(default=50, ge=1, le=200)


class OpenAccountCursor(Schema):
    """The key of the next page's first account."""

    amount: Money = Field(max_digits=20, decimal_places=2)
    customer_id: UUID


class OpenAccount(Schema):
    customer_id: UUID
    name: str
    phone: str
    # The customer's balance, which is `delivered_amount` plus `in_progress_amount`.
    balance: Money
    delivered_amount: Money
    in_progress_amount: Money
    refund_due_amount: Money
    # The delivery of the oldest delivered order that is not paid.
    owed_since: datetime | None
    # The order with the most due, under which an SMS reminder is logged.
    order_id: UUID


class OpenAccountPage(Schema):
    items: list[OpenAccount]
    next_cursor: str | None
    totals: dict[DebtKind, Money]


class ExportOptions(Schema):
    # The business's language if omitted.
    language: Language | None = None


class RevenueExportQuery(RevenueQuery, ExportOptions):
    pass


class OpenAccountExportQuery(OpenAccountFilter, ExportOptions):
    pass


class LedgerExportQuery(LedgerFilter, ExportOptions):
    pass
