"""Records each business's last order number outside the database, so that a restore can skip the used ones."""

import json
from pathlib import Path
from uuid import uuid4

from sqlalchemy import select

from kirkit.features.common.runtime import Runtime
from kirkit.models.business import Business

FILE_NAME = "order_numbers.json"


def read_order_numbers(backup_directory: Path) -> dict[str, int]:
    """Return the highest recorded order number by business ID."""
    path = backup_directory / FILE_NAME
    order_numbers: dict[str, int] = json.loads(path.read_text()) if path.exists() else {}
    return order_numbers


async def record_order_numbers(runtime: Runtime) -> None:
    backup_directory = runtime.settings.backup_directory
    if backup_directory is None:
        return
    order_numbers = read_order_numbers(backup_directory)
    async with runtime.database.open_snapshot() as session:
        for business_id, number in await session.execute(select(Business.id, Business.last_order_number)):
            order_numbers[str(business_id)] = max(number, order_numbers.get(str(business_id), 0))
    backup_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    partial_path = backup_directory / f".{uuid4().hex}.json"
    partial_path.write_text(json.dumps(order_numbers))
    partial_path.replace(backup_directory / FILE_NAME)
