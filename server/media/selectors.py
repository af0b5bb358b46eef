from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef
from rest_framework import status

from accounts.models import Member
from common.error_codes import ErrorCode
from common.errors import ApiError
from farmers.selectors import can_see_farmer
from media.models import MediaFile

MEDIA_PATH_PREFIX = "/media/"


def get_logo_key(logo_url: str) -> str:
    return logo_url.removeprefix(MEDIA_PATH_PREFIX)


def find_visible_media(member: Member, key: UUID) -> MediaFile | None:
    """Return None for an unknown or deleted key. Raise a 404 if the member may not see it."""
    media = MediaFile.objects.select_related("visit__farmer").filter(key=key).first()
    if media is None or media.is_deleted:
        return None
    if media.clinic_id != member.clinic_id:
        raise create_not_found_error()
    if media.visit is not None and not can_see_farmer(member, media.visit.farmer):
        raise create_not_found_error()
    return media


def build_photo_keys_expression() -> ArraySubquery:
    """Return the SQL of the outer visit's photo keys, in upload order."""
    photos = MediaFile.objects.filter(visit=OuterRef("id"), is_deleted=False)
    return ArraySubquery(photos.order_by("created_at").values("key"))


def create_not_found_error() -> ApiError:
    return ApiError(
        ErrorCode.NOT_FOUND, "No image has this key.", status_code=status.HTTP_404_NOT_FOUND
    )
