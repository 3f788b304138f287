from datetime import timedelta
from types import SimpleNamespace
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from kirkit.core.clock import get_now
from kirkit.features.common.writes import WriteOrigin, apply_latest_edits
from tests.support.mutations import apply_mutations, build_id, build_mutation
from tests.support.orders import create_order, get_order


@pytest.fixture
async def order(admin_client):
    return await create_order(admin_client)


async def edit_order(client, order, minutes_ago, clock_error_days=0, device_id=None, **changes):
    device_now = get_now() + timedelta(days=clock_error_days)
    mutation = build_mutation("order.update", device_now - timedelta(minutes=minutes_ago), id=order["id"], **changes)
    await apply_mutations(client, mutation, sent_at=device_now, device_id=device_id)
    return await get_order(client, order["id"])


@pytest.mark.parametrize("clock_error_days", [-1, 0, 1])
async def test_earlier_edit_that_syncs_later_loses(admin_client, order, clock_error_days):
    await edit_order(admin_client, order, 5, notes="10:05")

    assert (await edit_order(admin_client, order, 10, clock_error_days, notes="10:00"))["notes"] == "10:05"


async def test_later_edit_wins_from_a_clock_that_is_a_day_slow(admin_client, order):
    await edit_order(admin_client, order, 10, notes="10:00")

    assert (await edit_order(admin_client, order, 5, -1, notes="10:05"))["notes"] == "10:05"


async def test_each_field_is_decided_separately(admin_client, order):
    await edit_order(admin_client, order, 5, notes="10:05")

    order = await edit_order(admin_client, order, 10, notes="10:00", deliveryDate="2027-01-12")

    assert (order["notes"], order["deliveryDate"]) == ("10:05", "2027-01-12")


async def test_edits_of_one_device_apply_in_queue_order(admin_client, order):
    device_id = build_id()
    await edit_order(admin_client, order, 5, device_id=device_id, notes="first")

    assert (await edit_order(admin_client, order, 10, device_id=device_id, notes="second"))["notes"] == "second"


async def test_late_loading_scan_does_not_undo_a_delivery(admin_client):
    order = await create_order(admin_client, stage="delivered")
    item = {"id": order["items"][0]["id"], "orderId": order["id"]}

    await apply_mutations(
        admin_client, build_mutation("item.update", get_now() - timedelta(hours=2), **item, status="loaded")
    )

    assert (await get_order(admin_client, order["id"]))["items"][0]["status"] == "delivered"


@given(
    st.lists(st.tuples(st.integers(0, 1000), st.sampled_from(["a", "b"])), min_size=1, unique_by=lambda edit: edit[0])
)
def test_latest_edit_of_each_field_wins_in_any_arrival_order(edits):
    record, start = SimpleNamespace(field_edits={}), get_now()

    for second, field_name in edits:
        origin = WriteOrigin(device_id=uuid4(), occurred_at=start + timedelta(seconds=second))
        apply_latest_edits(SimpleNamespace(origin=origin), record, {field_name: second})

    expected = {field_name: second for second, field_name in sorted(edits)}
    assert {field_name: getattr(record, field_name) for field_name in expected} == expected
