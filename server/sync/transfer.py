"""POST /team/transfer: hands one member's farmers and planned visits to another."""

from dataclasses import dataclass
from uuid import UUID

from accounts.models import Member
from clinics.locking import ClinicLock, lock_clinic
from common.error_codes import ErrorCode
from common.errors import ApiError
from farmers.models import Farmer, FarmerShare
from farmers.selectors import select_assigned_farmer_ids
from farmers.services import record_farmer_activity
from sync.visibility import republish_farmers, revoke_farmers
from visits.models import Visit, VisitStatus


@dataclass(frozen=True)
class TransferResult:
    farmer_count: int
    visit_count: int


def transfer_work(admin: Member, from_member_id: UUID, to_member_id: UUID) -> TransferResult:
    """Give the receiver the sender's own farmers, and a share of the others that the sender serves.

    The sender's shares stay, so their phone can still send its work under those farmers.
    """
    with lock_clinic(admin.clinic_id) as lock:
        _check_members(lock, from_member_id, to_member_id)
        farmers = Farmer.objects.filter(created_by_id=from_member_id)
        visits = Visit.objects.filter(member_id=from_member_id, status=VisitStatus.PLANNED)
        moved_farmer_ids = set(farmers.values_list("id", flat=True))
        visited_farmer_ids = set(visits.values_list("farmer_id", flat=True))

        farmers.update(created_by_id=to_member_id)
        visit_count = visits.update(member_id=to_member_id)
        kept_farmer_ids = set(select_assigned_farmer_ids(from_member_id))
        shared_farmer_ids = _share_farmers(lock, kept_farmer_ids | visited_farmer_ids, to_member_id)

        changed_farmer_ids = moved_farmer_ids | shared_farmer_ids | visited_farmer_ids
        republish_farmers(lock, changed_farmer_ids)
        record_farmer_activity(lock, admin, changed_farmer_ids)
        revoke_farmers(lock, moved_farmer_ids - kept_farmer_ids, from_member_id)
    return TransferResult(len(moved_farmer_ids | shared_farmer_ids), visit_count)


def _share_farmers(lock: ClinicLock, farmer_ids: set[UUID], member_id: UUID) -> set[UUID]:
    """Share the farmers that the member lacks, and return their ids."""
    missing_ids = farmer_ids - set(select_assigned_farmer_ids(member_id))
    shares = [
        FarmerShare(clinic=lock.clinic, farmer_id=farmer_id, member_id=member_id)
        for farmer_id in missing_ids
    ]
    lock.create_records(FarmerShare, shares)
    return missing_ids


def _check_members(lock: ClinicLock, from_member_id: UUID, to_member_id: UUID) -> None:
    members = Member.objects.filter(clinic=lock.clinic)
    if not members.filter(id=from_member_id).exists():
        message = "fromMemberId names no member of this clinic."
        raise ApiError(ErrorCode.INVALID_FIELD, message, field="fromMemberId")
    if not members.filter(id=to_member_id, active=True).exclude(id=from_member_id).exists():
        message = "toMemberId must name another active member of this clinic."
        raise ApiError(ErrorCode.INVALID_FIELD, message, field="toMemberId")
