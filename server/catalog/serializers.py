from typing import Any

from rest_framework import serializers

from common.fields import AmountField, CountField, NameField
from common.records import EmbeddedListSerializer, RecordSerializer, SyncedSerializer


class ProductTypeSerializer(RecordSerializer):
    clinicId = serializers.UUIDField(source="clinic_id", read_only=True)
    name = NameField()
    active = serializers.BooleanField(required=False)


class ProductSerializer(RecordSerializer):
    typeId = serializers.UUIDField(source="type_id")
    name = NameField()
    active = serializers.BooleanField(required=False)


class PreHarvestIntervalSerializer(SyncedSerializer):
    crop = NameField()
    days = CountField()


class SubProductSerializer(RecordSerializer):
    productId = serializers.UUIDField(source="product_id")
    name = NameField()
    active = serializers.BooleanField(required=False)
    preHarvestIntervals = EmbeddedListSerializer(
        child=PreHarvestIntervalSerializer(), source="pre_harvest_intervals", required=False
    )


class VariantSerializer(RecordSerializer):
    subProductId = serializers.UUIDField(source="sub_product_id")
    label = NameField()  # type: ignore[assignment]
    packSize = NameField(source="pack_size", allow_blank=True, required=False)
    price = AmountField(allow_null=True, required=False)
    active = serializers.BooleanField(required=False)


class CatalogSerializer(serializers.Serializer[Any]):
    productTypes = ProductTypeSerializer(many=True)
    products = ProductSerializer(many=True)
    subProducts = SubProductSerializer(many=True)
    variants = VariantSerializer(many=True)
