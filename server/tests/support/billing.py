from dataclasses import replace

from dev.sample_billing import SAMPLE_BILLING_SETTINGS
from kirkit.core.settings import Settings
from tests.support.mutations import build_id


def enable_billing(app):
    """Sell the sample packages: plans of 1 and 12 months, 10 GB, and 1000 SMS credits."""
    runtime = app.state.runtime
    app.state.runtime = replace(runtime, settings=Settings(**runtime.settings.model_dump() | SAMPLE_BILLING_SETTINGS))


def build_purchase(kind="plan", quantity=1):
    return {"id": build_id(), "kind": kind, "quantity": quantity}


async def create_purchase(client, kind="plan", quantity=1):
    response = await client.post("/purchases", json=build_purchase(kind, quantity))
    assert response.status_code == 200, response.text
    return response.json()
