from dataclasses import dataclass

from django.db.models import Q, QuerySet

from accounts.models import Member
from common.records import JsonObject
from farmers.selectors import build_visibility_filter, select_visible_farmers
from sync.models import LogEntry
from sync.registry import HANDLERS


@dataclass(frozen=True)
class LogPage:
    entries: list[LogEntry]
    has_more: bool

    @property
    def cursor(self) -> str | None:
        return str(self.entries[-1].id) if self.has_more else None


def list_visible_records(member: Member, entity: str) -> list[JsonObject]:
    handler = HANDLERS[entity]
    return handler.read_records(handler.select_visible(member))


def get_catalog(member: Member) -> dict[str, list[JsonObject]]:
    return {
        "productTypes": list_visible_records(member, "productType"),
        "products": list_visible_records(member, "product"),
        "subProducts": list_visible_records(member, "subProduct"),
        "variants": list_visible_records(member, "variant"),
    }


def get_log_page(member: Member, before_id: int | None, limit: int) -> LogPage:
    """Return the entries that the member may see, newest first."""
    visible_entries = _select_visible_entries(member).select_related("member").order_by("-id")
    if before_id is not None:
        visible_entries = visible_entries.filter(id__lt=before_id)
    entries = list(visible_entries[: limit + 1])
    if not member.is_admin:
        _redact_hidden_farmers(member, entries)
    return LogPage(entries[:limit], has_more=len(entries) > limit)


def _select_visible_entries(member: Member) -> QuerySet[LogEntry]:
    entries = LogEntry.objects.filter(clinic_id=member.clinic_id)
    is_visible_record = build_visibility_filter(member) & Q(owner_id=None)
    is_own_payload = Q(member=member, is_payload=True, owner_id=None)
    return entries.filter(is_visible_record | is_own_payload | Q(owner_id=member.id))


def _redact_hidden_farmers(member: Member, entries: list[LogEntry]) -> None:
    """A member keeps their own losing payload after losing its farmer, but nothing else."""
    farmer_ids = {entry.farmer_id for entry in entries} | {
        entry.winning_farmer_id for entry in entries
    }
    farmers = select_visible_farmers(member).filter(id__in=farmer_ids - {None})
    visible_ids = {None, *farmers.values_list("id", flat=True)}
    for entry in entries:
        if entry.farmer_id not in visible_ids:
            entry.farmer_id = None
        if entry.winning_farmer_id not in visible_ids:
            entry.winning_record = None
