from farmers.models import Farmer, FarmerShare
from farmers.selectors import can_manage_farmer, get_assigned_member_ids
from farmers.serializers import FarmerShareSerializer
from sync.handlers.base import Edit, FarmerRecordHandler, check_permission
from sync.ops import Op
from sync.references import check_member
from sync.removals import publish_deletions
from sync.visibility import republish_farmers, revoke_farmers


class FarmerShareHandler(FarmerRecordHandler[FarmerShare]):
    model = FarmerShare
    serializer_class = FarmerShareSerializer
    is_editable = False
    is_deletable = True

    def authorize(self, op: Op, stored: FarmerShare | None) -> None:
        super().authorize(op, stored)
        if stored is not None:
            _check_sharing_permission(op, stored.farmer)

    def save(self, op: Op, edit: Edit[FarmerShare]) -> None:
        share = edit.row
        self.assign_farmer(op, edit)
        _check_sharing_permission(op, share.farmer)
        check_member(op, share.member_id)
        if share.member_id not in get_assigned_member_ids(share.farmer):
            republish_farmers(op.lock, [share.farmer_id])
        op.lock.save_record(share)

    def delete(self, op: Op, stored: FarmerShare) -> None:
        farmer = stored.farmer
        shares = FarmerShare.objects.filter(farmer=farmer, member_id=stored.member_id)
        share_ids = shares.values_list("id", flat=True)
        member_ids = get_assigned_member_ids(farmer)
        publish_deletions(op.lock, FarmerShare, share_ids, self.get_scope(stored), member_ids)
        shares.delete()
        if stored.member_id != farmer.created_by_id:
            revoke_farmers(op.lock, [farmer.id], stored.member_id)


def _check_sharing_permission(op: Op, farmer: Farmer) -> None:
    check_permission(can_manage_farmer(op.member, farmer), "an admin or the farmer's creator")
