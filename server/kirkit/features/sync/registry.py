"""Where a feature registers its mutation types and the collections that devices pull."""

from typing import Any
from uuid import UUID

from pydantic import BaseModel, create_model

from kirkit.core.schemas import Schema
from kirkit.features.auth.schemas import User
from kirkit.features.auth.service import USERS
from kirkit.features.business.schemas import Business
from kirkit.features.common.writes import MutationHandlers
from kirkit.features.customers.mutations import CUSTOMER_MUTATIONS
from kirkit.features.customers.queries import CUSTOMERS
from kirkit.features.customers.schemas import Customer
from kirkit.features.ledger.collections import CASH_BALANCES, LEDGER_ENTRIES
from kirkit.features.ledger.mutations import LEDGER_MUTATIONS
from kirkit.features.ledger.schemas import CashBalance, LedgerEntry
from kirkit.features.messaging.notifications import NOTIFICATIONS
from kirkit.features.messaging.schemas import Notification
from kirkit.features.orders.collections import ORDERS, REMOVED_ORDERS
from kirkit.features.orders.mutations import ORDER_MUTATIONS
from kirkit.features.orders.records import Order
from kirkit.features.payments.mutations import PAYMENT_MUTATIONS
from kirkit.features.price_list.schemas import PriceItem
from kirkit.features.price_list.service import PRICE_ITEMS
from kirkit.features.printing.schemas import Logo, Template
from kirkit.features.printing.service import LOGOS, TEMPLATES
from kirkit.features.routes.collections import ROUTES
from kirkit.features.routes.mutations import ROUTE_MUTATIONS
from kirkit.features.routes.schemas import Route

MUTATION_HANDLERS: MutationHandlers = {
    **CUSTOMER_MUTATIONS,
    **ORDER_MUTATIONS,
    **PAYMENT_MUTATIONS,
    **LEDGER_MUTATIONS,
    # After ORDER_MUTATIONS, two of whose handlers it extends.
    **ROUTE_MUTATIONS,
}

# In the order of a pull: small collections first, so that the first page makes the app usable.
SYNCED_COLLECTIONS = [
    USERS,
    PRICE_ITEMS,
    TEMPLATES,
    LOGOS,
    ROUTES,
    CASH_BALANCES,
    LEDGER_ENTRIES,
    REMOVED_ORDERS,
    ORDERS,
    CUSTOMERS,
    NOTIFICATIONS,
]


class ChangePage(Schema):
    business: Business
    users: list[User]
    price_items: list[PriceItem]
    templates: list[Template]
    logos: list[Logo]
    customers: list[Customer]
    orders: list[Order]
    routes: list[Route]
    notifications: list[Notification]
    cash_balances: list[CashBalance]
    ledger_entries: list[LedgerEntry]
    removed_order_ids: list[UUID]
    removed_customer_ids: list[UUID]
    is_reset: bool
    cursor: str
    has_more: bool


def build_payloads_schema() -> type[BaseModel]:
    """Return a model from mutation type to payload schema, for the OpenAPI document."""
    fields: dict[str, Any] = {name: handler.payload_schema for name, handler in MUTATION_HANDLERS.items()}
    return create_model("MutationPayloads", **fields)
