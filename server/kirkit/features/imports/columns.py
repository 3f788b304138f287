"""Finds the header row, and maps its headers to fields."""

import re
from collections.abc import Sequence

from kirkit.domain.phones import normalize_phone
from kirkit.domain.search import fold_text
from kirkit.features.imports.schemas import ImportField

HEADER_SEARCH_ROW_COUNT = 50
MAX_HEADER_LENGTH = 100
REQUIRED_FIELDS = [ImportField.NAME, ImportField.PHONE]
# The cells of several such columns are joined.
REPEATABLE_FIELDS = {ImportField.ADDRESS, ImportField.NOTES, ImportField.IGNORED}

PHONE_PATTERN = (
    "(cep|ev|is|sabit|mobil|mobile|cell|home|work|contact|irtibat|iletisim)?(telefonu?|tel|tlf|phone|telephone)"
    "(no|nosu|numara|numarasi|number)?|(cep|gsm|mobile|mobil|cell)(no|numarasi|number)?"
)
# Each pattern matches a whole header, folded and without spaces or punctuation.
HEADER_PATTERNS = {
    ImportField.NAME: "(adi?|isim|ismi)(ve)?(soyadi?|soyisim|soyismi)?(unvani?)?|(firma)?unvani?|(full|first)?name"
    "(surname)?|musteri(ler)?|customer|client|cari",
    ImportField.SURNAME: "soyadi?|soyisim|soyismi|surname|lastname",
    ImportField.PHONE: f"1?({PHONE_PATTERN})1?",
    ImportField.SECOND_PHONE: f"(2|ikinci|diger|yedek|second|other)({PHONE_PATTERN})|({PHONE_PATTERN})2",
    ImportField.ADDRESS: "(acik|ev|home|street)?(adresi?|address)1?|cadde|sokak|street|ilce|il|sehir|district|city",
    ImportField.NEIGHBOURHOOD: "mahalle(si)?|semt|neighbou?rhood",
    ImportField.ADDRESS_LABEL: "adresadi|adresbasligi|addresslabel",
    ImportField.DIRECTIONS: "(adres|yol)?tarifi?|directions",
    ImportField.LOCATION: "konum|koordinat(lar)?|coordinates",
    ImportField.BALANCE: "(kalan|toplam|eski|onceki|guncel|devir|previous|opening|outstanding|total)?"
    "(borcu?|bakiye(si)?|borcbakiye(si)?|veresiye|balance|debt)(tutari?|due)?(tl|try)?|kalan|devir|amountdue",
    ImportField.REFUND_DUE: "iadeedilecek(tutar)?|refunddue",
    ImportField.RECORD_ID: "kirkit(id|kimligi)",
    ImportField.NOTES: "not(u|lar|lari)?|aciklama(lar)?|notes?|comments?|remarks?",
}
HEADER_EXPRESSIONS = {
    field: re.compile(f"(musteri|cari|customer|client)?({pattern})") for field, pattern in HEADER_PATTERNS.items()
}


def match_header(header: object) -> ImportField:
    key = re.sub(r"[^a-z0-9]", "", fold_text(str(header)[:MAX_HEADER_LENGTH]))
    matches = (field for field, expression in HEADER_EXPRESSIONS.items() if expression.fullmatch(key))
    return next(matches, ImportField.IGNORED)


def count_known_headers(cells: Sequence[object]) -> int:
    return len({match_header(cell) for cell in cells if cell} - {ImportField.IGNORED})


def find_header_index(rows: Sequence[Sequence[object]]) -> int | None:
    """Return the index of the header among non-empty `rows`, or None if the data starts without one."""
    first_rows = rows[:HEADER_SEARCH_ROW_COUNT]
    counts = [count_known_headers(cells) for cells in first_rows]
    if max(counts) >= len(REQUIRED_FIELDS):
        return counts.index(max(counts))
    has_phones = [any(normalize_phone(str(cell)) for cell in cells) for cells in first_rows]
    first_data_index = has_phones.index(True) if any(has_phones) else 1
    return first_data_index - 1 if first_data_index else None


def suggest_fields(headers: Sequence[str]) -> list[ImportField]:
    """Two columns that both look like the debt keep that field, so that a person must choose between them."""
    fields = [match_header(header) for header in headers]
    phone_indexes = [index for index, field in enumerate(fields) if field is ImportField.PHONE]
    if len(phone_indexes) > 1 and ImportField.SECOND_PHONE not in fields:
        fields[phone_indexes[1]] = ImportField.SECOND_PHONE
    return fields


def list_missing_fields(fields: Sequence[ImportField]) -> list[ImportField]:
    return [field for field in REQUIRED_FIELDS if field not in fields]


def list_repeated_fields(fields: Sequence[ImportField]) -> list[ImportField]:
    return [field for field in ImportField if field not in REPEATABLE_FIELDS and fields.count(field) > 1]
