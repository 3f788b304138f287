import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, nullcontext
from uuid import UUID
from weakref import WeakValueDictionary

from sqlalchemy import URL, exc, make_url
from sqlalchemy.ext.asyncio import AsyncSession, create_async_engine

logger = logging.getLogger(__name__)

LOCK_TIMEOUT_SECONDS = 10
# One transaction holds the row lock, and the next one is ready to take it.
MAX_CONNECTIONS_PER_LOCK = 2
AFTER_COMMIT_KEY = "after_commit"
# A lost connection, a lock timeout or an exhausted pool: the same request may succeed later.
DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.TimeoutError)


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


class Database:
    """A connection pool. Never open one session inside another: concurrent requests would exhaust the pool."""

    def __init__(self, database_url: str, pool_size: int = 10) -> None:
        self.engine = create_async_engine(
            build_engine_url(database_url),
            pool_size=pool_size,
            pool_timeout=LOCK_TIMEOUT_SECONDS,
            pool_pre_ping=True,
            hide_parameters=True,
            connect_args={
                "options": f"-c lock_timeout={LOCK_TIMEOUT_SECONDS}s -c timezone=UTC -c jit=off",
                "connect_timeout": 5,
                # The generic plan of a prepared statement cannot use the trigram and partial indexes.
                "prepare_threshold": None,
            },
        )
        self._snapshot_engine = self.engine.execution_options(
            isolation_level="REPEATABLE READ", postgresql_readonly=True
        )
        self._semaphores_by_row: WeakValueDictionary[UUID, asyncio.Semaphore] = WeakValueDictionary()

    @asynccontextmanager
    async def _limit_lock_waiters(self, row_id: UUID) -> AsyncIterator[None]:
        semaphore = self._semaphores_by_row.setdefault(row_id, asyncio.Semaphore(MAX_CONNECTIONS_PER_LOCK))
        try:
            async with asyncio.timeout(LOCK_TIMEOUT_SECONDS):
                await semaphore.acquire()
        except TimeoutError as error:
            raise exc.TimeoutError(f"Waited {LOCK_TIMEOUT_SECONDS} s for the lock on row {row_id}") from error
        try:
            yield
        finally:
            semaphore.release()

    @asynccontextmanager
    async def open_transaction(self, locked_row_id: UUID | None = None) -> AsyncIterator[AsyncSession]:
        """Commit when the block ends, or roll back if it raises.

        Transactions that will lock `locked_row_id` queue without a connection, so they cannot exhaust the pool.
        """
        async with (
            self._limit_lock_waiters(locked_row_id) if locked_row_id else nullcontext(),
            AsyncSession(self.engine, expire_on_commit=False) as session,
        ):
            yield session
            await session.commit()
        for callback in session.info.get(AFTER_COMMIT_KEY, []):
            try:
                await callback()
            except Exception:
                logger.exception("After-commit callback %r failed; the transaction stays committed", callback)

    def open_snapshot(self) -> AsyncSession:
        """Return a read-only session, for use in `async with`, whose queries all see the same committed state."""
        return AsyncSession(self._snapshot_engine)

    async def close(self) -> None:
        await self.engine.dispose()


def run_after_commit(session: AsyncSession, callback: Callable[[], Awaitable[object]]) -> None:
    """Await `callback` once `session` has committed and released its connection. A rollback discards it."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)
