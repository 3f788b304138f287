import asyncio
from datetime import timedelta
from random import Random
from uuid import UUID, uuid4

import pytest

from kirkit.core.clock import get_now
from kirkit.domain.permissions import Role
from kirkit.features.common.writes import WriteContext, WriteOrigin, lock_business, open_write
from kirkit.features.orders.schemas import OrderUpdate
from kirkit.features.orders.service import update_order
from kirkit.features.sync import pull
from kirkit.models.order import Order
from kirkit.models.user import User
from tests.support.clients import update_business_row, update_row
from tests.support.mutations import apply_mutations, build_mutation, pull_changes, pull_pages, send_mutations
from tests.support.orders import build_item, build_payment_mutation, build_stage_mutation, create_customer, create_order


@pytest.fixture
def small_pages(monkeypatch):
    monkeypatch.setattr(pull, "PAGE_SIZE", 4)


def get_numbers(changes):
    return [order["number"] for order in changes["orders"]]


async def create_old_order(client, amount_paid, final_move):
    order = await create_order(client, stage="distribution", items=[build_item(status="delivered")])
    payments = [build_payment_mutation(order, amount_paid)] if amount_paid else []
    await apply_mutations(client, *payments, build_stage_mutation(order, "distribution", final_move))
    await update_row(client, Order, UUID(order["id"]), updated_at=get_now() - timedelta(days=31))
    return order


async def test_full_pull_sends_unfinished_orders_first_and_omits_old_settled_ones(admin_client):
    await create_order(admin_client)
    await create_old_order(admin_client, "300", "delivered")
    await create_old_order(admin_client, None, "cancelled")
    await create_old_order(admin_client, "100", "delivered")
    await create_old_order(admin_client, "100", "cancelled")
    await create_order(admin_client, stage="cancelled")

    changes = await pull_changes(admin_client)

    assert (get_numbers(changes), len(changes["customers"]), changes["isReset"]) == ([1, 6, 5, 4], 6, True)


async def test_later_pull_sends_only_what_changed(admin_client):
    old_order = await create_old_order(admin_client, "300", "delivered")
    await create_order(admin_client)
    cursor = (await pull_changes(admin_client))["cursor"]
    await apply_mutations(admin_client, build_mutation("order.update", id=old_order["id"], notes="Stain came back"))

    changes = await pull_changes(admin_client, cursor)

    assert (get_numbers(changes), changes["users"], changes["isReset"]) == ([1], [], False)


async def test_users_are_sent_without_their_password_hash(admin_client):
    assert (await pull_changes(admin_client))["users"] == [admin_client.tokens["user"]]


@pytest.mark.usefixtures("small_pages")
async def test_records_of_one_version_span_pages_without_loss(admin_client):
    pages = await pull_pages(admin_client)

    assert len({entry["id"] for page in pages for entry in page["priceItems"]}) == 15
    assert [page["isReset"] for page in pages[:3]] == [True, False, False]


@pytest.mark.usefixtures("small_pages")
async def test_every_page_holds_the_customers_of_its_orders(admin_client):
    for _ in range(5):
        await create_order(admin_client)

    pages = [page for page in await pull_pages(admin_client) if page["orders"]]

    assert len(pages) >= 3
    for page in pages:
        assert {order["customerId"] for order in page["orders"]} <= {customer["id"] for customer in page["customers"]}


@pytest.mark.usefixtures("small_pages")
async def test_change_during_a_paged_pull_arrives_before_the_pull_completes(admin_client):
    first_page = await admin_client.get_json("/sync/changes")
    await create_order(admin_client)

    assert get_numbers(await pull_changes(admin_client, first_page["cursor"])) == [1]


async def test_transactions_that_commit_in_the_opposite_order_are_both_received(admin_client, runtime):
    first_order, second_order = await create_order(admin_client), await create_order(admin_client)
    cursor = (await pull_changes(admin_client))["cursor"]

    async with runtime.database.open_transaction() as early_session:
        await early_session.get_one(Order, UUID(first_order["id"]))
        await apply_mutations(admin_client, build_mutation("order.update", id=second_order["id"], notes="B"))
        in_between = await pull_changes(admin_client, cursor)
        business = await lock_business(early_session, admin_client.actor.business_id)
        context = WriteContext(runtime, early_session, admin_client.actor, business, WriteOrigin())
        await update_order(context, OrderUpdate(id=first_order["id"], notes="A"))

    assert (get_numbers(in_between), get_numbers(await pull_changes(admin_client, in_between["cursor"]))) == ([2], [1])


async def test_pull_during_an_uncommitted_write_does_not_skip_it(admin_client, runtime):
    first_order, second_order = await create_order(admin_client), await create_order(admin_client)

    async with open_write(runtime, admin_client.actor) as context:
        await update_order(context, OrderUpdate(id=first_order["id"], notes="A"))
        edit = build_mutation("order.update", id=second_order["id"], notes="B")
        waiting_write = asyncio.create_task(apply_mutations(admin_client, edit))
        cursor = (await pull_changes(admin_client))["cursor"]
    await waiting_write

    assert [order["notes"] for order in (await pull_changes(admin_client, cursor))["orders"]] == ["B", "A"]


async def test_role_change_forces_a_full_pull(plant_client):
    cursor = (await pull_changes(plant_client))["cursor"]
    await update_row(plant_client, User, plant_client.actor.user_id, role=Role.FIELD)

    assert (await pull_changes(plant_client, cursor))["isReset"] is True


@pytest.mark.parametrize("restored_values", [{"sync_epoch": uuid4()}, {"version": 1}], ids=["epoch", "version"])
async def test_restored_database_forces_a_full_pull(admin_client, restored_values):
    await create_customer(admin_client)
    cursor = (await pull_changes(admin_client))["cursor"]
    await update_business_row(admin_client, **restored_values)

    assert (await pull_changes(admin_client, cursor))["isReset"] is True


def store_page(device, page):
    for record in page["orders"] + page["customers"]:
        device[record["id"]] = record
    for record_id in page["removedOrderIds"] + page["removedCustomerIds"]:
        device.pop(record_id, None)


@pytest.mark.parametrize("seed", range(3))
@pytest.mark.usefixtures("small_pages")
async def test_device_that_pulls_between_random_writes_ends_equal_to_the_server(admin_client, field_client, seed):
    random = Random(seed)
    customers = [await create_customer(admin_client) for _ in range(3)]
    orders = [
        await create_order(admin_client, customers[index % 3], driverId=field_client.user_id) for index in range(6)
    ]
    device, cursor = {}, None

    for step in range(30):
        order = random.choice(orders)
        mutations = [
            build_mutation("order.update", id=order["id"], driverId=random.choice([None, field_client.user_id])),
            build_mutation("customer.update", id=order["customerId"], notes=str(step)),
            build_payment_mutation(order, "90.00"),
        ]
        await send_mutations(admin_client, random.choices(mutations, weights=[3, 1, 1], k=random.randint(0, 2)))
        page = await field_client.get_json("/sync/changes", cursor=cursor)
        store_page(device, page)
        cursor = page["cursor"]
    for page in await pull_pages(field_client, cursor):
        store_page(device, page)

    expected = await field_client.get_json("/orders")
    assert device == {record["id"]: record for record in expected["items"] + expected["customers"]}


async def test_staff_member_pulls_only_their_own_email_address(admin_client, accounting_client):
    users = (await pull_changes(accounting_client))["users"]

    assert {user["role"]: user["email"] for user in users} == {"admin": "", "accounting": accounting_client.email}


async def test_administrator_pulls_every_email_address(admin_client, field_client):
    users = (await pull_changes(admin_client))["users"]

    assert {user["email"] for user in users} == {admin_client.email, field_client.email}
