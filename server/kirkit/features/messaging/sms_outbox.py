"""The SMS outbox. A message is paid for when it is queued, attempted at most once, and refunded if it fails."""

import logging
from contextlib import suppress
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.clock import get_now
from kirkit.core.errors import NotFoundError
from kirkit.domain.sms import CreditReason, SmsFailure, SmsStatus, count_credits, find_mobile_number
from kirkit.domain.sms_templates import SmsTemplateType
from kirkit.domain.stages import UNFINISHED_STAGES, OrderStage
from kirkit.features.common.jobs import enqueue_after_commit
from kirkit.features.common.runtime import Runtime
from kirkit.features.common.writes import WriteContext, lock_business
from kirkit.features.messaging.credits import add_sms_credits
from kirkit.models.customer import Customer
from kirkit.models.order import Order
from kirkit.models.sms import SmsLog

logger = logging.getLogger(__name__)

# Far above the gateway's timeout, so only the attempt of a stopped worker reaches it.
ATTEMPT_TIMEOUT = timedelta(minutes=2)
# The stages at which the text of each automatic message is true.
VALID_STAGES: dict[SmsTemplateType, tuple[OrderStage, ...]] = {
    SmsTemplateType.ORDER_CREATED: UNFINISHED_STAGES,
    SmsTemplateType.PRICE_MEASURED: UNFINISHED_STAGES,
    SmsTemplateType.OUT_FOR_DELIVERY: (OrderStage.DISTRIBUTION,),
    SmsTemplateType.DELIVERED: (OrderStage.DELIVERED,),
}


def find_recipient(customer: Customer) -> str | None:
    return None if customer.erased_at else find_mobile_number([customer.phone, customer.second_phone])


def queue_sms(context: WriteContext, order: Order, message: SmsLog, delay: timedelta = timedelta()) -> None:
    """Add `message` to the order's log. Without enough credits it is logged as failed."""
    message.business_id, message.order_id = order.business_id, order.id
    order.version = context.version
    context.session.add(message)
    credit_count = count_credits(message.body)
    if credit_count > context.business.sms_credits:
        message.status, message.failure, message.credit_count = SmsStatus.FAILED, SmsFailure.NO_CREDITS, 0
        return
    message.credit_count, message.due_at = credit_count, get_now() + delay
    add_sms_credits(context.session, context.business, -credit_count, CreditReason.MESSAGE, order.number)
    enqueue_after_commit(context.runtime, context.session, deliver_pending_sms)


async def is_outdated(session: AsyncSession, message: SmsLog) -> bool:
    statement = select(Order.stage, Customer.erased_at).join_from(Order, Customer).where(Order.id == message.order_id)
    stage, erased_at = (await session.execute(statement)).one()
    if erased_at is not None or (message.expires_at is not None and message.expires_at < get_now()):
        return True
    is_automatic = message.by_user_id is None
    return is_automatic and message.template_type is not None and stage not in VALID_STAGES[message.template_type]


async def claim_next_sms(runtime: Runtime) -> tuple[SmsLog, SmsFailure | None] | None:
    """Mark the oldest due message as attempted. Return it with the reason not to send it, if there is one."""
    async with runtime.database.open_transaction() as session:
        message = await session.scalar(
            select(SmsLog)
            .where(SmsLog.due_at <= get_now())
            .order_by(SmsLog.due_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if message is None:
            return None
        failure = None
        if message.is_attempted:
            failure = SmsFailure.INTERRUPTED
        elif await is_outdated(session, message):
            failure = SmsFailure.OUTDATED
        message.is_attempted, message.due_at = True, get_now() + ATTEMPT_TIMEOUT
    return message, failure


async def call_gateway(runtime: Runtime, message: SmsLog) -> SmsStatus:
    sender = runtime.adapters.sms_sender
    if sender is None:
        logger.error("SMS %s failed: the worker has no KANNEL_URL", message.id)
        return SmsStatus.FAILED
    try:
        return await sender.send(message.to, message.body)
    except Exception:
        logger.exception("SMS %s failed", message.id)
        return SmsStatus.FAILED


async def settle_sms(runtime: Runtime, claimed: SmsLog, status: SmsStatus, failure: SmsFailure | None) -> None:
    async with runtime.database.open_transaction() as session:
        business = await lock_business(session, claimed.business_id)
        statement = select(SmsLog, Order).join(Order).where(SmsLog.id == claimed.id, SmsLog.due_at.is_not(None))
        row = (await session.execute(statement)).one_or_none()
        if row is None:  # Another worker has counted the attempt as interrupted.
            return
        message, order = row
        message.status, message.due_at = status, None
        order.version = business.version
        if status is SmsStatus.FAILED:
            add_sms_credits(session, business, message.credit_count, CreditReason.REFUND, order.number)
            message.failure, message.credit_count = failure or SmsFailure.GATEWAY, 0


async def deliver_pending_sms(runtime: Runtime) -> None:
    while claim := await claim_next_sms(runtime):
        message, failure = claim
        status = SmsStatus.FAILED if failure else await call_gateway(runtime, message)
        with suppress(NotFoundError):  # The business was deleted during the attempt.
            await settle_sms(runtime, message, status, failure)
