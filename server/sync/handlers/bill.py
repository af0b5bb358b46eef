from billing.models import Bill, BillLine, BillStatus
from billing.numbering import DRAFT_PREFIX, reclaim_bill_number
from billing.serializers import BillLineSerializer, BillSerializer
from billing.services import cancel_bill, check_bill_edit, save_bill
from common.models import MAX_NAME_LENGTH
from common.records import build_lines_expression
from common.text import sanitize_text
from farmers.models import Consultancy
from sync.handlers.base import Edit, FarmerRecordHandler
from sync.log import log_losing_payload, take_snapshot
from sync.ops import Op
from sync.references import check_same_farmer, get_author_id


class BillHandler(FarmerRecordHandler[Bill]):
    model = Bill
    serializer_class = BillSerializer
    computed_fields = {
        "lines": build_lines_expression(BillLine.objects.all(), "bill", BillLineSerializer)
    }
    logs_rejections = True

    def is_final(self, stored: Bill) -> bool:
        return stored.status == BillStatus.CANCELLED

    def is_one_field_op(self, op: Op) -> bool:
        return op.payload == {"status": BillStatus.CANCELLED}

    def apply_one_field_op(self, op: Op, edit: Edit[Bill]) -> None:
        edit.row.last_op_id = op.id
        edit.row.updated_at = max(edit.row.updated_at, op.updated_at)
        cancel_bill(op.lock, edit.row)

    def save(self, op: Op, edit: Edit[Bill]) -> None:
        bill = edit.row
        lines = [BillLine(**line) for line in edit.data["lines"]]
        if edit.stored is not None:
            check_bill_edit(edit.stored, bill)
        self.assign_farmer(op, edit)
        check_same_farmer(op, bill, Consultancy, bill.consultancy_id, "consultancyId")

        if edit.stored is None:
            self._create_bill(op, bill, lines)
        else:
            bill.draft_number = edit.stored.draft_number
            save_bill(op.lock, bill, lines)
        if edit.data["is_cancelled"]:
            cancel_bill(op.lock, bill)

    def _create_bill(self, op: Op, bill: Bill, lines: list[BillLine]) -> None:
        """A bill that a restore lost keeps its number, because the farmer already has it."""
        sent_number = _get_payload_number(op)
        is_draft = not sent_number or sent_number.startswith(DRAFT_PREFIX)
        is_resent = not is_draft and op.lock.clinic.accepts_resent_records

        bill.created_by_id = get_author_id(op, "createdBy")
        if is_draft:
            bill.draft_number = bill.draft_number or sent_number
        if is_resent and reclaim_bill_number(op.lock, sent_number):
            bill.number = sent_number
        save_bill(op.lock, bill, lines)

        if is_resent and bill.number != sent_number:
            log_losing_payload(op, self.get_scope(bill), winner=take_snapshot(self, bill))


def _get_payload_number(op: Op) -> str:
    number = op.payload.get("number")
    return sanitize_text(number[:MAX_NAME_LENGTH]) if isinstance(number, str) else ""
