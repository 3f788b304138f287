from fastapi import APIRouter

from kirkit.features.auth import service, sessions
from kirkit.features.auth.rate_limits import ClientAddress, limit_failures
from kirkit.features.auth.schemas import AuthTokens, RefreshRequest, RegisterRequest, SignInRequest
from kirkit.features.common.dependencies import CurrentRuntime

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/register")
async def register_business(
    runtime: CurrentRuntime, client_address: ClientAddress, body: RegisterRequest
) -> AuthTokens:
    # A retried registration checks the password, so it shares the limits of sign-in.
    async with limit_failures(runtime, body.email, client_address):
        return await service.register_business(runtime, body)


@router.post("/login")
async def sign_in(runtime: CurrentRuntime, client_address: ClientAddress, body: SignInRequest) -> AuthTokens:
    async with limit_failures(runtime, body.email, client_address):
        return await service.sign_in_user(runtime, body.email, body.password)


@router.post("/refresh")
async def refresh_tokens(runtime: CurrentRuntime, body: RefreshRequest) -> AuthTokens:
    return await sessions.rotate_refresh_token(runtime, body.refresh_token)


@router.post("/logout", status_code=204)
async def sign_out(runtime: CurrentRuntime, body: RefreshRequest) -> None:
    await sessions.end_auth_session(runtime, body.refresh_token)
