from catalog.models import Product, ProductType, SubProduct, Variant
from catalog.serializers import (
    ProductSerializer,
    ProductTypeSerializer,
    SubProductSerializer,
    VariantSerializer,
)
from sync.handlers.base import Edit, EntityHandler
from sync.ops import Op
from sync.references import get_parent


class ProductTypeHandler(EntityHandler[ProductType]):
    model = ProductType
    serializer_class = ProductTypeSerializer


class ProductHandler(EntityHandler[Product]):
    model = Product
    serializer_class = ProductSerializer

    def save(self, op: Op, edit: Edit[Product]) -> None:
        edit.row.type = get_parent(op, ProductType, edit.row.type_id, "typeId")
        op.lock.save_record(edit.row)


class SubProductHandler(EntityHandler[SubProduct]):
    model = SubProduct
    serializer_class = SubProductSerializer

    def save(self, op: Op, edit: Edit[SubProduct]) -> None:
        edit.row.product = get_parent(op, Product, edit.row.product_id, "productId")
        op.lock.save_record(edit.row)


class VariantHandler(EntityHandler[Variant]):
    model = Variant
    serializer_class = VariantSerializer

    def save(self, op: Op, edit: Edit[Variant]) -> None:
        edit.row.sub_product = get_parent(op, SubProduct, edit.row.sub_product_id, "subProductId")
        op.lock.save_record(edit.row)
