"""Requests generated from openapi.json, valid and invalid, sent to the application in process by an administrator."""

import json
from functools import partial

import httpx
import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode, checks

from dev.processes import SERVER_DIRECTORY
from kirkit.features.routes import optimiser, router
from tests.support.mutations import apply_mutations, build_mutation, send_mutations
from tests.support.orders import build_payment_mutation, create_order, get_order

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_text(encoding="utf-8"))
PAYLOAD_SCHEMAS = DOCUMENT["components"]["schemas"]["MutationPayloads"]["properties"]
# POST /sync accepts any payload, so each mutation type is described as an operation of its own.
PAYLOAD_PATHS = {
    f"/{mutation_type}": {
        "post": {"requestBody": {"required": True, "content": {"application/json": {"schema": schema}}}}
    }
    for mutation_type, schema in PAYLOAD_SCHEMAS.items()
}
CONFIG = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
API_SCHEMA = schemathesis.openapi.from_dict(DOCUMENT, config=CONFIG)
PAYLOADS_SCHEMA = schemathesis.openapi.from_dict(DOCUMENT | {"paths": PAYLOAD_PATHS})
ENDPOINTS = [(method.upper(), path) for path, methods in DOCUMENT["paths"].items() for method in methods]
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]

# The examples of one test share a business, so a failure may not reproduce while shrinking.
example_settings = settings(max_examples=12, phases=[Phase.generate], suppress_health_check=list(HealthCheck))


@pytest.fixture(autouse=True)
def _extend_optimiser_timeout(monkeypatch):
    """On a busy machine, starting the solver's process can exceed the production timeout, which is answered as 503."""
    monkeypatch.setattr(router, "optimise_stops", partial(optimiser.optimise_stops, timeout_s=120))


@pytest.fixture
async def known_ids(admin_client):
    """The IDs of existing records by parameter name. With generated IDs alone, a request ends at its 404."""
    order = await create_order(admin_client)
    await apply_mutations(admin_client, build_payment_mutation(order, "100.00"))
    order = await get_order(admin_client, order["id"])
    return {
        "address_id": order["addressId"],
        "customer_id": order["customerId"],
        "item_id": order["items"][0]["id"],
        "order_id": order["id"],
        "payment_id": order["payments"][0]["id"],
        "price_item_id": (await admin_client.get_json("/price-items"))["items"][0]["id"],
        "tracking_token": order["trackingToken"],
        "user_id": admin_client.user_id,
    }


def substitute_known_ids(values, known_ids):
    if not isinstance(values, dict):
        return values
    ids_by_name = {name.replace("_", ""): value for name, value in known_ids.items()}
    return {name: ids_by_name.get(str(name).replace("_", "").lower(), value) for name, value in values.items()}


def draw_case(data, operation):
    has_input = operation.body or operation.query or operation.path_parameters
    modes = [GenerationMode.POSITIVE, GenerationMode.NEGATIVE] if has_input else [GenerationMode.POSITIVE]
    return data.draw(st.one_of([operation.as_strategy(mode) for mode in modes]))


async def send_case(client, case):
    # The client address is its own, so that failed sign-ins do not count against other tests' rate limits.
    transport = httpx.ASGITransport(client.app, client=("192.0.2.1", 1))
    request = requests.Request(**case.as_transport_kwargs(str(client.base_url))).prepare()
    request.headers["Authorization"] = client.headers["Authorization"]
    headers = {name: value.encode("latin-1") for name, value in request.headers.items()}
    async with httpx.AsyncClient(transport=transport) as sender:
        return await sender.request(request.method, request.url, headers=headers, content=request.body)


@pytest.mark.parametrize(("method", "path"), ENDPOINTS)
@example_settings
@given(data=st.data())
async def test_response_is_no_server_error_and_matches_the_schema(admin_client, known_ids, method, path, data):
    case = draw_case(data, API_SCHEMA[path][method])
    if data.draw(st.integers(0, 3)) < 3:
        case.path_parameters = substitute_known_ids(case.path_parameters, known_ids)
        case.body = substitute_known_ids(case.body, known_ids)

    case.validate_response(await send_case(admin_client, case), checks=CHECKS)


@pytest.mark.parametrize("mutation_type", PAYLOAD_SCHEMAS)
@example_settings
@given(data=st.data())
async def test_mutation_is_applied_or_rejected(admin_client, known_ids, mutation_type, data):
    payload = draw_case(data, PAYLOADS_SCHEMA[f"/{mutation_type}"]["POST"]).body
    record_type, action = mutation_type.split(".")
    record_id = known_ids.get(f"{record_type}_id") if action != "create" else None
    payload = substitute_known_ids(payload, known_ids | ({"id": record_id} if record_id else {}))
    # An invalid payload may be bytes, which JSON cannot hold.
    mutation = build_mutation(mutation_type) | {"payload": json.loads(json.dumps(payload, default=repr))}

    results = await send_mutations(admin_client, [mutation])

    assert [result["id"] for result in results] == [mutation["id"]]
