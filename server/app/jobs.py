"""Periodic cleanup. Every worker runs these jobs; each is safe to run concurrently."""

import asyncio
from collections.abc import Awaitable, Callable

from app.accounts.deletion import finish_interrupted_deletions
from app.auth.cleanup import delete_expired_secrets
from app.context import AppContext
from app.logs import log_and_suppress
from app.photos.cleanup import delete_orphaned_files, delete_unattached_photos
from app.questions.cleanup import fail_overdue_questions
from app.rate_limits.cleanup import delete_expired_counters
from app.subscriptions.cleanup import delete_ended_periods

Job = Callable[[AppContext], Awaitable[None]]

HOUR_SECONDS = 3600
INTERVAL_SECONDS: dict[Job, float] = {
    fail_overdue_questions: 2,
    finish_interrupted_deletions: HOUR_SECONDS,
    delete_unattached_photos: HOUR_SECONDS,
    delete_orphaned_files: HOUR_SECONDS,
    delete_expired_secrets: HOUR_SECONDS,
    delete_expired_counters: HOUR_SECONDS,
    delete_ended_periods: HOUR_SECONDS,
}


async def repeat_job(job: Job, context: AppContext) -> None:
    while True:
        with log_and_suppress("job_failed", job=job.__name__):
            await job(context)
        await asyncio.sleep(INTERVAL_SECONDS[job])


def start_jobs(context: AppContext) -> list[asyncio.Task[None]]:
    return [asyncio.create_task(repeat_job(job, context)) for job in INTERVAL_SECONDS]
