"""A device gets its user's own entries and cash, so that a driver sees them offline. No role syncs anyone else's."""

from datetime import timedelta

from kirkit.core.clock import get_now
from kirkit.features.common.collections import SyncedCollection, build_flat_loader
from kirkit.features.ledger import schemas
from kirkit.models.ledger import LedgerBalance, LedgerEntry

RECENT_PERIOD = timedelta(days=14)

LEDGER_ENTRIES = SyncedCollection(
    "ledger_entries",
    LedgerEntry,
    build_flat_loader(schemas.LedgerEntry, LedgerEntry),
    lambda actor: LedgerEntry.user_id == actor.user_id,
    lambda: [LedgerEntry.at >= get_now() - RECENT_PERIOD],
)

CASH_BALANCES = SyncedCollection(
    "cash_balances",
    LedgerBalance,
    build_flat_loader(schemas.CashBalance, LedgerBalance),
    lambda actor: (LedgerBalance.user_id == actor.user_id) & LedgerBalance.is_held,
)
