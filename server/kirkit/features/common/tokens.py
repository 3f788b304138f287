from dataclasses import dataclass
from datetime import timedelta
from typing import Literal
from uuid import UUID

import jwt
from sqlalchemy import bindparam, select, update

from kirkit.core.clock import get_now
from kirkit.core.errors import NotAuthenticatedError
from kirkit.core.settings import Settings
from kirkit.domain.permissions import Actor
from kirkit.features.common.runtime import Runtime
from kirkit.models.user import AuthSession, User

ALGORITHM = "HS256"
TokenType = Literal["access", "refresh"]

SELECT_ACTIVE_USER = (
    select(User.id, User.business_id, User.role, AuthSession.confirmed_generation)
    .join(AuthSession, AuthSession.user_id == User.id)
    .where(AuthSession.id == bindparam("auth_session_id"), User.active)
)


@dataclass(frozen=True)
class TokenClaims:
    auth_session_id: UUID
    generation: int


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)


def encode_token(settings: Settings, token_type: TokenType, claims: TokenClaims, lifetime: timedelta) -> str:
    payload = {
        "aud": token_type,
        "sid": str(claims.auth_session_id),
        "gen": claims.generation,
        "exp": get_now() + lifetime,
    }
    return jwt.encode(payload, load_signing_key(settings), ALGORITHM)


def decode_token(settings: Settings, token_type: TokenType, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(token, load_signing_key(settings), [ALGORITHM], audience=token_type)
    except jwt.InvalidTokenError as error:
        raise NotAuthenticatedError(f"The {token_type} token is invalid or expired") from error
    return TokenClaims(UUID(payload["sid"]), payload["gen"])


async def authenticate_token(runtime: Runtime, access_token: str) -> Actor:
    """Read the user on every call, so that a role change, deactivation or sign-out takes effect at once."""
    claims = decode_token(runtime.settings, "access", access_token)
    async with runtime.database.engine.begin() as connection:
        result = await connection.execute(SELECT_ACTIVE_USER, {"auth_session_id": claims.auth_session_id})
        user = result.one_or_none()
        if user is None:
            raise NotAuthenticatedError("The sign-in was revoked or the user is deactivated")
        if user.confirmed_generation < claims.generation:
            await connection.execute(
                update(AuthSession)
                .where(AuthSession.id == claims.auth_session_id, AuthSession.confirmed_generation < claims.generation)
                .values(confirmed_generation=claims.generation)
            )
    return Actor(user_id=user.id, business_id=user.business_id, role=user.role)
