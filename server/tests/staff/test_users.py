import asyncio
from datetime import timedelta

import pytest

from kirkit.core.clock import get_now
from tests.support.clients import PASSWORD, add_staff_client, update_business_row
from tests.support.mutations import pull_changes
from tests.support.orders import create_order
from tests.support.staff import create_invitation, get_error


def update_user(client, user_client, **changes):
    return client.patch(f"/users/{user_client.user_id}", json=changes)


async def test_role_change_applies_to_the_next_request(admin_client, callcenter_client):
    order = await create_order(admin_client)

    await update_user(admin_client, callcenter_client, role="field")

    assert (await callcenter_client.get(f"/orders/{order['id']}")).status_code == 404


async def test_deactivation_applies_to_the_next_request(admin_client, field_client):
    await update_user(admin_client, field_client, active=False)

    assert get_error(await field_client.get("/business")) == (401, "not_authenticated")


async def test_reactivated_user_must_sign_in_again(admin_client, field_client):
    await update_user(admin_client, field_client, active=False)
    await update_user(admin_client, field_client, active=True)

    old_token_response = await field_client.get("/business")
    sign_in_response = await field_client.post("/auth/login", json={"email": field_client.email, "password": PASSWORD})

    assert (old_token_response.status_code, sign_in_response.status_code) == (401, 200)


@pytest.mark.parametrize("changes", [{"role": "accounting"}, {"active": False}])
async def test_last_administrator_cannot_be_removed(admin_client, other_business_client, changes):
    assert get_error(await update_user(admin_client, admin_client, **changes)) == (409, "last_administrator")


async def test_two_administrators_cannot_remove_each_other_at_once(admin_client):
    second_admin = await add_staff_client(admin_client, "admin")

    await asyncio.gather(
        update_user(admin_client, second_admin, role="plant"), update_user(second_admin, admin_client, role="plant")
    )

    assert sorted(user["role"] for user in (await pull_changes(admin_client))["users"]) == ["admin", "plant"]


async def test_removing_an_administrator_revokes_the_codes_that_they_have_seen(admin_client):
    second_admin = await add_staff_client(admin_client, "admin")
    await create_invitation(second_admin, role="admin")

    await update_user(admin_client, second_admin, active=False)

    assert (await admin_client.get_json("/invitations"))["items"] == []


@pytest.mark.parametrize(("changes", "expected"), [({"active": False}, 200), ({"role": "plant"}, 402)])
async def test_read_only_business_can_only_deactivate(admin_client, field_client, changes, expected):
    await update_business_row(admin_client, trial_ends_at=get_now() - timedelta(days=1))

    assert (await update_user(admin_client, field_client, **changes)).status_code == expected


async def test_new_name_reaches_other_devices(admin_client, field_client):
    cursor = (await pull_changes(admin_client))["cursor"]

    await field_client.patch("/profile", json={"displayName": "Hasan Usta"})

    assert [user["displayName"] for user in (await pull_changes(admin_client, cursor))["users"]] == ["Hasan Usta"]


async def test_profile_cannot_change_the_role(field_client):
    response = await field_client.patch("/profile", json={"displayName": "Hasan", "role": "admin"})

    assert get_error(response) == (422, "invalid_data")
