from tests.access.table import Request, Scope, access_case
from tests.support.clients import PASSWORD
from tests.support.mutations import build_id


@access_case("GET /health", Scope.PUBLIC)
async def check_health(setup):
    return Request()


@access_case("GET /business", Scope.CALLER)
async def get_business(setup):
    return Request()


@access_case("PATCH /business", Scope.CALLER, "admin")
async def update_business(setup):
    return Request(json={"name": "Yeni Halı"})


@access_case("POST /business/deletion", Scope.CALLER, "admin")
async def delete_business(setup):
    return Request(json={"businessName": "Moda Halı Yıkama", "password": PASSWORD})


@access_case("GET /price-items", Scope.CALLER)
async def list_price_items(setup):
    return Request()


@access_case("POST /price-items", Scope.CALLER, "admin")
async def create_price_item(setup):
    return Request(json={"id": build_id(), "module": "carpet", "kind": "Silk", "pricing": "perM2", "unitPrice": "9"})


@access_case("PATCH /price-items/{price_item_id}", Scope.BUSINESS, "admin")
async def update_price_item(setup):
    price_item = (await setup.admin.get_json("/price-items"))["items"][0]
    return Request({"price_item_id": price_item["id"]}, json={"unitPrice": "9"})
