import asyncio

import pytest
from sqlalchemy.exc import IntegrityError

from kirkit.core.clock import get_now
from kirkit.models.ledger import LedgerEntry
from tests.support.accounts import (
    ALL_DATES,
    build_expense_mutation,
    create_paid_order,
    get_cash,
    get_ledger,
    get_report,
    hand_over,
    list_all_pages,
    pick_fields,
    post_operation,
)
from tests.support.clients import update_row
from tests.support.mutations import apply_mutations, build_id, get_rejection_code, pull_changes
from tests.support.orders import build_payment_mutation, create_order


@pytest.fixture
async def collect_as_driver(admin_client, field_client):
    async def collect_payment(amount, **fields):
        order = await create_order(admin_client, total=amount, driverId=field_client.user_id)
        await apply_mutations(field_client, build_payment_mutation(order, amount, **fields))

    return collect_payment


async def test_850_collected_and_300_of_fuel_leave_550_to_hand_over(admin_client, field_client, collect_as_driver):
    await collect_as_driver("850.00")
    await apply_mutations(field_client, build_expense_mutation("300.00"))

    assert await get_cash(admin_client) == {"office": "0.00", field_client.user_id: "550.00"}
    assert (await get_report(admin_client))["collectedAmount"] == "850.00"


async def test_card_payment_is_not_in_the_drivers_cash(admin_client, collect_as_driver):
    await collect_as_driver("850.00", method="card")

    assert await get_cash(admin_client) == {"office": "0.00"}


async def test_shortage_stays_with_the_driver(admin_client, field_client, collect_as_driver):
    await collect_as_driver("550.00")

    await hand_over(admin_client, field_client, "550.00", "500.00")

    assert await get_cash(admin_client) == {"office": "500.00", field_client.user_id: "50.00"}


async def test_handover_records_expected_counted_and_written_off_amounts(admin_client, field_client, collect_as_driver):
    await collect_as_driver("550.00")

    await hand_over(admin_client, field_client, "550.00", "500.00", writesOffDifference=True)

    ledger = await get_ledger(admin_client, userId=field_client.user_id)
    assert pick_fields(ledger["items"], "kind", "amount", "expectedAmount", "balance") == [
        ("difference", "-50.00", None, "0.00"),
        ("handover", "-500.00", "550.00", "50.00"),
        ("collection", "550.00", None, "550.00"),
    ]


async def test_payment_that_syncs_after_its_handover_is_counted_once(admin_client, field_client, collect_as_driver):
    await hand_over(admin_client, field_client, "0.00", "300.00")

    await collect_as_driver("300.00")

    assert await get_cash(admin_client) == {"office": "300.00"}


async def test_only_one_of_two_simultaneous_handovers_is_recorded(admin_client, field_client, collect_as_driver):
    await collect_as_driver("550.00")

    codes = await asyncio.gather(*(hand_over(admin_client, field_client, "550.00", "550.00") for _ in range(2)))

    assert set(codes) == {None, "cash_changed"}


async def test_retried_handover_is_recorded_once(admin_client, field_client, collect_as_driver):
    await collect_as_driver("550.00")
    handover_id = build_id()

    codes = [await hand_over(admin_client, field_client, "550.00", "550.00", id=handover_id) for _ in range(2)]

    assert (codes, await get_cash(admin_client)) == ([None, None], {"office": "550.00"})


async def test_cash_movements_give_a_running_balance(admin_client, field_client):
    for kind, amount in [("opening", "1000"), ("deposit", "600"), ("withdrawal", "150")]:
        await post_operation(admin_client, "/ledger/movements", kind=kind, amount=amount)
    await post_operation(admin_client, "/ledger/movements", kind="advance", amount="50", userId=field_client.user_id)

    ledger = await get_ledger(admin_client, method="cash", isHeld=False)

    assert pick_fields(ledger["items"], "kind", "balance") == [
        ("advance", "500.00"),
        ("withdrawal", "550.00"),
        ("deposit", "400.00"),
        ("opening", "1000.00"),
    ]


async def test_date_filter_carries_the_balance_forward(admin_client):
    for amount, paid_at in [("100", "2026-01-05T10:00Z"), ("20", "2026-01-06T10:00Z"), ("3", "2026-01-07T10:00Z")]:
        await create_paid_order(admin_client, amount, paid_at)

    ledger = await get_ledger(admin_client, startDate="2026-01-06", endDate="2026-01-06")

    assert (ledger["openingBalance"], ledger["closingBalance"]) == ("100.00", "120.00")
    assert pick_fields(ledger["items"], "amount", "balance", "customerName") == [("20.00", "120.00", "Ayşe Yılmaz")]


async def test_running_balance_continues_across_pages_of_simultaneous_entries(admin_client):
    order, now = await create_order(admin_client), get_now()
    payments = [build_payment_mutation(order, amount, occurred_at=now) for amount in ["100", "20", "3"]]
    await apply_mutations(admin_client, *payments)

    rows = await list_all_pages(admin_client, "/ledger", **ALL_DATES, limit=1)

    assert [row["balance"] for row in rows] == ["123.00", "120.00", "100.00"]


async def test_reversing_a_deposit_restores_both_accounts_once(admin_client):
    deposit_id = build_id()
    await post_operation(admin_client, "/ledger/movements", id=deposit_id, kind="deposit", amount="600")

    codes = [await post_operation(admin_client, f"/ledger/{deposit_id}/reversal", reason="Typo") for _ in range(2)]

    balances = [(await get_ledger(admin_client, method=method))["closingBalance"] for method in ["cash", "transfer"]]
    assert (codes, balances) == ([None, "already_resolved"], ["0.00", "0.00"])


async def test_collection_is_not_reversible_through_the_ledger(admin_client):
    payment = await create_paid_order(admin_client, "100")

    assert await post_operation(admin_client, f"/ledger/{payment['id']}/reversal", reason="Typo") == "invalid_data"


async def test_database_refuses_to_change_an_entry(admin_client):
    payment = await create_paid_order(admin_client, "100")

    with pytest.raises(IntegrityError, match="append-only"):
        await update_row(admin_client, LedgerEntry, payment["id"], amount=1)


async def test_driver_pulls_only_their_own_cash(admin_client, field_client, callcenter_client, collect_as_driver):
    await collect_as_driver("850.00")
    await create_paid_order(admin_client, "20")
    await apply_mutations(callcenter_client, build_expense_mutation("3"))

    changes = await pull_changes(field_client)

    assert pick_fields(changes["cashBalances"] + changes["ledgerEntries"], "amount") == [("850.00",), ("850.00",)]


async def test_plant_staff_cannot_record_an_expense(plant_client):
    assert await get_rejection_code(plant_client, build_expense_mutation("300")) == "not_allowed"


async def test_handover_from_another_business_is_not_found(other_business_client, field_client):
    assert await hand_over(other_business_client, field_client, "0.00", "10.00") == "not_found"
