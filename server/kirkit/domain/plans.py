from datetime import datetime, timedelta
from enum import StrEnum

TRIAL_DURATION = timedelta(days=14)
SYNC_GRACE_PERIOD = timedelta(days=7)
ORDER_STORAGE_ALLOWANCE_MB = 50
ORDER_SMS_ALLOWANCE = 2


class Plan(StrEnum):
    TRIAL = "trial"
    ACTIVE = "active"
    EXPIRED = "expired"


def get_plan(trial_ends_at: datetime, plan_ends_at: datetime | None, now: datetime) -> Plan:
    if plan_ends_at is not None and now < plan_ends_at:
        return Plan.ACTIVE
    return Plan.TRIAL if now < trial_ends_at else Plan.EXPIRED


def is_write_accepted(expires_at: datetime, occurred_at: datetime, now: datetime) -> bool:
    """Work done before `expires_at` is accepted until the grace period ends."""
    return occurred_at < expires_at and now < expires_at + SYNC_GRACE_PERIOD
