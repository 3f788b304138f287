"""The production adapters with a real Redis, Celery worker, SMTP server and Kannel."""

import os
from email import message_from_bytes, policy

import pytest
from aiosmtpd.controller import Controller

from kirkit.adapters.registry import build_production_adapters
from kirkit.adapters.sms_sender import KannelSmsSender
from kirkit.core.settings import Settings
from kirkit.domain.sms import SmsStatus
from tests.support.clients import register_business
from tests.support.messaging import list_sms_results
from tests.support.messaging_servers import KannelServer, RedisServer, run_celery, wait_for_value
from tests.support.orders import create_customer, create_order
from tests.support.ports import find_free_ports
from tests.support.staff import create_invitation


class Mailbox:
    def __init__(self):
        self.messages = {}

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - aiosmtpd's name for the hook.
        self.messages[envelope.rcpt_tos[0]] = message_from_bytes(envelope.content, policy=policy.default)
        return "250 OK"


@pytest.fixture(scope="module")
def directory(tmp_path_factory):
    return tmp_path_factory.mktemp("messaging")


@pytest.fixture(scope="module")
def redis_server(directory):
    with RedisServer(directory) as server:
        server.start()
        yield server


@pytest.fixture(scope="module")
def kannel(directory):
    with KannelServer(directory) as server:
        server.start()
        yield server


@pytest.fixture(scope="module")
def smtp_server():
    controller = Controller(Mailbox(), hostname="127.0.0.1", port=find_free_ports(1)[0], ready_timeout=60)
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture(scope="module")
def environment(database_url, directory, redis_server, kannel, smtp_server):
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "test-secret-key-of-at-least-32-characters",
        "PUBLIC_URL": "https://kirkit.test",
        "MEDIA_DIRECTORY": str(directory / "media"),
        "BCRYPT_COST": "4",
        "REDIS_URL": redis_server.url,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "SMTP_FROM": "Kirkit <kirkit@example.com>",
        "KANNEL_URL": kannel.url,
        "KANNEL_USERNAME": "kirkit",
        "KANNEL_PASSWORD": "test-password",
        "KANNEL_SENDER": "KIRKIT",
    }


@pytest.fixture(scope="module")
def settings(environment):
    return Settings(**{name.lower(): value for name, value in environment.items()})


@pytest.fixture(scope="module")
def worker(environment, directory):
    """Runs without the scheduler, so it delivers only what the API publishes."""
    arguments = ["worker", "--concurrency", "2", "--without-mingle"]
    with run_celery(arguments, os.environ | environment, directory / "worker.log", "ready.") as process:
        yield
        process.terminate()
        process.wait()


@pytest.fixture
def adapters(settings, worker):
    return build_production_adapters(settings)


def build_sender(url, password="test-password"):
    return KannelSmsSender(url=url, username="kirkit", password=password, sender="KIRKIT")


async def test_invitation_arrives_by_smtp(app, smtp_server):
    admin_client = await register_business(app, language="tr")

    invitation = await create_invitation(admin_client)

    message = await wait_for_value(lambda: smtp_server.handler.messages.get(invitation["email"]))
    assert message["Subject"] == "Moda Halı Yıkama sizi Kirkit'e davet ediyor"
    assert invitation["code"] in message.get_content()


async def test_turkish_creation_sms_arrives_intact(app, kannel):
    admin_client = await register_business(app, language="tr", businessName="Işıl Çağ Şöför İğne")

    order = await create_order(admin_client, await create_customer(admin_client, phone="+905320000011"))

    parts = await wait_for_value(lambda: len(texts := kannel.list_texts("+905320000011")) == 2 and texts)
    link = f"https://kirkit.test/public/track/{order['trackingToken']}"
    assert "".join(parts) == f"Işıl Çağ Şöför İğne: 1 nolu siparişiniz alındı. {link}"


@pytest.mark.parametrize(
    ("to", "body"), [("+905320000012", "Total 50% & 1+1 @ Ç ö ü"), ("+905320000013", "çğıİşŞ ₺5 m² 👍")]
)
async def test_short_text_arrives_as_one_part(kannel, to, body):
    status = await build_sender(kannel.url).send(to, body)

    assert (status, await wait_for_value(lambda: kannel.list_texts(to))) == (SmsStatus.SENT, [body])


async def test_wrong_gateway_password_is_a_failure(kannel):
    assert await build_sender(kannel.url, password="wrong").send("+905320000014", "Merhaba") is SmsStatus.FAILED


async def test_stopped_gateway_is_a_failure(tmp_path):
    with KannelServer(tmp_path) as server:
        server.start()

    assert await build_sender(server.url).send("+905320000015", "Merhaba") is SmsStatus.FAILED


async def test_messages_committed_while_redis_is_down_are_sent_when_it_returns(
    admin_client, environment, directory, redis_server, kannel, smtp_server
):
    arguments = ["beat", "--schedule", str(directory / "schedule")]
    log_path = directory / "beat.log"
    with run_celery(arguments, os.environ | environment, log_path, "Sending due task deliver_pending_sms"):
        redis_server.close()
        order = await create_order(admin_client, await create_customer(admin_client, phone="+905320000016"))
        invitation = await create_invitation(admin_client)
        await wait_for_value(lambda: "Message Error" in log_path.read_text())
        assert await list_sms_results(admin_client, order) == [("orderCreated", "queued", None)]

        redis_server.start()

        await wait_for_value(lambda: kannel.list_texts("+905320000016"))
        await wait_for_value(lambda: invitation["email"] in smtp_server.handler.messages)
