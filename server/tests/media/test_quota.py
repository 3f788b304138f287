import asyncio

import pytest

from tests.media.samples import build_noise_photo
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
from tests.support.mutations import pull_changes
from tests.support.orders import create_order


@pytest.fixture
async def order(admin_client):
    """An order of a business whose quota is 1 MB."""
    order = await create_order(admin_client)
    await update_business_row(admin_client, storage_quota_mb=1)
    return order


@pytest.fixture
async def stored_ids(admin_client, order):
    """Three photos that fill the quota, oldest first."""
    return [(await upload_media(admin_client, order, build_third_mb_photo()))["id"] for _ in range(3)]


async def enable_auto_delete(client):
    (await client.patch("/business", json={"mediaPolicy": "autoDeleteOldest"})).raise_for_status()


async def test_default_policy_refuses_the_upload_and_deletes_nothing(admin_client, order, stored_ids):
    response = await post_media(admin_client, order, build_third_mb_photo())

    assert (response.status_code, response.json()["code"]) == (409, "storage_full")
    assert await list_media_ids(admin_client, order) == stored_ids
    assert len(list_stored_files(admin_client)) == 6


async def test_replay_succeeds_although_storage_is_now_full(admin_client, order, stored_ids):
    media = await upload_media(admin_client, order, build_third_mb_photo(), id=stored_ids[2])

    assert media["id"] == stored_ids[2]


@pytest.mark.parametrize(("size", "expected_deleted_count"), [((100, 100), 0), ((660, 660), 1), ((930, 930), 2)])
async def test_auto_delete_removes_only_as_many_of_the_oldest_as_needed(
    admin_client, order, stored_ids, size, expected_deleted_count
):
    await enable_auto_delete(admin_client)

    media = await upload_media(admin_client, order, build_noise_photo(size))

    assert await list_media_ids(admin_client, order) == [*stored_ids[expected_deleted_count:], media["id"]]
    assert await get_used_megabytes(admin_client) == sum_stored_megabytes(admin_client)


async def test_auto_delete_continues_past_one_batch(admin_client, order, stored_ids, monkeypatch):
    monkeypatch.setattr("kirkit.features.media.service.EVICTION_BATCH_SIZE", 1)
    await enable_auto_delete(admin_client)

    media = await upload_media(admin_client, order, build_noise_photo((930, 930)))

    assert await list_media_ids(admin_client, order) == [stored_ids[2], media["id"]]


async def test_order_that_lost_a_photo_is_pulled_again(admin_client, order, stored_ids):
    other_order = await create_order(admin_client)
    await update_business_row(admin_client, storage_quota_mb=1, media_policy="autoDeleteOldest")
    cursor = (await pull_changes(admin_client))["cursor"]

    await upload_media(admin_client, other_order, build_third_mb_photo())

    pulled_orders = (await pull_changes(admin_client, cursor))["orders"]
    assert {pulled["id"]: len(pulled["media"]) for pulled in pulled_orders} == {order["id"]: 2, other_order["id"]: 1}


async def test_auto_delete_leaves_older_media_of_other_businesses(admin_client, order, other_business_client):
    other_order = await create_order(other_business_client)
    other_media = await upload_media(other_business_client, other_order, build_third_mb_photo())
    await enable_auto_delete(admin_client)

    for _ in range(4):
        await upload_media(admin_client, order, build_third_mb_photo())

    assert await list_media_ids(other_business_client, other_order) == [other_media["id"]]


async def test_file_larger_than_the_quota_is_refused_with_nothing_deleted(admin_client, order, stored_ids):
    await enable_auto_delete(admin_client)

    response = await post_media(admin_client, order, build_noise_photo((1500, 1500)))

    assert response.json()["code"] == "storage_full"
    assert await list_media_ids(admin_client, order) == stored_ids
    assert len(list_stored_files(admin_client)) == 6


async def test_nothing_is_deleted_when_the_new_file_cannot_be_stored(
    admin_client, adapters, order, stored_ids, monkeypatch
):
    def fail_to_save(*_):
        raise OSError("No space left on device")

    await enable_auto_delete(admin_client)
    monkeypatch.setattr(adapters.media_storage, "save_file", fail_to_save)

    with pytest.raises(OSError, match="No space left"):
        await post_media(admin_client, order, build_third_mb_photo())

    assert await list_media_ids(admin_client, order) == stored_ids
    assert len(list_stored_files(admin_client)) == 6


@pytest.mark.parametrize(("policy", "expected_accepted_count"), [("block", 3), ("autoDeleteOldest", 12)])
async def test_concurrent_uploads_stay_within_the_quota(admin_client, order, policy, expected_accepted_count):
    await update_business_row(admin_client, media_policy=policy)

    responses = await asyncio.gather(*(post_media(admin_client, order, build_third_mb_photo()) for _ in range(12)))

    assert [response.status_code for response in responses].count(200) == expected_accepted_count
    assert len(await list_media_ids(admin_client, order)) == 3
    assert await get_used_megabytes(admin_client) == sum_stored_megabytes(admin_client)
