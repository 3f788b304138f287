import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from pydantic import ValidationError

from kirkit.cli import build_parser
from kirkit.core.clock import get_now
from kirkit.core.errors import ApplicationError
from kirkit.core.settings import Settings
from kirkit.domain.purchases import add_months
from kirkit.features.billing.confirmation import confirm_purchase
from tests.support.billing import build_purchase, create_purchase, enable_billing
from tests.support.clients import update_business_row
from tests.support.staff import get_error


@pytest.fixture
def buyer(app, admin_client):
    enable_billing(app)
    return admin_client


@pytest.fixture
def run_command(settings, monkeypatch, capsys):
    monkeypatch.setattr("kirkit.cli.Settings", lambda: settings)

    async def run_in_thread(*words):
        arguments = build_parser().parse_args(words)
        await asyncio.to_thread(arguments.run, arguments)
        return capsys.readouterr().out

    return run_in_thread


async def buy_package(client, kind, quantity):
    purchase = await create_purchase(client, kind, quantity)
    await confirm_purchase(client.runtime.database, purchase["reference"])
    return await client.get_json("/business")


async def test_nothing_is_on_sale_without_operator_settings(admin_client):
    assert await admin_client.get_json("/billing") == {"bankAccount": None, "packages": [], "purchases": []}
    assert get_error(await admin_client.post("/purchases", json=build_purchase())) == (409, "package_unavailable")


async def test_request_has_the_operators_price_and_grants_nothing(buyer):
    purchase = (await buyer.post("/purchases", json=build_purchase("sms", 1000) | {"price": "1"})).json()

    assert (purchase["price"], purchase["status"]) == ("350.00", "pending")
    assert (await buyer.get_json("/business"))["smsCredits"] == 0


async def test_second_request_for_a_package_keeps_its_reference(buyer):
    assert await create_purchase(buyer) == await create_purchase(buyer)


async def test_plan_starts_when_the_trial_ends(buyer):
    await update_business_row(buyer, trial_ends_at=datetime(2090, 1, 24, tzinfo=UTC))

    business = await buy_package(buyer, "plan", 12)

    assert (business["plan"], business["planEndsAt"]) == ("active", "2091-01-24T00:00:00Z")


async def test_read_only_business_buys_a_plan_and_can_write_again(buyer):
    await update_business_row(buyer, trial_ends_at=get_now() - timedelta(days=90))

    await buy_package(buyer, "plan", 1)

    assert (await buyer.patch("/business", json={"name": "Yeni"})).status_code == 200


@pytest.mark.parametrize(
    ("kind", "quantity", "field_name", "expected"),
    [("storage", 10, "storageQuotaMb", 10240), ("sms", 1000, "smsCredits", 1000)],
)
async def test_confirmed_package_raises_its_allowance(buyer, kind, quantity, field_name, expected):
    assert (await buy_package(buyer, kind, quantity))[field_name] == expected


async def test_concurrent_confirmations_grant_the_package_once(buyer, runtime):
    reference = (await create_purchase(buyer, "sms", 1000))["reference"]

    await asyncio.gather(*(confirm_purchase(runtime.database, reference) for _ in range(3)), return_exceptions=True)

    assert (await buyer.get_json("/business"))["smsCredits"] == 1000


async def test_cancelled_request_leaves_the_list(buyer):
    await buyer.post(f"/purchases/{(await create_purchase(buyer))['id']}/cancel")

    assert (await buyer.get_json("/billing"))["purchases"] == []


async def test_transfer_for_a_cancelled_request_is_still_granted(buyer, runtime):
    purchase = await create_purchase(buyer, "sms", 1000)
    await buyer.post(f"/purchases/{purchase['id']}/cancel")

    await confirm_purchase(runtime.database, purchase["reference"])

    assert (await buyer.get_json("/business"))["smsCredits"] == 1000


async def test_unknown_reference_is_named(runtime):
    with pytest.raises(ApplicationError, match="Purchase ABC was not found"):
        await confirm_purchase(runtime.database, "ABC")


async def test_list_holds_no_purchase_of_another_business(buyer, other_business_client):
    await create_purchase(buyer)

    assert (await other_business_client.get_json("/billing"))["purchases"] == []


async def test_command_lists_a_pending_purchase(buyer, run_command):
    reference = (await create_purchase(buyer))["reference"]

    [line] = [line for line in (await run_command("purchases")).splitlines() if line.startswith(reference)]

    assert line.endswith(" 750.00 TRY  1 month plan  'Moda Halı Yıkama'")


async def test_command_confirms_a_reference_in_lower_case(buyer, run_command):
    await run_command("confirm-purchase", (await create_purchase(buyer))["reference"].lower())

    assert [purchase["status"] for purchase in (await buyer.get_json("/billing"))["purchases"]] == ["confirmed"]


def test_month_added_to_a_long_month_ends_on_the_last_day():
    assert add_months(datetime(2027, 12, 31, tzinfo=UTC), 2) == datetime(2028, 2, 29, tzinfo=UTC)


def test_mistyped_iban_stops_the_server_from_starting(settings):
    with pytest.raises(ValidationError, match="valid check digits"):
        Settings(**settings.model_dump() | {"bank_iban": "TR33 0006 1005 1978 6457 8413 62"})


def test_packages_are_read_from_json_in_the_environment(settings, monkeypatch):
    monkeypatch.setenv("PACKAGES", '[{"kind": "plan", "quantity": 1, "price": "750.50"}]')

    [package] = Settings(**settings.model_dump(exclude={"packages"})).packages

    assert str(package.price) == "750.50"
