from tests.access.table import Request, Scope, access_case
from tests.support.mutations import build_mutation
from tests.support.orders import build_item, build_order_mutation, build_stage_mutation, get_customer

OFFICE = "admin callcenter"
ORDER_EDITORS = "admin callcenter field"
ITEM_EDITORS = "admin callcenter field plant"


@access_case("GET /orders", Scope.CALLER)
async def list_customer_orders(setup):
    return Request(params={"customerId": (await setup.create_order())["customerId"]})


@access_case("GET /orders/{order_id}", Scope.ASSIGNED)
async def get_order(setup):
    return Request({"order_id": (await setup.create_order())["id"]})


@access_case("GET /public/track/{tracking_token}", Scope.PUBLIC)
async def track_order(setup):
    return Request({"tracking_token": (await setup.create_order())["trackingToken"]})


@access_case("order.create", Scope.ASSIGNED, ORDER_EDITORS)
async def create_order(setup):
    order = await setup.create_order()
    return build_order_mutation(await get_customer(setup.admin, order["customerId"]), items=[])


@access_case("order.update", Scope.ASSIGNED, ORDER_EDITORS)
async def update_order(setup):
    return build_mutation("order.update", id=(await setup.create_order())["id"], notes="Ring twice")


@access_case("order.update", Scope.ASSIGNED, OFFICE, other_field="not_found")
async def assign_driver(setup):
    return build_mutation("order.update", id=(await setup.create_order())["id"], driverId=setup.admin.user_id)


@access_case("order.change_stage", Scope.ASSIGNED, ITEM_EDITORS)
async def advance_stage(setup):
    return build_stage_mutation(await setup.create_order(), "pickup", "washing")


@access_case("order.change_stage", Scope.ASSIGNED, OFFICE)
async def cancel_order(setup):
    return build_stage_mutation(await setup.create_order(), "pickup", "cancelled")


@access_case("order.change_stage", Scope.ASSIGNED, "admin")
async def move_stage_back(setup):
    return build_stage_mutation(await setup.create_order(stage="washing"), "washing", "pickup")


@access_case("item.create", Scope.ASSIGNED, ITEM_EDITORS)
async def create_item(setup):
    order = await setup.create_order()
    price_item = (await setup.admin.get_json("/price-items"))["items"][0]
    return build_mutation("item.create", **build_item(orderId=order["id"], priceItemId=price_item["id"]))


@access_case("item.update", Scope.ASSIGNED, ITEM_EDITORS)
async def update_item(setup):
    order = await setup.create_order()
    return build_mutation("item.update", id=order["items"][0]["id"], orderId=order["id"], rack="B4")


@access_case("item.remove", Scope.ASSIGNED, OFFICE)
async def remove_item(setup):
    order = await setup.create_order()
    return build_mutation("item.remove", id=order["items"][0]["id"], orderId=order["id"])
