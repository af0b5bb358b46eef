from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.core.files import File
from django.db.models import QuerySet
from rest_framework import status

from accounts.models import Member
from clinics.locking import ClinicLock, lock_clinic
from common.error_codes import ErrorCode
from common.errors import ApiError
from farmers.selectors import can_see_farmer
from farmers.services import record_farmer_activity
from media.images import EncodedImage, encode_image
from media.models import MediaFile, MediaPurpose
from media.selectors import MEDIA_PATH_PREFIX, find_visible_media
from media.storage import create_file_name, delete_files_later, write_file
from sync.removals import find_tombstone
from visits.models import Visit

MAX_PHOTO_COUNT = 30


@dataclass(frozen=True)
class Upload:
    key: UUID
    purpose: str
    visit_id: UUID | None
    file: "File[Any]"


def store_upload(member: Member, upload: Upload) -> bool:
    """Store the image once per key. Return False if it was stored before and has been deleted.

    Decoding and writing happen outside the clinic's lock.
    """
    visit = _authorize_upload(member, upload)
    if _is_already_stored(member, upload):
        return MediaFile.objects.filter(key=upload.key, is_deleted=False).exists()
    _check_photo_count(visit)

    image = encode_image(upload.file, keeps_png=upload.purpose == MediaPurpose.LOGO)
    media = _build_media(member, upload, image)
    try:
        write_file(media.image_name, image.content)
        write_file(media.thumbnail_name, image.thumbnail_content)
        is_registered = _register_media(member, upload, media)
    except ApiError:
        _delete_files_of([media])
        raise
    if not is_registered:
        _delete_files_of([media])
    return True


def delete_media(member: Member, key: UUID) -> None:
    with lock_clinic(member.clinic_id) as lock:
        media = find_visible_media(member, key)
        if media is None:
            return
        if media.visit is not None:
            _publish_photo_change(lock, member, media.visit)
        else:
            _check_logo_permission(member)
            if lock.clinic.logo_url == f"{MEDIA_PATH_PREFIX}{key}":
                lock.clinic.logo_url = None
                lock.save_record(lock.clinic)
        discard_media(MediaFile.objects.filter(key=key))


def discard_media(media_files: QuerySet[MediaFile]) -> None:
    """Mark the rows as deleted, and delete their files after the commit."""
    _delete_files_of(list(media_files))
    media_files.update(is_deleted=True)


def delete_visit_photos(visits: QuerySet[Visit]) -> None:
    """Delete the photos of visits that are about to be deleted."""
    photos = MediaFile.objects.filter(visit__in=visits)
    _delete_files_of(list(photos.filter(is_deleted=False)))
    photos.delete()


def _register_media(member: Member, upload: Upload, media: MediaFile) -> bool:
    """Repeat the checks under the lock and save the row. Return False if a retry was faster."""
    with lock_clinic(member.clinic_id) as lock:
        visit = _authorize_upload(member, upload)
        if _is_already_stored(member, upload):
            return False
        _check_photo_count(visit)
        media.save(force_insert=True)
        if visit is not None:
            _publish_photo_change(lock, member, visit)
    return True


def _authorize_upload(member: Member, upload: Upload) -> Visit | None:
    """Return the photo's visit, or None for a logo."""
    if upload.visit_id is None:
        _check_logo_permission(member)
        return None
    visits = Visit.objects.select_related("farmer").filter(clinic_id=member.clinic_id)
    visit = visits.filter(id=upload.visit_id).first()
    if visit is not None and can_see_farmer(member, visit.farmer):
        return visit
    has_arrived = visit or find_tombstone(member.clinic_id, Visit, upload.visit_id)
    raise ApiError(
        ErrorCode.NOT_FOUND if has_arrived else ErrorCode.PARENT_MISSING,
        "visitId names no visit that this member sees.",
        field="visitId",
        status_code=status.HTTP_404_NOT_FOUND,
    )


def _check_logo_permission(member: Member) -> None:
    if not member.is_admin:
        raise ApiError(
            ErrorCode.PERMISSION_DENIED,
            "Changing the logo requires the admin role.",
            status_code=status.HTTP_403_FORBIDDEN,
        )


def _is_already_stored(member: Member, upload: Upload) -> bool:
    media = MediaFile.objects.filter(key=upload.key).first()
    if media is None:
        return False
    if media.clinic_id != member.clinic_id or media.visit_id != upload.visit_id:
        raise ApiError(ErrorCode.ID_CONFLICT, "id belongs to another image.", field="id")
    return True


def _check_photo_count(visit: Visit | None) -> None:
    if visit is not None and visit.photos.filter(is_deleted=False).count() >= MAX_PHOTO_COUNT:
        raise ApiError(
            ErrorCode.TOO_MANY_PHOTOS,
            f"The visit has reached the limit of {MAX_PHOTO_COUNT} photos.",
            field="visitId",
        )


def _build_media(member: Member, upload: Upload, image: EncodedImage) -> MediaFile:
    return MediaFile(
        key=upload.key,
        clinic_id=member.clinic_id,
        purpose=upload.purpose,
        visit_id=upload.visit_id,
        content_type=image.content_type,
        image_name=create_file_name(member.clinic_id, image.file_extension),
        thumbnail_name=create_file_name(member.clinic_id, image.file_extension),
    )


def _publish_photo_change(lock: ClinicLock, member: Member, visit: Visit) -> None:
    lock.save_record(visit)
    record_farmer_activity(lock, member, [visit.farmer_id])


def _delete_files_of(media_files: list[MediaFile]) -> None:
    delete_files_later(
        [name for media in media_files for name in (media.image_name, media.thumbnail_name)]
    )
