from collections.abc import Sequence

from clinics.locking import ClinicLock
from visits.models import PrescriptionLine, Visit


def save_visit(lock: ClinicLock, visit: Visit, lines: Sequence[PrescriptionLine]) -> None:
    """Save the visit and replace its lines with `lines`, in that order."""
    if not visit._state.adding:
        visit.lines.all().delete()
    lock.save_record(visit)
    for position, line in enumerate(lines):
        line.visit = visit
        line.position = position
    PrescriptionLine.objects.bulk_create(lines)
