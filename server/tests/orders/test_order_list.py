import pytest
from sqlalchemy import event

from tests.support.orders import create_customer, create_order


@pytest.fixture
async def orders(admin_client):
    ismail = await create_customer(admin_client, name="İsmail Işık", phone="+905323334567")
    return [
        await create_order(admin_client, ismail, "washing"),
        await create_order(admin_client, module="upholstery"),
        await create_order(admin_client, ismail),
    ]


async def list_numbers(client, **params):
    """Follow the cursor to the end."""
    page = await client.get_json("/orders", **params)
    numbers = [order["number"] for order in page["items"]]
    return numbers + (
        await list_numbers(client, **params | {"cursor": page["nextCursor"]}) if page["nextCursor"] else []
    )


@pytest.mark.parametrize(
    ("params", "expected"),
    [
        ({"limit": 2}, [3, 2, 1]),
        ({"module": "upholstery"}, [2]),
        ({"stage": "washing"}, [1]),
        ({"query": "ISIK"}, [3, 1]),
        ({"query": "0532 333 45 67"}, [3, 1]),
        ({"query": "#2"}, [2]),
        ({"query": "3-1"}, [3]),
        ({"query": "9" * 30}, []),
    ],
    ids=str,
)
@pytest.mark.usefixtures("orders")
async def test_list_is_filtered_and_newest_first(admin_client, params, expected):
    assert await list_numbers(admin_client, **params) == expected


@pytest.mark.usefixtures("orders")
async def test_order_number_leads_the_matches_on_phone_digits_and_is_not_repeated(admin_client):
    assert await list_numbers(admin_client, query="2", limit=1) == [2, 3, 1]


async def test_label_printed_before_its_code_was_known_is_searchable(admin_client, orders):
    assert await list_numbers(admin_client, query=orders[1]["items"][0]["id"][:6].upper()) == [2]


async def test_page_brings_each_customer_once(admin_client, orders):
    page = await admin_client.get_json("/orders", customerId=orders[0]["customerId"])

    assert (len(page["items"]), [customer["name"] for customer in page["customers"]]) == (2, ["İsmail Işık"])


@pytest.mark.parametrize("path", ["/orders", "/customers"])
@pytest.mark.usefixtures("orders")
async def test_query_count_does_not_depend_on_the_page_size(admin_client, runtime, path):
    statements = []
    event.listen(runtime.database.engine.sync_engine, "before_cursor_execute", lambda *call: statements.append(call[2]))

    await admin_client.get_json(path, limit=1)
    single_row_count = len(statements)
    await admin_client.get_json(path, limit=200)

    assert len(statements) == 2 * single_row_count > 2
