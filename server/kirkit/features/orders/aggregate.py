"""The first and last step of every write to an order or to a record that it embeds."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import ScalarSelect, func, select
from sqlalchemy.orm import InstrumentedAttribute

from kirkit.core.clock import get_now
from kirkit.core.errors import NotFoundError
from kirkit.domain.money import ZERO
from kirkit.domain.pricing import calculate_order_total
from kirkit.features.common.scopes import build_order_write_scope
from kirkit.features.common.writes import WriteContext
from kirkit.features.customers.service import update_customer_totals
from kirkit.models.order import Order, OrderItem
from kirkit.models.payment import Discount, Payment


async def get_writable_order(context: WriteContext, order_id: UUID) -> Order:
    order = await context.session.scalar(
        select(Order).where(build_order_write_scope(context.actor), Order.id == order_id)
    )
    if order is None:
        raise NotFoundError("Order", order_id)
    return order


def mark_order_changed(context: WriteContext, order: Order) -> None:
    """Make devices pull the order again."""
    order.version = context.version
    order.updated_at = get_now()


def select_order_sum(order: Order, amount: InstrumentedAttribute[Decimal]) -> ScalarSelect[Decimal]:
    return select(func.coalesce(func.sum(amount), ZERO)).where(amount.class_.order_id == order.id).scalar_subquery()


async def get_order_sums(context: WriteContext, order: Order) -> tuple[Decimal, Decimal, Decimal]:
    """Return the sums of the order's line totals, discounts and payments."""
    sums = await context.session.execute(
        select(
            select_order_sum(order, OrderItem.line_total),
            select_order_sum(order, Discount.amount),
            select_order_sum(order, Payment.amount),
        )
    )
    subtotal, discount_total, paid = sums.one()
    return subtotal, discount_total, paid


async def update_order_totals(context: WriteContext, order: Order) -> None:
    """Recalculate the stored totals of the order and its customer from their rows, and mark the order changed."""
    subtotal, discount_total, order.paid = await get_order_sums(context, order)
    order.total = calculate_order_total(subtotal, discount_total)
    mark_order_changed(context, order)
    await update_customer_totals(context, order.customer_id)
