"""Each figure of the revenue report is defined once, as rows. Its total, its splits and its list all read those."""

from collections.abc import Callable
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Numeric, ScalarSelect, Select, Subquery, cast, func, null, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute, aliased

from kirkit.core.cursors import decode_cursor, encode_cursor
from kirkit.domain.ledger import LedgerKind
from kirkit.domain.money import ZERO
from kirkit.domain.periods import TimeRange
from kirkit.domain.pricing import ItemStatus, Pricing
from kirkit.domain.stages import OrderStage
from kirkit.features.reports.schemas import Figure, FigureCursor, FigurePage, FigureQuery, FigureRow
from kirkit.models.business import Business
from kirkit.models.customer import Customer
from kirkit.models.ledger import LedgerEntry
from kirkit.models.order import Order, OrderItem, StageEvent
from kirkit.models.payment import Discount, Payment
from kirkit.models.user import User

AnySelect = Select[*tuple[Any, ...]]
AnyColumn = ColumnElement[Any] | InstrumentedAttribute[Any]

# The columns that a figure may lack, each with a column that has its type.
OPTIONAL_COLUMNS: dict[str, InstrumentedAttribute[Any]] = {
    "order_id": Payment.order_id,
    "module": Order.module,
    "method": Payment.method,
    "category": LedgerEntry.category,
    "note": Payment.note,
    "by_user_id": Payment.by_user_id,
}


def select_order_column(column: InstrumentedAttribute[Any], order_id: AnyColumn) -> ScalarSelect[Any]:
    """A subquery is always an index lookup, whereas a join may scan every order of the history."""
    return select(column).where(Order.id == order_id).scalar_subquery()


def select_figure(
    model: type[Payment | Discount | Order | LedgerEntry | StageEvent], **columns: AnyColumn
) -> AnySelect:
    missing_columns = {name: cast(null(), column.type) for name, column in OPTIONAL_COLUMNS.items()}
    return select(
        model.id, model.business_id, *(column.label(name) for name, column in (missing_columns | columns).items())
    )


def select_payments() -> AnySelect:
    return select_figure(
        Payment,
        at=Payment.at,
        amount=Payment.amount,
        order_id=Payment.order_id,
        module=select_order_column(Order.module, Payment.order_id),
        method=Payment.method,
        note=Payment.note,
        by_user_id=Payment.by_user_id,
    ).where(~Payment.is_opening_balance)


def select_billed_orders() -> AnySelect:
    statement = select_figure(Order, at=Order.created_at, amount=Order.total, order_id=Order.id, module=Order.module)
    return statement.where(Order.stage != OrderStage.CANCELLED, ~Order.is_opening_balance)


def select_discounts() -> AnySelect:
    return select_figure(
        Discount,
        at=Discount.at,
        amount=Discount.amount,
        order_id=Discount.order_id,
        module=select_order_column(Order.module, Discount.order_id),
        note=Discount.note,
        by_user_id=Discount.by_user_id,
    ).where(select_order_column(Order.stage, Discount.order_id) != OrderStage.CANCELLED)


def select_expenses() -> AnySelect:
    return select_figure(
        LedgerEntry,
        at=LedgerEntry.at,
        amount=-LedgerEntry.amount,
        method=LedgerEntry.method,
        category=LedgerEntry.category,
        note=LedgerEntry.note,
        by_user_id=LedgerEntry.user_id,
    ).where(LedgerEntry.kind == LedgerKind.EXPENSE)


def select_cleaned_orders() -> AnySelect:
    """An order counts once, when it first moves from washing to distribution."""
    area_cm2 = select(func.coalesce(func.sum(OrderItem.width_cm * OrderItem.length_cm), 0)).where(
        OrderItem.order_id == StageEvent.order_id,
        OrderItem.pricing == Pricing.PER_M2,
        OrderItem.status != ItemStatus.NOT_COLLECTED,
    )
    move = aliased(StageEvent)
    first_sequence_number = select(func.min(move.sequence_number)).where(
        move.order_id == StageEvent.order_id, move.to_stage == OrderStage.DISTRIBUTION
    )
    return select_figure(
        StageEvent,
        at=StageEvent.at,
        amount=func.round(cast(area_cm2.scalar_subquery(), Numeric) / 10_000, 2),
        order_id=StageEvent.order_id,
        module=select_order_column(Order.module, StageEvent.order_id),
    ).where(
        StageEvent.to_stage == OrderStage.DISTRIBUTION,
        StageEvent.sequence_number == first_sequence_number.scalar_subquery(),
    )


ROW_BUILDERS: dict[Figure, Callable[[], AnySelect]] = {
    Figure.COLLECTED: select_payments,
    Figure.BILLED: select_billed_orders,
    Figure.DISCOUNTS: select_discounts,
    Figure.EXPENSES: select_expenses,
    Figure.AREA: select_cleaned_orders,
}
FIGURE_ROWS = {figure: select_rows().subquery() for figure, select_rows in ROW_BUILDERS.items()}


def build_range_condition(rows: Subquery, business_id: UUID, time_range: TimeRange) -> ColumnElement[bool]:
    return (rows.c.business_id == business_id) & (rows.c.at >= time_range.start) & (rows.c.at < time_range.end)


def build_local_time(rows: Subquery, business: Business) -> ColumnElement[Any]:
    return func.timezone(business.time_zone, rows.c.at)


async def sum_rows(session: AsyncSession, rows: Subquery, condition: ColumnElement[bool]) -> Decimal:
    return await session.scalar(select(func.sum(rows.c.amount)).where(condition)) or ZERO


async def list_figure_rows(session: AsyncSession, business: Business, query: FigureQuery, limit: int) -> FigurePage:
    """Return the rows behind a figure, newest first."""
    rows = FIGURE_ROWS[query.figure]
    condition = build_range_condition(rows, business.id, query.dates.get_time_range(business.time_zone))
    local_hour = func.extract("hour", build_local_time(rows, business))
    for column, value in [(rows.c.method, query.method), (rows.c.module, query.module), (local_hour, query.hour)]:
        if value is not None:
            condition &= column == value
    customer_name = select(Customer.name).where(Customer.id == Order.customer_id, Order.id == rows.c.order_id)
    statement = (
        select(
            rows,
            select_order_column(Order.number, rows.c.order_id).label("order_number"),
            customer_name.scalar_subquery().label("customer_name"),
            select(User.display_name).where(User.id == rows.c.by_user_id).scalar_subquery().label("user_name"),
        )
        .where(condition, rows.c.amount != 0)
        .order_by(rows.c.at.desc(), rows.c.id.desc())
    )
    if query.cursor:
        first = decode_cursor(FigureCursor, query.cursor)
        statement = statement.where(tuple_(rows.c.at, rows.c.id) <= (first.at, first.id))
    items = [FigureRow.model_validate(row) for row in await session.execute(statement.limit(limit + 1))]
    return FigurePage(
        items=items[:limit],
        next_cursor=encode_cursor(FigureCursor.model_validate(items[-1])) if len(items) > limit else None,
        total_amount=await sum_rows(session, rows, condition),
    )
