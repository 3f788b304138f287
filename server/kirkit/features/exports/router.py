import asyncio
from typing import Annotated

from fastapi import APIRouter, Query

from kirkit.core.schemas import Schema
from kirkit.core.spreadsheets import SpreadsheetResponse, build_spreadsheet_response
from kirkit.domain.languages import Language
from kirkit.domain.permissions import Permission, require_permission
from kirkit.features.common.dependencies import CurrentActor, ReadSession
from kirkit.features.exports.sheets import iterate_sheets
from kirkit.features.exports.statements import build_statements
from kirkit.features.exports.texts import get_texts
from kirkit.models.business import Business

router = APIRouter(tags=["business"])


class BusinessExportQuery(Schema):
    language: Language | None = None
    is_customers_only: bool = False


@router.get("/business/export", response_class=SpreadsheetResponse)
async def export_business(
    actor: CurrentActor, session: ReadSession, query: Annotated[BusinessExportQuery, Query()]
) -> SpreadsheetResponse:
    """Every sheet comes from one snapshot. Works after the trial has ended too."""
    require_permission(actor, Permission.MANAGE_BUSINESS)
    business = await session.get_one(Business, actor.business_id)
    statements = build_statements(business.id, query.is_customers_only)
    texts = get_texts(query.language or business.language)
    sheets = iterate_sheets(asyncio.get_running_loop(), session, statements, texts)
    return await build_spreadsheet_response("kirkit.xlsx", sheets, business.time_zone)
