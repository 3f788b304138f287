from uuid import UUID

from sqlalchemy import delete, select

from kirkit.core.errors import ApplicationError, ErrorCode
from kirkit.domain.permissions import Permission, Role, require_permission
from kirkit.features.common.queries import get_record
from kirkit.features.common.writes import WriteContext, require_writable, set_fields
from kirkit.features.staff import schemas
from kirkit.models.credentials import Invitation
from kirkit.models.user import AuthSession, User


def is_active_administrator(user: User) -> bool:
    return user.active and user.role is Role.ADMIN


async def require_administrator(context: WriteContext) -> None:
    administrators = select(User.id).where(
        User.business_id == context.business.id, User.role == Role.ADMIN, User.active
    )
    if not await context.session.scalar(select(administrators.exists())):
        raise ApplicationError(ErrorCode.LAST_ADMINISTRATOR, "A business must keep one active user with role=admin")


async def update_user(context: WriteContext, user_id: UUID, payload: schemas.UserUpdate) -> User:
    require_permission(context.actor, Permission.MANAGE_BUSINESS)
    changes = payload.get_changes()
    # A read-only business must still be able to lock out someone who has left.
    if changes != {"active": False}:
        require_writable(context)
    user = await get_record(context.session, context.actor, User, user_id)
    was_active, was_administrator = user.active, is_active_administrator(user)
    set_fields(user, changes)
    user.version = context.version
    if was_administrator and not is_active_administrator(user):
        await require_administrator(context)
        # The user has seen these codes, and could join again with one.
        await context.session.execute(delete(Invitation).where(Invitation.business_id == context.business.id))
    # Until reactivation, `active` blocks the sign-ins, and each can still deliver its device's unsent payments.
    if user.active and not was_active:
        await context.session.execute(delete(AuthSession).where(AuthSession.user_id == user.id))
    return user


async def update_profile(context: WriteContext, payload: schemas.ProfileUpdate) -> User:
    user = await get_record(context.session, context.actor, User, context.actor.user_id)
    user.display_name, user.version = payload.display_name, context.version
    return user
