"""Each function sends one operation, and returns its outcome and the text of its response."""

import asyncio
import json
from io import BytesIO
from zipfile import ZipFile

from tests.support.mutations import build_sync_request


def read_text(response):
    """A spreadsheet is unpacked, so that its cells can be searched too."""
    if "spreadsheetml" not in response.headers.get("Content-Type", ""):
        return response.text
    with ZipFile(BytesIO(response.content)) as archive:
        return "".join(archive.read(name).decode() for name in archive.namelist())


async def send_request(client, method, path, request):
    url = path.format(**request.path)
    options = {"params": request.params, "json": request.json, "data": request.data, "files": request.files}
    response = await client.request(method, url, **options)
    return "allowed" if response.is_success else response.json()["code"], read_text(response)


async def send_mutation(client, mutation):
    response = await client.post("/sync", json=build_sync_request([mutation]))
    error = response.json()["results"][0]["error"] if response.is_success else response.json()
    return error["code"] if error else "allowed", response.text


async def open_websocket(app, client, path):
    received, sent = asyncio.Queue(), asyncio.Queue()
    access_token = client.headers.get("Authorization", "").removeprefix("Bearer ")
    received.put_nowait({"type": "websocket.connect"})
    received.put_nowait({"type": "websocket.receive", "text": json.dumps({"accessToken": access_token})})
    scope = {"type": "websocket", "path": path, "headers": [], "query_string": b""}
    connection = asyncio.create_task(app(scope, received.get, sent.put))
    _, message = await sent.get(), await sent.get()
    received.put_nowait({"type": "websocket.disconnect"})
    await connection
    return "allowed" if message["type"] == "websocket.send" else "not_authenticated", message.get("text", "")


async def send_operation(app, client, operation, prepared):
    method, _, path = operation.partition(" ")
    if method == "WEBSOCKET":
        return await open_websocket(app, client, path)
    if path:
        return await send_request(client, method, path, prepared)
    assert prepared["type"] == operation
    return await send_mutation(client, prepared)
