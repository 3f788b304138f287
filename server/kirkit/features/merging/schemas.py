from uuid import UUID

from kirkit.core.schemas import Schema
from kirkit.features.customers.schemas import Customer


class CustomerMerge(Schema):
    duplicate_id: UUID


class DuplicateGroup(Schema):
    phone: str
    # Oldest first.
    customers: list[Customer]


class DuplicateGroupPage(Schema):
    items: list[DuplicateGroup]
    next_cursor: str | None
