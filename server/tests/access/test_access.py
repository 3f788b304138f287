"""Every endpoint and mutation type, against anonymous, each role, another driver and another business."""

from importlib import import_module
from pathlib import Path

import pytest
from fastapi.routing import APIWebSocketRoute

from kirkit.application import ROUTERS, build_openapi_document
from kirkit.features.sync.registry import MUTATION_HANDLERS
from tests.access.senders import send_operation
from tests.access.table import CASES, CUSTOMER_NAME, CUSTOMER_PHONE, Scope, Setup
from tests.support.billing import enable_billing
from tests.support.clients import add_staff_client
from tests.support.mutations import pull_changes

OUTSIDER_NAMES = ("anonymous", "other_business", "other_field")

for case_path in sorted(Path(__file__).with_name("cases").glob("*.py")):
    import_module(f"tests.access.cases.{case_path.stem}")


@pytest.fixture
async def callers(anonymous_client, other_business_client, admin_client):
    enable_billing(admin_client.app)
    staff = {
        name: await add_staff_client(admin_client, name.removeprefix("other_"))
        for name in ("other_field", "field", "plant", "accounting", "callcenter")
    }
    # The administrator is last, because one case deletes the business.
    return {"anonymous": anonymous_client, "other_business": other_business_client, **staff, "admin": admin_client}


def list_operations():
    paths = build_openapi_document()["paths"]
    routes = [route for router in ROUTERS for route in router.routes]
    return {
        *(f"{method.upper()} {path}" for path, methods in paths.items() for method in methods),
        *(f"{method} {route.path}" for route in routes for method in getattr(route, "methods", [])),
        *(f"WEBSOCKET {route.path}" for route in routes if isinstance(route, APIWebSocketRoute)),
        *MUTATION_HANDLERS,
    }


def test_every_endpoint_and_mutation_type_has_a_case():
    missing_operations = sorted(list_operations() - {case.operation for case in CASES})

    assert not missing_operations, f"No case in tests/access/cases for: {', '.join(missing_operations)}"


async def get_visible_records(client):
    changes = await pull_changes(client)
    return {name: records for name, records in changes.items() if isinstance(records, list)}


async def run_case(case, callers, caller_name):
    """Return the outcome, or a description of what the call revealed or changed without the right to."""
    admin, client = callers["admin"], callers[caller_name]
    prepared = await case.prepare(Setup(admin, callers["field"], admin if caller_name == "anonymous" else client))
    is_foreign_write = caller_name == "other_business" and case.scope is not Scope.PUBLIC
    records = await get_visible_records(admin) if is_foreign_write else None

    outcome, response_text = await send_operation(admin.app, client, case.operation, prepared)

    is_entitled = outcome == "allowed" and (caller_name not in OUTSIDER_NAMES or caller_name in case.overrides)
    if not is_entitled and (CUSTOMER_NAME in response_text or CUSTOMER_PHONE in response_text):
        return "revealed the customer"
    if is_foreign_write and admin.business_id in response_text:
        return "revealed the business"
    if is_foreign_write and await get_visible_records(admin) != records:
        return "changed the business"
    return outcome


@pytest.mark.parametrize("case", CASES, ids=lambda case: f"{case.prepare.__name__}: {case.operation}")
async def test_operation_is_open_to_its_roles_only(case, callers):
    outcomes = {name: await run_case(case, callers, name) for name in callers}

    assert outcomes == {name: case.get_expected_outcome(name) for name in callers}
