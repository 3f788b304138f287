from uuid import UUID

from sqlalchemy import func, select

from kirkit.core.errors import ApplicationError, ErrorCode, InvalidDataError, NotFoundError
from kirkit.domain.money import ZERO
from kirkit.domain.permissions import Permission, require_permission
from kirkit.domain.search import build_search_text
from kirkit.domain.stages import OrderStage
from kirkit.features.common.queries import require_unused_ids
from kirkit.features.common.scopes import build_customer_write_scope
from kirkit.features.common.writes import WriteContext, apply_latest_edits
from kirkit.features.customers import schemas
from kirkit.features.customers.merged_details import add_merged_details
from kirkit.models.customer import Address, Customer
from kirkit.models.order import Order


async def is_customer_erased(context: WriteContext, customer_id: UUID) -> bool:
    return (await context.session.get_one(Customer, customer_id)).erased_at is not None


async def require_unerased_customer(context: WriteContext, customer_id: UUID) -> None:
    """Refuse a write that could store personal details again, such as one that waited on an offline device."""
    if await is_customer_erased(context, customer_id):
        raise ApplicationError(ErrorCode.CUSTOMER_ERASED, f"Customer {customer_id} is erased")


async def get_writable_customer(context: WriteContext, customer_id: UUID) -> Customer:
    """For a merged customer, return the one that it was merged into."""
    customer = await context.session.scalar(
        select(Customer).where(build_customer_write_scope(context.actor), Customer.id == customer_id)
    )
    if customer is None:
        raise NotFoundError("Customer", customer_id)
    if customer.merged_into_id is not None:
        customer = await context.session.get_one(Customer, customer.merged_into_id)
    await require_unerased_customer(context, customer.id)
    return customer


async def get_address(context: WriteContext, customer_id: UUID, address_id: UUID) -> Address:
    address = await context.session.get(Address, address_id)
    if address is None or address.customer_id != customer_id:
        raise NotFoundError("Address", address_id)
    return address


async def create_customer(context: WriteContext, payload: schemas.CustomerCreate) -> Customer:
    """A phone number that is already in use is accepted: two offline devices may both create the same caller."""
    require_permission(context.actor, Permission.EDIT_CUSTOMERS)
    await require_unused_ids(context.session, Customer, payload.id)
    await require_unused_ids(context.session, Address, *(address.id for address in payload.addresses))
    customer = Customer(
        **payload.model_dump(exclude={"addresses"}),
        business_id=context.business.id,
        version=context.version,
        search_text=build_search_text(payload.name, payload.phone, payload.second_phone),
        created_by_user_id=context.actor.user_id,
        created_at=context.origin.occurred_at,
    )
    context.session.add(customer)
    await context.session.flush()
    context.session.add_all(
        Address(**address.model_dump(), business_id=context.business.id, customer_id=customer.id, position=position)
        for position, address in enumerate(payload.addresses)
    )
    return customer


async def update_customer(context: WriteContext, payload: schemas.CustomerUpdate) -> None:
    require_permission(context.actor, Permission.EDIT_CUSTOMERS)
    customer = await get_writable_customer(context, payload.id)
    changes = payload.get_changes()
    if customer.id != payload.id:
        # An edit of a merged duplicate must not replace the remaining customer's own numbers and notes.
        phones = [changes.pop("phone", None), changes.pop("second_phone", None)]
        add_merged_details(context, customer, phones, changes.pop("notes", ""))
    apply_latest_edits(context, customer, changes)
    customer.search_text = build_search_text(customer.name, customer.phone, customer.second_phone)
    customer.version = context.version


async def create_address(context: WriteContext, payload: schemas.AddressCreate) -> None:
    require_permission(context.actor, Permission.EDIT_CUSTOMERS)
    customer = await get_writable_customer(context, payload.customer_id)
    await require_unused_ids(context.session, Address, payload.id)
    address_count = await context.session.scalar(select(func.count()).where(Address.customer_id == customer.id)) or 0
    if address_count >= schemas.MAX_ADDRESSES_PER_CUSTOMER:
        raise InvalidDataError(f"A customer may have at most {schemas.MAX_ADDRESSES_PER_CUSTOMER} addresses")
    context.session.add(
        Address(
            **payload.model_dump(exclude={"customer_id"}),
            business_id=context.business.id,
            customer_id=customer.id,
            position=address_count,
        )
    )
    customer.version = context.version


async def update_address(context: WriteContext, payload: schemas.AddressUpdate) -> None:
    require_permission(context.actor, Permission.EDIT_CUSTOMERS)
    if "archived" in payload.model_fields_set:
        # The roles that may not remove an item may not remove an address either.
        require_permission(context.actor, Permission.REMOVE_ITEM)
    customer = await get_writable_customer(context, payload.customer_id)
    address = await get_address(context, customer.id, payload.id)
    apply_latest_edits(context, address, payload.get_changes("customer_id"))
    customer.version = context.version


async def update_customer_totals(context: WriteContext, customer_id: UUID) -> None:
    """Recalculate the stored balance and order count from the customer's orders."""
    totals = await context.session.execute(
        select(
            func.coalesce(func.sum(Order.total - Order.paid).filter(Order.stage != OrderStage.CANCELLED), ZERO),
            func.count().filter(~Order.is_opening_balance),
        ).where(Order.customer_id == customer_id)
    )
    balance, order_count = totals.one()
    customer = await context.session.get_one(Customer, customer_id)
    if (customer.balance, customer.order_count) != (balance, order_count):
        customer.balance, customer.order_count, customer.version = balance, order_count, context.version
