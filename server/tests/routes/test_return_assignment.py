from tests.support.mutations import apply_mutations, build_mutation
from tests.support.orders import create_order
from tests.support.routes import create_route, get_route


async def test_racked_carpet_of_an_order_cancelled_during_its_offline_pickup_joins_the_route(
    admin_client, field_client
):
    first_order = await create_order(admin_client, driverId=field_client.user_id)
    route_id = await create_route(field_client, [first_order], state="running")
    order = await create_order(admin_client, stage="cancelled")

    await apply_mutations(
        admin_client,
        build_mutation("item.update", id=order["items"][0]["id"], orderId=order["id"], status="ready"),
        build_mutation("order.update", id=order["id"], driverId=field_client.user_id),
    )

    stops = (await get_route(field_client, route_id))["stops"]
    assert [(stop["orderId"], stop["kind"]) for stop in stops] == [
        (first_order["id"], "pickup"),
        (order["id"], "delivery"),
    ]
