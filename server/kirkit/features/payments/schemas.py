from uuid import UUID

from kirkit.core.schemas import Amount, Note, Schema, ShortText
from kirkit.domain.payments import PaymentMethod


class PaymentCreate(Schema):
    id: UUID
    order_id: UUID
    amount: Amount
    method: PaymentMethod
    card_ref: ShortText | None = None
    note: Note = ""


class DiscountCreate(Schema):
    id: UUID
    order_id: UUID
    amount: Amount
    note: Note = ""
