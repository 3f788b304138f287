from enum import StrEnum


class LedgerKind(StrEnum):
    COLLECTION = "collection"
    REVERSAL = "reversal"
    REFUND = "refund"
    # The money of a rejected payment, and the opposite entry once accounting has resolved it.
    REJECTED_PAYMENT = "rejectedPayment"
    EXPENSE = "expense"
    HANDOVER = "handover"
    # A handover's shortage or surplus that was written off.
    DIFFERENCE = "difference"
    OPENING = "opening"
    ADVANCE = "advance"
    DEPOSIT = "deposit"
    WITHDRAWAL = "withdrawal"


# These mirror a payment row, so they are corrected through that payment.
PAYMENT_KINDS = {LedgerKind.COLLECTION, LedgerKind.REVERSAL, LedgerKind.REFUND, LedgerKind.REJECTED_PAYMENT}


class ExpenseCategory(StrEnum):
    FUEL = "fuel"
    VEHICLE = "vehicle"
    SUPPLIES = "supplies"
    MEALS = "meals"
    WAGES = "wages"
    RENT = "rent"
    UTILITIES = "utilities"
    OTHER = "other"


class Resolution(StrEnum):
    """What accounting did with a rejected payment."""

    APPLIED = "applied"
    RETURNED_BY_COLLECTOR = "returnedByCollector"
    RETURNED_BY_OFFICE = "returnedByOffice"
    VOIDED = "voided"
