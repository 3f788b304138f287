import asyncio

from sqlalchemy import event

from kirkit.core import database
from kirkit.features.common.writes import open_write
from tests.support.messaging_servers import wait_for_value
from tests.support.mutations import build_sync_request, send_mutations
from tests.support.orders import build_customer_mutation, create_customer


async def test_writers_waiting_for_one_business_leave_connections_for_others(
    admin_client, other_business_client, runtime
):
    commits = []
    event.listen(runtime.database.engine.sync_engine, "commit", commits.append)

    async with open_write(runtime, admin_client.actor):
        writes = asyncio.gather(*(send_mutations(admin_client, [build_customer_mutation()]) for _ in range(30)))
        # Each request commits once when it has authenticated, and then waits for the lock.
        await wait_for_value(lambda: len(commits) == 30)
        await create_customer(other_business_client)
        used_connection_count = runtime.database.engine.pool.checkedout()

    assert used_connection_count == 2
    assert [result["status"] for [result] in await writes] == ["applied"] * 30


async def test_write_that_waits_too_long_is_answered_as_unavailable(admin_client, runtime, monkeypatch):
    monkeypatch.setattr(database, "MAX_CONNECTIONS_PER_LOCK", 1)
    monkeypatch.setattr(database, "LOCK_TIMEOUT_SECONDS", 0.05)

    async with open_write(runtime, admin_client.actor):
        response = await admin_client.post("/sync", json=build_sync_request([build_customer_mutation()]))

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
