from datetime import datetime
from functools import cache
from typing import Annotated, Self
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, model_validator

from kirkit.core.schemas import OMITTED, Latitude, Longitude, Name, Note, Schema, UpdateSchema, require_pair
from kirkit.domain.languages import Language
from kirkit.domain.media import MediaPolicy
from kirkit.domain.phones import Phone
from kirkit.domain.plans import Plan


@cache
def get_time_zones() -> set[str]:
    # PostgreSQL reads some names without a region, such as CET, as fixed offsets.
    return {name for name in available_timezones() if "/" in name} | {"UTC"}


def check_time_zone(name: str) -> str:
    if name not in get_time_zones():
        raise ValueError("must be an IANA time zone name, such as Europe/Istanbul")
    return name


class Business(Schema):
    id: UUID
    name: str
    logo_url: str | None
    currency: str
    language: Language
    time_zone: str
    phone: str | None
    address_text: str
    lat: float | None
    lng: float | None
    trial_ends_at: datetime
    plan_ends_at: datetime | None
    plan: Plan
    storage_quota_mb: int
    storage_used_mb: float
    sms_credits: int
    media_policy: MediaPolicy
    discount_limit_percent: int
    tracking_url_prefix: str
    version: int


class BusinessUpdate(UpdateSchema):
    name: Name = OMITTED
    language: Language = OMITTED
    time_zone: Annotated[Name, AfterValidator(check_time_zone)] = OMITTED
    phone: Phone | None = None
    address_text: Note = OMITTED
    lat: Latitude | None = None
    lng: Longitude | None = None
    media_policy: MediaPolicy = OMITTED
    discount_limit_percent: Annotated[int, Field(ge=0, le=100)] = OMITTED

    @model_validator(mode="after")
    def check_coordinates(self) -> Self:
        self.require_together("lat", "lng")
        require_pair(self.lat, self.lng, "lat and lng")
        return self
