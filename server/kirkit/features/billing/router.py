from uuid import UUID

from fastapi import APIRouter

from kirkit.features.billing import service
from kirkit.features.billing.schemas import Billing, Purchase, PurchaseCreate
from kirkit.features.common.dependencies import CurrentActor, CurrentRuntime, ReadSession
from kirkit.features.common.writes import open_write

router = APIRouter(tags=["billing"])


@router.get("/billing")
async def get_billing(runtime: CurrentRuntime, actor: CurrentActor, session: ReadSession) -> Billing:
    return await service.get_billing(session, runtime.settings, actor)


@router.post("/purchases")
async def create_purchase(runtime: CurrentRuntime, actor: CurrentActor, body: PurchaseCreate) -> Purchase:
    async with open_write(runtime, actor) as context:
        return Purchase.model_validate(await service.create_purchase(context, body))


@router.post("/purchases/{purchase_id}/cancel")
async def cancel_purchase(runtime: CurrentRuntime, actor: CurrentActor, purchase_id: UUID) -> Purchase:
    async with open_write(runtime, actor) as context:
        return Purchase.model_validate(await service.cancel_purchase(context, purchase_id))
