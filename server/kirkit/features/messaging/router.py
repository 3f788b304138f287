from uuid import UUID

from fastapi import APIRouter

from kirkit.core.schemas import Token
from kirkit.domain.permissions import Permission, require_permission
from kirkit.domain.sms_templates import SmsTemplateType
from kirkit.features.common.dependencies import CurrentActor, CurrentRuntime, ReadSession, Write
from kirkit.features.common.writes import open_write
from kirkit.features.messaging import manual_sms, notifications, schemas, templates
from kirkit.features.messaging.credits import list_credit_entries
from kirkit.models.business import Business

router = APIRouter(tags=["messaging"])


@router.get("/sms/settings")
async def get_sms_settings(runtime: CurrentRuntime, actor: CurrentActor, session: ReadSession) -> schemas.SmsSettings:
    require_permission(actor, Permission.SEND_SMS)
    return await templates.read_sms_settings(runtime, session, await session.get_one(Business, actor.business_id))


@router.patch("/sms/templates/{template_type}")
async def update_sms_template(
    context: Write, template_type: SmsTemplateType, body: schemas.SmsTemplateUpdate
) -> schemas.SmsSettings:
    await templates.update_template(context, template_type, body)
    return await templates.read_sms_settings(context.runtime, context.session, context.business)


@router.get("/sms/credits")
async def list_sms_credits(
    actor: CurrentActor, session: ReadSession, cursor: Token | None = None
) -> schemas.SmsCreditPage:
    return await list_credit_entries(session, actor, cursor)


@router.get("/orders/{order_id}/sms-options")
async def get_sms_options(
    runtime: CurrentRuntime, actor: CurrentActor, session: ReadSession, order_id: UUID
) -> schemas.SmsOptions:
    return await manual_sms.read_sms_options(runtime, session, actor, order_id)


@router.post("/orders/{order_id}/sms")
async def send_sms(context: Write, order_id: UUID, body: schemas.SmsCreate) -> schemas.SmsLog:
    return schemas.SmsLog.model_validate(await manual_sms.send_sms(context, order_id, body))


@router.post("/sms/{sms_id}/resend")
async def resend_sms(context: Write, sms_id: UUID) -> schemas.SmsLog:
    return schemas.SmsLog.model_validate(await manual_sms.resend_sms(context, sms_id))


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(
    runtime: CurrentRuntime, actor: CurrentActor, body: schemas.NotificationsRead
) -> None:
    async with open_write(runtime, actor) as context:
        await notifications.mark_notifications_read(context, body.through)
