from tests.access.table import Scope, access_case
from tests.support.orders import build_discount_mutation, build_payment_mutation

COLLECTORS = "admin callcenter field accounting"


@access_case("payment.create", Scope.ASSIGNED, COLLECTORS)
async def create_payment(setup):
    return build_payment_mutation(await setup.create_order(), "100.00")


@access_case("discount.create", Scope.ASSIGNED, COLLECTORS)
async def create_discount(setup):
    return build_discount_mutation(await setup.create_order(), "10.00")
