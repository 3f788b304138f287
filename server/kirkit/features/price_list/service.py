from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.domain.permissions import Actor, Permission, require_permission
from kirkit.features.common.collections import SyncedCollection, build_flat_loader
from kirkit.features.common.queries import get_record
from kirkit.features.common.writes import WriteContext, set_fields
from kirkit.features.price_list import schemas
from kirkit.models.price_item import PriceItem

PRICE_ITEMS = SyncedCollection("price_items", PriceItem, build_flat_loader(schemas.PriceItem, PriceItem))


async def list_price_items(session: AsyncSession, actor: Actor) -> Sequence[PriceItem]:
    statement = select(PriceItem).where(PriceItem.business_id == actor.business_id)
    return (await session.scalars(statement.order_by(PriceItem.position, PriceItem.id))).all()


async def create_price_item(context: WriteContext, payload: schemas.PriceItemCreate) -> PriceItem:
    """Add an entry, by default at the end of the list. A retry returns the stored entry unchanged."""
    require_permission(context.actor, Permission.MANAGE_BUSINESS)
    if await context.session.get(PriceItem, payload.id) is not None:
        return await get_record(context.session, context.actor, PriceItem, payload.id)
    price_item = PriceItem(**payload.model_dump(), business_id=context.business.id, version=context.version)
    if payload.position is None:
        price_items = await list_price_items(context.session, context.actor)
        price_item.position = price_items[-1].position + 1
    context.session.add(price_item)
    return price_item


async def update_price_item(context: WriteContext, price_item_id: UUID, payload: schemas.PriceItemUpdate) -> PriceItem:
    require_permission(context.actor, Permission.MANAGE_BUSINESS)
    price_item = await get_record(context.session, context.actor, PriceItem, price_item_id)
    set_fields(price_item, payload.get_changes())
    price_item.version = context.version
    return price_item
