import json
from datetime import datetime, timedelta

import pytest
from sqlalchemy.exc import OperationalError

from kirkit.core.clock import get_now
from kirkit.features.common.writes import MutationHandler
from kirkit.features.orders.schemas import OrderUpdate
from kirkit.features.orders.service import update_order
from kirkit.features.sync.registry import MUTATION_HANDLERS
from tests.support.mutations import (
    apply_mutations,
    build_id,
    build_mutation,
    build_sync_request,
    get_rejection_code,
    send_mutations,
)
from tests.support.orders import (
    build_address,
    build_customer_mutation,
    build_payment_mutation,
    build_stage_mutation,
    create_order,
    get_order,
)


def make_order_updates_fail(monkeypatch, error):
    async def update_then_fail(context, payload):
        await update_order(context, payload)
        await context.session.flush()
        raise error

    monkeypatch.setitem(MUTATION_HANDLERS, "order.update", MutationHandler(OrderUpdate, update_then_fail))


async def test_rejected_move_does_not_block_a_payment_behind_it(admin_client):
    cancelled_order, order = await create_order(admin_client, stage="cancelled"), await create_order(admin_client)
    mutations = [build_stage_mutation(cancelled_order, "pickup", "washing"), build_payment_mutation(order, "100")]

    results = await send_mutations(admin_client, mutations)

    assert [result["status"] for result in results] == ["rejected", "applied"]


async def test_replay_returns_the_stored_rejection_even_if_the_move_is_now_valid(admin_client):
    order = await create_order(admin_client)
    early_move = build_stage_mutation(order, "washing", "distribution")

    results = await send_mutations(
        admin_client, [early_move, build_stage_mutation(order, "pickup", "washing"), early_move]
    )

    assert results[2] == results[0]
    assert (await get_order(admin_client, order["id"]))["stage"] == "washing"


async def test_replay_does_not_raise_the_business_version(admin_client):
    mutation = build_customer_mutation()
    await apply_mutations(admin_client, mutation)
    business = await admin_client.get_json("/business")

    await apply_mutations(admin_client, mutation)

    assert await admin_client.get_json("/business") == business


@pytest.mark.parametrize(
    "invalid_mutation",
    [
        build_customer_mutation(name="A\x00"),
        build_customer_mutation(name="\ud83d"),
        build_customer_mutation(notes="\ud83d"),
        build_customer_mutation(notes="x" * 2001),
        build_customer_mutation(phone="330 00 01"),
        build_customer_mutation(addresses=[build_address(lat=float("nan"))]),
        build_customer_mutation(addresses=[build_address(lng=None)]),
        build_customer_mutation() | {"occurredAt": "0001-01-01T00:00:00+03:00"},
        build_customer_mutation() | {"occurredAt": "yesterday"},
        build_customer_mutation() | {"payload": []},
        build_customer_mutation() | {"type": ["customer.create"]},
        build_mutation("item.update", id=build_id(), orderId=build_id(), pieces=10**40),
        build_mutation("order.update", id=build_id(), total="0.00"),
        build_mutation("order.update", id=build_id(), pickupDate=None),
        build_mutation("order.update", id=build_id(), **{"a\x00": 1}),
        build_mutation("order.update", id=build_id(), **{"\ud83d": 1}),
        build_mutation("order.update", id="\x00"),
    ],
)
async def test_invalid_mutation_is_rejected_alone(admin_client, invalid_mutation):
    # httpx's own encoder refuses NaN and lone surrogates.
    body = json.dumps(build_sync_request([invalid_mutation, build_customer_mutation()]))

    response = await admin_client.post("/sync", content=body, headers={"Content-Type": "application/json"})

    assert [result["error"] and result["error"]["code"] for result in response.json()["results"]] == [
        "invalid_data",
        None,
    ]


async def test_unknown_type_is_rejected(admin_client):
    assert await get_rejection_code(admin_client, build_mutation("order.teleport")) == "unknown_mutation_type"


async def test_request_with_201_mutations_is_refused_with_the_limit(admin_client):
    response = await admin_client.post("/sync", json=build_sync_request([build_customer_mutation()] * 201))

    assert response.status_code == 422
    assert "at most 200" in response.json()["message"]


async def test_unexpected_error_ends_the_batch_and_a_retry_completes_it(admin_client, monkeypatch):
    order = await create_order(admin_client)
    edit = build_mutation("order.update", id=order["id"], notes="Call first")
    mutations = [build_payment_mutation(order, "100"), edit, build_payment_mutation(order, "50")]
    make_order_updates_fail(monkeypatch, RuntimeError())

    results = await send_mutations(admin_client, mutations)
    interrupted = await get_order(admin_client, order["id"])
    monkeypatch.undo()
    await apply_mutations(admin_client, *mutations)

    assert (len(results), interrupted["paid"], interrupted["notes"]) == (1, "100.00", "")
    assert (await get_order(admin_client, order["id"]))["paid"] == "150.00"


async def test_database_outage_is_503_and_not_a_failure_of_the_mutation(admin_client, monkeypatch):
    make_order_updates_fail(monkeypatch, OperationalError(None, None, ConnectionError()))
    edit = build_mutation("order.update", id=(await create_order(admin_client))["id"], notes="Call first")

    assert (await admin_client.post("/sync", json=build_sync_request([edit]))).status_code == 503


@pytest.mark.parametrize(("age_hours", "expected_age_hours"), [(3, 3), (-5, 0)])
async def test_time_is_corrected_for_the_device_clock_and_never_in_the_future(
    admin_client, age_hours, expected_age_hours
):
    order = await create_order(admin_client)
    device_now = get_now() + timedelta(days=1)
    payment = build_payment_mutation(order, "100", occurred_at=device_now - timedelta(hours=age_hours))

    await apply_mutations(admin_client, payment, sent_at=device_now)

    paid_at = datetime.fromisoformat((await get_order(admin_client, order["id"]))["payments"][0]["at"])
    assert round((get_now() - paid_at) / timedelta(hours=1)) == expected_age_hours
