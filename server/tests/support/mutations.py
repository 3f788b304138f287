"""Builds and sends mutations. Keyword arguments in camelCase are payload fields."""

from uuid import uuid4

from kirkit.core.clock import get_now


def build_id():
    return str(uuid4())


def build_mutation(mutation_type, occurred_at=None, **payload):
    occurred_at = occurred_at or get_now()
    return {"id": build_id(), "type": mutation_type, "occurredAt": occurred_at.isoformat(), "payload": payload}


def build_sync_request(mutations, sent_at=None, device_id=None):
    return {"sentAt": (sent_at or get_now()).isoformat(), "deviceId": device_id, "mutations": mutations}


async def send_mutations(client, mutations, sent_at=None, device_id=None):
    """Return the results."""
    response = await client.post("/sync", json=build_sync_request(mutations, sent_at, device_id))
    assert response.status_code == 200, response.text
    return response.json()["results"]


async def apply_mutations(client, *mutations, **options):
    """Fail unless every mutation is applied."""
    results = await send_mutations(client, mutations, **options)
    assert [result["error"] for result in results] == [None] * len(mutations), results


async def get_rejection_code(client, mutation):
    """Send one mutation, and return its error code, or None if it is applied."""
    [result] = await send_mutations(client, [mutation])
    return result["error"] and result["error"]["code"]


async def pull_pages(client, cursor=None):
    pages = [await client.get_json("/sync/changes", cursor=cursor)]
    while pages[-1]["hasMore"]:
        pages.append(await client.get_json("/sync/changes", cursor=pages[-1]["cursor"]))
    return pages


async def pull_changes(client, cursor=None):
    """Pull until caught up, and return the pages as one."""
    pages = await pull_pages(client, cursor)
    list_names = [name for name, value in pages[0].items() if isinstance(value, list)]
    lists = {name: [record for page in pages for record in page[name]] for name in list_names}
    return pages[-1] | lists | {"isReset": pages[0]["isReset"]}
