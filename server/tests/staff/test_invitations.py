import asyncio
from datetime import timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from kirkit.core.clock import get_now
from kirkit.domain.codes import encode_code, normalize_code
from kirkit.models.credentials import Invitation
from tests.support.clients import build_email, register_business, update_row
from tests.support.mutations import pull_changes
from tests.support.staff import (
    build_acceptance,
    build_invitation,
    build_visitor,
    create_invitation,
    disable_email,
    get_error,
    list_emails,
)


@pytest.fixture
async def invitation(admin_client):
    return await create_invitation(admin_client, role="plant")


def accept_invitation(app, invitation, **fields):
    return build_visitor(app).post("/invitations/accept", json=build_acceptance(invitation, **fields))


async def test_invited_address_receives_the_code(admin_client, invitation):
    [email] = list_emails(admin_client, invitation["email"])

    assert email.subject == "Join Moda Halı Yıkama on Kirkit"
    assert f"\n{invitation['code']}\n" in email.body


async def test_invitation_is_written_in_the_language_of_the_business(app):
    admin_client = await register_business(app, language="tr")

    invitation = await create_invitation(admin_client)

    assert "Göreviniz: Saha personeli." in list_emails(admin_client, invitation["email"])[0].body


async def test_invitation_says_when_no_email_was_sent(app, admin_client):
    disable_email(app)

    assert (await create_invitation(admin_client))["isEmailed"] is False


async def test_retried_invitation_has_one_code_and_one_email(admin_client):
    body = build_invitation()

    first, second = [(await admin_client.post("/invitations", json=body)).json() for _ in range(2)]

    assert first["code"] == second["code"]
    assert len(list_emails(admin_client, body["email"])) == 1


async def test_address_with_an_account_cannot_be_invited(admin_client, field_client):
    response = await admin_client.post("/invitations", json=build_invitation(email=field_client.email.upper()))

    assert get_error(response) == (409, "email_taken")


async def test_preview_names_the_business_and_the_role(app, invitation):
    response = await build_visitor(app).post("/invitations/preview", json={"code": invitation["code"]})

    assert response.json() == {"businessName": "Moda Halı Yıkama", "email": invitation["email"], "role": "plant"}


async def test_accepting_signs_in_with_the_invited_role(app, admin_client, invitation):
    user = (await accept_invitation(app, invitation, role="admin")).json()["user"]

    assert (user["businessId"], user["email"], user["role"]) == (admin_client.business_id, invitation["email"], "plant")


async def test_accepted_invitation_becomes_a_synced_user(app, admin_client, invitation):
    cursor = (await pull_changes(admin_client))["cursor"]

    await accept_invitation(app, invitation)

    assert [user["displayName"] for user in (await pull_changes(admin_client, cursor))["users"]] == ["Emre Çelik"]
    assert (await admin_client.get_json("/invitations"))["items"] == []


@given(st.binary(min_size=10, max_size=10))
def test_code_typed_with_look_alikes_and_spaces_is_the_same_code(random_bytes):
    code = encode_code(random_bytes)
    typed_code = " ".join(code.lower().replace("0", "o").replace("1", "ı").replace("-", ""))

    assert normalize_code(typed_code) == code.replace("-", "")


async def test_concurrent_uses_of_a_code_admit_one_person(app, invitation):
    responses = await asyncio.gather(*(accept_invitation(app, invitation, password=f"password {n}") for n in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


async def test_retried_acceptance_signs_in_as_the_same_user(app, invitation):
    first, second = [(await accept_invitation(app, invitation)).json() for _ in range(2)]

    assert first["user"] == second["user"]


async def test_expired_code_is_refused(app, admin_client, invitation):
    await update_row(admin_client, Invitation, invitation["id"], expires_at=get_now() - timedelta(seconds=1))

    assert get_error(await accept_invitation(app, invitation)) == (400, "invalid_code")


async def test_revoked_code_is_refused(app, admin_client, invitation):
    await admin_client.delete(f"/invitations/{invitation['id']}")

    assert get_error(await accept_invitation(app, invitation)) == (400, "invalid_code")


async def test_revoking_an_accepted_invitation_says_so(app, admin_client, invitation):
    await accept_invitation(app, invitation)

    assert get_error(await admin_client.delete(f"/invitations/{invitation['id']}")) == (409, "invitation_accepted")


async def test_new_invitation_replaces_the_earlier_code(app, admin_client, invitation):
    await create_invitation(admin_client, email=invitation["email"])

    assert get_error(await accept_invitation(app, invitation)) == (400, "invalid_code")


async def test_address_that_registered_meanwhile_cannot_accept(app, admin_client):
    email = build_email()
    invitation = await create_invitation(admin_client, email=email)
    await register_business(app, email=email)

    assert get_error(await accept_invitation(app, invitation)) == (409, "email_taken")


async def test_list_holds_no_invitation_of_another_business(other_business_client, invitation):
    assert (await other_business_client.get_json("/invitations"))["items"] == []
