from decimal import Decimal
from uuid import UUID

from kirkit.core.errors import ApplicationError, ErrorCode
from kirkit.domain.permissions import Permission, has_permission, require_permission
from kirkit.domain.pricing import calculate_discount_limit
from kirkit.domain.stages import OrderStage
from kirkit.features.common.queries import require_unused_ids
from kirkit.features.common.writes import WriteContext
from kirkit.features.orders.aggregate import get_order_sums, get_writable_order, update_order_totals
from kirkit.features.payments.schemas import DiscountCreate, PaymentCreate
from kirkit.models.order import Order
from kirkit.models.payment import Discount, Payment
from kirkit.models.rejected_payment import RejectedPayment


async def get_payable_order(context: WriteContext, order_id: UUID, amount: Decimal) -> Order:
    """Return the order if at least `amount` is due on it."""
    order = await get_writable_order(context, order_id)
    if order.stage is OrderStage.CANCELLED:
        raise ApplicationError(ErrorCode.ORDER_CANCELLED, f"Order {order.number} is cancelled")
    if amount > order.balance:
        message = f"Amount exceeds balance: amount {amount}, balance {order.balance}"
        raise ApplicationError(ErrorCode.AMOUNT_EXCEEDS_BALANCE, message)
    return order


async def create_payment(context: WriteContext, payload: PaymentCreate) -> Payment:
    require_permission(context.actor, Permission.RECORD_PAYMENT)
    await require_unused_ids(context.session, Payment, payload.id)
    # A rejected payment waits for accounting. Applying it here as well would count the money twice.
    await require_unused_ids(context.session, RejectedPayment, payload.id)
    order = await get_payable_order(context, payload.order_id, payload.amount)
    payment = Payment(
        **payload.model_dump(),
        business_id=order.business_id,
        customer_id=order.customer_id,
        by_user_id=context.actor.user_id,
        at=context.origin.occurred_at,
    )
    context.session.add(payment)
    await update_order_totals(context, order)
    return payment


async def store_rejected_payment(context: WriteContext, payload: PaymentCreate, error: ApplicationError) -> None:
    """Keep a refused payment, because the money was taken, unless its ID is already on record."""
    for model in (Payment, RejectedPayment):
        if await context.session.get(model, payload.id) is not None:
            return
    context.session.add(
        RejectedPayment(
            **payload.model_dump(),
            business_id=context.business.id,
            version=context.version,
            error_code=error.code,
            by_user_id=context.actor.user_id,
            at=context.origin.occurred_at,
        )
    )


async def check_discount_limit(context: WriteContext, order: Order, amount: Decimal) -> None:
    """The limit covers all of the order's discounts together, so splitting one does not get around it."""
    subtotal, discount_total, _ = await get_order_sums(context, order)
    limit = calculate_discount_limit(subtotal, context.business.discount_limit_percent)
    if discount_total + amount > limit:
        message = f"Discounts of {discount_total + amount} exceed the order's limit of {limit}"
        raise ApplicationError(ErrorCode.DISCOUNT_EXCEEDS_LIMIT, message)


async def create_discount(context: WriteContext, payload: DiscountCreate) -> None:
    require_permission(context.actor, Permission.GIVE_DISCOUNT)
    await require_unused_ids(context.session, Discount, payload.id)
    order = await get_payable_order(context, payload.order_id, payload.amount)
    if not has_permission(context.actor, Permission.GIVE_UNLIMITED_DISCOUNT):
        await check_discount_limit(context, order, payload.amount)
    context.session.add(
        Discount(
            **payload.model_dump(),
            business_id=order.business_id,
            by_user_id=context.actor.user_id,
            at=context.origin.occurred_at,
        )
    )
    await update_order_totals(context, order)
