"""The last request of a deactivated user's device. It keeps the queued payments for accounting, and returns nothing."""

from dataclasses import replace

from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.errors import ApplicationError, ErrorCode, NotAuthenticatedError
from kirkit.domain.permissions import Actor
from kirkit.features.auth.sessions import is_refresh_retry
from kirkit.features.common.runtime import Runtime
from kirkit.features.common.tokens import TokenClaims, decode_token
from kirkit.features.common.writes import WriteContext, open_write
from kirkit.features.payments.rejections import store_rejected_payment
from kirkit.features.payments.schemas import PaymentCreate
from kirkit.features.sync.push import Batch, build_batch, get_processed_mutation, parse_command, store_result
from kirkit.features.sync.schemas import Mutation, UnsentPaymentsRequest
from kirkit.models.user import AuthSession, User


async def get_deactivated_auth_session(session: AsyncSession, claims: TokenClaims) -> tuple[AuthSession, User]:
    auth_session = await session.get(AuthSession, claims.auth_session_id)
    if auth_session is None:
        raise NotAuthenticatedError("The sign-in was revoked")
    user = await session.get_one(User, auth_session.user_id)
    is_current = claims.generation >= auth_session.generation or is_refresh_retry(auth_session, claims.generation)
    if user.active or not is_current:
        raise NotAuthenticatedError("refreshToken must be the current token of a deactivated user")
    return auth_session, user


async def reject_payment(context: WriteContext, batch: Batch, mutation: Mutation) -> None:
    """Skip a mutation that has a stored result, is invalid, or is not a payment."""
    try:
        command = parse_command(batch, mutation)
    except ApplicationError:
        return
    if not isinstance(command.payload, PaymentCreate) or await get_processed_mutation(context, mutation.id):
        return
    error = ApplicationError(ErrorCode.ACCOUNT_DISABLED, "The user was deactivated before the payment was sent")
    await store_rejected_payment(replace(context, origin=command.origin), command.payload, error)
    store_result(context, mutation.id, error)


async def store_unsent_payments(runtime: Runtime, request: UnsentPaymentsRequest) -> None:
    claims = decode_token(runtime.settings, "refresh", request.refresh_token)
    async with runtime.database.open_snapshot() as session:
        _, user = await get_deactivated_auth_session(session, claims)
        actor = Actor(user.id, user.business_id, user.role)
    batch = build_batch(runtime, actor, request)
    async with open_write(runtime, actor) as context:
        # Read again under the business lock, so that two concurrent requests cannot both use the token.
        auth_session, _ = await get_deactivated_auth_session(context.session, claims)
        await context.session.delete(auth_session)
        for mutation in request.mutations:
            await reject_payment(context, batch, mutation)
