"""The socket is served by a uvicorn process, while the writes go through a second API instance in this process."""

import asyncio
import json
from contextlib import asynccontextmanager

import pytest
from sqlalchemy import text
from websockets import ConnectionClosed, connect

from dev.processes import run_api_process
from kirkit.domain.permissions import Role
from kirkit.models.user import User
from tests.support.clients import update_row
from tests.support.orders import create_customer

RECEIVE_TIMEOUT_SECONDS = 20


@pytest.fixture(scope="module")
def live_url(settings):
    environment = {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }
    with run_api_process(environment) as base_url:
        yield base_url.replace("http", "ws") + "/sync/live"


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), RECEIVE_TIMEOUT_SECONDS))


async def wait_for_close_code(socket):
    try:
        while True:
            await receive_message(socket)
    except ConnectionClosed:
        return socket.close_code


@asynccontextmanager
async def open_socket(live_url, client):
    async with connect(live_url, proxy=None) as socket:
        await socket.send(json.dumps({"accessToken": client.tokens["accessToken"]}))
        assert await receive_message(socket) == {"type": "changed"}
        yield socket


async def test_write_through_another_process_is_announced(live_url, admin_client, callcenter_client):
    async with open_socket(live_url, admin_client) as socket:
        await create_customer(callcenter_client)

        assert await receive_message(socket) == {"type": "changed"}


async def test_subscriber_is_not_woken_by_another_business(runtime, admin_client, other_business_client):
    listener = runtime.change_listener
    with listener.subscribe(other_business_client.actor.business_id) as other_changed:
        # Notifications arrive in commit order, so the listener is connected and drained after this one.
        await create_customer(other_business_client)
        await asyncio.wait_for(other_changed.wait(), RECEIVE_TIMEOUT_SECONDS)
        other_changed.clear()
        with listener.subscribe(admin_client.actor.business_id) as changed:
            await create_customer(other_business_client)
            await asyncio.wait_for(other_changed.wait(), RECEIVE_TIMEOUT_SECONDS)

            assert not changed.is_set()


@pytest.mark.parametrize("first_message", ['{"accessToken": "wrong"}', "{}", "not json", b"\x00"])
async def test_socket_without_a_valid_token_is_closed(live_url, first_message):
    async with connect(live_url, proxy=None) as socket:
        await socket.send(first_message)

        assert await wait_for_close_code(socket) == 4401


@pytest.mark.parametrize("changes", [{"active": False}, {"role": Role.PLANT}], ids=["deactivated", "new role"])
async def test_socket_is_closed_when_its_user_changes(live_url, field_client, changes):
    async with open_socket(live_url, field_client) as socket:
        await update_row(field_client, User, field_client.actor.user_id, **changes)

        assert await wait_for_close_code(socket) == 4401


async def test_devices_are_told_to_catch_up_after_the_listener_reconnects(live_url, admin_client, runtime):
    async with open_socket(live_url, admin_client) as socket:
        async with runtime.database.open_transaction() as session:
            listeners = "pg_stat_activity WHERE datname = current_database() AND query = 'LISTEN business_changed'"
            await session.execute(text(f"SELECT pg_terminate_backend(pid) FROM {listeners}"))

        assert await receive_message(socket) == {"type": "changed"}
