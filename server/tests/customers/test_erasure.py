import re
from datetime import timedelta

import pytest
from sqlalchemy import text

from kirkit.core.clock import get_now
from kirkit.models.base import Base
from tests.support.clients import update_business_row
from tests.support.imports import erase_customer, merge_customers
from tests.support.media import get_used_megabytes, list_stored_files, post_media, upload_media
from tests.support.mutations import apply_mutations, build_id, build_mutation, get_rejection_code, pull_changes
from tests.support.orders import (
    build_address,
    build_discount_mutation,
    build_item,
    build_order_mutation,
    build_payment_mutation,
    build_stage_mutation,
    create_customer,
    create_order,
    get_order,
)

PERSONAL_DATA = re.compile(r"Zümrüt|532000077|41\.123456")
NOTE = "Zümrüt Hanım"


async def list_tables_with_personal_data(client):
    names = []
    async with client.runtime.database.open_snapshot() as session:
        for name in [name for name, table in Base.metadata.tables.items() if "business_id" in table.columns]:
            statement = text(f"SELECT CAST(stored AS text) FROM {name} AS stored WHERE business_id = :id")
            if any(map(PERSONAL_DATA.search, await session.scalars(statement, {"id": client.actor.business_id}))):
                names.append(name)
    return sorted(names)


def build_route_mutations(client, order):
    route = {"id": build_id(), "driverId": client.user_id, "date": "2027-01-07", "type": "delivery"}
    stops, start = [{"orderId": order["id"], "kind": "delivery"}], {"lat": 41.123456, "lng": 29.0262}
    return [
        build_mutation("route.create", **route, stops=stops, start=start, distanceM=1, durationS=1),
        build_mutation("route.change_state", id=route["id"], state="running"),
        build_mutation("route.resolve_stop", id=route["id"], orderId=order["id"], status="skipped", skipReason=NOTE),
    ]


@pytest.fixture
async def customer(admin_client):
    address = build_address(label=NOTE, text=NOTE, neighbourhood=NOTE, directions=NOTE, lat=41.123456)
    return await create_customer(admin_client, name=NOTE, phone="+905320000771", notes=NOTE, addresses=[address])


@pytest.fixture
async def order(admin_client, customer):
    return await create_order(admin_client, customer, "delivered", notes=NOTE, items=[build_item(note=NOTE)])


async def test_no_table_keeps_personal_data(admin_client, customer):
    await merge_customers(admin_client, customer, await create_customer(admin_client, name=NOTE, phone="+905320000772"))
    order = await create_order(admin_client, customer, "distribution", notes=NOTE, items=[build_item(note=NOTE)])
    await apply_mutations(
        admin_client,
        *build_route_mutations(admin_client, order),
        build_payment_mutation(order, "100.00", note=NOTE),
        build_discount_mutation(order, "10.00", note=NOTE),
        build_stage_mutation(order, "distribution", "delivered"),
    )
    await get_rejection_code(admin_client, build_payment_mutation(order, "999.00", note=NOTE))
    await get_rejection_code(admin_client, build_mutation("customer.update", id=customer["id"], phone="5320000771x"))
    tables_before = await list_tables_with_personal_data(admin_client)

    await erase_customer(admin_client, customer)

    assert {"addresses", "discounts", "rejected_payments", "routes", "sms_logs"} < set(tables_before)
    assert await list_tables_with_personal_data(admin_client) == []


async def test_media_files_and_their_quota_go(admin_client, customer, order):
    await upload_media(admin_client, order)

    await erase_customer(admin_client, customer)

    assert (list_stored_files(admin_client), await get_used_megabytes(admin_client)) == ([], 0)


async def test_devices_pull_the_emptied_records_with_their_amounts(admin_client, customer, order):
    cursor = (await pull_changes(admin_client))["cursor"]

    await erase_customer(admin_client, customer)

    changes = await pull_changes(admin_client, cursor)
    assert [(row["phone"], row["balance"]) for row in changes["customers"]] == [("", "300.00")]
    assert [(row["notes"], row["total"]) for row in changes["orders"]] == [("", "300.00")]


async def test_late_payment_is_kept_without_its_note(admin_client, customer, order):
    await erase_customer(admin_client, customer)

    await apply_mutations(admin_client, build_payment_mutation(order, "100.00", note=NOTE))
    await get_rejection_code(admin_client, build_payment_mutation(order, "999.00", note=NOTE))

    assert (await get_order(admin_client, order["id"]))["paid"] == "100.00"
    assert await list_tables_with_personal_data(admin_client) == []


async def test_late_personal_data_is_refused(admin_client, customer, order):
    await erase_customer(admin_client, customer)
    mutations = [
        build_mutation("customer.update", id=customer["id"], name=NOTE),
        build_mutation("order.update", id=order["id"], notes=NOTE),
        build_mutation("item.update", id=order["items"][0]["id"], orderId=order["id"], note=NOTE),
        build_order_mutation(customer),
    ]

    codes = [await get_rejection_code(admin_client, mutation) for mutation in mutations]

    assert [*codes, (await post_media(admin_client, order)).json()["code"]] == ["customer_erased"] * 5


async def test_customer_with_an_unfinished_order_is_not_erased(admin_client, customer):
    await create_order(admin_client, customer, "washing")

    response = await admin_client.post(f"/customers/{customer['id']}/erase")

    assert response.json()["code"] == "customer_has_open_orders"


async def test_erasure_works_after_the_trial(admin_client, customer):
    await update_business_row(admin_client, trial_ends_at=get_now() - timedelta(days=30))

    await erase_customer(admin_client, customer)

    assert await list_tables_with_personal_data(admin_client) == []
