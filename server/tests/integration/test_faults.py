"""Faults under write load, in an installation that has its own PostgreSQL and Redis."""

import signal

import pytest

from tests.support.deployment import WriteLoad, run_deployment
from tests.support.media import post_media, upload_media
from tests.support.messaging_servers import wait_for_value


@pytest.fixture(scope="module")
async def deployment(tmp_path_factory):
    async with run_deployment(tmp_path_factory.mktemp("deployment")) as deployment:
        yield deployment


@pytest.fixture
async def write_load(deployment):
    deployment.sms_texts.clear()
    async with WriteLoad(deployment.api.url) as write_load:
        await write_load.wait_for_orders()
        await wait_for_value(lambda: deployment.sms_texts)
        yield write_load


async def list_orders(client):
    orders, parameters = [], {}
    while True:
        page = (await client.get("/orders", params=parameters)).raise_for_status().json()
        orders += page["items"]
        if page["nextCursor"] is None:
            return orders
        parameters = {"cursor": page["nextCursor"]}


async def assert_recovered(deployment, write_load):
    """Writes and SMS have resumed, each acknowledged write is stored once, and no SMS was sent twice."""
    await write_load.wait_for_orders()
    await write_load.stop()
    await wait_for_value(
        lambda: deployment.execute("SELECT FROM sms_logs WHERE status = 'queued' AND NOT is_attempted") == 0
    )
    await wait_for_value(
        lambda: any(write_load.acknowledged_orders[-1]["trackingToken"] in text for text in deployment.sms_texts)
    )
    # Ends the timeout of each attempt that the fault interrupted, which is when a second attempt could occur.
    deployment.execute("UPDATE sms_logs SET due_at = now() WHERE due_at IS NOT NULL")
    await wait_for_value(lambda: deployment.execute("SELECT FROM sms_logs WHERE due_at IS NOT NULL") == 0)

    orders = await list_orders(write_load.client)
    assert {order["id"]: order["paid"] for order in orders} == {
        order["id"]: "100.00" for order in write_load.acknowledged_orders
    }
    assert [order["number"] for order in orders] == list(range(len(orders), 0, -1))
    for order in orders:
        [sms_log] = order["smsLogs"]
        send_count = sum(order["trackingToken"] in text for text in deployment.sms_texts)
        assert (sms_log["status"], send_count) in {("sent", 1), ("failed", 1), ("failed", 0)}


async def test_service_recovers_when_the_api_processes_are_killed(deployment, write_load):
    deployment.kill_api_processes()
    await wait_for_value(lambda: write_load.failure_count > 0)

    await assert_recovered(deployment, write_load)


@pytest.mark.parametrize("signal_number", [signal.SIGINT, signal.SIGQUIT], ids=["fast shutdown", "crash"])
async def test_service_recovers_when_postgresql_restarts(deployment, write_load, signal_number):
    deployment.postgresql.stop(signal_number)
    await wait_for_value(lambda: write_load.failure_count >= 10)
    deployment.postgresql.start()

    await assert_recovered(deployment, write_load)


async def test_writes_continue_while_redis_is_stopped(deployment, write_load):
    deployment.redis.close()
    await write_load.wait_for_orders()
    deployment.redis.start()

    await assert_recovered(deployment, write_load)
    assert write_load.failure_count == 0


async def test_no_sms_is_sent_twice_when_the_worker_is_killed(deployment, write_load):
    deployment.worker.kill()
    await write_load.wait_for_orders()
    await write_load.stop()
    deployment.worker.start()

    await assert_recovered(deployment, write_load)


async def test_uploads_fail_and_resume_with_the_media_storage(deployment, write_load):
    order = write_load.acknowledged_orders[0]
    first_media = await upload_media(write_load.client, order)
    # A file in the directory's place fails every access, also for root.
    moved_directory = deployment.media_directory.rename(deployment.media_directory.with_name("unmounted"))
    deployment.media_directory.touch()
    failed_response = await post_media(write_load.client, order)
    await write_load.wait_for_orders()
    deployment.media_directory.unlink()
    moved_directory.rename(deployment.media_directory)
    second_media = await upload_media(write_load.client, order)

    await assert_recovered(deployment, write_load)
    stored_media = (await write_load.client.get(f"/orders/{order['id']}")).json()["media"]
    assert failed_response.is_server_error
    assert [media["id"] for media in stored_media] == [first_media["id"], second_media["id"]]
    assert [(await write_load.client.get(media["url"])).status_code for media in stored_media] == [200, 200]
