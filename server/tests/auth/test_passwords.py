from datetime import timedelta

from kirkit.core.clock import get_now
from kirkit.features.passwords import service
from tests.support.clients import PASSWORD, UserClient, build_email
from tests.support.staff import build_visitor, disable_email, get_error, list_emails, request_reset_code

NEW_PASSWORD = "yeni şifre 2027"


def reset_password(client, code, password=NEW_PASSWORD):
    body = {"email": client.email, "code": code, "password": password}
    return build_visitor(client.app).post("/auth/password-reset/confirm", json=body)


def change_password(client, current_password=PASSWORD):
    return client.put("/auth/password", json={"currentPassword": current_password, "newPassword": NEW_PASSWORD})


async def list_valid_passwords(client):
    visitor = build_visitor(client.app)
    return [
        password
        for password in (PASSWORD, NEW_PASSWORD)
        if (await visitor.post("/auth/login", json={"email": client.email, "password": password})).is_success
    ]


async def test_reset_replaces_the_password(field_client):
    await reset_password(field_client, await request_reset_code(field_client))

    assert await list_valid_passwords(field_client) == [NEW_PASSWORD]


async def test_reset_signs_every_device_out(field_client):
    await reset_password(field_client, await request_reset_code(field_client))

    assert (await field_client.get("/business")).status_code == 401


async def test_reset_request_does_not_reveal_which_addresses_exist(app, admin_client):
    emails = (admin_client.email, build_email())

    responses = [await build_visitor(app).post("/auth/password-reset", json={"email": email}) for email in emails]

    assert [(response.status_code, response.text) for response in responses] == [(204, "")] * 2
    assert [len(list_emails(admin_client, email)) for email in emails] == [1, 0]


async def test_reset_request_says_when_email_is_not_configured(app):
    disable_email(app)

    response = await build_visitor(app).post("/auth/password-reset", json={"email": build_email()})

    assert get_error(response) == (409, "email_not_configured")


async def test_reset_uses_up_every_code(field_client):
    codes = [await request_reset_code(field_client) for _ in range(2)]
    await reset_password(field_client, codes[0])

    responses = [await reset_password(field_client, code, "another password") for code in codes]

    assert [get_error(response) for response in responses] == [(400, "invalid_code")] * 2


async def test_retried_reset_signs_in(field_client):
    code = await request_reset_code(field_client)

    assert [(await reset_password(field_client, code)).status_code for _ in range(2)] == [200, 200]


async def test_code_of_another_user_is_refused(admin_client, field_client):
    code = await request_reset_code(field_client)

    assert get_error(await reset_password(admin_client, code)) == (400, "invalid_code")


async def test_code_expires_after_30_minutes(field_client, monkeypatch):
    code = await request_reset_code(field_client)
    monkeypatch.setattr(service, "get_now", lambda: get_now() + timedelta(minutes=30))

    assert get_error(await reset_password(field_client, code)) == (400, "invalid_code")


async def test_change_replaces_the_password(field_client):
    await change_password(field_client)

    assert await list_valid_passwords(field_client) == [NEW_PASSWORD]


async def test_change_signs_only_the_other_devices_out(app, field_client):
    other_device = await UserClient(app).authenticate(
        "/auth/login", {"email": field_client.email, "password": PASSWORD}
    )

    await change_password(field_client)

    assert [(await client.get("/business")).status_code for client in (field_client, other_device)] == [200, 401]


async def test_change_needs_the_current_password(field_client):
    assert get_error(await change_password(field_client, "a wrong guess")) == (403, "wrong_password")


async def test_retried_change_succeeds(field_client):
    assert [(await change_password(field_client)).status_code for _ in range(2)] == [204, 204]
