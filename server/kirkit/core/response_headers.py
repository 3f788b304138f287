"""Security, caching and CORS headers. A header that an endpoint has set is kept."""

from collections.abc import Sequence

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

WEB_APP_PATH = "/app"
# Expo puts a hash of the content in the name of every file below these paths.
HASHED_FILE_PATHS = (f"{WEB_APP_PATH}/_expo/static/", f"{WEB_APP_PATH}/assets/")

SECURITY_HEADERS = {
    # SQLite in the browser is WebAssembly, and Mapbox starts its worker from a blob.
    "Content-Security-Policy": "script-src 'self' 'wasm-unsafe-eval'; worker-src 'self' blob:; object-src 'none'; "
    "base-uri 'self'; frame-ancestors 'none'",
    "Referrer-Policy": "strict-origin",
    "Strict-Transport-Security": "max-age=31536000",
    "X-Content-Type-Options": "nosniff",
}


def get_cache_control(path: str, status_code: int, content_type: str) -> str:
    if not path.startswith(f"{WEB_APP_PATH}/"):
        return "no-store"
    # The path of a missing file is answered with index.html.
    is_hashed_file = path.startswith(HASHED_FILE_PATHS) and status_code < 400 and "text/html" not in content_type
    return "public, max-age=31536000, immutable" if is_hashed_file else "no-cache"


class ResponseHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                cache_control = get_cache_control(scope["path"], message["status"], headers.get("Content-Type", ""))
                for name, value in (SECURITY_HEADERS | {"Cache-Control": cache_control}).items():
                    headers.setdefault(name, value)
            await send(message)

        await self.app(scope, receive, send_with_headers)


def allow_origins(app: FastAPI, origins: Sequence[str] = (), origin_regex: str | None = None) -> None:
    app.add_middleware(
        CORSMiddleware,
        allow_origins=origins,
        allow_origin_regex=origin_regex,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Retry-After", "X-Request-ID"],
    )
