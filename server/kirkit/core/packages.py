"""The types of the operator's billing settings."""

import re
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, Field

from kirkit.core.schemas import Amount, Schema


class PackageKind(StrEnum):
    PLAN = "plan"
    STORAGE = "storage"
    SMS = "sms"


class Package(Schema):
    kind: PackageKind
    quantity: int = Field(ge=1, le=100_000, description="Months of a plan, gigabytes of storage, or SMS credits")
    price: Amount


def parse_iban(text: str) -> str:
    iban = "".join(text.split()).upper()
    if not re.fullmatch(r"[A-Z]{2}[0-9]{2}[A-Z0-9]{11,30}", iban):
        raise ValueError("must be an IBAN, such as TR33 0006 1005 1978 6457 8413 26")
    if int("".join(str(int(character, 36)) for character in iban[4:] + iban[:4])) % 97 != 1:
        raise ValueError("must be an IBAN with valid check digits")
    return iban


Iban = Annotated[str, AfterValidator(parse_iban)]
