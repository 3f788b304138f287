from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, true, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.cursors import decode_cursor, encode_cursor
from kirkit.core.errors import NotFoundError
from kirkit.core.schemas import Note, Schema
from kirkit.domain.permissions import Actor
from kirkit.domain.search import get_search_terms
from kirkit.features.common.collections import SyncedCollection
from kirkit.features.common.pagination import PageQuery
from kirkit.features.common.queries import build_row_select, fetch_rows, group_rows, sort_rows
from kirkit.features.common.scopes import build_customer_scope
from kirkit.features.customers import schemas
from kirkit.models.customer import Address, Customer

SELECT_CUSTOMERS = build_row_select(schemas.Customer, Customer.id)
SELECT_ADDRESSES = build_row_select(schemas.Address, Address.customer_id).order_by(Address.position, Address.id)


class CustomerCursor(Schema):
    """The sort key of the next page's first customer."""

    search_text: Note
    id: UUID


async def load_customers(session: AsyncSession, customer_ids: Sequence[UUID]) -> list[schemas.Customer]:
    """Return whole customers in the order of `customer_ids`, which the caller has checked against its scope."""
    rows = sort_rows(await fetch_rows(session, SELECT_CUSTOMERS, customer_ids), customer_ids)
    addresses = group_rows(await fetch_rows(session, SELECT_ADDRESSES, customer_ids), "customer_id")
    return [schemas.Customer(**row, addresses=addresses[row["id"]]) for row in rows]


CUSTOMERS = SyncedCollection("customers", Customer, load_customers, build_customer_scope)


def build_term_condition(term: str) -> ColumnElement[bool]:
    """One or two letters match only at the start of a word, where the trigram index can find them."""
    if term.isalpha() and len(term) < 3:
        return Customer.search_text.startswith(term) | Customer.search_text.contains(f" {term}")
    return Customer.search_text.contains(term, autoescape=True)


def build_search_condition(query: str) -> ColumnElement[bool]:
    return and_(true(), *map(build_term_condition, get_search_terms(query)))


async def read_customer(session: AsyncSession, actor: Actor, customer_id: UUID) -> schemas.Customer:
    if not await session.scalar(select(Customer.id).where(build_customer_scope(actor), Customer.id == customer_id)):
        raise NotFoundError("Customer", customer_id)
    return (await load_customers(session, [customer_id]))[0]


async def list_customers(session: AsyncSession, actor: Actor, page: PageQuery) -> schemas.CustomerPage:
    """Return customers by name, without those that were merged or erased."""
    statement = (
        select(Customer.search_text, Customer.id)
        .where(build_customer_scope(actor), build_search_condition(page.query))
        .where(Customer.merged_into_id.is_(None), Customer.erased_at.is_(None))
        .order_by(Customer.search_text, Customer.id)
    )
    if page.cursor:
        cursor = decode_cursor(CustomerCursor, page.cursor)
        statement = statement.where(tuple_(Customer.search_text, Customer.id) >= (cursor.search_text, cursor.id))
    keys = (await session.execute(statement.limit(page.limit + 1))).all()
    return schemas.CustomerPage(
        items=await load_customers(session, [key.id for key in keys[: page.limit]]),
        next_cursor=encode_cursor(CustomerCursor.model_validate(keys[-1])) if len(keys) > page.limit else None,
    )
