import json
import logging

import pytest

from kirkit.core.logs import JsonFormatter


@pytest.fixture
def read_log(caplog):
    caplog.set_level(logging.INFO, "kirkit")
    caplog.handler.setFormatter(JsonFormatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


async def test_request_is_logged_with_the_id_of_its_response(anonymous_client, read_log):
    response = await anonymous_client.get("/health")

    assert read_log()[-1]["requestId"] == response.headers["X-Request-ID"]


async def test_request_is_logged_by_route_and_status(anonymous_client, read_log):
    await anonymous_client.get("/public/track/aaaaaaaaaaaaaaaaaaaaaa")

    entry = read_log()[-1]
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/public/track/{tracking_token}", 404)


async def test_searched_name_is_not_logged(admin_client, read_log):
    await admin_client.get("/customers", params={"query": "Yilmaz"})

    assert read_log()[-1]["route"] == "/customers"
    assert "Yilmaz" not in json.dumps(read_log())


def test_exception_is_logged_without_its_message(read_log):
    logging.getLogger("kirkit").error("failed", exc_info=ValueError("ayse@example.com"))

    assert read_log()[-1]["exceptions"] == [{"type": "builtins.ValueError", "stack": []}]
