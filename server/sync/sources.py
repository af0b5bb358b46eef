"""The tables that a pull reads: one for each entity, and the removals."""

from functools import cache
from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.db.models import (
    BigIntegerField,
    Expression,
    F,
    Func,
    Model,
    OuterRef,
    QuerySet,
    Subquery,
)
from django.db.models.expressions import Combinable

from accounts.models import Member
from clinics.models import Clinic
from common.expressions import precompile_expression
from sync.models import Removal
from sync.registry import HANDLERS
from sync.removals import select_visible_removals

# Rows by the name of their source, which is an entity or REMOVALS.
Sources = dict[str, QuerySet[Any]]

REMOVALS = "removals"
SOURCE_MODELS: dict[str, type[Model]] = {
    **{entity: handler.model for entity, handler in HANDLERS.items()},
    REMOVALS: Removal,
}


def select_changed_sources(member: Member, after_version: int, last_version: int) -> Sources:
    """Select the member's rows in the range. A source that has no later row is left out."""
    clinics = Clinic.objects.filter(id=member.clinic_id)
    highest_versions = clinics.values_list(_build_highest_versions(), flat=True).get()
    return {
        name: _select_visible(member, name).filter(
            version__gt=after_version, version__lte=last_version
        )
        for name, version in zip(SOURCE_MODELS, highest_versions, strict=True)
        if version is not None and version > after_version
    }


def _select_visible(member: Member, name: str) -> QuerySet[Any]:
    if name == REMOVALS:
        return select_visible_removals(member)
    return HANDLERS[name].select_visible(member)


@cache
def _build_highest_versions() -> Expression:
    """Return the SQL of an array with the outer clinic's highest version in each source."""
    versions = Func(
        *map(_build_highest_version, SOURCE_MODELS.values()),
        template="ARRAY[%(expressions)s]",
        output_field=ArrayField(BigIntegerField()),
    )
    return precompile_expression(Clinic, versions)


def _build_highest_version(model: type[Model]) -> Combinable:
    if model is Clinic:
        return F("version")
    rows = model._default_manager.filter(clinic=OuterRef("id"))
    return Subquery(rows.order_by("-version").values("version")[:1])
