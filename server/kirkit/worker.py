"""The production entry of background jobs: celery --app kirkit.worker worker --beat."""

import asyncio
import logging
from datetime import timedelta
from functools import cache
from typing import Any

from celery import Celery
from celery.signals import setup_logging

from kirkit.adapters.job_queue import build_celery_config
from kirkit.adapters.registry import build_production_adapters
from kirkit.core.logs import configure_logging
from kirkit.core.settings import Settings
from kirkit.features.auth.cleanup import delete_expired_credentials
from kirkit.features.backups.backup import create_nightly_backup
from kirkit.features.backups.order_numbers import record_order_numbers
from kirkit.features.common.jobs import Job
from kirkit.features.common.runtime import Runtime, build_runtime
from kirkit.features.media.cleanup import delete_orphan_files
from kirkit.features.messaging.emails import deliver_pending_emails
from kirkit.features.messaging.notifications import delete_old_notifications
from kirkit.features.messaging.sms_outbox import deliver_pending_sms

# An outbox job also runs after each commit that gives it work. Its schedule covers an outage of Redis.
OUTBOX_INTERVAL = timedelta(seconds=10)

# Every job, with the interval between its scheduled runs.
JOB_SCHEDULE: dict[Job, timedelta] = {
    deliver_pending_emails: OUTBOX_INTERVAL,
    deliver_pending_sms: OUTBOX_INTERVAL,
    delete_old_notifications: timedelta(hours=1),
    delete_expired_credentials: timedelta(hours=1),
    delete_orphan_files: timedelta(hours=6),
    create_nightly_backup: timedelta(minutes=10),
    record_order_numbers: timedelta(minutes=1),
}


@cache
def get_process_runtime() -> tuple[asyncio.AbstractEventLoop, Runtime]:
    """Built on the first job, after Celery has forked: a connection pool belongs to one process and one loop."""
    settings = Settings()
    return asyncio.new_event_loop(), build_runtime(settings, build_production_adapters(settings))


@setup_logging.connect
def configure_worker_logging(loglevel: int, **_: object) -> None:
    """`loglevel` is Celery's --loglevel option, which applies to its own messages."""
    configure_logging(Settings().log_level)
    logging.getLogger("celery").setLevel(loglevel)


def register_job(celery: Celery, job: Job) -> None:
    @celery.task(name=job.__name__)
    def run_job() -> None:
        event_loop, runtime = get_process_runtime()
        event_loop.run_until_complete(job(runtime))


def build_worker_config() -> dict[str, Any]:
    redis_url = Settings().redis_url
    if redis_url is None:
        raise ValueError("The worker requires REDIS_URL")
    beat_schedule = {
        # A run expires when the next is due, so they do not accumulate while the worker is stopped.
        job.__name__: {"task": job.__name__, "schedule": interval, "options": {"expires": interval.total_seconds()}}
        for job, interval in JOB_SCHEDULE.items()
    }
    return build_celery_config(redis_url.get_secret_value()) | {"beat_schedule": beat_schedule}


app = Celery("kirkit")
# Passed uncalled, so that importing this module reads no settings.
app.add_defaults(build_worker_config)
for scheduled_job in JOB_SCHEDULE:
    register_job(app, scheduled_job)
