"""The operator's backup and restore commands."""

import sys
from pathlib import Path

from kirkit.features.backups.backup import create_backup
from kirkit.features.backups.restore import RestoreError, reset_after_restore, restore_backup
from kirkit.features.common.runtime import Runtime
from kirkit.migrations.runner import migrate_database


def get_backup_directory(runtime: Runtime) -> Path:
    return runtime.settings.backup_directory or sys.exit("BACKUP_DIRECTORY is not set")


async def run_backup(runtime: Runtime) -> None:
    backup_path = await create_backup(runtime, get_backup_directory(runtime))
    print(backup_path or sys.exit("Another process is writing a backup"))


async def run_restore(runtime: Runtime, backup_path: Path) -> None:
    try:
        await restore_backup(runtime, backup_path)
    except RestoreError as error:
        sys.exit(str(error))
    migrate_database(runtime.settings.database_url)
    await reset_after_restore(runtime, backup_path.parent)
    print(f"Restored {backup_path}")


async def run_reset(runtime: Runtime) -> None:
    await reset_after_restore(runtime, get_backup_directory(runtime))
