from uuid import UUID

from catalog.models import Product, ProductType, SubProduct, Variant
from clinics.locking import ClinicLock
from spreadsheets.importing.base import ImportContext, Importer
from spreadsheets.importing.fields import CATALOG_SCHEMA
from spreadsheets.importing.problems import ProblemCode
from spreadsheets.importing.rows import ImportRow, RowStatus, create_match_key

# The names from the product type down to an item, as `create_match_key` gives them.
Path = tuple[str, ...]

PATH_FIELDS = ("productType", "product", "subProduct", "variant", "packSize")


class CatalogImporter(Importer):
    schema = CATALOG_SCHEMA

    def __init__(self, context: ImportContext) -> None:
        super().__init__(context)
        self.new_types: list[ProductType] = []
        self.new_products: list[Product] = []
        self.new_sub_products: list[SubProduct] = []
        self.new_variants: list[Variant] = []
        self.row_numbers_by_path: dict[Path, int] = {}
        self.stored_fingerprints = {fingerprint for fingerprint, _ in self.list_earlier_rows()}

        self.parent_ids: dict[Path, UUID] = {}
        self.type_names_by_product: dict[Path, str] = {}
        self.stored_variants: dict[Path, Variant] = {}
        self._load_catalog()

    def plan_row(self, row: ImportRow) -> None:
        self._fill_levels(row)
        path = create_match_key(*(row.values.get(name, "") for name in PATH_FIELDS))
        first_row_number = self.row_numbers_by_path.setdefault(path, row.number)
        stored_variant = self.stored_variants.get(path)
        if first_row_number != row.number:
            row.add_problem(ProblemCode.DUPLICATE_VARIANT, "product", first_row_number)
        elif row.fingerprint in self.stored_fingerprints:
            row.status = RowStatus.EXISTING
        elif stored_variant is None:
            self._plan_variant(row, path)
        elif row.values.get("price") in (None, stored_variant.price):
            row.status = RowStatus.EXISTING
        else:
            row.add_problem(ProblemCode.DIFFERS_FROM_STORED, "price")

    def save_records(self, lock: ClinicLock) -> None:
        lock.create_records(ProductType, self.new_types)
        lock.create_records(Product, self.new_products)
        lock.create_records(SubProduct, self.new_sub_products)
        lock.create_records(Variant, self.new_variants)

    def _load_catalog(self) -> None:
        paths: dict[UUID, Path] = {}
        type_names: dict[UUID, str] = {}
        for product_type in ProductType.objects.filter(clinic_id=self.clinic_id):
            paths[product_type.id] = create_match_key(product_type.name)
            type_names[product_type.id] = product_type.name
        for product in Product.objects.filter(clinic_id=self.clinic_id).order_by("version"):
            key = create_match_key(product.name)
            # A preview holds no lock, so an item may be newer than the list of its parents.
            paths[product.id] = paths.get(product.type_id, ("",)) + key
            self.type_names_by_product.setdefault(key, type_names.get(product.type_id, ""))
        for item in SubProduct.objects.filter(clinic_id=self.clinic_id):
            paths[item.id] = paths.get(item.product_id, ("", "")) + create_match_key(item.name)
        for variant in Variant.objects.filter(clinic_id=self.clinic_id):
            key = create_match_key(variant.label, variant.pack_size)
            self.stored_variants[paths.get(variant.sub_product_id, ()) + key] = variant
        self.parent_ids = {path: item_id for item_id, path in paths.items()}

    def _fill_levels(self, row: ImportRow) -> None:
        """An omitted level takes the product's name, but a known product keeps its type."""
        product_name = row.values["product"]
        type_name = row.values.get("productType", product_name)
        known_type_name = self.type_names_by_product.setdefault(
            create_match_key(product_name), type_name
        )
        row.values.setdefault("productType", known_type_name)
        row.values.setdefault("subProduct", product_name)
        row.values.setdefault("variant", product_name)

    def _plan_variant(self, row: ImportRow, path: Path) -> None:
        values, ids, clinic_id = row.values, self.parent_ids, self.clinic_id
        type_path, product_path, sub_product_path = path[:1], path[:2], path[:3]
        if type_path not in ids:
            product_type = ProductType(clinic_id=clinic_id, name=values["productType"])
            ids[type_path] = product_type.id
            self.new_types.append(product_type)
        if product_path not in ids:
            product = Product(clinic_id=clinic_id, type_id=ids[type_path], name=values["product"])
            ids[product_path] = product.id
            self.new_products.append(product)
        if sub_product_path not in ids:
            sub_product = SubProduct(
                clinic_id=clinic_id, product_id=ids[product_path], name=values["subProduct"]
            )
            ids[sub_product_path] = sub_product.id
            self.new_sub_products.append(sub_product)

        variant = Variant(
            clinic_id=clinic_id,
            sub_product_id=ids[sub_product_path],
            label=values["variant"],
            pack_size=values.get("packSize", ""),
            price=values.get("price"),
        )
        self.new_variants.append(variant)
        self.add_imported_row(row, variant.id)
