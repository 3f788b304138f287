"""A change to a stop that has since left its route is ignored, so that offline progress is never rejected."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from kirkit.core.errors import NotAllowedError, NotFoundError
from kirkit.domain.permissions import Permission, has_permission, require_permission
from kirkit.domain.routes import RouteState, StopStatus
from kirkit.features.common.queries import get_record, require_unused_ids
from kirkit.features.common.scopes import build_order_write_scope
from kirkit.features.common.writes import WriteContext
from kirkit.features.routes import schemas
from kirkit.features.routes.collections import build_route_scope
from kirkit.features.routes.schemas import RouteStop
from kirkit.models.order import Order
from kirkit.models.route import Route
from kirkit.models.user import User


def get_stops(route: Route) -> list[RouteStop]:
    return [RouteStop.model_validate(stop) for stop in route.stops]


def set_stops(context: WriteContext, route: Route, stops: Iterable[RouteStop]) -> None:
    route.stops = [stop.model_dump(mode="json") for stop in stops]
    route.version = context.version


async def get_writable_route(context: WriteContext, route_id: UUID) -> Route:
    require_permission(context.actor, Permission.EDIT_ORDERS)
    route = await context.session.scalar(select(Route).where(build_route_scope(context.actor), Route.id == route_id))
    if route is None:
        raise NotFoundError("Route", route_id)
    return route


async def build_new_stops(context: WriteContext, payload: schemas.RouteCreate) -> list[RouteStop]:
    """Leave out the orders that were reassigned while a driver planned their own route offline."""
    order_ids = [stop.order_id for stop in payload.stops]
    statement = select(Order.id, Order.driver_id).where(build_order_write_scope(context.actor), Order.id.in_(order_ids))
    driver_ids = dict((await context.session.execute(statement)).all())
    for order_id in order_ids:
        if order_id not in driver_ids:
            raise NotFoundError("Order", order_id)
    can_assign = has_permission(context.actor, Permission.ASSIGN_DRIVER)
    return [
        RouteStop(order_id=stop.order_id, kind=stop.kind, status=StopStatus.PENDING, skip_reason="", is_seen=True)
        for stop in payload.stops
        if can_assign or driver_ids[stop.order_id] == payload.driver_id
    ]


async def create_route(context: WriteContext, payload: schemas.RouteCreate) -> None:
    """The device assigns the orders to the driver with `order.update` mutations that follow this one."""
    is_own_route = payload.driver_id == context.actor.user_id
    require_permission(context.actor, Permission.EDIT_ORDERS if is_own_route else Permission.PLAN_ROUTES)
    await require_unused_ids(context.session, Route, payload.id)
    await get_record(context.session, context.actor, User, payload.driver_id)
    route = Route(**payload.model_dump(exclude={"stops"}), business_id=context.business.id)
    set_stops(context, route, await build_new_stops(context, payload))
    context.session.add(route)


async def reorder_route(context: WriteContext, payload: schemas.RouteReorder) -> None:
    route = await get_writable_route(context, payload.id)
    ranks = {order_id: rank for rank, order_id in enumerate(payload.stop_order_ids)}

    def get_rank(stop: RouteStop) -> int:
        return ranks.get(stop.order_id, len(payload.stop_order_ids)) if stop.status is StopStatus.PENDING else -1

    set_stops(context, route, sorted(get_stops(route), key=get_rank))
    route.distance_m, route.duration_s = payload.distance_m, payload.duration_s


async def change_route_state(context: WriteContext, payload: schemas.RouteStateChange) -> None:
    """A route never returns to an earlier state."""
    route = await get_writable_route(context, payload.id)
    if route.state in (payload.state, RouteState.DONE):
        return
    if payload.state is RouteState.RUNNING:
        route.started_at = context.origin.occurred_at
    route.state = payload.state
    route.version = context.version


async def resolve_stop(context: WriteContext, payload: schemas.RouteStopResolution) -> None:
    """The stop moves behind the other resolved ones, so they stay in the order of their visits. Done is final."""
    route = await get_writable_route(context, payload.id)
    stops = get_stops(route)
    stop = next((stop for stop in stops if stop.order_id == payload.order_id), None)
    if stop is None or stop.status in (payload.status, StopStatus.DONE):
        return
    stops.remove(stop)
    stop.status, stop.skip_reason, stop.is_seen = payload.status, payload.skip_reason, True
    set_stops(context, route, sorted([*stops, stop], key=lambda stop: stop.status is StopStatus.PENDING))


async def acknowledge_stops(context: WriteContext, payload: schemas.RouteAcknowledgement) -> None:
    route = await get_writable_route(context, payload.id)
    if route.driver_id != context.actor.user_id:
        raise NotAllowedError(f"only the driver of route {route.id} can acknowledge its stops")
    stops = get_stops(route)
    for stop in stops:
        stop.is_seen = stop.is_seen or stop.order_id in payload.order_ids
    set_stops(context, route, stops)
