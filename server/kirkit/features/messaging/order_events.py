"""What each change to an order sends. The orders feature calls these last, inside the change's transaction."""

from kirkit.domain.notifications import NotificationKind
from kirkit.domain.sms_templates import SmsTemplateType
from kirkit.domain.stages import STAGE_SEQUENCE, OrderStage
from kirkit.features.common.writes import WriteContext
from kirkit.features.messaging.automatic_sms import TEMPLATE_BY_STAGE, queue_automatic_sms
from kirkit.features.messaging.notifications import notify_staff
from kirkit.models.order import Order


async def announce_new_order(context: WriteContext, order: Order) -> None:
    await queue_automatic_sms(context, order, SmsTemplateType.ORDER_CREATED)
    await notify_staff(context, order, NotificationKind.ORDER_CREATED)
    await announce_assignment(context, order)


async def announce_assignment(context: WriteContext, order: Order) -> None:
    if order.driver_id is not None:
        await notify_staff(context, order, NotificationKind.DRIVER_ASSIGNED)


async def announce_stage_move(context: WriteContext, order: Order, from_stage: OrderStage) -> None:
    template_type = TEMPLATE_BY_STAGE.get(order.stage)
    # A move back corrects a mistake, so the customer gets no SMS.
    if template_type and STAGE_SEQUENCE.index(from_stage) < STAGE_SEQUENCE.index(order.stage):
        await queue_automatic_sms(context, order, template_type)
    await notify_staff(context, order, NotificationKind.STAGE_CHANGED)


async def announce_measurement(context: WriteContext, order: Order) -> None:
    await queue_automatic_sms(context, order, SmsTemplateType.PRICE_MEASURED)
