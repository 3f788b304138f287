from datetime import timedelta

import pytest

from kirkit.core.clock import get_now
from tests.support.clients import update_business_row
from tests.support.mutations import build_mutation, get_rejection_code
from tests.support.orders import create_order, get_order


async def end_trial(client, days_ago):
    await update_business_row(client, trial_ends_at=get_now() - timedelta(days=days_ago))


@pytest.mark.parametrize(
    ("expired_days_ago", "edited_days_ago", "expected"),
    [(1, 0, "read_only"), (1, 2, None), (6.9, 8, None), (7.1, 8, "read_only")],
)
async def test_only_work_done_before_expiry_syncs_for_seven_days(
    admin_client, expired_days_ago, edited_days_ago, expected
):
    order = await create_order(admin_client)
    await end_trial(admin_client, expired_days_ago)

    mutation = build_mutation("order.update", get_now() - timedelta(days=edited_days_ago), id=order["id"], notes="Late")

    assert await get_rejection_code(admin_client, mutation) == expected


async def test_expired_business_cannot_change_its_settings(admin_client):
    await end_trial(admin_client, 1)

    response = await admin_client.patch("/business", json={"name": "Yeni"})

    assert (response.status_code, response.json()["code"]) == (402, "read_only")


async def test_expired_business_can_still_read_and_track(admin_client):
    order = await create_order(admin_client)
    await end_trial(admin_client, 30)

    assert (await admin_client.get_json("/business"))["plan"] == "expired"
    assert await get_order(admin_client, order["id"]) == order
    assert (await admin_client.get(f"/public/track/{order['trackingToken']}")).status_code == 200


async def test_active_plan_allows_writes_after_the_trial(admin_client):
    await end_trial(admin_client, 30)
    await update_business_row(admin_client, plan_ends_at=get_now() + timedelta(days=1))

    assert (await admin_client.patch("/business", json={"name": "Yeni"})).json()["plan"] == "active"
