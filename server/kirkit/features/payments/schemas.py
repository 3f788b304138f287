from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from pydantic import model_validator

from kirkit.core.errors import ErrorCode
from kirkit.core.schemas import Amount, Money, Note, Schema, ShortText
from kirkit.domain.ledger import LedgerKind, Resolution
from kirkit.domain.payments import PaymentMethod
from kirkit.features.ledger.schemas import Reason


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


class PaymentReversalCreate(Schema):
    id: UUID
    # A reversal comes out of the account that received the payment. A refund is paid by the office.
    kind: Literal[LedgerKind.REVERSAL, LedgerKind.REFUND]
    amount: Amount
    # How a refund is paid. The payment's own method if omitted.
    method: PaymentMethod | None = None
    reason: Reason

    @model_validator(mode="after")
    def check_method(self) -> Self:
        if self.kind is LedgerKind.REVERSAL and self.method is not None:
            raise ValueError("method is only accepted for kind refund")
        return self


class RejectedPaymentResolve(Schema):
    id: UUID
    resolution: Resolution
    # The order that receives the payment.
    order_id: UUID | None = None
    note: Note = ""

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if (self.resolution is Resolution.APPLIED) != (self.order_id is not None):
            raise ValueError("orderId is required for resolution applied, and not accepted for the others")
        return self


class RejectedPayment(Schema):
    id: UUID
    amount: Money
    method: PaymentMethod
    card_ref: str | None
    note: str
    error_code: ErrorCode
    by_user_id: UUID
    at: datetime
    # These three are null when the server does not have the order.
    order_id: UUID | None
    order_number: int | None
    customer_name: str | None


class RejectedPaymentPage(Schema):
    items: list[RejectedPayment]
    next_cursor: str | None
