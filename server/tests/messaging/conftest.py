import pytest
from sqlalchemy import delete

from kirkit.models.email import PendingEmail
from kirkit.models.sms import SmsLog


@pytest.fixture
async def runtime(runtime):
    """A job delivers for every business, so it must not find what an earlier test left in an outbox."""
    async with runtime.database.open_transaction() as session:
        await session.execute(delete(SmsLog).where(SmsLog.due_at.is_not(None)))
        await session.execute(delete(PendingEmail))
    return runtime


@pytest.fixture
def admin_client(runtime, admin_client):
    return admin_client


@pytest.fixture
def gateway(adapters):
    return adapters.sms_sender
