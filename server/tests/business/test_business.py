import pytest

from tests.support.clients import register_business
from tests.support.mutations import build_id
from tests.support.orders import build_item, create_order, get_order


def build_price_item():
    return {"id": build_id(), "module": "carpet", "kind": "Silk", "pricing": "perM2", "unitPrice": "350"}


async def test_update_changes_only_the_given_details(admin_client):
    await admin_client.patch("/business", json={"phone": "0216 330 00 01"})

    business = await admin_client.get_json("/business")
    assert (business["name"], business["phone"]) == ("Moda Halı Yıkama", "+902163300001")


@pytest.mark.parametrize(
    "changes",
    [{"name": " "}, {"name": None}, {"timeZone": "+03"}, {"lat": 41}, {"discountLimitPercent": 101}, {"smsCredits": 9}],
    ids=str,
)
async def test_invalid_business_update_is_refused(admin_client, changes):
    assert (await admin_client.patch("/business", json=changes)).json()["code"] == "invalid_data"


async def test_only_an_administrator_changes_details_and_prices(callcenter_client):
    price_item = (await callcenter_client.get_json("/price-items"))["items"][0]

    responses = [
        await callcenter_client.patch("/business", json={"name": "Yeni"}),
        await callcenter_client.post("/price-items", json=build_price_item()),
        await callcenter_client.patch(f"/price-items/{price_item['id']}", json={"unitPrice": "1"}),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]


@pytest.mark.parametrize(("language", "expected"), [("en", "Machine-made"), ("tr", "Makine halısı")])
async def test_price_list_starts_in_the_language_of_the_business(app, language, expected):
    client = await register_business(app, language=language)

    assert (await client.get_json("/price-items"))["items"][0]["kind"] == expected


async def test_retried_price_item_is_added_once_at_the_end(admin_client):
    price_item = build_price_item()

    responses = [await admin_client.post("/price-items", json=price_item) for _ in range(2)]

    kinds = [entry["kind"] for entry in (await admin_client.get_json("/price-items"))["items"]]
    assert [response.json()["unitPrice"] for response in responses] == ["350.00", "350.00"]
    assert kinds[-2:] == ["Mattress", "Silk"]


async def test_price_change_leaves_existing_orders_alone(admin_client):
    price_item = (await admin_client.get_json("/price-items"))["items"][0]
    order = await create_order(admin_client, items=[build_item(priceItemId=price_item["id"])])

    response = await admin_client.patch(f"/price-items/{price_item['id']}", json={"unitPrice": "999"})

    assert response.json()["unitPrice"] == "999.00"
    assert (await get_order(admin_client, order["id"]))["total"] == "300.00"
