import logging
from datetime import timedelta

from django.db.models import F
from django.utils import timezone
from django.utils.module_loading import import_string

from outbox.models import Job

logger = logging.getLogger(__name__)

# A job whose worker dies becomes due again after this long.
LEASE_DURATION = timedelta(minutes=5)
RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (10, 30, 120, 300, 900)]


def run_job(job_id: int) -> None:
    """Run the job if it is due and no other worker holds it. A failure schedules a retry."""
    now = timezone.now()
    is_claimed = Job.objects.filter(id=job_id, run_after__lte=now).update(
        run_after=now + LEASE_DURATION, attempt_count=F("attempt_count") + 1
    )
    if not is_claimed:
        return

    job = Job.objects.get(id=job_id)
    try:
        import_string(job.handler_path)(*job.args, **job.kwargs)
    except Exception as error:
        logger.exception("Job %s failed on attempt %d", job, job.attempt_count)
        retry_delay = RETRY_DELAYS[min(job.attempt_count, len(RETRY_DELAYS)) - 1]
        Job.objects.filter(id=job_id).update(
            run_after=timezone.now() + retry_delay, last_error=type(error).__name__
        )
    else:
        job.delete()


def run_due_jobs() -> None:
    due_jobs = Job.objects.filter(run_after__lte=timezone.now()).order_by("run_after", "id")
    for job_id in due_jobs.values_list("id", flat=True):
        run_job(job_id)
