"""Runs background jobs inside the server's process, so development and tests need no Redis."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from datetime import timedelta

from kirkit.adapters.job_queue import RuntimeT
from kirkit.features.common.jobs import Job
from kirkit.features.common.runtime import Runtime
from kirkit.worker import JOB_SCHEDULE

logger = logging.getLogger(__name__)


class InProcessJobQueue:
    """Runs a job before the response is sent. While paused it drops requests, like an unreachable Redis."""

    def __init__(self) -> None:
        self.is_paused = False

    async def enqueue(self, job: Callable[[RuntimeT], Awaitable[object]], runtime: RuntimeT) -> None:
        if not self.is_paused:
            await job(runtime)


async def repeat_job(runtime: Runtime, job: Job, interval: timedelta) -> None:
    while True:
        await asyncio.sleep(interval.total_seconds())
        try:
            await job(runtime)
        except Exception:
            logger.exception("Job %s failed", job.__name__)


async def run_job_schedule(runtime: Runtime) -> None:
    await asyncio.gather(*(repeat_job(runtime, job, interval) for job, interval in JOB_SCHEDULE.items()))
