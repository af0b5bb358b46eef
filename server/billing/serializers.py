from decimal import Decimal

from rest_framework import serializers

from billing.models import BillStatus, DiscountType, PaymentMethod
from common.error_codes import ErrorCode
from common.fields import (
    AMOUNT_DIGITS,
    MIN_QUANTITY,
    AmountField,
    CalendarDateField,
    NameField,
    QuantityField,
)
from common.records import (
    JsonObject,
    LineListSerializer,
    LineSerializer,
    RecordSerializer,
    ValidatedData,
)
from farmers.serializers import FarmerRecordSerializer


class BillLineSerializer(LineSerializer):
    description = NameField()
    qty = QuantityField(min_value=MIN_QUANTITY)
    rate = AmountField()
    amount = AmountField(read_only=True)


class BillSerializer(FarmerRecordSerializer):
    clinicId = serializers.UUIDField(source="clinic_id", read_only=True)
    createdBy = serializers.UUIDField(source="created_by_id", read_only=True)
    number = serializers.CharField(read_only=True)
    draftNumber = NameField(source="draft_number", allow_blank=True, required=False)
    consultancyId = serializers.UUIDField(source="consultancy_id", allow_null=True, required=False)
    issueDate = CalendarDateField(source="issue_date")
    dueDate = CalendarDateField(source="due_date")
    lines = LineListSerializer(child=BillLineSerializer())
    discountType = serializers.ChoiceField(
        DiscountType.choices, source="discount_type", required=False
    )
    discountValue = QuantityField(
        source="discount_value", max_digits=AMOUNT_DIGITS, decimal_places=2, required=False
    )
    subtotal = AmountField(read_only=True)
    total = AmountField(read_only=True)
    paidAmount = AmountField(source="paid_amount", read_only=True)
    status = serializers.ChoiceField(BillStatus.choices, read_only=True)

    def validate(self, attrs: ValidatedData) -> ValidatedData:
        if attrs["due_date"] < attrs["issue_date"]:
            raise serializers.ValidationError(
                {"dueDate": "dueDate is before issueDate."}, code=ErrorCode.INVALID_DATE_RANGE
            )
        return attrs

    def to_internal_value(self, data: JsonObject) -> ValidatedData:
        attrs = super().to_internal_value(data)
        # The server derives every status but this one, which is the user's decision.
        return {**attrs, "is_cancelled": data.get("status") == BillStatus.CANCELLED}


class PaymentSerializer(RecordSerializer):
    billId = serializers.UUIDField(source="bill_id")
    amount = AmountField(min_value=None)
    paidOn = CalendarDateField(source="paid_on")
    method = serializers.ChoiceField(PaymentMethod.choices)
    reference = NameField(allow_blank=True, required=False)
    recordedBy = serializers.UUIDField(source="recorded_by_id", read_only=True)
    receiptId = serializers.UUIDField(source="receipt_id", allow_null=True, required=False)

    def validate_amount(self, amount: Decimal) -> Decimal:
        if amount <= 0:
            raise serializers.ValidationError(
                "amount must be above 0.", code=ErrorCode.PAYMENT_NOT_POSITIVE
            )
        return amount
