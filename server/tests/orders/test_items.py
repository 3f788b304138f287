import pytest

from tests.support.mutations import apply_mutations, build_mutation, get_rejection_code
from tests.support.orders import build_item, build_payment_mutation, create_order, get_order


async def edit_first_item(client, order, **changes):
    await apply_mutations(
        client, build_mutation("item.update", id=order["items"][0]["id"], orderId=order["id"], **changes)
    )
    return await get_order(client, order["id"])


@pytest.fixture
async def price_item_ids(admin_client):
    return {entry["kind"]: entry["id"] for entry in (await admin_client.get_json("/price-items"))["items"]}


async def test_measuring_an_item_prices_the_order(admin_client, plant_client):
    order = await create_order(admin_client, items=[build_item(widthCm=None, lengthCm=None)])

    measured = await edit_first_item(plant_client, order, widthCm=160, lengthCm=230)

    assert (order["total"], measured["total"]) == ("0.00", "184.00")


async def test_item_that_was_not_collected_stays_visible_and_adds_nothing(admin_client):
    order = await edit_first_item(admin_client, await create_order(admin_client), status="notCollected")

    assert (order["total"], len(order["items"])) == ("0.00", 1)


async def test_index_of_a_removed_item_is_never_reused(admin_client):
    order = await create_order(admin_client, items=[build_item(), build_item()])

    await apply_mutations(
        admin_client,
        build_mutation("item.remove", id=order["items"][1]["id"], orderId=order["id"]),
        build_mutation("item.create", **build_item(orderId=order["id"])),
    )

    assert [item["labelCode"] for item in (await get_order(admin_client, order["id"]))["items"]] == ["1-1", "1-3"]


async def test_edit_below_the_paid_amount_leaves_a_refund_due(admin_client):
    order = await create_order(admin_client)
    await apply_mutations(admin_client, build_payment_mutation(order, "300.00"))

    assert (await edit_first_item(admin_client, order, unitPrice="40.00"))["balance"] == "-60.00"


async def test_plant_cannot_remove_an_item(admin_client, plant_client):
    order = await create_order(admin_client)

    mutation = build_mutation("item.remove", id=order["items"][0]["id"], orderId=order["id"])

    assert await get_rejection_code(plant_client, mutation) == "not_allowed"


async def test_item_of_a_field_user_gets_the_list_price(field_client, price_item_ids):
    order = await create_order(field_client, items=[build_item(priceItemId=price_item_ids["Wool"], unitPrice="1.00")])

    assert order["items"][0]["unitPrice"] == "135.00"


async def test_outdated_price_list_loses_no_item(admin_client, field_client, price_item_ids):
    changes = {"active": False, "pricing": "perPiece", "unitPrice": "700"}
    await admin_client.patch(f"/price-items/{price_item_ids['Wool']}", json=changes)

    order = await create_order(field_client, items=[build_item(priceItemId=price_item_ids["Wool"])])

    assert order["total"] == "700.00"


async def test_plant_cannot_add_an_item_off_the_price_list(admin_client, plant_client):
    mutation = build_mutation("item.create", **build_item(orderId=(await create_order(admin_client))["id"]))

    assert await get_rejection_code(plant_client, mutation) == "not_allowed"


async def test_plant_cannot_change_an_agreed_price(admin_client, plant_client):
    order = await edit_first_item(plant_client, await create_order(admin_client), unitPrice="1.00", rack="B4")

    assert (order["items"][0]["unitPrice"], order["items"][0]["rack"]) == ("50.00", "B4")


async def test_plant_changing_the_type_takes_its_list_price(admin_client, plant_client, price_item_ids):
    order = await create_order(admin_client)

    order = await edit_first_item(plant_client, order, kind="Shaggy", priceItemId=price_item_ids["Shaggy"])

    assert order["total"] == "660.00"
