"""The only code that writes ledger entries and balances."""

from dataclasses import asdict, dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid5

from sqlalchemy import select

from kirkit.core.errors import AlreadyExistsError
from kirkit.domain.ledger import LedgerKind
from kirkit.domain.money import ZERO
from kirkit.domain.payments import PaymentMethod
from kirkit.domain.permissions import Actor, Permission, has_permission
from kirkit.features.common.writes import WriteContext
from kirkit.models.ledger import LedgerBalance, LedgerEntry


@dataclass(frozen=True)
class Account:
    method: PaymentMethod
    user_id: UUID
    is_held: bool


def get_own_account(actor: Actor, method: PaymentMethod) -> Account:
    """Administrators and accounting work from the office's cash. Everyone else carries theirs until a handover."""
    is_held = method is PaymentMethod.CASH and not has_permission(actor, Permission.MANAGE_ACCOUNTS)
    return Account(method, actor.user_id, is_held)


def get_held_account(user_id: UUID) -> Account:
    return Account(PaymentMethod.CASH, user_id, is_held=True)


def get_entry_account(entry: LedgerEntry) -> Account:
    return Account(entry.method, entry.user_id, entry.is_held)


def build_entry(kind: LedgerKind, account: Account, amount: Decimal, **columns: Any) -> LedgerEntry:  # noqa: ANN401
    return LedgerEntry(kind=kind, amount=amount, **asdict(account), **columns)


async def get_or_create_balance(context: WriteContext, account: Account) -> LedgerBalance:
    balance = await context.session.scalar(select(LedgerBalance).filter_by(**asdict(account)))
    if balance is None:
        balance = LedgerBalance(
            **asdict(account), business_id=context.business.id, version=context.version, amount=ZERO
        )
        context.session.add(balance)
    return balance


async def post_entries(context: WriteContext, operation_id: UUID, *entries: LedgerEntry) -> None:
    """Store the entries of one operation, and add each to its account's balance."""
    for index, entry in enumerate(entries):
        balance = await get_or_create_balance(context, get_entry_account(entry))
        balance.amount += entry.amount
        balance.version = context.version
        entry.id = operation_id if index == 0 else uuid5(operation_id, str(index))
        entry.operation_id = operation_id
        entry.business_id = context.business.id
        entry.version = context.version
        entry.by_user_id = context.actor.user_id
        entry.at = entry.at or context.origin.occurred_at
        context.session.add(entry)


async def is_operation_posted(context: WriteContext, operation_id: UUID) -> bool:
    """True for a retried request, which must not post again."""
    entry = await context.session.get(LedgerEntry, operation_id)
    if entry is None:
        return False
    if (entry.business_id, entry.by_user_id) != (context.business.id, context.actor.user_id):
        raise AlreadyExistsError(LedgerEntry.__name__, operation_id)
    return True
