from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from kirkit.core.schemas import Schema
from kirkit.features.common.dependencies import ReadSession
from kirkit.models.business import Business

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"]


@router.get("/health")
async def check_health(session: ReadSession) -> Health:
    """Answers 200 when the database is reachable and has its tables."""
    await session.execute(select(Business.id).limit(1))
    return Health(status="ok")
