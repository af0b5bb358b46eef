"""The payloads that are not records."""

from typing import Any

from rest_framework import serializers

from billing.models import BillStatus
from common.fields import InstantField

MAX_CURSOR_LENGTH = 200


class FarmerDeleteSerializer(serializers.Serializer[Any]):
    cursor = serializers.CharField(
        max_length=MAX_CURSOR_LENGTH, allow_null=True, allow_blank=True, required=False
    )


class BillCancelSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField([BillStatus.CANCELLED.value])


class VisitPdfSerializer(serializers.Serializer[Any]):
    pdfGeneratedAt = InstantField()


class FarmerReminderSerializer(serializers.Serializer[Any]):
    lastRemindedAt = InstantField()


PAYLOAD_SERIALIZERS: list[type[serializers.Serializer[Any]]] = [
    FarmerDeleteSerializer,
    BillCancelSerializer,
    VisitPdfSerializer,
    FarmerReminderSerializer,
]
