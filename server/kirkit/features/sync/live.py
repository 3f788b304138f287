"""The WebSocket that tells a device when to pull. It carries no records."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from fastapi.websockets import WebSocketState
from pydantic import ValidationError

from kirkit.core.database import DATABASE_OUTAGE_ERRORS
from kirkit.core.errors import NotAuthenticatedError
from kirkit.features.common.runtime import Runtime
from kirkit.features.common.tokens import authenticate_token
from kirkit.features.sync.schemas import LiveAuthentication

AUTHENTICATION_TIMEOUT_SECONDS = 10
PING_INTERVAL_SECONDS = 25
# The changes of one batch of mutations are announced together.
MIN_MESSAGE_INTERVAL_SECONDS = 0.1
NOT_AUTHENTICATED_CLOSE_CODE = 4401


async def receive_access_token(websocket: WebSocket) -> str:
    """The token comes in the first message: a browser cannot set headers, and a URL would be logged."""
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        return LiveAuthentication.model_validate_json(message.get("text") or "").access_token
    except (TimeoutError, ValidationError) as error:
        raise NotAuthenticatedError("The first message must be a JSON object with accessToken") from error


async def announce_changes(websocket: WebSocket, runtime: Runtime, access_token: str) -> None:
    actor = await authenticate_token(runtime, access_token)
    with runtime.change_listener.subscribe(actor.business_id) as changed:
        changed.set()
        while True:
            with suppress(TimeoutError):
                await asyncio.wait_for(changed.wait(), PING_INTERVAL_SECONDS)
            message_type = "changed" if changed.is_set() else "ping"
            changed.clear()
            if await authenticate_token(runtime, access_token) != actor:
                raise NotAuthenticatedError("The user's role has changed")
            await websocket.send_json({"type": message_type})
            await asyncio.sleep(MIN_MESSAGE_INTERVAL_SECONDS)


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    raise WebSocketDisconnect


async def serve_live_connection(websocket: WebSocket, runtime: Runtime) -> None:
    await websocket.accept()
    close_code = None
    try:
        access_token = await receive_access_token(websocket)
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(announce_changes(websocket, runtime, access_token))
            tasks.create_task(wait_for_disconnect(websocket))
    except* NotAuthenticatedError:
        close_code = NOT_AUTHENTICATED_CLOSE_CODE
    except* DATABASE_OUTAGE_ERRORS:
        close_code = status.WS_1013_TRY_AGAIN_LATER
    except* WebSocketDisconnect:
        close_code = None
    if close_code is not None and websocket.client_state is WebSocketState.CONNECTED:
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)
