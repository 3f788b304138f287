from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import UploadFile
from pydantic import Field

from kirkit.core.schemas import Money, Schema

MAX_COLUMN_COUNT = 64


class ImportField(StrEnum):
    NAME = "name"
    SURNAME = "surname"
    PHONE = "phone"
    SECOND_PHONE = "secondPhone"
    ADDRESS = "address"
    NEIGHBOURHOOD = "neighbourhood"
    ADDRESS_LABEL = "addressLabel"
    DIRECTIONS = "directions"
    LOCATION = "location"
    BALANCE = "balance"
    REFUND_DUE = "refundDue"
    NOTES = "notes"
    # Tells apart the customers of an export that share a number.
    RECORD_ID = "recordId"
    IGNORED = "ignored"


class RowCause(StrEnum):
    AMBIGUOUS_BALANCE = "ambiguousBalance"
    EXTRA_CELLS = "extraCells"
    INVALID_BALANCE = "invalidBalance"
    INVALID_LOCATION = "invalidLocation"
    INVALID_PHONE = "invalidPhone"
    KNOWN_PHONE = "knownPhone"
    MISSING_NAME = "missingName"
    MISSING_PHONE = "missingPhone"
    NEGATIVE_BALANCE = "negativeBalance"
    REPEATED_PHONE = "repeatedPhone"
    SHORTENED_PHONE = "shortenedPhone"
    TEXT_TOO_LONG = "textTooLong"
    TOO_MANY_ADDRESSES = "tooManyAddresses"


class ImportUpload(Schema):
    file: UploadFile
    # One field for each column, from the left. Empty to take the mapping from the headers.
    fields: list[ImportField] = Field(default=[], max_length=MAX_COLUMN_COUNT)
    sheet_index: Annotated[int, Field(ge=0)] | None = None
    # The key under which the progress can be read while the request runs.
    id: UUID = Field(default_factory=uuid4)


class RowIssue(Schema):
    # As a spreadsheet program numbers the file's rows.
    row: int
    code: RowCause
    value: str
    message: str


class ImportColumn(Schema):
    header: str
    examples: list[str]
    field: ImportField


class PreviewCustomer(Schema):
    row: int
    name: str
    phone: str
    address: str
    balance: Money


class ImportPreview(Schema):
    sheet_names: list[str]
    sheet_index: int
    columns: list[ImportColumn]
    # While either list has an entry, no row is read.
    missing_fields: list[ImportField]
    repeated_fields: list[ImportField]
    customers: list[PreviewCustomer]
    new_count: int
    skipped_count: int
    error_count: int
    total_balance: Money
    total_refund_due: Money
    # The first few only.
    errors: list[RowIssue]


class ImportResult(Schema):
    created_count: int
    skipped_count: int
    errors: list[RowIssue]
    # The skipped rows whose name or debt differs from the stored customer's.
    warnings: list[RowIssue]
    ignored_columns: list[str]


class ImportProgress(Schema):
    processed_count: int
    total_count: int
