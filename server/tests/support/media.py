from kirkit.features.media.files import THUMBNAIL_SUFFIX
from tests.media.samples import build_noise_photo, build_photo

# Three such photos fit in a quota of 1 MB, and four do not.
THIRD_MB_SIZE = (660, 660)


def post_media(client, order, content=None, **fields):
    files = {"file": ("photo.jpg", build_photo() if content is None else content, "image/jpeg")}
    return client.post(f"/orders/{order['id']}/media", data={"phase": "before"} | fields, files=files)


async def upload_media(client, order, content=None, **fields):
    response = await post_media(client, order, content, **fields)
    assert response.status_code == 200, response.text
    return response.json()


def build_third_mb_photo():
    return build_noise_photo(THIRD_MB_SIZE)


async def list_media_ids(client, order):
    return [media["id"] for media in (await client.get_json(f"/orders/{order['id']}"))["media"]]


def list_stored_files(client):
    return list(client.runtime.adapters.media_storage.list_files(f"{client.business_id}/"))


def sum_stored_megabytes(client):
    """Return the size of the business's stored files without thumbnails, rounded like `storageUsedMb`."""
    sizes = [file.size_bytes for file in list_stored_files(client) if not file.key.endswith(THUMBNAIL_SUFFIX)]
    return round(sum(sizes) / 1024**2, 2)


async def get_used_megabytes(client):
    return (await client.get_json("/business"))["storageUsedMb"]
