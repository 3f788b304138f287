"""The default texts of SMS, and the placeholders that a text may use."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import StrEnum

from kirkit.domain.languages import Language

# Keeps the default texts within one credit.
MAX_BUSINESS_NAME_LENGTH = 40
TOKEN_PATTERN = re.compile(r"\{[^{}]*\}")


class SmsTemplateType(StrEnum):
    ORDER_CREATED = "orderCreated"
    PRICE_MEASURED = "priceMeasured"
    OUT_FOR_DELIVERY = "outForDelivery"
    DELIVERED = "delivered"
    # Only ever sent by a person.
    PAYMENT_REMINDER = "paymentReminder"


class Placeholder(StrEnum):
    NAME = "name"
    BUSINESS = "business"
    NUMBER = "number"
    DATE = "date"
    AREA = "area"
    TOTAL = "total"
    BALANCE = "balance"
    DEBT = "debt"
    LINK = "link"


TURKISH_NAMES = {
    Placeholder.NAME: "ad",
    Placeholder.BUSINESS: "firma",
    Placeholder.NUMBER: "no",
    Placeholder.DATE: "tarih",
    Placeholder.AREA: "alan",
    Placeholder.TOTAL: "tutar",
    Placeholder.BALANCE: "kalan",
    Placeholder.DEBT: "borç",
    Placeholder.LINK: "link",
}
# A text may use the tokens of either language, so it survives a change of the business's language.
TOKENS = {
    placeholder: {Language.EN: f"{{{placeholder}}}", Language.TR: f"{{{turkish_name}}}"}
    for placeholder, turkish_name in TURKISH_NAMES.items()
}
PLACEHOLDER_BY_TOKEN = {token: placeholder for placeholder, tokens in TOKENS.items() for token in tokens.values()}

ENABLED_BY_DEFAULT = {SmsTemplateType.ORDER_CREATED, SmsTemplateType.DELIVERED}
DEFAULT_BODIES = {
    SmsTemplateType.ORDER_CREATED: {
        Language.EN: "{business}: order {number} is booked. {link}",
        Language.TR: "{firma}: {no} nolu siparişiniz alındı. {link}",
    },
    SmsTemplateType.PRICE_MEASURED: {
        Language.EN: "{business}: we have measured order {number}. It comes to {area}, and the total is {total}.",
        Language.TR: "{firma}: {no} nolu siparişiniz ölçüldü. Toplam {alan}, tutar {tutar}.",
    },
    SmsTemplateType.OUT_FOR_DELIVERY: {
        Language.EN: "{business}: order {number} is out for delivery. To pay: {balance}.",
        Language.TR: "{firma}: {no} nolu siparişiniz dağıtıma çıktı. Ödenecek tutar: {kalan}.",
    },
    SmsTemplateType.DELIVERED: {
        Language.EN: "{business}: order {number} has been delivered. Thank you for choosing us.",
        Language.TR: "{firma}: {no} nolu siparişiniz teslim edildi. Bizi tercih ettiğiniz için teşekkür ederiz.",
    },
    SmsTemplateType.PAYMENT_REMINDER: {
        Language.EN: "{business}: a reminder that {debt} is still unpaid on your account. Thank you.",
        Language.TR: "{firma}: {borç} ödenmemiş bakiyeniz bulunduğunu hatırlatır, iyi günler dileriz.",
    },
}


@dataclass(frozen=True, kw_only=True)
class OrderSmsData:
    first_name: str
    business_name: str
    number: int
    due_date: date | None
    area_m2: Decimal
    total: Decimal
    balance: Decimal
    customer_balance: Decimal
    tracking_url: str


def format_decimal(value: Decimal, language: Language) -> str:
    text = f"{value:,.2f}"
    return text.translate(str.maketrans(",.", ".,")) if language is Language.TR else text


def build_placeholder_values(sms_data: OrderSmsData, language: Language) -> dict[Placeholder, str]:
    """Writes TL and m2, because their symbols are outside the GSM alphabet."""

    def format_money(amount: Decimal) -> str:
        return f"{format_decimal(max(amount, Decimal()), language)} TL"

    return {
        Placeholder.NAME: sms_data.first_name,
        Placeholder.BUSINESS: sms_data.business_name[:MAX_BUSINESS_NAME_LENGTH].rstrip(),
        Placeholder.NUMBER: str(sms_data.number),
        Placeholder.DATE: f"{sms_data.due_date:%d.%m.%Y}" if sms_data.due_date else "-",
        Placeholder.AREA: f"{format_decimal(sms_data.area_m2, language)} m2",
        Placeholder.TOTAL: format_money(sms_data.total),
        Placeholder.BALANCE: format_money(sms_data.balance),
        Placeholder.DEBT: format_money(sms_data.customer_balance),
        Placeholder.LINK: sms_data.tracking_url,
    }


def list_unknown_tokens(body: str) -> list[str]:
    return [token for token in TOKEN_PATTERN.findall(body) if token not in PLACEHOLDER_BY_TOKEN]


def render_body(body: str, values: Mapping[Placeholder, str]) -> str:
    """Replace the tokens of `body` in one pass, so a value that looks like a token stays text."""
    return TOKEN_PATTERN.sub(lambda match: values[PLACEHOLDER_BY_TOKEN[match[0]]], body).strip()
