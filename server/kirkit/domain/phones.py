import re
import unicodedata
from typing import Annotated

import phonenumbers
from pydantic import AfterValidator

from kirkit.core.schemas import ShortText

DEFAULT_REGION = "TR"
PHONE_CHARACTERS = re.compile(r"[0-9\s+().\-/\u2010-\u2015]+")


def normalize_phone(text: str) -> str | None:
    """Return the E.164 form of a typed or pasted number, or None if it is not a valid number."""
    # A number copied from a contacts app is wrapped in invisible direction marks.
    visible_text = "".join(character for character in text if unicodedata.category(character) != "Cf")
    # The library would read letters as keypad digits.
    if not PHONE_CHARACTERS.fullmatch(visible_text):
        return None
    try:
        number = phonenumbers.parse(visible_text, DEFAULT_REGION)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def parse_phone(text: str) -> str:
    phone = normalize_phone(text)
    if phone is None:
        raise ValueError("must be a valid phone number with its area code")
    return phone


Phone = Annotated[ShortText, AfterValidator(parse_phone)]
