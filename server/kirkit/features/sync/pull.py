"""Pages through the records that changed since a device's cursor.

A pass sends the records whose version is in (since, until], one step after the other. A record that changes during
a pass gets a version above `until`, so the next pass sends it. A full pull is the pass with `since` 0.
"""

from dataclasses import dataclass
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.cursors import decode_cursor, encode_cursor
from kirkit.core.schemas import Schema
from kirkit.core.settings import Settings
from kirkit.domain.permissions import Actor, Permission, Role, has_permission
from kirkit.features.auth.schemas import User
from kirkit.features.business.service import serialize_business
from kirkit.features.common.collections import SyncedCollection
from kirkit.features.customers.queries import load_customers
from kirkit.features.orders.collections import find_removed_customer_ids
from kirkit.features.sync.registry import SYNCED_COLLECTIONS, ChangePage
from kirkit.models.business import Business

PAGE_SIZE = 500
Version = Annotated[int, Field(ge=0, lt=2**63)]


class SyncCursor(Schema):
    epoch: UUID
    user_id: UUID
    role: Role
    since: Version = 0
    # None between two passes.
    until: Version | None = None
    step_index: int = Field(default=0, ge=0)
    # The (version, id) of the last record sent in the current step.
    last_key: tuple[Version, UUID] | None = None


@dataclass(frozen=True)
class Step:
    collection: SyncedCollection
    condition: ColumnElement[bool]


def resume_cursor(business: Business, actor: Actor, cursor_text: str | None) -> SyncCursor | None:
    """Return None if the device's copies may be wrong for this user, role or database, so a full pull is needed."""
    if not cursor_text:
        return None
    cursor = decode_cursor(SyncCursor, cursor_text)
    is_same_view = (cursor.epoch, cursor.user_id, cursor.role) == (business.sync_epoch, actor.user_id, actor.role)
    return cursor if is_same_view and max(cursor.since, cursor.until or 0) <= business.version else None


def list_steps(cursor: SyncCursor) -> list[Step]:
    if cursor.since == cursor.until:
        return []
    return [
        Step(collection, condition)
        for collection in SYNCED_COLLECTIONS
        for condition in (collection.build_working_set() if cursor.since == 0 else [true()])
    ]


async def fetch_keys(
    session: AsyncSession, actor: Actor, cursor: SyncCursor, step: Step, limit: int
) -> list[tuple[int, UUID]]:
    """Return the next (version, id) pairs of `step`, most recently changed first."""
    model = step.collection.model
    statement = (
        select(model.version, model.id)
        .where(model.business_id == actor.business_id, model.version > cursor.since, model.version <= cursor.until)
        .where(step.collection.build_scope(actor), step.condition)
        .order_by(model.version.desc(), model.id.desc())
    )
    if cursor.last_key is not None:
        statement = statement.where(tuple_(model.version, model.id) < cursor.last_key)
    return [(version, record_id) for version, record_id in await session.execute(statement.limit(limit))]


async def read_page(session: AsyncSession, actor: Actor, cursor: SyncCursor) -> dict[str, list[Any]]:
    """Return up to PAGE_SIZE records by field name, and advance `cursor` past them."""
    records: dict[str, list[Any]] = {collection.field_name: [] for collection in SYNCED_COLLECTIONS}
    remaining_count = PAGE_SIZE
    for step in list_steps(cursor)[cursor.step_index :]:
        # An order counts twice, because it brings its customer along.
        weight = 2 if step.collection.field_name == "orders" else 1
        limit = remaining_count // weight
        keys = await fetch_keys(session, actor, cursor, step, limit)
        if keys:
            records[step.collection.field_name] += await step.collection.load(session, [key[1] for key in keys])
            cursor.last_key = keys[-1]
        if len(keys) == limit:
            return records
        remaining_count -= len(keys) * weight
        cursor.step_index, cursor.last_key = cursor.step_index + 1, None
    cursor.since, cursor.until, cursor.step_index = cursor.until or 0, None, 0
    return records


def redact_email(actor: Actor, user: User) -> User:
    is_visible = user.id == actor.user_id or has_permission(actor, Permission.MANAGE_BUSINESS)
    return user if is_visible else user.model_copy(update={"email": ""})


async def pull_changes(session: AsyncSession, settings: Settings, actor: Actor, cursor_text: str | None) -> ChangePage:
    """`has_more` is false only when the device has every change that was committed before this request."""
    business = await session.get_one(Business, actor.business_id)
    resumed_cursor = resume_cursor(business, actor, cursor_text)
    cursor = resumed_cursor or SyncCursor(epoch=business.sync_epoch, user_id=actor.user_id, role=actor.role)
    cursor.until = cursor.until or business.version
    records = await read_page(session, actor, cursor)
    records["users"] = [redact_email(actor, user) for user in records["users"]]
    missing_customer_ids = {order.customer_id for order in records["orders"]}
    missing_customer_ids -= {customer.id for customer in records["customers"]}
    records["customers"] += await load_customers(session, list(missing_customer_ids))
    return ChangePage(
        **records,
        business=serialize_business(settings, business),
        removed_customer_ids=await find_removed_customer_ids(session, actor, records["removed_order_ids"]),
        is_reset=resumed_cursor is None,
        cursor=encode_cursor(cursor),
        has_more=cursor.since < business.version,
    )
