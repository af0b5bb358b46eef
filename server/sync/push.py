"""POST /sync/ops: applies each op of a batch once, atomically and independently of the others."""

from datetime import datetime
from typing import Any, TypedDict
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from accounts.models import Member
from clinics.locking import ClinicLock, lock_clinic
from common.error_codes import ErrorCode
from common.errors import ApiError, ErrorBody
from common.records import JsonObject
from common.serializers import validate_data
from common.text import sanitize_echo
from sync.engine import apply_op, resolve_base_op_id
from sync.handlers.base import EntityHandler
from sync.log import log_rejection, take_snapshot
from sync.models import OpStatus, ProcessedOp
from sync.ops import ClockCorrection, Op
from sync.payloads import exceeds_depth
from sync.registry import HANDLERS
from sync.serializers import OpSerializer

MAX_OP_DEPTH = 8
LOST_FARMER_CODES = (ErrorCode.FARMER_DELETED, ErrorCode.FARMER_NOT_SHARED)


class OpResult(TypedDict):
    id: str
    status: str
    record: JsonObject | None
    error: ErrorBody | None


def push_ops(member: Member, raw_ops: list[object], sent_at: datetime | None) -> list[OpResult]:
    clock = ClockCorrection(received_at=timezone.now(), sent_at=sent_at)
    with lock_clinic(member.clinic_id) as lock:
        return [_process_raw_op(lock, member, clock, raw_op) for raw_op in raw_ops]


def _process_raw_op(
    lock: ClinicLock, member: Member, clock: ClockCorrection, raw_op: object
) -> OpResult:
    result_id = _get_result_id(raw_op)
    try:
        op = _parse_op(lock, member, clock, raw_op)
    except (ApiError, ValidationError) as error:
        body = _describe_error(error)
        return {"id": result_id, "status": OpStatus.REJECTED, "record": None, "error": body}

    processed = ProcessedOp.objects.filter(clinic=lock.clinic, op_id=op.id).first()
    if processed is None:
        processed = _process_op(HANDLERS[op.entity], op)
    record = _read_visible_record(member, processed)
    return {"id": result_id, "status": processed.status, "record": record, "error": processed.error}


def _parse_op(lock: ClinicLock, member: Member, clock: ClockCorrection, raw_op: object) -> Op:
    if not isinstance(raw_op, dict) or exceeds_depth(raw_op, MAX_OP_DEPTH):
        message = f"An op must be an object of at most {MAX_OP_DEPTH} levels."
        raise ApiError(ErrorCode.INVALID_FIELD, message)
    data = validate_data(OpSerializer, raw_op)
    return Op(
        lock=lock,
        member=member,
        id=data["id"],
        entity=data["entity"],
        entity_id=data["entityId"],
        type=data["op"],
        payload=data.get("payload") or {},
        updated_at=clock.correct_instant(data["updatedAt"]),
        base_op_id=data.get("baseOpId"),
    )


def _process_op(handler: EntityHandler[Any], op: Op) -> ProcessedOp:
    processed = ProcessedOp(
        clinic=op.lock.clinic,
        op_id=op.id,
        member=op.member,
        entity=op.entity,
        entity_id=op.entity_id,
    )
    try:
        with transaction.atomic():
            processed.status = apply_op(handler, op)
    except (ApiError, ValidationError) as error:
        # The savepoint has undone the op in the database, but not in the lock's instance.
        op.lock.clinic.refresh_from_db()
        processed.status = OpStatus.REJECTED
        processed.error = _describe_error(error)
        if processed.error["code"] == ErrorCode.PARENT_MISSING:
            # Not remembered: the phone sends the same op again after its parent.
            return processed
        if handler.logs_rejections or processed.error["code"] in LOST_FARMER_CODES:
            _log_rejected_op(handler, op, processed.error)

    processed.resulting_op_id = _get_resulting_op_id(handler, op)
    processed.save()
    return processed


def _log_rejected_op(handler: EntityHandler[Any], op: Op, error: ErrorBody) -> None:
    stored = handler.find_row(op)
    winner = take_snapshot(handler, stored) if stored else None
    log_rejection(op, winner.scope if winner else handler.get_payload_scope(op), winner, error)


def _get_resulting_op_id(handler: EntityHandler[Any], op: Op) -> UUID | None:
    is_last_op = handler.model._default_manager.filter(id=op.entity_id, last_op_id=op.id).exists()
    return op.id if is_last_op else resolve_base_op_id(op)


def _read_visible_record(member: Member, processed: ProcessedOp) -> JsonObject | None:
    if processed.status == OpStatus.REJECTED:
        return None
    handler = HANDLERS[processed.entity]
    records = handler.read_records(handler.select_visible(member).filter(id=processed.entity_id))
    return records[0] if records else None


def _get_result_id(raw_op: object) -> str:
    op_id = raw_op.get("id") if isinstance(raw_op, dict) else None
    return sanitize_echo(op_id) if isinstance(op_id, str) else ""


def _describe_error(error: ApiError | ValidationError) -> ErrorBody:
    api_error = error if isinstance(error, ApiError) else ApiError.from_validation_error(error)
    return api_error.to_body()
