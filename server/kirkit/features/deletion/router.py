from fastapi import APIRouter

from kirkit.features.auth.rate_limits import ClientAddress
from kirkit.features.common.dependencies import CurrentActor, CurrentRuntime
from kirkit.features.deletion import service
from kirkit.features.deletion.schemas import BusinessDeletion

router = APIRouter(tags=["business"])


@router.post("/business/deletion", status_code=204)
async def delete_business(
    runtime: CurrentRuntime, actor: CurrentActor, client_address: ClientAddress, body: BusinessDeletion
) -> None:
    """Delete every row and file of the business, also after its plan has ended."""
    await service.delete_business(runtime, actor, client_address, body)
