from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from kirkit.core.errors import ApplicationError, ErrorCode
from kirkit.features.auth.rate_limits import (
    RESETS_BY_ADDRESS,
    RESETS_BY_EMAIL,
    ClientAddress,
    count_attempt,
    limit_failures,
)
from kirkit.features.auth.schemas import AuthTokens
from kirkit.features.common.dependencies import CurrentActor, CurrentRuntime
from kirkit.features.common.tokens import decode_token
from kirkit.features.passwords import service
from kirkit.features.passwords.schemas import PasswordChange, PasswordResetConfirmation, PasswordResetRequest

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/password-reset", status_code=204)
async def request_password_reset(
    runtime: CurrentRuntime, client_address: ClientAddress, tasks: BackgroundTasks, body: PasswordResetRequest
) -> None:
    """The answer is the same whether or not the address has an account."""
    if runtime.adapters.email_sender is None:
        raise ApplicationError(ErrorCode.EMAIL_NOT_CONFIGURED, "The server cannot send e-mail: SMTP_HOST is not set")
    await count_attempt(runtime, [(RESETS_BY_EMAIL, body.email), (RESETS_BY_ADDRESS, client_address)])
    # Runs after the response, whose timing would otherwise reveal that the account exists.
    tasks.add_task(service.send_reset_code, runtime, body.email)


@router.post("/password-reset/confirm")
async def reset_password(
    runtime: CurrentRuntime, client_address: ClientAddress, body: PasswordResetConfirmation
) -> AuthTokens:
    # Counted apart from sign-in, so that someone who has run out of sign-in attempts can reset.
    async with limit_failures(runtime, f"reset {body.email}", client_address):
        return await service.reset_password(runtime, body)


@router.put("/password", status_code=204)
async def change_password(
    runtime: CurrentRuntime,
    actor: CurrentActor,
    credentials: Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())],
    client_address: ClientAddress,
    body: PasswordChange,
) -> None:
    """Signs the user's other devices out."""
    claims = decode_token(runtime.settings, "access", credentials.credentials)
    await service.change_password(runtime, actor, claims.auth_session_id, client_address, body)
