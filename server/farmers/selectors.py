"""Who sees which farmer. Every read and write under a farmer goes through these rules."""

from functools import lru_cache
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet
from django.db.models.expressions import RawSQL

from accounts.models import Member
from farmers.models import Farmer, FarmerActivity, FarmerShare


def select_assigned_farmer_ids(member_id: UUID) -> QuerySet[Farmer, Any]:
    """Select the ids of the farmers that the member created or that are shared with them."""
    created = Farmer.objects.filter(created_by_id=member_id).values_list("id", flat=True)
    shared = FarmerShare.objects.filter(member_id=member_id).values_list("farmer_id", flat=True)
    return created.union(shared, all=True)


@lru_cache(maxsize=4096)
def _compile_assigned_farmer_ids(member_id: UUID) -> RawSQL:
    """Cache the subquery's SQL, never its result. A page of changes uses it up to 21 times."""
    return RawSQL(*select_assigned_farmer_ids(member_id).query.sql_with_params())  # noqa: S611


def build_visibility_filter(member: Member, farmer_id_field: str = "farmer_id") -> Q:
    """Match the rows of the member's clinic whose `farmer_id_field` is a farmer that they see."""
    in_clinic = Q(clinic_id=member.clinic_id)
    if member.is_admin:
        return in_clinic
    return in_clinic & Q(**{f"{farmer_id_field}__in": _compile_assigned_farmer_ids(member.id)})


def select_visible_farmers(member: Member) -> QuerySet[Farmer]:
    return Farmer.objects.filter(build_visibility_filter(member, "id"))


def can_see_farmer(member: Member, farmer: Farmer) -> bool:
    if can_manage_farmer(member, farmer):
        return True
    return FarmerShare.objects.filter(farmer=farmer, member=member).exists()


def can_manage_farmer(member: Member, farmer: Farmer) -> bool:
    """Whether the member may share, unshare and delete the farmer."""
    is_owner = member.is_admin or farmer.created_by_id == member.id
    return is_owner and farmer.clinic_id == member.clinic_id


def get_assigned_member_ids(farmer: Farmer) -> set[UUID]:
    """Return the members who see the farmer whatever their role."""
    shares = FarmerShare.objects.filter(farmer=farmer)
    return {farmer.created_by_id, *shares.values_list("member_id", flat=True)}


def has_colleague_changed_farmer(member: Member, farmer: Farmer, since_version: int) -> bool:
    activities = FarmerActivity.objects.filter(farmer=farmer, version__gt=since_version)
    return activities.exclude(member=member).exists()
