from uuid import UUID

from kirkit.core.errors import ApplicationError, ErrorCode
from kirkit.domain.permissions import require_permission
from kirkit.domain.pricing import ItemStatus, get_quantity
from kirkit.domain.stages import OrderStage, get_move_permission
from kirkit.features.common.queries import require_unused_ids
from kirkit.features.common.writes import WriteContext, force_edit
from kirkit.features.messaging.order_events import announce_stage_move
from kirkit.features.orders.aggregate import get_writable_order, update_order_totals
from kirkit.features.orders.items import list_items
from kirkit.features.orders.returns import add_unlisted_item
from kirkit.features.orders.schemas import StageChange
from kirkit.models.order import Order, OrderItem, StageEvent


def require_measured_items(items: list[OrderItem]) -> None:
    label_codes = [item.label_code for item in items if get_quantity(item) is None]
    if label_codes:
        raise ApplicationError(ErrorCode.ITEMS_NOT_MEASURED, f"Items without a size: {', '.join(label_codes)}")


async def deliver_items(context: WriteContext, order: Order, item_ids: list[UUID] | None) -> None:
    """An item that is not in `item_ids` stays undelivered, to be returned. Without `item_ids`, all are delivered."""
    items = [item for item in await list_items(context, order) if item_ids is None or item.id in item_ids]
    require_measured_items(items)
    for item in items:
        if item.status is not ItemStatus.NOT_COLLECTED:
            force_edit(context, item, "status", ItemStatus.DELIVERED)


async def reload_delivered_items(context: WriteContext, order: Order) -> None:
    for item in await list_items(context, order):
        if item.status is ItemStatus.DELIVERED:
            force_edit(context, item, "status", ItemStatus.LOADED)


async def change_stage(context: WriteContext, payload: StageChange) -> None:
    from_stage, to_stage = payload.from_stage, payload.to_stage
    permission = get_move_permission(from_stage, to_stage)
    if permission is None:
        raise ApplicationError(ErrorCode.INVALID_STAGE_MOVE, f"An order cannot move from {from_stage} to {to_stage}")
    require_permission(context.actor, permission)
    order = await get_writable_order(context, payload.order_id)
    if order.stage is to_stage:
        # The device that delivered the order first may not have known all of these items.
        if to_stage is OrderStage.DELIVERED and payload.item_ids:
            await deliver_items(context, order, payload.item_ids)
            await update_order_totals(context, order)
        return
    if order.stage is not from_stage:
        code = ErrorCode.ORDER_CANCELLED if order.stage is OrderStage.CANCELLED else ErrorCode.STAGE_CONFLICT
        raise ApplicationError(code, f"Order {order.number} is at stage {order.stage}, not {from_stage}")
    await require_unused_ids(context.session, StageEvent, context.origin.mutation_id)
    if to_stage is OrderStage.DELIVERED:
        await deliver_items(context, order, payload.item_ids)
    elif from_stage is OrderStage.DELIVERED:
        await reload_delivered_items(context, order)
    elif to_stage is OrderStage.CANCELLED and from_stage is not OrderStage.PICKUP:
        await add_unlisted_item(context, order)
    order.stage = to_stage
    context.session.add(
        StageEvent(
            id=context.origin.mutation_id,
            business_id=order.business_id,
            order_id=order.id,
            from_stage=from_stage,
            to_stage=to_stage,
            by_user_id=context.actor.user_id,
            at=context.origin.occurred_at,
        )
    )
    await update_order_totals(context, order)
    await announce_stage_move(context, order, from_stage)
