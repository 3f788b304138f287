"""Fixed-window counters in PostgreSQL, so that a limit holds across API processes and restarts."""

import ipaddress
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert

from kirkit.core.clock import get_now
from kirkit.core.errors import ApplicationError, ErrorCode
from kirkit.features.auth.codes import calculate_keyed_hash
from kirkit.features.common.runtime import Runtime
from kirkit.models.credentials import RateLimitCounter

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta = timedelta(minutes=15)


# The first limit is the lowest, so that guesses from one address do not lock the account's owner out elsewhere.
FAILURES_BY_ACCOUNT_AND_ADDRESS = RateLimit("failures per account and client address", 10)
FAILURES_BY_ACCOUNT = RateLimit("failures per account", 50)
FAILURES_BY_ADDRESS = RateLimit("failures per client address", 200)
RESETS_BY_EMAIL = RateLimit("password resets per email", 5, timedelta(hours=1))
RESETS_BY_ADDRESS = RateLimit("password resets per client address", 60, timedelta(hours=1))
INVITATIONS_BY_BUSINESS = RateLimit("invitations per business", 50, timedelta(days=1))

# A limit, and the value that it is counted for.
Counter = tuple[RateLimit, str]


async def get_client_address(request: Request) -> str:
    """Uvicorn takes the address from X-Forwarded-For when the proxy is in FORWARDED_ALLOW_IPS."""
    host = request.client.host if request.client else ""
    try:
        address = ipaddress.IPv6Address(host)
    except ipaddress.AddressValueError:
        return host
    return str(address.ipv4_mapped or ipaddress.IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))


ClientAddress = Annotated[str, Depends(get_client_address)]


def build_counter_key(runtime: Runtime, limit: RateLimit, value: str) -> str:
    return calculate_keyed_hash(runtime.settings, limit.name, value).hex()


async def count_attempt(runtime: Runtime, counters: Sequence[Counter]) -> None:
    """Add one to each counter, or raise and add to none if one of them is at its limit."""
    now = get_now()
    is_expired = RateLimitCounter.expires_at <= now
    async with runtime.database.open_transaction() as session:
        for limit, value in counters:
            statement = insert(RateLimitCounter).values(
                key=build_counter_key(runtime, limit, value), attempt_count=1, expires_at=now + limit.window
            )
            changes = {
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, now + limit.window), else_=RateLimitCounter.expires_at),
            }
            upsert = statement.on_conflict_do_update(index_elements=["key"], set_=changes)
            counter = (await session.scalars(upsert.returning(RateLimitCounter))).one()
            if counter.attempt_count > limit.max_attempt_count:
                message = (
                    f"The limit of {limit.max_attempt_count} {limit.name} is reached"
                    f" until {counter.expires_at:%Y-%m-%d %H:%M} UTC"
                )
                raise ApplicationError(ErrorCode.TOO_MANY_ATTEMPTS, message, 429)


@asynccontextmanager
async def limit_failures(runtime: Runtime, account: str, client_address: str) -> AsyncIterator[None]:
    """Guard a block that checks a password or code. Only a block that raises counts against the limits."""
    counters = [
        (FAILURES_BY_ACCOUNT_AND_ADDRESS, f"{account} {client_address}"),
        (FAILURES_BY_ACCOUNT, account),
        (FAILURES_BY_ADDRESS, client_address),
    ]
    # Counted first and taken back after a success, so that concurrent guesses cannot pass the limit together.
    await count_attempt(runtime, counters)
    yield
    async with runtime.database.open_transaction() as session:
        for limit, value in counters:
            await session.execute(
                update(RateLimitCounter)
                .where(RateLimitCounter.key == build_counter_key(runtime, limit, value))
                .values(attempt_count=RateLimitCounter.attempt_count - 1)
            )
