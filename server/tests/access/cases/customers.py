from tests.access.table import Request, Scope, access_case
from tests.support.mutations import build_mutation
from tests.support.orders import build_address, build_customer_mutation

EDITORS = "admin callcenter field"


@access_case("GET /customers", Scope.CALLER)
async def search_customers(setup):
    await setup.create_order()
    return Request(params={"query": "gizli"})


@access_case("GET /customers/{customer_id}", Scope.ASSIGNED)
async def get_customer(setup):
    return Request({"customer_id": (await setup.create_order())["customerId"]})


@access_case("customer.create", Scope.CALLER, EDITORS)
async def create_customer(setup):
    return build_customer_mutation()


@access_case("customer.update", Scope.ASSIGNED, EDITORS)
async def update_customer(setup):
    return build_mutation("customer.update", id=(await setup.create_order())["customerId"], notes="Ring twice")


@access_case("address.create", Scope.ASSIGNED, EDITORS)
async def create_address(setup):
    return build_mutation("address.create", **build_address(customerId=(await setup.create_order())["customerId"]))


@access_case("address.update", Scope.ASSIGNED, EDITORS)
async def update_address(setup):
    order = await setup.create_order()
    return build_mutation("address.update", id=order["addressId"], customerId=order["customerId"], text="Moda Cd. 2")
