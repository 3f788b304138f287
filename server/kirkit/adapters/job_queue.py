"""The interface to background jobs, and its adapter for Celery on Redis."""

import logging
from collections.abc import Awaitable, Callable
from concurrent.futures import ThreadPoolExecutor
from typing import Any, Protocol, TypeVar

from celery import Celery
from kombu.exceptions import OperationalError

from kirkit.core.settings import Settings

logger = logging.getLogger(__name__)

RuntimeT = TypeVar("RuntimeT")
REDIS_TIMEOUT_SECONDS = 5


class JobQueue(Protocol):
    async def enqueue(self, job: Callable[[RuntimeT], Awaitable[object]], runtime: RuntimeT) -> None:
        """Run `job` soon. A job reads its work from the database, so a lost request only waits for the schedule."""


def build_celery_config(redis_url: str) -> dict[str, Any]:
    return {
        "broker_url": redis_url,
        "broker_connection_max_retries": None,
        "broker_transport_options": {
            "max_retries": 0,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
        "task_ignore_result": True,
        "task_publish_retry": False,
        "worker_prefetch_multiplier": 1,
    }


class CeleryJobQueue:
    """Publishes from a thread of its own, so no request waits for Redis."""

    def __init__(self, redis_url: str) -> None:
        self._celery = Celery("kirkit", set_as_current=False)
        self._celery.conf.update(build_celery_config(redis_url))
        self._publisher = ThreadPoolExecutor(max_workers=1, thread_name_prefix="job_publisher")
        # Bounds the backlog during an outage: one run of a job does all of its pending work.
        self._unpublished_names: set[str] = set()

    async def enqueue(self, job: Callable[[RuntimeT], Awaitable[object]], runtime: RuntimeT) -> None:
        if job.__name__ not in self._unpublished_names:
            self._unpublished_names.add(job.__name__)
            self._publisher.submit(self._publish_job, job.__name__)

    def _publish_job(self, job_name: str) -> None:
        self._unpublished_names.discard(job_name)
        try:
            self._celery.send_task(job_name)
        except OperationalError as error:
            logger.warning("Job %s was not published and waits for its schedule: %s", job_name, error)


class UnconfiguredJobQueue:
    async def enqueue(self, job: Callable[[RuntimeT], Awaitable[object]], runtime: RuntimeT) -> None:
        raise RuntimeError(f"Job {job.__name__} cannot run: REDIS_URL is not set")


def build_job_queue(settings: Settings) -> JobQueue:
    if settings.redis_url:
        return CeleryJobQueue(settings.redis_url.get_secret_value())
    if settings.smtp_host or settings.kannel_url:
        raise ValueError("SMTP_HOST and KANNEL_URL require REDIS_URL, because the worker delivers their messages")
    return UnconfiguredJobQueue()
