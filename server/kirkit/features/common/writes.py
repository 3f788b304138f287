"""Every change to a business's data runs inside `open_write`, or at least after `lock_business`."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any, Generic, TypeVar
from uuid import UUID, uuid4

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.clock import get_now
from kirkit.core.errors import ApplicationError, ErrorCode, NotFoundError
from kirkit.core.schemas import Schema
from kirkit.domain.permissions import Actor
from kirkit.domain.plans import is_write_accepted
from kirkit.features.common.runtime import Runtime
from kirkit.models.base import FieldEditsMixin
from kirkit.models.business import Business

PayloadT = TypeVar("PayloadT", bound=Schema)


@dataclass(frozen=True)
class WriteOrigin:
    """The mutation behind a write. The defaults describe an ordinary request."""

    mutation_id: UUID = field(default_factory=uuid4)
    device_id: UUID = field(default_factory=uuid4)
    # Corrected for the device's clock, and never in the future.
    occurred_at: datetime = field(default_factory=get_now)


@dataclass(frozen=True)
class WriteContext:
    """An open transaction that holds the lock on `business`."""

    runtime: Runtime
    session: AsyncSession
    actor: Actor
    business: Business
    origin: WriteOrigin

    @property
    def version(self) -> int:
        """The value to store in `version` of each synced record that this transaction changes."""
        return self.business.version


@dataclass(frozen=True)
class MutationHandler(Generic[PayloadT]):
    payload_schema: type[PayloadT]
    apply: Callable[[WriteContext, PayloadT], Awaitable[object]]
    # Runs for a well-formed payload after `apply` was rolled back, in the transaction that stores the rejection.
    on_rejected: Callable[[WriteContext, PayloadT, ApplicationError], Awaitable[object]] | None = None


MutationHandlers = dict[str, MutationHandler[Any]]


async def lock_business(session: AsyncSession, business_id: UUID) -> Business:
    """Lock the business row and increment its version. A trigger notifies its devices on commit."""
    business = await session.scalar(
        update(Business).where(Business.id == business_id).values(version=Business.version + 1).returning(Business),
        execution_options={"populate_existing": True, "synchronize_session": False},
    )
    if business is None:
        raise NotFoundError("Business", business_id)
    return business


@asynccontextmanager
async def open_write(runtime: Runtime, actor: Actor, origin: WriteOrigin | None = None) -> AsyncIterator[WriteContext]:
    """Commit when the block ends. The lock serialises the business's writes, so do no slow work inside."""
    async with runtime.database.open_transaction(locked_row_id=actor.business_id) as session:
        business = await lock_business(session, actor.business_id)
        yield WriteContext(runtime, session, actor, business, origin or WriteOrigin())


def require_writable(context: WriteContext) -> None:
    expires_at = context.business.expires_at
    if not is_write_accepted(expires_at, context.origin.occurred_at, get_now()):
        message = f"The business is read-only: its trial or plan ended at {expires_at:%Y-%m-%d %H:%M} UTC"
        raise ApplicationError(ErrorCode.READ_ONLY, message, 402)


def set_fields(record: object, changes: dict[str, Any]) -> None:
    for name, value in changes.items():
        setattr(record, name, value)


def apply_latest_edits(context: WriteContext, record: FieldEditsMixin, changes: dict[str, Any]) -> None:
    """Set each field of `changes` unless another device edited it later (last write wins)."""
    edited_at, device_id = context.origin.occurred_at.timestamp(), str(context.origin.device_id)
    field_edits = dict(record.field_edits)
    for name, value in changes.items():
        last_edited_at, last_device_id = field_edits.get(name, (edited_at, device_id))
        # Network delay skews the corrected times, so one device's edits apply in arrival order.
        if edited_at >= last_edited_at or device_id == last_device_id:
            setattr(record, name, value)
            field_edits[name] = [max(edited_at, last_edited_at), device_id]
    record.field_edits = field_edits


def force_edit(context: WriteContext, record: FieldEditsMixin, name: str, value: object) -> None:
    """Set a field as the effect of a command: it always applies, and older edits that arrive later do not."""
    record.field_edits = {key: edit for key, edit in record.field_edits.items() if key != name}
    apply_latest_edits(context, record, {name: value})
