from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from kirkit.features.media.cleanup import delete_orphan_files
from tests.support.media import list_stored_files, upload_media
from tests.support.orders import create_order


def save_file(client, path):
    client.runtime.adapters.media_storage.save_file(f"{client.business_id}/{path}", BytesIO(b"x"))


async def test_files_without_a_record_are_deleted_and_others_kept(admin_client, runtime):
    await upload_media(admin_client, await create_order(admin_client))
    expected_files = set(list_stored_files(admin_client))
    for suffix in (".jpg", ".jpg.thumbnail.jpg", ".mp4.partial"):
        save_file(admin_client, f"media/{uuid4().hex}{suffix}")

    await delete_orphan_files(runtime, min_age=timedelta(0))

    assert set(list_stored_files(admin_client)) == expected_files


async def test_file_of_an_upload_in_progress_is_kept(admin_client, runtime):
    save_file(admin_client, f"media/{uuid4().hex}.jpg")

    await delete_orphan_files(runtime)

    assert len(list_stored_files(admin_client)) == 1


async def test_files_of_other_features_are_kept(admin_client, runtime):
    save_file(admin_client, "exports/orders.csv")

    await delete_orphan_files(runtime, min_age=timedelta(0))

    assert len(list_stored_files(admin_client)) == 1
