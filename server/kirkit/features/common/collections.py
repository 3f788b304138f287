from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, true
from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.schemas import Schema
from kirkit.domain.permissions import Actor
from kirkit.features.common.queries import build_row_select, fetch_rows
from kirkit.models.base import SyncedModel

Loader = Callable[[AsyncSession, Sequence[UUID]], Awaitable[Sequence[Any]]]


@dataclass(frozen=True)
class SyncedCollection:
    """One list of `GET /sync/changes`. The pull itself adds the conditions on business and version."""

    # The field of ChangePage that receives the records.
    field_name: str
    model: type[SyncedModel]
    # Returns the field's entries for the IDs of changed rows.
    load: Loader
    # Which of the business's rows the actor may see.
    build_scope: Callable[[Actor], ColumnElement[bool]] = lambda _: true()
    # What a full pull sends, as disjoint conditions, most urgent first. Their number must be constant.
    build_working_set: Callable[[], Sequence[ColumnElement[bool]]] = lambda: [true()]


def build_flat_loader(schema: type[Schema], model: type[SyncedModel]) -> Loader:
    """Return a loader for a schema whose fields are all columns of `model`."""
    statement = build_row_select(schema, model.id)

    async def load_records(session: AsyncSession, ids: Sequence[UUID]) -> list[Schema]:
        return [schema.model_validate(row) for row in await fetch_rows(session, statement, ids)]

    return load_records
