"""Each text that reaches the tracking page, a receipt, an SMS or an e-mail is refused or stays text."""

import json

import pytest

from kirkit.adapters.email_sender import build_email_message
from tests.support.clients import build_email, build_registration, register_business
from tests.support.mutations import build_id, build_mutation, build_sync_request
from tests.support.orders import (
    build_address,
    build_customer_mutation,
    build_discount_mutation,
    build_item,
    build_order_mutation,
    build_payment_mutation,
    create_customer,
    create_order,
)

MARKUP = "<script>alert(1)</script>\"'&{{7*7}}{name}%s"
# Inserted into the encoded body, because no JSON encoder writes all of them.
PLACEHOLDER = "@value@"
INVALID_TEXTS = {
    "NUL": r'"a\u0000b"',
    "lone high surrogate": r'"a\ud800b"',
    "lone low surrogate": r'"a\udfffb"',
    "too long": json.dumps("a" * 2001),
    "huge integer": "9" * 400,
    "deep nesting": "[" * 200 + "]" * 200,
}
INVALID_NUMBERS = ["9" * 400, "-" + "9" * 400, "1e308", "1e999", "NaN", "-Infinity", '"1e30"', '"NaN"']


def build_text_requests():
    template = {"paperMm": 58, "fields": [], "footerText": PLACEHOLDER}
    price_item = {"id": build_id(), "module": "carpet", "kind": PLACEHOLDER, "pricing": "perM2", "unitPrice": "5"}
    return {
        "business name at registration": ("POST", "/auth/register", build_registration(businessName=PLACEHOLDER)),
        "display name at registration": ("POST", "/auth/register", build_registration(displayName=PLACEHOLDER)),
        "business name": ("PATCH", "/business", {"name": PLACEHOLDER}),
        "business address": ("PATCH", "/business", {"addressText": PLACEHOLDER}),
        "receipt footer": ("PUT", "/templates/receipt", template),
        "price item": ("POST", "/price-items", price_item),
        "SMS template": ("PATCH", "/sms/templates/delivered", {"body": PLACEHOLDER}),
    }


def build_text_mutations(customer, order):
    def build_address_mutation(name):
        return build_customer_mutation(addresses=[build_address(**{name: PLACEHOLDER})])

    def build_item_mutation(name):
        return build_order_mutation(customer, items=[build_item(**{name: PLACEHOLDER})])

    return {
        "customer name": build_customer_mutation(name=PLACEHOLDER),
        "customer notes": build_customer_mutation(notes=PLACEHOLDER),
        "edited customer name": build_mutation("customer.update", id=customer["id"], name=PLACEHOLDER),
        **{
            f"address {name}": build_address_mutation(name) for name in ("label", "text", "neighbourhood", "directions")
        },
        **{f"item {name}": build_item_mutation(name) for name in ("kind", "note", "rack")},
        "order notes": build_order_mutation(customer, notes=PLACEHOLDER),
        "edited order notes": build_mutation("order.update", id=order["id"], notes=PLACEHOLDER),
        "payment note": build_payment_mutation(order, "1.00", note=PLACEHOLDER),
        "card reference": build_payment_mutation(order, "1.00", method="card", cardRef=PLACEHOLDER),
        "discount note": build_discount_mutation(order, "1.00", note=PLACEHOLDER),
    }


def build_number_mutations(customer, order):
    return {
        "unit price": build_order_mutation(customer, items=[build_item(unitPrice=PLACEHOLDER)]),
        "width": build_order_mutation(customer, items=[build_item(widthCm=PLACEHOLDER)]),
        "pieces": build_order_mutation(customer, items=[build_item(pricing="perPiece", pieces=PLACEHOLDER)]),
        "latitude": build_customer_mutation(addresses=[build_address(lat=PLACEHOLDER)]),
        "payment": build_payment_mutation(order, PLACEHOLDER),
        "discount": build_discount_mutation(order, PLACEHOLDER),
    }


def send_json_value(client, method, path, body, json_value):
    content = json.dumps(body).replace(json.dumps(PLACEHOLDER), json_value)
    return client.request(method, path, content=content, headers={"Content-Type": "application/json"})


async def get_request_statuses(client, json_value):
    return {
        name: (await send_json_value(client, *request, json_value)).status_code
        for name, request in build_text_requests().items()
    }


async def get_mutation_errors(client, build_mutations, json_value):
    """Return each mutation's error code by name, or None where it is applied."""
    customer = await create_customer(client)
    mutations = build_mutations(customer, await create_order(client, customer))
    response = await send_json_value(client, "POST", "/sync", build_sync_request(list(mutations.values())), json_value)
    codes = [result["error"] and result["error"]["code"] for result in response.json()["results"]]
    return dict(zip(mutations, codes, strict=True))


@pytest.mark.parametrize("name", INVALID_TEXTS)
async def test_invalid_text_is_refused_by_every_endpoint(admin_client, name):
    statuses = await get_request_statuses(admin_client, INVALID_TEXTS[name])

    assert statuses == dict.fromkeys(statuses, 422)


@pytest.mark.parametrize("name", INVALID_TEXTS)
async def test_invalid_text_is_rejected_in_every_mutation(admin_client, name):
    errors = await get_mutation_errors(admin_client, build_text_mutations, INVALID_TEXTS[name])

    assert errors == dict.fromkeys(errors, "invalid_data")


@pytest.mark.parametrize("number", INVALID_NUMBERS, ids=lambda number: number[:10])
async def test_huge_number_is_rejected_in_every_mutation(admin_client, number):
    errors = await get_mutation_errors(admin_client, build_number_mutations, number)

    assert errors == dict.fromkeys(errors, "invalid_data")


async def test_markup_is_accepted_by_every_endpoint(admin_client):
    statuses = await get_request_statuses(admin_client, json.dumps("<b>Halı & 'Koltuk'</b>"))

    assert statuses == dict.fromkeys(statuses, 200)


async def test_markup_is_applied_in_every_mutation(admin_client):
    errors = await get_mutation_errors(admin_client, build_text_mutations, json.dumps(MARKUP))

    assert errors == dict.fromkeys(errors)


@pytest.mark.parametrize("value", ["[" * 100_000 + "]" * 100_000, "9" * 100_000], ids=["nesting", "integer"])
async def test_json_that_cannot_be_parsed_is_invalid_data(admin_client, value):
    response = await send_json_value(admin_client, "PATCH", "/business", {"name": PLACEHOLDER}, value)

    assert (response.is_client_error, response.json()["code"]) == (True, "invalid_data")


@pytest.mark.parametrize("name", ["NUL", "lone high surrogate"])
async def test_invalid_field_name_and_mutation_type_are_rejected(admin_client, name):
    def build_mutations(customer, _):
        return {
            "field name": build_mutation("customer.update", id=customer["id"], **{PLACEHOLDER: "a"}),
            "type": build_mutation(PLACEHOLDER),
            "id": build_mutation("customer.update", id=PLACEHOLDER),
        }

    errors = await get_mutation_errors(admin_client, build_mutations, INVALID_TEXTS[name])

    assert errors == {"field name": "invalid_data", "type": "invalid_data", "id": "invalid_data"}


@pytest.mark.parametrize("name", INVALID_TEXTS)
@pytest.mark.parametrize(
    ("path", "field"), [("/auth/login", "email"), ("/auth/login", "password"), ("/auth/refresh", "refreshToken")]
)
async def test_invalid_credentials_text_is_a_client_error(admin_client, path, field, name):
    body = {"email": admin_client.email, "password": "wrong password"} | {field: PLACEHOLDER}

    assert (await send_json_value(admin_client, "POST", path, body, INVALID_TEXTS[name])).is_client_error


async def test_markup_is_escaped_on_the_tracking_page(app, anonymous_client):
    client = await register_business(app, businessName=MARKUP)
    order = await create_order(client, await create_customer(client, name=MARKUP))

    page = (await anonymous_client.get(f"/public/track/{order['trackingToken']}")).text

    assert "&lt;script&gt;alert(1)&lt;/script&gt;&#34;&#39;&amp;{{7*7}}{name}%s" in page
    assert "<script>alert" not in page


async def test_markup_stays_text_in_an_sms(app, adapters):
    await create_order(await register_business(app, businessName="<b>{name}%s"))

    [(_, body)] = adapters.sms_sender.messages
    assert "<b>{name}%s" in body


async def test_business_name_adds_no_header_or_markup_to_an_invitation(app, adapters):
    client = await register_business(app, businessName=f"{MARKUP}\r\nBcc: other@example.com")
    await client.post("/invitations", json={"id": build_id(), "email": build_email(), "role": "field"})
    [email] = adapters.email_sender.messages

    message = build_email_message("kirkit@example.com", email.to, email.subject, email.body)

    assert (message["Bcc"], message.get_content_type()) == (None, "text/plain")
    assert MARKUP in message.get_content()
