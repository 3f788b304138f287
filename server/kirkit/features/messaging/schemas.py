from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from kirkit.core.schemas import OMITTED, Schema, Timestamp, UpdateSchema, reject_nul
from kirkit.domain.notifications import NotificationKind
from kirkit.domain.sms import MAX_SMS_LENGTH, CreditReason, SmsFailure, SmsStatus
from kirkit.domain.sms_templates import Placeholder, SmsTemplateType, list_unknown_tokens


def reject_unknown_tokens(body: str) -> str:
    if unknown_tokens := list_unknown_tokens(body):
        raise ValueError(f"has an unknown placeholder: {unknown_tokens[0]}")
    return body


SmsBody = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_SMS_LENGTH), AfterValidator(reject_nul)
]


class Translations(Schema):
    en: str
    tr: str


class SmsLog(Schema):
    id: UUID
    order_id: UUID
    template_type: SmsTemplateType | None
    by_user_id: UUID | None = Field(description="Null for an automatic message.")
    to: str
    body: str
    credit_count: int
    status: SmsStatus
    failure: SmsFailure | None
    is_resent: bool
    at: datetime


class SmsCreate(Schema):
    id: UUID
    body: SmsBody
    template_type: SmsTemplateType | None = None


class SmsDraft(Schema):
    type: SmsTemplateType
    body: str


class SmsOptions(Schema):
    is_gateway_configured: bool
    to: str | None = Field(description="Null if the customer has no mobile number.")
    drafts: list[SmsDraft] = Field(description="The templates that suit the order now, filled in.")


class SmsTemplate(Schema):
    type: SmsTemplateType
    is_enabled: bool
    body: str
    default_body: str


class SmsTemplateUpdate(UpdateSchema):
    is_enabled: bool = OMITTED
    body: Annotated[SmsBody, AfterValidator(reject_unknown_tokens)] = OMITTED


class SmsPlaceholder(Schema):
    name: Placeholder
    tokens: Translations
    example: str


class SmsSettings(Schema):
    is_gateway_configured: bool
    order_allowance: int
    templates: list[SmsTemplate]
    placeholders: list[SmsPlaceholder]


class SmsCreditEntry(Schema):
    id: UUID
    reason: CreditReason
    change: int
    balance_after: int
    order_number: int | None
    at: datetime


class SmsCreditPage(Schema):
    items: list[SmsCreditEntry]
    next_cursor: str | None


class Notification(Schema):
    id: UUID
    order_id: UUID
    kind: NotificationKind
    title: Translations
    body: Translations
    is_read: bool
    at: datetime
    version: int


class NotificationsRead(Schema):
    through: Timestamp = Field(description="The `at` of the newest notification that the user has seen.")
