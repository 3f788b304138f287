from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from kirkit.core.schemas import (
    OMITTED,
    Latitude,
    Longitude,
    Money,
    Name,
    Note,
    Schema,
    ShortText,
    UpdateSchema,
    require_pair,
)
from kirkit.domain.phones import Phone

MAX_ADDRESSES_PER_CUSTOMER = 100


class Address(Schema):
    id: UUID
    customer_id: UUID
    label: str
    text: str
    neighbourhood: str
    directions: str
    lat: float | None
    lng: float | None
    is_approximate: bool
    archived: bool


class Customer(Schema):
    id: UUID
    business_id: UUID
    name: str
    phone: str
    second_phone: str | None
    notes: str
    created_at: datetime
    balance: Money
    order_count: int
    merged_into_id: UUID | None
    erased_at: datetime | None
    addresses: list[Address]
    version: int


class CustomerPage(Schema):
    items: list[Customer]
    next_cursor: str | None


class NewAddress(Schema):
    id: UUID
    label: ShortText = ""
    text: Note = ""
    neighbourhood: ShortText = ""
    directions: Note = ""
    lat: Latitude | None = None
    lng: Longitude | None = None
    is_approximate: bool = False
    archived: bool = False

    @model_validator(mode="after")
    def check_coordinates(self) -> Self:
        require_pair(self.lat, self.lng, "lat and lng")
        return self


class AddressCreate(NewAddress):
    customer_id: UUID


class AddressUpdate(UpdateSchema):
    id: UUID
    customer_id: UUID
    label: ShortText = OMITTED
    text: Note = OMITTED
    neighbourhood: ShortText = OMITTED
    directions: Note = OMITTED
    lat: Latitude | None = None
    lng: Longitude | None = None
    is_approximate: bool = OMITTED
    archived: bool = OMITTED

    @model_validator(mode="after")
    def check_coordinates(self) -> Self:
        self.require_together("lat", "lng", "is_approximate")
        require_pair(self.lat, self.lng, "lat and lng")
        return self


class CustomerCreate(Schema):
    id: UUID
    name: Name
    phone: Phone
    second_phone: Phone | None = None
    notes: Note = ""
    addresses: list[NewAddress] = Field(max_length=MAX_ADDRESSES_PER_CUSTOMER)


class CustomerUpdate(UpdateSchema):
    id: UUID
    name: Name = OMITTED
    phone: Phone = OMITTED
    second_phone: Phone | None = None
    notes: Note = OMITTED
