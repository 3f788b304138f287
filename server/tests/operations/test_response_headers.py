import httpx
import pytest

from kirkit.application import create_app


@pytest.fixture
def client(settings, adapters, tmp_path):
    (tmp_path / "index.html").write_text("<!doctype html>")
    (tmp_path / "_expo/static").mkdir(parents=True)
    (tmp_path / "_expo/static/index-abc.js").write_text("void 0;" * 1000)
    changes = {"web_directory": tmp_path, "cors_origins": ["https://office.test"]}
    app = create_app(settings.model_copy(update=changes), adapters)
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="https://kirkit.test")


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        ("/business", "no-store"),
        ("/app/", "no-cache"),
        ("/app/_expo/static/index-abc.js", "public, max-age=31536000, immutable"),
        ("/app/_expo/static/index-missing.js", "no-cache"),
    ],
)
async def test_only_hashed_files_are_cached(client, path, expected):
    assert (await client.get(path)).headers["Cache-Control"] == expected


async def test_web_bundle_is_compressed(client):
    assert (await client.get("/app/_expo/static/index-abc.js")).headers["Content-Encoding"] == "gzip"


async def test_web_app_runs_only_its_own_scripts(client):
    policy = (await client.get("/app/")).headers["Content-Security-Policy"]

    assert policy.startswith("script-src 'self' 'wasm-unsafe-eval';")


@pytest.mark.parametrize(
    ("origin", "expected"), [("https://office.test", "https://office.test"), ("https://office.test.example", None)]
)
async def test_only_listed_origins_are_allowed(client, origin, expected):
    response = await client.get("/business", headers={"Origin": origin})

    assert response.headers.get("Access-Control-Allow-Origin") == expected
