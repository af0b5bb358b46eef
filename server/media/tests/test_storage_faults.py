import errno
import os
from contextlib import contextmanager

import pytest
from django.utils import timezone

from outbox.models import Job
from outbox.runner import run_due_jobs
from sync.tests.payloads import build_payment, create_id


@pytest.fixture
def disable_storage(settings, tmp_path):
    """Return a context manager that puts a file at MEDIA_ROOT, which blocks even root's writes."""

    @contextmanager
    def replace_directory():
        settings.MEDIA_ROOT.mkdir(exist_ok=True)
        moved_directory = settings.MEDIA_ROOT.rename(tmp_path / "moved")
        settings.MEDIA_ROOT.touch()
        yield
        settings.MEDIA_ROOT.unlink()
        moved_directory.rename(settings.MEDIA_ROOT)

    return replace_directory


def test_upload_answers_503_and_stores_no_key(phone, visit, disable_storage):
    with disable_storage():
        response = phone.upload(visitId=visit["id"])

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert phone.pull_record("visit", visit)["photoKeys"] == []


def test_retried_upload_joins_the_earlier_photo(phone, visit, disable_storage):
    keys = [phone.upload_photo(visit), create_id()]
    with disable_storage():
        phone.upload(id=keys[1], visitId=visit["id"])

    phone.upload(id=keys[1], visitId=visit["id"])

    assert phone.pull_record("visit", visit)["photoKeys"] == keys
    assert [phone.client.get(f"/media/{key}").status_code for key in keys] == [200, 200]


def test_ops_are_accepted_without_the_storage(phone, bill, disable_storage):
    with disable_storage():
        assert phone.try_create("payment", build_payment(bill["id"]))["status"] == "accepted"


def test_files_of_a_visit_deleted_during_the_outage_go_later(
    phone, visit, disable_storage, run_jobs, list_stored_files
):
    phone.upload_photo(visit)
    with disable_storage(), run_jobs():
        phone.delete("visit", visit)

    Job.objects.update(run_after=timezone.now())
    run_due_jobs()

    assert list_stored_files() == []


def test_upload_that_does_not_reach_the_disk_is_not_acknowledged(
    phone, visit, monkeypatch, run_jobs, list_stored_files
):
    def raise_disk_full(file_descriptor):
        raise OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))

    monkeypatch.setattr(os, "fsync", raise_disk_full)

    with run_jobs():
        response = phone.upload(visitId=visit["id"])

    assert (response.status_code, list_stored_files()) == (503, [])
