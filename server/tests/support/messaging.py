from datetime import timedelta
from uuid import UUID

from sqlalchemy import update

from kirkit.core.clock import get_now
from kirkit.features.messaging.sms_outbox import deliver_pending_sms
from kirkit.models.sms import SmsLog
from tests.support.mutations import build_id
from tests.support.orders import get_order


async def get_credits(client):
    return (await client.get_json("/business"))["smsCredits"]


async def list_sms_results(client, order):
    """Return (templateType, status, failure) for each message in the order's log."""
    logs = (await get_order(client, order["id"]))["smsLogs"]
    return [(log["templateType"], log["status"], log["failure"]) for log in logs]


async def post_sms(client, order, body="Halınız hazır.", **fields):
    return await client.post(f"/orders/{order['id']}/sms", json={"id": build_id(), "body": body} | fields)


async def update_template(client, template_type, **fields):
    response = await client.patch(f"/sms/templates/{template_type}", json=fields)
    assert response.status_code == 200, response.text
    return next(template for template in response.json()["templates"] if template["type"] == template_type)


async def run_sms_sweep(client, **values):
    """Make the business's unsettled messages due, set `values` on them, and run the scheduled job."""
    async with client.runtime.database.open_transaction() as session:
        await session.execute(
            update(SmsLog)
            .where(SmsLog.business_id == UUID(client.business_id), SmsLog.due_at.is_not(None))
            .values(due_at=get_now() - timedelta(seconds=1), **values)
        )
    await deliver_pending_sms(client.runtime)
