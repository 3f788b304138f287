import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kirkit.domain.routes import RouteState, RouteType
from kirkit.models.base import SyncedModel, build_sync_index


class Route(SyncedModel):
    __tablename__ = "routes"
    __table_args__ = (
        build_sync_index(),
        Index("ix_routes_unfinished", "business_id", postgresql_where=text("state <> 'done'")),
    )

    driver_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    date: Mapped[datetime.date]
    type: Mapped[RouteType]
    trip_number: Mapped[int]
    state: Mapped[RouteState] = mapped_column(default=RouteState.DRAFT)
    # In visiting order, in the form of the RouteStop schema. Always read and written as a whole.
    stops: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    start: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    end: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    distance_m: Mapped[int]
    duration_s: Mapped[int]
    started_at: Mapped[datetime.datetime | None]

    @property
    def stop_order_ids(self) -> list[UUID]:
        return [UUID(stop["order_id"]) for stop in self.stops]
