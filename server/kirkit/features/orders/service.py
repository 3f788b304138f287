from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from kirkit.core.errors import AlreadyExistsError
from kirkit.domain.permissions import Permission, has_permission, require_permission
from kirkit.domain.plans import ORDER_SMS_ALLOWANCE, ORDER_STORAGE_ALLOWANCE_MB
from kirkit.domain.sms import CreditReason
from kirkit.features.common.queries import get_record, require_unused_ids
from kirkit.features.common.writes import WriteContext, apply_latest_edits
from kirkit.features.customers.service import get_address, get_writable_customer, require_unerased_customer
from kirkit.features.messaging.credits import add_sms_credits
from kirkit.features.messaging.order_events import announce_assignment, announce_new_order
from kirkit.features.orders import schemas
from kirkit.features.orders.aggregate import get_writable_order, mark_order_changed
from kirkit.features.orders.items import add_items
from kirkit.models.business import Business
from kirkit.models.order import Order, PreviousAssignment
from kirkit.models.user import User


def allocate_order_number(business: Business) -> int:
    """The business is locked, and a rollback also undoes the increment, so numbers have no gaps."""
    business.last_order_number += 1
    return business.last_order_number


def grant_order_allowance(context: WriteContext, order: Order) -> None:
    context.business.storage_quota_mb += ORDER_STORAGE_ALLOWANCE_MB
    add_sms_credits(context.session, context.business, ORDER_SMS_ALLOWANCE, CreditReason.ORDER_ALLOWANCE, order.number)


async def check_driver_assignment(context: WriteContext, driver_id: UUID | None) -> None:
    require_permission(context.actor, Permission.ASSIGN_DRIVER)
    if driver_id is not None:
        await get_record(context.session, context.actor, User, driver_id)


async def get_initial_driver_id(context: WriteContext, driver_id: UUID | None) -> UUID | None:
    """A field user's own order is assigned to them, since they could not see it otherwise."""
    actor = context.actor
    if not has_permission(actor, Permission.ASSIGN_DRIVER) and driver_id in (None, actor.user_id):
        return actor.user_id
    await check_driver_assignment(context, driver_id)
    return driver_id


async def create_order(context: WriteContext, payload: schemas.OrderCreate) -> Order:
    require_permission(context.actor, Permission.EDIT_ORDERS)
    await require_unused_ids(context.session, Order, payload.id)
    if await context.session.scalar(select(Order.id).where(Order.tracking_token == payload.tracking_token)):
        raise AlreadyExistsError("trackingToken", payload.tracking_token)
    customer = await get_writable_customer(context, payload.customer_id)
    await get_address(context, customer.id, payload.address_id)
    order = Order(
        **payload.model_dump(exclude={"customer_id", "driver_id", "items"}),
        business_id=context.business.id,
        version=context.version,
        customer_id=customer.id,
        driver_id=await get_initial_driver_id(context, payload.driver_id),
        number=allocate_order_number(context.business),
        created_at=context.origin.occurred_at,
    )
    grant_order_allowance(context, order)
    context.session.add(order)
    await context.session.flush()
    await add_items(context, order, payload.items)
    await announce_new_order(context, order)
    return order


async def record_previous_assignment(context: WriteContext, order: Order, user_id: UUID) -> None:
    await context.session.execute(
        insert(PreviousAssignment)
        .values(business_id=order.business_id, order_id=order.id, user_id=user_id, version=context.version)
        .on_conflict_do_update(index_elements=["order_id", "user_id"], set_={"version": context.version})
    )


async def update_order(context: WriteContext, payload: schemas.OrderUpdate) -> None:
    require_permission(context.actor, Permission.EDIT_ORDERS)
    order = await get_writable_order(context, payload.id)
    await require_unerased_customer(context, order.customer_id)
    changes = payload.get_changes()
    if "address_id" in changes:
        await get_address(context, order.customer_id, payload.address_id)
    previous_driver_id = order.driver_id
    if changes.get("driver_id", previous_driver_id) != previous_driver_id:
        await check_driver_assignment(context, payload.driver_id)
    apply_latest_edits(context, order, changes)
    mark_order_changed(context, order)
    if previous_driver_id is not None and previous_driver_id != order.driver_id:
        await record_previous_assignment(context, order, previous_driver_id)
    if previous_driver_id != order.driver_id:
        await announce_assignment(context, order)
