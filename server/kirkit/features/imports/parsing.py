"""Turns a table's rows into customers and refusals, without the database."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from typing import NamedTuple

from kirkit.core.schemas import MAX_NOTE_LENGTH
from kirkit.domain.search import fold_text
from kirkit.features.customers.schemas import MAX_ADDRESSES_PER_CUSTOMER
from kirkit.features.imports.errors import RowError, build_row_issue
from kirkit.features.imports.schemas import ImportField, RowCause, RowIssue
from kirkit.features.imports.tables import Cell, Row, Table
from kirkit.features.imports.values import find_decimal_separators, parse_balance, parse_location, parse_phones

MAX_NAME_LENGTH = 120
SPACES = re.compile(r"[^\S\n]+")
CellsByField = defaultdict[ImportField, list[Cell]]


class ParsedAddress(NamedTuple):
    label: str = ""
    text: str = ""
    neighbourhood: str = ""
    directions: str = ""
    lat: float | None = None
    lng: float | None = None
    is_approximate: bool = False


@dataclass(slots=True)
class ParsedCustomer:
    row_number: int = field(compare=False)
    name: str
    phone: str
    second_phone: str | None
    notes: str
    balance: Decimal
    refund_due: Decimal
    record_id: str
    addresses: list[ParsedAddress]


@dataclass
class ParsedFile:
    customers: list[ParsedCustomer] = field(default_factory=list)
    errors: list[RowIssue] = field(default_factory=list)
    # Rows that only repeat an earlier row.
    repeated_count: int = 0


def require_length(text: str, max_length: int) -> str:
    if len(text) > max_length:
        raise RowError(RowCause.TEXT_TOO_LONG, text)
    return text


def join_short_text(cells: Sequence[Cell]) -> str:
    return require_length(" ".join(word for cell in cells for word in str(cell).split()), MAX_NAME_LENGTH)


def join_long_text(cells: Sequence[Cell], separator: str) -> str:
    return require_length(SPACES.sub(" ", separator.join(map(str, cells))), MAX_NOTE_LENGTH)


def parse_address(cells: CellsByField) -> ParsedAddress:
    return ParsedAddress(
        join_short_text(cells[ImportField.ADDRESS_LABEL]),
        join_long_text(cells[ImportField.ADDRESS], ", "),
        join_short_text(cells[ImportField.NEIGHBOURHOOD]),
        join_long_text(cells[ImportField.DIRECTIONS], ""),
        *parse_location(join_short_text(cells[ImportField.LOCATION])),
    )


def parse_amount(cells: Sequence[Cell], decimal_separators: set[str]) -> Decimal:
    return parse_balance(cells[0] if cells else "", decimal_separators)


def parse_row(row: Row, fields: Sequence[ImportField], decimal_separators: set[str]) -> ParsedCustomer:
    if extra_cells := [cell for cell in row.cells[len(fields) :] if cell != ""]:
        raise RowError(RowCause.EXTRA_CELLS, extra_cells[0])
    cells: CellsByField = defaultdict(list)
    for column_field, cell in zip(fields, row.cells, strict=False):
        if cell != "":
            cells[column_field].append(cell)
    name = join_short_text(cells[ImportField.NAME] + cells[ImportField.SURNAME])
    phone_cells = cells[ImportField.PHONE] + cells[ImportField.SECOND_PHONE]
    phones = list(dict.fromkeys(phone for cell in phone_cells for phone in parse_phones(cell)))
    if not phones:
        raise RowError(RowCause.MISSING_PHONE, name)
    if not name:
        raise RowError(RowCause.MISSING_NAME, phones[0])
    address = parse_address(cells)
    return ParsedCustomer(
        row_number=row.number,
        name=name,
        phone=phones[0],
        second_phone=phones[1] if len(phones) > 1 else None,
        notes=join_long_text([*cells[ImportField.NOTES], *phones[2:]], "\n"),
        balance=parse_amount(cells[ImportField.BALANCE], decimal_separators),
        refund_due=parse_amount(cells[ImportField.REFUND_DUE], decimal_separators),
        record_id=join_short_text(cells[ImportField.RECORD_ID]),
        addresses=[] if address == ParsedAddress() else [address],
    )


def add_further_address(customer: ParsedCustomer, later: ParsedCustomer) -> None:
    """A later row of the same person may add an address. A second debt might be a copy or an addition."""
    has_other_details = (
        fold_text(later.name) != fold_text(customer.name)
        or later.second_phone not in (None, customer.second_phone)
        or later.notes not in ("", customer.notes)
    )
    if has_other_details or later.balance or later.refund_due:
        raise RowError(RowCause.REPEATED_PHONE, customer.row_number)
    if len(customer.addresses) >= MAX_ADDRESSES_PER_CUSTOMER:
        raise RowError(RowCause.TOO_MANY_ADDRESSES, customer.name)
    customer.addresses += [address for address in later.addresses if address not in customer.addresses]


def list_amount_cells(table: Table, fields: Sequence[ImportField]) -> list[Cell]:
    indexes = [fields.index(name) for name in (ImportField.BALANCE, ImportField.REFUND_DUE) if name in fields]
    return [row.cells[index] for row in table.rows for index in indexes if index < len(row.cells)]


def parse_table(table: Table, fields: Sequence[ImportField]) -> ParsedFile:
    """`fields` has one entry for each column. CPU-bound."""
    decimal_separators = find_decimal_separators(list_amount_cells(table, fields))
    parsed = ParsedFile()
    customers_by_key: dict[tuple[str, str], ParsedCustomer] = {}
    for row in table.rows:
        try:
            customer = parse_row(row, fields, decimal_separators)
            first = customers_by_key.setdefault((customer.phone, customer.record_id), customer)
            if first is customer:
                parsed.customers.append(customer)
            elif first == customer:
                parsed.repeated_count += 1
            else:
                add_further_address(first, customer)
        except RowError as error:
            parsed.errors.append(build_row_issue(row.number, error.cause, error.value))
    return parsed
