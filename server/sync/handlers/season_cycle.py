from farmers.models import CycleStatus, SeasonCycle
from farmers.serializers import SeasonCycleSerializer
from sync.handlers.base import Edit, FarmerRecordHandler
from sync.log import log_losing_payload, log_losing_record, take_snapshot
from sync.ops import Op


class SeasonCycleHandler(FarmerRecordHandler[SeasonCycle]):
    model = SeasonCycle
    serializer_class = SeasonCycleSerializer
    immutable_fields = ("farmerId",)

    def save(self, op: Op, edit: Edit[SeasonCycle]) -> None:
        """Of two active cycles, the later `updatedAt` stays active and the other is closed."""
        cycle = edit.row
        self.assign_farmer(op, edit)
        other_cycle = _find_other_active_cycle(cycle)
        if other_cycle is None:
            op.lock.save_record(cycle)
        elif cycle.updated_at > other_cycle.updated_at:
            loser = take_snapshot(self, other_cycle)
            _close_cycle(op, other_cycle)
            log_losing_record(op, loser, winner=take_snapshot(self, other_cycle))
            op.lock.save_record(cycle)
        else:
            _close_cycle(op, cycle)
            log_losing_payload(op, self.get_scope(cycle), winner=take_snapshot(self, cycle))


def _find_other_active_cycle(cycle: SeasonCycle) -> SeasonCycle | None:
    if cycle.status != CycleStatus.ACTIVE:
        return None
    active_cycles = SeasonCycle.objects.filter(farmer_id=cycle.farmer_id, status=CycleStatus.ACTIVE)
    return active_cycles.exclude(id=cycle.id).first()


def _close_cycle(op: Op, cycle: SeasonCycle) -> None:
    cycle.status = CycleStatus.CLOSED
    op.lock.save_record(cycle)
