import asyncio
from dataclasses import replace

import pytest

from kirkit.domain.sms import SmsStatus
from kirkit.features.common.writes import open_write
from kirkit.features.messaging.credits import add_sms_credits
from tests.support.clients import update_business_row
from tests.support.messaging import get_credits, list_sms_results, post_sms, update_template
from tests.support.mutations import build_id, pull_changes
from tests.support.orders import build_item, create_customer, create_order, get_order


@pytest.fixture
async def order(admin_client):
    """An order with an empty log, in a business with 2 credits."""
    await update_template(admin_client, "orderCreated", isEnabled=False)
    return await create_order(admin_client)


@pytest.fixture
async def failed_sms(admin_client, order, gateway):
    gateway.result = SmsStatus.FAILED
    message = (await post_sms(admin_client, order)).json()
    gateway.result = SmsStatus.SENT
    return message


async def test_text_is_sent_as_typed(accounting_client, order, gateway):
    await post_sms(accounting_client, order, "Şoför {name} 14:00'te & yolda")

    assert gateway.messages == [("+905320000001", "Şoför {name} 14:00'te & yolda")]


@pytest.mark.parametrize(("length", "expected_credits"), [(160, 1), (161, 0), (320, 0)])
async def test_each_160_characters_use_a_credit(admin_client, order, length, expected_credits):
    await post_sms(admin_client, order, "ş" * length)

    assert await get_credits(admin_client) == expected_credits


@pytest.mark.parametrize("body", [" ", "a" * 481, "a\x00"])
async def test_empty_oversized_or_unstorable_text_is_refused(admin_client, order, body):
    assert (await post_sms(admin_client, order, body)).json()["code"] == "invalid_data"


async def test_no_credits_blocks_the_send(admin_client, order, gateway):
    await update_business_row(admin_client, sms_credits=0)

    error = (await post_sms(admin_client, order)).json()

    assert (error["code"], error["message"][:14], gateway.messages) == ("no_sms_credits", "No SMS credits", [])


async def test_concurrent_sends_never_take_credits_below_zero(admin_client, order, gateway):
    await update_business_row(admin_client, sms_credits=3)

    responses = await asyncio.gather(*(post_sms(admin_client, order) for _ in range(12)))

    assert sorted(response.status_code for response in responses) == [200] * 3 + [409] * 9
    assert (len(gateway.messages), await get_credits(admin_client)) == (3, 0)


async def test_repeated_request_sends_once(admin_client, order, gateway):
    sms_id = build_id()

    responses = await asyncio.gather(*(post_sms(admin_client, order, id=sms_id) for _ in range(3)))

    assert [response.status_code for response in responses] == [200, 200, 200]
    assert (len(gateway.messages), await get_credits(admin_client)) == (1, 1)


async def test_landline_is_refused(admin_client):
    order = await create_order(admin_client, await create_customer(admin_client, phone="0216 330 00 01"))

    assert (await post_sms(admin_client, order)).json()["code"] == "no_mobile_number"


async def test_two_people_who_resend_together_send_one_message(admin_client, callcenter_client, order, failed_sms):
    path = f"/sms/{failed_sms['id']}/resend"

    await asyncio.gather(admin_client.post(path), callcenter_client.post(path))

    logs = (await get_order(admin_client, order["id"]))["smsLogs"]
    assert [(log["status"], log["isResent"]) for log in logs] == [("failed", True), ("sent", False)]


async def test_resend_without_credits_can_be_tried_again_later(admin_client, order, failed_sms):
    await update_business_row(admin_client, sms_credits=0)

    response = await admin_client.post(f"/sms/{failed_sms['id']}/resend")

    assert response.json()["code"] == "no_sms_credits"
    assert (await get_order(admin_client, order["id"]))["smsLogs"][0]["isResent"] is False


async def test_sent_message_cannot_be_resent(admin_client, order):
    message = (await post_sms(admin_client, order)).json()

    assert (await admin_client.post(f"/sms/{message['id']}/resend")).status_code == 422


async def test_devices_pull_the_result_of_a_send(admin_client, order):
    cursor = (await pull_changes(admin_client))["cursor"]

    await post_sms(admin_client, order)

    assert (await pull_changes(admin_client, cursor))["orders"][0]["smsLogs"][0]["status"] == "sent"


async def test_drafts_offer_no_price_before_every_item_is_measured(admin_client):
    order = await create_order(admin_client, items=[build_item(), build_item(widthCm=None, lengthCm=None)])

    options = await admin_client.get_json(f"/orders/{order['id']}/sms-options")

    assert [draft["type"] for draft in options["drafts"]] == ["orderCreated", "paymentReminder"]


async def test_reminder_names_the_debt_of_all_orders(admin_client):
    await update_template(admin_client, "paymentReminder", body="{balance} of {debt}")
    customer = await create_customer(admin_client)
    await create_order(admin_client, customer, total="100.00")
    order = await create_order(admin_client, customer, total="250.00")

    options = await admin_client.get_json(f"/orders/{order['id']}/sms-options")

    assert options["drafts"][-1] == {"type": "paymentReminder", "body": "250.00 TL of 350.00 TL"}


async def test_credit_history_pages_from_the_newest_entry(admin_client):
    async with open_write(admin_client.runtime, admin_client.actor) as context:
        for _ in range(52):
            add_sms_credits(context.session, context.business, 10)

    first_page = await admin_client.get_json("/sms/credits")
    last_page = await admin_client.get_json("/sms/credits", cursor=first_page["nextCursor"])

    assert [entry["balanceAfter"] for entry in first_page["items"] + last_page["items"]] == list(range(520, 0, -10))
    assert last_page["nextCursor"] is None


class TestWithoutGateway:
    @pytest.fixture
    def adapters(self, adapters):
        return replace(adapters, sms_sender=None)

    async def test_settings_say_so(self, admin_client):
        assert (await admin_client.get_json("/sms/settings"))["isGatewayConfigured"] is False

    async def test_nothing_is_logged_and_no_credit_is_taken(self, admin_client):
        order = await create_order(admin_client)

        response = await post_sms(admin_client, order)

        assert response.json()["code"] == "sms_not_configured"
        assert (await list_sms_results(admin_client, order), await get_credits(admin_client)) == ([], 2)
