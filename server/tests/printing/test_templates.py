import pytest

from tests.support.mutations import pull_changes

SETTINGS = {"paperMm": 80, "fields": ["logo", "customerName"], "footerText": "Teşekkürler"}


async def test_saved_template_reaches_a_field_device(admin_client, field_client):
    cursor = (await pull_changes(field_client))["cursor"]

    await admin_client.put("/templates/label", json=SETTINGS)

    [template] = (await pull_changes(field_client, cursor))["templates"]
    assert (template["type"], template["paperMm"], template["fields"], template["footerText"]) == (
        "label",
        80,
        ["logo", "customerName"],
        "Teşekkürler",
    )


async def test_saving_again_replaces_only_the_template_of_that_type(admin_client):
    await admin_client.put("/templates/label", json=SETTINGS)
    await admin_client.put("/templates/receipt", json=SETTINGS)

    await admin_client.put("/templates/label", json=SETTINGS | {"paperMm": 58})

    templates = (await pull_changes(admin_client))["templates"]
    assert sorted((template["type"], template["paperMm"]) for template in templates) == [("label", 58), ("receipt", 80)]


async def test_another_business_does_not_receive_the_template(admin_client, other_business_client):
    await admin_client.put("/templates/label", json=SETTINGS)

    assert (await pull_changes(other_business_client))["templates"] == []


async def test_only_an_administrator_saves_a_template(callcenter_client):
    assert (await callcenter_client.put("/templates/label", json=SETTINGS)).status_code == 403


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [
        ({"paperMm": 110}, "58 or 80"),
        ({"fields": ["price"]}, "fields.0"),
        ({"fields": ["payments"]}, "must not include payments"),
        ({"footerText": "x" * 121}, "at most 120 characters"),
    ],
)
async def test_invalid_template_is_refused_with_its_cause(admin_client, changes, expected_message):
    response = await admin_client.put("/templates/label", json=SETTINGS | changes)

    assert response.status_code == 422
    assert expected_message in response.json()["message"]
