from uuid import UUID

from fastapi import APIRouter

from kirkit.features.common.dependencies import CurrentActor, ReadSession, Write
from kirkit.features.merging import service
from kirkit.features.merging.schemas import CustomerMerge, DuplicateGroupPage

router = APIRouter(tags=["customers"])


@router.get("/customer-duplicates")
async def list_duplicate_groups(actor: CurrentActor, session: ReadSession) -> DuplicateGroupPage:
    return DuplicateGroupPage(items=await service.list_duplicate_groups(session, actor), next_cursor=None)


@router.post("/customers/{customer_id}/merge", status_code=204)
async def merge_customers(context: Write, customer_id: UUID, body: CustomerMerge) -> None:
    await service.merge_customers(context, customer_id, body.duplicate_id)
