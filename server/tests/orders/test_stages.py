import pytest

from tests.support.clients import add_staff_client
from tests.support.mutations import apply_mutations, get_rejection_code
from tests.support.orders import build_item, build_stage_mutation, create_order, get_order


async def test_each_move_writes_an_event_with_the_id_of_its_mutation(admin_client):
    order = await create_order(admin_client)
    moves = [build_stage_mutation(order, "pickup", "washing"), build_stage_mutation(order, "washing", "distribution")]

    await apply_mutations(admin_client, *moves)

    order = await get_order(admin_client, order["id"])
    assert order["stage"] == "distribution"
    assert [(event["id"], event["from"], event["to"], event["byUserId"]) for event in order["stageEvents"]] == [
        (moves[0]["id"], "pickup", "washing", admin_client.user_id),
        (moves[1]["id"], "washing", "distribution", admin_client.user_id),
    ]


async def test_move_to_the_current_stage_changes_nothing(admin_client):
    order = await create_order(admin_client, stage="washing")

    await apply_mutations(admin_client, build_stage_mutation(order, "pickup", "washing"))

    assert await get_order(admin_client, order["id"]) == order


@pytest.mark.parametrize(
    ("role", "stage", "move", "expected"),
    [
        ("admin", "pickup", ("pickup", "delivered"), "invalid_stage_move"),
        ("admin", "delivered", ("delivered", "cancelled"), "invalid_stage_move"),
        ("admin", "distribution", ("pickup", "washing"), "stage_conflict"),
        ("admin", "washing", ("washing", "pickup"), None),
        ("callcenter", "washing", ("washing", "pickup"), "not_allowed"),
        ("callcenter", "washing", ("washing", "cancelled"), None),
        ("plant", "washing", ("washing", "cancelled"), "not_allowed"),
        ("accounting", "pickup", ("pickup", "washing"), "not_allowed"),
    ],
)
async def test_move_is_checked_against_the_stage_and_the_role(admin_client, role, stage, move, expected):
    order = await create_order(admin_client, stage=stage)
    client = await add_staff_client(admin_client, role)

    assert await get_rejection_code(client, build_stage_mutation(order, *move)) == expected


async def test_offline_advance_does_not_revive_a_cancelled_order(admin_client, field_client):
    order = await create_order(admin_client, driverId=field_client.user_id)
    offline_move = build_stage_mutation(order, "pickup", "washing")
    await apply_mutations(admin_client, build_stage_mutation(order, "pickup", "cancelled"))

    assert await get_rejection_code(field_client, offline_move) == "order_cancelled"
    assert (await get_order(field_client, order["id"]))["stage"] == "cancelled"


async def test_only_delivery_requires_every_item_to_be_measured(admin_client):
    order = await create_order(admin_client, stage="distribution", items=[build_item(widthCm=None, lengthCm=None)])

    mutation = build_stage_mutation(order, "distribution", "delivered")

    assert await get_rejection_code(admin_client, mutation) == "items_not_measured"


async def test_delivery_marks_only_the_collected_items(admin_client):
    items = [build_item(), build_item(widthCm=None, lengthCm=None, status="notCollected")]

    order = await create_order(admin_client, stage="delivered", items=items)

    assert [item["status"] for item in order["items"]] == ["delivered", "notCollected"]


async def test_moving_back_from_delivered_marks_the_items_loaded(admin_client):
    order = await create_order(admin_client, stage="delivered")

    await apply_mutations(admin_client, build_stage_mutation(order, "delivered", "distribution"))

    assert (await get_order(admin_client, order["id"]))["items"][0]["status"] == "loaded"
