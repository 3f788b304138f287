"""The e-mail outbox: a row is written in the caller's transaction and delivered after it."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.adapters.email_sender import EmailSender
from kirkit.core.clock import get_now
from kirkit.features.common.jobs import enqueue_after_commit
from kirkit.features.common.runtime import Runtime
from kirkit.models.email import PendingEmail

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 8
FIRST_RETRY_DELAY = timedelta(minutes=2)


def queue_email(
    runtime: Runtime, session: AsyncSession, business_id: UUID, *, to: str, subject: str, body: str
) -> bool:
    """Send a plain-text e-mail once `session` commits. Returns False, and stores nothing, without a mail server."""
    if runtime.adapters.email_sender is None:
        return False
    session.add(PendingEmail(business_id=business_id, recipient=to, subject=subject, body=body))
    enqueue_after_commit(runtime, session, deliver_pending_emails)
    return True


async def claim_next_email(runtime: Runtime) -> PendingEmail | None:
    """Postpone the oldest due e-mail to its next retry, which hides it from other workers, and return it."""
    async with runtime.database.open_transaction() as session:
        email = await session.scalar(
            select(PendingEmail)
            .where(PendingEmail.next_attempt_at <= get_now())
            .order_by(PendingEmail.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if email is not None:
            email.next_attempt_at = get_now() + FIRST_RETRY_DELAY * 2**email.attempt_count
            email.attempt_count += 1
    return email


async def deliver_email(runtime: Runtime, sender: EmailSender, email: PendingEmail) -> None:
    try:
        await sender.send(email.recipient, email.subject, email.body)
    except Exception:
        logger.exception("Attempt %d of %d failed for e-mail %s", email.attempt_count, MAX_ATTEMPT_COUNT, email.id)
        if email.attempt_count < MAX_ATTEMPT_COUNT:
            return
    async with runtime.database.open_transaction() as session:
        await session.execute(delete(PendingEmail).where(PendingEmail.id == email.id))


async def deliver_pending_emails(runtime: Runtime) -> None:
    sender = runtime.adapters.email_sender
    while sender is not None and (email := await claim_next_email(runtime)):
        await deliver_email(runtime, sender, email)
