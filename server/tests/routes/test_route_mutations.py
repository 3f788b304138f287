from tests.support.clients import add_staff_client
from tests.support.mutations import apply_mutations, build_id, build_mutation, get_rejection_code, pull_changes
from tests.support.orders import create_order
from tests.support.routes import build_resolve_mutation, build_route_mutation, create_route, get_route


def build_reorder_mutation(route_id, orders):
    order_ids = [order["id"] for order in orders]
    return build_mutation("route.reorder", id=route_id, stopOrderIds=order_ids, distanceM=900, durationS=780)


async def test_driver_pulls_the_route_that_the_office_saved(callcenter_client, field_client, orders):
    plant = {"lat": 40.9968, "lng": 29.0441}
    await apply_mutations(callcenter_client, build_route_mutation(field_client, orders, end=plant))

    [route] = (await pull_changes(field_client))["routes"]

    assert (route["state"], route["start"], route["end"]) == ("draft", None, plant)
    assert route["stopOrderIds"] == [order["id"] for order in orders]


async def test_driver_does_not_pull_another_drivers_route(admin_client, field_client, orders):
    await create_route(field_client, orders)

    assert (await pull_changes(await add_staff_client(admin_client, "field")))["routes"] == []


async def test_driver_may_not_plan_for_someone_else(admin_client, field_client, orders):
    assert await get_rejection_code(field_client, build_route_mutation(admin_client, orders)) == "not_allowed"


async def test_accounting_may_not_plan(accounting_client, orders):
    mutation = build_route_mutation(accounting_client, orders)

    assert await get_rejection_code(accounting_client, mutation) == "not_allowed"


async def test_driver_may_not_plan_an_unassigned_order(admin_client, field_client):
    mutation = build_route_mutation(field_client, [await create_order(admin_client)])

    assert await get_rejection_code(field_client, mutation) == "not_found"


async def test_route_may_not_hold_another_businesss_order(other_business_client, orders):
    mutation = build_route_mutation(other_business_client, orders)

    assert await get_rejection_code(other_business_client, mutation) == "not_found"


async def test_route_may_not_have_another_businesss_driver(admin_client, other_business_client, orders):
    assert await get_rejection_code(admin_client, build_route_mutation(other_business_client, orders)) == "not_found"


async def test_another_business_may_not_change_a_route(field_client, other_business_client, orders):
    mutation = build_mutation("route.change_state", id=await create_route(field_client, orders), state="done")

    assert await get_rejection_code(other_business_client, mutation) == "not_found"


async def test_route_of_51_stops_is_rejected(admin_client):
    mutation = build_route_mutation(admin_client, [{"id": build_id(), "stage": "pickup"} for _ in range(51)])

    assert await get_rejection_code(admin_client, mutation) == "invalid_data"


async def test_offline_plan_leaves_out_a_reassigned_order(admin_client, field_client, orders):
    await apply_mutations(admin_client, build_mutation("order.update", id=orders[0]["id"], driverId=None))

    route = await get_route(field_client, await create_route(field_client, orders))

    assert route["stopOrderIds"] == [orders[1]["id"], orders[2]["id"]]


async def test_office_pulls_the_drivers_progress(callcenter_client, field_client, orders):
    route_id = await create_route(field_client, orders, "running")
    cursor = (await pull_changes(callcenter_client))["cursor"]
    await apply_mutations(
        field_client,
        build_resolve_mutation(route_id, orders[2], "done"),
        build_resolve_mutation(route_id, orders[1], "skipped", skipReason="Not at home"),
    )

    [route] = (await pull_changes(callcenter_client, cursor))["routes"]

    assert [(stop["orderId"], stop["status"], stop["skipReason"]) for stop in route["stops"]] == [
        (orders[2]["id"], "done", ""),
        (orders[1]["id"], "skipped", "Not at home"),
        (orders[0]["id"], "pending", ""),
    ]


async def test_done_stop_stays_done(admin_client, field_client, orders):
    route_id = await create_route(field_client, orders, "running")
    await apply_mutations(field_client, build_resolve_mutation(route_id, orders[0], "done"))

    await apply_mutations(admin_client, build_resolve_mutation(route_id, orders[0], "removed"))

    assert (await get_route(admin_client, route_id))["stops"][0]["status"] == "done"


async def test_resolving_a_stop_that_left_the_route_changes_nothing(field_client, orders):
    route_id = await create_route(field_client, orders[:1], "running")

    await apply_mutations(field_client, build_resolve_mutation(route_id, orders[1], "done"))

    assert (await get_route(field_client, route_id))["stopOrderIds"] == [orders[0]["id"]]


async def test_reordering_keeps_a_stop_that_it_does_not_list(field_client, orders):
    route_id = await create_route(field_client, orders)

    await apply_mutations(field_client, build_reorder_mutation(route_id, [orders[2], orders[1]]))

    assert (await get_route(field_client, route_id))["stopOrderIds"] == [order["id"] for order in reversed(orders)]


async def test_reordering_leaves_resolved_stops_first(field_client, orders):
    route_id = await create_route(field_client, orders, "running")
    await apply_mutations(field_client, build_resolve_mutation(route_id, orders[0], "done"))

    await apply_mutations(field_client, build_reorder_mutation(route_id, orders[::-1]))

    route = await get_route(field_client, route_id)
    assert route["stopOrderIds"] == [orders[0]["id"], orders[2]["id"], orders[1]["id"]]


async def test_finished_route_does_not_start_again(field_client, orders):
    route_id = await create_route(field_client, orders, "done")

    await apply_mutations(field_client, build_mutation("route.change_state", id=route_id, state="running"))

    assert (await get_route(field_client, route_id))["state"] == "done"
