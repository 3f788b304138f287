import pytest

from tests.support.accounts import get_cash, get_report, reverse_payment
from tests.support.imports import build_csv, import_file, preview_file
from tests.support.mutations import build_id
from tests.support.orders import create_customer

ONE_REFUND = build_csv("Ad;Tel;İade edilecek", "Şükrü Işık;5320000001;120,50")


@pytest.fixture
async def imported_payment(admin_client):
    await import_file(admin_client, ONE_REFUND)
    [order] = (await admin_client.get_json("/orders"))["items"]
    return order["payments"][0]


async def get_figures(client):
    return {
        "refundDue": (await client.get_json("/reports/open-accounts"))["totals"]["refundDue"],
        "collected": (await get_report(client))["collectedAmount"],
        "office": (await get_cash(client))["office"],
    }


@pytest.mark.usefixtures("imported_payment")
async def test_imported_refund_due_is_neither_revenue_nor_cash(admin_client):
    assert await get_figures(admin_client) == {"refundDue": "120.50", "collected": "0.00", "office": "0.00"}


async def test_refund_comes_out_of_the_office_cash(admin_client, imported_payment):
    await reverse_payment(admin_client, imported_payment, "120.50", kind="refund")

    assert await get_figures(admin_client) == {"refundDue": "0.00", "collected": "-120.50", "office": "-120.50"}


async def test_retried_reversal_lowers_it_once_and_moves_no_money(admin_client, imported_payment):
    reversal_id = build_id()

    codes = [await reverse_payment(admin_client, imported_payment, "20.50", id=reversal_id) for _ in range(2)]

    assert codes == [None, None]
    assert await get_figures(admin_client) == {"refundDue": "100.00", "collected": "0.00", "office": "0.00"}


async def test_preview_totals_the_refunds_due(admin_client):
    preview = await preview_file(admin_client, ONE_REFUND)

    assert (preview["totalBalance"], preview["totalRefundDue"]) == ("0.00", "120.50")


async def test_skipped_refund_due_of_a_known_number_is_reported(admin_client):
    await create_customer(admin_client, name="Şükrü Işık", phone="+905320000001")

    [warning] = (await import_file(admin_client, ONE_REFUND))["warnings"]

    assert warning["code"] == "knownPhone"
