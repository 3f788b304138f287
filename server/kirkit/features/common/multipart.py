"""Upload forms are parsed in the handler: FastAPI would spool a declared form to disk before it authenticates."""

from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from typing import Any, TypeVar

from fastapi import Request
from pydantic import BaseModel, ValidationError
from starlette.requests import ClientDisconnect

from kirkit.core.body_limit import MAX_BODY_BYTES_KEY
from kirkit.core.errors import InvalidDataError, describe_validation_errors

FORM_OVERHEAD_BYTES = 64 * 1024

FormT = TypeVar("FormT", bound=BaseModel)


def describe_form_body(form_class: type[BaseModel], max_file_bytes: int) -> dict[str, Any]:
    """Return the `openapi_extra` of a route that reads its body with `open_form`."""
    schema = form_class.model_json_schema(ref_template="#/components/schemas/{model}")
    del schema["$defs"]
    return {
        MAX_BODY_BYTES_KEY: max_file_bytes + FORM_OVERHEAD_BYTES,
        "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": schema}}},
    }


@asynccontextmanager
async def open_form(
    request: Request, form_class: type[FormT], max_field_count: int, list_names: Sequence[str] = ()
) -> AsyncIterator[FormT]:
    """Yield the validated form, and delete its spooled file afterwards. `list_names` are the repeatable fields."""
    try:
        values = await request.form(max_files=1, max_fields=max_field_count)
        form = form_class.model_validate(dict(values) | {name: values.getlist(name) for name in list_names})
    except ClientDisconnect as error:
        raise InvalidDataError("The connection closed before the end of the request body") from error
    except ValidationError as error:
        raise InvalidDataError(describe_validation_errors(error.errors())) from error
    else:
        yield form
    finally:
        await request.close()
