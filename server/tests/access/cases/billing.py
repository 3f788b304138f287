from tests.access.table import Request, Scope, access_case
from tests.support.billing import build_purchase, create_purchase


@access_case("GET /billing", Scope.CALLER, "admin")
async def get_billing(setup):
    return Request()


@access_case("POST /purchases", Scope.CALLER, "admin")
async def request_purchase(setup):
    return Request(json=build_purchase())


@access_case("POST /purchases", Scope.BUSINESS, "admin")
async def repeat_purchase(setup):
    return Request(json=await create_purchase(setup.admin))


@access_case("POST /purchases/{purchase_id}/cancel", Scope.BUSINESS, "admin")
async def cancel_purchase(setup):
    return Request({"purchase_id": (await create_purchase(setup.admin))["id"]})
