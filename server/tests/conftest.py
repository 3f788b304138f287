"""One throwaway database per test process. Each test registers its own business, so tests share no records."""

import httpx
import pytest
from hypothesis import settings as hypothesis_settings

from dev.databases import create_temporary_database
from kirkit.application import create_app
from kirkit.core.settings import Settings
from tests.support.adapters import build_test_adapters
from tests.support.clients import add_staff_client, register_business

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database("kirkit_test") as url:
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        secret_key="test-secret-key-of-at-least-32-characters",
        public_url="https://kirkit.test",
        media_directory=tmp_path_factory.mktemp("media"),
        bcrypt_cost=4,
    )


@pytest.fixture
def adapters(settings):
    return build_test_adapters(settings)


@pytest.fixture
async def app(settings, adapters):
    app = create_app(settings, adapters)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
def runtime(app):
    return app.state.runtime


@pytest.fixture
def anonymous_client(app):
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="https://kirkit.test")


@pytest.fixture
async def admin_client(app):
    return await register_business(app)


@pytest.fixture
async def other_business_client(app):
    """The administrator of a second business."""
    return await register_business(app)


@pytest.fixture
async def callcenter_client(admin_client):
    return await add_staff_client(admin_client, "callcenter")


@pytest.fixture
async def field_client(admin_client):
    return await add_staff_client(admin_client, "field")


@pytest.fixture
async def plant_client(admin_client):
    return await add_staff_client(admin_client, "plant")


@pytest.fixture
async def accounting_client(admin_client):
    return await add_staff_client(admin_client, "accounting")
