from datetime import date
from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from kirkit.domain.languages import Language
from kirkit.domain.sms import count_credits
from kirkit.domain.sms_templates import DEFAULT_BODIES, OrderSmsData, Placeholder, build_placeholder_values, render_body
from tests.support.messaging import update_template

LONG_SMS_DATA = OrderSmsData(
    first_name="Abdurrahman",
    business_name="Ş" * 120,
    number=200_000,
    due_date=date(2027, 1, 7),
    area_m2=Decimal("1234.5"),
    total=Decimal("1234567.89"),
    balance=Decimal("1234567.89"),
    customer_balance=Decimal("1234567.89"),
    tracking_url="https://takip.moda-hali-yikama.example.com/public/track/" + "x" * 22,
)


@pytest.mark.parametrize("language", Language)
@pytest.mark.parametrize("template_type", DEFAULT_BODIES)
def test_default_text_fits_one_credit(template_type, language):
    values = build_placeholder_values(LONG_SMS_DATA, language)

    assert count_credits(render_body(DEFAULT_BODIES[template_type][language], values)) == 1


def test_turkish_values_use_turkish_separators():
    values = build_placeholder_values(LONG_SMS_DATA, Language.TR)

    assert render_body("{tarih} {alan} {total}", values) == "07.01.2027 1.234,50 m2 1.234.567,89 TL"


@given(st.text() | st.sampled_from(["{link}", "\\1", "{0.__class__}"]))
def test_value_is_inserted_as_text(value):
    assert render_body("<{name}>", {Placeholder.NAME: value}) == f"<{value}>"


@pytest.mark.parametrize(
    ("template_type", "fields", "expected_text"),
    [
        ("delivered", {"body": "Hello {surname}"}, "{surname}"),
        ("delivered", {"body": "{link}" * 10}, "the limit is 480"),
        ("paymentReminder", {"isEnabled": True}, "never sent automatically"),
    ],
)
async def test_unusable_template_is_refused_with_its_cause(admin_client, template_type, fields, expected_text):
    response = await admin_client.patch(f"/sms/templates/{template_type}", json=fields)

    assert response.status_code == 422
    assert expected_text in response.json()["message"]


async def test_switch_keeps_the_edited_text(admin_client):
    await update_template(admin_client, "delivered", body="Teşekkürler {ad}")

    template = await update_template(admin_client, "delivered", isEnabled=False)

    assert (template["isEnabled"], template["body"]) == (False, "Teşekkürler {ad}")


async def test_restored_default_follows_the_business_language(admin_client):
    edited_template = await update_template(admin_client, "orderCreated", body="Thanks")
    await update_template(admin_client, "orderCreated", body=edited_template["defaultBody"])

    await admin_client.patch("/business", json={"language": "tr"})

    template = (await admin_client.get_json("/sms/settings"))["templates"][0]
    assert template["body"] == "{firma}: {no} nolu siparişiniz alındı. {link}"
