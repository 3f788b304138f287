import httpx
import pytest
from pydantic import ValidationError

from dev.databases import replace_database_name
from kirkit.application import create_app
from kirkit.core.database import run_after_commit
from kirkit.core.settings import Settings
from kirkit.features.common.dependencies import Write

JSON_HEADERS = {"Content-Type": "application/json"}


def build_client(settings, adapters, **changes):
    app = create_app(settings.model_copy(update=changes), adapters)
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="https://kirkit.test")


async def test_health_is_ok_when_the_database_is_ready(anonymous_client):
    assert (await anonymous_client.get("/health")).json() == {"status": "ok"}


async def test_health_is_503_without_the_database(settings, adapters):
    client = build_client(settings, adapters, database_url=replace_database_name(settings.database_url, "missing"))

    response = await client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_settings_are_refused_without_a_secret_key(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings(database_url="postgresql://localhost/kirkit", public_url="https://kirkit.test")


async def test_unknown_path_has_an_error_code(anonymous_client):
    assert (await anonymous_client.get("/missing")).json()["code"] == "not_found"


async def test_malformed_json_is_invalid_data(admin_client):
    response = await admin_client.post("/sync", content="{", headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_data")


async def test_body_over_the_limit_is_refused_with_the_limit(admin_client):
    response = await admin_client.post("/sync", content=b" " * (1024 * 1024 + 1), headers=JSON_HEADERS)

    assert response.status_code == 413
    assert response.json() == {"code": "request_too_large", "message": "The request body exceeds the limit of 1 MB"}


async def test_chunked_body_over_the_limit_is_refused(admin_client):
    async def generate_chunks():
        for _ in range(20):
            yield b" " * 100_000

    assert (await admin_client.post("/sync", content=generate_chunks(), headers=JSON_HEADERS)).status_code == 413


async def test_failed_commit_is_never_reported_as_success(app, admin_client):
    @app.post("/overdraw-credits")
    async def overdraw_credits(context: Write) -> None:
        context.business.sms_credits = -1

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    client = httpx.AsyncClient(transport=transport, base_url=admin_client.base_url, headers=admin_client.headers)

    response = await client.post("/overdraw-credits")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")


async def test_after_commit_callback_is_discarded_by_a_rollback(runtime):
    calls = []

    async def record_call():
        calls.append("called")

    async def run_transaction(divisor):
        async with runtime.database.open_transaction() as session:
            run_after_commit(session, record_call)
            return 1 / divisor

    await run_transaction(1)
    with pytest.raises(ZeroDivisionError):
        await run_transaction(0)

    assert calls == ["called"]


@pytest.mark.parametrize(("path", "expected"), [("/", "page"), ("/app/orders/42", "page"), ("/app/main.js", "script")])
async def test_web_app_is_served_with_a_fallback_to_its_index(settings, adapters, tmp_path, path, expected):
    (tmp_path / "index.html").write_text("page")
    (tmp_path / "main.js").write_text("script")
    client = build_client(settings, adapters, web_directory=tmp_path)

    assert (await client.get(path, headers={"Accept": "text/html"}, follow_redirects=True)).text == expected
