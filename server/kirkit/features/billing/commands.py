import argparse
import asyncio
import sys
from collections.abc import Awaitable, Callable
from typing import TypeVar

from kirkit.core.database import Database
from kirkit.core.errors import ApplicationError
from kirkit.core.settings import DatabaseSettings
from kirkit.features.billing.confirmation import confirm_purchase, list_pending_purchases

ResultT = TypeVar("ResultT")


async def run_on_database(operation: Callable[[Database], Awaitable[ResultT]]) -> ResultT:
    database = Database(DatabaseSettings().database_url)
    try:
        return await operation(database)
    finally:
        await database.close()


def print_pending_purchases(_: argparse.Namespace) -> None:
    lines = asyncio.run(run_on_database(list_pending_purchases))
    sys.stdout.write("\n".join(lines or ["No purchase is waiting for a transfer"]) + "\n")


def run_purchase_confirmation(arguments: argparse.Namespace) -> None:
    try:
        description = asyncio.run(run_on_database(lambda database: confirm_purchase(database, arguments.reference)))
    except ApplicationError as error:
        sys.exit(error.message)
    sys.stdout.write(f"Confirmed: {description}\n")
