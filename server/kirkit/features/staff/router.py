from uuid import UUID

from fastapi import APIRouter

from kirkit.domain.codes import normalize_code
from kirkit.features.auth.rate_limits import ClientAddress, limit_failures
from kirkit.features.auth.schemas import AuthTokens, User
from kirkit.features.common.dependencies import CurrentActor, CurrentRuntime, ReadSession
from kirkit.features.common.writes import open_write
from kirkit.features.staff import acceptance, invitations, schemas, service

router = APIRouter(tags=["staff"])


@router.patch("/users/{user_id}")
async def update_user(runtime: CurrentRuntime, actor: CurrentActor, user_id: UUID, body: schemas.UserUpdate) -> User:
    async with open_write(runtime, actor) as context:
        return User.model_validate(await service.update_user(context, user_id, body))


@router.patch("/profile")
async def update_profile(runtime: CurrentRuntime, actor: CurrentActor, body: schemas.ProfileUpdate) -> User:
    async with open_write(runtime, actor) as context:
        return User.model_validate(await service.update_profile(context, body))


@router.get("/invitations")
async def list_invitations(
    runtime: CurrentRuntime, actor: CurrentActor, session: ReadSession
) -> schemas.InvitationPage:
    items = await invitations.list_invitations(session, runtime.settings, actor)
    return schemas.InvitationPage(items=items, next_cursor=None)


@router.post("/invitations")
async def create_invitation(
    runtime: CurrentRuntime, actor: CurrentActor, body: schemas.InvitationCreate
) -> schemas.Invitation:
    return await invitations.create_invitation(runtime, actor, body)


@router.delete("/invitations/{invitation_id}", status_code=204)
async def revoke_invitation(runtime: CurrentRuntime, actor: CurrentActor, invitation_id: UUID) -> None:
    async with open_write(runtime, actor) as context:
        await invitations.revoke_invitation(context, invitation_id)


@router.post("/invitations/preview")
async def preview_invitation(
    runtime: CurrentRuntime, client_address: ClientAddress, body: schemas.InvitationCode
) -> schemas.InvitationPreview:
    async with limit_failures(runtime, normalize_code(body.code), client_address):
        return await acceptance.preview_invitation(runtime, body.code)


@router.post("/invitations/accept")
async def accept_invitation(
    runtime: CurrentRuntime, client_address: ClientAddress, body: schemas.InvitationAcceptance
) -> AuthTokens:
    async with limit_failures(runtime, normalize_code(body.code), client_address):
        return await acceptance.accept_invitation(runtime, body)
