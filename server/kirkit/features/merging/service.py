from uuid import UUID

from sqlalchemy import func, select, union, update
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.errors import InvalidDataError
from kirkit.domain.permissions import Actor, Permission, require_permission
from kirkit.features.common.writes import WriteContext
from kirkit.features.customers.merged_details import add_merged_details
from kirkit.features.customers.queries import load_customers
from kirkit.features.customers.service import get_writable_customer, update_customer_totals
from kirkit.features.merging.schemas import DuplicateGroup
from kirkit.models.customer import Address, Customer
from kirkit.models.order import Order
from kirkit.models.payment import Payment

MAX_LISTED_COUNT = 100


async def list_duplicate_groups(session: AsyncSession, actor: Actor) -> list[DuplicateGroup]:
    """Return the newest groups of customers that share a number. Merging them brings up the next."""
    require_permission(actor, Permission.MANAGE_BUSINESS)
    is_listed = (Customer.business_id == actor.business_id) & Customer.merged_into_id.is_(None)
    numbers = union(
        select(Customer.phone, Customer.id, Customer.created_at).where(is_listed, Customer.phone != ""),
        select(Customer.second_phone, Customer.id, Customer.created_at).where(is_listed, Customer.second_phone != ""),
    ).subquery()
    statement = (
        select(numbers.c.phone, func.array_agg(aggregate_order_by(numbers.c.id, numbers.c.created_at, numbers.c.id)))
        .group_by(numbers.c.phone)
        .having(func.count() > 1)
        .order_by(func.max(numbers.c.created_at).desc(), numbers.c.phone)
        .limit(MAX_LISTED_COUNT)
    )
    groups = (await session.execute(statement)).all()
    customer_ids = list({customer_id for _, ids in groups for customer_id in ids})
    customers = {customer.id: customer for customer in await load_customers(session, customer_ids)}
    return [DuplicateGroup(phone=phone, customers=[customers[key] for key in ids]) for phone, ids in groups]


async def merge_customers(context: WriteContext, customer_id: UUID, duplicate_id: UUID) -> None:
    """The duplicate's row stays as a pointer, which a device's waiting changes follow."""
    require_permission(context.actor, Permission.MANAGE_BUSINESS)
    if customer_id == duplicate_id:
        raise InvalidDataError(f"duplicateId {duplicate_id} must differ from the customer's id")
    customer = await get_writable_customer(context, customer_id)
    duplicate = await get_writable_customer(context, duplicate_id)
    # A repeated request.
    if customer is duplicate:
        return
    address_count = await context.session.scalar(select(func.count()).where(Address.customer_id == customer.id))
    for statement in [
        update(Address)
        .where(Address.customer_id == duplicate.id)
        .values(customer_id=customer.id, position=Address.position + address_count),
        update(Order).where(Order.customer_id == duplicate.id).values(customer_id=customer.id, version=context.version),
        update(Payment).where(Payment.customer_id == duplicate.id).values(customer_id=customer.id),
        # Earlier duplicates point straight at the remaining customer, so a pointer is never followed twice.
        update(Customer)
        .where((Customer.id == duplicate.id) | (Customer.merged_into_id == duplicate.id))
        .values(merged_into_id=customer.id, version=context.version),
    ]:
        await context.session.execute(statement)
    add_merged_details(context, customer, [duplicate.phone, duplicate.second_phone], duplicate.notes)
    await update_customer_totals(context, customer.id)
    await update_customer_totals(context, duplicate.id)
