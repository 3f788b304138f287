from tests.access.table import Request, Scope, access_case
from tests.support.staff import build_acceptance, build_invitation, create_invitation


@access_case("PATCH /users/{user_id}", Scope.BUSINESS, "admin")
async def promote_user(setup):
    return Request({"user_id": setup.driver.user_id}, json={"role": "admin"})


@access_case("PATCH /profile", Scope.CALLER)
async def update_profile(setup):
    return Request(json={"displayName": "Emre Çelik"})


@access_case("GET /invitations", Scope.CALLER, "admin")
async def list_invitations(setup):
    return Request()


@access_case("POST /invitations", Scope.CALLER, "admin")
async def invite_user(setup):
    return Request(json=build_invitation())


@access_case("POST /invitations", Scope.BUSINESS, "admin")
async def repeat_invitation(setup):
    return Request(json=await create_invitation(setup.admin))


@access_case("DELETE /invitations/{invitation_id}", Scope.BUSINESS, "admin")
async def revoke_invitation(setup):
    return Request({"invitation_id": (await create_invitation(setup.admin))["id"]})


@access_case("POST /invitations/preview", Scope.PUBLIC)
async def preview_invitation(setup):
    return Request(json={"code": (await create_invitation(setup.admin))["code"]})


@access_case("POST /invitations/accept", Scope.PUBLIC)
async def accept_invitation(setup):
    return Request(json=build_acceptance(await create_invitation(setup.admin)))
