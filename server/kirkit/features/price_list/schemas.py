from typing import Annotated
from uuid import UUID

from pydantic import Field

from kirkit.core.schemas import OMITTED, Money, Name, Price, Schema, UpdateSchema
from kirkit.domain.pricing import OrderModule, Pricing

Position = Annotated[int, Field(ge=0, le=100_000)]


class PriceItem(Schema):
    id: UUID
    module: OrderModule
    kind: str
    pricing: Pricing
    unit_price: Money
    position: int
    active: bool
    version: int


class PriceItemPage(Schema):
    items: list[PriceItem]
    next_cursor: None


class PriceItemCreate(Schema):
    id: UUID
    module: OrderModule
    kind: Name
    pricing: Pricing
    unit_price: Price
    position: Position | None = None
    active: bool = True


class PriceItemUpdate(UpdateSchema):
    module: OrderModule = OMITTED
    kind: Name = OMITTED
    pricing: Pricing = OMITTED
    unit_price: Price = OMITTED
    position: Position = OMITTED
    active: bool = OMITTED
