"""Turns an upsert's payload into an unsaved row."""

from copy import copy

from rest_framework.exceptions import ValidationError

from common.error_codes import ErrorCode
from common.errors import ApiError
from common.models import SyncedModel
from common.records import JsonObject, ValidatedData
from common.serializers import get_serializer, validate_data
from sync.handlers.base import Edit, EntityHandler, RowT
from sync.ops import Op
from sync.payloads import merge_payload


def build_create(handler: EntityHandler[RowT], op: Op) -> Edit[RowT]:
    data = validate_data(handler.serializer_class, op.payload)
    row = handler.model(
        id=op.entity_id, clinic=op.lock.clinic, updated_at=op.updated_at, last_op_id=op.id
    )
    _assign_columns(row, data)
    return Edit(row, stored=None, data=data)


def build_update(
    handler: EntityHandler[RowT], op: Op, stored: RowT, record: JsonObject
) -> Edit[RowT] | None:
    """Return the edit of `stored`, whose record is `record`, or None if it changes nothing."""
    data = validate_data(handler.serializer_class, merge_payload(record, op.payload))
    fields = get_serializer(handler.serializer_class).fields

    for name in handler.forward_only_fields:
        column = str(fields[name].source)
        data[column] = max(filter(None, [data[column], getattr(stored, column)]), default=None)
    for name in handler.immutable_fields:
        column = str(fields[name].source)
        if data[column] != getattr(stored, column):
            raise ApiError(ErrorCode.IMMUTABLE_FIELD, f"{name} cannot change.", field=name)

    if _is_unchanged(handler, record, data):
        return None
    if not handler.is_editable:
        raise ApiError(ErrorCode.IMMUTABLE_FIELD, f"A stored {handler.entity} cannot be edited.")
    row = copy(stored)
    _assign_columns(row, data)
    return Edit(row, stored, data)


def _is_unchanged(handler: EntityHandler[RowT], record: JsonObject, data: ValidatedData) -> bool:
    try:
        return validate_data(handler.serializer_class, record) == data
    except ValidationError:
        return False


def _assign_columns(row: SyncedModel, data: ValidatedData) -> None:
    for field in row._meta.concrete_fields:
        if field.attname in data:
            setattr(row, field.attname, data[field.attname])
