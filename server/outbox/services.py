import logging
from collections.abc import Callable
from functools import partial
from typing import ParamSpec

from django.db import transaction

from outbox.models import Job
from outbox.tasks import run_outbox_job

logger = logging.getLogger(__name__)

P = ParamSpec("P")


def enqueue_job(handler: Callable[P, None], *args: P.args, **kwargs: P.kwargs) -> None:
    """Call `handler` in a Celery worker after the current transaction commits, until it succeeds.

    `handler` is an idempotent module-level function, and its arguments are JSON values.
    """
    job = Job.objects.create(
        handler_path=f"{handler.__module__}.{handler.__name__}", args=args, kwargs=kwargs
    )
    transaction.on_commit(partial(_dispatch_job, job.id))


def _dispatch_job(job_id: int) -> None:
    try:
        run_outbox_job.apply_async((job_id,), retry=False)
    except Exception as error:
        logger.warning("Job %d waits for the sweep: %s", job_id, type(error).__name__)
