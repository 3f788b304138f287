from datetime import timedelta

from kirkit.core.clock import get_now
from kirkit.features.exports import sheets
from kirkit.features.imports import service
from tests.support.accounts import create_paid_order, pick_fields
from tests.support.clients import update_business_row
from tests.support.imports import export_business, export_workbook, import_file, list_customers
from tests.support.mutations import apply_mutations
from tests.support.orders import (
    build_address,
    build_payment_mutation,
    build_stage_mutation,
    create_customer,
    create_order,
)

ADDRESS_FIELDS = ["label", "text", "neighbourhood", "directions", "lat", "lng", "isApproximate"]


def get_details(customer):
    addresses = [[address[field] for field in ADDRESS_FIELDS] for address in customer["addresses"]]
    return [customer[field] for field in ["name", "phone", "secondPhone", "notes", "balance"]] + addresses


async def test_exported_customers_import_again_unchanged(admin_client, other_business_client):
    summer_house = build_address(label="Yazlık", neighbourhood="Şile", directions="Mavi kapı", isApproximate=True)
    customer = await create_customer(
        admin_client,
        secondPhone="+902163450000",
        notes="Köpek var\nÖnce ara",
        addresses=[build_address(), summer_house],
    )
    await create_order(admin_client, customer, total="1250.50")
    await create_customer(admin_client, name="=1+1", phone="+4915123456789", addresses=[])

    for language in ["tr", "en"]:
        result = await import_file(other_business_client, await export_business(admin_client, language=language))
        assert (result["errors"], result["warnings"], result["ignoredColumns"]) == ([], [], [])

    imported, exported = await list_customers(other_business_client), await list_customers(admin_client)
    assert list(map(get_details, imported)) == list(map(get_details, exported))


async def test_refund_due_imports_again_beside_the_debt(admin_client, other_business_client):
    customer = await create_customer(admin_client)
    await create_order(admin_client, customer, total="300.00")
    payment = await create_paid_order(admin_client, "120.50", customer=customer)
    await apply_mutations(admin_client, build_stage_mutation({"id": payment["orderId"]}, "pickup", "cancelled"))

    await import_file(other_business_client, await export_business(admin_client, language="tr"))

    accounts = (await other_business_client.get_json("/reports/open-accounts"))["items"]
    assert pick_fields(accounts, "balance", "refundDueAmount") == [("300.00", "120.50")]


async def test_customers_with_one_number_import_again_separately(admin_client, other_business_client, monkeypatch):
    monkeypatch.setattr(service, "BATCH_SIZE", 1)
    for name in ["Ali Kaya", "Ali Kaya", "Gül Kaya"]:
        await create_order(admin_client, await create_customer(admin_client, name=name, phone="+905320000001"))
    content = await export_business(admin_client)

    results = [await import_file(other_business_client, content) for _ in range(2)]

    assert pick_fields(results, "createdCount", "errors", "warnings") == [(3, [], []), (0, [], [])]
    assert pick_fields(await list_customers(other_business_client), "balance") == [("300.00",)] * 3


async def test_name_that_starts_with_an_equals_sign_is_text(admin_client):
    await create_customer(admin_client, name="=SUM(A1:A9)")

    cell = (await export_workbook(admin_client, isCustomersOnly=True)).active["A2"]

    assert (cell.value, cell.data_type) == ("=SUM(A1:A9)", "s")


async def test_export_holds_the_history_after_the_trial(admin_client, other_business_client):
    await create_order(other_business_client)
    order = await create_order(admin_client, stage="washing")
    await apply_mutations(admin_client, build_payment_mutation(order, "100.00"))
    await update_business_row(admin_client, trial_ends_at=get_now() - timedelta(days=30))

    workbook = await export_workbook(admin_client, language="en")

    names = ["Customers", "Orders", "Items", "Stage history", "Payments", "Ledger", "Staff", "Business"]
    assert [workbook[name].max_row for name in names] == [2] * 8
    assert [cell.value for cell in workbook["Payments"][2][2:4]] == [100, "Cash"]


async def test_rows_beyond_a_sheet_continue_in_the_next(admin_client, monkeypatch):
    monkeypatch.setattr(sheets, "MAX_SHEET_ROW_COUNT", 2)
    for _ in range(5):
        await create_customer(admin_client)

    workbook = await export_workbook(admin_client, language="en", isCustomersOnly=True)

    assert [(sheet.title, sheet.max_row) for sheet in workbook] == [
        ("Customers", 3),
        ("Customers 2", 3),
        ("Customers 3", 2),
    ]
