import re
from dataclasses import dataclass
from datetime import date

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.clock import get_local_date, get_now
from kirkit.domain.languages import Language
from kirkit.domain.names import get_first_name
from kirkit.domain.pricing import OrderModule
from kirkit.features.orders.schemas import TRACKING_TOKEN_PATTERN
from kirkit.features.tracking.schemas import Tracking
from kirkit.models.business import Business
from kirkit.models.customer import Customer
from kirkit.models.order import Order, StageEvent

SELECT_TRACKED_ORDER = (
    select(
        *(Order.id, Order.number, Order.module, Order.stage, Order.pickup_date, Order.delivery_date),
        *(Business.name.label("business_name"), Business.logo_url, Business.language, Business.time_zone),
        Customer.name.label("customer_name"),
    )
    .join_from(Order, Business)
    .join_from(Order, Customer)
    .where(Order.tracking_token == bindparam("token"), ~Order.is_opening_balance, Customer.erased_at.is_(None))
)
SELECT_STAGE_EVENTS = (
    select(StageEvent.to_stage, StageEvent.at)
    .where(StageEvent.order_id == bindparam("order_id"))
    .order_by(StageEvent.sequence_number)
)


@dataclass(frozen=True)
class TrackedOrder:
    tracking: Tracking
    module: OrderModule
    language: Language
    today: date


async def find_tracked_order(session: AsyncSession, tracking_token: str) -> TrackedOrder | None:
    if not re.fullmatch(TRACKING_TOKEN_PATTERN, tracking_token):
        return None
    order = (await session.execute(SELECT_TRACKED_ORDER, {"token": tracking_token})).one_or_none()
    if order is None:
        return None
    events = await session.execute(SELECT_STAGE_EVENTS, {"order_id": order.id})
    tracking = Tracking(
        order_number=order.number,
        stage=order.stage,
        pickup_date=order.pickup_date,
        delivery_date=order.delivery_date,
        stage_dates={stage: get_local_date(moved_at, order.time_zone) for stage, moved_at in events},
        business_name=order.business_name,
        logo_url=order.logo_url,
        customer_first_name=get_first_name(order.customer_name),
    )
    return TrackedOrder(tracking, order.module, order.language, get_local_date(get_now(), order.time_zone))
