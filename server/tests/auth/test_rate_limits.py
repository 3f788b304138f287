import asyncio
from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import func, select

from kirkit.application import create_app
from kirkit.core.clock import get_now
from kirkit.features.auth import cleanup, rate_limits
from kirkit.features.auth.rate_limits import RateLimit
from kirkit.models.credentials import Invitation, PasswordReset, RateLimitCounter
from kirkit.models.user import AuthSession
from tests.support.clients import PASSWORD, build_email, build_registration
from tests.support.staff import build_visitor, create_invitation, get_error, request_reset_code


@pytest.fixture
def visitor(app):
    return build_visitor(app)


def sign_in(visitor, email, password=PASSWORD):
    return visitor.post("/auth/login", json={"email": email, "password": password})


async def guess_passwords(visitor, email, guess_count=10):
    responses = await asyncio.gather(*(sign_in(visitor, email, "a wrong guess") for _ in range(guess_count)))
    return Counter(response.status_code for response in responses)


async def test_concurrent_guesses_stop_at_ten(visitor, admin_client):
    assert await guess_passwords(visitor, admin_client.email, 14) == {401: 10, 429: 4}


async def test_unknown_address_is_limited_like_a_known_one(visitor):
    assert await guess_passwords(visitor, build_email(), 11) == {401: 10, 429: 1}


async def test_limit_holds_in_another_process(app, settings, adapters, admin_client):
    await guess_passwords(build_visitor(app, "198.51.100.7"), admin_client.email)
    other_app = create_app(settings, adapters)

    async with other_app.router.lifespan_context(other_app):
        response = await sign_in(build_visitor(other_app, "198.51.100.7"), admin_client.email)

    assert get_error(response) == (429, "too_many_attempts")


async def test_limit_ends_after_15_minutes(visitor, admin_client, monkeypatch):
    await guess_passwords(visitor, admin_client.email)
    monkeypatch.setattr(rate_limits, "get_now", lambda: get_now() + timedelta(minutes=15))

    assert (await sign_in(visitor, admin_client.email)).status_code == 200


async def test_successful_sign_ins_are_not_counted(visitor, admin_client):
    assert [(await sign_in(visitor, admin_client.email)).status_code for _ in range(12)] == [200] * 12


async def test_colleague_at_the_same_address_is_not_locked_out(visitor, admin_client, field_client):
    await guess_passwords(visitor, field_client.email, 12)

    assert (await sign_in(visitor, admin_client.email)).status_code == 200


async def test_guesses_from_one_address_do_not_lock_the_owner_out(app, visitor, admin_client):
    await guess_passwords(visitor, admin_client.email, 55)

    assert (await sign_in(build_visitor(app), admin_client.email)).status_code == 200


async def test_guesses_from_many_addresses_stop_at_fifty(app, admin_client):
    for _ in range(5):
        await guess_passwords(build_visitor(app), admin_client.email)

    assert await guess_passwords(build_visitor(app), admin_client.email, 1) == {429: 1}


async def test_addresses_of_one_ipv6_network_share_a_limit(app, admin_client):
    await guess_passwords(build_visitor(app, "2001:db8:0:1::1"), admin_client.email)

    assert await guess_passwords(build_visitor(app, "2001:db8:0:1::2"), admin_client.email, 1) == {429: 1}


async def test_registration_gives_no_further_guesses(visitor, admin_client):
    await guess_passwords(visitor, admin_client.email)

    registration = build_registration(email=admin_client.email, businessId=admin_client.business_id)

    assert (await visitor.post("/auth/register", json=registration)).status_code == 429


async def test_guessed_invitation_codes_are_limited_by_address(visitor, monkeypatch):
    monkeypatch.setattr(rate_limits, "FAILURES_BY_ADDRESS", RateLimit("failures per client address", 2))

    responses = [await visitor.post("/invitations/preview", json={"code": f"AAAAA-AAAA{n}"}) for n in range(3)]

    assert [response.status_code for response in responses] == [400, 400, 429]


async def test_guessed_reset_codes_stop_at_ten(visitor, admin_client):
    body = {"email": admin_client.email, "code": "AAAAA-AAAAA", "password": "new password"}

    responses = [await visitor.post("/auth/password-reset/confirm", json=body) for _ in range(11)]

    assert [response.status_code for response in responses] == [400] * 10 + [429]


async def test_one_address_gets_five_reset_emails_an_hour(app):
    body = {"email": build_email()}

    responses = [await build_visitor(app).post("/auth/password-reset", json=body) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


@pytest.mark.parametrize(
    ("elapsed", "expected"),
    [(timedelta(0), [1, 1, 1, True]), (timedelta(days=8), [0, 0, 1, False]), (timedelta(days=181), [0, 0, 0, False])],
)
async def test_clean_up_deletes_only_what_has_expired(runtime, admin_client, monkeypatch, elapsed, expected):
    await create_invitation(admin_client)
    await request_reset_code(admin_client)
    monkeypatch.setattr(cleanup, "get_now", lambda: get_now() + elapsed)

    await cleanup.delete_expired_credentials(runtime)

    async with runtime.database.open_snapshot() as session:
        row_counts = [
            await session.scalar(select(func.count()).where(model.business_id == admin_client.actor.business_id))
            for model in (Invitation, PasswordReset, AuthSession)
        ]
        has_counters = await session.scalar(select(select(RateLimitCounter).exists()))
    assert [*row_counts, has_counters] == expected
