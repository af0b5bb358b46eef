from rest_framework import serializers

from common.error_codes import ErrorCode
from common.fields import (
    AmountField,
    CalendarDateField,
    CountField,
    InstantField,
    NameField,
    QuantityField,
    TextField,
    check_date_range,
)
from common.records import RecordSerializer, ValidatedData
from farmers.models import AnchorType, ConsultancyStatus, CycleStatus, Language
from farmers.phones import normalize_phone


class FarmerSerializer(RecordSerializer):
    clinicId = serializers.UUIDField(source="clinic_id", read_only=True)
    createdBy = serializers.UUIDField(source="created_by_id", read_only=True)
    name = NameField()
    phone = NameField(allow_blank=True, required=False, help_text="Ten digits, or empty.")
    village = NameField(allow_blank=True, required=False)
    crop = NameField(allow_blank=True, required=False)
    areaAcres = QuantityField(source="area_acres", allow_null=True, required=False)
    treeCount = CountField(source="tree_count", allow_null=True, required=False)
    notes = TextField(required=False)
    archived = serializers.BooleanField(required=False)
    language = serializers.ChoiceField(Language.choices, allow_null=True, required=False)
    plotName = NameField(source="plot_name", allow_blank=True, required=False)
    plotGroupId = serializers.UUIDField(source="plot_group_id", allow_null=True, required=False)
    lastRemindedAt = InstantField(source="last_reminded_at", allow_null=True, required=False)

    def validate_phone(self, text: str) -> str:
        phone = normalize_phone(text)
        if phone is None:
            raise serializers.ValidationError(
                "phone must have 10 digits.", code=ErrorCode.INVALID_PHONE
            )
        return phone


class FarmerRecordSerializer(RecordSerializer):
    farmerId = serializers.UUIDField(source="farmer_id")


class FarmerShareSerializer(FarmerRecordSerializer):
    memberId = serializers.UUIDField(source="member_id")


class SeasonCycleSerializer(FarmerRecordSerializer):
    label = NameField()  # type: ignore[assignment]
    crop = NameField(allow_blank=True, required=False)
    anchorType = serializers.ChoiceField(AnchorType.choices, source="anchor_type", required=False)
    defoliationDate = CalendarDateField(source="defoliation_date")
    expectedHarvestDate = CalendarDateField(
        source="expected_harvest_date", allow_null=True, required=False
    )
    status = serializers.ChoiceField(CycleStatus.choices, required=False)


class ConsultancySerializer(FarmerRecordSerializer):
    cycleId = serializers.UUIDField(source="cycle_id", allow_null=True, required=False)
    createdBy = serializers.UUIDField(source="created_by_id", read_only=True)
    startDate = CalendarDateField(source="start_date")
    endDate = CalendarDateField(source="end_date")
    fee = AmountField()
    visitsIncluded = CountField(source="visits_included", allow_null=True, required=False)
    status = serializers.ChoiceField(ConsultancyStatus.choices, required=False)
    notes = TextField(required=False)

    def validate(self, attrs: ValidatedData) -> ValidatedData:
        check_date_range(attrs["start_date"], attrs["end_date"])
        return attrs
