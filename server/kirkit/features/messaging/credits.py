"""Every change to a business's SMS credits, with its history."""

from pydantic import Field
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.cursors import decode_cursor, encode_cursor
from kirkit.core.schemas import Schema
from kirkit.domain.permissions import Actor, Permission, require_permission
from kirkit.domain.sms import CreditReason
from kirkit.features.messaging import schemas
from kirkit.models.business import Business
from kirkit.models.sms import SmsCreditEntry

PAGE_SIZE = 50


class CreditCursor(Schema):
    """The sequence number of the next page's first entry."""

    sequence_number: int = Field(ge=0, lt=2**63)


def add_sms_credits(
    session: AsyncSession,
    business: Business,
    change: int,
    reason: CreditReason = CreditReason.PURCHASE,
    order_number: int | None = None,
) -> None:
    """`session` must hold the lock on `business`. `change` is negative for a message."""
    business.sms_credits += change
    session.add(
        SmsCreditEntry(
            business_id=business.id,
            reason=reason,
            change=change,
            balance_after=business.sms_credits,
            order_number=order_number,
        )
    )


async def list_credit_entries(session: AsyncSession, actor: Actor, cursor: str | None) -> schemas.SmsCreditPage:
    """Return the history, newest first."""
    require_permission(actor, Permission.SEND_SMS)
    statement = select(SmsCreditEntry).where(SmsCreditEntry.business_id == actor.business_id)
    if cursor:
        statement = statement.where(
            SmsCreditEntry.sequence_number <= decode_cursor(CreditCursor, cursor).sequence_number
        )
    entries = list(
        await session.scalars(statement.order_by(SmsCreditEntry.sequence_number.desc()).limit(PAGE_SIZE + 1))
    )
    has_more = len(entries) > PAGE_SIZE
    return schemas.SmsCreditPage(
        items=[schemas.SmsCreditEntry.model_validate(entry) for entry in entries[:PAGE_SIZE]],
        next_cursor=encode_cursor(CreditCursor(sequence_number=entries[-1].sequence_number)) if has_more else None,
    )
