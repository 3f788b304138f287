"""Erases what identifies a customer (KVKK). Amounts, dates and order numbers stay in the accounts."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import or_, select, update

from kirkit.core.errors import ApplicationError, ErrorCode
from kirkit.domain.languages import Language
from kirkit.domain.permissions import Permission, require_permission
from kirkit.domain.stages import UNFINISHED_STAGES
from kirkit.features.common.queries import get_record
from kirkit.features.common.writes import WriteContext
from kirkit.features.media.service import remove_media
from kirkit.features.orders.returns import build_to_return_condition
from kirkit.models.customer import Address, Customer
from kirkit.models.ledger import LedgerEntry
from kirkit.models.media import Media
from kirkit.models.order import Order, OrderItem
from kirkit.models.payment import Discount, Payment
from kirkit.models.rejected_payment import RejectedPayment
from kirkit.models.route import Route
from kirkit.models.sms import SmsLog

ERASED_NAMES = {Language.EN: "Erased customer", Language.TR: "Silinmiş müşteri"}


async def require_finished_orders(context: WriteContext, customer_id: UUID) -> None:
    """Without a name and an address, the carpets that the business still holds could not be returned."""
    is_open = Order.stage.in_(UNFINISHED_STAGES) | build_to_return_condition()
    statement = select(Order.number).where(Order.customer_id == customer_id, is_open)
    if numbers := sorted(await context.session.scalars(statement)):
        message = f"Orders {numbers} are unfinished or have carpets to return"
        raise ApplicationError(ErrorCode.CUSTOMER_HAS_OPEN_ORDERS, message)


async def clear_routes(context: WriteContext, customer_id: UUID, order_ids: Sequence[UUID]) -> None:
    """Clear the reasons for skipped stops, and each start or end that is one of the customer's addresses."""
    statement = select(Address.lat, Address.lng).where(Address.customer_id == customer_id, Address.lat.is_not(None))
    points = [{"lat": lat, "lng": lng} for lat, lng in await context.session.execute(statement)]
    order_keys = set(map(str, order_ids))
    conditions = [Route.stops.contains([{"order_id": key}]) for key in order_keys]
    conditions += [column == point for column in (Route.start, Route.end) for point in points]
    if not conditions:
        return
    routes = await context.session.scalars(
        select(Route).where(Route.business_id == context.business.id, or_(*conditions))
    )
    for route in routes:
        route.stops = [stop | {"skip_reason": ""} if stop["order_id"] in order_keys else stop for stop in route.stops]
        route.start, route.end = (None if point in points else point for point in (route.start, route.end))
        route.version = context.version


async def clear_orders(context: WriteContext, order_ids: Sequence[UUID]) -> None:
    media = await context.session.scalars(select(Media).where(Media.order_id.in_(order_ids)))
    await remove_media(context, media.all())
    for statement in [
        update(Order).where(Order.id.in_(order_ids)).values(notes="", version=context.version),
        update(SmsLog).where(SmsLog.order_id.in_(order_ids)).values(to="", body=""),
        *(
            update(model).where(model.order_id.in_(order_ids)).values(note="")
            for model in (OrderItem, Payment, Discount)
        ),
        *(
            update(model)
            .where(model.business_id == context.business.id, model.order_id.in_(order_ids), model.note != "")
            .values(note="", version=context.version)
            for model in (LedgerEntry, RejectedPayment)
        ),
    ]:
        await context.session.execute(statement)


async def clear_customer(context: WriteContext, customer_id: UUID) -> None:
    """The address rows stay, empty, because orders refer to them."""
    await context.session.execute(
        update(Address)
        .where(Address.customer_id == customer_id)
        .values(label="", text="", neighbourhood="", directions="", lat=None, lng=None, archived=True)
    )
    await context.session.execute(
        update(Customer)
        .where((Customer.id == customer_id) | (Customer.merged_into_id == customer_id))
        .values(name=ERASED_NAMES[context.business.language], phone="", second_phone=None, notes="", search_text="")
        .values(erased_at=context.origin.occurred_at, version=context.version)
    )


async def erase_customer(context: WriteContext, customer_id: UUID) -> None:
    """Also erases the duplicates that were merged into the customer. A retry is safe."""
    require_permission(context.actor, Permission.MANAGE_BUSINESS)
    customer = await get_record(context.session, context.actor, Customer, customer_id)
    remaining_id = customer.merged_into_id or customer.id
    await require_finished_orders(context, remaining_id)
    order_ids = (await context.session.scalars(select(Order.id).where(Order.customer_id == remaining_id))).all()
    await clear_routes(context, remaining_id, order_ids)
    await clear_orders(context, order_ids)
    await clear_customer(context, remaining_id)
