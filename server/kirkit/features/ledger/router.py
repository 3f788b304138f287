from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kirkit.features.common.dependencies import ReadSession, Write
from kirkit.features.ledger import queries, schemas, service
from kirkit.features.ledger.dependencies import ManagedBusiness

router = APIRouter(prefix="/ledger", tags=["ledger"])


@router.get("")
async def list_ledger(
    business: ManagedBusiness, session: ReadSession, query: Annotated[schemas.LedgerQuery, Query()]
) -> schemas.LedgerPage:
    return await queries.list_ledger(session, business, query, query.cursor, query.limit)


@router.get("/cash")
async def read_cash_summary(business: ManagedBusiness, session: ReadSession) -> schemas.CashSummary:
    return await queries.read_cash_summary(session, business)


@router.post("/handovers", status_code=204)
async def create_handover(context: Write, body: schemas.HandoverCreate) -> None:
    await service.create_handover(context, body)


@router.post("/movements", status_code=204)
async def create_cash_movement(context: Write, body: schemas.CashMovementCreate) -> None:
    await service.create_cash_movement(context, body)


@router.post("/{entry_id}/reversal", status_code=204)
async def reverse_ledger_entry(context: Write, entry_id: UUID, body: schemas.EntryReversalCreate) -> None:
    await service.reverse_entry(context, entry_id, body)
