from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from kirkit.core.schemas import OMITTED, CalendarDate, Name, Note, Price, Schema, ShortText, UpdateSchema, require_pair
from kirkit.domain.pricing import (
    MAX_ITEMS_PER_ORDER,
    MAX_PIECES,
    MAX_SIZE_CM,
    MIN_SIZE_CM,
    ItemStatus,
    OrderModule,
    Pricing,
)
from kirkit.domain.stages import OrderStage
from kirkit.features.common.pagination import PageQuery

SizeCm = Annotated[int, Field(ge=MIN_SIZE_CM, le=MAX_SIZE_CM)]
PieceCount = Annotated[int, Field(ge=1, le=MAX_PIECES)]
ClockTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
TRACKING_TOKEN_PATTERN = r"^[A-Za-z0-9_-]{22}$"
TrackingToken = Annotated[str, StringConstraints(pattern=TRACKING_TOKEN_PATTERN)]


class OrderQuery(PageQuery):
    customer_id: UUID | None = None
    module: OrderModule | None = None
    stage: OrderStage | None = None


class NewItem(Schema):
    id: UUID
    kind: Name
    price_item_id: UUID | None = None
    pricing: Pricing
    unit_price: Price
    width_cm: SizeCm | None = None
    length_cm: SizeCm | None = None
    pieces: PieceCount | None = None
    note: Note = ""
    status: ItemStatus = ItemStatus.RECEIVED
    rack: ShortText = ""

    @model_validator(mode="after")
    def check_quantity(self) -> Self:
        require_pair(self.width_cm, self.length_cm, "widthCm and lengthCm")
        if self.pricing is Pricing.PER_PIECE and self.pieces is None:
            raise ValueError("pieces is required when pricing is perPiece")
        return self


class ItemCreate(NewItem):
    order_id: UUID


class ItemUpdate(UpdateSchema):
    id: UUID
    order_id: UUID
    kind: Name = OMITTED
    price_item_id: UUID | None = None
    pricing: Pricing = OMITTED
    unit_price: Price = OMITTED
    width_cm: SizeCm | None = None
    length_cm: SizeCm | None = None
    pieces: PieceCount | None = None
    note: Note = OMITTED
    status: ItemStatus = OMITTED
    rack: ShortText = OMITTED

    @model_validator(mode="after")
    def check_size(self) -> Self:
        self.require_together("width_cm", "length_cm")
        require_pair(self.width_cm, self.length_cm, "widthCm and lengthCm")
        return self


class ItemRemove(Schema):
    id: UUID
    order_id: UUID


class OrderCreate(Schema):
    id: UUID
    customer_id: UUID
    address_id: UUID
    module: OrderModule
    pickup_date: CalendarDate
    tracking_token: TrackingToken
    items: list[NewItem]
    appointment_time: ClockTime | None = None
    delivery_date: CalendarDate | None = None
    driver_id: UUID | None = None
    notes: Note = ""


class OrderUpdate(UpdateSchema):
    id: UUID
    address_id: UUID = OMITTED
    module: OrderModule = OMITTED
    pickup_date: CalendarDate = OMITTED
    appointment_time: ClockTime | None = None
    delivery_date: CalendarDate | None = None
    driver_id: UUID | None = None
    notes: Note = OMITTED


class StageChange(Schema):
    order_id: UUID
    from_stage: OrderStage = Field(alias="from")
    to_stage: OrderStage = Field(alias="to")
    item_ids: list[UUID] | None = Field(default=None, max_length=MAX_ITEMS_PER_ORDER)
