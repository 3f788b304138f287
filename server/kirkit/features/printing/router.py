import asyncio
from uuid import UUID

from fastapi import APIRouter, Response

from kirkit.domain.permissions import Permission, require_permission
from kirkit.domain.printing import TemplateType
from kirkit.features.common.dependencies import CurrentActor, CurrentRuntime, ReadSession, Write
from kirkit.features.common.writes import open_write, require_writable
from kirkit.features.printing import service
from kirkit.features.printing.logo_images import convert_logo
from kirkit.features.printing.schemas import Logo, LogoUpload, Template, TemplateSettings

router = APIRouter(tags=["printing"])


@router.put("/templates/{template_type}")
async def save_template(context: Write, template_type: TemplateType, body: TemplateSettings) -> Template:
    return Template.model_validate(await service.save_template(context, template_type, body))


@router.put("/business/logo")
async def upload_logo(runtime: CurrentRuntime, actor: CurrentActor, body: LogoUpload) -> Logo:
    require_permission(actor, Permission.MANAGE_BUSINESS)
    # Converted before the business is locked, because the lock blocks all of its other writes.
    images = await asyncio.to_thread(convert_logo, body.image)
    async with open_write(runtime, actor) as context:
        require_writable(context)
        return Logo.model_validate(await service.save_logo(context, images))


@router.delete("/business/logo", status_code=204)
async def remove_logo(context: Write) -> None:
    await service.remove_logo(context)


@router.get(service.LOGO_PATH + "{logo_id}", response_class=Response, responses={200: {"content": {"image/png": {}}}})
async def get_logo_image(session: ReadSession, logo_id: UUID) -> Response:
    png = await service.get_logo_png(session, logo_id)
    return Response(png, media_type="image/png", headers={"Cache-Control": "public, max-age=86400"})
