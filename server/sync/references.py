"""Resolves the ids inside a payload. An id of another clinic counts as one that does not exist."""

from collections.abc import Sequence
from typing import TypeVar
from uuid import UUID

from accounts.models import Member
from catalog.models import Variant
from clinics.models import ClinicRecord
from common.error_codes import ErrorCode
from common.errors import ApiError
from farmers.models import Farmer, FarmerRecord
from farmers.selectors import can_see_farmer
from sync.ops import Op
from sync.payloads import parse_uuid
from sync.removals import find_tombstone

ParentT = TypeVar("ParentT", bound=ClinicRecord)


def create_parent_missing_error(field: str) -> ApiError:
    message = f"The record that {field} names has not reached the server."
    return ApiError(ErrorCode.PARENT_MISSING, message, field=field)


def get_parent(op: Op, model: type[ParentT], parent_id: UUID, field: str) -> ParentT:
    parent = model._default_manager.filter(clinic=op.lock.clinic, id=parent_id).first()
    if parent is None:
        raise create_parent_missing_error(field)
    return parent


def get_visible_farmer(op: Op, farmer_id: UUID) -> Farmer:
    farmer = Farmer.objects.filter(clinic=op.lock.clinic, id=farmer_id).first()
    if farmer is None:
        if find_tombstone(op.lock.clinic.id, Farmer, farmer_id):
            raise ApiError(ErrorCode.FARMER_DELETED, "The farmer is deleted.", field="farmerId")
        raise create_parent_missing_error("farmerId")
    if not can_see_farmer(op.member, farmer):
        raise ApiError(ErrorCode.FARMER_NOT_SHARED, "The farmer is not shared with this member.")
    return farmer


def check_same_farmer(
    op: Op, record: FarmerRecord, model: type[FarmerRecord], linked_id: UUID | None, field: str
) -> None:
    """Check that the optional link `field` names a record of the same farmer as `record`."""
    if linked_id is None:
        return
    linked_rows = model._default_manager.filter(clinic=op.lock.clinic, id=linked_id)
    farmer_ids = list(linked_rows.values_list("farmer_id", flat=True))
    if not farmer_ids:
        raise create_parent_missing_error(field)
    if farmer_ids != [record.farmer_id]:
        message = f"{field} belongs to another farmer."
        raise ApiError(ErrorCode.FARMER_MISMATCH, message, field=field)


def check_line_variants(op: Op, variant_ids: Sequence[UUID]) -> None:
    """Check the variant of each line. An inactive one is valid: the phone may not have known."""
    variants = Variant.objects.filter(clinic=op.lock.clinic, id__in=variant_ids)
    known_ids = set(variants.values_list("id", flat=True))
    for index, variant_id in enumerate(variant_ids):
        if variant_id not in known_ids:
            raise create_parent_missing_error(f"lines.{index}.variantId")


def check_member(op: Op, member_id: UUID) -> None:
    if member_id != op.member.id and not _is_clinic_member(op, member_id):
        message = "memberId names no member of this clinic."
        raise ApiError(ErrorCode.INVALID_FIELD, message, field="memberId")


def get_author_id(op: Op, field: str) -> UUID:
    """Return who creates the record: the sender, unless an admin resends a colleague's record."""
    if op.member.is_admin and op.lock.clinic.accepts_resent_records:
        author_id = parse_uuid(op.payload.get(field))
        if author_id and _is_clinic_member(op, author_id):
            return author_id
    return op.member.id


def _is_clinic_member(op: Op, member_id: UUID) -> bool:
    return Member.objects.filter(clinic=op.lock.clinic, id=member_id).exists()
