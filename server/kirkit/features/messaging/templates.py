"""A business's SMS templates, and the values that fill them in."""

from datetime import timedelta
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.clock import get_local_date, get_now
from kirkit.core.errors import InvalidDataError
from kirkit.core.settings import Settings
from kirkit.domain.names import get_first_name
from kirkit.domain.permissions import Permission, require_permission
from kirkit.domain.plans import ORDER_SMS_ALLOWANCE
from kirkit.domain.pricing import Pricing, get_quantity
from kirkit.domain.sms import MAX_SMS_LENGTH
from kirkit.domain.sms_templates import (
    DEFAULT_BODIES,
    ENABLED_BY_DEFAULT,
    TOKENS,
    OrderSmsData,
    Placeholder,
    SmsTemplateType,
    build_placeholder_values,
    render_body,
)
from kirkit.domain.stages import OrderStage
from kirkit.features.business.service import TRACKING_PATH
from kirkit.features.common.runtime import Runtime
from kirkit.features.common.writes import WriteContext, set_fields
from kirkit.features.messaging import schemas
from kirkit.models.business import Business
from kirkit.models.customer import Customer
from kirkit.models.order import Order, OrderItem
from kirkit.models.sms import SmsTemplate

PREVIEW_TRACKING_TOKEN = "k7Qm2ZpX9aB4cRt8WnL3vD"


async def load_templates(session: AsyncSession, business: Business) -> dict[SmsTemplateType, schemas.SmsTemplate]:
    rows = await session.scalars(select(SmsTemplate).where(SmsTemplate.business_id == business.id))
    row_by_type = {row.type: row for row in rows}
    templates = {}
    for template_type, default_bodies in DEFAULT_BODIES.items():
        row, default_body = row_by_type.get(template_type), default_bodies[business.language]
        templates[template_type] = schemas.SmsTemplate(
            type=template_type,
            is_enabled=row.is_enabled if row else template_type in ENABLED_BY_DEFAULT,
            body=row.body if row and row.body else default_body,
            default_body=default_body,
        )
    return templates


async def load_order_items(session: AsyncSession, order: Order) -> list[OrderItem]:
    return list(await session.scalars(select(OrderItem).where(OrderItem.order_id == order.id)))


def get_measured_area(items: list[OrderItem]) -> Decimal:
    return sum((get_quantity(item) or Decimal() for item in items if item.pricing is Pricing.PER_M2), Decimal())


def build_order_values(
    settings: Settings, business: Business, order: Order, customer: Customer, items: list[OrderItem]
) -> dict[Placeholder, str]:
    sms_data = OrderSmsData(
        first_name=get_first_name(customer.name),
        business_name=business.name,
        number=order.number,
        due_date=order.pickup_date if order.stage is OrderStage.PICKUP else order.delivery_date,
        area_m2=get_measured_area(items),
        total=order.total,
        balance=order.balance,
        customer_balance=customer.balance,
        tracking_url=settings.build_public_url(TRACKING_PATH + order.tracking_token),
    )
    return build_placeholder_values(sms_data, business.language)


def build_preview_values(settings: Settings, business: Business) -> dict[Placeholder, str]:
    """Return values of a typical length for the business's next order."""
    sms_data = OrderSmsData(
        first_name="Zeynep",
        business_name=business.name,
        number=business.last_order_number + 1,
        due_date=get_local_date(get_now(), business.time_zone) + timedelta(days=1),
        area_m2=Decimal("12.5"),
        total=Decimal(1250),
        balance=Decimal(750),
        customer_balance=Decimal(1750),
        tracking_url=settings.build_public_url(TRACKING_PATH + PREVIEW_TRACKING_TOKEN),
    )
    return build_placeholder_values(sms_data, business.language)


async def read_sms_settings(runtime: Runtime, session: AsyncSession, business: Business) -> schemas.SmsSettings:
    return schemas.SmsSettings(
        is_gateway_configured=runtime.adapters.sms_sender is not None,
        order_allowance=ORDER_SMS_ALLOWANCE,
        templates=list((await load_templates(session, business)).values()),
        placeholders=[
            schemas.SmsPlaceholder(name=name, tokens=schemas.Translations.model_validate(TOKENS[name]), example=example)
            for name, example in build_preview_values(runtime.settings, business).items()
        ],
    )


async def update_template(
    context: WriteContext, template_type: SmsTemplateType, template_update: schemas.SmsTemplateUpdate
) -> None:
    require_permission(context.actor, Permission.MANAGE_BUSINESS)
    business, changes = context.business, template_update.get_changes()
    if changes.get("is_enabled") and template_type is SmsTemplateType.PAYMENT_REMINDER:
        raise InvalidDataError(f"isEnabled: {template_type} is never sent automatically")
    if "body" in changes:
        preview_length = len(render_body(changes["body"], build_preview_values(context.runtime.settings, business)))
        if preview_length > MAX_SMS_LENGTH:
            raise InvalidDataError(
                f"body: has {preview_length} characters when filled in; the limit is {MAX_SMS_LENGTH}"
            )
        if changes["body"] == DEFAULT_BODIES[template_type][business.language]:
            changes["body"] = None
    template = await context.session.scalar(
        select(SmsTemplate).where(SmsTemplate.business_id == business.id, SmsTemplate.type == template_type)
    ) or SmsTemplate(business_id=business.id, type=template_type, is_enabled=template_type in ENABLED_BY_DEFAULT)
    set_fields(template, changes)
    context.session.add(template)
