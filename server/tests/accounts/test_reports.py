from datetime import UTC, datetime, timedelta

import pytest

from kirkit.core.clock import get_now
from kirkit.domain.periods import TimeRange, get_comparable_range
from kirkit.models.order import Order
from tests.support.accounts import (
    ALL_DATES,
    create_paid_order,
    get_report,
    list_all_pages,
    pick_fields,
    reverse_payment,
)
from tests.support.cases import load_cases
from tests.support.clients import update_business_row, update_row
from tests.support.mutations import apply_mutations
from tests.support.orders import (
    build_discount_mutation,
    build_payment_mutation,
    build_stage_mutation,
    create_customer,
    create_order,
)


async def list_open_accounts(client, **query):
    return await list_all_pages(client, "/reports/open-accounts", **query)


@pytest.mark.parametrize("case", load_cases("report_periods"), ids=lambda case: case["paidAt"])
async def test_payment_falls_in_the_local_day_week_and_month(admin_client, case):
    await create_paid_order(admin_client, "100", case["paidAt"])
    expected = case["expected"]

    reports = [await get_report(admin_client, period, expected["day"]) for period in ["day", "week", "month"]]

    assert pick_fields(reports, "startDate", "collectedAmount") == [
        (expected["day"], "100.00"),
        (expected["weekStart"], "100.00"),
        (f"{expected['month']}-01", "100.00"),
    ]
    filled_buckets = [bucket for bucket in reports[2]["buckets"] if bucket["collectedAmount"] != "0.00"]
    assert pick_fields(filled_buckets, "date") == [(expected["day"],)]


async def test_month_adds_up_the_payments_of_two_days_and_compares_with_the_previous_one(admin_client):
    for amount, paid_at in [("40", "2026-01-20T10:00Z"), ("100", "2026-02-03T10:00Z"), ("250.50", "2026-02-04T10:00Z")]:
        await create_paid_order(admin_client, amount, paid_at)

    report = await get_report(admin_client, "month", "2026-02-10")

    assert (report["collectedAmount"], report["comparableCollectedAmount"]) == ("350.50", "40.00")
    assert len(report["buckets"]) == 28


async def test_day_is_split_by_local_hour(admin_client):
    await create_paid_order(admin_client, "100", "2026-02-03T10:30Z")

    report = await get_report(admin_client, "day", "2026-02-03")

    assert report["buckets"][13] == {"date": "2026-02-03", "hour": 13, "collectedAmount": "100.00"}


async def test_day_with_a_clock_change_keeps_its_25th_hour(admin_client):
    await update_business_row(admin_client, time_zone="Europe/Berlin")
    await create_paid_order(admin_client, "100", "2025-10-26T22:30Z")

    assert (await get_report(admin_client, "day", "2025-10-26"))["collectedAmount"] == "100.00"


def test_running_period_is_compared_with_the_same_part_of_the_previous_one():
    monday, week = datetime(2026, 2, 2, tzinfo=UTC), timedelta(days=7)
    now = datetime(2026, 2, 4, 12, tzinfo=UTC)

    comparable = get_comparable_range(TimeRange(monday, monday + week), TimeRange(monday - week, monday), now)

    assert comparable == TimeRange(datetime(2026, 1, 26, tzinfo=UTC), datetime(2026, 1, 28, 12, tzinfo=UTC))


async def test_collections_are_split_by_method_and_module(admin_client):
    await create_paid_order(admin_client, "100", method="card")
    await create_paid_order(admin_client, "20", module="upholstery", total="50")

    report = await get_report(admin_client)

    assert pick_fields(report["methods"], "collectedAmount") == [("20.00",), ("100.00",), ("0.00",)]
    assert pick_fields(report["modules"], "collectedAmount", "billedAmount") == [
        ("100.00", "100.00"),
        ("20.00", "50.00"),
    ]


async def test_reversal_lowers_the_day_on_which_it_is_made(admin_client):
    await reverse_payment(admin_client, await create_paid_order(admin_client, "100", "2026-01-05T10:00Z"), "30")

    reports = [await get_report(admin_client, "day", date) for date in ["2026-01-05", None]]

    assert pick_fields(reports, "collectedAmount") == [("100.00",), ("-30.00",)]


async def test_opening_balance_is_outstanding_but_not_billed(admin_client):
    order = await create_order(admin_client, stage="delivered")
    await update_row(admin_client, Order, order["id"], is_opening_balance=True)

    report = await get_report(admin_client)

    assert (report["outstandingAmount"], report["billedAmount"]) == ("300.00", "0.00")


async def test_area_counts_a_washed_order_once_and_an_unwashed_one_never(admin_client):
    await create_order(admin_client, stage="washing")
    order = await create_order(admin_client, stage="distribution")
    moves = [("distribution", "washing"), ("washing", "distribution")]
    await apply_mutations(admin_client, *(build_stage_mutation(order, *move) for move in moves))

    assert (await get_report(admin_client))["areaM2"] == "6.00"


async def test_rows_behind_a_figure_follow_its_filter_across_pages(admin_client):
    for amount, method in [("100", "card"), ("20", "cash"), ("3", "card")]:
        await create_paid_order(admin_client, amount, method=method)

    query = {"figure": "collected", "method": "card", "limit": 1}
    rows = await list_all_pages(admin_client, "/reports/revenue/rows", **ALL_DATES, **query)

    assert pick_fields(rows, "amount", "orderNumber", "userName") == [
        ("3.00", 3, "Kemal Arslan"),
        ("100.00", 1, "Kemal Arslan"),
    ]


async def test_order_closed_with_a_discount_is_not_an_open_account(admin_client):
    order = await create_order(admin_client, total="1037.50")

    await apply_mutations(admin_client, build_payment_mutation(order, "1000"), build_discount_mutation(order, "37.50"))

    report = await get_report(admin_client)
    assert (report["collectedAmount"], report["discountAmount"]) == ("1000.00", "37.50")
    assert await list_open_accounts(admin_client) == []


async def test_open_accounts_are_sorted_by_balance_and_tell_delivered_debts_apart(admin_client):
    await create_order(admin_client, total="120")
    customer = await create_customer(admin_client, name="İsmail Kaya")
    await create_order(admin_client, customer, stage="delivered", total="100")
    await create_order(admin_client, customer, stage="washing", total="50")

    accounts = await list_open_accounts(admin_client, limit=1)

    assert pick_fields(accounts, "name", "balance", "deliveredAmount", "inProgressAmount") == [
        ("İsmail Kaya", "150.00", "100.00", "50.00"),
        ("Ayşe Yılmaz", "120.00", "0.00", "120.00"),
    ]


async def test_debt_ages_from_the_delivery(admin_client):
    order = await create_order(admin_client, stage="distribution")
    delivered_at = get_now() - timedelta(days=12)
    await apply_mutations(admin_client, build_stage_mutation(order, "distribution", "delivered", delivered_at))

    [account] = await list_open_accounts(admin_client, kind="delivered")

    assert round((get_now() - datetime.fromisoformat(account["owedSince"])) / timedelta(days=1)) == 12


async def test_paid_cancelled_order_is_a_refund_due_and_no_debt(admin_client):
    payment = await create_paid_order(admin_client, "100", total="300")
    await apply_mutations(admin_client, build_stage_mutation({"id": payment["orderId"]}, "pickup", "cancelled"))

    page = await admin_client.get_json("/reports/open-accounts")

    assert page["totals"] == {"all": "0.00", "delivered": "0.00", "inProgress": "0.00", "refundDue": "100.00"}
