"""A database and a device queue of release 1.0.0, against the current migrations and code."""

import json
import sqlite3
from contextlib import closing

import pytest
from alembic import command

from dev.databases import connect_database, create_temporary_database
from kirkit.migrations.runner import build_alembic_config, migrate_database
from tests.support.accounts import pick_fields
from tests.support.cases import CASES_DIRECTORY
from tests.support.clients import PASSWORD, UserClient
from tests.support.mutations import apply_mutations, pull_changes

RELEASE_DIRECTORY = CASES_DIRECTORY / "release-1.0.0"
RELEASE_REVISION = "0004"


@pytest.fixture
def settings(settings):
    with create_temporary_database("kirkit_test", is_migrated=False) as database_url:
        command.upgrade(build_alembic_config(database_url), RELEASE_REVISION)
        with connect_database(database_url) as connection:
            connection.execute((RELEASE_DIRECTORY / "server.sql").read_bytes())
        migrate_database(database_url)
        yield settings.model_copy(update={"database_url": database_url})


@pytest.fixture
async def client(app):
    return await UserClient(app).authenticate("/auth/login", {"email": "kemal@example.com", "password": PASSWORD})


def query_device(statement):
    with closing(sqlite3.connect(":memory:")) as device:
        device.executescript((RELEASE_DIRECTORY / "device.sql").read_text(encoding="utf-8"))
        return device.execute(statement).fetchall()


async def test_records_open_whole(client):
    changes = await pull_changes(client)
    rejected_payments = (await client.get_json("/rejected-payments"))["items"]

    assert pick_fields(changes["orders"], "stage", "total", "paid") == [("washing", "290.00", "100.00")]
    assert pick_fields(changes["customers"], "name", "balance") == [("Ayşe Yılmaz", "190.00")]
    assert pick_fields(rejected_payments, "amount") == [("999.00",)]


async def test_device_applies_its_queue_once_and_resumes_from_its_cursor(client):
    rows = query_device(
        "SELECT id, type, occurred_at, payload FROM mutations WHERE status = 'queued' ORDER BY sequence"
    )
    [(cursor_json,)] = query_device("SELECT json FROM sync_values WHERE name = 'cursor'")
    mutations = [
        {"id": mutation_id, "type": mutation_type, "occurredAt": occurred_at, "payload": json.loads(payload)}
        for mutation_id, mutation_type, occurred_at, payload in rows
    ]

    await apply_mutations(client, *mutations)

    changes = await pull_changes(client, json.loads(cursor_json))
    assert sorted(pick_fields(changes["orders"], "total", "paid")) == [("145.00", "50.00"), ("290.00", "100.00")]


async def test_device_pulls_the_users_again(client):
    [(cursor_json,)] = query_device("SELECT json FROM sync_values WHERE name = 'cursor'")

    changes = await pull_changes(client, json.loads(cursor_json))

    assert client.user_id in [user["id"] for user in changes["users"]]
