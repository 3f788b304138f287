"""Keeps unfinished routes in step with the drivers and dates of their orders."""

from datetime import date
from uuid import UUID

from sqlalchemy import select

from kirkit.core.clock import get_local_date, get_now
from kirkit.domain.pricing import ItemStatus
from kirkit.domain.routes import MAX_STOP_COUNT, RouteState, RouteType, StopKind, StopStatus
from kirkit.domain.stages import OrderStage
from kirkit.features.common.writes import WriteContext
from kirkit.features.orders.returns import build_to_return_condition
from kirkit.features.routes.schemas import RouteStop
from kirkit.features.routes.service import get_stops, set_stops
from kirkit.models.order import Order, OrderItem
from kirkit.models.route import Route


async def get_visit_kind(context: WriteContext, order: Order) -> StopKind | None:
    """A delivery is an order that is ready, in Distribution, or finished with carpets to return."""
    if order.stage is OrderStage.PICKUP:
        return StopKind.PICKUP
    statuses = set(await context.session.scalars(select(OrderItem.status).where(OrderItem.order_id == order.id)))
    statuses.discard(ItemStatus.NOT_COLLECTED)
    match order.stage:
        case OrderStage.WASHING:
            is_delivery = bool(statuses) and ItemStatus.RECEIVED not in statuses
        case OrderStage.CANCELLED | OrderStage.DELIVERED:
            statement = select(Order.id).where(Order.id == order.id, build_to_return_condition())
            is_delivery = await context.session.scalar(statement) is not None
        case _:
            is_delivery = order.stage is OrderStage.DISTRIBUTION
    return StopKind.DELIVERY if is_delivery else None


def get_today(context: WriteContext) -> date:
    return get_local_date(get_now(), context.business.time_zone)


def is_due_on_route(context: WriteContext, order: Order, kind: StopKind, route: Route) -> bool:
    due_date = order.pickup_date if kind is StopKind.PICKUP else order.delivery_date
    return due_date is None or due_date <= max(route.date, get_today(context))


def find_pending_stop(route: Route, order: Order) -> RouteStop | None:
    pending_stops = (stop for stop in get_stops(route) if stop.status is StopStatus.PENDING)
    return next((stop for stop in pending_stops if stop.order_id == order.id), None)


def list_other_stops(route: Route, order: Order) -> list[RouteStop]:
    return [stop for stop in get_stops(route) if stop.order_id != order.id]


def join_route(context: WriteContext, route: Route, order: Order, kind: StopKind, is_seen: bool) -> None:
    """An order that finds the route full stays among those to plan."""
    other_stops = list_other_stops(route, order)
    if len(other_stops) >= MAX_STOP_COUNT:
        return
    stop = RouteStop(order_id=order.id, kind=kind, status=StopStatus.PENDING, skip_reason="", is_seen=is_seen)
    set_stops(context, route, [*other_stops, stop])
    if route.type != RouteType(kind):
        route.type = RouteType.MIXED


async def update_order_routes(context: WriteContext, order_id: UUID, is_rescheduled: bool, is_seen: bool) -> None:
    """Take the order off the routes that it no longer belongs on, and add it to its driver's current route.

    That is the running route, or else the first trip that is saved for today. The driver would not see it otherwise.
    """
    order = await context.session.get_one(Order, order_id)
    routes = await context.session.scalars(
        select(Route)
        .where(Route.business_id == order.business_id, Route.state != RouteState.DONE)
        .order_by(Route.started_at.nulls_last(), Route.trip_number)
    )
    current_route, waiting_kinds = None, set()
    for route in routes.all():
        if route.driver_id == order.driver_id and (
            route.state is RouteState.RUNNING or route.date == get_today(context)
        ):
            current_route = current_route or route
        stop = find_pending_stop(route, order)
        # A pickup that was completed on the order's own screen is history, whoever delivers the order.
        if stop is None or (stop.kind is StopKind.PICKUP and order.stage is not OrderStage.PICKUP):
            continue
        is_postponed = is_rescheduled and not is_due_on_route(context, order, stop.kind, route)
        if route.driver_id != order.driver_id or is_postponed:
            set_stops(context, route, list_other_stops(route, order))
        else:
            waiting_kinds.add(stop.kind)

    if current_route is None:
        return
    kind = await get_visit_kind(context, order)
    if kind and kind not in waiting_kinds and is_due_on_route(context, order, kind, current_route):
        join_route(context, current_route, order, kind, is_seen)


def get_assignment_timestamp(order: Order) -> float:
    edit = order.field_edits.get("driver_id")
    return float(edit[0]) if edit else order.created_at.timestamp()


async def join_later_assignments(context: WriteContext, driver_id: UUID) -> None:
    """Add the orders that were assigned to the driver while their new route waited in a device's queue."""
    planned_at = context.origin.occurred_at
    orders = await context.session.scalars(
        select(Order).where(
            Order.business_id == context.business.id, Order.driver_id == driver_id, Order.updated_at > planned_at
        )
    )
    for order in orders.all():
        if get_assignment_timestamp(order) > planned_at.timestamp():
            await update_order_routes(context, order.id, is_rescheduled=False, is_seen=False)
