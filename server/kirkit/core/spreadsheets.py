"""Writes XLSX files. A cell's type follows its Python type, so a user's text never becomes a formula or a number."""

import asyncio
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from io import BytesIO
from typing import Any
from zoneinfo import ZoneInfo

from fastapi import Response
from xlsxwriter import Workbook  # type: ignore[import-untyped]

XLSX_MEDIA_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
COLUMN_WIDTH = 20
# "@" keeps a cell text even after someone edits it in Excel.
NUMBER_FORMATS = {str: "@", int: "0", Decimal: "#,##0.00", date: "dd.mm.yyyy", datetime: "dd.mm.yyyy hh:mm"}

Cell = str | int | Decimal | date | datetime | None


@dataclass(frozen=True)
class Sheet:
    # At most 31 characters, without []:*?/\.
    name: str
    headers: Sequence[str]
    # Read once. A generator keeps the memory use constant, because each row goes to a temporary file at once.
    rows: Iterable[Sequence[Cell]]


class SpreadsheetResponse(Response):
    media_type = XLSX_MEDIA_TYPE


def write_sheet(workbook: Workbook, sheet: Sheet, zone: ZoneInfo) -> None:
    formats: dict[type, Any] = {key: workbook.add_format({"num_format": text}) for key, text in NUMBER_FORMATS.items()}
    worksheet = workbook.add_worksheet(sheet.name)
    worksheet.set_column(0, len(sheet.headers) - 1, COLUMN_WIDTH)
    worksheet.freeze_panes(1, 0)
    worksheet.write_row(0, 0, sheet.headers, workbook.add_format({"bold": True}))
    for row_index, row in enumerate(sheet.rows, start=1):
        for column_index, value in enumerate(row):
            if isinstance(value, datetime):
                local_time = value.astimezone(zone).replace(tzinfo=None)
                worksheet.write_datetime(row_index, column_index, local_time, formats[datetime])
            elif isinstance(value, date):
                worksheet.write_datetime(row_index, column_index, value, formats[date])
            elif isinstance(value, int | Decimal):
                worksheet.write_number(row_index, column_index, value, formats[type(value)])
            elif value:
                worksheet.write_string(row_index, column_index, str(value), formats[str])


def write_workbook(sheets: Iterable[Sheet], time_zone: str) -> bytes:
    """Excel has no time zones, so each datetime is written as the local time in `time_zone`. CPU-bound."""
    output = BytesIO()
    with Workbook(output, {"constant_memory": True}) as workbook:
        for sheet in sheets:
            write_sheet(workbook, sheet, ZoneInfo(time_zone))
    return output.getvalue()


async def build_spreadsheet_response(file_name: str, sheets: Iterable[Sheet], time_zone: str) -> SpreadsheetResponse:
    """`file_name` must be ASCII. `sheets` is read in a worker thread."""
    content = await asyncio.to_thread(write_workbook, sheets, time_zone)
    return SpreadsheetResponse(content, headers={"Content-Disposition": f'attachment; filename="{file_name}"'})
