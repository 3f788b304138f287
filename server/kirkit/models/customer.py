from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from kirkit.core.clock import get_now
from kirkit.domain.money import ZERO
from kirkit.models.base import FieldEditsMixin, SyncedModel, TenantModel, build_sync_index


class Customer(FieldEditsMixin, SyncedModel):
    __tablename__ = "customers"
    __table_args__ = (
        build_sync_index(),
        Index(None, "business_id", "phone"),
        Index("ix_customers_name_order", "business_id", "search_text", "id"),
        Index(
            "ix_customers_search",
            "business_id",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    name: Mapped[str]
    phone: Mapped[str]
    second_phone: Mapped[str | None]
    notes: Mapped[str] = mapped_column(default="")
    search_text: Mapped[str] = mapped_column(Text(collation="C"))
    balance: Mapped[Decimal] = mapped_column(default=ZERO)
    order_count: Mapped[int] = mapped_column(default=0)
    merged_into_id: Mapped[UUID | None] = mapped_column(ForeignKey("customers.id"), index=True)
    erased_at: Mapped[datetime | None]
    created_by_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class Address(FieldEditsMixin, TenantModel):
    __tablename__ = "addresses"
    __table_args__ = (Index(None, "business_id"), CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="coordinates"))

    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id"), index=True)
    # The order in which the customer's addresses were added.
    position: Mapped[int] = mapped_column(default=0)
    label: Mapped[str] = mapped_column(default="")
    text: Mapped[str]
    neighbourhood: Mapped[str] = mapped_column(default="")
    directions: Mapped[str] = mapped_column(default="")
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    is_approximate: Mapped[bool] = mapped_column(default=False)
    archived: Mapped[bool] = mapped_column(default=False)
