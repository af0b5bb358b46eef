from celery import shared_task

from outbox.runner import run_due_jobs, run_job


@shared_task
def run_outbox_job(job_id: int) -> None:
    run_job(job_id)


@shared_task
def sweep_outbox() -> None:
    """Run the retries, and the jobs that were enqueued while the broker was unreachable."""
    run_due_jobs()
