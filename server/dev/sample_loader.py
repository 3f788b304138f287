from sqlalchemy import delete

from dev.databases import connect_database
from dev.sample_accounts import load_sample_accounts
from dev.sample_business import SAMPLE_BUSINESS_ID, create_sample_business
from dev.sample_invitations import load_sample_invitations
from dev.sample_logo import load_sample_logo
from dev.sample_media import load_sample_media
from dev.sample_messaging import load_sample_messaging
from dev.sample_orders import load_sample_orders
from dev.sample_routes import load_sample_routes
from kirkit.features.common.runtime import Runtime
from kirkit.models.business import Business

# Each is awaited in turn with the SampleBusiness.
SAMPLE_LOADERS = [
    load_sample_orders,
    load_sample_media,
    load_sample_invitations,
    load_sample_logo,
    load_sample_accounts,
    load_sample_messaging,
    # Last, because an order that is assigned to its driver later would join the route.
    load_sample_routes,
]


async def load_sample_once(runtime: Runtime) -> None:
    with connect_database(runtime.settings.database_url) as connection:
        connection.execute("SELECT pg_advisory_lock(hashtext('kirkit.sample'))")
        # An empty schema marks a complete load, and is invisible to the comparison of models and migrations.
        if connection.execute("SELECT 1 FROM pg_namespace WHERE nspname = 'sample_loaded'").fetchone():
            return
        async with runtime.database.open_transaction() as session:
            # Left behind by an interrupted load.
            await session.execute(delete(Business).where(Business.id == SAMPLE_BUSINESS_ID))
        sample = await create_sample_business(runtime)
        for load_sample_data in SAMPLE_LOADERS:
            await load_sample_data(sample)
        connection.execute("CREATE SCHEMA sample_loaded")
