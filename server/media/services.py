from uuid import UUID

from django.db.models import QuerySet
from rest_framework import status

from accounts.models import Member
from clinics.locking import ClinicLock, lock_clinic
from common.error_codes import ErrorCode
from common.errors import ApiError
from farmers.services import record_farmer_activity
from media.models import MediaFile
from media.selectors import MEDIA_PATH_PREFIX, find_visible_media
from media.storage import delete_files_later
from visits.models import Visit


def delete_media(member: Member, key: UUID) -> None:
    with lock_clinic(member.clinic_id) as lock:
        media = find_visible_media(member, key)
        if media is None:
            return
        if media.visit is not None:
            publish_photo_change(lock, member, media.visit)
        else:
            check_logo_permission(member)
            if lock.clinic.logo_url == f"{MEDIA_PATH_PREFIX}{key}":
                lock.clinic.logo_url = None
                lock.save_record(lock.clinic)
        discard_media(MediaFile.objects.filter(key=key))


def discard_media(media_files: QuerySet[MediaFile]) -> None:
    """Mark the rows as deleted, and delete their files after the commit."""
    delete_files_of(list(media_files))
    media_files.update(is_deleted=True)


def delete_visit_photos(visits: QuerySet[Visit]) -> None:
    """Delete the photos of visits that are about to be deleted."""
    photos = MediaFile.objects.filter(visit__in=visits)
    delete_files_of(list(photos.filter(is_deleted=False)))
    photos.delete()


def check_logo_permission(member: Member) -> None:
    if not member.is_admin:
        raise ApiError(
            ErrorCode.PERMISSION_DENIED,
            "Changing the logo requires the admin role.",
            status_code=status.HTTP_403_FORBIDDEN,
        )


def publish_photo_change(lock: ClinicLock, member: Member, visit: Visit) -> None:
    lock.save_record(visit)
    record_farmer_activity(lock, member, [visit.farmer_id])


def delete_files_of(media_files: list[MediaFile]) -> None:
    delete_files_later(
        [name for media in media_files for name in (media.image_name, media.thumbnail_name)]
    )
