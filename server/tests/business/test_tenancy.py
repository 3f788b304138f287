import pytest
from sqlalchemy import delete, func, select

from kirkit.models.base import Base
from kirkit.models.business import Business
from tests.support.mutations import apply_mutations, build_id, build_mutation, get_rejection_code, pull_changes
from tests.support.orders import (
    build_address,
    build_customer_mutation,
    build_discount_mutation,
    build_item,
    build_order_mutation,
    build_payment_mutation,
    build_stage_mutation,
    create_customer,
    create_order,
    get_customer,
)


@pytest.fixture
async def foreign_order(other_business_client):
    return await create_order(other_business_client, driverId=other_business_client.user_id)


async def test_records_of_another_business_are_404(admin_client, other_business_client, foreign_order):
    price_item = (await other_business_client.get_json("/price-items"))["items"][0]

    responses = [
        await admin_client.get(f"/orders/{foreign_order['id']}"),
        await admin_client.get(f"/customers/{foreign_order['customerId']}"),
        await admin_client.patch(f"/price-items/{price_item['id']}", json={"unitPrice": "1"}),
        await admin_client.post("/price-items", json=price_item),
    ]

    assert [response.status_code for response in responses] == [404] * 4


async def test_lists_and_searches_hold_nothing_of_another_business(admin_client, foreign_order):
    pages = [
        await admin_client.get_json(path, query=query)
        for path in ("/orders", "/customers")
        for query in ("", "ayse", "1", foreign_order["items"][0]["id"][:6])
    ]
    pages.append(await admin_client.get_json("/orders", customerId=foreign_order["customerId"]))

    assert [page["items"] for page in pages] == [[]] * 9


async def test_pull_holds_nothing_of_another_business(admin_client, foreign_order):
    assert foreign_order["businessId"] not in str(await pull_changes(admin_client))


async def test_no_mutation_reaches_a_record_of_another_business(admin_client, other_business_client, foreign_order):
    order_id, customer_id, address_id = (foreign_order[name] for name in ("id", "customerId", "addressId"))
    item_id = foreign_order["items"][0]["id"]
    before = await pull_changes(other_business_client)
    price_item_id = before["priceItems"][0]["id"]
    own_customer = await create_customer(admin_client)
    own_order = await create_order(admin_client, own_customer)
    mutations = [
        build_mutation("customer.update", id=customer_id, name="X"),
        build_mutation("address.create", **build_address(customerId=customer_id)),
        build_mutation("address.update", id=address_id, customerId=customer_id, text="X"),
        build_mutation("address.update", id=address_id, customerId=own_customer["id"], text="X"),
        build_order_mutation(await get_customer(other_business_client, customer_id)),
        build_order_mutation(own_customer, addressId=address_id),
        build_order_mutation(own_customer, driverId=foreign_order["driverId"]),
        build_order_mutation(own_customer, items=[build_item(priceItemId=price_item_id)]),
        build_mutation("order.update", id=order_id, notes="X"),
        build_mutation("order.update", id=own_order["id"], addressId=address_id),
        build_mutation("order.update", id=own_order["id"], driverId=foreign_order["driverId"]),
        build_stage_mutation(foreign_order, "pickup", "washing"),
        build_mutation("item.create", **build_item(orderId=order_id)),
        build_mutation("item.update", id=item_id, orderId=order_id, rack="X"),
        build_mutation("item.update", id=item_id, orderId=own_order["id"], rack="X"),
        build_mutation(
            "item.update", id=own_order["items"][0]["id"], orderId=own_order["id"], priceItemId=price_item_id
        ),
        build_mutation("item.remove", id=item_id, orderId=order_id),
        build_payment_mutation(foreign_order, "1.00"),
        build_discount_mutation(foreign_order, "1.00"),
    ]

    codes = [await get_rejection_code(admin_client, mutation) for mutation in mutations]
    await apply_mutations(admin_client, build_mutation("item.remove", id=item_id, orderId=own_order["id"]))

    assert codes == ["not_found"] * len(mutations)
    assert (await pull_changes(other_business_client))["orders"] == before["orders"]


async def test_create_never_overwrites_a_record_of_another_business(admin_client, foreign_order):
    customer = await create_customer(admin_client)
    mutations = [
        build_customer_mutation(id=foreign_order["customerId"]),
        build_customer_mutation(addresses=[build_address(id=foreign_order["addressId"])]),
        build_order_mutation(customer, id=foreign_order["id"]),
        build_order_mutation(customer, trackingToken=foreign_order["trackingToken"]),
        build_order_mutation(customer, items=[build_item(id=foreign_order["items"][0]["id"])]),
    ]

    assert [await get_rejection_code(admin_client, mutation) for mutation in mutations] == ["already_exists"] * 5


async def test_deleting_a_business_row_deletes_all_of_its_rows(admin_client, field_client, runtime):
    order = await create_order(admin_client, stage="washing", driverId=field_client.user_id)
    await apply_mutations(
        admin_client,
        build_payment_mutation(order, "100.00"),
        build_discount_mutation(order, "10.00"),
        build_mutation("order.update", id=order["id"], driverId=None),
    )
    await get_rejection_code(admin_client, build_payment_mutation({"id": build_id()}, "5.00"))
    business_id = admin_client.actor.business_id

    async with runtime.database.open_transaction() as session:
        await session.execute(delete(Business).where(Business.id == business_id))
        tables = [table for table in Base.metadata.tables.values() if "business_id" in table.c]
        counts = [
            await session.scalar(select(func.count()).where(table.c.business_id == business_id)) for table in tables
        ]

    assert set(counts) == {0}
