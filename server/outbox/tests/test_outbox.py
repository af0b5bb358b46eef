from contextlib import suppress
from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.db import transaction
from django.utils import timezone

from outbox.models import Job
from outbox.runner import LEASE_DURATION, run_job
from outbox.services import enqueue_job
from outbox.tasks import run_outbox_job, sweep_outbox

pytestmark = pytest.mark.django_db

handler_mock = Mock()


def call_handler_mock(*args, **kwargs):
    handler_mock(*args, **kwargs)


@pytest.fixture(autouse=True)
def _reset_handler_mock():
    handler_mock.reset_mock(side_effect=True)


def test_a_job_runs_with_its_arguments_after_the_commit(django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        enqueue_job(call_handler_mock, "key", size=2)
        handler_mock.assert_not_called()

    handler_mock.assert_called_once_with("key", size=2)


def test_a_rollback_discards_the_job():
    with suppress(RuntimeError), transaction.atomic():
        enqueue_job(call_handler_mock)
        raise RuntimeError

    assert not Job.objects.exists()


def test_a_finished_job_is_deleted():
    enqueue_job(call_handler_mock)

    sweep_outbox()

    assert not Job.objects.exists()


def test_the_sweep_runs_a_job_that_the_broker_refused(
    django_capture_on_commit_callbacks, monkeypatch
):
    monkeypatch.setattr(run_outbox_job, "apply_async", Mock(side_effect=ConnectionError))
    with django_capture_on_commit_callbacks(execute=True):
        enqueue_job(call_handler_mock)

    sweep_outbox()

    handler_mock.assert_called_once()


@pytest.mark.parametrize(
    ("attempt_count", "delay_seconds"), [(0, 10), (1, 30), (4, 900), (99, 900)]
)
def test_a_failed_job_is_rescheduled_with_backoff(monkeypatch, attempt_count, delay_seconds):
    handler_mock.side_effect = ConnectionError
    enqueue_job(call_handler_mock)
    Job.objects.update(attempt_count=attempt_count)
    now = timezone.now()
    monkeypatch.setattr(timezone, "now", lambda: now)

    sweep_outbox()

    assert Job.objects.get().run_after == now + timedelta(seconds=delay_seconds)


def test_a_failed_job_does_not_block_the_next():
    handler_mock.side_effect = [ConnectionError, None]
    enqueue_job(call_handler_mock, "first")
    enqueue_job(call_handler_mock, "second")

    sweep_outbox()

    assert [job.args for job in Job.objects.all()] == [["first"]]


def test_a_running_job_is_not_claimed_again():
    enqueue_job(call_handler_mock)
    job_id = Job.objects.get().id
    handler_mock.side_effect = lambda: run_job(job_id)

    run_job(job_id)

    handler_mock.assert_called_once()


def test_a_job_whose_worker_died_runs_after_its_lease(monkeypatch):
    handler_mock.side_effect = [SystemExit, None]
    enqueue_job(call_handler_mock)
    with suppress(SystemExit):
        sweep_outbox()
    lease_end = timezone.now() + LEASE_DURATION
    monkeypatch.setattr(timezone, "now", lambda: lease_end)

    sweep_outbox()

    assert handler_mock.call_count == 2
