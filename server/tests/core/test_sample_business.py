import asyncio
from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.__main__ import prepare_database
from dev.adapters import build_development_adapters
from dev.databases import connect_database, create_temporary_database
from dev.sample_loader import load_sample_once
from kirkit.features.common.runtime import build_runtime


async def start_development_server(settings):
    runtime = build_runtime(settings, build_development_adapters(settings))
    await load_sample_once(runtime)
    await runtime.database.close()


def test_two_servers_that_start_together_load_one_sample_with_every_stage(settings):
    with create_temporary_database("kirkit_test") as database_url, ThreadPoolExecutor() as threads:
        settings = settings.model_copy(update={"database_url": database_url})

        list(threads.map(asyncio.run, [start_development_server(settings) for _ in range(2)]))

        with connect_database(database_url) as connection:
            counts = connection.execute("SELECT count(DISTINCT business_id), count(DISTINCT stage) FROM orders")
            assert counts.fetchone() == (1, 5)


def test_unreachable_postgresql_is_explained_without_the_password(tmp_path):
    with pytest.raises(SystemExit, match="Check that PostgreSQL is running") as exit_info:
        prepare_database(f"postgresql://kirkit:hunter2@/kirkit_dev?host={tmp_path}")

    assert "hunter2" not in str(exit_info.value)
