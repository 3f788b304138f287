from kirkit.features.common.writes import MutationHandler, MutationHandlers, WriteContext
from kirkit.features.orders import service as order_service
from kirkit.features.orders.schemas import OrderCreate, OrderUpdate
from kirkit.features.routes import schemas, service
from kirkit.features.routes.assignments import update_order_routes


async def create_order(context: WriteContext, payload: OrderCreate) -> None:
    order = await order_service.create_order(context, payload)
    if order.driver_id is not None:
        await update_order_routes(context, order.id, is_rescheduled=False)


async def update_order(context: WriteContext, payload: OrderUpdate) -> None:
    await order_service.update_order(context, payload)
    is_rescheduled = bool(payload.model_fields_set & {"pickup_date", "delivery_date"})
    if is_rescheduled or "driver_id" in payload.model_fields_set:
        await update_order_routes(context, payload.id, is_rescheduled)


ROUTE_MUTATIONS: MutationHandlers = {
    "route.create": MutationHandler(schemas.RouteCreate, service.create_route),
    "route.reorder": MutationHandler(schemas.RouteReorder, service.reorder_route),
    "route.change_state": MutationHandler(schemas.RouteStateChange, service.change_route_state),
    "route.resolve_stop": MutationHandler(schemas.RouteStopResolution, service.resolve_stop),
    "route.acknowledge": MutationHandler(schemas.RouteAcknowledgement, service.acknowledge_stops),
    # These extend the handlers of the orders feature, which may not import this one.
    "order.create": MutationHandler(OrderCreate, create_order),
    "order.update": MutationHandler(OrderUpdate, update_order),
}
