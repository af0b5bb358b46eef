"""GET /sync/changes: the records that a member sees, in the order of their versions."""

from dataclasses import dataclass, replace
from typing import Any, TypedDict

from django.db.models import QuerySet, Value
from rest_framework import status

from accounts.models import Member
from clinics.models import Clinic
from common.error_codes import ErrorCode
from common.errors import ApiError
from common.records import JsonObject
from sync.cursors import Cursor
from sync.registry import HANDLERS
from sync.removals import select_visible_removals

# The name of the Removal table among the sources. The other sources are named by their entity.
REMOVALS = "removals"


class Change(TypedDict):
    entity: str
    entityId: str
    record: JsonObject | None


@dataclass(frozen=True)
class ChangePage:
    changes: list[Change]
    cursor: Cursor

    @property
    def has_more(self) -> bool:
        return self.cursor.remaining_count > 0


def pull_changes(member: Member, encoded_cursor: str | None, limit: int) -> ChangePage:
    """Return the next page. It takes no lock: a row written meanwhile moves to a later page."""
    clinic = Clinic.objects.only("change_version", "sync_epoch").get(id=member.clinic_id)
    cursor = _read_cursor(clinic, member, encoded_cursor)
    final_cursor = replace(cursor, version=clinic.change_version, remaining_count=0)
    if cursor.version == clinic.change_version:
        return ChangePage([], final_cursor)

    sources = _select_sources(member, cursor.version, clinic.change_version)
    positions = _list_first_positions(sources, limit + 1)
    if len(positions) <= limit:
        return ChangePage(_read_changes(sources, positions), final_cursor)

    positions = positions[:limit]
    pending_count = cursor.remaining_count or _count_rows(sources)
    next_cursor = replace(
        cursor, version=positions[-1][0], remaining_count=max(pending_count - limit, 1)
    )
    return ChangePage(_read_changes(sources, positions), next_cursor)


def _read_cursor(clinic: Clinic, member: Member, encoded_cursor: str | None) -> Cursor:
    if not encoded_cursor:
        return Cursor(clinic.sync_epoch, member.role, version=0)
    cursor = Cursor.decode(encoded_cursor)
    # A version from the future reveals a restore even if the epoch was not replaced.
    if cursor.epoch != clinic.sync_epoch or not 0 <= cursor.version <= clinic.change_version:
        raise _create_expiry_error("epoch", "The database was restored")
    if cursor.role != member.role:
        raise _create_expiry_error("role", "The member's role has changed")
    return cursor


def _create_expiry_error(field: str, reason: str) -> ApiError:
    message = f"{reason} since cursor was issued. Pull again without a cursor."
    return ApiError(
        ErrorCode.CURSOR_EXPIRED, message, field=field, status_code=status.HTTP_410_GONE
    )


def _select_sources(
    member: Member, after_version: int, last_version: int
) -> dict[str, QuerySet[Any]]:
    sources = {entity: handler.select_visible(member) for entity, handler in HANDLERS.items()}
    sources[REMOVALS] = select_visible_removals(member)
    return {
        name: rows.filter(version__gt=after_version, version__lte=last_version)
        for name, rows in sources.items()
    }


def _list_first_positions(sources: dict[str, QuerySet[Any]], count: int) -> list[tuple[int, str]]:
    """Return the version and the source of the first `count` rows across all sources."""
    first, *others = (
        rows.annotate(source=Value(name))
        .order_by("version")
        .values_list("version", "source")[:count]
        for name, rows in sources.items()
    )
    return list(first.union(*others, all=True).order_by("version")[:count])


def _count_rows(sources: dict[str, QuerySet[Any]]) -> int:
    first, *others = (rows.values("version") for rows in sources.values())
    return first.union(*others, all=True).count()


def _read_changes(
    sources: dict[str, QuerySet[Any]], positions: list[tuple[int, str]]
) -> list[Change]:
    """Read the page with one query per source that it touches."""
    changes_by_version: dict[int, Change] = {}
    for name in {name for _, name in positions}:
        rows = sources[name].filter(version__lte=positions[-1][0])
        changes_by_version |= _read_removals(rows) if name == REMOVALS else _read_rows(name, rows)

    # A record that was unshared and shared again appears once, in its latest state.
    ordered_changes = (changes_by_version[version] for version in sorted(changes_by_version))
    latest_changes = {(change["entity"], change["entityId"]): change for change in ordered_changes}
    return list(latest_changes.values())


def _read_rows(entity: str, rows: QuerySet[Any]) -> dict[int, Change]:
    return {
        version: {"entity": entity, "entityId": record["id"], "record": record}
        for version, record in rows.values_list("version", HANDLERS[entity].record_expression)
    }


def _read_removals(removals: QuerySet[Any]) -> dict[int, Change]:
    return {
        version: {"entity": entity, "entityId": str(entity_id), "record": None}
        for version, entity, entity_id in removals.values_list("version", "entity", "entity_id")
    }
