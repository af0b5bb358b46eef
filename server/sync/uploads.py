"""POST /media: stores an image once per key, under the protocol's rules for a missing parent."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.core.files import File
from rest_framework import status

from accounts.models import Member
from clinics.locking import lock_clinic
from common.error_codes import ErrorCode
from common.errors import ApiError
from farmers.selectors import can_see_farmer
from media.images import EncodedImage, encode_image
from media.models import MediaFile, MediaPurpose
from media.services import check_logo_permission, delete_files_of, publish_photo_change
from media.storage import create_file_name, write_file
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
        delete_files_of([media])
        raise
    if not is_registered:
        delete_files_of([media])
    return True


def _register_media(member: Member, upload: Upload, media: MediaFile) -> bool:
    """Repeat the checks under the lock and save the row. Return False if a retry was faster."""
    with lock_clinic(member.clinic_id) as lock:
        visit = _authorize_upload(member, upload)
        if _is_already_stored(member, upload):
            return False
        _check_photo_count(visit)
        media.save(force_insert=True)
        if visit is not None:
            publish_photo_change(lock, member, visit)
    return True


def _authorize_upload(member: Member, upload: Upload) -> Visit | None:
    """Return the photo's visit, or None for a logo."""
    if upload.visit_id is None:
        check_logo_permission(member)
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
