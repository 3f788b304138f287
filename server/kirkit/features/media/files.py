"""The two stored files of a media record: its content at `storage_key`, and its thumbnail beside that."""

import asyncio
import re
from collections.abc import Iterable
from typing import IO
from uuid import UUID, uuid4

from kirkit.adapters.media_storage import MediaStorage

THUMBNAIL_SUFFIX = ".thumbnail.jpg"
# Also matches the start of a thumbnail's key, and of a partial file's.
STORAGE_KEY_PATTERN = re.compile(r"[0-9a-f-]{36}/media/[0-9a-f]{32}\.[0-9a-z]+")
EXTENSION_BY_CONTENT_TYPE = {"image/jpeg": "jpg", "video/mp4": "mp4", "video/webm": "webm"}


def create_storage_key(business_id: UUID, content_type: str) -> str:
    return f"{business_id}/media/{uuid4().hex}.{EXTENSION_BY_CONTENT_TYPE[content_type]}"


async def save_files(storage: MediaStorage, storage_key: str, content: IO[bytes], thumbnail: IO[bytes]) -> None:
    await asyncio.to_thread(storage.save_file, storage_key, content)
    await asyncio.to_thread(storage.save_file, storage_key + THUMBNAIL_SUFFIX, thumbnail)


async def delete_files(storage: MediaStorage, storage_keys: Iterable[str]) -> None:
    for storage_key in storage_keys:
        await asyncio.to_thread(storage.delete_file, storage_key)
        await asyncio.to_thread(storage.delete_file, storage_key + THUMBNAIL_SUFFIX)
