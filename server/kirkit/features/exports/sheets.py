"""Streams query results into sheets. The generators run in the thread that writes the workbook."""

import asyncio
from collections.abc import Iterator
from enum import StrEnum
from itertools import chain, islice

from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.spreadsheets import Cell, Sheet
from kirkit.features.exports.statements import Statement
from kirkit.features.reports.texts import Texts

FETCH_SIZE = 1000
# Excel's limit, less the header.
MAX_SHEET_ROW_COUNT = 1_048_575


def convert_value(texts: Texts, value: Cell) -> Cell:
    if isinstance(value, bool):
        return texts["yes" if value else "no"]
    return texts.get(value, value) if isinstance(value, StrEnum) else value


def iterate_rows(
    loop: asyncio.AbstractEventLoop, session: AsyncSession, statement: Statement, texts: Texts
) -> Iterator[list[Cell]]:
    result = asyncio.run_coroutine_threadsafe(session.stream(statement), loop).result()
    while rows := asyncio.run_coroutine_threadsafe(result.fetchmany(FETCH_SIZE), loop).result():
        for row in rows:
            yield [convert_value(texts, value) for value in row]


def iterate_sheets(
    loop: asyncio.AbstractEventLoop, session: AsyncSession, statements: dict[str, Statement], texts: Texts
) -> Iterator[Sheet]:
    """Rows that do not fit in a sheet continue in the next."""
    for name_key, statement in statements.items():
        headers = [texts[column.name] for column in statement.selected_columns]
        rows = iterate_rows(loop, session, statement, texts)
        yield Sheet(texts[name_key], headers, islice(rows, MAX_SHEET_ROW_COUNT))
        for part_number, first_row in enumerate(rows, start=2):
            part_rows = chain([first_row], islice(rows, MAX_SHEET_ROW_COUNT - 1))
            yield Sheet(f"{texts[name_key]} {part_number}", headers, part_rows)
