import re
from datetime import UTC, datetime

import pytest

from kirkit.core.clock import get_local_date, get_now
from kirkit.domain.names import get_first_name
from tests.support.clients import register_business
from tests.support.mutations import apply_mutations
from tests.support.orders import build_stage_mutation, create_customer, create_order

JSON_HEADERS = {"Accept": "application/json"}


async def open_tracking_link(client, order, **headers):
    return await client.get(f"/public/track/{order['trackingToken']}", headers=headers)


def get_visible_text(response):
    return " ".join(re.sub(r"<[^>]+>", " ", response.text.split("<main")[1].split("</main>")[0]).split())


async def test_link_from_the_business_prefix_shows_the_stage(admin_client, anonymous_client):
    order = await create_order(admin_client, stage="distribution")
    prefix = (await admin_client.get_json("/business"))["trackingUrlPrefix"]

    response = await anonymous_client.get(prefix + order["trackingToken"])

    assert "Moda Halı Yıkama Hello Ayşe · Order #1 Your carpets are on their way back" in get_visible_text(response)


async def test_page_holds_no_price_surname_address_or_phone(admin_client, anonymous_client):
    await admin_client.patch("/business", json={"phone": "0216 330 00 01"})
    order = await create_order(admin_client, total="1234.56", notes="Door code")

    html = (await open_tracking_link(anonymous_client, order)).text

    assert [text for text in ("234.56", "Yılmaz", "Moda Cd", "5320000001", "3300001", "Door") if text in html] == []


async def test_json_holds_only_the_public_fields_with_local_dates(admin_client, anonymous_client):
    order = await create_order(admin_client)
    move = build_stage_mutation(order, "pickup", "washing", datetime(2025, 1, 7, 22, 0, tzinfo=UTC))
    await apply_mutations(admin_client, move)

    assert (await open_tracking_link(anonymous_client, order, **JSON_HEADERS)).json() == {
        "orderNumber": 1,
        "stage": "washing",
        "pickupDate": "2027-01-07",
        "deliveryDate": None,
        "stageDates": {"washing": "2025-01-08"},
        "businessName": "Moda Halı Yıkama",
        "logoUrl": None,
        "customerFirstName": "Ayşe",
    }


async def test_page_is_small_and_not_indexed(admin_client, anonymous_client):
    response = await open_tracking_link(anonymous_client, await create_order(admin_client))

    assert len(response.content) < 30_000
    assert response.headers["X-Robots-Tag"] == "noindex, nofollow"


async def test_page_uses_the_language_of_the_business(app, anonymous_client):
    today = get_local_date(get_now(), "Europe/Istanbul").isoformat()
    order = await create_order(await register_business(app, language="tr"), stage="washing", deliveryDate=today)

    text = get_visible_text(await open_tracking_link(anonymous_client, order, **{"Accept-Language": "en"}))

    assert "Halılarınız yıkanıyor" in text
    assert "Teslimat Bugün için planlandı" in text


async def test_pickup_before_its_planned_date_shows_the_actual_date(admin_client, anonymous_client):
    order = await create_order(admin_client, pickupDate="2025-01-20")
    move = build_stage_mutation(order, "pickup", "washing", datetime(2025, 1, 7, 9, 0, tzinfo=UTC))
    await apply_mutations(admin_client, move)

    assert "Pickup 7 January 2025" in get_visible_text(await open_tracking_link(anonymous_client, order))


async def test_cancelled_order_says_cancelled(admin_client, anonymous_client):
    order = await create_order(admin_client, stage="cancelled")

    assert "This order was cancelled Cancelled" in get_visible_text(await open_tracking_link(anonymous_client, order))


async def test_names_stay_text(app, anonymous_client):
    client = await register_business(app, businessName="<b>Halı</b> & {Co}")
    order = await create_order(client, await create_customer(client, name="{number}"))

    html = (await open_tracking_link(anonymous_client, order)).text

    assert "&lt;b&gt;Halı&lt;/b&gt; &amp; {Co}" in html
    assert "<b>" not in html


@pytest.mark.parametrize("token", ["A" * 22, "short", "%00"])
async def test_unknown_token_gets_a_404_page_in_the_language_of_the_browser(anonymous_client, token):
    response = await open_tracking_link(anonymous_client, {"trackingToken": token}, **{"Accept-Language": "tr-TR,tr"})

    assert response.status_code == 404
    assert "Bu siparişi bulamadık" in get_visible_text(response)


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("Ayşe Nur Yılmaz", "Ayşe"),
        ("Dr. İsmail Kaya", "İsmail"),
        ("0532 000 00 01", ""),
        ("A. Yılmaz", ""),
        ("A.Yılmaz", ""),
    ],
)
def test_first_name_is_never_a_title_a_number_or_the_surname(name, expected):
    assert get_first_name(name) == expected
