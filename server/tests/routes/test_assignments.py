from datetime import timedelta

import pytest

from kirkit.core.clock import get_now
from tests.support.mutations import apply_mutations, build_mutation, get_rejection_code
from tests.support.orders import build_item, build_stage_mutation, create_order
from tests.support.routes import build_resolve_mutation, build_route_mutation, create_route, get_date, get_route


@pytest.fixture
async def route_id(field_client, orders):
    """A running pickup route through `orders`."""
    return await create_route(field_client, orders, "running")


async def update_order(client, order, **fields):
    await apply_mutations(client, build_mutation("order.update", id=order["id"], **fields))


async def find_stop(client, route_id, order):
    return next((stop for stop in (await get_route(client, route_id))["stops"] if stop["orderId"] == order["id"]), None)


async def test_new_order_joins_the_running_route_unseen(admin_client, field_client, route_id):
    order = await create_order(admin_client, driverId=field_client.user_id, pickupDate=get_date())

    assert (await get_route(admin_client, route_id))["stops"][-1] == {
        "orderId": order["id"],
        "kind": "pickup",
        "status": "pending",
        "skipReason": "",
        "isSeen": False,
    }


async def test_order_assigned_while_the_route_waited_offline_joins_it_unseen(admin_client, field_client):
    first_order = await create_order(admin_client, driverId=field_client.user_id, pickupDate=get_date())
    mutation = build_route_mutation(field_client, [first_order], occurred_at=get_now() - timedelta(minutes=10))
    order = await create_order(admin_client, driverId=field_client.user_id, pickupDate=get_date())

    await apply_mutations(field_client, mutation)

    assert (await find_stop(admin_client, mutation["payload"]["id"], order))["isSeen"] is False


@pytest.mark.parametrize(("day_offset", "expected_stop_count"), [(0, 4), (1, 3)])
async def test_new_order_joins_a_saved_route_only_on_its_day(
    admin_client, field_client, orders, day_offset, expected_stop_count
):
    mutation = build_route_mutation(field_client, orders, date=get_date(day_offset))
    await apply_mutations(admin_client, mutation)

    await create_order(admin_client, driverId=field_client.user_id, pickupDate=get_date())

    assert len((await get_route(admin_client, mutation["payload"]["id"]))["stops"]) == expected_stop_count


async def test_office_sees_that_the_driver_has_seen_a_stop(admin_client, field_client, route_id):
    order = await create_order(admin_client, driverId=field_client.user_id, pickupDate=get_date())

    await apply_mutations(field_client, build_mutation("route.acknowledge", id=route_id, orderIds=[order["id"]]))

    assert (await find_stop(admin_client, route_id, order))["isSeen"] is True


async def test_office_may_not_acknowledge_for_the_driver(admin_client, route_id):
    mutation = build_mutation("route.acknowledge", id=route_id, orderIds=[])

    assert await get_rejection_code(admin_client, mutation) == "not_allowed"


async def test_drivers_own_order_joins_as_seen(field_client, route_id):
    order = await create_order(field_client, pickupDate=get_date(), items=[])

    assert (await find_stop(field_client, route_id, order))["isSeen"] is True


async def test_tomorrows_pickup_does_not_join(admin_client, field_client, route_id):
    order = await create_order(admin_client, driverId=field_client.user_id, pickupDate=get_date(1))

    assert await find_stop(admin_client, route_id, order) is None


async def test_assigned_delivery_makes_the_route_mixed(admin_client, field_client, route_id):
    order = await create_order(admin_client, stage="washing", items=[build_item(status="ready")])

    await update_order(admin_client, order, driverId=field_client.user_id)

    route = await get_route(admin_client, route_id)
    assert (route["type"], route["stops"][-1]["kind"]) == ("mixed", "delivery")


async def test_carpets_to_return_join_as_a_delivery(admin_client, field_client, route_id):
    order = await create_order(admin_client, stage="washing")
    await apply_mutations(admin_client, build_stage_mutation(order, "washing", "cancelled"))

    await update_order(admin_client, order, driverId=field_client.user_id)

    assert (await find_stop(admin_client, route_id, order))["kind"] == "delivery"


@pytest.mark.parametrize("stage", ["washing", "delivered", "cancelled"])
async def test_order_that_needs_no_visit_does_not_join(admin_client, field_client, route_id, stage):
    order = await create_order(admin_client, stage=stage)

    await update_order(admin_client, order, driverId=field_client.user_id)

    assert await find_stop(admin_client, route_id, order) is None


async def test_order_saved_on_a_later_trip_does_not_join(admin_client, field_client, route_id):
    order = await create_order(admin_client, pickupDate=get_date())
    await apply_mutations(admin_client, build_route_mutation(field_client, [order]))

    await update_order(admin_client, order, driverId=field_client.user_id)

    assert await find_stop(admin_client, route_id, order) is None


async def test_order_does_not_join_a_full_route(admin_client, field_client, route_id, monkeypatch):
    monkeypatch.setattr("kirkit.features.routes.assignments.MAX_STOP_COUNT", 3)

    order = await create_order(admin_client, driverId=field_client.user_id, pickupDate=get_date())

    assert await find_stop(admin_client, route_id, order) is None


async def test_reassigned_order_leaves_the_route(admin_client, route_id, orders):
    await update_order(admin_client, orders[0], driverId=admin_client.user_id)

    assert await find_stop(admin_client, route_id, orders[0]) is None


async def test_postponed_order_leaves_the_route(admin_client, route_id, orders):
    await update_order(admin_client, orders[0], pickupDate=get_date(1))

    assert await find_stop(admin_client, route_id, orders[0]) is None


async def test_skipped_stop_stays_on_the_route_with_its_new_date(field_client, route_id, orders):
    await apply_mutations(field_client, build_resolve_mutation(route_id, orders[0], "skipped"))

    await update_order(field_client, orders[0], pickupDate=get_date(1))

    assert (await find_stop(field_client, route_id, orders[0]))["status"] == "skipped"


async def test_skipped_stop_reopens_when_the_office_moves_it_to_today(admin_client, field_client, route_id, orders):
    await apply_mutations(field_client, build_resolve_mutation(route_id, orders[0], "skipped"))

    await update_order(admin_client, orders[0], pickupDate=get_date())

    assert (await find_stop(admin_client, route_id, orders[0]))["status"] == "pending"
