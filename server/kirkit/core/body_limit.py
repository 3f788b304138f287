"""Limits the size of request bodies. FastAPI's own `max_body_size` answers in plain text, without an error code."""

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BYTES = 1024 * 1024
# An upload route sets its own limit with `openapi_extra={MAX_BODY_BYTES_KEY: limit}`.
MAX_BODY_BYTES_KEY = "x-max-body-bytes"


def check_body_size(scope: Scope, size_bytes: int) -> None:
    route_options = getattr(scope.get("route"), "openapi_extra", None) or {}
    limit_bytes = route_options.get(MAX_BODY_BYTES_KEY, MAX_JSON_BYTES)
    if size_bytes > limit_bytes:
        # FastAPI turns any other exception raised while it reads the body into a 400.
        raise HTTPException(413, f"The request body exceeds the limit of {limit_bytes // 1024**2} MB")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_body_size(scope, declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(scope, received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
