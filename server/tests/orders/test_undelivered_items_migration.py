from importlib import import_module

from alembic.migration import MigrationContext
from alembic.operations import Operations
from sqlalchemy import create_engine, make_url

from tests.support.mutations import apply_mutations, build_mutation, pull_changes
from tests.support.orders import build_item, create_order

MIGRATION = import_module("kirkit.migrations.versions.0005_index_undelivered_items")


def rerun_migration(database_url):
    engine = create_engine(make_url(database_url).set(drivername="postgresql+psycopg"))
    with engine.begin() as connection, Operations.context(MigrationContext.configure(connection)):
        MIGRATION.downgrade()
        MIGRATION.upgrade()
    engine.dispose()


async def test_devices_pull_only_the_delivered_orders_with_an_undelivered_item_again(admin_client, database_url):
    await create_order(admin_client, stage="delivered")
    order = await create_order(admin_client, stage="delivered")
    await apply_mutations(admin_client, build_mutation("item.create", **build_item(orderId=order["id"])))
    cursor = (await pull_changes(admin_client))["cursor"]

    rerun_migration(database_url)

    [pulled_order] = (await pull_changes(admin_client, cursor))["orders"]
    assert [item["status"] for item in pulled_order["items"]] == ["delivered", "received"]
