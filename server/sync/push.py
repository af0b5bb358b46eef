"""POST /sync/ops: applies each op of a batch once, atomically and independently of the others."""

from collections import defaultdict
from collections.abc import Iterator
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
    """Each result holds its record as the whole batch leaves it, as does the result of a replay."""
    clock = ClockCorrection(received_at=timezone.now(), sent_at=sent_at)
    with lock_clinic(member.clinic_id) as lock:
        outcomes = list(_process_raw_ops(lock, member, clock, raw_ops))
        records = _read_visible_records(member, outcomes)
    return [
        {
            "id": _get_result_id(raw_op),
            "status": outcome.status,
            "record": None if outcome.error else records.get((outcome.entity, outcome.entity_id)),
            "error": outcome.error,
        }
        for raw_op, outcome in zip(raw_ops, outcomes, strict=True)
    ]


def _process_raw_ops(
    lock: ClinicLock, member: Member, clock: ClockCorrection, raw_ops: list[object]
) -> Iterator[ProcessedOp]:
    """Yield the outcome of each op. One that a replay must not receive is left unsaved."""
    ops = [_parse_op(lock, member, clock, raw_op) for raw_op in raw_ops]
    op_ids = [op.id for op in ops if isinstance(op, Op)]
    saved_outcomes = {
        outcome.op_id: outcome
        for outcome in ProcessedOp.objects.filter(clinic=lock.clinic, op_id__in=op_ids)
    }
    for op in ops:
        if not isinstance(op, Op):
            yield ProcessedOp(status=OpStatus.REJECTED, error=op)
            continue
        outcome = saved_outcomes.get(op.id) or _process_op(HANDLERS[op.entity], op)
        if outcome.pk is not None:
            saved_outcomes[op.id] = outcome
        yield outcome


def _parse_op(
    lock: ClinicLock, member: Member, clock: ClockCorrection, raw_op: object
) -> Op | ErrorBody:
    if not isinstance(raw_op, dict) or exceeds_depth(raw_op, MAX_OP_DEPTH):
        message = f"An op must be an object of at most {MAX_OP_DEPTH} levels."
        return ApiError(ErrorCode.INVALID_FIELD, message).to_body()
    try:
        data = validate_data(OpSerializer, raw_op)
    except ValidationError as error:
        return _describe_error(error)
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


def _read_visible_records(
    member: Member, outcomes: list[ProcessedOp]
) -> dict[tuple[str, UUID], JsonObject]:
    """Return the records by entity and id, with one query per entity."""
    ids_by_entity = defaultdict(list)
    for outcome in outcomes:
        if outcome.status != OpStatus.REJECTED:
            ids_by_entity[outcome.entity].append(outcome.entity_id)

    records = {}
    for entity, record_ids in ids_by_entity.items():
        handler = HANDLERS[entity]
        for record in handler.read_records(
            handler.select_visible(member).filter(id__in=record_ids)
        ):
            records[entity, UUID(record["id"])] = record
    return records


def _get_result_id(raw_op: object) -> str:
    op_id = raw_op.get("id") if isinstance(raw_op, dict) else None
    return sanitize_echo(op_id) if isinstance(op_id, str) else ""


def _describe_error(error: ApiError | ValidationError) -> ErrorBody:
    api_error = error if isinstance(error, ApiError) else ApiError.from_validation_error(error)
    return api_error.to_body()
