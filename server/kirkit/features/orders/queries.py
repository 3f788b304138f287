import re
from collections.abc import Sequence
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.cursors import decode_cursor, encode_cursor
from kirkit.core.errors import NotFoundError
from kirkit.core.schemas import Schema
from kirkit.domain.permissions import Actor
from kirkit.features.common.queries import build_row_select, fetch_rows, group_rows, sort_rows
from kirkit.features.common.scopes import build_order_scope
from kirkit.features.customers.queries import build_search_condition, load_customers
from kirkit.features.messaging import schemas as messaging_schemas
from kirkit.features.orders import records
from kirkit.features.orders.media import load_media_rows
from kirkit.features.orders.schemas import OrderQuery
from kirkit.models.customer import Customer
from kirkit.models.order import Order, OrderItem, StageEvent
from kirkit.models.payment import Discount, Payment
from kirkit.models.rejected_payment import RejectedPayment
from kirkit.models.sms import SmsLog

ORDER_NUMBER_PATTERN = re.compile(r"#?\s*([1-9][0-9]{0,8})(-[0-9]{1,3})?")
ITEM_ID_PREFIX_PATTERN = re.compile(r"#?([0-9a-fA-F]{6})")

SELECT_ORDERS = build_row_select(records.Order, Order.id)
SELECT_CHILDREN = {
    "items": build_row_select(records.OrderItem, OrderItem.order_id).order_by(OrderItem.index),
    "stage_events": build_row_select(records.StageEvent, StageEvent.order_id).order_by(StageEvent.sequence_number),
    "payments": build_row_select(records.Payment, Payment.order_id).order_by(Payment.at, Payment.id),
    "unapplied_payments": build_row_select(records.UnappliedPayment, RejectedPayment.order_id)
    .add_columns(RejectedPayment.order_id)
    .join(Order, (Order.id == RejectedPayment.order_id) & (Order.business_id == RejectedPayment.business_id))
    .where(RejectedPayment.resolution.is_(None))
    .order_by(RejectedPayment.at, RejectedPayment.id),
    "discounts": build_row_select(records.Discount, Discount.order_id).order_by(Discount.at, Discount.id),
    "sms_logs": build_row_select(messaging_schemas.SmsLog, SmsLog.order_id).order_by(SmsLog.at, SmsLog.id),
}


class OrderCursor(Schema):
    """The number of the next page's first order."""

    number: int = Field(ge=0, lt=2**31)


async def load_orders(session: AsyncSession, order_ids: Sequence[UUID]) -> list[records.Order]:
    """Return whole orders in the order of `order_ids`, which the caller has checked against its scope."""
    rows = sort_rows(await fetch_rows(session, SELECT_ORDERS, order_ids), order_ids)
    for field_name, statement in SELECT_CHILDREN.items():
        children = group_rows(await fetch_rows(session, statement, order_ids), "order_id")
        for row in rows:
            row[field_name] = children[row["id"]]
    media = group_rows(await load_media_rows(session, order_ids), "order_id")
    return [records.Order(**row, media=media[row["id"]], balance=row["total"] - row["paid"]) for row in rows]


async def read_order(session: AsyncSession, actor: Actor, order_id: UUID) -> records.Order:
    if not await session.scalar(select(Order.id).where(build_order_scope(actor), Order.id == order_id)):
        raise NotFoundError("Order", order_id)
    return (await load_orders(session, [order_id]))[0]


def build_filters(actor: Actor, page: OrderQuery) -> list[ColumnElement[bool]]:
    filters = {Order.customer_id: page.customer_id, Order.module: page.module, Order.stage: page.stage}
    return [build_order_scope(actor), *(column == value for column, value in filters.items() if value is not None)]


async def find_exact_matches(session: AsyncSession, actor: Actor, page: OrderQuery) -> list[UUID]:
    """Return the orders that the query names by number, by label code, or by the start of an item's ID."""
    statement = select(Order.id).where(*build_filters(actor, page))
    order_ids: list[UUID] = []
    if match := ORDER_NUMBER_PATTERN.fullmatch(page.query):
        order_ids += await session.scalars(statement.where(Order.number == int(match[1])))
    if match := ITEM_ID_PREFIX_PATTERN.fullmatch(page.query):
        has_prefix = OrderItem.id.between(UUID(match[1].ljust(32, "0")), UUID(match[1].ljust(32, "f")))
        statement = statement.where(Order.id.in_(select(OrderItem.order_id).where(has_prefix)))
        order_ids += await session.scalars(statement.order_by(Order.number.desc()))
    return list(dict.fromkeys(order_ids))[: page.limit]


async def list_orders(session: AsyncSession, actor: Actor, page: OrderQuery) -> records.OrderPage:
    """Return orders newest first. Exact matches lead the first page, ahead of matches on a phone number's digits."""
    exact_ids = await find_exact_matches(session, actor, page)
    statement = select(Order.id, Order.number).where(*build_filters(actor, page)).order_by(Order.number.desc())
    if page.query:
        customer_ids = select(Customer.id).where(
            Customer.business_id == actor.business_id, build_search_condition(page.query)
        )
        statement = statement.where(Order.customer_id.in_(customer_ids), Order.id.not_in(exact_ids))
    if page.cursor:
        statement = statement.where(Order.number <= decode_cursor(OrderCursor, page.cursor).number)
    leading_ids = [] if page.cursor else exact_ids
    row_count = page.limit - len(leading_ids)
    keys = (await session.execute(statement.limit(row_count + 1))).all()
    orders = await load_orders(session, leading_ids + [key.id for key in keys[:row_count]])
    return records.OrderPage(
        items=orders,
        customers=await load_customers(session, [order.customer_id for order in orders]),
        next_cursor=encode_cursor(OrderCursor(number=keys[-1].number)) if len(keys) > row_count else None,
    )
