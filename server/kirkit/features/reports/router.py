from typing import Annotated

from fastapi import APIRouter, Query

from kirkit.core.spreadsheets import SpreadsheetResponse, build_spreadsheet_response
from kirkit.features.common.dependencies import ReadSession
from kirkit.features.ledger.dependencies import ManagedBusiness
from kirkit.features.reports import exports, figures, open_accounts, revenue, schemas

router = APIRouter(prefix="/reports", tags=["reports"])


@router.get("/revenue")
async def read_revenue_report(
    business: ManagedBusiness, session: ReadSession, query: Annotated[schemas.RevenueQuery, Query()]
) -> schemas.RevenueReport:
    return await revenue.build_revenue_report(session, business, query.period, query.date)


@router.get("/revenue/rows")
async def list_figure_rows(
    business: ManagedBusiness, session: ReadSession, query: Annotated[schemas.FigureQuery, Query()]
) -> schemas.FigurePage:
    return await figures.list_figure_rows(session, business, query, query.limit)


@router.get("/open-accounts")
async def list_open_accounts(
    business: ManagedBusiness, session: ReadSession, query: Annotated[schemas.OpenAccountQuery, Query()]
) -> schemas.OpenAccountPage:
    return await open_accounts.list_open_accounts(session, business, query.kind, query.cursor, query.limit)


@router.get("/revenue/export", response_class=SpreadsheetResponse)
async def export_revenue_report(
    business: ManagedBusiness, session: ReadSession, query: Annotated[schemas.RevenueExportQuery, Query()]
) -> SpreadsheetResponse:
    sheets = await exports.build_revenue_sheets(session, business, query)
    return await build_spreadsheet_response("revenue.xlsx", sheets, business.time_zone)


@router.get("/open-accounts/export", response_class=SpreadsheetResponse)
async def export_open_accounts(
    business: ManagedBusiness, session: ReadSession, query: Annotated[schemas.OpenAccountExportQuery, Query()]
) -> SpreadsheetResponse:
    sheet = await exports.build_open_accounts_sheet(session, business, query)
    return await build_spreadsheet_response("open-accounts.xlsx", [sheet], business.time_zone)


@router.get("/ledger/export", response_class=SpreadsheetResponse)
async def export_ledger(
    business: ManagedBusiness, session: ReadSession, query: Annotated[schemas.LedgerExportQuery, Query()]
) -> SpreadsheetResponse:
    sheet = await exports.build_ledger_sheet(session, business, query)
    return await build_spreadsheet_response("ledger.xlsx", [sheet], business.time_zone)
