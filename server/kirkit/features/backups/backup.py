"""A backup is a directory named by its UTC time, with a database dump and every media file."""

import asyncio
import fcntl
import logging
import shutil
from datetime import UTC, datetime, timedelta
from pathlib import Path

from kirkit.adapters.media_storage import MediaStorage
from kirkit.core.clock import get_now
from kirkit.features.backups.order_numbers import record_order_numbers
from kirkit.features.backups.postgres_tools import dump_database
from kirkit.features.common.runtime import Runtime

logger = logging.getLogger(__name__)

NAME_FORMAT = "%Y%m%dT%H%M%SZ"
NAME_GLOB = "????????T??????Z"
DUMP_FILE_NAME = "database.dump"
MEDIA_DIRECTORY_NAME = "media"


def list_backups(backup_directory: Path) -> list[Path]:
    """Return the complete backups, oldest first."""
    return sorted(backup_directory.glob(NAME_GLOB))


def get_backup_time(backup_path: Path) -> datetime:
    return datetime.strptime(backup_path.name, NAME_FORMAT).replace(tzinfo=UTC)


def copy_new_media(storage: MediaStorage, backup_path: Path, previous_backup_path: Path | None) -> None:
    """A stored file never changes, so one that the previous backup holds is hard-linked instead of copied."""
    for stored_file in storage.list_files(""):
        relative_path = Path(MEDIA_DIRECTORY_NAME, stored_file.key)
        target_path = backup_path / relative_path
        if target_path.exists():
            continue
        target_path.parent.mkdir(parents=True, exist_ok=True)
        if previous_backup_path and (previous_backup_path / relative_path).exists():
            target_path.hardlink_to(previous_backup_path / relative_path)
            continue
        try:
            with target_path.open("wb") as target:
                target.writelines(storage.read_file(stored_file.key))
        except FileNotFoundError:  # Deleted since it was listed.
            target_path.unlink()


def write_backup(runtime: Runtime, backup_directory: Path) -> Path:
    previous_backup_path = max(list_backups(backup_directory), default=None)
    partial_path = backup_directory / ".partial"
    shutil.rmtree(partial_path, ignore_errors=True)
    partial_path.mkdir(mode=0o700)
    # The first pass has the files that are deleted during the dump, and the second those added before it starts.
    copy_new_media(runtime.adapters.media_storage, partial_path, previous_backup_path)
    backup_time = get_now()
    dump_database(runtime.settings.database_url, partial_path / DUMP_FILE_NAME)
    copy_new_media(runtime.adapters.media_storage, partial_path, previous_backup_path)
    return partial_path.rename(backup_directory / backup_time.strftime(NAME_FORMAT))


def delete_expired_backups(backup_directory: Path, retention_days: int) -> None:
    for backup_path in list_backups(backup_directory):
        if get_now() - get_backup_time(backup_path) > timedelta(days=retention_days):
            shutil.rmtree(backup_path)


async def create_backup(runtime: Runtime, backup_directory: Path) -> Path | None:
    """Return the new backup's path, or None if another process is writing one."""
    await record_order_numbers(runtime)
    with (backup_directory / ".lock").open("w") as lock_file:
        try:
            fcntl.flock(lock_file, fcntl.LOCK_EX | fcntl.LOCK_NB)
        except BlockingIOError:
            return None
        backup_path = await asyncio.to_thread(write_backup, runtime, backup_directory)
        # Only after a success, so that a run of failures never deletes the last good backup.
        await asyncio.to_thread(delete_expired_backups, backup_directory, runtime.settings.backup_retention_days)
    logger.info("Backup %s is complete", backup_path.name)
    return backup_path


async def create_nightly_backup(runtime: Runtime) -> None:
    """Back up once per UTC day, which starts at 03:00 in Turkey. A missed or failed run is made up by the next."""
    backup_directory = runtime.settings.backup_directory
    if backup_directory is None:
        return
    if all(get_backup_time(path).date() != get_now().date() for path in list_backups(backup_directory)):
        await create_backup(runtime, backup_directory)
