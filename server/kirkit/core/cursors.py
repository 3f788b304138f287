import base64
from typing import TypeVar

from pydantic import BaseModel

from kirkit.core.errors import InvalidDataError

CursorT = TypeVar("CursorT", bound=BaseModel)


def encode_cursor(cursor: BaseModel) -> str:
    return base64.urlsafe_b64encode(cursor.model_dump_json().encode()).decode().rstrip("=")


def decode_cursor(cursor_type: type[CursorT], text: str) -> CursorT:
    try:
        return cursor_type.model_validate_json(base64.urlsafe_b64decode(text + "=="))
    except ValueError as error:
        raise InvalidDataError("cursor: must be a value that this endpoint returned") from error
