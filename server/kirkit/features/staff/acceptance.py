"""The invited person's side of an invitation."""

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.clock import get_now
from kirkit.core.errors import ApplicationError, ErrorCode
from kirkit.core.settings import Settings
from kirkit.features.auth.codes import InvalidCodeError, hash_code
from kirkit.features.auth.passwords import hash_password
from kirkit.features.auth.schemas import AuthTokens
from kirkit.features.auth.service import sign_in_user
from kirkit.features.common.runtime import Runtime
from kirkit.features.common.writes import lock_business
from kirkit.features.staff import schemas
from kirkit.models.business import Business
from kirkit.models.credentials import Invitation
from kirkit.models.user import User


async def get_invitation(session: AsyncSession, settings: Settings, code: str) -> Invitation:
    invitation = await session.scalar(
        select(Invitation).where(Invitation.code_hash == hash_code(settings, code), Invitation.expires_at > get_now())
    )
    if invitation is None:
        raise InvalidCodeError
    return invitation


async def preview_invitation(runtime: Runtime, code: str) -> schemas.InvitationPreview:
    async with runtime.database.open_snapshot() as session:
        invitation = await get_invitation(session, runtime.settings, code)
        if invitation.is_accepted:
            raise InvalidCodeError
        business = await session.get_one(Business, invitation.business_id)
        return schemas.InvitationPreview(business_name=business.name, email=invitation.email, role=invitation.role)


async def create_invited_user(runtime: Runtime, request: schemas.InvitationAcceptance) -> str:
    """Create the user unless the invitation was already accepted, and return the invited address."""
    async with runtime.database.open_snapshot() as session:
        business_id = (await get_invitation(session, runtime.settings, request.code)).business_id
    password_hash = await hash_password(runtime.settings, request.password)
    async with runtime.database.open_transaction() as session:
        business = await lock_business(session, business_id)
        # Read again under the lock: it may have been accepted or revoked meanwhile.
        invitation = await get_invitation(session, runtime.settings, request.code)
        if not invitation.is_accepted:
            invitation.is_accepted = True
            session.add(
                User(
                    business_id=business.id,
                    version=business.version,
                    email=invitation.email,
                    password_hash=password_hash,
                    display_name=request.display_name,
                    role=invitation.role,
                )
            )
    return invitation.email


async def accept_invitation(runtime: Runtime, request: schemas.InvitationAcceptance) -> AuthTokens:
    """A used code signs in only with the password of its first use, which makes a retry safe."""
    try:
        email = await create_invited_user(runtime, request)
    except IntegrityError as error:
        raise ApplicationError(ErrorCode.EMAIL_TAKEN, "The invited email already has an account") from error
    try:
        return await sign_in_user(runtime, email, request.password)
    except ApplicationError as error:
        raise InvalidCodeError from error
