from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, func, select, text, tuple_, union_all
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from kirkit.core.cursors import decode_cursor, encode_cursor
from kirkit.domain.money import ZERO
from kirkit.domain.stages import OrderStage
from kirkit.features.reports.schemas import DebtKind, OpenAccount, OpenAccountCursor, OpenAccountPage
from kirkit.models.business import Business
from kirkit.models.customer import Customer
from kirkit.models.order import Order, StageEvent

# The field of OpenAccount that each kind filters and sorts by.
AMOUNT_FIELDS = {
    DebtKind.ALL: "balance",
    DebtKind.DELIVERED: "delivered_amount",
    DebtKind.IN_PROGRESS: "in_progress_amount",
    DebtKind.REFUND_DUE: "refund_due_amount",
}


def sum_where(amount: ColumnElement[Any], condition: ColumnElement[bool]) -> ColumnElement[Decimal]:
    return func.coalesce(func.sum(amount).filter(condition), ZERO)


def select_accounts(business_id: UUID) -> Subquery:
    """Return one row per customer with unsettled orders. Each half of the union has a partial index."""
    delivered_at = select(func.max(StageEvent.at)).where(
        StageEvent.order_id == Order.id, StageEvent.to_stage == OrderStage.DELIVERED
    )
    # An opening balance has no stage events.
    owed_since = func.coalesce(delivered_at.scalar_subquery(), Order.created_at).label("owed_since")
    business_orders = select(Order.id, Order.customer_id, Order.stage, owed_since).where(
        Order.business_id == business_id
    )
    is_cancelled = Order.stage == OrderStage.CANCELLED
    orders = union_all(
        business_orders.add_columns((Order.total - Order.paid).label("due")).where(
            ~is_cancelled, Order.total != Order.paid
        ),
        business_orders.add_columns(-Order.paid).where(is_cancelled, Order.paid > 0),
    ).subquery()
    due, is_billed = orders.c.due, orders.c.stage != OrderStage.CANCELLED
    is_delivered = orders.c.stage == OrderStage.DELIVERED
    return (
        select(
            orders.c.customer_id,
            sum_where(due, is_billed).label("balance"),
            sum_where(due, is_delivered).label("delivered_amount"),
            sum_where(due, is_billed & ~is_delivered).label("in_progress_amount"),
            sum_where(due, due > 0).label("due_amount"),
            sum_where(-due, due < 0).label("refund_due_amount"),
            func.min(orders.c.owed_since).filter(is_delivered, due > 0).label("owed_since"),
            func.array_agg(aggregate_order_by(orders.c.id, due.desc()))[1].label("order_id"),
        )
        .group_by(orders.c.customer_id)
        .subquery()
    )


async def sum_open_accounts(session: AsyncSession, business: Business) -> dict[DebtKind, Decimal]:
    # The planner assumes that total <> paid holds for nearly every order. In a large business it would start
    # parallel workers for a few hundred rows, which takes 30 times as long as the query itself.
    await session.execute(text("SET LOCAL max_parallel_workers_per_gather = 0"))
    accounts = select_accounts(business.id)
    sums = [sum_where(accounts.c[field], accounts.c[field] > 0) for field in AMOUNT_FIELDS.values()]
    return dict(zip(AMOUNT_FIELDS, (await session.execute(select(*sums))).one(), strict=True))


async def list_open_accounts(
    session: AsyncSession, business: Business, kind: DebtKind, cursor: str | None, limit: int
) -> OpenAccountPage:
    """Return the customers with an amount of `kind`, largest first."""
    accounts = select_accounts(business.id)
    amount = accounts.c[AMOUNT_FIELDS[kind]]

    def select_customer_column(column: InstrumentedAttribute[str]) -> ColumnElement[str]:
        return select(column).where(Customer.id == accounts.c.customer_id).scalar_subquery().label(column.key)

    statement = (
        select(
            accounts,
            amount.label("amount"),
            select_customer_column(Customer.name),
            select_customer_column(Customer.phone),
        )
        .where(amount > 0)
        .order_by(amount.desc(), accounts.c.customer_id.desc())
    )
    if cursor:
        first = decode_cursor(OpenAccountCursor, cursor)
        statement = statement.where(tuple_(amount, accounts.c.customer_id) <= (first.amount, first.customer_id))
    rows = (await session.execute(statement.limit(limit + 1))).all()
    return OpenAccountPage(
        items=[OpenAccount.model_validate(row) for row in rows[:limit]],
        next_cursor=encode_cursor(OpenAccountCursor.model_validate(rows[-1])) if len(rows) > limit else None,
        totals=await sum_open_accounts(session, business),
    )
