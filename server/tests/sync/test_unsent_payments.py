import asyncio

import pytest

from tests.support.accounts import pick_fields
from tests.support.clients import set_user_active
from tests.support.mutations import apply_mutations, build_sync_request, get_rejection_code
from tests.support.orders import build_payment_mutation, build_stage_mutation, create_order, get_order


@pytest.fixture
async def order(admin_client, field_client):
    return await create_order(admin_client, driverId=field_client.user_id)


def post_unsent_payments(client, *mutations):
    body = build_sync_request(mutations) | {"refreshToken": client.tokens["refreshToken"]}
    return client.post("/sync/unsent-payments", json=body)


async def list_rejected_payments(admin_client):
    return (await admin_client.get_json("/rejected-payments"))["items"]


async def test_payments_of_a_deactivated_user_reach_accounting(admin_client, field_client, order):
    await set_user_active(admin_client, field_client, False)

    await post_unsent_payments(field_client, build_payment_mutation(order, "100"), build_payment_mutation(order, "50"))

    assert sorted(pick_fields(await list_rejected_payments(admin_client), "amount", "errorCode", "byUserId")) == [
        ("100.00", "account_disabled", field_client.user_id),
        ("50.00", "account_disabled", field_client.user_id),
    ]


async def test_request_changes_no_order_and_returns_no_data(admin_client, field_client, order):
    await set_user_active(admin_client, field_client, False)

    response = await post_unsent_payments(
        field_client, build_payment_mutation(order, "100"), build_stage_mutation(order, "pickup", "washing")
    )

    assert (response.status_code, response.text) == (204, "")
    assert pick_fields([await get_order(admin_client, order["id"])], "stage", "paid") == [("pickup", "0.00")]


async def test_token_is_accepted_once(admin_client, field_client, order):
    await set_user_active(admin_client, field_client, False)

    responses = await asyncio.gather(
        *(post_unsent_payments(field_client, build_payment_mutation(order, "100")) for _ in range(2))
    )

    assert sorted(response.status_code for response in responses) == [204, 401]


async def test_token_of_an_active_user_is_refused(field_client, order):
    assert (await post_unsent_payments(field_client, build_payment_mutation(order, "100"))).status_code == 401


async def test_replaced_token_is_refused(admin_client, field_client, order):
    tokens = field_client.tokens
    for _ in range(2):
        tokens = (await field_client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})).json()
    await set_user_active(admin_client, field_client, False)

    assert (await post_unsent_payments(field_client, build_payment_mutation(order, "100"))).status_code == 401


async def test_payment_whose_response_was_lost_is_not_stored_again(admin_client, field_client, order):
    payment = build_payment_mutation(order, "100")
    await apply_mutations(field_client, payment)
    await set_user_active(admin_client, field_client, False)

    response = await post_unsent_payments(field_client, payment)

    assert (response.status_code, await list_rejected_payments(admin_client)) == (204, [])


async def test_payment_is_not_applied_again_after_reactivation(admin_client, field_client, order):
    payment = build_payment_mutation(order, "100")
    await set_user_active(admin_client, field_client, False)
    await post_unsent_payments(field_client, payment)
    await set_user_active(admin_client, field_client, True)
    await field_client.sign_in()

    assert await get_rejection_code(field_client, payment) == "account_disabled"
