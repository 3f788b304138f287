from uuid import UUID

from fastapi import APIRouter

from kirkit.features.common.dependencies import CurrentActor, CurrentRuntime
from kirkit.features.common.writes import open_write
from kirkit.features.erasure import service

router = APIRouter(tags=["customers"])


@router.post("/customers/{customer_id}/erase", status_code=204)
async def erase_customer(actor: CurrentActor, runtime: CurrentRuntime, customer_id: UUID) -> None:
    """Works after the trial has ended too, because the legal duty does not end with it."""
    async with open_write(runtime, actor) as context:
        await service.erase_customer(context, customer_id)
