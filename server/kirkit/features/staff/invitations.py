"""The administrator's side of an invitation."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.clock import get_now
from kirkit.core.errors import ApplicationError, ErrorCode
from kirkit.core.settings import Settings
from kirkit.domain.codes import encode_code
from kirkit.domain.permissions import Actor, Permission, require_permission
from kirkit.features.auth.codes import calculate_keyed_hash, hash_code
from kirkit.features.auth.rate_limits import INVITATIONS_BY_BUSINESS, count_attempt
from kirkit.features.common.queries import get_record
from kirkit.features.common.runtime import Runtime
from kirkit.features.common.writes import WriteContext, open_write, require_writable
from kirkit.features.staff import schemas
from kirkit.features.staff.emails import queue_invitation_email
from kirkit.models.credentials import Invitation
from kirkit.models.user import User

INVITATION_LIFETIME = timedelta(days=7)
JOIN_PATH = "/app/join?code="


def derive_code(settings: Settings, code_seed: UUID) -> str:
    return encode_code(calculate_keyed_hash(settings, "invitation", str(code_seed)))


def serialize_invitation(settings: Settings, invitation: Invitation) -> schemas.Invitation:
    code = derive_code(settings, invitation.code_seed)
    return schemas.Invitation(
        id=invitation.id,
        email=invitation.email,
        role=invitation.role,
        code=code,
        url=settings.build_public_url(JOIN_PATH + code) if settings.web_directory else None,
        is_emailed=invitation.is_emailed,
        expires_at=invitation.expires_at,
    )


async def list_invitations(session: AsyncSession, settings: Settings, actor: Actor) -> list[schemas.Invitation]:
    """Return the invitations that can still be accepted, newest first."""
    require_permission(actor, Permission.MANAGE_BUSINESS)
    invitations = await session.scalars(
        select(Invitation)
        .where(Invitation.business_id == actor.business_id, ~Invitation.is_accepted, Invitation.expires_at > get_now())
        .order_by(Invitation.expires_at.desc())
    )
    return [serialize_invitation(settings, invitation) for invitation in invitations]


async def replace_invitation(context: WriteContext, payload: schemas.InvitationCreate) -> Invitation:
    """Store an invitation in place of the business's earlier one for that address."""
    if await context.session.scalar(select(User.id).where(User.email == payload.email)):
        raise ApplicationError(ErrorCode.EMAIL_TAKEN, f"{payload.email} already has an account")
    await context.session.execute(
        delete(Invitation).where(Invitation.business_id == context.business.id, Invitation.email == payload.email)
    )
    settings, code_seed = context.runtime.settings, uuid4()
    invitation = Invitation(
        **payload.model_dump(),
        business_id=context.business.id,
        code_seed=code_seed,
        code_hash=hash_code(settings, derive_code(settings, code_seed)),
        is_emailed=context.runtime.adapters.email_sender is not None,
        expires_at=get_now() + INVITATION_LIFETIME,
    )
    context.session.add(invitation)
    return invitation


async def create_invitation(runtime: Runtime, actor: Actor, payload: schemas.InvitationCreate) -> schemas.Invitation:
    """A retry returns the stored invitation, and sends no second e-mail."""
    require_permission(actor, Permission.MANAGE_BUSINESS)
    await count_attempt(runtime, [(INVITATIONS_BY_BUSINESS, str(actor.business_id))])
    async with open_write(runtime, actor) as context:
        require_writable(context)
        if await context.session.get(Invitation, payload.id) is not None:
            stored_invitation = await get_record(context.session, actor, Invitation, payload.id)
            return serialize_invitation(runtime.settings, stored_invitation)
        invitation = serialize_invitation(runtime.settings, await replace_invitation(context, payload))
        queue_invitation_email(context, invitation, INVITATION_LIFETIME.days)
        return invitation


async def revoke_invitation(context: WriteContext, invitation_id: UUID) -> None:
    """An invitation that no longer exists counts as revoked, so a retry succeeds."""
    require_permission(context.actor, Permission.MANAGE_BUSINESS)
    if await context.session.get(Invitation, invitation_id) is None:
        return
    invitation = await get_record(context.session, context.actor, Invitation, invitation_id)
    if invitation.is_accepted:
        raise ApplicationError(ErrorCode.INVITATION_ACCEPTED, f"Invitation {invitation_id} was already accepted")
    await context.session.delete(invitation)
