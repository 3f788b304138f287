from pathlib import Path
from uuid import uuid4

from sqlalchemy import delete, select, text, update

from kirkit.adapters.media_storage import MediaStorage
from kirkit.core.clock import get_now
from kirkit.features.backups.backup import DUMP_FILE_NAME, MEDIA_DIRECTORY_NAME
from kirkit.features.backups.order_numbers import read_order_numbers
from kirkit.features.backups.postgres_tools import restore_database
from kirkit.features.common.runtime import Runtime
from kirkit.models.business import Business
from kirkit.models.email import PendingEmail
from kirkit.models.sms import SmsLog

# Covers the orders created since the numbers were last recorded, which happens every minute.
ORDER_NUMBER_GAP = 1000


class RestoreError(Exception):
    """The restore was refused before anything was changed."""


def restore_media(storage: MediaStorage, media_directory: Path) -> None:
    for path in media_directory.rglob("*"):
        if path.is_file():
            with path.open("rb") as source:
                storage.save_file(path.relative_to(media_directory).as_posix(), source)


async def restore_backup(runtime: Runtime, backup_path: Path) -> None:
    """Copy the backup's rows and files, unchanged, into an empty database and the media storage."""
    if not (backup_path / DUMP_FILE_NAME).is_file():
        raise RestoreError(f"{backup_path} is not a backup: it has no {DUMP_FILE_NAME}")
    async with runtime.database.open_snapshot() as session:
        table_count = await session.scalar(text("SELECT count(*) FROM pg_tables WHERE schemaname = 'public'"))
    if table_count:
        raise RestoreError(f"DATABASE_URL must name an empty database, but it has {table_count} tables")
    restore_media(runtime.adapters.media_storage, backup_path / MEDIA_DIRECTORY_NAME)
    restore_database(runtime.settings.database_url, backup_path / DUMP_FILE_NAME)


async def reset_after_restore(runtime: Runtime, backup_directory: Path) -> None:
    """Account for what happened between the backup and the restore, which the database no longer knows."""
    order_numbers = read_order_numbers(backup_directory)
    async with runtime.database.open_transaction() as session:
        for business in await session.scalars(select(Business)):
            # A cursor with another epoch makes its device pull everything again.
            business.sync_epoch = uuid4()
            used_number = max(business.last_order_number, order_numbers.get(str(business.id), 0))
            business.last_order_number = used_number + ORDER_NUMBER_GAP
        # These may have been sent since. The outbox logs an attempted message as failed and returns its credit.
        await session.execute(
            update(SmsLog).where(SmsLog.due_at.is_not(None)).values(is_attempted=True, due_at=get_now())
        )
        await session.execute(delete(PendingEmail))
