from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from kirkit.core.clock import get_now
from kirkit.domain.money import ZERO
from kirkit.domain.pricing import ItemStatus, OrderModule, Pricing
from kirkit.domain.stages import OrderStage
from kirkit.models.base import FieldEditsMixin, SyncedModel, TenantModel, build_sync_index

# Literal values, because PostgreSQL cannot match bound parameters to the predicate of a partial index.
IS_ITEM_UNDELIVERED = text("status IN ('received', 'ready', 'loaded')")


class Order(FieldEditsMixin, SyncedModel):
    __tablename__ = "orders"
    __table_args__ = (
        build_sync_index(),
        UniqueConstraint("business_id", "number"),
        Index(None, "business_id", "stage", "number"),
        Index(None, "business_id", "updated_at"),
        Index(None, "driver_id", "number"),
        Index(None, "driver_id", "customer_id"),
        Index("ix_orders_unsettled", "business_id", postgresql_where=text("total <> paid")),
        Index(None, "business_id", "created_at"),
        # Unlike ix_orders_unsettled, these two leave out unpaid cancelled orders, which accumulate with history.
        Index("ix_orders_open", "business_id", postgresql_where=text("total <> paid AND stage <> 'cancelled'")),
        Index("ix_orders_refund_due", "business_id", postgresql_where=text("stage = 'cancelled' AND paid > 0")),
        CheckConstraint("total >= 0", name="total"),
        CheckConstraint("paid >= 0", name="paid"),
        CheckConstraint("address_id IS NOT NULL OR is_opening_balance", name="address"),
    )

    number: Mapped[int]
    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id"), index=True)
    address_id: Mapped[UUID | None] = mapped_column(ForeignKey("addresses.id"), index=True)
    module: Mapped[OrderModule]
    stage: Mapped[OrderStage] = mapped_column(default=OrderStage.PICKUP)
    pickup_date: Mapped[date]
    appointment_time: Mapped[str | None]
    delivery_date: Mapped[date | None]
    driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    total: Mapped[Decimal] = mapped_column(default=ZERO)
    paid: Mapped[Decimal] = mapped_column(default=ZERO)
    tracking_token: Mapped[str] = mapped_column(unique=True)
    notes: Mapped[str] = mapped_column(default="")
    is_opening_balance: Mapped[bool] = mapped_column(default=False)
    # Never decremented, so the index of a removed item is not printed on a second label.
    last_item_index: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    updated_at: Mapped[datetime] = mapped_column(default=get_now)

    @property
    def balance(self) -> Decimal:
        return self.total - self.paid


class OrderItem(FieldEditsMixin, TenantModel):
    __tablename__ = "order_items"
    __table_args__ = (
        Index(None, "business_id"),
        Index("ix_order_items_undelivered", "business_id", "order_id", postgresql_where=IS_ITEM_UNDELIVERED),
        UniqueConstraint("order_id", "index"),
        CheckConstraint("unit_price >= 0 AND line_total >= 0", name="prices"),
        CheckConstraint("(width_cm IS NULL) = (length_cm IS NULL)", name="size_pair"),
        CheckConstraint("width_cm BETWEEN 10 AND 2000 AND length_cm BETWEEN 10 AND 2000", name="size_range"),
        CheckConstraint("pieces BETWEEN 1 AND 99", name="piece_range"),
        CheckConstraint("pricing <> 'perPiece' OR pieces IS NOT NULL", name="piece_count"),
    )

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    index: Mapped[int]
    label_code: Mapped[str]
    kind: Mapped[str]
    price_item_id: Mapped[UUID | None] = mapped_column(ForeignKey("price_items.id"), index=True)
    pricing: Mapped[Pricing]
    unit_price: Mapped[Decimal]
    width_cm: Mapped[int | None]
    length_cm: Mapped[int | None]
    pieces: Mapped[int | None]
    note: Mapped[str] = mapped_column(default="")
    line_total: Mapped[Decimal]
    status: Mapped[ItemStatus] = mapped_column(default=ItemStatus.RECEIVED)
    rack: Mapped[str] = mapped_column(default="")


class StageEvent(TenantModel):
    __tablename__ = "stage_events"
    __table_args__ = (Index(None, "business_id", "at"),)

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    # The order in which the moves were applied. `at` comes from different devices, so it may disagree.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    from_stage: Mapped[OrderStage]
    to_stage: Mapped[OrderStage]
    by_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    at: Mapped[datetime]


class PreviousAssignment(SyncedModel):
    """A user who was once the order's driver. Their device drops the order, but their queued writes still apply."""

    __tablename__ = "previous_assignments"
    __table_args__ = (build_sync_index(), UniqueConstraint("order_id", "user_id"))

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
