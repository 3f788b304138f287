from tests.access.table import Request, Scope, access_case
from tests.support.mutations import build_sync_request


@access_case("POST /sync", Scope.CALLER)
async def push_mutations(setup):
    return Request(json=build_sync_request([]))


@access_case("GET /sync/changes", Scope.CALLER)
async def pull_changes(setup):
    await setup.create_order()
    return Request()


@access_case("WEBSOCKET /sync/live", Scope.CALLER)
async def watch_changes(setup):
    return Request()
