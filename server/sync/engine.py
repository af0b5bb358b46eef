"""The rules that apply an op to a record of any entity: tombstones and conflicts."""

from uuid import UUID

from common.error_codes import ErrorCode
from common.errors import ApiError
from common.models import SyncedModel
from farmers.services import record_farmer_activity
from sync.edits import build_create, build_update
from sync.entities import Scope
from sync.handlers.base import Edit, EntityHandler, RowT
from sync.log import log_losing_payload, log_losing_record, take_snapshot
from sync.models import OpStatus, ProcessedOp
from sync.ops import Op
from sync.references import create_parent_missing_error
from sync.removals import find_tombstone


def apply_op(handler: EntityHandler[RowT], op: Op) -> OpStatus:
    """Return `accepted` or `conflict`. An ApiError or a ValidationError rejects the op."""
    if not handler.is_writable or (op.is_delete and not handler.is_deletable):
        message = f"The entity {handler.entity} does not support {op.type}."
        raise ApiError(ErrorCode.OP_NOT_SUPPORTED, message, field="op")

    stored = handler.find_row(op)
    handler.authorize(op, stored)
    if stored is None:
        return _apply_to_missing_record(handler, op)
    if op.is_delete:
        return _apply_delete(handler, op, stored)
    return _apply_update(handler, op, stored)


def resolve_base_op_id(op: Op) -> UUID | None:
    """Return the op that wrote the version on which `op` is based.

    A phone's base may be an op that wrote no version, such as a rejected or a one-field op.
    """
    if op.base_op_id is None:
        return None
    base_op = ProcessedOp.objects.filter(clinic=op.lock.clinic, op_id=op.base_op_id).first()
    return base_op.resulting_op_id if base_op else op.base_op_id


def _apply_to_missing_record(handler: EntityHandler[RowT], op: Op) -> OpStatus:
    if handler.model._default_manager.filter(id=op.entity_id).exists():
        raise ApiError(ErrorCode.ID_CONFLICT, "entityId is already in use.", field="entityId")
    if op.is_delete:
        return OpStatus.ACCEPTED

    tombstone = find_tombstone(op.lock.clinic.id, handler.model, op.entity_id)
    if tombstone is not None:
        log_losing_payload(op, Scope(tombstone.farmer_id, tombstone.owner_id), winner=None)
        return OpStatus.CONFLICT
    if handler.is_one_field_op(op):
        raise create_parent_missing_error("entityId")

    edit = build_create(handler, op)
    handler.save(op, edit)
    _record_activity(op, handler.get_scope(edit.row))
    return OpStatus.ACCEPTED


def _apply_update(handler: EntityHandler[RowT], op: Op, stored: RowT) -> OpStatus:
    snapshot = take_snapshot(handler, stored)
    edit = build_update(handler, op, stored, snapshot.record)

    if handler.is_one_field_op(op):
        if edit is not None:
            handler.apply_one_field_op(op, edit)
            _record_activity(op, snapshot.scope)
        return OpStatus.ACCEPTED

    has_seen_stored = _has_seen(op, stored)
    is_winner = has_seen_stored or op.updated_at > stored.updated_at
    if handler.is_final(stored) or (edit is not None and not is_winner):
        log_losing_payload(op, snapshot.scope, winner=snapshot)
        return OpStatus.CONFLICT
    if edit is None:
        # Nothing is lost and no rule can be broken, as when Retry repeats an applied create.
        if is_winner:
            _stamp_row(op, stored)
            op.lock.save_record(stored)
        return OpStatus.ACCEPTED

    _save_edit(handler, op, edit)
    if not has_seen_stored:
        log_losing_record(op, snapshot, winner=take_snapshot(handler, edit.row))
    return OpStatus.ACCEPTED


def _apply_delete(handler: EntityHandler[RowT], op: Op, stored: RowT) -> OpStatus:
    handler.check_delete(op, stored)
    if handler.is_editable and not _has_seen(op, stored):
        snapshot = take_snapshot(handler, stored)
        if op.updated_at <= stored.updated_at:
            log_losing_payload(op, snapshot.scope, winner=snapshot)
            return OpStatus.CONFLICT
        log_losing_record(op, snapshot, winner=None)
    _record_activity(op, handler.get_scope(stored))
    handler.delete(op, stored)
    return OpStatus.ACCEPTED


def _has_seen(op: Op, stored: SyncedModel) -> bool:
    # A row that the server created, such as an imported one, has no last op: both ids are None.
    return stored.last_op_id == op.base_op_id or (
        op.base_op_id is not None and stored.last_op_id == resolve_base_op_id(op)
    )


def _save_edit(handler: EntityHandler[RowT], op: Op, edit: Edit[RowT]) -> None:
    _stamp_row(op, edit.row)
    handler.save(op, edit)
    _record_activity(op, handler.get_scope(edit.row))


def _stamp_row(op: Op, row: SyncedModel) -> None:
    row.last_op_id = op.id
    row.updated_at = max(row.updated_at, op.updated_at)


def _record_activity(op: Op, scope: Scope) -> None:
    if scope.farmer_id is not None:
        record_farmer_activity(op.lock, op.member, [scope.farmer_id])
