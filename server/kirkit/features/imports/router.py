from collections.abc import AsyncIterator
from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Depends, Request
from pydantic import ValidationError
from starlette.requests import ClientDisconnect

from kirkit.core.body_limit import MAX_BODY_BYTES_KEY
from kirkit.core.errors import InvalidDataError, describe_validation_errors
from kirkit.domain.permissions import Permission, require_permission
from kirkit.features.common.dependencies import CurrentActor, CurrentRuntime, ReadSession
from kirkit.features.common.queries import get_record
from kirkit.features.imports import service
from kirkit.features.imports.schemas import MAX_COLUMN_COUNT, ImportPreview, ImportProgress, ImportResult, ImportUpload
from kirkit.features.imports.tables import MAX_FILE_BYTES
from kirkit.models.customer_import import CustomerImport

FORM_OVERHEAD_BYTES = 64 * 1024

router = APIRouter(tags=["imports"])


def describe_upload_body() -> dict[str, Any]:
    schema = ImportUpload.model_json_schema(ref_template="#/components/schemas/{model}")
    del schema["$defs"]
    return {
        MAX_BODY_BYTES_KEY: MAX_FILE_BYTES + FORM_OVERHEAD_BYTES,
        "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": schema}}},
    }


async def open_upload(actor: CurrentActor, request: Request) -> AsyncIterator[ImportUpload]:
    """FastAPI would spool a declared form to disk before it authenticates the request."""
    require_permission(actor, Permission.MANAGE_BUSINESS)
    try:
        form = await request.form(max_files=1, max_fields=2 * MAX_COLUMN_COUNT)
        upload = ImportUpload.model_validate(dict(form) | {"fields": form.getlist("fields")})
    except ClientDisconnect as error:
        raise InvalidDataError("The connection closed before the end of the request body") from error
    except ValidationError as error:
        raise InvalidDataError(describe_validation_errors(error.errors())) from error
    else:
        yield upload
    finally:
        await request.close()


Upload = Annotated[ImportUpload, Depends(open_upload, scope="function")]


@router.post("/customers/import/preview", openapi_extra=describe_upload_body())
async def preview_import(actor: CurrentActor, runtime: CurrentRuntime, upload: Upload) -> ImportPreview:
    return await service.preview_import(runtime, actor, upload)


@router.post("/customers/import", openapi_extra=describe_upload_body())
async def import_customers(actor: CurrentActor, runtime: CurrentRuntime, upload: Upload) -> ImportResult:
    return await service.import_customers(runtime, actor, upload)


@router.get("/customer-imports/{import_id}")
async def get_import_progress(actor: CurrentActor, session: ReadSession, import_id: UUID) -> ImportProgress:
    """Not found until the import has committed its first batch."""
    require_permission(actor, Permission.MANAGE_BUSINESS)
    return ImportProgress.model_validate(await get_record(session, actor, CustomerImport, import_id))
