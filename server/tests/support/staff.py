import re
import secrets
from dataclasses import replace
from ipaddress import IPv4Address

import httpx

from tests.support.clients import PASSWORD, build_email
from tests.support.mutations import build_id


def build_visitor(app, address=None):
    """Return a signed-out client, by default with a network address and so rate limits of its own."""
    address = address or str(IPv4Address(secrets.randbits(32)))
    return httpx.AsyncClient(transport=httpx.ASGITransport(app, client=(address, 1)), base_url="https://kirkit.test")


def disable_email(app):
    runtime = app.state.runtime
    app.state.runtime = replace(runtime, adapters=replace(runtime.adapters, email_sender=None))


def build_invitation(**fields):
    return {"id": build_id(), "email": build_email(), "role": "field"} | fields


def build_acceptance(invitation, **fields):
    return {"code": invitation["code"], "displayName": "Emre Çelik", "password": PASSWORD} | fields


async def create_invitation(client, **fields):
    response = await client.post("/invitations", json=build_invitation(**fields))
    assert response.status_code == 200, response.text
    return response.json()


def list_emails(client, address):
    return [message for message in client.runtime.adapters.email_sender.messages if message.to == address]


async def request_reset_code(client):
    response = await build_visitor(client.app).post("/auth/password-reset", json={"email": client.email})
    assert response.status_code == 204, response.text
    return re.search(r"^\w{5}-\w{5}$", list_emails(client, client.email)[-1].body, re.MULTILINE)[0]


def get_error(response):
    return response.status_code, response.json()["code"]
