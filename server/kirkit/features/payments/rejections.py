"""A rejected payment is money that was taken. It counts in its collector's account until accounting resolves it."""

from uuid import UUID, uuid5

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.errors import ApplicationError, ErrorCode
from kirkit.domain.ledger import LedgerKind, Resolution
from kirkit.domain.permissions import Permission, require_permission
from kirkit.features.common.queries import get_record
from kirkit.features.common.writes import WriteContext
from kirkit.features.customers.service import is_customer_erased
from kirkit.features.ledger.postings import (
    build_entry,
    get_entry_account,
    get_own_account,
    is_operation_posted,
    post_entries,
)
from kirkit.features.orders.aggregate import mark_order_changed
from kirkit.features.payments import schemas
from kirkit.features.payments.service import add_payment, build_payment_entry, get_payable_order
from kirkit.models.business import Business
from kirkit.models.customer import Customer
from kirkit.models.ledger import LedgerEntry
from kirkit.models.order import Order
from kirkit.models.payment import Payment
from kirkit.models.rejected_payment import RejectedPayment

MAX_LISTED_COUNT = 200


async def mark_embedding_order_changed(context: WriteContext, order_id: UUID) -> Order | None:
    """Make devices pull the order, which embeds its unresolved payments. Return None if the business lacks it."""
    order = await context.session.scalar(
        select(Order).where(Order.id == order_id, Order.business_id == context.business.id)
    )
    if order is not None:
        mark_order_changed(context, order)
    return order


async def store_rejected_payment(
    context: WriteContext, payload: schemas.PaymentCreate, error: ApplicationError
) -> None:
    if await context.session.get(LedgerEntry, payload.id) is not None:
        return
    order = await mark_embedding_order_changed(context, payload.order_id)
    order_id = order.id if order else None
    context.session.add(
        RejectedPayment(
            **payload.model_dump(exclude={"note"}),
            note="" if order and await is_customer_erased(context, order.customer_id) else payload.note,
            business_id=context.business.id,
            version=context.version,
            error_code=error.code,
            by_user_id=context.actor.user_id,
            at=context.origin.occurred_at,
        )
    )
    account = get_own_account(context.actor, payload.method)
    await post_entries(
        context, payload.id, build_entry(LedgerKind.REJECTED_PAYMENT, account, payload.amount, order_id=order_id)
    )


async def list_rejected_payments(session: AsyncSession, business: Business) -> list[schemas.RejectedPayment]:
    """Return the oldest unresolved ones. Resolving them brings up the next."""
    result = await session.execute(
        select(
            *(column for column in RejectedPayment.__table__.columns if column.name != "order_id"),
            Order.id.label("order_id"),
            Order.number.label("order_number"),
            Customer.name.label("customer_name"),
        )
        .select_from(RejectedPayment)
        .outerjoin(Order, (Order.id == RejectedPayment.order_id) & (Order.business_id == business.id))
        .outerjoin(Customer, Customer.id == Order.customer_id)
        .where(RejectedPayment.business_id == business.id, RejectedPayment.resolution.is_(None))
        .order_by(RejectedPayment.at, RejectedPayment.id)
        .limit(MAX_LISTED_COUNT)
    )
    return [schemas.RejectedPayment.model_validate(row) for row in result]


async def apply_to_order(context: WriteContext, rejected: RejectedPayment, order_id: UUID, payment_id: UUID) -> Payment:
    """The new payment keeps the collector and the time, because that is when the money came in."""
    payment = Payment(
        id=payment_id,
        amount=rejected.amount,
        method=rejected.method,
        card_ref=rejected.card_ref,
        note=rejected.note,
        by_user_id=rejected.by_user_id,
        at=rejected.at,
    )
    await add_payment(context, await get_payable_order(context, order_id, rejected.amount), payment)
    return payment


async def post_resolution(
    context: WriteContext, rejected: RejectedPayment, request: schemas.RejectedPaymentResolve
) -> None:
    rejected.resolution, rejected.version = request.resolution, context.version
    await mark_embedding_order_changed(context, rejected.order_id)
    original = await context.session.get_one(LedgerEntry, rejected.id)
    account = get_entry_account(original)
    if request.resolution is Resolution.RETURNED_BY_OFFICE:
        account = get_own_account(context.actor, rejected.method)
    opposite = build_entry(
        original.kind,
        account,
        -original.amount,
        order_id=original.order_id,
        reversed_entry_id=original.id,
        note=request.note,
    )
    if request.order_id is None:
        await post_entries(context, request.id, opposite)
        return
    payment = await apply_to_order(context, rejected, request.order_id, request.id)
    # No money moves, so both entries share one time and cancel out on every day of the ledger.
    opposite.at = payment.at
    await post_entries(context, request.id, build_payment_entry(LedgerKind.COLLECTION, account, payment), opposite)


async def resolve_rejected_payment(
    context: WriteContext, rejected_id: UUID, request: schemas.RejectedPaymentResolve
) -> None:
    require_permission(context.actor, Permission.MANAGE_ACCOUNTS)
    if await is_operation_posted(context, request.id):
        return
    rejected = await get_record(context.session, context.actor, RejectedPayment, rejected_id)
    if rejected.resolution is not None:
        raise ApplicationError(ErrorCode.ALREADY_RESOLVED, f"Payment {rejected_id} is already {rejected.resolution}")
    await post_resolution(context, rejected, request)


async def apply_early_payments(context: WriteContext, order: Order) -> None:
    """Apply the payments that were rejected before the new `order` existed, each only if it fits the balance."""
    early_payments = await context.session.scalars(
        select(RejectedPayment)
        .filter_by(business_id=order.business_id, order_id=order.id, resolution=None)
        .order_by(RejectedPayment.at, RejectedPayment.id)
    )
    for rejected in early_payments:
        if rejected.amount <= order.balance:
            request = schemas.RejectedPaymentResolve(
                id=uuid5(rejected.id, Resolution.APPLIED), resolution=Resolution.APPLIED, order_id=order.id
            )
            await post_resolution(context, rejected, request)
