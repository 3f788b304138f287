from calendar import monthrange
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from enum import StrEnum
from zoneinfo import ZoneInfo

ONE_DAY = timedelta(days=1)


class Period(StrEnum):
    DAY = "day"
    WEEK = "week"
    MONTH = "month"


@dataclass(frozen=True)
class TimeRange:
    start: datetime
    # Exclusive.
    end: datetime


def get_start_of_day(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, time(), ZoneInfo(time_zone)).astimezone(UTC)


@dataclass(frozen=True)
class DateRange:
    start_date: date
    # Inclusive.
    end_date: date

    def list_dates(self) -> list[date]:
        return [self.start_date + offset * ONE_DAY for offset in range((self.end_date - self.start_date).days + 1)]

    def get_time_range(self, time_zone: str) -> TimeRange:
        return TimeRange(
            get_start_of_day(self.start_date, time_zone), get_start_of_day(self.end_date + ONE_DAY, time_zone)
        )


def get_period_dates(period: Period, day: date) -> DateRange:
    """Return the day, the week from Monday or the month that contains `day`."""
    if period is Period.MONTH:
        return DateRange(day.replace(day=1), day.replace(day=monthrange(day.year, day.month)[1]))
    if period is Period.WEEK:
        monday = day - day.weekday() * ONE_DAY
        return DateRange(monday, monday + 6 * ONE_DAY)
    return DateRange(day, day)


def get_comparable_range(current: TimeRange, previous: TimeRange, now: datetime) -> TimeRange:
    """While `current` is running, return the equally long first part of `previous`; otherwise all of it."""
    if not current.start <= now < current.end:
        return previous
    return TimeRange(previous.start, min(previous.start + (now - current.start), previous.end))
