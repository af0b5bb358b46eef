from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common.error_codes import ErrorCode
from common.fields import InstantField
from common.serializers import ApiErrorSerializer
from sync.models import LogKind, OpStatus, OpType
from sync.payload_serializers import MAX_CURSOR_LENGTH
from sync.registry import HANDLERS
from sync.schema import EntityObjectField

MAX_OP_COUNT = 200
MAX_CHANGE_COUNT = 2000
DEFAULT_CHANGE_COUNT = 500
MAX_LOG_ENTRY_COUNT = 100
DEFAULT_LOG_ENTRY_COUNT = 50

ENTITY_HELP_TEXT = "Clients must accept new values."


class EntityNameField(serializers.ChoiceField):
    def to_internal_value(self, data: object) -> str:
        if not isinstance(data, str) or data not in HANDLERS:
            raise serializers.ValidationError(
                "entity is not known to this server.", code=ErrorCode.UNKNOWN_ENTITY
            )
        return data


class OpSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    entity = EntityNameField(list(HANDLERS))
    entityId = serializers.UUIDField()
    op = serializers.ChoiceField(OpType.choices)
    payload = EntityObjectField(
        allow_null=True,
        required=False,
        help_text="An omitted field keeps its stored value. Unknown fields are ignored.",
    )
    updatedAt = InstantField()
    baseOpId = serializers.UUIDField(allow_null=True, required=False)


@extend_schema_field(serializers.ListField(child=OpSerializer(), max_length=MAX_OP_COUNT))
class RawOpListField(serializers.Field[list[object], object, list[object], Any]):
    """Leaves the ops unvalidated, so that a malformed one rejects only itself."""

    def to_internal_value(self, data: object) -> list[object]:
        if not isinstance(data, list):
            raise serializers.ValidationError("ops must be an array.")
        if len(data) > MAX_OP_COUNT:
            raise serializers.ValidationError(
                f"ops exceeds the limit of {MAX_OP_COUNT} per request.", code=ErrorCode.TOO_MANY_OPS
            )
        return data


class PushSerializer(serializers.Serializer[Any]):
    sentAt = InstantField(allow_null=True, required=False, help_text="The phone's own time.")
    ops = RawOpListField()


class OpResultSerializer(serializers.Serializer[Any]):
    id = serializers.CharField(help_text="The op's id as sent, or empty if it had none.")
    status = serializers.ChoiceField(OpStatus.choices)
    record = EntityObjectField(
        allow_null=True, help_text="Null if the op is rejected or the record is deleted or hidden."
    )
    error = ApiErrorSerializer(allow_null=True)


class PushResultSerializer(serializers.Serializer[Any]):
    results = OpResultSerializer(many=True)


class PullQuerySerializer(serializers.Serializer[Any]):
    cursor = serializers.CharField(max_length=MAX_CURSOR_LENGTH, required=False)
    limit = serializers.IntegerField(
        min_value=1, max_value=MAX_CHANGE_COUNT, default=DEFAULT_CHANGE_COUNT
    )


class ChangeSerializer(serializers.Serializer[Any]):
    entity = serializers.CharField(help_text=ENTITY_HELP_TEXT)
    entityId = serializers.UUIDField()
    record = EntityObjectField(allow_null=True, help_text="Null if deleted or no longer visible.")


class ChangePageSerializer(serializers.Serializer[Any]):
    changes = ChangeSerializer(many=True)
    cursor = serializers.CharField()
    hasMore = serializers.BooleanField()
    remainingCount = serializers.IntegerField(
        help_text="The changes after this page, as counted when the pull began. 0 on the last page."
    )


class LogQuerySerializer(serializers.Serializer[Any]):
    cursor = serializers.RegexField(r"^[0-9]{1,18}$", required=False)
    limit = serializers.IntegerField(
        min_value=1, max_value=MAX_LOG_ENTRY_COUNT, default=DEFAULT_LOG_ENTRY_COUNT
    )


class LogEntrySerializer(serializers.Serializer[Any]):
    id = serializers.CharField()
    kind = serializers.ChoiceField(LogKind.choices)
    entity = serializers.CharField(help_text=ENTITY_HELP_TEXT)
    entityId = serializers.UUIDField(source="entity_id")
    op = serializers.ChoiceField(OpType.choices, source="op_type")
    opId = serializers.UUIDField(source="op_id", allow_null=True)
    farmerId = serializers.UUIDField(source="farmer_id", allow_null=True)
    memberId = serializers.UUIDField(
        source="member_id",
        allow_null=True,
        help_text="Who wrote the losing version or removed the payment.",
    )
    memberName = serializers.CharField(source="member.name", allow_null=True)
    editedAt = InstantField(source="edited_at")
    loggedAt = InstantField(source="logged_at")
    losingVersion = EntityObjectField(
        source="losing_version",
        help_text="A replaced or removed record, or a payload as sent, which may be invalid.",
    )
    winningRecord = EntityObjectField(
        source="winning_record",
        allow_null=True,
        help_text="The record as it was at loggedAt. Null if there was none or it is hidden.",
    )
    error = ApiErrorSerializer(allow_null=True)


class LogPageSerializer(serializers.Serializer[Any]):
    entries = LogEntrySerializer(many=True)
    cursor = serializers.CharField(allow_null=True)
    hasMore = serializers.BooleanField(source="has_more")


class TransferSerializer(serializers.Serializer[Any]):
    fromMemberId = serializers.UUIDField(source="from_member_id")
    toMemberId = serializers.UUIDField(source="to_member_id")


class TransferResultSerializer(serializers.Serializer[Any]):
    farmerCount = serializers.IntegerField(source="farmer_count")
    visitCount = serializers.IntegerField(source="visit_count")
