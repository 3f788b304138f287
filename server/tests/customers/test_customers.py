import pytest

from tests.support.cases import load_cases
from tests.support.clients import add_staff_client
from tests.support.mutations import apply_mutations, build_mutation, get_rejection_code
from tests.support.orders import build_address, build_customer_mutation, create_customer, create_order, get_customer


async def search_names(client, query):
    return [customer["name"] for customer in (await client.get_json("/customers", query=query))["items"]]


@pytest.mark.parametrize("case", load_cases("customer_search"), ids=lambda case: case["query"])
async def test_search_matches_the_shared_case(admin_client, case):
    await create_customer(admin_client, name=case["name"], phone=case["phone"])

    assert await search_names(admin_client, case["query"]) == ([case["name"]] if case["expected"] else [])


@pytest.mark.parametrize(("query", "expected"), [("ay", ["Ayşe Yılmaz"]), ("yı", ["Ayşe Yılmaz"]), ("az", [])])
async def test_two_letters_match_the_start_of_a_word(admin_client, query, expected):
    await create_customer(admin_client, name="Ayşe Yılmaz")

    assert await search_names(admin_client, query) == expected


async def test_typed_phone_number_is_stored_in_e164(admin_client):
    assert (await create_customer(admin_client, phone="0 (532) 000-00-01"))["phone"] == "+905320000001"


async def test_search_follows_an_edited_name_and_second_phone(admin_client):
    customer = await create_customer(admin_client)

    await apply_mutations(
        admin_client, build_mutation("customer.update", id=customer["id"], name="Elif", secondPhone="0216 330 00 09")
    )

    assert [await search_names(admin_client, query) for query in ("ayse", "0216 330")] == [[], ["Elif"]]


async def test_pages_list_each_customer_once_by_name(admin_client):
    for name in ("Zeynep", "Çağla", "Ali", "Ali", "İpek"):
        await create_customer(admin_client, name=name)

    pages = [await admin_client.get_json("/customers", limit=1)]
    while pages[-1]["nextCursor"]:
        pages.append(await admin_client.get_json("/customers", limit=1, cursor=pages[-1]["nextCursor"]))

    assert [page["items"][0]["name"] for page in pages] == ["Ali", "Ali", "Çağla", "İpek", "Zeynep"]


async def test_added_address_follows_the_existing_ones(admin_client):
    customer = await create_customer(admin_client)
    address = build_address(customerId=customer["id"], label="Work", lat=None, lng=None)

    await apply_mutations(admin_client, build_mutation("address.create", **address))

    addresses = (await get_customer(admin_client, customer["id"]))["addresses"]
    assert [(entry["label"], entry["lat"]) for entry in addresses] == [("Home", 40.9842), ("Work", None)]


async def test_address_edit_raises_the_version_of_its_customer(admin_client):
    customer = await create_customer(admin_client)
    address_id = customer["addresses"][0]["id"]

    await apply_mutations(
        admin_client, build_mutation("address.update", id=address_id, customerId=customer["id"], text="B")
    )

    updated = await get_customer(admin_client, customer["id"])
    assert (updated["addresses"][0]["text"], updated["version"]) == ("B", customer["version"] + 1)


def build_address_removal(customer):
    address_id = customer["addresses"][0]["id"]
    return build_mutation("address.update", id=address_id, customerId=customer["id"], archived=True)


async def test_call_centre_removes_an_address(admin_client):
    customer = await create_customer(admin_client)

    await apply_mutations(await add_staff_client(admin_client, "callcenter"), build_address_removal(customer))

    assert (await get_customer(admin_client, customer["id"]))["addresses"][0]["archived"] is True


async def test_field_staff_cannot_remove_an_address(field_client):
    customer = await create_customer(field_client)

    assert await get_rejection_code(field_client, build_address_removal(customer)) == "not_allowed"


async def test_balance_sums_the_orders_that_are_not_cancelled(admin_client):
    customer = await create_customer(admin_client)
    for stage, total in (("pickup", "300.00"), ("delivered", "50.50"), ("cancelled", "999.00")):
        await create_order(admin_client, customer, stage, total=total)

    customer = await get_customer(admin_client, customer["id"])

    assert (customer["balance"], customer["orderCount"]) == ("350.50", 3)


@pytest.mark.parametrize("role", ["plant", "accounting"])
async def test_plant_and_accounting_cannot_create_customers(admin_client, role):
    client = await add_staff_client(admin_client, role)

    assert await get_rejection_code(client, build_customer_mutation()) == "not_allowed"


@pytest.mark.parametrize(
    "params", [{"cursor": "not-a-cursor"}, {"cursor": "ş"}, {"query": "a\x00"}, {"limit": 201}], ids=str
)
@pytest.mark.parametrize("path", ["/customers", "/orders"])
async def test_malformed_list_query_is_invalid_data(admin_client, path, params):
    assert (await admin_client.get(path, params=params)).json()["code"] == "invalid_data"
