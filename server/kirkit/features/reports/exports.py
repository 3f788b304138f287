from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.errors import ApplicationError, ErrorCode
from kirkit.core.spreadsheets import Cell, Sheet
from kirkit.features.ledger.queries import list_ledger
from kirkit.features.ledger.schemas import LedgerRow
from kirkit.features.reports import schemas
from kirkit.features.reports.figures import list_figure_rows
from kirkit.features.reports.open_accounts import list_open_accounts
from kirkit.features.reports.revenue import build_revenue_report
from kirkit.features.reports.texts import Texts, get_texts
from kirkit.models.business import Business

MAX_ROW_COUNT = 50_000

LEDGER_HEADERS = "date kind category method person order customer amount balance expected difference note"
ACCOUNT_HEADERS = "customer phone balance delivered inProgress refundDue owedSince"
FIGURE_HEADERS = "date order customer module category method person amount note"
SUMMARY_FIELDS = {
    "startDate": "start_date",
    "endDate": "end_date",
    "collected": "collected_amount",
    "billed": "billed_amount",
    "discounts": "discount_amount",
    "expenses": "expense_amount",
    "area": "area_m2",
}


def require_single_page(next_cursor: str | None) -> None:
    if next_cursor is not None:
        raise ApplicationError(ErrorCode.EXPORT_TOO_LARGE, f"An export holds at most {MAX_ROW_COUNT} rows", 422)


def build_sheet(texts: Texts, name_key: str, header_keys: str, rows: list[list[Cell]]) -> Sheet:
    return Sheet(texts[name_key], [texts[key] for key in header_keys.split()], rows)


def build_ledger_cells(texts: Texts, row: LedgerRow) -> list[Cell]:
    kind = f"{texts[row.kind]} ({texts['correction']})" if row.reversed_entry_id else texts[row.kind]
    difference = None if row.expected_amount is None else -row.amount - row.expected_amount
    return [
        *(row.at, kind, texts[row.category], texts[row.method], row.user_name, row.order_number, row.customer_name),
        *(row.amount, row.balance, row.expected_amount, difference, row.note),
    ]


async def build_ledger_sheet(session: AsyncSession, business: Business, query: schemas.LedgerExportQuery) -> Sheet:
    texts = get_texts(query.language or business.language)
    page = await list_ledger(session, business, query, None, MAX_ROW_COUNT)
    require_single_page(page.next_cursor)
    opening_row: list[Cell] = [query.start_date, texts["openingBalance"], *[None] * 6, page.opening_balance]
    rows = [opening_row, *(build_ledger_cells(texts, row) for row in reversed(page.items))]
    return build_sheet(texts, "ledger", LEDGER_HEADERS, rows)


async def build_open_accounts_sheet(
    session: AsyncSession, business: Business, query: schemas.OpenAccountExportQuery
) -> Sheet:
    page = await list_open_accounts(session, business, query.kind, None, MAX_ROW_COUNT)
    require_single_page(page.next_cursor)
    rows: list[list[Cell]] = [
        [
            *(account.name, account.phone, account.balance, account.delivered_amount, account.in_progress_amount),
            *(account.refund_due_amount, account.owed_since),
        ]
        for account in page.items
    ]
    return build_sheet(get_texts(query.language or business.language), "openAccounts", ACCOUNT_HEADERS, rows)


def build_summary_sheet(texts: Texts, report: schemas.RevenueReport) -> Sheet:
    rows: list[list[Cell]] = [
        [texts[key], getattr(report, field), getattr(report.previous, field)] for key, field in SUMMARY_FIELDS.items()
    ]
    rows.append([texts["outstanding"], report.outstanding_amount])
    for method_total in report.methods:
        rows.append([f"{texts['collected']}: {texts[method_total.method]}", method_total.collected_amount])
    for module_total in report.modules:
        rows.append([f"{texts['collected']}: {texts[module_total.module]}", module_total.collected_amount])
        rows.append([f"{texts['billed']}: {texts[module_total.module]}", module_total.billed_amount])
    return build_sheet(texts, "summary", "summary period previousPeriod", rows)


def build_figure_cells(texts: Texts, row: schemas.FigureRow) -> list[Cell]:
    return [
        *(row.at, row.order_number, row.customer_name, texts[row.module], texts[row.category], texts[row.method]),
        *(row.user_name, row.amount, row.note),
    ]


async def build_revenue_sheets(
    session: AsyncSession, business: Business, query: schemas.RevenueExportQuery
) -> list[Sheet]:
    """Return the summary, the chart's buckets, and the rows behind each figure."""
    texts = get_texts(query.language or business.language)
    report = await build_revenue_report(session, business, query.period, query.date)
    bucket_rows: list[list[Cell]] = [[bucket.date, bucket.hour, bucket.collected_amount] for bucket in report.buckets]
    sheets = [build_summary_sheet(texts, report), build_sheet(texts, "breakdown", "date hour collected", bucket_rows)]
    for figure in schemas.Figure:
        figure_query = schemas.FigureQuery(figure=figure, start_date=report.start_date, end_date=report.end_date)
        page = await list_figure_rows(session, business, figure_query, MAX_ROW_COUNT)
        require_single_page(page.next_cursor)
        rows = [build_figure_cells(texts, row) for row in reversed(page.items)]
        sheets.append(build_sheet(texts, figure, FIGURE_HEADERS, rows))
    return sheets
