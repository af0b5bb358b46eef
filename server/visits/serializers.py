from rest_framework import serializers

from common.fields import (
    MAX_COUNT,
    MIN_QUANTITY,
    CalendarDateField,
    CountField,
    InstantField,
    NameField,
    QuantityField,
    TextField,
)
from common.records import (
    EmbeddedListSerializer,
    LineListSerializer,
    LineSerializer,
    RecordSerializer,
    SyncedSerializer,
    ValidatedData,
)
from farmers.models import AnchorType
from farmers.serializers import FarmerRecordSerializer
from visits.models import (
    UNITS_WITHOUT_BASIS,
    ApplicationMethod,
    DoseBasis,
    DoseUnit,
    VisitStatus,
    VisitType,
)


class ProductLineSerializer(LineSerializer):
    variantId = serializers.UUIDField(source="variant_id")
    dose = QuantityField(min_value=MIN_QUANTITY)
    unit = serializers.ChoiceField(DoseUnit.choices)
    doseBasis = serializers.ChoiceField(
        DoseBasis.choices, source="dose_basis", allow_null=True, default=None
    )
    method = serializers.ChoiceField(ApplicationMethod.choices)
    note = TextField(default="")
    mixGroup = CountField(source="mix_group", allow_null=True, default=None)

    def validate(self, attrs: ValidatedData) -> ValidatedData:
        if attrs["dose_basis"] is not None and attrs["unit"] in UNITS_WITHOUT_BASIS:
            raise serializers.ValidationError(
                {"doseBasis": f"The unit {attrs['unit']} takes no doseBasis."}
            )
        return attrs


class PrescriptionLineSerializer(ProductLineSerializer):
    scheduledDate = CalendarDateField(source="scheduled_date")


class InstructionSerializer(LineSerializer):
    scheduledDate = CalendarDateField()
    text = TextField(allow_blank=False)


class WaterVolumeSerializer(SyncedSerializer):
    method = serializers.ChoiceField(ApplicationMethod.choices)
    litresPerAcre = QuantityField(min_value=MIN_QUANTITY)


class VisitSerializer(FarmerRecordSerializer):
    consultancyId = serializers.UUIDField(source="consultancy_id", allow_null=True, required=False)
    cycleId = serializers.UUIDField(source="cycle_id", allow_null=True, required=False)
    memberId = serializers.UUIDField(source="member_id", required=False)
    scheduledAt = InstantField(source="scheduled_at")
    status = serializers.ChoiceField(VisitStatus.choices, required=False)
    visitType = serializers.ChoiceField(VisitType.choices, source="visit_type", required=False)
    observations = TextField(required=False)
    lines = LineListSerializer(child=PrescriptionLineSerializer(), required=False)
    instructions = EmbeddedListSerializer(child=InstructionSerializer(), required=False)
    treatedAreaAcres = QuantityField(source="treated_area_acres", allow_null=True, required=False)
    treatedTreeCount = CountField(source="treated_tree_count", allow_null=True, required=False)
    waterVolumes = EmbeddedListSerializer(
        child=WaterVolumeSerializer(), source="water_volumes", required=False
    )
    photoKeys = serializers.ListField(child=serializers.UUIDField(), read_only=True)
    pdfGeneratedAt = InstantField(source="pdf_generated_at", allow_null=True, required=False)
    revisedAt = InstantField(source="revised_at", allow_null=True, required=False)


class TemplateLineSerializer(ProductLineSerializer):
    dayNumber = CountField(min_value=-MAX_COUNT)


class TemplateInstructionSerializer(LineSerializer):
    dayNumber = CountField(min_value=-MAX_COUNT)
    text = TextField(allow_blank=False)


class ScheduleTemplateSerializer(RecordSerializer):
    name = NameField()
    crop = NameField(allow_blank=True, required=False)
    anchorType = serializers.ChoiceField(AnchorType.choices, source="anchor_type", required=False)
    ownerId = serializers.UUIDField(source="owner_id", allow_null=True, required=False)
    lines = EmbeddedListSerializer(child=TemplateLineSerializer(), required=False)
    instructions = EmbeddedListSerializer(child=TemplateInstructionSerializer(), required=False)
