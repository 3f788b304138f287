import asyncio
from collections.abc import Iterator
from datetime import timedelta
from itertools import islice

from sqlalchemy import select

from kirkit.adapters.media_storage import StoredFile
from kirkit.core.clock import get_now
from kirkit.features.common.runtime import Runtime
from kirkit.features.media.files import STORAGE_KEY_PATTERN
from kirkit.models.media import Media

# A younger file may belong to an upload that is about to commit its record.
ORPHAN_MIN_AGE = timedelta(hours=1)
BATCH_SIZE = 1000


def take_batch(stored_files: Iterator[StoredFile]) -> list[StoredFile]:
    return list(islice(stored_files, BATCH_SIZE))


async def delete_orphan_files(runtime: Runtime, min_age: timedelta = ORPHAN_MIN_AGE) -> int:
    """Delete the media files that no record refers to, and return their count. Other files are left alone."""
    storage = runtime.adapters.media_storage
    cutoff = get_now() - min_age
    stored_files = storage.list_files("")
    deleted_count = 0
    while batch := await asyncio.to_thread(take_batch, stored_files):
        storage_keys = {
            stored_file.key: match[0]
            for stored_file in batch
            if stored_file.modified_at <= cutoff and (match := STORAGE_KEY_PATTERN.match(stored_file.key))
        }
        statement = select(Media.storage_key).where(Media.storage_key.in_(set(storage_keys.values())))
        async with runtime.database.open_snapshot() as session:
            used_keys = set(await session.scalars(statement))
        for key, storage_key in storage_keys.items():
            if storage_key not in used_keys:
                await asyncio.to_thread(storage.delete_file, key)
                deleted_count += 1
    return deleted_count
