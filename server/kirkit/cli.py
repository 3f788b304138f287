"""Operator commands: python -m kirkit.cli --help."""

import argparse
import asyncio
import json
from collections.abc import Awaitable, Callable
from functools import partial
from pathlib import Path

from kirkit.adapters.registry import build_production_adapters
from kirkit.application import build_openapi_document
from kirkit.core.settings import DatabaseSettings, Settings
from kirkit.features.backups.commands import run_backup, run_reset, run_restore
from kirkit.features.billing.commands import print_pending_purchases, run_purchase_confirmation
from kirkit.features.common.runtime import Runtime, build_runtime
from kirkit.migrations.runner import migrate_database


def print_openapi(_: argparse.Namespace) -> None:
    print(json.dumps(build_openapi_document(), indent=2))


def run_migrations(_: argparse.Namespace) -> None:
    migrate_database(DatabaseSettings().database_url)


async def run_with_runtime(command: Callable[[Runtime], Awaitable[None]]) -> None:
    settings = Settings()
    runtime = build_runtime(settings, build_production_adapters(settings))
    try:
        await command(runtime)
    finally:
        await runtime.database.close()


def add_backup_commands(commands: "argparse._SubParsersAction[argparse.ArgumentParser]") -> None:
    backup = commands.add_parser("backup", help="write a backup to BACKUP_DIRECTORY now")
    backup.set_defaults(run=lambda _: asyncio.run(run_with_runtime(run_backup)))
    restore = commands.add_parser("restore", help="restore a backup into the empty database at DATABASE_URL")
    restore.add_argument("path", type=lambda text: Path(text).resolve(), help="a directory in BACKUP_DIRECTORY")
    restore.set_defaults(
        run=lambda options: asyncio.run(run_with_runtime(partial(run_restore, backup_path=options.path)))
    )
    reset = commands.add_parser("reset-after-restore", help="finish a restore that was made with PostgreSQL's tools")
    reset.set_defaults(run=lambda _: asyncio.run(run_with_runtime(run_reset)))


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m kirkit.cli")
    commands = parser.add_subparsers(required=True, metavar="COMMAND")
    add_backup_commands(commands)
    commands.add_parser("migrate", help="bring DATABASE_URL to the latest schema").set_defaults(run=run_migrations)
    commands.add_parser("openapi", help="print the OpenAPI document").set_defaults(run=print_openapi)
    purchases = commands.add_parser("purchases", help="list the purchases that wait for a bank transfer")
    purchases.set_defaults(run=lambda _: asyncio.run(run_with_runtime(print_pending_purchases)))
    confirmation = commands.add_parser("confirm-purchase", help="grant a package whose transfer has arrived")
    confirmation.add_argument("reference", help="the reference in the transfer's description")
    confirmation.set_defaults(
        run=lambda options: asyncio.run(
            run_with_runtime(partial(run_purchase_confirmation, reference=options.reference))
        )
    )
    return parser


if __name__ == "__main__":
    arguments = build_parser().parse_args()
    arguments.run(arguments)
