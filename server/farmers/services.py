from collections.abc import Iterable
from uuid import UUID

from accounts.models import Member
from clinics.locking import ClinicLock
from farmers.models import FarmerActivity


def record_farmer_activity(lock: ClinicLock, member: Member, farmer_ids: Iterable[UUID]) -> None:
    """Note that the member changed these farmers, which blocks a colleague's stale delete."""
    version = lock.allocate_version()
    FarmerActivity.objects.bulk_create(
        [
            FarmerActivity(farmer_id=farmer_id, member=member, version=version)
            for farmer_id in farmer_ids
        ],
        update_conflicts=True,
        unique_fields=["farmer", "member"],
        update_fields=["version"],
    )
