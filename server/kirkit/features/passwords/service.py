from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.clock import get_now
from kirkit.core.errors import ApplicationError, ErrorCode
from kirkit.core.templates import render_template
from kirkit.domain.codes import generate_code
from kirkit.domain.languages import Language
from kirkit.domain.permissions import Actor
from kirkit.features.auth.codes import InvalidCodeError, hash_code
from kirkit.features.auth.passwords import hash_password, verify_password
from kirkit.features.auth.rate_limits import limit_failures
from kirkit.features.auth.schemas import AuthTokens
from kirkit.features.auth.service import find_user_by_email, sign_in_user
from kirkit.features.common.runtime import Runtime
from kirkit.features.common.writes import lock_business, open_write
from kirkit.features.messaging.emails import queue_email
from kirkit.features.passwords import schemas
from kirkit.models.business import Business
from kirkit.models.credentials import PasswordReset
from kirkit.models.user import AuthSession, User

RESET_LIFETIME_MINUTES = 30
RESET_SUBJECTS = {Language.EN: "Your Kirkit password reset code", Language.TR: "Kirkit şifre sıfırlama kodunuz"}


async def send_reset_code(runtime: Runtime, email: str) -> None:
    """Do nothing unless `email` belongs to an active user. Earlier codes stay valid, since mail may arrive late."""
    user = await find_user_by_email(runtime, email)
    if user is None or not user.active:
        return
    code = generate_code()
    async with runtime.database.open_transaction() as session:
        language = (await session.get_one(Business, user.business_id)).language
        session.add(
            PasswordReset(
                business_id=user.business_id,
                user_id=user.id,
                code_hash=hash_code(runtime.settings, code),
                expires_at=get_now() + timedelta(minutes=RESET_LIFETIME_MINUTES),
            )
        )
        body = render_template(
            f"emails/password_reset.{language}.txt",
            display_name=user.display_name,
            code=code,
            lifetime_minutes=RESET_LIFETIME_MINUTES,
        )
        queue_email(runtime, session, user.business_id, to=email, subject=RESET_SUBJECTS[language], body=body)


async def replace_password(
    session: AsyncSession, user_id: UUID, password_hash: str, kept_auth_session_id: UUID | None = None
) -> None:
    """Also use up the user's reset codes, and revoke every sign-in but `kept_auth_session_id`."""
    await session.execute(update(User).where(User.id == user_id).values(password_hash=password_hash))
    await session.execute(update(PasswordReset).where(PasswordReset.user_id == user_id).values(is_used=True))
    await session.execute(
        delete(AuthSession).where(AuthSession.user_id == user_id, AuthSession.id != kept_auth_session_id)
    )


async def reset_password(runtime: Runtime, request: schemas.PasswordResetConfirmation) -> AuthTokens:
    """A used code signs in only with the password that it set, which makes a retry safe."""
    password_hash = await hash_password(runtime.settings, request.password)
    async with runtime.database.open_transaction() as session:
        reset = await session.scalar(
            select(PasswordReset)
            .join(User, User.id == PasswordReset.user_id)
            .where(
                User.email == request.email,
                User.active,
                PasswordReset.code_hash == hash_code(runtime.settings, request.code),
                PasswordReset.expires_at > get_now(),
            )
        )
        if reset is None:
            raise InvalidCodeError
        # Serialises concurrent uses of the code, and makes the user's open WebSockets check their sign-in.
        await lock_business(session, reset.business_id)
        await session.refresh(reset)
        if not reset.is_used:
            await replace_password(session, reset.user_id, password_hash)
    try:
        return await sign_in_user(runtime, request.email, request.password)
    except ApplicationError as error:
        raise InvalidCodeError from error


async def require_password(runtime: Runtime, actor: Actor, client_address: str, *passwords: str) -> None:
    """Raise unless one of `passwords` is the actor's."""
    async with runtime.database.open_snapshot() as session:
        user = await session.get_one(User, actor.user_id)
    async with limit_failures(runtime, user.email, client_address):
        for password in passwords:
            if await verify_password(password, user.password_hash):
                return
        raise ApplicationError(ErrorCode.WRONG_PASSWORD, "The password is wrong", 403)


async def change_password(
    runtime: Runtime, actor: Actor, auth_session_id: UUID, client_address: str, request: schemas.PasswordChange
) -> None:
    # On a retry after a lost response, the new password is already the current one.
    await require_password(runtime, actor, client_address, request.current_password, request.new_password)
    password_hash = await hash_password(runtime.settings, request.new_password)
    async with open_write(runtime, actor) as context:
        await replace_password(context.session, actor.user_id, password_hash, auth_session_id)
