"""Base classes and field types. An input schema uses these in place of a bare str, int, Decimal or date."""

import re
from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

MAX_NOTE_LENGTH = 2000
MONEY_PATTERN = re.compile(r"[0-9]{1,10}(\.[0-9]{1,2})?")

# The default of an update field that may be left out but may not be null.
OMITTED: Any = None


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, from_attributes=True, allow_inf_nan=False
    )


class UpdateSchema(Schema):
    """A partial update. An unknown field is refused, because ignoring it would report a lost edit as saved."""

    model_config = ConfigDict(extra="forbid")

    def get_changes(self, *excluded_fields: str) -> dict[str, Any]:
        """Return the fields that the client sent, without `id` and `excluded_fields`."""
        return self.model_dump(exclude_unset=True, exclude={"id", *excluded_fields})

    def require_together(self, *fields: str) -> None:
        if 0 < len(self.model_fields_set.intersection(fields)) < len(fields):
            raise ValueError(f"{' and '.join(map(to_camel, fields))} must be sent together")


def reject_nul(text: str) -> str:
    if "\x00" in text:
        raise ValueError("text must not contain the NUL character")
    return text


def parse_money(value: object) -> Decimal:
    if not isinstance(value, str | int | float | Decimal) or not MONEY_PATTERN.fullmatch(str(value)):
        raise ValueError("must be a decimal of at least 0, with at most 10 digits before the point and 2 after it")
    return Decimal(str(value)).quantize(Decimal("0.01"))


# A length constraint also makes Pydantic refuse lone surrogates, which PostgreSQL cannot store.
Name = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=120), AfterValidator(reject_nul)
]
ShortText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=120), AfterValidator(reject_nul)]
Note = Annotated[str, StringConstraints(max_length=MAX_NOTE_LENGTH), AfterValidator(reject_nul)]
Token = Annotated[str, StringConstraints(max_length=2000), AfterValidator(reject_nul)]

# Money is for responses and may be negative. Price and Amount are for input.
Money = Annotated[
    Decimal, PlainSerializer("{:.2f}".format, return_type=str, when_used="json"), WithJsonSchema({"type": "string"})
]
Price = Annotated[Money, Field(le=Decimal("99999.99")), BeforeValidator(parse_money)]
Amount = Annotated[Money, Field(gt=0), BeforeValidator(parse_money)]

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
CalendarDate = Annotated[
    date, Field(ge=date(2000, 1, 1), lt=date(2100, 1, 1)), WithJsonSchema({"type": "string", "format": "date"})
]
# The range admits a device clock that was reset, and keeps date arithmetic from overflowing.
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1969, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC)),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]


def require_pair(first: object, second: object, names: str) -> None:
    if (first is None) != (second is None):
        raise ValueError(f"{names} must both have a value or both be null")
