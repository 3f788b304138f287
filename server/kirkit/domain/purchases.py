import calendar
from datetime import datetime
from enum import StrEnum

MB_PER_GB = 1024


class PurchaseStatus(StrEnum):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"


def add_months(moment: datetime, month_count: int) -> datetime:
    """A day that the resulting month lacks becomes its last day."""
    year, month_index = divmod(moment.year * 12 + moment.month - 1 + month_count, 12)
    _, day_count = calendar.monthrange(year, month_index + 1)
    return moment.replace(year=year, month=month_index + 1, day=min(moment.day, day_count))
