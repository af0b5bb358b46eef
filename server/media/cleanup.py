"""Finds the files that no request will ever delete."""

from datetime import timedelta

from django.core.files.storage import default_storage
from django.utils import timezone

from clinics.locking import lock_clinic
from clinics.models import Clinic
from media.models import MediaFile, MediaPurpose
from media.selectors import get_logo_key
from media.services import discard_media
from media.storage import delete_files, list_file_names

# An upload writes its files before it commits their row.
ORPHANED_FILE_AGE = timedelta(days=1)
# A phone can go offline between a logo's upload and the op that selects it.
UNUSED_LOGO_AGE = timedelta(days=90)


def delete_orphaned_files(clinic: Clinic) -> None:
    """Delete the files without a row, which an interrupted upload or a restore leaves."""
    if clinic.accepts_resent_records:
        # After a restore, such a file may be the only copy of a photo.
        return
    rows = MediaFile.objects.filter(clinic=clinic, is_deleted=False)
    used_names = {name for row in rows.values_list("image_name", "thumbnail_name") for name in row}
    cutoff = timezone.now() - ORPHANED_FILE_AGE
    unused_names = set(list_file_names(clinic.id)) - used_names
    delete_files(
        [name for name in unused_names if default_storage.get_modified_time(name) < cutoff]
    )


def delete_unused_logos(clinic: Clinic) -> None:
    """Delete the logos whose clinic op lost a conflict, was discarded or never arrived."""
    with lock_clinic(clinic.id) as lock:
        logos = MediaFile.objects.filter(
            clinic=clinic,
            purpose=MediaPurpose.LOGO,
            is_deleted=False,
            created_at__lt=timezone.now() - UNUSED_LOGO_AGE,
        )
        if lock.clinic.logo_url is not None:
            logos = logos.exclude(key=get_logo_key(lock.clinic.logo_url))
        discard_media(logos)
