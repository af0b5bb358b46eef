"""Writes the sync log, which holds every version that the server did not keep."""

from dataclasses import dataclass
from uuid import UUID

from common.errors import ErrorBody
from common.records import JsonObject
from sync.entities import Scope
from sync.handlers.base import EntityHandler, RowT
from sync.models import LogEntry, LogKind, OpType, ProcessedOp
from sync.ops import Op
from sync.payloads import sanitize_json


@dataclass(frozen=True)
class Snapshot:
    record: JsonObject
    scope: Scope


def take_snapshot(handler: EntityHandler[RowT], row: RowT) -> Snapshot:
    return Snapshot(handler.read_record(row.id), handler.get_scope(row))


def log_losing_payload(op: Op, scope: Scope, winner: Snapshot | None) -> None:
    _build_op_entry(op, LogKind.LOSING_VERSION, scope, winner).save()


def log_rejection(op: Op, scope: Scope, winner: Snapshot | None, error: ErrorBody) -> None:
    entry = _build_op_entry(op, LogKind.REJECTED, scope, winner)
    entry.error = error
    entry.save()


def log_removed_payment(op: Op, payment: Snapshot) -> None:
    entry = _build_op_entry(op, LogKind.REMOVED_PAYMENT, payment.scope, winner=None)
    entry.losing_version = payment.record
    entry.is_payload = False
    entry.save()


def log_losing_record(op: Op, loser: Snapshot, winner: Snapshot | None) -> None:
    """Log a stored version that `op` replaced without having seen it, under its own author."""
    entry = _build_op_entry(op, LogKind.LOSING_VERSION, loser.scope, winner)
    entry.entity_id = loser.record["id"]
    entry.op_id = loser.record["lastOpId"]
    entry.op_type = OpType.UPSERT
    entry.member_id = _find_author_id(op, loser.record["lastOpId"])
    entry.edited_at = loser.record["updatedAt"]
    entry.losing_version = loser.record
    entry.is_payload = False
    entry.save()


def _build_op_entry(op: Op, kind: LogKind, scope: Scope, winner: Snapshot | None) -> LogEntry:
    return LogEntry(
        clinic=op.lock.clinic,
        kind=kind,
        entity=op.entity,
        entity_id=op.entity_id,
        op_id=op.id,
        op_type=op.type,
        member_id=op.member.id,
        edited_at=op.updated_at,
        losing_version={} if op.is_delete else sanitize_json(op.payload),
        is_payload=True,
        farmer_id=scope.farmer_id,
        owner_id=scope.owner_id,
        winning_record=winner.record if winner else None,
        winning_farmer_id=winner.scope.farmer_id if winner else None,
    )


def _find_author_id(op: Op, op_id: str | None) -> UUID | None:
    if op_id is None:
        return None
    processed_ops = ProcessedOp.objects.filter(clinic=op.lock.clinic, op_id=op_id)
    return processed_ops.values_list("member_id", flat=True).first()
