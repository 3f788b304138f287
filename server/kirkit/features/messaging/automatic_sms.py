"""The messages that an order's progress sends. None of them can fail the change that causes it."""

from datetime import timedelta

from sqlalchemy import select

from kirkit.core.clock import get_now
from kirkit.domain.pricing import get_quantity
from kirkit.domain.sms import SmsFailure
from kirkit.domain.sms_templates import SmsTemplateType, render_body
from kirkit.domain.stages import OrderStage
from kirkit.features.common.writes import WriteContext
from kirkit.features.messaging.sms_outbox import VALID_STAGES, find_recipient, queue_sms
from kirkit.features.messaging.templates import build_order_values, load_order_items, load_templates
from kirkit.models.customer import Customer
from kirkit.models.order import Order, OrderItem
from kirkit.models.sms import SmsLog

MAX_EVENT_AGE = timedelta(hours=2)
# The creation message carries the tracking link, which is still of use after a day without signal.
MAX_CREATION_AGE = timedelta(hours=24)
# Lets the device's next mutations arrive, which may show that the order has already moved on.
SETTLING_DELAY = timedelta(seconds=30)
TEMPLATE_BY_STAGE = {
    OrderStage.DISTRIBUTION: SmsTemplateType.OUT_FOR_DELIVERY,
    OrderStage.DELIVERED: SmsTemplateType.DELIVERED,
}


def has_final_price(order: Order, items: list[OrderItem]) -> bool:
    return order.total > 0 and all(get_quantity(item) is not None for item in items)


async def is_already_logged(context: WriteContext, order: Order, template_type: SmsTemplateType) -> bool:
    """A failed message counts too: only a person sends it again."""
    statement = select(SmsLog.id).where(
        SmsLog.order_id == order.id,
        SmsLog.template_type == template_type,
        SmsLog.failure.is_distinct_from(SmsFailure.OUTDATED),
    )
    return await context.session.scalar(statement.limit(1)) is not None


def get_delay(context: WriteContext, template_type: SmsTemplateType) -> timedelta:
    was_queued_offline = context.origin.occurred_at < get_now() - SETTLING_DELAY
    # Completing a stop can move an order through Distribution to Delivered in one action.
    return SETTLING_DELAY if was_queued_offline or template_type is SmsTemplateType.OUT_FOR_DELIVERY else timedelta()


async def queue_automatic_sms(context: WriteContext, order: Order, template_type: SmsTemplateType) -> None:
    """Queue the template's message, at most once for each order."""
    max_age = MAX_CREATION_AGE if template_type is SmsTemplateType.ORDER_CREATED else MAX_EVENT_AGE
    expires_at = context.origin.occurred_at + max_age
    is_current = order.stage in VALID_STAGES[template_type] and get_now() < expires_at
    if not is_current or order.is_opening_balance or context.runtime.adapters.sms_sender is None:
        return
    template = (await load_templates(context.session, context.business))[template_type]
    if not template.is_enabled or await is_already_logged(context, order, template_type):
        return
    items = await load_order_items(context.session, order)
    if template_type is SmsTemplateType.PRICE_MEASURED and not has_final_price(order, items):
        return
    customer = await context.session.get_one(Customer, order.customer_id)
    recipient = find_recipient(customer)
    body = render_body(
        template.body, build_order_values(context.runtime.settings, context.business, order, customer, items)
    )
    if recipient and body:
        message = SmsLog(template_type=template_type, to=recipient, body=body, expires_at=expires_at)
        queue_sms(context, order, message, get_delay(context, template_type))
