from datetime import timedelta

import pytest
from sqlalchemy import MetaData, func, select

from kirkit.core.clock import get_now
from tests.support.billing import create_purchase, enable_billing
from tests.support.clients import PASSWORD, register_business, update_business_row
from tests.support.media import list_stored_files, upload_media
from tests.support.mutations import apply_mutations, pull_changes
from tests.support.orders import build_payment_mutation, create_order
from tests.support.routes import create_route
from tests.support.staff import create_invitation, get_error, request_reset_code

# Hold no data of a business. A counter's key is a keyed hash.
SHARED_TABLE_NAMES = {"alembic_version", "rate_limit_counters"}


def delete_business(client, **fields):
    return client.post("/business/deletion", json={"businessName": "Moda Halı Yıkama", "password": PASSWORD} | fields)


async def reflect_business_columns(runtime):
    """Return each table's column with the business's ID, read from PostgreSQL, so no later table is missed."""
    metadata = MetaData()
    async with runtime.database.engine.connect() as connection:
        await connection.run_sync(metadata.reflect)
    tables = [table for name, table in metadata.tables.items() if name not in SHARED_TABLE_NAMES]
    return [table.c.id if table.name == "businesses" else table.c.business_id for table in tables]


async def list_tables_with_rows(client):
    columns = await reflect_business_columns(client.runtime)
    async with client.runtime.database.open_snapshot() as session:
        return [
            column.table.name
            for column in columns
            if await session.scalar(select(func.count()).where(column == client.actor.business_id))
        ]


async def test_every_table_cascades_from_its_business(runtime):
    columns = [column for column in await reflect_business_columns(runtime) if column.table.name != "businesses"]

    rules = {
        column.table.name: {(key.column.table.name, key.ondelete) for key in column.foreign_keys} for column in columns
    }

    assert [name for name, rule in rules.items() if ("businesses", "CASCADE") not in rule] == []


async def test_deletion_removes_every_row(app, admin_client, field_client):
    enable_billing(app)
    order = await create_order(admin_client, stage="distribution", driverId=field_client.user_id)
    await apply_mutations(field_client, build_payment_mutation(order, "100.00"))
    await create_route(field_client, [order])
    await upload_media(admin_client, order)
    await create_invitation(admin_client)
    await create_purchase(admin_client)
    await request_reset_code(field_client)

    await delete_business(admin_client)

    assert await list_tables_with_rows(admin_client) == []


async def test_deletion_removes_every_file(admin_client):
    await upload_media(admin_client, await create_order(admin_client))

    await delete_business(admin_client)

    assert list_stored_files(admin_client) == []


async def test_deletion_leaves_another_business_alone(admin_client, other_business_client):
    await upload_media(other_business_client, await create_order(other_business_client))

    await delete_business(admin_client)

    assert len((await pull_changes(other_business_client))["orders"]) == 1
    assert len(list_stored_files(other_business_client)) == 2


@pytest.mark.parametrize(
    ("fields", "expected"),
    [({"businessName": "Moda"}, (422, "invalid_data")), ({"password": "a wrong guess"}, (403, "wrong_password"))],
)
async def test_wrong_confirmation_deletes_nothing(admin_client, fields, expected):
    assert get_error(await delete_business(admin_client, **fields)) == expected
    assert (await admin_client.get("/business")).status_code == 200


async def test_name_may_be_typed_without_turkish_letters(admin_client):
    assert (await delete_business(admin_client, businessName=" moda  HALI yikama")).status_code == 204


async def test_read_only_business_can_be_deleted(admin_client):
    await update_business_row(admin_client, trial_ends_at=get_now() - timedelta(days=30))

    assert (await delete_business(admin_client)).status_code == 204


async def test_address_can_register_again_after_deletion(app, admin_client):
    await delete_business(admin_client)

    assert (await register_business(app, email=admin_client.email)).business_id != admin_client.business_id
