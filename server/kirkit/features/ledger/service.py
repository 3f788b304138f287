from uuid import UUID

from sqlalchemy import select

from kirkit.core.errors import ApplicationError, ErrorCode, InvalidDataError
from kirkit.domain.ledger import PAYMENT_KINDS, LedgerKind
from kirkit.domain.payments import PaymentMethod
from kirkit.domain.permissions import Permission, require_permission
from kirkit.features.common.queries import get_record, require_unused_ids
from kirkit.features.common.writes import WriteContext
from kirkit.features.ledger.postings import (
    build_entry,
    get_entry_account,
    get_held_account,
    get_or_create_balance,
    get_own_account,
    is_operation_posted,
    post_entries,
)
from kirkit.features.ledger.schemas import CashMovementCreate, EntryReversalCreate, ExpenseCreate, HandoverCreate
from kirkit.models.ledger import LedgerEntry
from kirkit.models.user import User


async def create_expense(context: WriteContext, payload: ExpenseCreate) -> None:
    require_permission(context.actor, Permission.RECORD_EXPENSE)
    await require_unused_ids(context.session, LedgerEntry, payload.id)
    account = get_own_account(context.actor, payload.method)
    entry = build_entry(LedgerKind.EXPENSE, account, -payload.amount, category=payload.category, note=payload.note)
    await post_entries(context, payload.id, entry)


async def post_handover(context: WriteContext, handover: HandoverCreate) -> None:
    held_account = get_held_account(handover.user_id)
    expected, counted = handover.expected_amount, handover.counted_amount
    entries = [
        build_entry(LedgerKind.HANDOVER, held_account, -counted, expected_amount=expected, note=handover.note),
        build_entry(LedgerKind.HANDOVER, get_own_account(context.actor, PaymentMethod.CASH), counted),
    ]
    if handover.writes_off_difference and counted != expected:
        entries.append(build_entry(LedgerKind.DIFFERENCE, held_account, counted - expected, note=handover.note))
    await post_entries(context, handover.id, *entries)
    (await get_or_create_balance(context, held_account)).last_handover_at = context.origin.occurred_at


async def create_handover(context: WriteContext, handover: HandoverCreate) -> None:
    require_permission(context.actor, Permission.MANAGE_ACCOUNTS)
    if await is_operation_posted(context, handover.id):
        return
    user = await get_record(context.session, context.actor, User, handover.user_id)
    balance = await get_or_create_balance(context, get_held_account(user.id))
    if balance.amount != handover.expected_amount:
        message = f"User {user.id} holds {balance.amount}, not expectedAmount {handover.expected_amount}"
        raise ApplicationError(ErrorCode.CASH_CHANGED, message)
    await post_handover(context, handover)


async def create_cash_movement(context: WriteContext, movement: CashMovementCreate) -> None:
    """Every kind but opening cash moves money between two accounts, so the business's total stays the same."""
    require_permission(context.actor, Permission.MANAGE_ACCOUNTS)
    if await is_operation_posted(context, movement.id):
        return
    amount = movement.amount
    office = get_own_account(context.actor, PaymentMethod.CASH)
    bank = get_own_account(context.actor, PaymentMethod.TRANSFER)
    if movement.user_id is not None:
        recipient = await get_record(context.session, context.actor, User, movement.user_id)
        changes = [(office, -amount), (get_held_account(recipient.id), amount)]
    elif movement.kind is LedgerKind.DEPOSIT:
        changes = [(office, -amount), (bank, amount)]
    elif movement.kind is LedgerKind.WITHDRAWAL:
        changes = [(bank, -amount), (office, amount)]
    else:
        changes = [(office, amount)]
    entries = [build_entry(movement.kind, account, change, note=movement.note) for account, change in changes]
    await post_entries(context, movement.id, *entries)


async def reverse_entry(context: WriteContext, entry_id: UUID, reversal: EntryReversalCreate) -> None:
    """Post the opposite of each entry of the operation that `entry_id` belongs to."""
    require_permission(context.actor, Permission.MANAGE_ACCOUNTS)
    if await is_operation_posted(context, reversal.id):
        return
    entry = await get_record(context.session, context.actor, LedgerEntry, entry_id)
    if entry.kind in PAYMENT_KINDS or entry.reversed_entry_id is not None:
        raise InvalidDataError(f"Entry {entry_id} belongs to a payment or is a reversal, so it cannot be reversed")
    if await context.session.scalar(select(LedgerEntry.id).where(LedgerEntry.reversed_entry_id == entry_id)):
        raise ApplicationError(ErrorCode.ALREADY_RESOLVED, f"Entry {entry_id} is already reversed")
    originals = await context.session.scalars(
        select(LedgerEntry).where(LedgerEntry.operation_id == entry.operation_id).order_by(LedgerEntry.sequence_number)
    )
    opposites = [
        build_entry(
            original.kind,
            get_entry_account(original),
            -original.amount,
            category=original.category,
            reversed_entry_id=original.id,
            note=reversal.reason,
        )
        for original in originals
    ]
    await post_entries(context, reversal.id, *opposites)
