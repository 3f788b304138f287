from tests.access.table import Request, Scope, access_case
from tests.support.clients import add_staff_client, set_user_active
from tests.support.mutations import build_sync_request


@access_case("POST /sync", Scope.CALLER)
async def push_mutations(setup):
    return Request(json=build_sync_request([]))


@access_case("POST /sync/unsent-payments", Scope.PUBLIC)
async def store_unsent_payments(setup):
    driver = await add_staff_client(setup.admin, "field")
    await set_user_active(setup.admin, driver, False)
    return Request(json=build_sync_request([]) | {"refreshToken": driver.tokens["refreshToken"]})


@access_case("GET /sync/changes", Scope.CALLER)
async def pull_changes(setup):
    await setup.create_order()
    return Request()


@access_case("WEBSOCKET /sync/live", Scope.CALLER)
async def watch_changes(setup):
    return Request()
