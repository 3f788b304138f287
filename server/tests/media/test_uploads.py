import asyncio
from datetime import timedelta

import pytest

from kirkit.core.clock import get_now
from tests.media.samples import build_android_video, build_browser_video, build_iphone_video, build_photo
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
from tests.support.mutations import apply_mutations, build_id, build_mutation, pull_changes
from tests.support.orders import create_order, get_order


@pytest.fixture
async def order(admin_client):
    return await create_order(admin_client)


async def test_upload_is_listed_on_the_order_with_its_phase_and_item(admin_client, order):
    item_id = order["items"][0]["id"]

    await upload_media(admin_client, order, phase="after", itemId=item_id)

    [media] = (await get_order(admin_client, order["id"]))["media"]
    assert (media["kind"], media["phase"], media["itemId"]) == ("photo", "after", item_id)


@pytest.mark.parametrize("build_sample", [build_iphone_video, build_browser_video])
async def test_video_is_recognised_whatever_its_file_name(admin_client, order, build_sample):
    media = await upload_media(admin_client, order, build_sample())

    assert (media["kind"], round(media["durationSeconds"])) == ("video", 2)


async def test_upload_reaches_other_devices_through_the_pull(admin_client, order):
    cursor = (await pull_changes(admin_client))["cursor"]

    media = await upload_media(admin_client, order)

    [pulled_order] = (await pull_changes(admin_client, cursor))["orders"]
    assert [pulled["id"] for pulled in pulled_order["media"]] == [media["id"]]


async def test_concurrent_replays_are_stored_and_counted_once(admin_client, order):
    media_id = build_id()

    await asyncio.gather(*(upload_media(admin_client, order, build_third_mb_photo(), id=media_id) for _ in range(4)))

    assert await list_media_ids(admin_client, order) == [media_id]
    assert len(list_stored_files(admin_client)) == 2
    assert await get_used_megabytes(admin_client) == sum_stored_megabytes(admin_client)


async def test_id_of_another_business_is_refused(admin_client, order, other_business_client):
    media = await upload_media(admin_client, order)

    response = await post_media(other_business_client, await create_order(other_business_client), id=media["id"])

    assert (response.status_code, response.json()["code"]) == (409, "already_exists")


async def test_capture_for_an_item_of_another_order_is_kept_on_the_order_alone(admin_client, order):
    other_order = await create_order(admin_client)

    media = await upload_media(admin_client, order, itemId=other_order["items"][0]["id"])

    assert media["itemId"] is None


async def test_removing_an_item_keeps_its_media_on_the_order(admin_client, order):
    item_id = order["items"][0]["id"]
    await upload_media(admin_client, order, itemId=item_id)

    await apply_mutations(admin_client, build_mutation("item.remove", id=item_id, orderId=order["id"]))

    assert [media["itemId"] for media in (await get_order(admin_client, order["id"]))["media"]] == [None]


async def test_capture_time_of_an_offline_photo_is_kept(admin_client, order):
    media = await upload_media(admin_client, order, capturedAt="2024-03-05T09:30:00Z")

    assert media["capturedAt"] == "2024-03-05T09:30:00Z"


@pytest.mark.parametrize(
    ("build_content", "expected"),
    [
        (lambda: build_photo()[:-200], (422, "media_damaged")),
        (lambda: b"customer list", (415, "media_unsupported")),
        (lambda: build_android_video(seconds=45), (422, "video_too_long")),
    ],
)
async def test_refused_file_stores_nothing(admin_client, order, build_content, expected):
    response = await post_media(admin_client, order, build_content())

    assert (response.status_code, response.json()["code"]) == expected
    assert list_stored_files(admin_client) == []


@pytest.mark.parametrize(
    ("request_options", "expected_field"),
    [
        ({"data": {"phase": "during"}, "files": {"file": b"x"}}, "phase"),
        ({"data": {"phase": "before", "file": "text"}}, "file"),
        ({"json": {"phase": "before"}}, "file"),
    ],
)
async def test_invalid_form_names_the_field(admin_client, order, request_options, expected_field):
    response = await admin_client.post(f"/orders/{order['id']}/media", **request_options)

    assert (response.status_code, response.json()["message"].split(":")[0]) == (422, expected_field)


async def test_body_above_200_megabytes_is_refused_by_its_declared_length(admin_client, order):
    headers = {"Content-Type": "multipart/form-data; boundary=x", "Content-Length": str(201 * 1024**2)}

    response = await admin_client.post(f"/orders/{order['id']}/media", content=b"--x", headers=headers)

    assert (response.status_code, response.json()["message"]) == (413, "The request body exceeds the limit of 200 MB")


async def test_expired_business_cannot_upload(admin_client, order):
    await update_business_row(admin_client, trial_ends_at=get_now() - timedelta(days=1))

    response = await post_media(admin_client, order)

    assert response.json()["code"] == "read_only"
    assert list_stored_files(admin_client) == []


async def test_capture_from_before_the_expiry_is_still_accepted(admin_client, order):
    await update_business_row(admin_client, trial_ends_at=get_now() - timedelta(days=1))

    response = await post_media(admin_client, order, capturedAt=(get_now() - timedelta(days=2)).isoformat())

    assert response.status_code == 200


async def test_deletion_releases_the_quota_and_the_files_and_can_be_repeated(admin_client, order):
    media = await upload_media(admin_client, order, build_third_mb_photo())

    responses = [await admin_client.delete(f"/orders/{order['id']}/media/{media['id']}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert await list_media_ids(admin_client, order) == []
    assert (await get_used_megabytes(admin_client), list_stored_files(admin_client)) == (0, [])
