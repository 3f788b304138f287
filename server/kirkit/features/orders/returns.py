"""Finished carpet orders whose carpets the business still holds."""

from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import QueryableAttribute

from kirkit.core.errors import ApplicationError, ErrorCode
from kirkit.domain.languages import Language
from kirkit.domain.money import ZERO
from kirkit.domain.pricing import ItemStatus, OrderModule, Pricing
from kirkit.domain.stages import UNFINISHED_STAGES, OrderStage
from kirkit.features.common.writes import WriteContext, force_edit
from kirkit.features.orders.aggregate import get_writable_order, mark_order_changed
from kirkit.features.orders.items import insert_item, list_items
from kirkit.features.orders.schemas import NewItem, StageChange
from kirkit.models.order import IS_ITEM_UNDELIVERED, Order, OrderItem, StageEvent

UNLISTED_ITEM_KINDS = {Language.EN: "Unlisted carpets", Language.TR: "Kaydedilmemiş halılar"}


def select_cancellation_before_pickup(order_id: QueryableAttribute[UUID] | UUID) -> Select[UUID]:
    return select(StageEvent.id).where(
        StageEvent.order_id == order_id,
        StageEvent.to_stage == OrderStage.CANCELLED,
        StageEvent.from_stage == OrderStage.PICKUP,
    )


def build_to_return_condition() -> ColumnElement[bool]:
    """Match a finished carpet order with an undelivered item, except one that was only booked and then cancelled."""
    held_items = select(OrderItem.id).where(
        OrderItem.order_id == Order.id,
        OrderItem.business_id == Order.business_id,
        IS_ITEM_UNDELIVERED,
        (OrderItem.status != ItemStatus.RECEIVED) | ~select_cancellation_before_pickup(OrderItem.order_id).exists(),
    )
    return Order.stage.not_in(UNFINISHED_STAGES) & (Order.module == OrderModule.CARPET) & held_items.exists()


async def add_unlisted_item(context: WriteContext, order: Order) -> None:
    """Give a collected carpet order without items one free item, since only items can be handed back."""
    if order.module is OrderModule.CARPET and not await list_items(context, order):
        kind = UNLISTED_ITEM_KINDS[context.business.language]
        new_item = NewItem(id=uuid4(), kind=kind, pricing=Pricing.PER_PIECE, unit_price=ZERO, pieces=1)
        insert_item(context, order, new_item.model_dump())


async def record_rejected_pickup(context: WriteContext, payload: StageChange, error: ApplicationError) -> None:
    """Mark the carpets as loaded when a pickup is rejected because the order was cancelled meanwhile."""
    if error.code is not ErrorCode.ORDER_CANCELLED or payload.from_stage is not OrderStage.PICKUP:
        return
    order = await get_writable_order(context, payload.order_id)
    cancellation_id = await context.session.scalar(select_cancellation_before_pickup(order.id))
    if order.module is not OrderModule.CARPET or cancellation_id is None:
        return
    await add_unlisted_item(context, order)
    for item in await list_items(context, order):
        if item.status is ItemStatus.RECEIVED:
            force_edit(context, item, "status", ItemStatus.LOADED)
    mark_order_changed(context, order)
