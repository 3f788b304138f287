"""A daily endpoint runs as many statements for several records as for one."""

import pytest
from sqlalchemy import event

from kirkit.core.clock import get_local_date, get_now
from tests.support.mutations import apply_mutations
from tests.support.orders import build_payment_mutation, create_order

DAILY_PATHS = [
    "/orders?query=ayse",
    "/customers?query=ayse",
    "/sync/changes",
    "/reports/open-accounts",
    "/reports/revenue?period=month&date={today}",
    "/ledger?startDate={today}&endDate={today}",
    "/ledger/cash",
]


async def create_paid_orders(client, order_count):
    for _ in range(order_count):
        await apply_mutations(client, build_payment_mutation(await create_order(client, stage="washing"), "100.00"))


@pytest.mark.parametrize("path", DAILY_PATHS)
async def test_query_count_does_not_depend_on_the_row_count(admin_client, other_business_client, runtime, path):
    path = path.format(today=get_local_date(get_now(), "Europe/Istanbul"))
    await create_paid_orders(admin_client, 1)
    await create_paid_orders(other_business_client, 3)
    statements = []
    event.listen(runtime.database.engine.sync_engine, "before_cursor_execute", lambda *call: statements.append(call[2]))

    (await admin_client.get(path)).raise_for_status()
    single_row_count = len(statements)
    (await other_business_client.get(path)).raise_for_status()

    assert len(statements) == 2 * single_row_count > 2
