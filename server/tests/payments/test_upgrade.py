import asyncio

import pytest
from alembic import command

from dev.databases import create_temporary_database
from kirkit.migrations.runner import build_alembic_config
from tests.support.accounts import create_paid_order, get_report, pick_fields
from tests.support.mutations import pull_changes, send_mutations
from tests.support.orders import build_payment_mutation


@pytest.fixture
def settings(settings):
    """A database of its own, because the test changes the schema."""
    with create_temporary_database("kirkit_test") as database_url:
        yield settings.model_copy(update={"database_url": database_url})


async def test_upgrade_from_0004_keeps_revenue_and_resends_orders_with_a_rejected_payment(admin_client, settings):
    payment = await create_paid_order(admin_client, "100.00", total="300.00")
    await send_mutations(admin_client, [build_payment_mutation({"id": payment["orderId"]}, "250.00")])
    cursor = (await pull_changes(admin_client))["cursor"]
    config = build_alembic_config(settings.database_url)
    await asyncio.to_thread(command.downgrade, config, "0004")

    await asyncio.to_thread(command.upgrade, config, "head")

    [order] = (await pull_changes(admin_client, cursor))["orders"]
    assert pick_fields(order["unappliedPayments"], "amount") == [("250.00",)]
    assert (await get_report(admin_client))["collectedAmount"] == "100.00"
