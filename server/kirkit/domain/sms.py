"""The rules of SMS: statuses, credits, alphabets and recipients."""

import math
from collections.abc import Iterable
from enum import StrEnum

import phonenumbers

CHARACTERS_PER_CREDIT = 160
MAX_SMS_LENGTH = 3 * CHARACTERS_PER_CREDIT
MOBILE_NUMBER_TYPES = (phonenumbers.PhoneNumberType.MOBILE, phonenumbers.PhoneNumberType.FIXED_LINE_OR_MOBILE)
# The basic table of GSM 03.38, then its extension table.
GSM_ALPHABET = frozenset(
    "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?"
    "¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà"
    "^{}\\[~]|€"
)


class SmsStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class SmsFailure(StrEnum):
    GATEWAY = "gateway"
    # The worker stopped during the attempt, so the message may have been sent.
    INTERRUPTED = "interrupted"
    NO_CREDITS = "noCredits"
    # The text was no longer true when its turn came.
    OUTDATED = "outdated"


class CreditReason(StrEnum):
    ORDER_ALLOWANCE = "orderAllowance"
    PURCHASE = "purchase"
    MESSAGE = "message"
    REFUND = "refund"


def is_gsm_text(text: str) -> bool:
    return GSM_ALPHABET.issuperset(text)


def count_credits(body: str) -> int:
    return math.ceil(len(body) / CHARACTERS_PER_CREDIT)


def find_mobile_number(phones: Iterable[str | None]) -> str | None:
    """Return the first of the E.164 `phones` that can receive an SMS."""
    for phone in phones:
        if phone and phonenumbers.number_type(phonenumbers.parse(phone)) in MOBILE_NUMBER_TYPES:
            return phone
    return None
