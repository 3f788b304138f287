import datetime
from collections.abc import Sequence
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from kirkit.core.schemas import CalendarDate, Latitude, Longitude, Note, Schema
from kirkit.domain.routes import MAX_STOP_COUNT, RouteState, RouteType, StopKind, StopStatus

Estimate = Annotated[int, Field(ge=0, lt=2**31)]
OrderIds = Annotated[list[UUID], Field(max_length=MAX_STOP_COUNT)]


def require_distinct(order_ids: Sequence[UUID]) -> None:
    for order_id in order_ids:
        if order_ids.count(order_id) > 1:
            raise ValueError(f"stops has orderId={order_id} more than once")


class GeoPoint(Schema):
    lat: Latitude
    lng: Longitude


class RouteStop(Schema):
    order_id: UUID
    kind: StopKind
    status: StopStatus
    skip_reason: str
    # False from the moment that the stop joins a running route until the driver acknowledges it.
    is_seen: bool


class Route(Schema):
    id: UUID
    driver_id: UUID
    date: datetime.date
    type: RouteType
    trip_number: int
    state: RouteState
    stops: list[RouteStop]
    stop_order_ids: list[UUID]
    start: GeoPoint | None
    end: GeoPoint | None
    distance_m: int
    duration_s: int
    started_at: datetime.datetime | None
    version: int


class NewRouteStop(Schema):
    order_id: UUID
    kind: StopKind


class RouteCreate(Schema):
    id: UUID
    driver_id: UUID
    date: CalendarDate
    type: RouteType
    trip_number: int = Field(default=1, ge=1, le=1000)
    stops: list[NewRouteStop] = Field(min_length=1, max_length=MAX_STOP_COUNT)
    start: GeoPoint | None = None
    end: GeoPoint | None = None
    distance_m: Estimate
    duration_s: Estimate

    @model_validator(mode="after")
    def check_stops(self) -> Self:
        require_distinct([stop.order_id for stop in self.stops])
        return self


class RouteReorder(Schema):
    id: UUID
    # The pending stops in their new order. Those that it leaves out follow them.
    stop_order_ids: OrderIds
    distance_m: Estimate
    duration_s: Estimate


class RouteStateChange(Schema):
    id: UUID
    state: Literal[RouteState.RUNNING, RouteState.DONE]


class RouteStopResolution(Schema):
    id: UUID
    order_id: UUID
    status: Literal[StopStatus.DONE, StopStatus.SKIPPED, StopStatus.REMOVED]
    skip_reason: Note = ""


class RouteAcknowledgement(Schema):
    id: UUID
    order_ids: OrderIds


class OptimiseStop(GeoPoint):
    order_id: UUID


class OptimiseRequest(Schema):
    start: GeoPoint
    end: GeoPoint | None = None
    stops: list[OptimiseStop] = Field(max_length=MAX_STOP_COUNT)

    @model_validator(mode="after")
    def check_stops(self) -> Self:
        require_distinct([stop.order_id for stop in self.stops])
        return self


class OptimiseResponse(Schema):
    stop_order_ids: list[UUID]
    distance_m: int
    duration_s: int
