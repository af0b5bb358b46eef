"""GET /sync/changes: the records that a member sees, in pages that follow their versions."""

import json
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, replace
from typing import Any, NamedTuple

from django.db.models import F, QuerySet, TextField, Value
from django.db.models.functions import Cast
from rest_framework import status

from accounts.models import Member
from clinics.models import Clinic
from common.error_codes import ErrorCode
from common.errors import ApiError
from farmers.models import FarmerRecord
from sync.cursors import Cursor
from sync.registry import HANDLERS
from sync.sources import REMOVALS, Sources, select_changed_sources


class Change(NamedTuple):
    version: int
    entity: str
    entity_id: str
    # PostgreSQL's own text. Decoding and encoding it again would double the time of a page.
    record_json: str
    # The farmer that the record is under, or empty.
    farmer_id: str = ""

    def to_json(self) -> str:
        return (
            f'{{"entity":"{self.entity}","entityId":"{self.entity_id}",'
            f'"record":{self.record_json}}}'
        )


@dataclass(frozen=True)
class ChangePage:
    changes: list[Change]
    cursor: Cursor

    def to_json(self) -> str:
        """Return the body that ChangePageSerializer describes."""
        members = {
            "changes": f"[{','.join(change.to_json() for change in self.changes)}]",
            "cursor": json.dumps(self.cursor.encode()),
            "hasMore": json.dumps(self.cursor.remaining_count > 0),
            "remainingCount": json.dumps(self.cursor.remaining_count),
        }
        return "{" + ",".join(f'"{name}":{value}' for name, value in members.items()) + "}"


def pull_changes(member: Member, encoded_cursor: str | None, limit: int) -> ChangePage:
    """Return the next page. It takes no lock: a row written meanwhile moves to a later page."""
    clinic = Clinic.objects.only("change_version", "sync_epoch").get(id=member.clinic_id)
    cursor = _read_cursor(clinic, member, encoded_cursor)
    final_cursor = replace(cursor, version=clinic.change_version, remaining_count=0)
    if cursor.version == clinic.change_version:
        return ChangePage([], final_cursor)

    sources = select_changed_sources(member, cursor.version, clinic.change_version)
    # No two rows share a version, so a range this short fits in the page.
    if not sources or clinic.change_version - cursor.version <= limit:
        return ChangePage(_read_changes(sources), final_cursor)

    positions = _list_first_positions(sources, limit + 1)
    if len(positions) <= limit:
        return ChangePage(_read_changes(_narrow_sources(sources, positions)), final_cursor)

    positions = positions[:limit]
    pending_count = cursor.remaining_count or _count_rows(sources)
    next_cursor = replace(
        cursor, version=positions[-1][0], remaining_count=max(pending_count - limit, 1)
    )
    return ChangePage(_read_changes(_narrow_sources(sources, positions)), next_cursor)


def _read_cursor(clinic: Clinic, member: Member, encoded_cursor: str | None) -> Cursor:
    if not encoded_cursor:
        return Cursor(clinic.sync_epoch, member.role, member.version, version=0)
    cursor = Cursor.decode(encoded_cursor)
    # A version from the future reveals a restore even if the epoch was not replaced.
    if cursor.epoch != clinic.sync_epoch or not 0 <= cursor.version <= clinic.change_version:
        raise _create_expiry_error("epoch", "The database was restored")
    if (cursor.role, cursor.member_version) != (member.role, member.version):
        raise _create_expiry_error("role", "The member's role has changed")
    return cursor


def _create_expiry_error(field: str, reason: str) -> ApiError:
    message = f"{reason} since cursor was issued. Pull again without a cursor."
    return ApiError(
        ErrorCode.CURSOR_EXPIRED, message, field=field, status_code=status.HTTP_410_GONE
    )


def _list_first_positions(sources: Sources, count: int) -> list[tuple[int, str]]:
    """Return the version and the source of the first `count` rows across all sources."""
    first, *others = (
        rows.annotate(source=Value(name))
        .order_by("version")
        .values_list("version", "source")[:count]
        for name, rows in sources.items()
    )
    if not others:
        return list(first)
    return list(first.union(*others, all=True).order_by("version")[:count])


def _count_rows(sources: Sources) -> int:
    first, *others = (rows.values("version") for rows in sources.values())
    return first.union(*others, all=True).count()


def _narrow_sources(sources: Sources, positions: list[tuple[int, str]]) -> Sources:
    """Keep the sources that `positions` names, up to its last version."""
    names = {name for _, name in positions}
    return {name: sources[name].filter(version__lte=positions[-1][0]) for name in names}


def _read_changes(sources: Sources) -> list[Change]:
    changes: list[Change] = []
    for name, rows in sources.items():
        changes += _read_removals(rows) if name == REMOVALS else _read_records(name, rows)

    # A record that was unshared and shared again appears once, in its latest state.
    latest_changes = {(change.entity, change.entity_id): change for change in sorted(changes)}
    return _group_changes(latest_changes.values())


def _group_changes(changes: Iterable[Change]) -> list[Change]:
    """Put the changes of one entity and farmer side by side, where gzip finds what they share."""
    groups: dict[str, dict[str, list[Change]]] = defaultdict(lambda: defaultdict(list))
    for change in changes:
        groups[change.entity][change.farmer_id].append(change)
    return [
        change for by_farmer in groups.values() for group in by_farmer.values() for change in group
    ]


def _read_records(entity: str, rows: QuerySet[Any]) -> list[Change]:
    handler = HANDLERS[entity]
    farmer_id = F("farmer_id") if issubclass(handler.model, FarmerRecord) else Value("")
    texts = (Cast(value, TextField()) for value in ("id", handler.record_expression, farmer_id))
    return [Change(version, entity, *row) for version, *row in rows.values_list("version", *texts)]


def _read_removals(removals: QuerySet[Any]) -> list[Change]:
    values = removals.values_list("version", "entity", Cast("entity_id", TextField()))
    return [Change(version, entity, entity_id, "null") for version, entity, entity_id in values]
