from common.records import build_lines_expression
from farmers.models import Consultancy, SeasonCycle
from media.selectors import build_photo_keys_expression
from media.services import delete_visit_photos
from sync.handlers.base import Edit, FarmerRecordHandler
from sync.ops import Op
from sync.references import check_line_variants, check_member, check_same_farmer
from visits.models import PrescriptionLine, Visit
from visits.serializers import PrescriptionLineSerializer, VisitSerializer
from visits.services import save_visit


class VisitHandler(FarmerRecordHandler[Visit]):
    model = Visit
    serializer_class = VisitSerializer
    computed_fields = {
        "lines": build_lines_expression(
            PrescriptionLine.objects.all(), "visit", PrescriptionLineSerializer
        ),
        "photoKeys": build_photo_keys_expression(),
    }
    is_deletable = True
    logs_rejections = True
    forward_only_fields = ("pdfGeneratedAt", "revisedAt")

    def save(self, op: Op, edit: Edit[Visit]) -> None:
        visit = edit.row
        lines = [PrescriptionLine(**line) for line in edit.data.get("lines", [])]
        visit.member_id = edit.data.get("member_id", op.member.id)
        self.assign_farmer(op, edit)
        check_member(op, visit.member_id)
        check_same_farmer(op, visit, Consultancy, visit.consultancy_id, "consultancyId")
        check_same_farmer(op, visit, SeasonCycle, visit.cycle_id, "cycleId")
        check_line_variants(op, [line.variant_id for line in lines])
        save_visit(op.lock, visit, lines)

    def delete(self, op: Op, stored: Visit) -> None:
        delete_visit_photos(Visit.objects.filter(id=stored.id))
        super().delete(op, stored)
