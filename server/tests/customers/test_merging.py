import pytest

from tests.support.imports import list_customers, merge_customers
from tests.support.mutations import apply_mutations, build_mutation, pull_changes
from tests.support.orders import (
    build_address,
    build_order_mutation,
    build_payment_mutation,
    create_customer,
    create_order,
    get_customer,
    get_order,
)


@pytest.fixture
async def customer(admin_client):
    return await create_customer(admin_client, notes="Dog")


@pytest.fixture
async def duplicate(admin_client):
    return await create_customer(admin_client, name="Ayşe Y.", phone="+905320000002", notes="Ring twice")


async def test_merge_keeps_every_order_address_note_and_payment(admin_client, customer, duplicate):
    await create_order(admin_client, customer)
    order = await create_order(admin_client, duplicate)
    await apply_mutations(admin_client, build_payment_mutation(order, "100.00"))

    await merge_customers(admin_client, customer, duplicate)

    [merged] = await list_customers(admin_client)
    assert (merged["orderCount"], merged["balance"], len(merged["addresses"])) == (2, "500.00", 2)
    assert (merged["notes"], merged["secondPhone"]) == ("Dog\nRing twice", "+905320000002")
    assert (await get_order(admin_client, order["id"]))["payments"][0]["customerId"] == customer["id"]


async def test_repeated_or_opposite_merge_changes_nothing(admin_client, customer, duplicate):
    await merge_customers(admin_client, customer, duplicate)

    await merge_customers(admin_client, customer, duplicate)
    await merge_customers(admin_client, duplicate, customer)

    assert [(row["id"], row["notes"]) for row in await list_customers(admin_client)] == [
        (customer["id"], "Dog\nRing twice")
    ]


async def test_waiting_order_follows_two_merges(admin_client, customer, duplicate):
    last = await create_customer(admin_client)
    await merge_customers(admin_client, customer, duplicate)
    await merge_customers(admin_client, last, customer)

    await apply_mutations(admin_client, build_order_mutation(duplicate))

    assert (await get_customer(admin_client, last["id"]))["balance"] == "300.00"


async def test_waiting_edit_adds_to_the_remaining_customer(admin_client, customer, duplicate):
    await merge_customers(admin_client, customer, duplicate)

    edit = build_mutation("customer.update", id=duplicate["id"], notes="Ring twice\nFloor 3", phone="+905320000003")
    await apply_mutations(admin_client, edit)

    merged = await get_customer(admin_client, customer["id"])
    assert (merged["phone"], merged["notes"]) == ("+905320000001", "Dog\nRing twice\nFloor 3\n+905320000003")


async def test_drivers_waiting_address_reaches_the_remaining_customer(admin_client, field_client, customer, duplicate):
    await create_order(admin_client, duplicate, driverId=field_client.user_id)
    await merge_customers(admin_client, customer, duplicate)

    await apply_mutations(field_client, build_mutation("address.create", customerId=duplicate["id"], **build_address()))

    assert len((await get_customer(admin_client, customer["id"]))["addresses"]) == 3


async def test_drivers_device_learns_of_the_merge(admin_client, field_client, customer, duplicate):
    await create_order(admin_client, duplicate, driverId=field_client.user_id)
    cursor = (await pull_changes(field_client))["cursor"]

    await merge_customers(admin_client, customer, duplicate)

    pulled = (await pull_changes(field_client, cursor))["customers"]
    assert {row["id"]: row["mergedIntoId"] for row in pulled} == {customer["id"]: None, duplicate["id"]: customer["id"]}


async def test_field_users_customer_with_a_known_number_is_listed_until_merged(admin_client, field_client, customer):
    added = await create_customer(field_client, name="Ayşe Hanım", phone="+905320000007", secondPhone="0532 000 00 01")

    [group] = (await admin_client.get_json("/customer-duplicates"))["items"]
    await merge_customers(admin_client, customer, added)

    assert (group["phone"], [row["name"] for row in group["customers"]]) == (
        "+905320000001",
        ["Ayşe Yılmaz", "Ayşe Hanım"],
    )
    assert (await admin_client.get_json("/customer-duplicates"))["items"] == []


async def test_another_business_customer_cannot_be_merged(admin_client, other_business_client, customer):
    other = await create_customer(other_business_client)

    response = await admin_client.post(f"/customers/{customer['id']}/merge", json={"duplicateId": other["id"]})

    assert response.status_code == 404
