import os
from datetime import timedelta

import pytest
from django.utils import timezone

from media.models import MediaFile
from media.tasks import delete_unused_media


def upload_logo(admin_phone):
    return f"/media/{admin_phone.upload(purpose='logo').json()['key']}"


def set_logo(admin_phone):
    return admin_phone.edit_clinic(logoUrl=upload_logo(admin_phone))["record"]


def set_file_age(path, age):
    timestamp = (timezone.now() - age).timestamp()
    os.utime(path, (timestamp, timestamp))


@pytest.fixture
def orphaned_file(settings, clinic):
    path = settings.MEDIA_ROOT / str(clinic.id) / "orphan.jpeg"
    path.parent.mkdir(parents=True)
    path.touch()
    set_file_age(path, timedelta(days=2))
    return path


def test_replaced_logo_leaves_only_the_new_files(admin_phone, run_jobs, list_stored_files):
    set_logo(admin_phone)

    with run_jobs():
        clinic = set_logo(admin_phone)

    assert len(list_stored_files()) == 2
    assert admin_phone.client.get(clinic["logoUrl"]).status_code == 200


def test_removed_logo_leaves_no_files(admin_phone, run_jobs, list_stored_files):
    set_logo(admin_phone)

    with run_jobs():
        admin_phone.edit_clinic(logoUrl=None)

    assert list_stored_files() == []


def test_stale_edit_that_names_a_replaced_logo_keeps_the_new_one(admin_phone, run_jobs):
    stale_clinic = set_logo(admin_phone)
    logo_url = set_logo(admin_phone)["logoUrl"]

    with run_jobs():
        result = admin_phone.edit_clinic(name="Renamed", logoUrl=stale_clinic["logoUrl"])

    assert result["record"]["logoUrl"] == logo_url
    assert admin_phone.client.get(logo_url).status_code == 200


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (91, 404)])
def test_unused_logo_is_kept_for_90_days(admin_phone, age_days, expected_status):
    logo_url = upload_logo(admin_phone)
    MediaFile.objects.update(created_at=timezone.now() - timedelta(days=age_days))

    delete_unused_media()

    assert admin_phone.client.get(logo_url).status_code == expected_status


def test_old_photo_and_current_logo_are_kept(admin_phone, visit, run_jobs, list_stored_files):
    admin_phone.upload_photo(visit)
    set_logo(admin_phone)
    age = timedelta(days=365)
    MediaFile.objects.update(created_at=timezone.now() - age)
    for path in list_stored_files():
        set_file_age(path, age)

    with run_jobs():
        delete_unused_media()

    assert len(list_stored_files()) == 4


def test_file_without_a_row_is_deleted(orphaned_file):
    delete_unused_media()

    assert not orphaned_file.exists()


def test_file_of_an_upload_in_progress_is_kept(orphaned_file):
    orphaned_file.touch()

    delete_unused_media()

    assert orphaned_file.exists()


def test_file_without_a_row_is_kept_after_a_restore(orphaned_file, finish_restore):
    finish_restore()

    delete_unused_media()

    assert orphaned_file.exists()


def test_clinic_without_a_media_directory_is_skipped(foreign_phone, orphaned_file):
    delete_unused_media()

    assert not orphaned_file.exists()
