import asyncio
from datetime import timedelta

import pytest

from kirkit.core.clock import get_now
from kirkit.domain.permissions import Role
from kirkit.features.common.tokens import decode_token, encode_token
from kirkit.models.user import AuthSession, User
from tests.support.clients import PASSWORD, UserClient, update_row


async def refresh_tokens(client, tokens):
    return await client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


async def get_status(client, access_token):
    return (await client.get("/business", headers={"Authorization": f"Bearer {access_token}"})).status_code


def get_claims(client):
    return decode_token(client.runtime.settings, "access", client.tokens["accessToken"])


async def backdate_rotation(client):
    await update_row(client, AuthSession, get_claims(client).auth_session_id, rotated_at=get_now() - timedelta(hours=5))


@pytest.mark.parametrize("path", ["/business", "/price-items", "/orders", "/customers", "/sync/changes"])
async def test_request_without_a_token_is_401(anonymous_client, path):
    response = await anonymous_client.get(path)

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


async def test_expired_access_token_is_401(admin_client, settings):
    expired_token = encode_token(settings, "access", get_claims(admin_client), timedelta(seconds=-1))

    assert await get_status(admin_client, expired_token) == 401


async def test_refresh_token_is_not_an_access_token(admin_client):
    assert await get_status(admin_client, admin_client.tokens["refreshToken"]) == 401


async def test_refresh_returns_a_new_working_pair(admin_client):
    tokens = (await refresh_tokens(admin_client, admin_client.tokens)).json()

    assert tokens["refreshToken"] != admin_client.tokens["refreshToken"]
    assert await get_status(admin_client, tokens["accessToken"]) == 200


async def test_refresh_whose_response_was_lost_can_be_repeated_hours_later(admin_client):
    await refresh_tokens(admin_client, admin_client.tokens)
    await backdate_rotation(admin_client)

    tokens = (await refresh_tokens(admin_client, admin_client.tokens)).json()

    assert (await refresh_tokens(admin_client, tokens)).status_code == 200


async def test_five_concurrent_refreshes_sign_nobody_out(admin_client):
    responses = await asyncio.gather(*(refresh_tokens(admin_client, admin_client.tokens) for _ in range(5)))

    assert [await get_status(admin_client, response.json()["accessToken"]) for response in responses] == [200] * 5


async def test_reuse_after_a_further_rotation_revokes_the_sign_in(admin_client):
    second = (await refresh_tokens(admin_client, admin_client.tokens)).json()
    third = (await refresh_tokens(admin_client, second)).json()

    assert (await refresh_tokens(admin_client, admin_client.tokens)).status_code == 401
    assert (await refresh_tokens(admin_client, third)).status_code == 401
    assert await get_status(admin_client, third["accessToken"]) == 401


async def test_reuse_after_the_successor_was_received_revokes_the_sign_in(admin_client):
    second = (await refresh_tokens(admin_client, admin_client.tokens)).json()
    await get_status(admin_client, second["accessToken"])
    await backdate_rotation(admin_client)

    assert (await refresh_tokens(admin_client, admin_client.tokens)).status_code == 401
    assert await get_status(admin_client, second["accessToken"]) == 401


async def test_sign_out_revokes_only_that_device(app, admin_client):
    other_device = await UserClient(app).authenticate(
        "/auth/login", {"email": admin_client.email, "password": PASSWORD}
    )

    await admin_client.post("/auth/logout", json={"refreshToken": admin_client.tokens["refreshToken"]})

    assert [(await client.get("/business")).status_code for client in (admin_client, other_device)] == [401, 200]


async def test_deactivation_ends_both_tokens_at_once(field_client):
    await update_row(field_client, User, field_client.actor.user_id, active=False)

    assert (await field_client.get("/orders")).status_code == 401
    assert (await refresh_tokens(field_client, field_client.tokens)).status_code == 401


async def test_role_change_applies_to_an_existing_token(admin_client):
    await update_row(admin_client, User, admin_client.actor.user_id, role=Role.PLANT)

    assert (await admin_client.patch("/business", json={"name": "Yeni"})).status_code == 403
