from rest_framework import serializers

from common.fields import CountField, NameField, TextField
from common.records import RecordSerializer


class ClinicSerializer(RecordSerializer):
    name = NameField(required=False)
    logoUrl = serializers.RegexField(
        r"^/media/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$",
        source="logo_url",
        allow_null=True,
        required=False,
    )
    address = TextField(required=False)
    phone = NameField(max_length=32, allow_blank=True, required=False)
    primaryColor = serializers.RegexField(
        r"^#[0-9A-Fa-f]{6}$", source="primary_color", required=False
    )
    currency = serializers.RegexField(r"^[A-Z]{3}$", required=False)
    billPrefix = serializers.RegexField(
        r"^[A-Za-z0-9/-]+$", source="bill_prefix", allow_blank=True, required=False
    )
    nextBillNo = CountField(source="next_bill_no", min_value=1, required=False)
    reminderTemplate = TextField(source="reminder_template", required=False)
    reminderTemplateMarathi = TextField(source="reminder_template_marathi", required=False)
    reminderTemplateHindi = TextField(source="reminder_template_hindi", required=False)
    upiId = serializers.RegexField(
        r"^[A-Za-z0-9._-]{1,135}@[A-Za-z0-9.-]{1,64}$",
        source="upi_id",
        allow_blank=True,
        required=False,
    )
