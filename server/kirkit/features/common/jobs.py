from collections.abc import Awaitable, Callable
from functools import partial

from sqlalchemy.ext.asyncio import AsyncSession

from kirkit.core.database import run_after_commit
from kirkit.features.common.runtime import Runtime

# A job finds its own work in the database. It may run at any time, and in several processes at once.
Job = Callable[[Runtime], Awaitable[object]]


def enqueue_after_commit(runtime: Runtime, session: AsyncSession, job: Job) -> None:
    """Run `job`, which must be in the worker's JOB_SCHEDULE, as soon as `session` has committed."""
    run_after_commit(session, partial(runtime.adapters.job_queue.enqueue, job, runtime))
