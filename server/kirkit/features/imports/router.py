from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request

from kirkit.domain.permissions import Permission, require_permission
from kirkit.features.common.dependencies import CurrentActor, CurrentRuntime, ReadSession
from kirkit.features.common.multipart import describe_form_body, open_form
from kirkit.features.common.queries import get_record
from kirkit.features.imports import service
from kirkit.features.imports.schemas import MAX_COLUMN_COUNT, ImportPreview, ImportProgress, ImportResult, ImportUpload
from kirkit.features.imports.tables import MAX_FILE_BYTES
from kirkit.models.customer_import import CustomerImport

UPLOAD_BODY = describe_form_body(ImportUpload, MAX_FILE_BYTES)

router = APIRouter(tags=["imports"])


async def open_upload(actor: CurrentActor, request: Request) -> AsyncIterator[ImportUpload]:
    require_permission(actor, Permission.MANAGE_BUSINESS)
    async with open_form(request, ImportUpload, 2 * MAX_COLUMN_COUNT, list_names=["fields"]) as upload:
        yield upload


Upload = Annotated[ImportUpload, Depends(open_upload, scope="function")]


@router.post("/customers/import/preview", openapi_extra=UPLOAD_BODY)
async def preview_import(actor: CurrentActor, runtime: CurrentRuntime, upload: Upload) -> ImportPreview:
    return await service.preview_import(runtime, actor, upload)


@router.post("/customers/import", openapi_extra=UPLOAD_BODY)
async def import_customers(actor: CurrentActor, runtime: CurrentRuntime, upload: Upload) -> ImportResult:
    return await service.import_customers(runtime, actor, upload)


@router.get("/customer-imports/{import_id}")
async def get_import_progress(actor: CurrentActor, session: ReadSession, import_id: UUID) -> ImportProgress:
    """Not found until the import has committed its first batch."""
    require_permission(actor, Permission.MANAGE_BUSINESS)
    return ImportProgress.model_validate(await get_record(session, actor, CustomerImport, import_id))
