from decimal import Decimal
from uuid import UUID

from kirkit.core.errors import ApplicationError, ErrorCode
from kirkit.domain.ledger import LedgerKind
from kirkit.domain.permissions import Permission, has_permission, require_permission
from kirkit.domain.pricing import calculate_discount_limit
from kirkit.domain.stages import OrderStage
from kirkit.features.common.queries import require_unused_ids
from kirkit.features.common.writes import WriteContext
from kirkit.features.customers.service import is_customer_erased
from kirkit.features.ledger.postings import Account, build_entry, get_own_account, post_entries
from kirkit.features.orders.aggregate import get_order_sums, get_writable_order, update_order_totals
from kirkit.features.payments.schemas import DiscountCreate, PaymentCreate
from kirkit.models.ledger import LedgerEntry
from kirkit.models.order import Order
from kirkit.models.payment import Discount, Payment


async def get_payable_order(context: WriteContext, order_id: UUID, amount: Decimal) -> Order:
    """Return the order if at least `amount` is due on it."""
    order = await get_writable_order(context, order_id)
    if order.stage is OrderStage.CANCELLED:
        raise ApplicationError(ErrorCode.ORDER_CANCELLED, f"Order {order.number} is cancelled")
    if amount > order.balance:
        message = f"Amount exceeds balance: amount {amount}, balance {order.balance}"
        raise ApplicationError(ErrorCode.AMOUNT_EXCEEDS_BALANCE, message)
    return order


async def add_payment(context: WriteContext, order: Order, payment: Payment) -> None:
    """The caller posts the payment's ledger entry, with the payment's ID."""
    payment.business_id, payment.order_id, payment.customer_id = order.business_id, order.id, order.customer_id
    if await is_customer_erased(context, order.customer_id):
        payment.note = ""
    context.session.add(payment)
    await update_order_totals(context, order)


def build_payment_entry(kind: LedgerKind, account: Account, payment: Payment) -> LedgerEntry:
    return build_entry(kind, account, payment.amount, order_id=payment.order_id, at=payment.at)


async def create_payment(context: WriteContext, payload: PaymentCreate) -> Payment:
    require_permission(context.actor, Permission.RECORD_PAYMENT)
    # A rejected payment has a ledger entry too, and waits for accounting. Applying it here would count it twice.
    await require_unused_ids(context.session, LedgerEntry, payload.id)
    order = await get_payable_order(context, payload.order_id, payload.amount)
    payment = Payment(**payload.model_dump(), by_user_id=context.actor.user_id, at=context.origin.occurred_at)
    await add_payment(context, order, payment)
    account = get_own_account(context.actor, payment.method)
    await post_entries(context, payment.id, build_payment_entry(LedgerKind.COLLECTION, account, payment))
    return payment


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
            **payload.model_dump(exclude={"note"}),
            note="" if await is_customer_erased(context, order.customer_id) else payload.note,
            business_id=order.business_id,
            by_user_id=context.actor.user_id,
            at=context.origin.occurred_at,
        )
    )
    await update_order_totals(context, order)
