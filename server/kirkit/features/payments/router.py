from uuid import UUID

from fastapi import APIRouter

from kirkit.features.common.dependencies import ReadSession, Write
from kirkit.features.ledger.dependencies import ManagedBusiness
from kirkit.features.payments import rejections, reversals, schemas

router = APIRouter(tags=["payments"])


@router.post("/payments/{payment_id}/reversals", status_code=204)
async def reverse_payment(context: Write, payment_id: UUID, body: schemas.PaymentReversalCreate) -> None:
    await reversals.reverse_payment(context, payment_id, body)


@router.get("/rejected-payments")
async def list_rejected_payments(business: ManagedBusiness, session: ReadSession) -> schemas.RejectedPaymentPage:
    items = await rejections.list_rejected_payments(session, business)
    return schemas.RejectedPaymentPage(items=items, next_cursor=None)


@router.post("/rejected-payments/{payment_id}/resolution", status_code=204)
async def resolve_rejected_payment(context: Write, payment_id: UUID, body: schemas.RejectedPaymentResolve) -> None:
    await rejections.resolve_rejected_payment(context, payment_id, body)
