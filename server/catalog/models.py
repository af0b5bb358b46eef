"""The product tree. Its items are deactivated and never deleted."""

from django.db import models

from clinics.models import ClinicRecord
from common.fields import AMOUNT_DIGITS
from common.models import MAX_NAME_LENGTH


class ProductType(ClinicRecord):
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    active = models.BooleanField(default=True)


class Product(ClinicRecord):
    type = models.ForeignKey(ProductType, on_delete=models.PROTECT, related_name="products")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    active = models.BooleanField(default=True)


class SubProduct(ClinicRecord):
    product = models.ForeignKey(Product, on_delete=models.PROTECT, related_name="sub_products")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    active = models.BooleanField(default=True)
    pre_harvest_intervals = models.JSONField(default=list)


class Variant(ClinicRecord):
    sub_product = models.ForeignKey(SubProduct, on_delete=models.PROTECT, related_name="variants")
    label = models.CharField(max_length=MAX_NAME_LENGTH)
    pack_size = models.CharField(max_length=MAX_NAME_LENGTH, blank=True, default="")
    price = models.DecimalField(max_digits=AMOUNT_DIGITS, decimal_places=2, null=True, blank=True)
    active = models.BooleanField(default=True)

    class Meta(ClinicRecord.Meta):
        constraints = [
            models.CheckConstraint(
                name="variant_price_not_negative", condition=models.Q(price__gte=0)
            )
        ]
