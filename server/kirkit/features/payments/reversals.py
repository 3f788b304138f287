from uuid import UUID

from sqlalchemy import select

from kirkit.core.errors import ApplicationError, ErrorCode
from kirkit.domain.ledger import LedgerKind
from kirkit.domain.permissions import Permission, require_permission
from kirkit.features.common.queries import get_record, require_unused_ids
from kirkit.features.common.writes import WriteContext
from kirkit.features.ledger.postings import Account, get_entry_account, get_own_account, post_entries
from kirkit.features.orders.aggregate import get_writable_order
from kirkit.features.payments.schemas import PaymentReversalCreate
from kirkit.features.payments.service import add_payment, build_payment_entry
from kirkit.models.ledger import LedgerEntry
from kirkit.models.payment import Payment


async def find_debited_account(
    context: WriteContext, original: Payment, reversal: PaymentReversalCreate
) -> Account | None:
    """Return None for the reversal of an imported payment, which no account received."""
    if reversal.kind is LedgerKind.REFUND:
        return get_own_account(context.actor, reversal.method or original.method)
    if original.is_opening_balance:
        return None
    return get_entry_account(await context.session.get_one(LedgerEntry, original.id))


async def reverse_payment(context: WriteContext, payment_id: UUID, reversal: PaymentReversalCreate) -> None:
    """Add a negative payment of at most what earlier reversals have left of `payment_id`."""
    require_permission(context.actor, Permission.MANAGE_ACCOUNTS)
    original = await get_record(context.session, context.actor, Payment, payment_id)
    result = await context.session.execute(select(Payment.id, Payment.amount).filter_by(reversed_payment_id=payment_id))
    reversed_amounts = {row.id: row.amount for row in result}
    # A retried request.
    if reversal.id in reversed_amounts:
        return
    await require_unused_ids(context.session, Payment, reversal.id)
    await require_unused_ids(context.session, LedgerEntry, reversal.id)
    remaining_amount = original.amount + sum(reversed_amounts.values())
    if reversal.amount > remaining_amount:
        message = f"Amount {reversal.amount} exceeds the {remaining_amount} that is left of payment {payment_id}"
        raise ApplicationError(ErrorCode.AMOUNT_EXCEEDS_PAYMENT, message)
    account = await find_debited_account(context, original, reversal)
    payment = Payment(
        id=reversal.id,
        amount=-reversal.amount,
        method=reversal.method or original.method,
        note=reversal.reason,
        reversed_payment_id=payment_id,
        is_opening_balance=account is None,
        by_user_id=context.actor.user_id,
        at=context.origin.occurred_at,
    )
    await add_payment(context, await get_writable_order(context, original.order_id), payment)
    if account is not None:
        await post_entries(context, payment.id, build_payment_entry(reversal.kind, account, payment))
