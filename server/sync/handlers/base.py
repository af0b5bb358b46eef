"""The parts of an entity that differ. sync/engine.py holds the rules that all of them share."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import cached_property
from typing import Any, ClassVar, Generic, TypeVar
from uuid import UUID

from django.db.models import QuerySet
from django.db.models.expressions import Combinable
from rest_framework.serializers import Serializer

from accounts.models import Member
from common.error_codes import ErrorCode
from common.errors import ApiError
from common.expressions import precompile_expression
from common.models import SyncedModel
from common.records import JsonObject, ValidatedData, build_record_expression
from farmers.models import FarmerRecord
from farmers.selectors import build_visibility_filter, get_assigned_member_ids
from sync.entities import Scope, get_entity_name
from sync.ops import Op
from sync.payloads import parse_uuid
from sync.references import get_visible_farmer
from sync.removals import publish_deletions, publish_revocations

RowT = TypeVar("RowT", bound=SyncedModel)
FarmerRowT = TypeVar("FarmerRowT", bound=FarmerRecord)


@dataclass(frozen=True)
class Edit(Generic[RowT]):
    """A create or an update that has passed validation and the conflict rule."""

    # Unsaved, with the payload's columns assigned.
    row: RowT
    # The row before the edit. None for a create.
    stored: RowT | None
    data: ValidatedData


class EntityHandler(Generic[RowT]):
    """By default the whole clinic sees an entity, an admin writes it and nobody deletes it."""

    model: type[RowT]
    serializer_class: ClassVar[type[Serializer[Any]]]
    # The SQL of the record's fields that are not columns.
    computed_fields: ClassVar[Mapping[str, Combinable]] = {}

    is_writable = True
    is_editable = True
    is_deletable = False
    # Whether every rejected op is logged, since it may hold field work or money.
    logs_rejections = False
    # Names on the wire. A payload of one forward-only instant bypasses the conflict rule.
    immutable_fields: ClassVar[tuple[str, ...]] = ()
    forward_only_fields: ClassVar[tuple[str, ...]] = ()

    @property
    def entity(self) -> str:
        return get_entity_name(self.model)

    @cached_property
    def record_expression(self) -> Combinable:
        expression = build_record_expression(self.serializer_class, self.computed_fields)
        return precompile_expression(self.model, expression)

    def select_visible(self, member: Member) -> QuerySet[RowT]:
        return self.model._default_manager.filter(clinic_id=member.clinic_id)

    def read_records(self, rows: QuerySet[RowT]) -> list[JsonObject]:
        return list(rows.order_by("version").values_list(self.record_expression, flat=True))

    def read_record(self, record_id: UUID) -> JsonObject:
        """Return a stored record without regard to who sees it."""
        return self.read_records(self.model._default_manager.filter(id=record_id))[0]

    def find_row(self, op: Op) -> RowT | None:
        return self.model._default_manager.filter(clinic=op.lock.clinic, id=op.entity_id).first()

    def get_scope(self, row: RowT) -> Scope:
        return Scope()

    def get_payload_scope(self, op: Op) -> Scope:
        """Return the scope that the payload of a create asks for. The payload may be invalid."""
        return Scope()

    def authorize(self, op: Op, stored: RowT | None) -> None:
        """Raise ApiError unless the member may write the entity, and `stored` if it exists."""
        check_permission(op.member.is_admin, "the admin role")

    def is_final(self, stored: RowT) -> bool:
        """Whether every further edit loses."""
        return False

    def is_one_field_op(self, op: Op) -> bool:
        return len(op.payload) == 1 and next(iter(op.payload)) in self.forward_only_fields

    def apply_one_field_op(self, op: Op, edit: Edit[RowT]) -> None:
        op.lock.save_record(edit.row)

    def save(self, op: Op, edit: Edit[RowT]) -> None:
        """Check the entity's references and rules, set the server's fields and write the row."""
        op.lock.save_record(edit.row)

    def check_delete(self, op: Op, stored: RowT) -> None:
        """Raise ApiError if a rule of the entity forbids the delete."""

    def delete(self, op: Op, stored: RowT) -> None:
        publish_deletions(op.lock, self.model, [stored.id], self.get_scope(stored))
        stored.delete()


class FarmerRecordHandler(EntityHandler[FarmerRowT]):
    """An entity under a farmer, which every member who sees that farmer reads and writes."""

    def select_visible(self, member: Member) -> QuerySet[FarmerRowT]:
        return self.model._default_manager.filter(build_visibility_filter(member))

    def get_scope(self, row: FarmerRowT) -> Scope:
        return Scope(farmer_id=row.farmer_id)

    def get_payload_scope(self, op: Op) -> Scope:
        return Scope(farmer_id=parse_uuid(op.payload.get("farmerId")))

    def authorize(self, op: Op, stored: FarmerRowT | None) -> None:
        if stored is not None:
            stored.farmer = get_visible_farmer(op, stored.farmer_id)

    def assign_farmer(self, op: Op, edit: Edit[FarmerRowT]) -> None:
        """Check the farmer of a new or moved row, and withdraw it from those who lose it."""
        row, stored = edit.row, edit.stored
        if stored is not None and stored.farmer_id == row.farmer_id:
            return
        row.farmer = get_visible_farmer(op, row.farmer_id)
        if stored is not None:
            lost_ids = get_assigned_member_ids(stored.farmer) - get_assigned_member_ids(row.farmer)
            publish_revocations(op.lock, self.model, [row.id], lost_ids)

    def delete(self, op: Op, stored: FarmerRowT) -> None:
        member_ids = get_assigned_member_ids(stored.farmer)
        publish_deletions(op.lock, self.model, [stored.id], self.get_scope(stored), member_ids)
        stored.delete()


def check_permission(is_permitted: bool, requirement: str) -> None:
    if not is_permitted:
        raise ApiError(ErrorCode.PERMISSION_DENIED, f"This op requires {requirement}.")
