import io
from datetime import timedelta
from uuid import uuid4

import pytest
from psycopg import sql

from dev.databases import connect_database, create_temporary_database
from dev.sample_loader import load_sample_once
from kirkit.application import create_app
from kirkit.core.clock import get_now
from kirkit.features.backups.backup import NAME_FORMAT, create_backup, create_nightly_backup, list_backups
from kirkit.features.backups.commands import run_restore
from kirkit.features.backups.order_numbers import record_order_numbers
from kirkit.features.backups.restore import RestoreError, restore_backup
from kirkit.features.messaging.sms_outbox import deliver_pending_sms
from tests.support.adapters import build_test_adapters
from tests.support.clients import UserClient
from tests.support.orders import create_order


@pytest.fixture
def settings(settings, tmp_path):
    with create_temporary_database("kirkit_test") as database_url:
        directories = {"media_directory": tmp_path / "media", "backup_directory": tmp_path / "backups"}
        yield settings.model_copy(update={"database_url": database_url, **directories})


@pytest.fixture
async def restored_app(settings, tmp_path):
    """A second server, with an empty database and media directory."""
    with create_temporary_database("kirkit_test", is_migrated=False) as database_url:
        changes = {"database_url": database_url, "media_directory": tmp_path / "restored_media"}
        restored_settings = settings.model_copy(update=changes)
        app = create_app(restored_settings, build_test_adapters(restored_settings))
        yield app
        await app.state.runtime.database.close()


@pytest.fixture
def restored_runtime(restored_app):
    return restored_app.state.runtime


@pytest.fixture
def restored_client(restored_app, admin_client):
    client = UserClient(restored_app)
    client.headers = admin_client.headers
    return client


def back_up(runtime):
    return create_backup(runtime, runtime.settings.backup_directory)


def read_all_rows(runtime):
    with connect_database(runtime.settings.database_url) as connection:
        tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'").fetchall()
        statement = sql.SQL("SELECT source::text FROM {} source ORDER BY 1")
        return {name: connection.execute(statement.format(sql.Identifier(name))).fetchall() for (name,) in tables}


def read_all_files(runtime):
    storage = runtime.adapters.media_storage
    return {file.key: b"".join(storage.read_file(file.key)) for file in storage.list_files("")}


def create_empty_backup(settings, age):
    path = settings.backup_directory / (get_now() - age).strftime(NAME_FORMAT)
    path.mkdir(parents=True)
    return path


async def test_restore_brings_back_every_row_and_file_of_the_sample_business(runtime, restored_runtime):
    await load_sample_once(runtime)

    await restore_backup(restored_runtime, await back_up(runtime))

    assert read_all_rows(restored_runtime) == read_all_rows(runtime)
    assert read_all_files(restored_runtime) == read_all_files(runtime) != {}


async def test_device_pulls_afresh_after_a_restore(runtime, restored_runtime, admin_client, restored_client):
    cursor = (await admin_client.get("/sync/changes")).json()["cursor"]

    await run_restore(restored_runtime, await back_up(runtime))

    assert (await restored_client.get("/sync/changes", params={"cursor": cursor})).json()["isReset"] is True


async def test_sms_that_waited_in_the_backup_is_not_sent(runtime, restored_runtime, admin_client):
    runtime.adapters.job_queue.is_paused = True
    await create_order(admin_client)

    await run_restore(restored_runtime, await back_up(runtime))
    await deliver_pending_sms(restored_runtime)

    assert len(read_all_rows(restored_runtime)["sms_logs"]) == 1
    assert restored_runtime.adapters.sms_sender.messages == []


async def test_order_numbers_used_after_the_backup_are_skipped(runtime, restored_runtime, restored_client):
    backup_path = await back_up(runtime)
    with connect_database(runtime.settings.database_url) as connection:
        connection.execute("UPDATE businesses SET last_order_number = 60000")
    await record_order_numbers(runtime)

    await run_restore(restored_runtime, backup_path)

    assert (await create_order(restored_client))["number"] == 61001


async def test_restore_into_a_database_with_tables_is_refused(runtime):
    with pytest.raises(RestoreError, match="must name an empty database"):
        await restore_backup(runtime, await back_up(runtime))


async def test_unchanged_file_takes_no_more_space(runtime, settings):
    key = f"{uuid4()}/photo.jpg"
    runtime.adapters.media_storage.save_file(key, io.BytesIO(b"photo"))
    (await back_up(runtime)).rename(create_empty_backup(settings, timedelta(days=1)))

    backup_path = await back_up(runtime)

    assert (backup_path / "media" / key).stat().st_nlink == 2


async def test_backups_past_the_retention_period_are_deleted(runtime, settings):
    create_empty_backup(settings, timedelta(days=31))
    recent_path = create_empty_backup(settings, timedelta(days=29))

    new_path = await back_up(runtime)

    assert list_backups(settings.backup_directory) == [recent_path, new_path]


@pytest.mark.parametrize(("age", "expected_count"), [(timedelta(), 1), (timedelta(days=1), 2)])
async def test_nightly_job_backs_up_once_a_day(runtime, settings, age, expected_count):
    create_empty_backup(settings, age)

    await create_nightly_backup(runtime)

    assert len(list_backups(settings.backup_directory)) == expected_count
