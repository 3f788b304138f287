from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.clock import get_now
from kirkit.core.errors import NotAuthenticatedError
from kirkit.core.settings import Settings
from kirkit.features.auth import schemas
from kirkit.features.common.runtime import Runtime
from kirkit.features.common.tokens import TokenClaims, decode_token, encode_token
from kirkit.models.user import AuthSession, User

# A timed-out refresh request may reach the server after its retry has succeeded.
DUPLICATE_REQUEST_WINDOW = timedelta(seconds=60)


def issue_tokens(settings: Settings, auth_session: AuthSession, user: User) -> schemas.AuthTokens:
    claims = TokenClaims(auth_session.id, auth_session.generation)
    access_lifetime = timedelta(seconds=settings.access_token_lifetime_seconds)
    refresh_lifetime = timedelta(days=settings.refresh_token_lifetime_days)
    return schemas.AuthTokens(
        access_token=encode_token(settings, "access", claims, access_lifetime),
        refresh_token=encode_token(settings, "refresh", claims, refresh_lifetime),
        user=schemas.User.model_validate(user),
    )


async def start_auth_session(session: AsyncSession, settings: Settings, user: User) -> schemas.AuthTokens:
    auth_session = AuthSession(business_id=user.business_id, user_id=user.id)
    session.add(auth_session)
    await session.flush()
    return issue_tokens(settings, auth_session, user)


def is_refresh_retry(auth_session: AuthSession, generation: int) -> bool:
    """Tell a retry after a lost response from the reuse of a token whose successor the device is known to hold."""
    if generation != auth_session.generation - 1:
        return False
    is_successor_unused = auth_session.confirmed_generation < auth_session.generation
    return is_successor_unused or get_now() - auth_session.rotated_at < DUPLICATE_REQUEST_WINDOW


async def rotate_refresh_token(runtime: Runtime, refresh_token: str) -> schemas.AuthTokens:
    claims = decode_token(runtime.settings, "refresh", refresh_token)
    async with runtime.database.open_transaction() as session:
        auth_session = await session.get(AuthSession, claims.auth_session_id, with_for_update=True)
        if auth_session is None:
            raise NotAuthenticatedError("The sign-in was revoked")
        user = await session.get_one(User, auth_session.user_id)
        if not user.active:
            raise NotAuthenticatedError("The user is deactivated")
        # A token is ahead of its row after the database was restored from a backup.
        if claims.generation >= auth_session.generation:
            auth_session.generation = claims.generation + 1
            auth_session.rotated_at = get_now()
            return issue_tokens(runtime.settings, auth_session, user)
        if is_refresh_retry(auth_session, claims.generation):
            return issue_tokens(runtime.settings, auth_session, user)
        await session.delete(auth_session)
    # Raised after the block, so that the revocation is committed.
    raise NotAuthenticatedError("The refresh token was already used, so its sign-in is revoked")


async def end_auth_session(runtime: Runtime, refresh_token: str) -> None:
    claims = decode_token(runtime.settings, "refresh", refresh_token)
    async with runtime.database.open_transaction() as session:
        await session.execute(delete(AuthSession).where(AuthSession.id == claims.auth_session_id))
