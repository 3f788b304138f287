from collections.abc import Mapping, Sequence
from enum import StrEnum, auto
from typing import Any

from kirkit.core.schemas import Schema

MAX_REPORTED_VALIDATION_ERRORS = 5


class ErrorCode(StrEnum):
    """The app maps each code to a message in the user's language."""

    ACCOUNT_DISABLED = auto()
    ALREADY_EXISTS = auto()
    ALREADY_RESOLVED = auto()
    AMOUNT_EXCEEDS_BALANCE = auto()
    AMOUNT_EXCEEDS_PAYMENT = auto()
    CASH_CHANGED = auto()
    CUSTOMER_ERASED = auto()
    CUSTOMER_HAS_OPEN_ORDERS = auto()
    DISCOUNT_EXCEEDS_LIMIT = auto()
    EMAIL_NOT_CONFIGURED = auto()
    EMAIL_TAKEN = auto()
    EXPORT_TOO_LARGE = auto()
    IMPORT_COLUMNS_UNCLEAR = auto()
    IMPORT_EMPTY = auto()
    IMPORT_MALFORMED = auto()
    IMPORT_TOO_LARGE = auto()
    IMPORT_TOO_MANY_ROWS = auto()
    IMPORT_UNSUPPORTED = auto()
    INTERNAL_ERROR = auto()
    INVALID_CODE = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_DATA = auto()
    INVALID_STAGE_MOVE = auto()
    INVITATION_ACCEPTED = auto()
    ITEMS_NOT_MEASURED = auto()
    LAST_ADMINISTRATOR = auto()
    MEDIA_DAMAGED = auto()
    MEDIA_DIMENSIONS_TOO_LARGE = auto()
    MEDIA_TOO_LARGE = auto()
    MEDIA_UNSUPPORTED = auto()
    NO_MOBILE_NUMBER = auto()
    NO_SMS_CREDITS = auto()
    NOT_ALLOWED = auto()
    NOT_AUTHENTICATED = auto()
    NOT_FOUND = auto()
    ORDER_CANCELLED = auto()
    PACKAGE_UNAVAILABLE = auto()
    READ_ONLY = auto()
    REQUEST_TOO_LARGE = auto()
    SERVICE_UNAVAILABLE = auto()
    SMS_NOT_CONFIGURED = auto()
    STAGE_CONFLICT = auto()
    STORAGE_FULL = auto()
    TOO_MANY_ATTEMPTS = auto()
    TOO_MANY_ITEMS = auto()
    UNKNOWN_MUTATION_TYPE = auto()
    VIDEO_TOO_LONG = auto()
    WRONG_PASSWORD = auto()


class ApiError(Schema):
    code: ErrorCode
    message: str


# For OpenAPI. With `model`, FastAPI would document an error in the media type of the route's success.
ERROR_RESPONSE: dict[str, Any] = {
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ApiError"}}}
}


class ApplicationError(Exception):
    """An expected refusal: an HTTP error in an endpoint, a rejection in a mutation."""

    def __init__(self, code: ErrorCode, message: str, status_code: int = 409) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.status_code = status_code


class NotAuthenticatedError(ApplicationError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.NOT_AUTHENTICATED, message, 401)


class NotAllowedError(ApplicationError):
    def __init__(self, reason: str) -> None:
        super().__init__(ErrorCode.NOT_ALLOWED, f"Not allowed: {reason}", 403)


class NotFoundError(ApplicationError):
    def __init__(self, record_type: str, record_id: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{record_type} {record_id} was not found", 404)


class AlreadyExistsError(ApplicationError):
    def __init__(self, record_type: str, record_id: object) -> None:
        super().__init__(ErrorCode.ALREADY_EXISTS, f"{record_type} {record_id} already exists")


class InvalidDataError(ApplicationError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.INVALID_DATA, message, 422)


def describe_validation_errors(errors: Sequence[Mapping[str, Any]]) -> str:
    """Name each invalid field and its rule. The input is left out, because it may be a password."""
    description = "; ".join(
        f"{'.'.join(map(str, error['loc']))[:100] or 'payload'}: {error['msg'].removeprefix('Value error, ')}"
        for error in errors[:MAX_REPORTED_VALIDATION_ERRORS]
    )
    # An unknown field's name and a UUID error quote the input, and PostgreSQL cannot store NUL in a rejection.
    return description.replace("\x00", "\\x00")
