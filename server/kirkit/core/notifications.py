import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import psycopg
from sqlalchemy import make_url

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 0.5


class ChangeListener:
    """Wakes this process's subscribers when any process commits a change to their business."""

    def __init__(self, database_url: str) -> None:
        self._database_url = make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)
        self._events_by_business: dict[str, set[asyncio.Event]] = {}

    @contextmanager
    def subscribe(self, business_id: UUID) -> Iterator[asyncio.Event]:
        events = self._events_by_business.setdefault(str(business_id), set())
        event = asyncio.Event()
        events.add(event)
        try:
            yield event
        finally:
            events.remove(event)
            if not events:
                del self._events_by_business[str(business_id)]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.Error as error:
                logger.warning("The LISTEN connection failed and will be reopened: %s", error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url, autocommit=True, connect_timeout=5, keepalives_idle=30, keepalives_interval=5
        ) as connection:
            await connection.execute("LISTEN business_changed")
            # Notifications sent while there was no connection are lost.
            for business_id in self._events_by_business:
                self._wake_subscribers(business_id)
            async for notification in connection.notifies():
                self._wake_subscribers(notification.payload)

    def _wake_subscribers(self, business_id: str) -> None:
        for event in self._events_by_business.get(business_id, ()):
            event.set()
