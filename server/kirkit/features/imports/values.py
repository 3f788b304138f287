"""Reads amounts, phone numbers and coordinates as people and spreadsheets spell them."""

import re
import unicodedata
from collections.abc import Iterable
from decimal import Decimal

from kirkit.domain.money import ZERO, round_money
from kirkit.domain.phones import normalize_phone
from kirkit.features.imports.errors import RowError
from kirkit.features.imports.schemas import RowCause
from kirkit.features.imports.tables import Cell

MAX_BALANCE = Decimal("9999999999.99")
FLOAT_TOLERANCE = Decimal("0.000001")
PLACEHOLDER = re.compile(r"[-\u2010-\u2015]*|yok|none|null", re.IGNORECASE)
AMOUNT_DECORATION = re.compile(r"^['+]|₺|TRY|TL\.?|[\s'’]", re.IGNORECASE)
NEGATIVE_AMOUNT = re.compile(r"[-\u2212](.+)|\((.+)\)|(.+)-")
# By decimal separator. The other separator may group thousands.
AMOUNT_PATTERNS = {
    ",": re.compile(r"([0-9]+|[1-9][0-9]{0,2}(\.[0-9]{3})+)(,[0-9]*)?|,[0-9]+"),
    ".": re.compile(r"([0-9]+|[1-9][0-9]{0,2}(,[0-9]{3})+)(\.[0-9]*)?|\.[0-9]+"),
}
# The ways of keeping a leading zero in Excel: '0532... and ="0532...".
PHONE_DECORATION = re.compile(r"^['=\"]+|\"$")
SCIENTIFIC_NUMBER = re.compile(r"[0-9][.,]?([0-9]*)E\+([0-9]{1,2})", re.IGNORECASE)
NUMBER_FORMATTING = re.compile(r"(?<=[0-9]{10})[.,]0+$|(?<=,[0-9]{3})\.0+$|(?<=\.[0-9]{3}),00?$|,(?=[0-9]{3}\b)")
PHONE_SEPARATOR = re.compile(r"[/,;\n]|\s-\s")
LOCATION = re.compile(r"(~?)\s*(-?[0-9]{1,2}(?:\.[0-9]+)?)\s*[,;\s]\s*(-?[0-9]{1,3}(?:\.[0-9]+)?)")


def list_readings(text: str) -> dict[str, Decimal]:
    """Return the value of undecorated `text` under each decimal separator that fits it."""
    return {
        separator: Decimal(re.sub(f"[^0-9{separator}]", "", text).replace(",", "."))
        for separator, pattern in AMOUNT_PATTERNS.items()
        if pattern.fullmatch(text)
    }


def find_decimal_separators(cells: Iterable[Cell]) -> set[str]:
    """Return the decimal separators of the amounts that have only one reading."""
    all_readings = (list_readings(AMOUNT_DECORATION.sub("", cell)) for cell in cells if isinstance(cell, str))
    return {separator for readings in all_readings if len(readings) == 1 for separator in readings}


def parse_amount_text(cell: str, decimal_separators: set[str]) -> Decimal:
    text = AMOUNT_DECORATION.sub("", unicodedata.normalize("NFKC", cell))
    if SCIENTIFIC_NUMBER.fullmatch(text):
        text = f"{Decimal(text.replace(',', '.')):.4f}"
    if PLACEHOLDER.fullmatch(text):
        return ZERO
    negative_match = NEGATIVE_AMOUNT.fullmatch(text)
    readings = list_readings("".join(negative_match.groups("")) if negative_match else text)
    if not readings:
        raise RowError(RowCause.INVALID_BALANCE, cell)
    # 1.250 is a thousand and more, as in the app's fields, unless the column uses that separator for decimals.
    if len(set(readings.values())) > 1 and (decimal_separators or {","}) != {"," if "." in text else "."}:
        raise RowError(RowCause.AMBIGUOUS_BALANCE, cell)
    amount = max(readings.values())
    if amount > MAX_BALANCE or abs(amount - round_money(amount)) > FLOAT_TOLERANCE:
        raise RowError(RowCause.INVALID_BALANCE, cell)
    return -amount if negative_match else amount


def parse_balance(cell: Cell, decimal_separators: set[str]) -> Decimal:
    """`decimal_separators` are those of the cell's column. A numeric cell is rounded, as Excel shows it."""
    amount = cell if isinstance(cell, Decimal) else parse_amount_text(cell, decimal_separators)
    if abs(amount) > MAX_BALANCE:
        raise RowError(RowCause.INVALID_BALANCE, cell)
    if round_money(amount) < 0:
        raise RowError(RowCause.NEGATIVE_BALANCE, cell)
    return abs(round_money(amount))


def parse_phones(cell: Cell) -> list[str]:
    """Return the cell's numbers in E.164 form."""
    text = PHONE_DECORATION.sub("", unicodedata.normalize("NFKC", str(cell)))
    if text == "0" or PLACEHOLDER.fullmatch(text):
        return []
    if match := SCIENTIFIC_NUMBER.fullmatch(text):
        if len(match[1]) < int(match[2]):
            raise RowError(RowCause.SHORTENED_PHONE, cell)
        text = str(int(Decimal(text.replace(",", "."))))
    if phone := normalize_phone(NUMBER_FORMATTING.sub("", text)):
        return [phone]
    phones = [normalize_phone(part) for part in PHONE_SEPARATOR.split(text)]
    if None in phones:
        raise RowError(RowCause.INVALID_PHONE, cell)
    return list(filter(None, phones))


def parse_location(text: str) -> tuple[float | None, float | None, bool]:
    """Return the latitude, the longitude, and whether a leading ~ marks them as approximate."""
    if not text:
        return None, None, False
    match = LOCATION.fullmatch(text)
    if match is None or abs(float(match[2])) > 90 or abs(float(match[3])) > 180:
        raise RowError(RowCause.INVALID_LOCATION, text)
    return float(match[2]), float(match[3]), bool(match[1])
