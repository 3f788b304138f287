from tests.access.table import Request, Scope, access_case
from tests.support.mutations import build_id, build_mutation
from tests.support.routes import build_resolve_mutation, build_route_mutation, create_route

PLANNERS = "admin callcenter field"


async def create_driver_route(setup):
    order = await setup.create_order()
    return await create_route(setup.driver, [order]), order


@access_case("POST /routes/optimise", Scope.CALLER, PLANNERS)
async def optimise_route(setup):
    point = {"lat": 40.98, "lng": 29.02}
    return Request(json={"start": point, "stops": [point | {"orderId": build_id()}]})


@access_case("route.create", Scope.ASSIGNED, PLANNERS, other_field="not_allowed")
async def create_route_for_driver(setup):
    return build_route_mutation(setup.driver, [await setup.create_order()])


@access_case("route.create", Scope.ASSIGNED, PLANNERS)
async def create_own_route(setup):
    return build_route_mutation(setup.caller, [await setup.create_order()])


@access_case("route.reorder", Scope.ASSIGNED, PLANNERS)
async def reorder_route(setup):
    route_id, order = await create_driver_route(setup)
    return build_mutation("route.reorder", id=route_id, stopOrderIds=[order["id"]], distanceM=1, durationS=1)


@access_case("route.change_state", Scope.ASSIGNED, PLANNERS)
async def start_route(setup):
    route_id, _ = await create_driver_route(setup)
    return build_mutation("route.change_state", id=route_id, state="running")


@access_case("route.resolve_stop", Scope.ASSIGNED, PLANNERS)
async def resolve_stop(setup):
    return build_resolve_mutation(*await create_driver_route(setup), "skipped")


@access_case("route.acknowledge", Scope.ASSIGNED, "field")
async def acknowledge_stops(setup):
    route_id, order = await create_driver_route(setup)
    return build_mutation("route.acknowledge", id=route_id, orderIds=[order["id"]])
