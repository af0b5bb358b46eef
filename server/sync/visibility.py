"""Delivers or withdraws whole farmers, with every record under them, when access changes."""

from collections.abc import Collection, Iterator, Sequence
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db.models import BigIntegerField, F, Func, UUIDField, Value

from clinics.locking import ClinicLock
from common.models import SyncedModel
from farmers.models import Farmer
from sync.entities import list_farmer_record_models
from sync.removals import publish_revocations

UPDATE_BATCH_SIZE = 500


def list_farmer_records(
    farmer_ids: Collection[UUID],
) -> Iterator[tuple[type[SyncedModel], list[UUID]]]:
    """Yield each model with the ids of its rows that are, or are under, these farmers."""
    yield Farmer, list(farmer_ids)
    for model in list_farmer_record_models():
        rows = model._default_manager.filter(farmer_id__in=farmer_ids)
        yield model, list(rows.values_list("id", flat=True))


def republish_farmers(lock: ClinicLock, farmer_ids: Collection[UUID]) -> None:
    """Give the farmers' whole history new versions, so that a new viewer's next pull has it."""
    for model, record_ids in list_farmer_records(farmer_ids):
        republish_records(lock, model, record_ids)


def revoke_farmers(lock: ClinicLock, farmer_ids: Collection[UUID], member_id: UUID) -> None:
    for model, record_ids in list_farmer_records(farmer_ids):
        publish_revocations(lock, model, record_ids, [member_id])


def republish_records(
    lock: ClinicLock, model: type[SyncedModel], record_ids: Sequence[UUID]
) -> None:
    """Give each row its own new version, with one UPDATE per batch."""
    for start in range(0, len(record_ids), UPDATE_BATCH_SIZE):
        batch = list(record_ids[start : start + UPDATE_BATCH_SIZE])
        position = Func(
            Value(batch, output_field=ArrayField(UUIDField())),
            F("id"),
            function="ARRAY_POSITION",
            output_field=BigIntegerField(),
        )
        model._default_manager.filter(id__in=batch).update(version=position + lock.change_version)
        lock.change_version += len(batch)
