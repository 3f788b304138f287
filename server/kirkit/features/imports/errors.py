from kirkit.core.errors import ApplicationError, ErrorCode
from kirkit.features.imports.schemas import RowCause, RowIssue

MAX_QUOTED_LENGTH = 60

CAUSE_MESSAGES = {
    RowCause.AMBIGUOUS_BALANCE: "balance {!r} has a separator that may mark decimals or thousands; use two decimals",
    RowCause.EXTRA_CELLS: "cell {!r} is beyond the header's last column; quote each value that holds the delimiter",
    RowCause.INVALID_BALANCE: "balance {!r} is not an amount in lira with at most 10 digits and 2 decimals",
    RowCause.INVALID_LOCATION: "location {!r} is not a latitude and a longitude",
    RowCause.INVALID_PHONE: "phone {!r} is not a valid number with its area code",
    RowCause.KNOWN_PHONE: "phone belongs to the stored customer {!r}, whose name and balance are unchanged",
    RowCause.MISSING_NAME: "name is empty for phone {!r}",
    RowCause.MISSING_PHONE: "phone is empty for name {!r}",
    RowCause.NEGATIVE_BALANCE: "balance {!r} is negative; put a refund due in a refundDue column, unsigned",
    RowCause.REPEATED_PHONE: "phone is also in row {}, with other details",
    RowCause.SHORTENED_PHONE: "phone {!r} lost digits to scientific notation; format the column as text",
    RowCause.TEXT_TOO_LONG: "text {!r} exceeds 120 characters for a name or label, or 2000 for an address or note",
    RowCause.TOO_MANY_ADDRESSES: "customer {!r} has more than 100 addresses",
}


class ImportFileError(ApplicationError):
    """Refuses the whole file."""

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(code, message, 422)


class RowError(Exception):
    """Refuses one row."""

    def __init__(self, cause: RowCause, value: object) -> None:
        super().__init__(cause, value)
        self.cause = cause
        self.value = str(value)


def build_row_issue(row_number: int, cause: RowCause, value: str) -> RowIssue:
    excerpt = value[:MAX_QUOTED_LENGTH]
    message = f"Row {row_number}: {CAUSE_MESSAGES[cause].format(excerpt)}"
    return RowIssue(row=row_number, code=cause, value=excerpt, message=message)
