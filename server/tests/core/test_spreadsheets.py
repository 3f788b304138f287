from datetime import UTC, date, datetime
from decimal import Decimal
from io import BytesIO

import pytest
from openpyxl import load_workbook

from kirkit.core.spreadsheets import Sheet, write_workbook


def round_trip_cell(value):
    content = write_workbook([Sheet("Rows", ["Value"], [[value]])], "Europe/Istanbul")
    return load_workbook(BytesIO(content))["Rows"]["A2"]


@pytest.mark.parametrize(
    "text", ["=1+1", "{=A1}", "+905320000001", "@SUM(A1)", "0532", "https://kirkit.test", "<r><t>Işık & oğlu</t></r>"]
)
def test_text_stays_text(text):
    cell = round_trip_cell(text)

    assert (cell.data_type, cell.value, cell.hyperlink) == ("s", text, None)


def test_decimal_is_a_number_cell():
    cell = round_trip_cell(Decimal("1250.50"))

    assert (cell.data_type, cell.value) == ("n", 1250.5)


def test_date_is_a_date_cell():
    assert round_trip_cell(date(2026, 1, 31)).value.isoformat() == "2026-01-31T00:00:00"


def test_datetime_is_written_in_the_given_time_zone():
    assert round_trip_cell(datetime(2026, 1, 31, 21, 30, tzinfo=UTC)).value.isoformat() == "2026-02-01T00:30:00"
