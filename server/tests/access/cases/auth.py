from tests.access.table import Request, Scope, access_case
from tests.support.clients import PASSWORD, UserClient, build_email, build_registration, register_business
from tests.support.staff import request_reset_code


async def create_refresh_token(setup):
    credentials = {"email": setup.driver.email, "password": PASSWORD}
    return (await UserClient(setup.driver.app).authenticate("/auth/login", credentials)).tokens["refreshToken"]


@access_case("POST /auth/register", Scope.PUBLIC)
async def register(setup):
    return Request(json=build_registration())


@access_case("POST /auth/login", Scope.PUBLIC)
async def sign_in(setup):
    return Request(json={"email": setup.driver.email, "password": PASSWORD})


@access_case("POST /auth/refresh", Scope.PUBLIC)
async def refresh_tokens(setup):
    return Request(json={"refreshToken": await create_refresh_token(setup)})


@access_case("POST /auth/logout", Scope.PUBLIC)
async def sign_out(setup):
    return Request(json={"refreshToken": await create_refresh_token(setup)})


@access_case("POST /auth/password-reset", Scope.PUBLIC)
async def request_password_reset(setup):
    return Request(json={"email": build_email()})


@access_case("POST /auth/password-reset/confirm", Scope.PUBLIC)
async def reset_password(setup):
    client = await register_business(setup.admin.app)
    return Request(json={"email": client.email, "code": await request_reset_code(client), "password": "new password"})


@access_case("PUT /auth/password", Scope.CALLER)
async def change_password(setup):
    return Request(json={"currentPassword": PASSWORD, "newPassword": "new password"})
