from datetime import timedelta
from uuid import UUID

import pytest

from kirkit.core.clock import get_now
from kirkit.models.order import Order
from tests.support.clients import add_staff_client, update_row
from tests.support.mutations import apply_mutations, build_mutation, get_rejection_code, pull_changes
from tests.support.orders import build_item, build_stage_mutation, create_order, get_order


async def create_cancelled_order(client, stage, **fields):
    order = await create_order(client, stage=stage, **fields)
    await apply_mutations(client, build_stage_mutation(order, stage, "cancelled"))
    return order


def build_status_mutation(order, item_index, status):
    return build_mutation("item.update", id=order["items"][item_index]["id"], orderId=order["id"], status=status)


async def list_item_statuses(client, order):
    return [item["status"] for item in (await get_order(client, order["id"]))["items"]]


async def is_pulled_after_a_year(client, order):
    await update_row(client, Order, UUID(order["id"]), updated_at=get_now() - timedelta(days=365))
    return order["id"] in [pulled_order["id"] for pulled_order in (await pull_changes(client))["orders"]]


async def test_plant_staff_hand_back_an_unmeasured_carpet_of_a_cancelled_order(admin_client, plant_client):
    order = await create_cancelled_order(admin_client, "washing", items=[build_item(widthCm=None, lengthCm=None)])

    await apply_mutations(plant_client, build_status_mutation(order, 0, "delivered"))

    order = await get_order(admin_client, order["id"])
    assert (order["stage"], order["items"][0]["status"]) == ("cancelled", "delivered")


@pytest.mark.parametrize(
    ("stage", "statuses", "expected"),
    [
        ("washing", ["received", "received"], True),
        ("distribution", ["delivered", "loaded"], True),
        ("washing", ["delivered", "notCollected"], False),
        ("pickup", ["received", "received"], False),
        ("pickup", ["received", "ready"], True),
    ],
)
async def test_old_cancelled_order_is_pulled_while_a_carpet_is_to_return(admin_client, stage, statuses, expected):
    order = await create_cancelled_order(admin_client, stage, items=[build_item(), build_item()])
    await apply_mutations(
        admin_client, *(build_status_mutation(order, index, status) for index, status in enumerate(statuses))
    )

    assert await is_pulled_after_a_year(admin_client, order) is expected


async def test_cancelled_upholstery_has_nothing_to_return(admin_client):
    order = await create_cancelled_order(admin_client, "washing", module="upholstery")

    assert await is_pulled_after_a_year(admin_client, order) is False


async def test_old_delivered_order_is_not_pulled_once_it_is_paid(admin_client):
    order = await create_order(admin_client, stage="delivered", total="0.00")

    assert await is_pulled_after_a_year(admin_client, order) is False


async def test_old_delivered_order_is_pulled_while_an_item_added_later_is_undelivered(admin_client):
    order = await create_order(admin_client, stage="delivered", total="0.00")
    item = build_item(orderId=order["id"], widthCm=None, lengthCm=None)

    await apply_mutations(admin_client, build_mutation("item.create", **item))

    assert await is_pulled_after_a_year(admin_client, order) is True


@pytest.mark.parametrize("size", [{}, {"widthCm": None, "lengthCm": None}], ids=["measured", "unmeasured"])
async def test_delivery_leaves_out_an_item_that_the_driver_never_saw(admin_client, field_client, size):
    order = await create_order(admin_client, stage="distribution", driverId=field_client.user_id)
    delivery = build_stage_mutation(order, "distribution", "delivered", itemIds=[order["items"][0]["id"]])
    await apply_mutations(admin_client, build_mutation("item.create", **build_item(orderId=order["id"], **size)))

    await apply_mutations(field_client, delivery)

    assert await list_item_statuses(admin_client, order) == ["delivered", "received"]


async def create_partly_delivered_order(client):
    order = await create_order(client, stage="distribution", items=[build_item(), build_item()])
    delivery = build_stage_mutation(order, "distribution", "delivered", itemIds=[order["items"][0]["id"]])
    await apply_mutations(client, delivery)
    return order


async def test_second_delivery_adds_the_items_that_the_first_left_out(admin_client):
    order = await create_partly_delivered_order(admin_client)
    item_ids = [item["id"] for item in order["items"]]

    await apply_mutations(admin_client, build_stage_mutation(order, "distribution", "delivered", itemIds=item_ids))

    assert await list_item_statuses(admin_client, order) == ["delivered", "delivered"]


async def test_moving_back_loads_only_the_delivered_items(admin_client):
    order = await create_partly_delivered_order(admin_client)

    await apply_mutations(admin_client, build_stage_mutation(order, "delivered", "distribution"))

    assert await list_item_statuses(admin_client, order) == ["loaded", "received"]


async def test_late_pickup_leaves_carpets_that_reached_the_plant_before_the_cancellation(admin_client):
    order = await create_cancelled_order(admin_client, "washing")

    await get_rejection_code(admin_client, build_stage_mutation(order, "pickup", "washing"))

    assert await list_item_statuses(admin_client, order) == ["received"]


async def list_statuses_after_rejected_pickup(admin_client, field_client, **fields):
    order = await create_cancelled_order(admin_client, "pickup", driverId=field_client.user_id, **fields)
    cursor = (await pull_changes(admin_client))["cursor"]
    assert await get_rejection_code(field_client, build_stage_mutation(order, "pickup", "washing")) == "order_cancelled"
    orders = (await pull_changes(admin_client, cursor))["orders"]
    return [item["status"] for order in orders for item in order["items"]]


async def test_pickup_rejected_for_a_cancelled_order_marks_its_carpets_loaded(admin_client, field_client):
    items = [build_item(), build_item(status="notCollected")]

    statuses = await list_statuses_after_rejected_pickup(admin_client, field_client, items=items)

    assert statuses == ["loaded", "notCollected"]


async def test_rejected_pickup_without_items_gets_an_item_to_return(admin_client, field_client):
    assert await list_statuses_after_rejected_pickup(admin_client, field_client, items=[]) == ["loaded"]


async def test_rejected_upholstery_visit_changes_nothing(admin_client, field_client):
    assert await list_statuses_after_rejected_pickup(admin_client, field_client, module="upholstery") == []


async def test_pickup_by_a_role_without_permission_changes_nothing(admin_client):
    order = await create_cancelled_order(admin_client, "pickup")
    accounting_client = await add_staff_client(admin_client, "accounting")

    await get_rejection_code(accounting_client, build_stage_mutation(order, "pickup", "washing"))

    assert (await get_order(admin_client, order["id"]))["items"][0]["status"] == "received"


@pytest.mark.parametrize(("stage", "expected_item_count"), [("pickup", 0), ("washing", 1)])
async def test_order_without_items_gets_an_item_to_return_if_cancelled_after_pickup(
    admin_client, stage, expected_item_count
):
    order = await create_cancelled_order(admin_client, stage, items=[])

    order = await get_order(admin_client, order["id"])

    assert (len(order["items"]), order["total"]) == (expected_item_count, "0.00")
