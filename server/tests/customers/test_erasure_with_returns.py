from tests.support.mutations import apply_mutations, build_mutation
from tests.support.orders import build_stage_mutation, create_order


async def create_order_to_return(client):
    order = await create_order(client, stage="washing")
    await apply_mutations(client, build_stage_mutation(order, "washing", "cancelled"))
    return order


async def test_erasure_is_refused_while_a_cancelled_order_has_carpets_to_return(admin_client):
    order = await create_order_to_return(admin_client)

    response = await admin_client.post(f"/customers/{order['customerId']}/erase")

    assert response.is_error
    assert response.json()["code"] == "customer_has_open_orders"


async def test_erasure_is_accepted_after_the_carpets_are_returned(admin_client):
    order = await create_order_to_return(admin_client)
    item_id = order["items"][0]["id"]
    await apply_mutations(
        admin_client, build_mutation("item.update", id=item_id, orderId=order["id"], status="delivered")
    )

    response = await admin_client.post(f"/customers/{order['customerId']}/erase")

    assert response.is_success
