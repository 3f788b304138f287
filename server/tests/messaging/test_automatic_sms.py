import asyncio
from datetime import timedelta
from uuid import UUID

import pytest

from kirkit.core.clock import get_now
from kirkit.domain.sms import SmsStatus
from kirkit.features.messaging.sms_outbox import deliver_pending_sms
from kirkit.models.customer import Customer
from kirkit.models.order import Order
from tests.support.clients import register_business, update_business_row, update_row
from tests.support.messaging import get_credits, list_sms_results, run_sms_sweep, update_template
from tests.support.mutations import apply_mutations, build_mutation
from tests.support.orders import build_item, build_order_mutation, build_stage_mutation, create_customer, create_order

CREATION_SENT = ("orderCreated", "sent", None)


async def measure_item(client, order, index, width_cm=200):
    item_id = order["items"][index]["id"]
    await apply_mutations(
        client, build_mutation("item.update", id=item_id, orderId=order["id"], widthCm=width_cm, lengthCm=300)
    )


async def test_new_order_adds_two_credits_and_its_sms_uses_one(admin_client):
    await create_order(admin_client)

    history = (await admin_client.get_json("/sms/credits"))["items"]
    assert [(entry["reason"], entry["change"], entry["balanceAfter"]) for entry in history] == [
        ("message", -1, 1),
        ("orderAllowance", 2, 2),
    ]
    assert await get_credits(admin_client) == 1


async def test_creation_sms_is_in_the_business_language_with_the_tracking_link(admin_client, app, gateway):
    order = await create_order(await register_business(app, language="tr"))

    link = f"https://kirkit.test/public/track/{order['trackingToken']}"
    assert gateway.messages == [("+905320000001", f"Moda Halı Yıkama: 1 nolu siparişiniz alındı. {link}")]


async def test_replayed_order_creation_sends_one_sms(admin_client, gateway):
    mutation = build_order_mutation(await create_customer(admin_client))

    await asyncio.gather(*(apply_mutations(admin_client, mutation) for _ in range(4)))

    assert (len(gateway.messages), await get_credits(admin_client)) == (1, 1)


async def test_default_templates_use_exactly_the_allowance(admin_client):
    order = await create_order(admin_client, stage="delivered")

    assert await list_sms_results(admin_client, order) == [CREATION_SENT, ("delivered", "sent", None)]
    assert await get_credits(admin_client) == 0


async def test_disabled_template_sends_nothing(admin_client, gateway):
    await update_template(admin_client, "orderCreated", isEnabled=False)

    await create_order(admin_client)

    assert (gateway.messages, await get_credits(admin_client)) == ([], 2)


async def test_landline_gets_no_sms(admin_client):
    order = await create_order(admin_client, await create_customer(admin_client, phone="0216 330 00 01"))

    assert (order["smsLogs"], await get_credits(admin_client)) == ([], 2)


async def test_second_phone_is_used_when_the_first_is_a_landline(admin_client, gateway):
    customer = await create_customer(admin_client, phone="0216 330 00 01", secondPhone="0533 000 00 02")

    await create_order(admin_client, customer)

    assert [to for to, _ in gateway.messages] == ["+905330000002"]


async def test_opening_balance_gets_no_automatic_sms(admin_client):
    order = await create_order(admin_client, stage="distribution")
    await update_row(admin_client, Order, UUID(order["id"]), is_opening_balance=True)

    await apply_mutations(admin_client, build_stage_mutation(order, "distribution", "delivered"))

    assert await list_sms_results(admin_client, order) == [CREATION_SENT]


async def test_waiting_sms_of_an_erased_customer_is_not_sent(admin_client, adapters, gateway):
    adapters.job_queue.is_paused = True
    order = await create_order(admin_client)
    await update_row(admin_client, Customer, UUID(order["customerId"]), erased_at=get_now())

    await run_sms_sweep(admin_client)

    assert gateway.messages == []


async def test_missing_credits_fail_the_sms_and_not_the_move(admin_client):
    order = await create_order(admin_client, stage="distribution")
    await update_business_row(admin_client, sms_credits=0)

    await apply_mutations(admin_client, build_stage_mutation(order, "distribution", "delivered"))

    assert await list_sms_results(admin_client, order) == [CREATION_SENT, ("delivered", "failed", "noCredits")]


@pytest.mark.parametrize("result", [SmsStatus.FAILED, ConnectionError()])
async def test_failed_send_returns_its_credit_and_is_not_retried(admin_client, gateway, result):
    gateway.result = result
    order = await create_order(admin_client)

    await run_sms_sweep(admin_client)

    assert await list_sms_results(admin_client, order) == [("orderCreated", "failed", "gateway")]
    assert (len(gateway.messages), await get_credits(admin_client)) == (1, 2)


async def test_message_that_the_gateway_holds_is_paid_and_not_sent_again(admin_client, gateway):
    gateway.result = SmsStatus.QUEUED
    order = await create_order(admin_client)

    await run_sms_sweep(admin_client)

    assert await list_sms_results(admin_client, order) == [("orderCreated", "queued", None)]
    assert (len(gateway.messages), await get_credits(admin_client)) == (1, 1)


async def test_worker_that_stops_during_the_gateway_call_leaves_the_sms_failed(admin_client, adapters, gateway):
    adapters.job_queue.is_paused = True
    order = await create_order(admin_client)
    gateway.result = asyncio.CancelledError()
    with pytest.raises(asyncio.CancelledError):
        await deliver_pending_sms(admin_client.runtime)

    await run_sms_sweep(admin_client)

    assert await list_sms_results(admin_client, order) == [("orderCreated", "failed", "interrupted")]
    assert (len(gateway.messages), await get_credits(admin_client)) == (1, 2)


async def test_concurrent_workers_send_each_message_once(admin_client, adapters, gateway):
    adapters.job_queue.is_paused = True
    for _ in range(5):
        await create_order(admin_client)

    await asyncio.gather(*(deliver_pending_sms(admin_client.runtime) for _ in range(4)))

    assert (len(gateway.messages), len(set(gateway.messages))) == (5, 5)


async def test_out_for_delivery_sms_names_the_balance(admin_client, gateway):
    await update_template(admin_client, "outForDelivery", isEnabled=True, body="{name}, to pay: {balance}")
    await create_order(admin_client, stage="distribution", total="1250.50")

    await run_sms_sweep(admin_client)

    assert gateway.messages[-1][1] == "Ayşe, to pay: 1,250.50 TL"


async def test_stage_sms_is_dropped_when_the_order_has_moved_on(admin_client, gateway):
    await update_template(admin_client, "outForDelivery", isEnabled=True)
    await update_business_row(admin_client, sms_credits=10)
    order = await create_order(admin_client, stage="delivered")

    await run_sms_sweep(admin_client)

    assert (await list_sms_results(admin_client, order))[1] == ("outForDelivery", "failed", "outdated")
    assert (len(gateway.messages), await get_credits(admin_client)) == (2, 10)


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(119, 2), (121, 1)])
async def test_stage_sms_is_sent_only_within_two_hours_of_the_move(admin_client, gateway, age_minutes, expected_count):
    order = await create_order(admin_client, stage="distribution")
    moved_at = get_now() - timedelta(minutes=age_minutes)
    await apply_mutations(admin_client, build_stage_mutation(order, "distribution", "delivered", moved_at))

    await run_sms_sweep(admin_client)

    assert len(gateway.messages) == expected_count


async def test_sms_that_expired_during_an_outage_is_not_sent(admin_client, adapters, gateway):
    adapters.job_queue.is_paused = True
    await create_order(admin_client)

    await run_sms_sweep(admin_client, expires_at=get_now())

    assert (gateway.messages, await get_credits(admin_client)) == ([], 2)


async def test_moving_back_and_delivering_again_sends_nothing_more(admin_client):
    await update_business_row(admin_client, sms_credits=10)
    order = await create_order(admin_client, stage="delivered")
    await update_template(admin_client, "outForDelivery", isEnabled=True)

    await apply_mutations(
        admin_client,
        build_stage_mutation(order, "delivered", "distribution"),
        build_stage_mutation(order, "distribution", "delivered"),
    )

    assert await list_sms_results(admin_client, order) == [CREATION_SENT, ("delivered", "sent", None)]


async def test_price_sms_is_sent_once_when_the_last_item_is_measured(admin_client, gateway):
    await update_template(admin_client, "priceMeasured", isEnabled=True, body="{area}: {total}")
    items = [build_item(widthCm=None, lengthCm=None) for _ in range(2)]
    order = await create_order(admin_client, stage="washing", items=items)

    await measure_item(admin_client, order, 0)
    await measure_item(admin_client, order, 1)
    await measure_item(admin_client, order, 1, width_cm=210)

    assert [body for _, body in gateway.messages[1:]] == ["12.00 m2: 600.00 TL"]
