import asyncio
from datetime import timedelta

import pytest

from kirkit.core.clock import get_now
from tests.support.clients import update_business_row
from tests.support.imports import (
    build_csv,
    build_numbered_csv,
    import_file,
    list_customers,
    post_import,
    preview_file,
    read_sample,
)
from tests.support.mutations import apply_mutations, build_id
from tests.support.orders import build_payment_mutation, create_customer, get_customer

ONE_DEBT = build_csv("name,phone,balance", "Şükrü Işık,5320000001,1250.50")
TWO_DEBT_COLUMNS = build_csv("Ad;Tel;Borç;Bakiye", "Ali;5320000001;500;200")


async def import_debt(client):
    await import_file(client, ONE_DEBT)
    [order] = (await client.get_json("/orders"))["items"]
    return order


@pytest.mark.parametrize("name", ["clean.csv", "turkish_excel.csv", "numeric_cells.xlsx"])
async def test_sample_file_gives_the_three_customers(admin_client, name):
    result = await import_file(admin_client, read_sample(name))

    assert (result["createdCount"], result["skippedCount"], result["errors"]) == (3, 0, [])
    customers = await list_customers(admin_client)
    assert [(row["name"], row["phone"], row["addresses"][0]["text"], row["balance"]) for row in customers] == [
        ("Çağla Öğüt", "+905320000002", "Lalezar Sk. 8", "0.00"),
        ("İpek Ünal", "+905320000003", "Bağdat Cd. 120", "35.00"),
        ("Şükrü Işık", "+905320000001", "Moda Cd. 14/3, Kadıköy", "1250.50"),
    ]


async def test_second_import_adds_nothing(admin_client):
    await import_file(admin_client, read_sample("clean.csv"))

    result = await import_file(admin_client, read_sample("turkish_excel.csv"))

    assert (result["createdCount"], result["skippedCount"], result["warnings"]) == (0, 3, [])


async def test_concurrent_imports_create_each_customer_once(admin_client):
    results = await asyncio.gather(*(import_file(admin_client, build_numbered_csv(20)) for _ in range(2)))

    assert sorted(result["createdCount"] for result in results) == [0, 20]


async def test_progress_counts_every_batch(admin_client):
    import_id = build_id()

    await import_file(admin_client, build_numbered_csv(501), id=import_id)

    assert await admin_client.get_json(f"/customer-imports/{import_id}") == {"processedCount": 501, "totalCount": 501}


async def test_skipped_debt_of_a_known_number_is_reported(admin_client):
    await create_customer(admin_client, phone="+905320000009", secondPhone="+905320000001")

    [warning] = (await import_file(admin_client, ONE_DEBT))["warnings"]

    assert (warning["row"], warning["code"], warning["value"]) == (2, "knownPhone", "Ayşe Yılmaz")


async def test_debt_is_a_delivered_order_with_one_line(admin_client):
    await update_business_row(admin_client, language="en")

    order = await import_debt(admin_client)

    assert (order["stage"], order["isOpeningBalance"]) == ("delivered", True)
    assert [(item["kind"], item["lineTotal"]) for item in order["items"]] == [("Previous balance", "1250.50")]


async def test_payment_reduces_an_imported_debt(admin_client):
    order = await import_debt(admin_client)

    await apply_mutations(admin_client, build_payment_mutation(order, "250.50"))

    assert (await get_customer(admin_client, order["customerId"]))["balance"] == "1000.00"


async def test_debt_sends_no_sms_and_earns_no_allowance(admin_client):
    await update_business_row(admin_client, sms_credits=5)

    await import_debt(admin_client)

    business = await admin_client.get_json("/business")
    assert (business["smsCredits"], business["storageQuotaMb"]) == (5, 0)


async def test_debt_is_outstanding_but_not_billed(admin_client):
    order = await import_debt(admin_client)

    report = await admin_client.get_json("/reports/revenue", period="day", date=order["pickupDate"])

    assert (report["billedAmount"], report["outstandingAmount"]) == ("0.00", "1250.50")


async def test_preview_shows_the_mapping_and_stores_nothing(admin_client):
    preview = await preview_file(admin_client, read_sample("numeric_cells.xlsx"))

    assert [column["field"] for column in preview["columns"]] == ["phone", "name", "balance", "address"]
    assert (preview["newCount"], preview["totalBalance"], await list_customers(admin_client)) == (3, "1285.50", [])


async def test_two_debt_columns_need_a_choice(admin_client):
    response = await post_import(admin_client, TWO_DEBT_COLUMNS)

    assert (response.status_code, response.json()["code"]) == (422, "import_columns_unclear")


async def test_corrected_mapping_is_used(admin_client):
    result = await import_file(admin_client, TWO_DEBT_COLUMNS, fields=["name", "phone", "ignored", "balance"])

    assert ((await list_customers(admin_client))[0]["balance"], result["ignoredColumns"]) == ("200.00", ["Borç"])


async def test_file_without_a_header_keeps_its_first_row(admin_client):
    result = await import_file(admin_client, build_csv("Ali;5320000001", "Veli;5320000002"), fields=["name", "phone"])

    assert result["createdCount"] == 2


async def test_file_that_fails_at_its_end_imports_nothing(admin_client):
    response = await post_import(admin_client, build_numbered_csv(600) + b'\n"Ali;5330000001')

    assert (response.json()["code"], await list_customers(admin_client)) == ("import_malformed", [])


async def test_import_is_refused_after_the_trial(admin_client):
    await update_business_row(admin_client, trial_ends_at=get_now() - timedelta(days=1))

    assert (await post_import(admin_client, ONE_DEBT)).json()["code"] == "read_only"
