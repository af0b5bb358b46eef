"""Fields whose content depends on the entity, and their OpenAPI descriptions."""

from typing import Any

from drf_spectacular.extensions import OpenApiSerializerFieldExtension
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction
from rest_framework import serializers

from common.records import JsonObject
from sync.payload_serializers import PAYLOAD_SERIALIZERS
from sync.registry import HANDLERS

ANY_OBJECT = {"type": "object", "additionalProperties": {}}


class EntityObjectField(serializers.Field[JsonObject, object, JsonObject, Any]):
    """A payload in a request or a record in a response. Its entity's serializer checks it."""

    def to_internal_value(self, data: object) -> JsonObject:
        if not isinstance(data, dict):
            raise serializers.ValidationError("The value must be an object.")
        return data

    def to_representation(self, value: JsonObject) -> JsonObject:
        return value


class EntityObjectSchema(OpenApiSerializerFieldExtension):  # type: ignore[no-untyped-call]
    target_class = EntityObjectField

    def map_serializer_field(self, auto_schema: AutoSchema, direction: Direction) -> JsonObject:
        handlers = HANDLERS.values()
        if direction == "request":
            writable = [handler.serializer_class for handler in handlers if handler.is_writable]
            serializer_classes = [*writable, *PAYLOAD_SERIALIZERS]
        else:
            serializer_classes = [handler.serializer_class for handler in handlers]
        references = [
            auto_schema.resolve_serializer(serializer_class(), direction).ref
            for serializer_class in serializer_classes
        ]
        # The open object comes first, so that a generated validator keeps unknown fields and
        # entities and leaves the choice of a record's schema to its `entity`.
        return {"anyOf": [{**ANY_OBJECT, "nullable": self.target.allow_null}, *references]}
