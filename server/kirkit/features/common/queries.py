from collections import defaultdict
from collections.abc import Collection, Sequence
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, Enum, Select, String, Uuid, any_, bindparam, cast, select, type_coerce
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from kirkit.core.errors import AlreadyExistsError, InvalidDataError, NotFoundError
from kirkit.core.schemas import Schema
from kirkit.domain.permissions import Actor
from kirkit.models.base import TenantModel

ModelT = TypeVar("ModelT", bound=TenantModel)
Row = dict[str, Any]


async def get_record(session: AsyncSession, actor: Actor, model: type[ModelT], record_id: UUID) -> ModelT:
    """Return a record of the actor's business. Orders and customers have their own getters, which check the role."""
    record = await session.get(model, record_id)
    if record is None or record.business_id != actor.business_id:
        raise NotFoundError(model.__name__, record_id)
    return record


async def require_unused_ids(session: AsyncSession, model: type[TenantModel], *record_ids: UUID) -> None:
    """Refuse a create whose client-made ID is taken, in any business."""
    if len(set(record_ids)) < len(record_ids):
        raise InvalidDataError(f"Each {model.__name__} must have a different id")
    used_id = await session.scalar(select(model.id).where(model.id.in_(record_ids)).limit(1))
    if used_id is not None:
        raise AlreadyExistsError(model.__name__, used_id)


def build_row_select(schema: type[Schema], key: InstrumentedAttribute[UUID]) -> Select[*tuple[Any, ...]]:
    """Select the columns that `schema` has fields for, from the rows of `key`'s table whose `key` is in `:ids`.

    Plain rows load several times faster than ORM entities. Build the statement once, at import.
    """
    columns = [
        # Pydantic converts a string to its enum faster than SQLAlchemy does.
        type_coerce(column, String) if isinstance(column.type, Enum) else column
        for column in key.table.columns
        if column.name in schema.model_fields
    ]
    return select(*columns).where(key.table.columns[key.key] == any_(cast(bindparam("ids", type_=String), ARRAY(Uuid))))


async def fetch_rows(session: AsyncSession, statement: Select[*tuple[Any, ...]], ids: Collection[UUID]) -> list[Row]:
    if not ids:
        return []
    # An array literal, because psycopg encodes a list in Python, one element at a time.
    result = await session.execute(statement, {"ids": "{" + ",".join(record_id.hex for record_id in ids) + "}"})
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def group_rows(rows: Sequence[Row], key: str) -> defaultdict[UUID, list[Row]]:
    groups: defaultdict[UUID, list[Row]] = defaultdict(list)
    for row in rows:
        groups[row[key]].append(row)
    return groups


def sort_rows(rows: Sequence[Row], ids: Sequence[UUID]) -> list[Row]:
    """Return `rows` in the order of `ids`."""
    indexes = {record_id: index for index, record_id in enumerate(ids)}
    return sorted(rows, key=lambda row: indexes[row["id"]])
