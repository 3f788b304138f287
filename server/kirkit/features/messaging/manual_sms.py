"""The messages that a person sends from an order."""

from uuid import UUID, uuid5

from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.errors import ApplicationError, ErrorCode, InvalidDataError
from kirkit.domain.permissions import Actor, Permission, require_permission
from kirkit.domain.sms import SmsStatus, count_credits
from kirkit.domain.sms_templates import SmsTemplateType, render_body
from kirkit.features.common.queries import get_record, require_unused_ids
from kirkit.features.common.runtime import Runtime
from kirkit.features.common.writes import WriteContext
from kirkit.features.messaging import schemas
from kirkit.features.messaging.automatic_sms import has_final_price
from kirkit.features.messaging.sms_outbox import VALID_STAGES, find_recipient, queue_sms
from kirkit.features.messaging.templates import build_order_values, load_order_items, load_templates
from kirkit.models.business import Business
from kirkit.models.customer import Customer
from kirkit.models.order import Order, OrderItem
from kirkit.models.sms import SmsLog


async def get_messageable_order(session: AsyncSession, actor: Actor, order_id: UUID) -> Order:
    """Every role that may send an SMS sees all of the business's orders."""
    require_permission(actor, Permission.SEND_SMS)
    return await get_record(session, actor, Order, order_id)


def is_template_applicable(
    template_type: SmsTemplateType, order: Order, customer: Customer, items: list[OrderItem]
) -> bool:
    if template_type is SmsTemplateType.PAYMENT_REMINDER:
        return customer.balance > 0
    if template_type is SmsTemplateType.PRICE_MEASURED and not has_final_price(order, items):
        return False
    return not order.is_opening_balance and order.stage in VALID_STAGES[template_type]


async def read_sms_options(runtime: Runtime, session: AsyncSession, actor: Actor, order_id: UUID) -> schemas.SmsOptions:
    order = await get_messageable_order(session, actor, order_id)
    business = await session.get_one(Business, order.business_id)
    customer = await session.get_one(Customer, order.customer_id)
    items = await load_order_items(session, order)
    values = build_order_values(runtime.settings, business, order, customer, items)
    return schemas.SmsOptions(
        is_gateway_configured=runtime.adapters.sms_sender is not None,
        to=find_recipient(customer),
        drafts=[
            schemas.SmsDraft(type=template.type, body=render_body(template.body, values))
            for template in (await load_templates(session, business)).values()
            if is_template_applicable(template.type, order, customer, items)
        ],
    )


async def send_sms(context: WriteContext, order_id: UUID, sms_create: schemas.SmsCreate) -> SmsLog:
    """A repeated request returns the first one's message, and sends nothing."""
    order = await get_messageable_order(context.session, context.actor, order_id)
    existing_message = await context.session.get(SmsLog, sms_create.id)
    if existing_message is not None and existing_message.order_id == order.id:
        return existing_message
    await require_unused_ids(context.session, SmsLog, sms_create.id)
    if context.runtime.adapters.sms_sender is None:
        raise ApplicationError(ErrorCode.SMS_NOT_CONFIGURED, "The server has no SMS gateway: KANNEL_URL is not set")
    recipient = find_recipient(await context.session.get_one(Customer, order.customer_id))
    if recipient is None:
        raise ApplicationError(ErrorCode.NO_MOBILE_NUMBER, f"The customer of order {order.number} has no mobile number")
    required_count, available_count = count_credits(sms_create.body), context.business.sms_credits
    if required_count > available_count:
        reason = f"No SMS credits: the message needs {required_count}, and the business has {available_count}"
        raise ApplicationError(ErrorCode.NO_SMS_CREDITS, reason)
    message = SmsLog(**sms_create.model_dump(), by_user_id=context.actor.user_id, to=recipient)
    queue_sms(context, order, message)
    await context.session.flush()
    return message


async def resend_sms(context: WriteContext, message_id: UUID) -> SmsLog:
    """Send a failed message's text to the customer's current number."""
    require_permission(context.actor, Permission.SEND_SMS)
    original = await get_record(context.session, context.actor, SmsLog, message_id)
    if original.status is not SmsStatus.FAILED:
        raise InvalidDataError(
            f"SMS {message_id} has the status {original.status}, and only a failed one can be resent"
        )
    # The ID follows from the original's, so two people who press Resend send one message.
    copy = schemas.SmsCreate.model_construct(
        id=uuid5(original.id, "resend"), body=original.body, template_type=original.template_type
    )
    original.is_resent = True
    return await send_sms(context, original.order_id, copy)
