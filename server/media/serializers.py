from typing import Any

from rest_framework import serializers

from common.records import ValidatedData
from media.models import MediaPurpose

THUMBNAIL = "thumbnail"


class MediaUploadSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="key")
    purpose = serializers.ChoiceField(MediaPurpose.choices, default=MediaPurpose.PHOTO.value)
    visitId = serializers.UUIDField(source="visit_id", required=False)
    file = serializers.FileField(allow_empty_file=True)

    def validate(self, attrs: ValidatedData) -> ValidatedData:
        visit_id = attrs.get("visit_id")
        if (attrs["purpose"] == MediaPurpose.PHOTO) != (visit_id is not None):
            raise serializers.ValidationError(
                {"visitId": "A photo needs a visitId, and a logo takes none."}
            )
        return {**attrs, "visit_id": visit_id}


class MediaKeySerializer(serializers.Serializer[Any]):
    key = serializers.UUIDField()
    isDeleted = serializers.BooleanField(
        required=False, help_text="Present when this key was stored before and has been deleted."
    )


class MediaQuerySerializer(serializers.Serializer[Any]):
    size = serializers.ChoiceField([THUMBNAIL], required=False)
