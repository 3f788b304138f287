from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import delete, select

from kirkit.core.errors import ApplicationError, ErrorCode, NotFoundError
from kirkit.domain.permissions import Permission, has_permission, require_permission
from kirkit.domain.pricing import MAX_ITEMS_PER_ORDER, Pricing, calculate_line_total, get_quantity
from kirkit.features.common.queries import get_record, require_unused_ids
from kirkit.features.common.writes import WriteContext, apply_latest_edits
from kirkit.features.customers.service import require_unerased_customer
from kirkit.features.messaging.order_events import announce_measurement
from kirkit.features.orders import schemas
from kirkit.features.orders.aggregate import get_writable_order, update_order_totals
from kirkit.models.order import Order, OrderItem
from kirkit.models.price_item import PriceItem


async def list_items(context: WriteContext, order: Order) -> list[OrderItem]:
    statement = select(OrderItem).where(OrderItem.order_id == order.id).order_by(OrderItem.index)
    return list(await context.session.scalars(statement))


async def get_price_overrides(context: WriteContext, price_item_id: UUID | None) -> dict[str, Any]:
    """Return the price list's values for a role that may not set a price, and nothing for one that may."""
    if price_item_id is None:
        require_permission(context.actor, Permission.SET_PRICE)
        return {}
    price_item = await get_record(context.session, context.actor, PriceItem, price_item_id)
    if has_permission(context.actor, Permission.SET_PRICE):
        return {}
    return {"pricing": price_item.pricing, "unit_price": price_item.unit_price}


def update_line_total(item: OrderItem) -> None:
    # The price list or another device may have switched the item to per-piece pricing.
    if item.pricing is Pricing.PER_PIECE and item.pieces is None:
        item.pieces = 1
    item.line_total = calculate_line_total(item)


def insert_item(context: WriteContext, order: Order, fields: dict[str, Any]) -> None:
    order.last_item_index += 1
    item = OrderItem(
        **fields,
        business_id=order.business_id,
        order_id=order.id,
        index=order.last_item_index,
        label_code=f"{order.number}-{order.last_item_index}",
    )
    update_line_total(item)
    context.session.add(item)


async def add_items(context: WriteContext, order: Order, new_items: Sequence[schemas.NewItem]) -> None:
    await require_unerased_customer(context, order.customer_id)
    if len(await list_items(context, order)) + len(new_items) > MAX_ITEMS_PER_ORDER:
        raise ApplicationError(ErrorCode.TOO_MANY_ITEMS, f"An order may have at most {MAX_ITEMS_PER_ORDER} items")
    await require_unused_ids(context.session, OrderItem, *(new_item.id for new_item in new_items))
    price_item_ids = {new_item.price_item_id for new_item in new_items}
    overrides = {price_item_id: await get_price_overrides(context, price_item_id) for price_item_id in price_item_ids}
    for new_item in new_items:
        insert_item(context, order, new_item.model_dump(exclude={"order_id"}) | overrides[new_item.price_item_id])
    await update_order_totals(context, order)


async def create_item(context: WriteContext, payload: schemas.ItemCreate) -> None:
    require_permission(context.actor, Permission.EDIT_ITEMS)
    await add_items(context, await get_writable_order(context, payload.order_id), [payload])


async def update_item(context: WriteContext, payload: schemas.ItemUpdate) -> None:
    require_permission(context.actor, Permission.EDIT_ITEMS)
    order = await get_writable_order(context, payload.order_id)
    item = await context.session.get(OrderItem, payload.id)
    if item is None or item.order_id != order.id:
        raise NotFoundError("OrderItem", payload.id)
    if payload.note:
        await require_unerased_customer(context, order.customer_id)
    changes = payload.get_changes("order_id")
    if not has_permission(context.actor, Permission.SET_PRICE):
        # The agreed price stays, unless the item becomes another entry of the price list.
        changes = payload.get_changes("order_id", "pricing", "unit_price")
    if changes.get("price_item_id", item.price_item_id) != item.price_item_id:
        changes |= await get_price_overrides(context, payload.price_item_id)
    was_unmeasured = get_quantity(item) is None
    apply_latest_edits(context, item, changes)
    update_line_total(item)
    await update_order_totals(context, order)
    if was_unmeasured:
        await announce_measurement(context, order)


async def remove_item(context: WriteContext, payload: schemas.ItemRemove) -> None:
    """Removing an item that another device has already removed changes nothing."""
    require_permission(context.actor, Permission.REMOVE_ITEM)
    order = await get_writable_order(context, payload.order_id)
    await context.session.execute(delete(OrderItem).where(OrderItem.id == payload.id, OrderItem.order_id == order.id))
    await update_order_totals(context, order)
