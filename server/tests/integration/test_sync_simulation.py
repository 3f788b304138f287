import asyncio
import json
import os
from pathlib import Path

from tests.support.clients import PASSWORD, add_staff_client

REPOSITORY_ROOT = Path(__file__).parents[3]


async def test_five_devices_end_equal_to_the_server_despite_faults(admin_client, database_url):
    staff_clients = [await add_staff_client(admin_client, role) for role in ["callcenter", "field", "field"]]
    # The administrator has two devices.
    clients = [admin_client, admin_client, *staff_clients]
    options = {
        "seed": int(os.environ.get("SIMULATION_SEED", "1")),
        "actionCount": int(os.environ.get("SIMULATION_ACTIONS", "1000")),
        "credentials": [{"email": client.email, "password": PASSWORD} for client in clients],
    }

    simulation = await asyncio.create_subprocess_exec(
        # Node 20 has a WebSocket client only behind this flag.
        *["node", "--experimental-websocket", "--import", "tsx", "test/simulation/main.ts", json.dumps(options)],
        cwd=REPOSITORY_ROOT,
        env=os.environ | {"DATABASE_URL": database_url},
    )

    assert await simulation.wait() == 0
