import pytest

from tests.support.orders import create_order
from tests.support.routes import get_date


@pytest.fixture
async def orders(admin_client, field_client):
    """Three pickups for today, assigned to the field user."""
    return [await create_order(admin_client, driverId=field_client.user_id, pickupDate=get_date()) for _ in range(3)]
