from uuid import UUID

from sqlalchemy import func, select

from kirkit.core.errors import ApplicationError, ErrorCode
from kirkit.domain.ledger import LedgerKind
from kirkit.domain.money import ZERO
from kirkit.domain.permissions import Permission, require_permission
from kirkit.features.common.queries import get_record
from kirkit.features.common.writes import WriteContext
from kirkit.features.ledger.postings import get_entry_account, get_own_account, is_operation_posted, post_entries
from kirkit.features.orders.aggregate import get_writable_order
from kirkit.features.payments.schemas import PaymentReversalCreate
from kirkit.features.payments.service import add_payment, build_payment_entry
from kirkit.models.ledger import LedgerEntry
from kirkit.models.payment import Payment


async def reverse_payment(context: WriteContext, payment_id: UUID, reversal: PaymentReversalCreate) -> None:
    """Add a negative payment of at most what earlier reversals have left of `payment_id`."""
    require_permission(context.actor, Permission.MANAGE_ACCOUNTS)
    if await is_operation_posted(context, reversal.id):
        return
    original = await get_record(context.session, context.actor, Payment, payment_id)
    reversed_total = await context.session.scalar(
        select(func.sum(Payment.amount)).where(Payment.reversed_payment_id == payment_id)
    )
    remaining_amount = original.amount + (reversed_total or ZERO)
    if reversal.amount > remaining_amount:
        message = f"Amount {reversal.amount} exceeds the {remaining_amount} that is left of payment {payment_id}"
        raise ApplicationError(ErrorCode.AMOUNT_EXCEEDS_PAYMENT, message)
    if reversal.kind is LedgerKind.REFUND:
        account = get_own_account(context.actor, reversal.method or original.method)
    else:
        account = get_entry_account(await context.session.get_one(LedgerEntry, payment_id))
    payment = Payment(
        id=reversal.id,
        amount=-reversal.amount,
        method=account.method,
        note=reversal.reason,
        reversed_payment_id=payment_id,
        by_user_id=context.actor.user_id,
        at=context.origin.occurred_at,
    )
    await add_payment(context, await get_writable_order(context, original.order_id), payment)
    await post_entries(context, payment.id, build_payment_entry(reversal.kind, account, payment))
