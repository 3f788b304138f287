from collections import defaultdict
from datetime import date, datetime, time
from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.clock import get_local_date, get_now
from kirkit.domain.money import ZERO
from kirkit.domain.payments import PaymentMethod
from kirkit.domain.periods import ONE_DAY, DateRange, Period, TimeRange, get_comparable_range, get_period_dates
from kirkit.domain.pricing import OrderModule
from kirkit.features.reports import schemas
from kirkit.features.reports.figures import FIGURE_ROWS, build_local_time, build_range_condition, sum_rows
from kirkit.features.reports.open_accounts import sum_open_accounts
from kirkit.features.reports.schemas import DebtKind, Figure
from kirkit.models.business import Business

HOURS_PER_DAY = 24
PAYMENTS = FIGURE_ROWS[Figure.COLLECTED]
BILLED_ORDERS = FIGURE_ROWS[Figure.BILLED]


async def sum_figure(session: AsyncSession, business: Business, figure: Figure, time_range: TimeRange) -> Decimal:
    rows = FIGURE_ROWS[figure]
    return await sum_rows(session, rows, build_range_condition(rows, business.id, time_range))


async def split_figure(
    session: AsyncSession, business: Business, figure: Figure, dates: DateRange, key: ColumnElement[Any]
) -> defaultdict[Any, Decimal]:
    """Return the figure's total for each value of `key`."""
    rows = FIGURE_ROWS[figure]
    condition = build_range_condition(rows, business.id, dates.get_time_range(business.time_zone))
    result = await session.execute(select(key, func.sum(rows.c.amount)).where(condition).group_by(key))
    return defaultdict(lambda: ZERO, result.all())


async def calculate_totals(session: AsyncSession, business: Business, dates: DateRange) -> schemas.RevenueTotals:
    time_range = dates.get_time_range(business.time_zone)
    totals = {figure: await sum_figure(session, business, figure, time_range) for figure in Figure}
    return schemas.RevenueTotals(
        start_date=dates.start_date,
        end_date=dates.end_date,
        collected_amount=totals[Figure.COLLECTED],
        billed_amount=totals[Figure.BILLED],
        discount_amount=totals[Figure.DISCOUNTS],
        expense_amount=totals[Figure.EXPENSES],
        area_m2=totals[Figure.AREA],
    )


async def list_buckets(
    session: AsyncSession, business: Business, period: Period, dates: DateRange
) -> list[schemas.RevenueBucket]:
    """Return one bucket for each hour of a day, or for each day of a longer period."""
    is_hourly = period is Period.DAY
    bucket_start = func.date_trunc("hour" if is_hourly else "day", build_local_time(PAYMENTS, business))
    amounts = await split_figure(session, business, Figure.COLLECTED, dates, bucket_start.label("bucket_start"))
    return [
        schemas.RevenueBucket(date=day, hour=hour, collected_amount=amounts[datetime.combine(day, time(hour or 0))])
        for day in dates.list_dates()
        for hour in (range(HOURS_PER_DAY) if is_hourly else [None])
    ]


async def list_module_totals(session: AsyncSession, business: Business, dates: DateRange) -> list[schemas.ModuleTotal]:
    collected = await split_figure(session, business, Figure.COLLECTED, dates, PAYMENTS.c.module)
    billed = await split_figure(session, business, Figure.BILLED, dates, BILLED_ORDERS.c.module)
    return [
        schemas.ModuleTotal(module=module, collected_amount=collected[module], billed_amount=billed[module])
        for module in OrderModule
    ]


async def build_revenue_report(
    session: AsyncSession, business: Business, period: Period, day: date | None
) -> schemas.RevenueReport:
    now = get_now()
    dates = get_period_dates(period, day or get_local_date(now, business.time_zone))
    previous_dates = get_period_dates(period, dates.start_date - ONE_DAY)
    comparable_range = get_comparable_range(
        dates.get_time_range(business.time_zone), previous_dates.get_time_range(business.time_zone), now
    )
    method_amounts = await split_figure(session, business, Figure.COLLECTED, dates, PAYMENTS.c.method)
    return schemas.RevenueReport(
        **dict(await calculate_totals(session, business, dates)),
        period=period,
        outstanding_amount=(await sum_open_accounts(session, business))[DebtKind.ALL],
        buckets=await list_buckets(session, business, period, dates),
        methods=[
            schemas.MethodTotal(method=method, collected_amount=method_amounts[method]) for method in PaymentMethod
        ],
        modules=await list_module_totals(session, business, dates),
        previous=await calculate_totals(session, business, previous_dates),
        comparable_collected_amount=await sum_figure(session, business, Figure.COLLECTED, comparable_range),
    )
