from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kirkit.features.common.dependencies import CurrentActor, ReadSession
from kirkit.features.common.pagination import PageQuery
from kirkit.features.customers import queries
from kirkit.features.customers.schemas import Customer, CustomerPage

router = APIRouter(prefix="/customers", tags=["customers"])


@router.get("")
async def list_customers(
    actor: CurrentActor, session: ReadSession, page: Annotated[PageQuery, Query()]
) -> CustomerPage:
    return await queries.list_customers(session, actor, page)


@router.get("/{customer_id}")
async def get_customer(actor: CurrentActor, session: ReadSession, customer_id: UUID) -> Customer:
    return await queries.read_customer(session, actor, customer_id)
