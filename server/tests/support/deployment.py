"""A whole production installation on loopback, and devices that keep writing to it."""

import asyncio
import os
import signal
import threading
from contextlib import ExitStack, asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from pathlib import Path
from urllib.parse import parse_qs, urlsplit

import httpx
import psycopg

from dev.databases import connect_database
from kirkit.migrations.runner import migrate_database
from tests.support.clients import build_registration
from tests.support.messaging_servers import TIMEOUT_SECONDS, RedisServer, wait_for_value
from tests.support.mutations import build_sync_request
from tests.support.orders import build_customer_mutation, build_order_mutation, build_payment_mutation
from tests.support.services import Service, run_postgresql, run_supervised_api, run_worker

DEVICE_COUNT = 4


@contextmanager
def run_sms_gateway():
    """Yield the URL of a stand-in for Kannel, and the list of the texts that it has accepted."""
    texts = []

    class Handler(BaseHTTPRequestHandler):
        def do_GET(self):
            texts.append(parse_qs(urlsplit(self.path).query)["text"][0])
            self.send_response_only(202)
            self.end_headers()
            self.wfile.write(b"0: Accepted for delivery")

    with ThreadingHTTPServer(("127.0.0.1", 0), Handler) as server:
        threading.Thread(target=server.serve_forever, daemon=True).start()
        try:
            yield f"http://127.0.0.1:{server.server_port}/cgi-bin/sendsms", texts
        finally:
            server.shutdown()


@dataclass(frozen=True)
class Deployment:
    postgresql: Service
    redis: RedisServer
    api: Service
    worker: Service
    media_directory: Path
    sms_texts: list

    def execute(self, statement):
        with connect_database(self.postgresql.url) as connection:
            return connection.execute(statement).rowcount

    def kill_api_processes(self):
        """Kill the processes that serve requests, and leave their supervisor. Reads Linux's /proc."""
        supervisor_id = self.api.process.pid
        for process_id in Path(f"/proc/{supervisor_id}/task/{supervisor_id}/children").read_text().split():
            if "resource_tracker" not in Path(f"/proc/{process_id}/cmdline").read_text():
                os.kill(int(process_id), signal.SIGKILL)


def is_database_ready(database_url):
    with suppress(psycopg.OperationalError), connect_database(database_url):
        return True
    return False


def build_client(base_url):
    return httpx.AsyncClient(base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False)


def is_api_ready(base_url):
    with suppress(httpx.TransportError):
        return httpx.get(f"{base_url}/health", trust_env=False).is_success
    return False


@asynccontextmanager
async def run_deployment(directory):
    with ExitStack() as stack:
        postgresql, redis = stack.enter_context(run_postgresql()), stack.enter_context(RedisServer(directory))
        redis.start()
        gateway_url, sms_texts = stack.enter_context(run_sms_gateway())
        await wait_for_value(lambda: is_database_ready(postgresql.url))
        migrate_database(postgresql.url)
        environment = {
            "DATABASE_URL": postgresql.url,
            "REDIS_URL": redis.url,
            "SECRET_KEY": "test-secret-key-of-at-least-32-characters",
            "PUBLIC_URL": "https://kirkit.test",
            "MEDIA_DIRECTORY": str(directory / "media"),
            "BACKUP_DIRECTORY": str(directory / "backups"),
            "KANNEL_URL": gateway_url,
            "KANNEL_USERNAME": "kirkit",
            "KANNEL_PASSWORD": "password",
            "KANNEL_SENDER": "Kirkit",
            "LOG_LEVEL": "WARNING",
            "BCRYPT_COST": "4",
        }
        api = stack.enter_context(run_supervised_api(environment))
        worker = stack.enter_context(run_worker(environment, directory))
        await wait_for_value(lambda: is_api_ready(api.url))
        yield Deployment(postgresql, redis, api, worker, directory / "media", sms_texts)


class WriteLoad:
    """Devices of a new business that create and pay orders. Like the app, each resends until it has an answer."""

    def __init__(self, base_url):
        self.client = build_client(base_url)
        self.acknowledged_orders = []
        self.failure_count = 0
        self._is_running = True

    async def __aenter__(self):
        tokens = (await self.client.post("/auth/register", json=build_registration())).raise_for_status().json()
        self.client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
        self._devices = asyncio.gather(*(self._run_device() for _ in range(DEVICE_COUNT)))
        return self

    async def __aexit__(self, *_):
        self._devices.cancel()
        await asyncio.wait([self._devices])
        await self.client.aclose()

    async def wait_for_orders(self, order_count=10):
        """Return once `order_count` more orders are acknowledged."""
        target_count = len(self.acknowledged_orders) + order_count
        await wait_for_value(lambda: len(self.acknowledged_orders) >= target_count or self._devices.done())

    async def stop(self):
        self._is_running = False
        await asyncio.wait_for(self._devices, TIMEOUT_SECONDS)

    async def _run_device(self):
        while self._is_running:
            customer = build_customer_mutation()
            order = build_order_mutation(customer["payload"])
            results = await self._push([customer, order, build_payment_mutation(order["payload"], "100.00")])
            assert [result["status"] for result in results] == ["applied"] * 3, results
            self.acknowledged_orders.append(order["payload"])

    async def _push(self, mutations):
        while True:
            with suppress(httpx.TransportError):
                response = await self.client.post("/sync", json=build_sync_request(mutations))
                if response.status_code != 503:
                    return response.raise_for_status().json()["results"]
            self.failure_count += 1
            await asyncio.sleep(0.2)
