"""The response schemas of an order and of the records that it embeds."""

from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from kirkit.core.schemas import Money, Schema
from kirkit.domain.media import MediaKind, MediaPhase
from kirkit.domain.payments import PaymentMethod
from kirkit.domain.pricing import ItemStatus, OrderModule, Pricing
from kirkit.domain.stages import OrderStage
from kirkit.features.customers.schemas import Customer
from kirkit.features.messaging.schemas import SmsLog


class OrderItem(Schema):
    id: UUID
    order_id: UUID
    index: int
    label_code: str
    kind: str
    price_item_id: UUID | None
    pricing: Pricing
    unit_price: Money
    width_cm: int | None
    length_cm: int | None
    pieces: int | None
    note: str
    line_total: Money
    status: ItemStatus
    rack: str


class StageEvent(Schema):
    id: UUID
    order_id: UUID
    from_stage: OrderStage = Field(alias="from")
    to_stage: OrderStage = Field(alias="to")
    by_user_id: UUID
    at: datetime


class Payment(Schema):
    id: UUID
    order_id: UUID
    customer_id: UUID
    amount: Money
    method: PaymentMethod
    card_ref: str | None
    note: str
    reversed_payment_id: UUID | None
    by_user_id: UUID
    at: datetime


class UnappliedPayment(Schema):
    """A rejected payment that accounting has not resolved. The money was taken, but is not part of `paid`."""

    id: UUID
    amount: Money
    method: PaymentMethod
    by_user_id: UUID
    at: datetime


class Discount(Schema):
    id: UUID
    order_id: UUID
    amount: Money
    note: str
    by_user_id: UUID
    at: datetime


class Media(Schema):
    id: UUID
    order_id: UUID
    item_id: UUID | None
    kind: MediaKind
    phase: MediaPhase
    content_type: str
    url: str = Field(description="A path on this server that needs no token and expires after one to two hours.")
    thumbnail_url: str
    size_mb: float
    duration_seconds: float | None
    by_user_id: UUID
    captured_at: datetime
    created_at: datetime


class Order(Schema):
    id: UUID
    business_id: UUID
    number: int
    customer_id: UUID
    address_id: UUID | None
    module: OrderModule
    stage: OrderStage
    pickup_date: date
    appointment_time: str | None
    delivery_date: date | None
    driver_id: UUID | None
    total: Money
    paid: Money
    balance: Money
    tracking_token: str
    notes: str
    is_opening_balance: bool
    created_at: datetime
    updated_at: datetime
    version: int
    items: list[OrderItem]
    stage_events: list[StageEvent]
    payments: list[Payment]
    # Optional for clients, whose stored copy of an order may lack it.
    unapplied_payments: list[UnappliedPayment] = Field(default_factory=list)
    discounts: list[Discount]
    media: list[Media]
    sms_logs: list[SmsLog]


class OrderPage(Schema):
    items: list[Order]
    customers: list[Customer]
    next_cursor: str | None
