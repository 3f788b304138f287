import pytest

from tests.support.mutations import apply_mutations, build_mutation, get_rejection_code, pull_changes
from tests.support.orders import (
    build_order_mutation,
    build_payment_mutation,
    build_stage_mutation,
    create_customer,
    create_order,
    get_customer,
    get_order,
)


@pytest.fixture
async def assigned_order(admin_client, field_client):
    return await create_order(admin_client, driverId=field_client.user_id)


async def assign_driver(client, order, driver_id):
    await apply_mutations(client, build_mutation("order.update", id=order["id"], driverId=driver_id))


def get_ids(records):
    return [record["id"] for record in records]


async def test_field_user_sees_only_the_assigned_order_and_its_customer(admin_client, field_client, assigned_order):
    await create_order(admin_client)
    await create_order(admin_client)

    changes = await pull_changes(field_client)

    orders, customers = [(await field_client.get_json(path))["items"] for path in ("/orders", "/customers")]
    assert get_ids(changes["orders"]) == get_ids(orders) == [assigned_order["id"]]
    assert get_ids(changes["customers"]) == get_ids(customers) == [assigned_order["customerId"]]


async def test_field_user_cannot_read_or_change_an_unassigned_order(admin_client, field_client):
    order = await create_order(admin_client)
    mutations = [
        build_stage_mutation(order, "pickup", "washing"),
        build_mutation("customer.update", id=order["customerId"], notes="X"),
    ]

    assert (await field_client.get(f"/orders/{order['id']}")).status_code == 404
    assert (await field_client.get(f"/customers/{order['customerId']}")).status_code == 404
    assert [await get_rejection_code(field_client, mutation) for mutation in mutations] == ["not_found"] * 2


async def test_field_user_sees_the_whole_balance_without_the_other_orders(admin_client, field_client, assigned_order):
    await create_order(admin_client, await get_customer(admin_client, assigned_order["customerId"]), total="50.00")

    page = await field_client.get_json("/orders", customerId=assigned_order["customerId"])

    assert (get_ids(page["items"]), page["customers"][0]["balance"]) == ([assigned_order["id"]], "350.00")


async def test_order_of_a_field_user_is_assigned_to_them(field_client):
    assert (await create_order(field_client, items=[]))["driverId"] == field_client.user_id


async def test_field_user_cannot_assign_a_driver(admin_client, field_client, assigned_order):
    mutations = [
        build_order_mutation(await create_customer(field_client), items=[], driverId=admin_client.user_id),
        build_mutation("order.update", id=assigned_order["id"], driverId=None),
    ]

    assert [await get_rejection_code(field_client, mutation) for mutation in mutations] == ["not_allowed"] * 2


async def test_assignment_brings_the_unchanged_customer_along(admin_client, field_client):
    order = await create_order(admin_client)
    cursor = (await pull_changes(field_client))["cursor"]

    await assign_driver(admin_client, order, field_client.user_id)

    assert get_ids((await pull_changes(field_client, cursor))["customers"]) == [order["customerId"]]


async def test_reassignment_removes_the_order_and_its_customer(admin_client, field_client, assigned_order):
    cursor = (await pull_changes(field_client))["cursor"]

    await assign_driver(admin_client, assigned_order, None)

    changes = await pull_changes(field_client, cursor)
    assert changes["removedOrderIds"] == [assigned_order["id"]]
    assert changes["removedCustomerIds"] == [assigned_order["customerId"]]


async def test_customer_of_another_assigned_order_is_not_removed(admin_client, field_client, assigned_order):
    customer = await get_customer(admin_client, assigned_order["customerId"])
    await create_order(admin_client, customer, driverId=field_client.user_id)
    cursor = (await pull_changes(field_client))["cursor"]

    await assign_driver(admin_client, assigned_order, None)

    assert (await pull_changes(field_client, cursor))["removedCustomerIds"] == []


async def test_order_assigned_away_and_back_is_not_removed(admin_client, field_client, assigned_order):
    cursor = (await pull_changes(field_client))["cursor"]

    for driver_id in (None, field_client.user_id):
        await assign_driver(admin_client, assigned_order, driver_id)

    changes = await pull_changes(field_client, cursor)
    assert (changes["removedOrderIds"], get_ids(changes["orders"])) == ([], [assigned_order["id"]])


async def test_queued_writes_of_the_previous_driver_are_accepted(admin_client, field_client, assigned_order):
    await assign_driver(admin_client, assigned_order, None)

    await apply_mutations(
        field_client,
        build_payment_mutation(assigned_order, "100.00"),
        build_mutation("customer.update", id=assigned_order["customerId"], notes="Bell is broken"),
    )

    assert (await get_order(admin_client, assigned_order["id"]))["paid"] == "100.00"
