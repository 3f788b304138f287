from kirkit.core.clock import get_now
from kirkit.core.settings import Settings
from kirkit.domain.media import BYTES_PER_MB
from kirkit.domain.permissions import Permission, require_permission
from kirkit.domain.plans import get_plan
from kirkit.features.business import schemas
from kirkit.features.common.writes import WriteContext, set_fields
from kirkit.models.business import Business

TRACKING_PATH = "/public/track/"


def serialize_business(settings: Settings, business: Business) -> schemas.Business:
    columns = {column.name: getattr(business, column.name) for column in Business.__table__.columns}
    return schemas.Business(
        **columns,
        plan=get_plan(business.trial_ends_at, business.plan_ends_at, get_now()),
        storage_used_mb=round(business.storage_used_bytes / BYTES_PER_MB, 2),
        tracking_url_prefix=settings.build_public_url(TRACKING_PATH),
    )


def update_business(context: WriteContext, business_update: schemas.BusinessUpdate) -> None:
    require_permission(context.actor, Permission.MANAGE_BUSINESS)
    set_fields(context.business, business_update.get_changes())
