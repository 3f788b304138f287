from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, Select, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kirkit.core.cursors import decode_cursor, encode_cursor
from kirkit.domain.ledger import PAYMENT_KINDS
from kirkit.domain.money import ZERO
from kirkit.domain.payments import PaymentMethod
from kirkit.features.ledger import schemas
from kirkit.models.business import Business
from kirkit.models.customer import Customer
from kirkit.models.ledger import LedgerBalance, LedgerEntry
from kirkit.models.order import Order
from kirkit.models.payment import Payment
from kirkit.models.rejected_payment import RejectedPayment
from kirkit.models.user import User


def build_row_statement() -> Select[*tuple[Any, ...]]:
    """Uses subqueries and not joins, so that the plan never scans a table that grows with the history."""
    reversal = aliased(LedgerEntry)
    payment_note = select(Payment.note).where(Payment.id == LedgerEntry.id).scalar_subquery()
    entry_order = select(Order.number).where(Order.id == LedgerEntry.order_id)
    is_reversed = select(reversal.id).where(reversal.reversed_entry_id == LedgerEntry.id).scalar_subquery().is_not(None)
    is_reversible = LedgerEntry.kind.not_in(PAYMENT_KINDS) & LedgerEntry.reversed_entry_id.is_(None) & ~is_reversed
    return select(
        *(column for column in LedgerEntry.__table__.columns if column.name != "note"),
        func.coalesce(payment_note, LedgerEntry.note).label("note"),
        select(User.display_name).where(User.id == LedgerEntry.user_id).scalar_subquery().label("user_name"),
        entry_order.scalar_subquery().label("order_number"),
        select(Customer.name)
        .where(Customer.id == Order.customer_id, Order.id == LedgerEntry.order_id)
        .scalar_subquery()
        .label("customer_name"),
        is_reversible.label("is_reversible"),
    ).order_by(LedgerEntry.at.desc(), LedgerEntry.sequence_number.desc())


SELECT_ROWS = build_row_statement()


def build_account_conditions(
    model: type[LedgerEntry | LedgerBalance], business: Business, ledger_filter: schemas.LedgerFilter
) -> list[ColumnElement[bool]]:
    values = {"business_id": business.id} | ledger_filter.model_dump(
        include={"method", "user_id", "is_held"}, exclude_none=True
    )
    return [getattr(model, name) == value for name, value in values.items()]


async def calculate_balance_before(
    session: AsyncSession, business: Business, ledger_filter: schemas.LedgerFilter, is_later: ColumnElement[bool]
) -> Decimal:
    """Subtract the entries that match `is_later` from the stored balances, so older history is never read."""
    current_total = select(func.coalesce(func.sum(LedgerBalance.amount), ZERO)).where(
        *build_account_conditions(LedgerBalance, business, ledger_filter)
    )
    later_total = select(func.coalesce(func.sum(LedgerEntry.amount), ZERO)).where(
        *build_account_conditions(LedgerEntry, business, ledger_filter), is_later
    )
    return (await session.scalars(select(current_total.scalar_subquery() - later_total.scalar_subquery()))).one()


async def list_ledger(
    session: AsyncSession, business: Business, ledger_filter: schemas.LedgerFilter, cursor: str | None, limit: int
) -> schemas.LedgerPage:
    """Return entries newest first."""
    time_range = ledger_filter.dates.get_time_range(business.time_zone)
    is_after_range = LedgerEntry.at >= time_range.end
    statement = SELECT_ROWS.where(
        *build_account_conditions(LedgerEntry, business, ledger_filter),
        LedgerEntry.at >= time_range.start,
        ~is_after_range,
    )
    balance = closing_balance = await calculate_balance_before(session, business, ledger_filter, is_after_range)
    if cursor:
        first = decode_cursor(schemas.LedgerCursor, cursor)
        is_on_earlier_page = tuple_(LedgerEntry.at, LedgerEntry.sequence_number) > (first.at, first.sequence_number)
        statement = statement.where(~is_on_earlier_page)
        balance = await calculate_balance_before(session, business, ledger_filter, is_on_earlier_page)
    rows = (await session.execute(statement.limit(limit + 1))).mappings().all()
    items = []
    for row in rows[:limit]:
        items.append(schemas.LedgerRow.model_validate({**row, "balance": balance}))
        balance -= row["amount"]
    return schemas.LedgerPage(
        items=items,
        next_cursor=encode_cursor(schemas.LedgerCursor.model_validate(dict(rows[-1]))) if len(rows) > limit else None,
        opening_balance=await calculate_balance_before(
            session, business, ledger_filter, LedgerEntry.at >= time_range.start
        ),
        closing_balance=closing_balance,
    )


async def read_cash_summary(session: AsyncSession, business: Business) -> schemas.CashSummary:
    result = await session.execute(
        select(*LedgerBalance.__table__.columns, User.display_name)
        .join(User, User.id == LedgerBalance.user_id)
        .where(LedgerBalance.business_id == business.id, LedgerBalance.method == PaymentMethod.CASH)
        .order_by(LedgerBalance.amount.desc(), User.display_name)
    )
    balances = result.all()
    rejected_payment_count = await session.scalar(
        select(func.count()).where(RejectedPayment.business_id == business.id, RejectedPayment.resolution.is_(None))
    )
    return schemas.CashSummary(
        office_amount=sum((balance.amount for balance in balances if not balance.is_held), ZERO),
        holders=[
            schemas.CashHolder.model_validate(balance) for balance in balances if balance.is_held and balance.amount
        ],
        rejected_payment_count=rejected_payment_count or 0,
    )
