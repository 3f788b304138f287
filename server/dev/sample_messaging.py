"""SMS logs for the sample orders, whose events are too old to have sent any. No sender is called."""

from collections import Counter, defaultdict
from uuid import UUID

from sqlalchemy import select

from dev.sample_business import SAMPLE_BUSINESS_ID, SampleBusiness
from kirkit.domain.notifications import NotificationKind
from kirkit.domain.sms import CreditReason, SmsFailure, SmsStatus
from kirkit.domain.sms_templates import SmsTemplateType, render_body
from kirkit.domain.stages import OrderStage
from kirkit.features.common.writes import WriteContext, open_write
from kirkit.features.messaging.automatic_sms import is_already_logged
from kirkit.features.messaging.credits import add_sms_credits
from kirkit.features.messaging.sms_outbox import find_recipient
from kirkit.features.messaging.templates import build_order_values, load_order_items, load_templates
from kirkit.models.customer import Customer
from kirkit.models.notification import Notification
from kirkit.models.order import Order, StageEvent
from kirkit.models.sms import SmsLog


async def log_creation_sms(context: WriteContext, order: Order, has_failed: bool) -> None:
    session, business, template_type = context.session, context.business, SmsTemplateType.ORDER_CREATED
    customer = await session.get_one(Customer, order.customer_id)
    recipient = find_recipient(customer)
    if recipient is None or await is_already_logged(context, order, template_type):
        return
    template = (await load_templates(session, business))[template_type]
    values = build_order_values(
        context.runtime.settings, business, order, customer, await load_order_items(session, order)
    )
    session.add(
        SmsLog(
            business_id=business.id,
            order_id=order.id,
            template_type=template_type,
            to=recipient,
            body=render_body(template.body, values),
            credit_count=0 if has_failed else 1,
            status=SmsStatus.FAILED if has_failed else SmsStatus.SENT,
            failure=SmsFailure.GATEWAY if has_failed else None,
            at=order.created_at,
        )
    )
    order.version = context.version
    add_sms_credits(session, business, -1, CreditReason.MESSAGE, order.number)
    if has_failed:
        add_sms_credits(session, business, 1, CreditReason.REFUND, order.number)


async def backdate_notifications(context: WriteContext, sample: SampleBusiness) -> None:
    """Give each notification the time of its event, and leave only the recent ones unread."""
    notifications = await context.session.scalars(
        select(Notification).where(Notification.business_id == SAMPLE_BUSINESS_ID).order_by(Notification.at)
    )
    events = await context.session.scalars(
        select(StageEvent).where(StageEvent.business_id == SAMPLE_BUSINESS_ID).order_by(StageEvent.sequence_number)
    )
    events_by_order = defaultdict(list)
    for event in events:
        events_by_order[event.order_id].append(event)
    move_counts: Counter[tuple[UUID, UUID]] = Counter()
    for notification in notifications.all():
        if notification.kind is NotificationKind.STAGE_CHANGED:
            key = (notification.user_id, notification.order_id)
            notification.at = events_by_order[notification.order_id][move_counts[key]].at
            move_counts[key] += 1
        else:
            notification.at = (await context.session.get_one(Order, notification.order_id)).created_at
        notification.is_read |= notification.at < sample.get_moment(-1, 12)


async def load_sample_messaging(sample: SampleBusiness) -> None:
    async with open_write(sample.runtime, sample.actors["admin"]) as context:
        statement = select(Order).where(Order.business_id == SAMPLE_BUSINESS_ID, ~Order.is_opening_balance)
        orders = list(await context.session.scalars(statement.order_by(Order.number)))
        last_in_washing = next(order for order in reversed(orders) if order.stage is OrderStage.WASHING)
        for order in orders:
            await log_creation_sms(context, order, has_failed=order is last_in_washing)
        await backdate_notifications(context, sample)
