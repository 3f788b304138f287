"""Builders of routes. Records are the API's JSON objects."""

from datetime import timedelta

from kirkit.core.clock import get_local_date, get_now
from tests.support.mutations import apply_mutations, build_id, build_mutation, pull_changes


def get_date(day_offset=0):
    return (get_local_date(get_now(), "Europe/Istanbul") + timedelta(days=day_offset)).isoformat()


def build_route_mutation(driver_client, orders, **fields):
    stops = [
        {"orderId": order["id"], "kind": "pickup" if order["stage"] == "pickup" else "delivery"} for order in orders
    ]
    defaults = {"id": build_id(), "driverId": driver_client.user_id, "date": get_date(), "type": "pickup"}
    return build_mutation("route.create", **defaults | {"stops": stops, "distanceM": 0, "durationS": 0} | fields)


def build_resolve_mutation(route_id, order, status, **fields):
    return build_mutation("route.resolve_stop", id=route_id, orderId=order["id"], status=status, **fields)


async def create_route(driver_client, orders, state="draft"):
    """Return the ID of a route that the driver planned for orders that are assigned to them."""
    mutation = build_route_mutation(driver_client, orders)
    route_id = mutation["payload"]["id"]
    state_changes = [] if state == "draft" else [build_mutation("route.change_state", id=route_id, state=state)]
    await apply_mutations(driver_client, mutation, *state_changes)
    return route_id


async def get_route(client, route_id):
    [route] = [route for route in (await pull_changes(client))["routes"] if route["id"] == route_id]
    return route
