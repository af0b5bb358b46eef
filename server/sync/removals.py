from collections.abc import Collection, Iterable
from uuid import UUID

from django.db.models import Q, QuerySet

from accounts.models import Member
from clinics.locking import ClinicLock
from common.models import SyncedModel
from sync.entities import Scope, get_entity_name
from sync.models import Removal

INSERT_BATCH_SIZE = 1000


def publish_deletions(
    lock: ClinicLock,
    model: type[SyncedModel],
    record_ids: Iterable[UUID],
    scope: Scope,
    member_ids: Collection[UUID] = (),
) -> None:
    """Leave tombstones. Under a farmer, `member_ids` are the members assigned to that farmer."""
    _create_removals(lock, model, record_ids, scope, member_ids, is_tombstone=True)


def publish_revocations(
    lock: ClinicLock,
    model: type[SyncedModel],
    record_ids: Iterable[UUID],
    member_ids: Collection[UUID],
) -> None:
    """Remove records that still exist from the phones of `member_ids`."""
    if member_ids:
        _create_removals(lock, model, record_ids, Scope(), member_ids, is_tombstone=False)


def find_tombstone(clinic_id: UUID, model: type[SyncedModel], record_id: UUID) -> Removal | None:
    return Removal.objects.filter(
        clinic_id=clinic_id, entity=get_entity_name(model), entity_id=record_id, is_tombstone=True
    ).first()


def select_visible_removals(member: Member) -> QuerySet[Removal]:
    removals = Removal.objects.filter(clinic_id=member.clinic_id)
    is_tombstone = Q(is_tombstone=True) & (Q(owner_id=None) | Q(owner_id=member.id))
    if member.is_admin:
        return removals.filter(is_tombstone)
    return removals.filter((is_tombstone & Q(farmer_id=None)) | Q(member_ids__contains=[member.id]))


def _create_removals(
    lock: ClinicLock,
    model: type[SyncedModel],
    record_ids: Iterable[UUID],
    scope: Scope,
    member_ids: Collection[UUID],
    *,
    is_tombstone: bool,
) -> None:
    removals = [
        Removal(
            clinic=lock.clinic,
            entity=get_entity_name(model),
            entity_id=record_id,
            version=lock.allocate_version(),
            is_tombstone=is_tombstone,
            farmer_id=scope.farmer_id,
            owner_id=scope.owner_id,
            member_ids=list(member_ids),
        )
        for record_id in record_ids
    ]
    Removal.objects.bulk_create(removals, batch_size=INSERT_BATCH_SIZE)
