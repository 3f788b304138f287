from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kirkit.features.common.dependencies import CurrentActor, ReadSession
from kirkit.features.orders import queries
from kirkit.features.orders.records import Order, OrderPage
from kirkit.features.orders.schemas import OrderQuery

router = APIRouter(prefix="/orders", tags=["orders"])


@router.get("")
async def list_orders(actor: CurrentActor, session: ReadSession, page: Annotated[OrderQuery, Query()]) -> OrderPage:
    return await queries.list_orders(session, actor, page)


@router.get("/{order_id}")
async def get_order(actor: CurrentActor, session: ReadSession, order_id: UUID) -> Order:
    return await queries.read_order(session, actor, order_id)
