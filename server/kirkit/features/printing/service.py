from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.errors import InvalidDataError, NotFoundError
from kirkit.domain.permissions import Permission, require_permission
from kirkit.domain.printing import RECEIPT_ONLY_FIELDS, TemplateType
from kirkit.features.common.collections import SyncedCollection, build_flat_loader
from kirkit.features.common.writes import WriteContext, set_fields
from kirkit.features.printing import schemas
from kirkit.features.printing.logo_images import LogoImages
from kirkit.models.printing import Logo, Template

LOGO_PATH = "/public/logos/"

TEMPLATES = SyncedCollection("templates", Template, build_flat_loader(schemas.Template, Template))
LOGOS = SyncedCollection("logos", Logo, build_flat_loader(schemas.Logo, Logo))


async def save_template(
    context: WriteContext, template_type: TemplateType, settings: schemas.TemplateSettings
) -> Template:
    require_permission(context.actor, Permission.MANAGE_BUSINESS)
    invalid_fields = RECEIPT_ONLY_FIELDS.intersection(settings.fields)
    if template_type is TemplateType.LABEL and invalid_fields:
        raise InvalidDataError(f"fields of a label must not include {', '.join(sorted(invalid_fields))}")

    statement = select(Template).where(Template.business_id == context.business.id, Template.type == template_type)
    template = await context.session.scalar(statement) or Template(
        id=uuid4(), business_id=context.business.id, type=template_type
    )
    set_fields(template, settings.model_dump(mode="json"))
    template.version = context.version
    context.session.add(template)
    return template


async def save_logo(context: WriteContext, images: LogoImages) -> Logo:
    logo = await get_writable_logo(context)
    logo.png, logo.bitmap = images.png, images.bitmap.model_dump()
    # The version gives each upload its own URL, so clients can cache the image.
    context.business.logo_url = context.runtime.settings.build_public_url(
        f"{LOGO_PATH}{logo.id}?version={logo.version}"
    )
    return logo


async def remove_logo(context: WriteContext) -> None:
    logo = await get_writable_logo(context)
    logo.png = logo.bitmap = context.business.logo_url = None


async def get_writable_logo(context: WriteContext) -> Logo:
    require_permission(context.actor, Permission.MANAGE_BUSINESS)
    statement = select(Logo).where(Logo.business_id == context.business.id)
    logo = await context.session.scalar(statement) or Logo(id=uuid4(), business_id=context.business.id)
    logo.version = context.version
    context.session.add(logo)
    return logo


async def get_logo_png(session: AsyncSession, logo_id: UUID) -> bytes:
    png = await session.scalar(select(Logo.png).where(Logo.id == logo_id))
    if png is None:
        raise NotFoundError("Logo", logo_id)
    return png
