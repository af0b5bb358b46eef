from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from functools import partial
from typing import TypeVar
from uuid import UUID

from django.db import transaction

from clinics.models import Clinic
from clinics.notifications import notify_changes
from common.models import INSERT_BATCH_SIZE, SyncedModel

RecordT = TypeVar("RecordT", bound=SyncedModel)


class ClinicLock:
    """Proof that the current transaction holds the clinic's row lock, and its version counter."""

    def __init__(self, clinic: Clinic) -> None:
        self.clinic = clinic
        self.change_version = clinic.change_version

    def allocate_version(self) -> int:
        self.change_version += 1
        return self.change_version

    def save_record(self, record: SyncedModel) -> None:
        """Save `record` with a new version, so that phones pull it."""
        record.version = self.allocate_version()
        record.save()

    def create_records(self, model: type[RecordT], records: Sequence[RecordT]) -> None:
        """Insert new `records` in bulk, each with a version of its own."""
        for record in records:
            record.version = self.allocate_version()
        model._default_manager.bulk_create(records, batch_size=INSERT_BATCH_SIZE)


@contextmanager
def lock_clinic(clinic_id: UUID) -> Iterator[ClinicLock]:
    """Run the block as the clinic's only write transaction, so commit order is version order.

    Connected phones are notified after the commit if the block allocated a version.
    The lock is not reentrant: pass the ClinicLock to the functions that write.
    """
    with transaction.atomic():
        clinic = Clinic.objects.select_for_update(no_key=True).get(id=clinic_id)
        initial_version = clinic.change_version
        lock = ClinicLock(clinic)
        yield lock
        if lock.change_version != initial_version:
            Clinic.objects.filter(id=clinic_id).update(change_version=lock.change_version)
            transaction.on_commit(partial(notify_changes, clinic_id))
