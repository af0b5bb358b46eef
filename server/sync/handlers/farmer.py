from django.db.models import QuerySet

from accounts.models import Member
from billing.models import Bill
from common.error_codes import ErrorCode
from common.errors import ApiError
from common.serializers import validate_data
from farmers.models import Farmer
from farmers.selectors import (
    can_manage_farmer,
    get_assigned_member_ids,
    has_colleague_changed_farmer,
    select_visible_farmers,
)
from farmers.serializers import FarmerSerializer
from media.services import delete_visit_photos
from sync.cursors import Cursor
from sync.entities import Scope
from sync.handlers.base import Edit, EntityHandler, check_permission
from sync.ops import Op
from sync.payload_serializers import FarmerDeleteSerializer
from sync.references import get_author_id, get_visible_farmer
from sync.removals import publish_deletions
from sync.visibility import list_farmer_records
from visits.models import Visit


class FarmerHandler(EntityHandler[Farmer]):
    model = Farmer
    serializer_class = FarmerSerializer
    is_deletable = True
    forward_only_fields = ("lastRemindedAt",)

    def select_visible(self, member: Member) -> QuerySet[Farmer]:
        return select_visible_farmers(member)

    def get_scope(self, row: Farmer) -> Scope:
        return Scope(farmer_id=row.id)

    def authorize(self, op: Op, stored: Farmer | None) -> None:
        if stored is not None:
            get_visible_farmer(op, stored.id)

    def save(self, op: Op, edit: Edit[Farmer]) -> None:
        if edit.stored is None:
            edit.row.created_by_id = get_author_id(op, "createdBy")
        op.lock.save_record(edit.row)

    def check_delete(self, op: Op, stored: Farmer) -> None:
        check_permission(can_manage_farmer(op.member, stored), "an admin or the farmer's creator")
        if Bill.objects.filter(farmer=stored).exists():
            raise ApiError(ErrorCode.FARMER_HAS_BILLS, "A farmer with bills cannot be deleted.")
        if has_colleague_changed_farmer(op.member, stored, _get_pulled_version(op)):
            raise ApiError(
                ErrorCode.FARMER_CHANGED,
                "Another member has changed this farmer's records since cursor.",
            )

    def delete(self, op: Op, stored: Farmer) -> None:
        member_ids = get_assigned_member_ids(stored)
        for model, record_ids in list_farmer_records([stored.id]):
            publish_deletions(op.lock, model, record_ids, self.get_scope(stored), member_ids)
        delete_visit_photos(Visit.objects.filter(farmer=stored))
        stored.delete()


def _get_pulled_version(op: Op) -> int:
    """Return the version up to which the phone had pulled when its user confirmed the delete."""
    encoded_cursor = validate_data(FarmerDeleteSerializer, op.payload).get("cursor")
    if not encoded_cursor:
        return 0
    cursor = Cursor.decode(encoded_cursor)
    return cursor.version if cursor.epoch == op.lock.clinic.sync_epoch else 0
