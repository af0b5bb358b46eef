from farmers.models import Consultancy, SeasonCycle
from farmers.serializers import ConsultancySerializer
from sync.handlers.base import Edit, FarmerRecordHandler
from sync.ops import Op
from sync.references import check_same_farmer, get_author_id


class ConsultancyHandler(FarmerRecordHandler[Consultancy]):
    model = Consultancy
    serializer_class = ConsultancySerializer
    immutable_fields = ("farmerId",)

    def save(self, op: Op, edit: Edit[Consultancy]) -> None:
        consultancy = edit.row
        self.assign_farmer(op, edit)
        check_same_farmer(op, consultancy, SeasonCycle, consultancy.cycle_id, "cycleId")
        if edit.stored is None:
            consultancy.created_by_id = get_author_id(op, "createdBy")
        op.lock.save_record(consultancy)
