from datetime import UTC, datetime
from io import BytesIO

from openpyxl import load_workbook

from kirkit.features.reports import exports
from tests.support.accounts import ALL_DATES, create_paid_order, get_error_code
from tests.support.clients import update_business_row
from tests.support.orders import create_customer, create_order

EXPORT_PATHS = ["/reports/revenue/export", "/reports/open-accounts/export", "/reports/ledger/export"]
READ_PATHS = [
    *EXPORT_PATHS,
    *["/reports/revenue", "/reports/revenue/rows", "/reports/open-accounts"],
    *["/ledger", "/ledger/cash", "/rejected-payments"],
]


async def download_workbook(client, path, **query):
    response = await client.get(path, params={"language": "en"} | query)
    assert response.status_code == 200, response.text
    return load_workbook(BytesIO(response.content))


async def list_statuses(client, paths):
    return {(await client.get(path, params=ALL_DATES | {"figure": "collected"})).status_code for path in paths}


async def test_ledger_has_real_dates_and_numbers_after_the_balance_brought_forward(admin_client):
    await create_paid_order(admin_client, "100", "2026-01-05T10:00Z")
    await create_paid_order(admin_client, "20.50", "2026-02-03T10:30:30Z")

    workbook = await download_workbook(admin_client, EXPORT_PATHS[2], startDate="2026-02-01", endDate="2026-02-28")

    rows = [(f"{row[0]:%d.%m %H:%M}", row[1], row[7], row[8]) for row in list(workbook["Ledger"].values)[1:]]
    assert rows == [("01.02 00:00", "Brought forward", None, 100), ("03.02 13:30", "Collection", 20.5, 120.5)]


async def test_open_accounts_keep_a_formula_like_name_and_the_phone_as_text(admin_client):
    await create_order(admin_client, await create_customer(admin_client, name="=1+1"))

    workbook = await download_workbook(admin_client, EXPORT_PATHS[1])

    cells = workbook["Open accounts"][2][:3]
    assert [(cell.data_type, cell.value) for cell in cells] == [("s", "=1+1"), ("s", "+905320000001"), ("n", 300)]


async def test_report_has_a_summary_and_the_rows_behind_it_in_turkish(admin_client):
    await create_paid_order(admin_client, "100")

    workbook = await download_workbook(admin_client, EXPORT_PATHS[0], language="tr")

    assert list(workbook["Özet"].values)[3] == ("Tahsilat", 100, 0)
    assert list(workbook["Tahsilat"].values)[1][1:8] == (1, "Ayşe Yılmaz", "Halı", None, "Nakit", "Kemal Arslan", 100)


async def test_export_over_the_row_limit_is_refused_instead_of_cut(admin_client, monkeypatch):
    monkeypatch.setattr(exports, "MAX_ROW_COUNT", 1)
    for _ in range(2):
        await create_paid_order(admin_client, "100")

    assert get_error_code(await admin_client.get(EXPORT_PATHS[2], params=ALL_DATES)) == "export_too_large"


async def test_exports_work_after_the_trial(admin_client):
    await update_business_row(admin_client, trial_ends_at=datetime(2020, 1, 1, tzinfo=UTC))

    assert await list_statuses(admin_client, EXPORT_PATHS) == {200}


async def test_call_centre_and_field_staff_can_reach_no_report(callcenter_client, field_client):
    assert await list_statuses(callcenter_client, READ_PATHS) | await list_statuses(field_client, READ_PATHS) == {403}
