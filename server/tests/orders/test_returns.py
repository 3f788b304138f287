from datetime import timedelta
from uuid import UUID

import pytest

from kirkit.core.clock import get_now
from kirkit.models.order import Order
from tests.support.clients import update_row
from tests.support.mutations import apply_mutations, build_mutation, pull_changes
from tests.support.orders import build_item, build_stage_mutation, create_order, get_order


async def create_cancelled_order(client, stage, **fields):
    order = await create_order(client, stage=stage, **fields)
    await apply_mutations(client, build_stage_mutation(order, stage, "cancelled"))
    return order


def build_status_mutation(order, item_index, status):
    return build_mutation("item.update", id=order["items"][item_index]["id"], orderId=order["id"], status=status)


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
