"""Shutdown, and rate limits behind a proxy, with real uvicorn processes."""

import asyncio
import json

import pytest
import websockets

from dev.databases import connect_database
from dev.processes import run_api_process, start_api_process
from kirkit.features.common.writes import open_write
from tests.support.clients import PASSWORD
from tests.support.deployment import build_client
from tests.support.messaging_servers import TIMEOUT_SECONDS, wait_for_value
from tests.support.mutations import send_mutations
from tests.support.orders import build_customer_mutation


@pytest.fixture(scope="module")
def environment(settings):
    return {"DATABASE_URL": settings.database_url, "SECRET_KEY": settings.secret_key.get_secret_value()}


def has_lock_waiter(database_url):
    statement = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
    with connect_database(database_url) as connection:
        return connection.execute(statement).rowcount > 0


async def test_shutdown_closes_websockets_and_finishes_running_writes(environment, admin_client, runtime):
    with start_api_process(environment) as api:
        live_url = api.base_url.replace("http", "ws") + "/sync/live"
        async with build_client(api.base_url) as client, websockets.connect(live_url, proxy=None) as websocket:
            client.headers = admin_client.headers
            await websocket.send(json.dumps({"accessToken": admin_client.tokens["accessToken"]}))
            await websocket.recv()
            async with open_write(runtime, admin_client.actor):
                write = asyncio.create_task(send_mutations(client, [build_customer_mutation()]))
                await wait_for_value(lambda: has_lock_waiter(environment["DATABASE_URL"]))
                api.process.terminate()
                await asyncio.wait_for(websocket.wait_closed(), TIMEOUT_SECONDS)
            [result] = await write
            await wait_for_value(lambda: api.process.poll() is not None)

    assert (websocket.close_code, result["status"]) == (1012, "applied")


async def sign_in(base_url, client_address, email, password="a wrong guess"):
    async with build_client(base_url) as client:
        body = {"email": email, "password": password}
        return (await client.post("/auth/login", json=body, headers={"X-Forwarded-For": client_address})).status_code


async def test_rate_limit_follows_the_forwarded_address_across_processes(environment, admin_client):
    with run_api_process(environment) as first_url, run_api_process(environment) as second_url:
        # The proxy appends the last address. The client chooses those before it.
        guess_statuses = [
            await sign_in(url, f"203.0.113.{index}, 198.51.100.7", admin_client.email)
            for index, url in enumerate([first_url, second_url] * 6)
        ]
        other_address_status = await sign_in(first_url, "198.51.100.8", admin_client.email, PASSWORD)

    assert (guess_statuses, other_address_status) == ([401] * 10 + [429] * 2, 200)


async def test_forwarded_address_is_ignored_unless_the_sender_is_the_proxy(environment, admin_client):
    with run_api_process(environment | {"FORWARDED_ALLOW_IPS": "192.0.2.1"}) as url:
        statuses = [await sign_in(url, f"198.51.100.{index}", admin_client.email) for index in range(11)]

    assert statuses == [401] * 10 + [429]
