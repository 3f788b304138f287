from datetime import datetime, timedelta

import pytest

from kirkit.core.clock import get_now
from kirkit.models.user import User
from tests.support.clients import PASSWORD, build_registration, register_business, update_row
from tests.support.mutations import build_id


async def sign_in(client, email, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def test_new_business_has_a_14_day_trial_and_no_allowance(admin_client):
    business = await admin_client.get_json("/business")

    assert (business["plan"], business["smsCredits"], business["storageQuotaMb"]) == ("trial", 0, 0)
    assert round((datetime.fromisoformat(business["trialEndsAt"]) - get_now()) / timedelta(days=1)) == 14


async def test_registering_user_is_the_administrator(admin_client):
    assert admin_client.tokens["user"]["role"] == "admin"


async def test_email_is_taken_in_any_letter_case(admin_client, anonymous_client):
    response = await anonymous_client.post("/auth/register", json=build_registration(email=admin_client.email.upper()))

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


async def test_retried_registration_signs_in_to_the_same_business(app):
    registration = build_registration(businessId=build_id())

    first, second = [await register_business(app, **registration) for _ in range(2)]

    assert second.user_id == first.user_id


async def test_registration_cannot_join_an_existing_business(admin_client, anonymous_client):
    response = await anonymous_client.post(
        "/auth/register", json=build_registration(businessId=admin_client.business_id)
    )

    assert response.json()["code"] == "already_exists"


@pytest.mark.parametrize(("password", "cause"), [("short", "at least 8"), ("ş" * 37, "at most 72 bytes")])
async def test_unusable_password_is_refused_with_its_cause(anonymous_client, password, cause):
    response = await anonymous_client.post("/auth/register", json=build_registration(password=password))

    assert response.status_code == 422
    assert cause in response.json()["message"]


async def test_sign_in_ignores_spaces_and_capitals_in_the_email(admin_client):
    assert (await sign_in(admin_client, f" {admin_client.email.upper()} ")).status_code == 200


async def test_wrong_password_and_unknown_email_get_the_same_answer(admin_client):
    wrong_password = await sign_in(admin_client, admin_client.email, "wrong password")
    unknown_email = await sign_in(admin_client, "nobody@example.com")

    assert (wrong_password.status_code, wrong_password.json()["code"]) == (401, "invalid_credentials")
    assert unknown_email.json() == wrong_password.json()


async def test_deactivated_user_cannot_sign_in(field_client):
    await update_row(field_client, User, field_client.actor.user_id, active=False)

    assert (await sign_in(field_client, field_client.email)).json()["code"] == "account_disabled"


async def test_auth_uid_is_the_id_of_the_user(admin_client):
    user = admin_client.tokens["user"]

    assert user["authUid"] == user["id"]
