from fastapi import APIRouter

from kirkit.features.business import schemas, service
from kirkit.features.common.dependencies import CurrentActor, CurrentRuntime, ReadSession, Write
from kirkit.models.business import Business

router = APIRouter(prefix="/business", tags=["business"])


@router.get("")
async def get_business(runtime: CurrentRuntime, actor: CurrentActor, session: ReadSession) -> schemas.Business:
    return service.serialize_business(runtime.settings, await session.get_one(Business, actor.business_id))


@router.patch("")
async def update_business(context: Write, body: schemas.BusinessUpdate) -> schemas.Business:
    service.update_business(context, body)
    return service.serialize_business(context.runtime.settings, context.business)
