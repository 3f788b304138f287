"""Builders of customers, orders and payments. Records are the API's JSON objects."""

import secrets
from itertools import pairwise

from tests.support.mutations import apply_mutations, build_id, build_mutation

STAGES = ["pickup", "washing", "distribution", "delivered"]


def build_address(**fields):
    return {"id": build_id(), "label": "Home", "text": "Moda Cd. 14/3", "lat": 40.9842, "lng": 29.0262} | fields


def build_customer_mutation(**fields):
    defaults = {"id": build_id(), "name": "Ayşe Yılmaz", "phone": "+905320000001", "addresses": [build_address()]}
    return build_mutation("customer.create", **defaults | fields)


async def get_customer(client, customer_id):
    return await client.get_json(f"/customers/{customer_id}")


async def create_customer(client, **fields):
    mutation = build_customer_mutation(**fields)
    await apply_mutations(client, mutation)
    return await get_customer(client, mutation["payload"]["id"])


def build_item(**fields):
    """By default 200 x 300 cm at 50.00 per square metre, which is 300.00."""
    defaults = {"id": build_id(), "kind": "Wool", "pricing": "perM2", "unitPrice": "50.00"}
    return defaults | {"widthCm": 200, "lengthCm": 300, "pieces": None} | fields


def build_order_mutation(customer, total=None, **fields):
    """Without `items`, the order has one item, worth `total` or 300.00."""
    item = build_item() if total is None else build_item(pricing="perPiece", pieces=1, unitPrice=total)
    defaults = {
        "id": build_id(),
        "customerId": customer["id"],
        "addressId": customer["addresses"][0]["id"],
        "module": "carpet",
        "pickupDate": "2027-01-07",
        "trackingToken": secrets.token_urlsafe(16),
        "items": [item],
    }
    return build_mutation("order.create", **defaults | fields)


def build_stage_mutation(order, from_stage, to_stage, occurred_at=None, **fields):
    move = {"orderId": order["id"], "from": from_stage, "to": to_stage}
    return build_mutation("order.change_stage", occurred_at, **move | fields)


def build_payment_mutation(order, amount, **fields):
    defaults = {"id": build_id(), "orderId": order["id"], "amount": amount, "method": "cash"}
    return build_mutation("payment.create", **defaults | fields)


def build_discount_mutation(order, amount, **fields):
    return build_mutation("discount.create", **{"id": build_id(), "orderId": order["id"], "amount": amount} | fields)


async def get_order(client, order_id):
    return await client.get_json(f"/orders/{order_id}")


async def create_order(client, customer=None, stage="pickup", **fields):
    """Create an order, for a new customer unless one is given, and move it to `stage`."""
    mutation = build_order_mutation(customer or await create_customer(client), **fields)
    order = mutation["payload"]
    moves = [("pickup", stage)] if stage == "cancelled" else pairwise(STAGES[: STAGES.index(stage) + 1])
    await apply_mutations(client, mutation, *(build_stage_mutation(order, *move) for move in moves))
    return await get_order(client, order["id"])
