import asyncio

from tests.support.mutations import apply_mutations, build_id, build_mutation, get_rejection_code
from tests.support.orders import build_item, build_order_mutation, create_customer, create_order, get_order


async def test_new_order_is_priced_and_waits_for_pickup(admin_client):
    order = await create_order(admin_client, items=[build_item(widthCm=200, lengthCm=300, unitPrice="50")])

    assert (order["number"], order["stage"], order["total"], order["stageEvents"]) == (1, "pickup", "300.00", [])


async def test_order_may_have_no_items(admin_client):
    assert (await create_order(admin_client, items=[]))["total"] == "0.00"


async def test_total_is_the_sum_of_rounded_lines(admin_client):
    items = [build_item(widthCm=155, lengthCm=233, unitPrice="85.00") for _ in range(2)]

    assert (await create_order(admin_client, items=items))["total"] == "613.96"


async def test_twenty_concurrent_orders_get_consecutive_numbers(admin_client):
    customer = await create_customer(admin_client)

    orders = await asyncio.gather(*(create_order(admin_client, customer) for _ in range(20)))

    assert sorted(order["number"] for order in orders) == list(range(1, 21))


async def test_rejected_order_uses_no_number_and_grants_no_allowance(admin_client):
    customer = await create_customer(admin_client)
    await get_rejection_code(admin_client, build_order_mutation(customer, items=[build_item(priceItemId=build_id())]))

    order = await create_order(admin_client, customer)

    assert (order["number"], (await admin_client.get_json("/business"))["storageQuotaMb"]) == (1, 50)


async def test_replayed_creation_makes_one_order_and_one_allowance(admin_client):
    # A landline gets no creation SMS, so both credits remain.
    mutation = build_order_mutation(await create_customer(admin_client, phone="0216 330 00 01"))

    await apply_mutations(admin_client, mutation, mutation)

    business = await admin_client.get_json("/business")
    assert len((await admin_client.get_json("/orders"))["items"]) == 1
    assert (business["storageQuotaMb"], business["smsCredits"]) == (50, 2)


async def test_address_must_be_the_customers_own(admin_client):
    customer, neighbour = await create_customer(admin_client), await create_customer(admin_client)

    mutation = build_order_mutation(customer, addressId=neighbour["addresses"][0]["id"])

    assert await get_rejection_code(admin_client, mutation) == "not_found"


async def test_repeated_item_id_is_invalid(admin_client):
    mutation = build_order_mutation(await create_customer(admin_client), items=[build_item()] * 2)

    assert await get_rejection_code(admin_client, mutation) == "invalid_data"


async def test_order_holds_at_most_200_items(admin_client):
    order = await create_order(admin_client, items=[build_item() for _ in range(200)])

    mutation = build_mutation("item.create", **build_item(orderId=order["id"]))

    assert await get_rejection_code(admin_client, mutation) == "too_many_items"


async def test_update_clears_a_field_with_null_and_keeps_the_others(admin_client):
    order = await create_order(admin_client, deliveryDate="2027-01-11", appointmentTime="09:30")

    await apply_mutations(admin_client, build_mutation("order.update", id=order["id"], deliveryDate=None))

    order = await get_order(admin_client, order["id"])
    assert (order["deliveryDate"], order["appointmentTime"]) == (None, "09:30")
