"""Reads a CSV or XLSX file into its header and its non-empty rows."""

import csv
import re
import unicodedata
from collections.abc import Iterable, Iterator, Sequence
from contextlib import closing
from dataclasses import dataclass
from decimal import Decimal
from io import BytesIO, StringIO
from itertools import islice
from typing import Any, NamedTuple
from zipfile import ZipFile

from bs4 import UnicodeDammit
from openpyxl import load_workbook
from openpyxl.utils.escape import unescape

from kirkit.core.errors import ErrorCode
from kirkit.features.imports.columns import HEADER_SEARCH_ROW_COUNT, count_known_headers, find_header_index
from kirkit.features.imports.errors import ImportFileError
from kirkit.features.imports.schemas import MAX_COLUMN_COUNT

MAX_FILE_BYTES = 20 * 1024**2
MAX_EXPANDED_BYTES = 60 * 1024**2
MAX_ROW_COUNT = 50_000
MAX_SHEET_ROW_COUNT = 1_048_576
DELIMITERS = ";\t,|"
DELIMITER_SAMPLE_LENGTH = 32_000
# Control characters other than tab and line feed, surrogates, and zero-width and direction marks.
INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0b-\x1f\x7f\xad\u200b\u200e\u200f\u202a-\u202e\ufeff\ud800-\udfff]")

# A Decimal comes from a numeric XLSX cell, whose separators need no interpretation. An empty cell is "".
Cell = str | Decimal


class Row(NamedTuple):
    number: int
    cells: list[Cell]


@dataclass(frozen=True)
class Table:
    # One for each column; "" where the file has none.
    headers: list[str]
    rows: list[Row]
    # Empty for a CSV file.
    sheet_names: list[str]
    sheet_index: int


def build_unsupported_error() -> ImportFileError:
    message = "file is neither an intact XLSX workbook nor CSV text in UTF-8, UTF-16 or Windows-1254"
    return ImportFileError(ErrorCode.IMPORT_UNSUPPORTED, message)


def require_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise ImportFileError(ErrorCode.IMPORT_TOO_MANY_ROWS, f"file has more than {MAX_ROW_COUNT} rows")


def clean_text(text: str) -> str:
    return unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text)).strip()


def collect_rows(records: Iterable[list[Cell]]) -> list[Row]:
    rows = []
    for number, cells in enumerate(records, start=1):
        if any(cell != "" for cell in cells):
            rows.append(Row(number, cells))
            require_row_count(len(rows) - HEADER_SEARCH_ROW_COUNT)
    return rows


def score_records(records: Iterable[Sequence[object]]) -> int:
    """Return the most known headers that one of the first records holds."""
    first_records = islice(records, HEADER_SEARCH_ROW_COUNT)
    return max((count_known_headers(cells[:MAX_COLUMN_COUNT]) for cells in first_records), default=0)


def choose_delimiter(text: str) -> str:
    """`csv.Sniffer` is misled by title rows and decimal commas, so the header decides."""
    lines = text[:DELIMITER_SAMPLE_LENGTH].splitlines()

    def score_delimiter(delimiter: str) -> tuple[int, int]:
        return score_records(csv.reader(lines, delimiter=delimiter)), sum(delimiter in line for line in lines)

    return max(DELIMITERS, key=score_delimiter)


def iterate_csv_records(content: bytes) -> Iterator[list[Cell]]:
    # A byte order mark decides first. A statistical detector would misread short UTF-8 files that contain ₺.
    text = UnicodeDammit(content, user_encodings=["utf-8", "cp1254"]).unicode_markup or ""
    if "\x00" in text or text.lstrip().startswith(("%PDF", "<", "{")):
        raise build_unsupported_error()
    # Strict, because an unclosed quote would otherwise turn the rest of the file into one cell.
    reader = csv.reader(StringIO(text, None), delimiter=choose_delimiter(text), skipinitialspace=True, strict=True)
    record_count = 0
    try:
        for record in reader:
            record_count += 1
            yield [clean_text(cell) for cell in record[:MAX_COLUMN_COUNT]]
    except csv.Error as error:
        message = f"Row {record_count + 1} has a misplaced or unclosed quotation mark: {error}"
        raise ImportFileError(ErrorCode.IMPORT_MALFORMED, message) from error


def convert_cell(value: object) -> Cell:
    if isinstance(value, int | float) and not isinstance(value, bool):
        return Decimal(str(value).removesuffix(".0"))
    return "" if value is None else clean_text(unescape(str(value)))


def iterate_sheet_records(sheet: Any) -> Iterator[list[Cell]]:  # noqa: ANN401
    # Some programs declare a size that leaves out rows.
    sheet.reset_dimensions()
    for values in islice(sheet.iter_rows(values_only=True), MAX_SHEET_ROW_COUNT):
        yield [convert_cell(value) for value in values[:MAX_COLUMN_COUNT]]


def read_workbook(content: bytes, sheet_index: int | None) -> Table:
    with ZipFile(BytesIO(content)) as archive:
        # zipfile never reads past an entry's declared size.
        if sum(entry.file_size for entry in archive.infolist()) > MAX_EXPANDED_BYTES:
            message = f"file expands to more than {MAX_EXPANDED_BYTES // 1024**2} MB"
            raise ImportFileError(ErrorCode.IMPORT_TOO_LARGE, message)
    with closing(load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)) as workbook:
        sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
        if sheet_index is None:
            scores = [score_records(iterate_sheet_records(sheet)) for sheet in sheets]
            sheet_index = scores.index(max(scores))
        if sheet_index >= len(sheets):
            raise ImportFileError(ErrorCode.INVALID_DATA, f"sheetIndex {sheet_index} is past the last sheet")
        rows = collect_rows(iterate_sheet_records(sheets[sheet_index]))
        return build_table(rows, [sheet.title for sheet in sheets], sheet_index)


def build_table(rows: list[Row], sheet_names: list[str], sheet_index: int) -> Table:
    header_index = find_header_index([row.cells for row in rows]) if rows else None
    header_cells = [] if header_index is None else rows[header_index].cells
    # A list that was printed in pages repeats its header.
    data_rows = [row for row in rows[0 if header_index is None else header_index :] if row.cells != header_cells]
    if not data_rows:
        raise ImportFileError(ErrorCode.IMPORT_EMPTY, "file has no data rows")
    require_row_count(len(data_rows))
    headers = [str(cell) for cell in header_cells]
    # In a CSV file, cells beyond the header mean an unquoted delimiter, so they get no column.
    if sheet_names or not headers:
        headers += [""] * (max(len(row.cells) for row in data_rows) - len(headers))
    return Table(headers, data_rows, sheet_names, sheet_index)


def read_table(content: bytes, sheet_index: int | None = None) -> Table:
    """The content decides the format, not the file's name. CPU-bound."""
    if len(content) > MAX_FILE_BYTES:
        raise ImportFileError(ErrorCode.IMPORT_TOO_LARGE, f"file exceeds {MAX_FILE_BYTES // 1024**2} MB")
    if not content.startswith(b"PK\x03\x04"):
        return build_table(collect_rows(iterate_csv_records(content)), [], 0)
    try:
        return read_workbook(content, sheet_index)
    except ImportFileError:
        raise
    # A damaged workbook raises whatever zipfile, zlib, the XML parser or openpyxl meets first.
    except Exception as error:
        raise build_unsupported_error() from error
