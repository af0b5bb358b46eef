from django.db.models import QuerySet

from accounts.models import Member
from billing.numbering import DRAFT_PREFIX, format_next_bill_number
from clinics.models import Clinic
from clinics.serializers import ClinicSerializer
from common.error_codes import ErrorCode
from common.errors import ApiError
from media.models import MediaFile, MediaPurpose
from media.selectors import get_logo_key
from media.services import discard_media
from sync.handlers.base import Edit, EntityHandler, check_permission
from sync.ops import Op
from sync.references import create_parent_missing_error


class ClinicHandler(EntityHandler[Clinic]):
    model = Clinic
    serializer_class = ClinicSerializer

    def select_visible(self, member: Member) -> QuerySet[Clinic]:
        return Clinic.objects.filter(id=member.clinic_id)

    def find_row(self, op: Op) -> Clinic | None:
        return op.lock.clinic if op.entity_id == op.lock.clinic.id else None

    def authorize(self, op: Op, stored: Clinic | None) -> None:
        check_permission(op.member.is_admin and stored is not None, "an admin of that clinic")

    def save(self, op: Op, edit: Edit[Clinic]) -> None:
        clinic, stored = edit.row, op.lock.clinic
        clinic.next_bill_no = max(clinic.next_bill_no, stored.next_bill_no)
        # Bills from other phones lengthen the number, which must not fail an edit of other fields.
        is_renumbered = (
            clinic.bill_prefix != stored.bill_prefix or clinic.next_bill_no > stored.next_bill_no
        )
        if is_renumbered and format_next_bill_number(clinic).upper().startswith(DRAFT_PREFIX):
            message = f"billPrefix cannot start with {DRAFT_PREFIX}, which marks unsynced bills."
            raise ApiError(ErrorCode.INVALID_FIELD, message, field="billPrefix")
        if clinic.logo_url is not None and clinic.logo_url != stored.logo_url:
            clinic.logo_url = _resolve_logo_url(stored, clinic.logo_url)
        if stored.logo_url is not None and clinic.logo_url != stored.logo_url:
            discard_media(MediaFile.objects.filter(key=get_logo_key(stored.logo_url)))
        op.lock.save_record(clinic)
        # Later ops of this transaction number their bills from the lock's instance.
        op.lock.clinic = clinic


def _resolve_logo_url(stored: Clinic, logo_url: str) -> str | None:
    """Keep the stored logo if a stale edit names one that has been deleted since."""
    logo = MediaFile.objects.filter(
        clinic=stored, purpose=MediaPurpose.LOGO, key=get_logo_key(logo_url)
    ).first()
    if logo is None:
        raise create_parent_missing_error("logoUrl")
    return stored.logo_url if logo.is_deleted else logo_url
