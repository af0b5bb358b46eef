"""Base serializers of synced records, and the SQL that builds a record from its serializer.

A serializer declares an entity's fields once. It validates payloads and describes the schema,
while PostgreSQL builds the outgoing JSON, which is several times faster than DRF.
"""

import uuid
from collections.abc import Mapping
from typing import Any

from django.contrib.postgres.expressions import ArraySubquery
from django.db import models
from django.db.models import F, Func, OuterRef, Value
from django.db.models.expressions import Combinable
from django.db.models.functions import Cast
from drf_spectacular.extensions import OpenApiSerializerExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction
from rest_framework import serializers

from common.error_codes import ErrorCode
from common.fields import InstantField, NameField, QuantityField
from common.models import MAX_LINE_ID_LENGTH

MAX_LINE_COUNT = 300
OUTPUT_KEYWORDS = {"type", "format", "enum", "items", "nullable", "description"}

# A record or a payload as it travels: camelCase keys and JSON values.
JsonObject = dict[str, Any]
# A serializer's validated data: model attribute names and Python values.
ValidatedData = dict[str, Any]


class SyncedSerializer(serializers.Serializer[Any]):
    """A record or a part of one. The server owns the read-only fields."""


class RecordSerializer(SyncedSerializer):
    id = serializers.UUIDField(read_only=True)
    updatedAt = InstantField(source="updated_at", read_only=True)
    lastOpId = serializers.UUIDField(source="last_op_id", read_only=True, allow_null=True)


class LineSerializer(SyncedSerializer):
    id = NameField(
        source="line_id", max_length=MAX_LINE_ID_LENGTH, default=lambda: str(uuid.uuid4())
    )


class LineListSerializer(serializers.ListSerializer[Any]):
    """The ordered lines of a record, which are stored as rows of their own table."""

    def to_internal_value(self, data: object) -> list[ValidatedData]:
        if isinstance(data, list) and len(data) > MAX_LINE_COUNT:
            raise serializers.ValidationError(
                f"The list exceeds the limit of {MAX_LINE_COUNT} items.",
                code=ErrorCode.TOO_MANY_LINES,
            )
        lines: list[ValidatedData] = super().to_internal_value(data)
        line_ids = [line["line_id"] for line in lines if "line_id" in line]
        if len(set(line_ids)) != len(line_ids):
            raise serializers.ValidationError("Each item needs a different id.")
        return lines


class EmbeddedListSerializer(LineListSerializer):
    """A list that is stored in a JSON column, in the form in which it travels."""

    def validate(self, attrs: list[ValidatedData]) -> list[JsonObject]:
        return self.to_representation(attrs)


def build_record_expression(
    serializer_class: type[serializers.Serializer[Any]],
    computed_fields: Mapping[str, Combinable] | None = None,
) -> Func:
    """Return the SQL of a row's record. `computed_fields` holds the fields that have no column."""
    fields = serializer_class().fields
    values = {name: _build_column_expression(field) for name, field in fields.items()}
    values.update(computed_fields or {})
    arguments = [argument for name, value in values.items() for argument in (Value(name), value)]
    # Faster than the jsonb of Django's JSONObject. psycopg decodes the result.
    return Func(*arguments, function="JSON_BUILD_OBJECT", output_field=models.Field())


def build_lines_expression(
    lines: models.QuerySet[Any], parent_field: str, serializer_class: type[LineSerializer]
) -> ArraySubquery:
    """Return the SQL of the `lines` whose `parent_field` is the outer row, in entry order."""
    ordered_lines = lines.filter(**{parent_field: OuterRef("id")}).order_by("position")
    return ArraySubquery(ordered_lines.values(line=build_record_expression(serializer_class)))


def _build_column_expression(field: "serializers.Field[Any, Any, Any, Any]") -> Combinable:
    column = F(str(field.source))
    if isinstance(field, QuantityField):
        return Cast(Func(column, function="TRIM_SCALE"), models.TextField())
    if isinstance(field, serializers.DecimalField):
        return Cast(column, models.TextField())
    if isinstance(field, serializers.DateTimeField):
        # Django sets the connection's time zone to UTC.
        iso_format = Value('YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
        return Func(column, iso_format, function="TO_CHAR", output_field=models.TextField())
    return column


class SyncedSerializerSchema(OpenApiSerializerExtension):  # type: ignore[no-untyped-call]
    """Describes a record as complete, and keeps the input rules to its request component."""

    target_class = SyncedSerializer
    match_subclasses = True

    def map_serializer(self, auto_schema: AutoSchema, direction: Direction) -> JsonObject:
        schema: JsonObject = auto_schema._map_serializer(  # type: ignore[no-untyped-call]
            self.target, direction, bypass_extensions=True
        )
        # Every subclass would inherit SyncedSerializer's docstring as its description.
        schema.pop("description", None)
        if direction == "response":
            properties = schema["properties"]
            schema["properties"] = {
                name: _drop_input_rules(properties[name]) for name in properties
            }
            schema["required"] = sorted(properties)
        return schema


def _drop_input_rules(field_schema: JsonObject) -> JsonObject:
    # A pattern that allows a blank value is a oneOf of two strings.
    keywords = {**field_schema.get("oneOf", [{}])[0], **field_schema}
    return {keyword: value for keyword, value in keywords.items() if keyword in OUTPUT_KEYWORDS}
