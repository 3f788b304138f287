from datetime import timedelta

from sqlalchemy import delete

from kirkit.core.clock import get_now
from kirkit.features.common.runtime import Runtime
from kirkit.models.credentials import Invitation, PasswordReset, RateLimitCounter
from kirkit.models.user import AuthSession

# A repeated refresh request issues tokens without a rotation, so a token can be younger than `rotated_at`.
SESSION_RETENTION_FACTOR = 2


async def delete_expired_credentials(runtime: Runtime) -> None:
    """Delete the codes, sign-ins and rate limit counters that have expired."""
    now = get_now()
    session_retention = timedelta(days=runtime.settings.refresh_token_lifetime_days) * SESSION_RETENTION_FACTOR
    statements = [
        delete(Invitation).where(Invitation.expires_at <= now),
        delete(PasswordReset).where(PasswordReset.expires_at <= now),
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now),
        delete(AuthSession).where(AuthSession.rotated_at <= now - session_retention),
    ]
    for statement in statements:
        async with runtime.database.open_transaction() as session:
            await session.execute(statement)
