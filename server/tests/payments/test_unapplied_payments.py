"""Money that was taken for an order is never invisible on that order."""

import pytest

from tests.support.accounts import get_cash, get_report, pick_fields, post_operation
from tests.support.mutations import apply_mutations, pull_changes, send_mutations
from tests.support.orders import build_order_mutation, build_payment_mutation, create_customer, create_order, get_order


@pytest.fixture
async def order_mutation(admin_client):
    """Creates an order of 300.00."""
    return build_order_mutation(await create_customer(admin_client))


async def send_early_payments(client, order_mutation, *amounts):
    """Return the order, which reaches the server after its payments."""
    await send_mutations(client, [build_payment_mutation(order_mutation["payload"], amount) for amount in amounts])
    await apply_mutations(client, order_mutation)
    return await get_order(client, order_mutation["payload"]["id"])


async def test_early_payment_is_applied_when_its_order_arrives(callcenter_client, order_mutation):
    order = await send_early_payments(callcenter_client, order_mutation, "300.00")

    assert (order["balance"], order["unappliedPayments"]) == ("0.00", [])


async def test_early_payment_counts_once_in_cash_and_revenue(admin_client, callcenter_client, order_mutation):
    await send_early_payments(callcenter_client, order_mutation, "300.00")

    assert await get_cash(admin_client) == {"office": "0.00", callcenter_client.user_id: "300.00"}
    assert (await get_report(admin_client))["collectedAmount"] == "300.00"


async def test_early_payment_above_the_balance_stays_unapplied(admin_client, order_mutation):
    order = await send_early_payments(admin_client, order_mutation, "200.00", "200.00")

    assert (order["balance"], pick_fields(order["unappliedPayments"], "amount")) == ("100.00", [("200.00",)])


async def test_voided_early_payment_is_not_applied(admin_client, order_mutation):
    payment = build_payment_mutation(order_mutation["payload"], "300.00")
    await send_mutations(admin_client, [payment])
    await post_operation(admin_client, f"/rejected-payments/{payment['payload']['id']}/resolution", resolution="voided")

    assert (await send_early_payments(admin_client, order_mutation))["balance"] == "300.00"


async def test_payment_of_another_business_is_neither_applied_nor_shown(
    admin_client, other_business_client, order_mutation
):
    await send_mutations(other_business_client, [build_payment_mutation(order_mutation["payload"], "300.00")])

    order = await send_early_payments(admin_client, order_mutation)

    assert (order["balance"], order["unappliedPayments"]) == ("300.00", [])


async def test_driver_pulls_a_payment_that_was_rejected_at_the_office(admin_client, field_client):
    order = await create_order(admin_client, driverId=field_client.user_id)
    cursor = (await pull_changes(field_client))["cursor"]

    await send_mutations(admin_client, [build_payment_mutation(order, "350.00")])

    [pulled_order] = (await pull_changes(field_client, cursor))["orders"]
    assert pick_fields(pulled_order["unappliedPayments"], "amount", "byUserId") == [("350.00", admin_client.user_id)]


async def test_resolution_reaches_the_devices(admin_client):
    payment = build_payment_mutation(await create_order(admin_client), "350.00")
    await send_mutations(admin_client, [payment])
    cursor = (await pull_changes(admin_client))["cursor"]

    await post_operation(admin_client, f"/rejected-payments/{payment['payload']['id']}/resolution", resolution="voided")

    assert pick_fields((await pull_changes(admin_client, cursor))["orders"], "unappliedPayments") == [([],)]
