from uuid import UUID

from fastapi import APIRouter

from kirkit.features.common.dependencies import CurrentActor, ReadSession, Write
from kirkit.features.price_list import service
from kirkit.features.price_list.schemas import PriceItem, PriceItemCreate, PriceItemPage, PriceItemUpdate

router = APIRouter(prefix="/price-items", tags=["price list"])


@router.get("")
async def list_price_items(actor: CurrentActor, session: ReadSession) -> PriceItemPage:
    price_items = await service.list_price_items(session, actor)
    return PriceItemPage(items=[PriceItem.model_validate(price_item) for price_item in price_items], next_cursor=None)


@router.post("")
async def create_price_item(context: Write, body: PriceItemCreate) -> PriceItem:
    return PriceItem.model_validate(await service.create_price_item(context, body))


@router.patch("/{price_item_id}")
async def update_price_item(context: Write, price_item_id: UUID, body: PriceItemUpdate) -> PriceItem:
    return PriceItem.model_validate(await service.update_price_item(context, price_item_id, body))
