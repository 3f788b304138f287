from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Query, Request, Response

from kirkit.domain.media_links import MediaVariant
from kirkit.features.common.dependencies import CurrentActor, CurrentRuntime, ReadSession, Write
from kirkit.features.common.multipart import describe_form_body, open_form
from kirkit.features.media import downloads, service, uploads
from kirkit.features.media.limits import MAX_VIDEO_BYTES
from kirkit.features.media.schemas import MediaLinkQuery, MediaPage, MediaUpload
from kirkit.features.orders.records import Media

MAX_FORM_FIELD_COUNT = 10

router = APIRouter(tags=["media"])


@router.post("/orders/{order_id}/media", openapi_extra=describe_form_body(MediaUpload, MAX_VIDEO_BYTES))
async def upload_media(actor: CurrentActor, runtime: CurrentRuntime, order_id: UUID, request: Request) -> Media:
    await uploads.authorize_upload(runtime, actor, order_id)
    async with open_form(request, MediaUpload, MAX_FORM_FIELD_COUNT) as upload:
        return await uploads.upload_media(runtime, actor, order_id, upload)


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
