"""Uploads to a real server process. The memory tests read Linux's /proc."""

import asyncio
import struct
from datetime import timedelta

import httpx
import pytest
from PIL import Image

from dev.processes import start_api_process
from kirkit.features.common.writes import open_write
from kirkit.features.media.cleanup import delete_orphan_files
from tests.media.samples import build_android_video, build_photo, encode_image
from tests.support.clients import update_business_row
from tests.support.media import (
    build_third_mb_photo,
    get_used_megabytes,
    list_media_ids,
    list_stored_files,
    post_media,
    sum_stored_megabytes,
    upload_media,
)
from tests.support.messaging_servers import wait_for_value
from tests.support.orders import create_order

MEMORY_CAP_MB = 32
WAIT_TIMEOUT_SECONDS = 60


@pytest.fixture
def api_process(settings):
    environment = {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }
    with start_api_process(environment) as api_process:
        yield api_process


@pytest.fixture
async def process_client(api_process, admin_client):
    options = {"headers": admin_client.headers, "timeout": WAIT_TIMEOUT_SECONDS, "trust_env": False}
    async with httpx.AsyncClient(base_url=api_process.base_url, **options) as client:
        yield client


async def stream_half_of_a_form():
    yield b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n' + bytes(2 * 1024**2)
    await asyncio.Event().wait()


async def test_server_killed_in_mid_upload_leaves_the_quota_right_and_no_orphan(
    api_process, process_client, admin_client, runtime
):
    order = await create_order(admin_client)
    await update_business_row(admin_client, storage_quota_mb=1, media_policy="autoDeleteOldest")
    await asyncio.gather(*(upload_media(process_client, order, build_third_mb_photo()) for _ in range(8)))
    stored_ids = await list_media_ids(admin_client, order)
    headers = {"Content-Type": "multipart/form-data; boundary=x"}
    path = f"/orders/{order['id']}/media"
    half_upload = asyncio.create_task(process_client.post(path, content=stream_half_of_a_form(), headers=headers))

    # Holding the business's lock stops three more uploads between storing their files and committing.
    async with open_write(runtime, admin_client.actor):
        uploads = [asyncio.create_task(post_media(process_client, order, build_third_mb_photo())) for _ in range(3)]
        await wait_for_value(lambda: len(list_stored_files(admin_client)) == 12)
        api_process.process.kill()
        half_upload.cancel()
        await asyncio.gather(half_upload, *uploads, return_exceptions=True)
    await delete_orphan_files(runtime, min_age=timedelta(0))

    assert await list_media_ids(admin_client, order) == stored_ids
    assert len(list_stored_files(admin_client)) == 6
    assert await get_used_megabytes(admin_client) == sum_stored_megabytes(admin_client) <= 1


def build_padded_video(padding_mb):
    size_bytes = padding_mb * 1024**2
    return build_android_video() + struct.pack(">I4s", size_bytes, b"free") + bytes(size_bytes - 8)


async def test_large_and_refused_files_stay_under_the_memory_cap(api_process, process_client, admin_client):
    order = await create_order(admin_client)
    for content in (build_photo((1600, 1200)), build_android_video()):
        await upload_media(process_client, order, content)
    baseline_mb = api_process.get_peak_memory_mb()
    contents = [
        build_padded_video(190),
        build_padded_video(190)[: 150 * 1024**2],
        b"customer list\n" * 8_000_000,
        encode_image(Image.new("1", (9000, 9000)), "PNG"),
        build_android_video(seconds=45),
    ]

    responses = [await post_media(process_client, order, content) for content in contents]

    assert [response.json().get("code") for response in responses] == [
        None,
        "media_damaged",
        "media_unsupported",
        "media_dimensions_too_large",
        "video_too_long",
    ]
    assert api_process.get_peak_memory_mb() - baseline_mb < MEMORY_CAP_MB
