from decimal import Decimal

from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Round

from accounts.models import Member
from common.fields import AMOUNT_DIGITS, QUANTITY_DIGITS
from common.models import MAX_NAME_LENGTH, Line
from farmers.models import Consultancy, Farmer, FarmerRecord

# The GST rules limit an invoice number to 16 letters, digits, hyphens and slashes.
MAX_BILL_NUMBER_LENGTH = 16
BILL_NUMBER_PATTERN = rf"^[A-Za-z0-9/-]{{1,{MAX_BILL_NUMBER_LENGTH}}}$"


class DiscountType(models.TextChoices):
    NONE = "none"
    PERCENT = "percent"
    AMOUNT = "amount"


class BillStatus(models.TextChoices):
    UNPAID = "unpaid"
    PARTIAL = "partial"
    PAID = "paid"
    CANCELLED = "cancelled"


class PaymentMethod(models.TextChoices):
    CASH = "cash"
    UPI = "UPI"
    BANK = "bank"
    CHEQUE = "cheque"


class Bill(FarmerRecord):
    farmer = models.ForeignKey(Farmer, on_delete=models.PROTECT, related_name="+")
    consultancy = models.ForeignKey(
        Consultancy, on_delete=models.PROTECT, related_name="+", null=True, blank=True
    )
    created_by = models.ForeignKey(Member, on_delete=models.PROTECT, related_name="+")
    number = models.CharField(max_length=MAX_BILL_NUMBER_LENGTH)
    draft_number = models.CharField(max_length=MAX_NAME_LENGTH, blank=True, default="")
    issue_date = models.DateField()
    due_date = models.DateField()
    discount_type = models.CharField(
        max_length=16, choices=DiscountType.choices, default=DiscountType.NONE
    )
    discount_value = models.DecimalField(
        max_digits=AMOUNT_DIGITS, decimal_places=2, default=Decimal(0)
    )
    subtotal = models.DecimalField(max_digits=AMOUNT_DIGITS, decimal_places=2)
    total = models.DecimalField(max_digits=AMOUNT_DIGITS, decimal_places=2)
    paid_amount = models.DecimalField(
        max_digits=AMOUNT_DIGITS, decimal_places=2, default=Decimal(0)
    )
    status = models.CharField(max_length=16, choices=BillStatus.choices)

    class Meta(FarmerRecord.Meta):
        constraints = [
            models.UniqueConstraint(name="bill_number_unique", fields=["clinic", "number"]),
            models.CheckConstraint(
                name="bill_number_format", condition=Q(number__regex=BILL_NUMBER_PATTERN)
            ),
            models.CheckConstraint(
                name="bill_due_after_issue", condition=Q(due_date__gte=F("issue_date"))
            ),
            models.CheckConstraint(
                name="bill_amounts_in_order",
                condition=Q(paid_amount__gte=0, total__gte=F("paid_amount"))
                & Q(subtotal__gte=F("total")),
            ),
            models.CheckConstraint(
                name="bill_status_matches_amounts",
                condition=Q(status=BillStatus.CANCELLED, paid_amount=0)
                | Q(status=BillStatus.UNPAID, paid_amount=0, total__gt=0)
                | Q(status=BillStatus.PARTIAL, paid_amount__gt=0, total__gt=F("paid_amount"))
                | Q(status=BillStatus.PAID, paid_amount=F("total")),
            ),
        ]


class BillLine(Line):
    bill = models.ForeignKey(Bill, on_delete=models.CASCADE, related_name="lines", db_index=False)
    description = models.CharField(max_length=MAX_NAME_LENGTH)
    qty = models.DecimalField(max_digits=QUANTITY_DIGITS, decimal_places=3)
    rate = models.DecimalField(max_digits=AMOUNT_DIGITS, decimal_places=2)
    amount = models.DecimalField(max_digits=AMOUNT_DIGITS, decimal_places=2)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="bill_line_position", fields=["bill", "position"]),
            models.CheckConstraint(
                name="bill_line_amount_is_product",
                condition=Q(qty__gt=0, rate__gte=0, amount=Round(F("qty") * F("rate"), 2)),
            ),
        ]


class Payment(FarmerRecord):
    """`farmer` repeats the bill's, which cannot change while the bill has payments."""

    bill = models.ForeignKey(Bill, on_delete=models.PROTECT, related_name="payments")
    amount = models.DecimalField(max_digits=AMOUNT_DIGITS, decimal_places=2)
    paid_on = models.DateField()
    method = models.CharField(max_length=16, choices=PaymentMethod.choices)
    reference = models.CharField(max_length=MAX_NAME_LENGTH, blank=True, default="")
    recorded_by = models.ForeignKey(Member, on_delete=models.PROTECT, related_name="+")
    # Shared by the payments that one received amount was split into.
    receipt_id = models.UUIDField(null=True, blank=True)

    class Meta(FarmerRecord.Meta):
        constraints = [
            models.CheckConstraint(name="payment_amount_positive", condition=Q(amount__gt=0))
        ]
