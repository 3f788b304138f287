from kirkit.domain.permissions import Permission, has_permission
from kirkit.features.common.writes import MutationHandler, MutationHandlers, WriteContext
from kirkit.features.orders import service as order_service
from kirkit.features.orders.schemas import OrderCreate, OrderUpdate
from kirkit.features.payments import mutations as payment_mutations
from kirkit.features.routes import schemas, service
from kirkit.features.routes.assignments import join_later_assignments, update_order_routes


def is_change_seen(context: WriteContext) -> bool:
    """A driver knows of an order that they booked. An office account may be in use on a second device."""
    return not has_permission(context.actor, Permission.ASSIGN_DRIVER)


async def create_route(context: WriteContext, payload: schemas.RouteCreate) -> None:
    await service.create_route(context, payload)
    await join_later_assignments(context, payload.driver_id)


async def create_order(context: WriteContext, payload: OrderCreate) -> None:
    order = await payment_mutations.create_order(context, payload)
    if order.driver_id is not None:
        await update_order_routes(context, order.id, is_rescheduled=False, is_seen=is_change_seen(context))


async def update_order(context: WriteContext, payload: OrderUpdate) -> None:
    await order_service.update_order(context, payload)
    is_rescheduled = bool(payload.model_fields_set & {"pickup_date", "delivery_date"})
    if is_rescheduled or "driver_id" in payload.model_fields_set:
        await update_order_routes(context, payload.id, is_rescheduled, is_change_seen(context))


ROUTE_MUTATIONS: MutationHandlers = {
    "route.create": MutationHandler(schemas.RouteCreate, create_route),
    "route.reorder": MutationHandler(schemas.RouteReorder, service.reorder_route),
    "route.change_state": MutationHandler(schemas.RouteStateChange, service.change_route_state),
    "route.resolve_stop": MutationHandler(schemas.RouteStopResolution, service.resolve_stop),
    "route.acknowledge": MutationHandler(schemas.RouteAcknowledgement, service.acknowledge_stops),
    # These extend the handlers of the orders feature, which may not import this one.
    "order.create": MutationHandler(OrderCreate, create_order),
    "order.update": MutationHandler(OrderUpdate, update_order),
}
