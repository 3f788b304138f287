from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Header, Query, Request, Response
from pydantic import ValidationError
from starlette.requests import ClientDisconnect

from kirkit.core.body_limit import MAX_BODY_BYTES_KEY
from kirkit.core.errors import InvalidDataError, describe_validation_errors
from kirkit.domain.media_links import MediaVariant
from kirkit.features.common.dependencies import CurrentActor, CurrentRuntime, ReadSession, Write
from kirkit.features.media import downloads, service, uploads
from kirkit.features.media.limits import MAX_VIDEO_BYTES
from kirkit.features.media.schemas import MediaLinkQuery, MediaPage, MediaUpload
from kirkit.features.orders.records import Media

FORM_OVERHEAD_BYTES = 64 * 1024
MAX_FORM_FIELD_COUNT = 10

router = APIRouter(tags=["media"])


def describe_upload_body() -> dict[str, Any]:
    schema = MediaUpload.model_json_schema(ref_template="#/components/schemas/{model}")
    del schema["$defs"]
    return {
        MAX_BODY_BYTES_KEY: MAX_VIDEO_BYTES + FORM_OVERHEAD_BYTES,
        "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": schema}}},
    }


# The form is parsed here, because FastAPI would spool a declared form to disk before it authenticates the request.
@router.post("/orders/{order_id}/media", openapi_extra=describe_upload_body())
async def upload_media(actor: CurrentActor, runtime: CurrentRuntime, order_id: UUID, request: Request) -> Media:
    await uploads.authorize_upload(runtime, actor, order_id)
    try:
        form = await request.form(max_files=1, max_fields=MAX_FORM_FIELD_COUNT)
        upload = MediaUpload.model_validate(dict(form))
    except ClientDisconnect as error:
        raise InvalidDataError("The connection closed before the end of the request body") from error
    except ValidationError as error:
        raise InvalidDataError(describe_validation_errors(error.errors())) from error
    else:
        return await uploads.upload_media(runtime, actor, order_id, upload)
    finally:
        await request.close()


@router.get("/orders/{order_id}/media")
async def list_order_media(actor: CurrentActor, session: ReadSession, order_id: UUID) -> MediaPage:
    return await service.list_order_media(session, actor, order_id)


@router.delete("/orders/{order_id}/media/{media_id}", status_code=204)
async def delete_media(context: Write, order_id: UUID, media_id: UUID) -> None:
    await service.delete_media(context, order_id, media_id)


@router.get(
    "/media/{media_id}/{variant}",
    response_class=Response,
    responses={200: {"content": {"*/*": {}}}, 206: {"content": {"*/*": {}}}, 416: {}},
)
async def download_media(
    runtime: CurrentRuntime,
    media_id: UUID,
    variant: MediaVariant,
    link: Annotated[MediaLinkQuery, Query()],
    range_header: Annotated[str, Header(alias="Range")] = "",
) -> Response:
    return await downloads.build_download(runtime, media_id, variant, link, range_header)
