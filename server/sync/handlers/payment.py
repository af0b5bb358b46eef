from billing.models import Bill, Payment
from billing.serializers import PaymentSerializer
from billing.services import record_payment, update_paid_amount
from sync.entities import Scope
from sync.handlers.base import Edit, FarmerRecordHandler, check_permission
from sync.log import log_removed_payment, take_snapshot
from sync.ops import Op
from sync.payloads import parse_uuid
from sync.references import get_author_id, get_parent, get_visible_farmer


class PaymentHandler(FarmerRecordHandler[Payment]):
    model = Payment
    serializer_class = PaymentSerializer
    is_editable = False
    is_deletable = True
    logs_rejections = True

    def get_payload_scope(self, op: Op) -> Scope:
        bill_id = parse_uuid(op.payload.get("billId"))
        bill = Bill.objects.filter(clinic=op.lock.clinic, id=bill_id).first() if bill_id else None
        return Scope(farmer_id=bill.farmer_id if bill else None)

    def save(self, op: Op, edit: Edit[Payment]) -> None:
        payment = edit.row
        payment.bill = get_parent(op, Bill, payment.bill_id, "billId")
        get_visible_farmer(op, payment.bill.farmer_id)
        payment.recorded_by_id = get_author_id(op, "recordedBy")
        record_payment(op.lock, payment)

    def check_delete(self, op: Op, stored: Payment) -> None:
        check_permission(
            op.member.is_admin or stored.recorded_by_id == op.member.id,
            "an admin or the member who recorded the payment",
        )

    def delete(self, op: Op, stored: Payment) -> None:
        log_removed_payment(op, take_snapshot(self, stored))
        super().delete(op, stored)
        update_paid_amount(op.lock, stored.bill)
