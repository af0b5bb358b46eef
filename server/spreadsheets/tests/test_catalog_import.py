from functools import partial

import pytest

from catalog.models import Product, ProductType, SubProduct, Variant
from spreadsheets.tests.files import build_xlsx, list_problems, list_statuses

HEADER = "Type,Product,Sub-product,Variant,Pack size,Price\n"
CATALOG = HEADER + (
    'Fungicide,Mancozeb,75% WP,Leafguard,500 g,"₹1,250"\n'
    "fungicide,MANCOZEB,75% WP,Leafguard,1 kg,\n"
)


@pytest.fixture
def import_catalog(import_file):
    return partial(import_file, kind="catalog", skipsInvalidRows=True)


def list_paths():
    lookups = ("sub_product__product__type__name", "sub_product__product__name")
    variants = Variant.objects.order_by("version")
    return list(variants.values_list(*lookups, "sub_product__name", "label"))


def test_rows_share_the_levels_above_them(import_catalog):
    import_catalog(CATALOG)

    counts = [model.objects.count() for model in (ProductType, Product, SubProduct, Variant)]
    assert counts == [1, 1, 1, 2]


def test_variants_reach_a_consultant(import_catalog, phone):
    phone.pull()

    import_catalog(CATALOG)

    variants = [(each["packSize"], each["price"]) for each in phone.pull_records("variant")]
    assert variants == [("500 g", "1250.00"), ("1 kg", None)]


def test_omitted_levels_take_the_product_name(import_catalog):
    import_catalog(build_xlsx(["उत्पादन"], ["Neem oil"]))

    assert list_paths() == [("Neem oil", "Neem oil", "Neem oil", "Neem oil")]


def test_known_product_keeps_its_type_when_the_row_omits_it(import_catalog, variant):
    import_catalog("Product,Brand\nmancozeb,Leafguard")

    assert list_paths()[1] == ("Fungicide", "Mancozeb", "mancozeb", "Leafguard")


def test_same_file_twice_adds_nothing(import_catalog, phone):
    import_catalog(CATALOG)
    phone.pull()

    report = import_catalog(CATALOG)

    assert (list_statuses(report), phone.pull()) == (["existing", "existing"], [])


def test_same_file_adds_nothing_after_its_product_was_renamed(import_catalog, admin_phone):
    import_catalog(CATALOG)
    admin_phone.edit("product", admin_phone.pull_records("product")[0], {"name": "M-45"})

    assert import_catalog(CATALOG)["summary"]["newCount"] == 0


def test_variant_entered_in_the_app_is_recognised(import_catalog, variant):
    report = import_catalog(HEADER + "Fungicide,Mancozeb,75% WP,500 g,,")

    assert list_statuses(report) == ["existing"]


def test_other_price_of_a_stored_variant_is_a_problem(import_catalog, variant):
    report = import_catalog(HEADER + "Fungicide,Mancozeb,75% WP,500 g,,300")

    assert list_problems(report) == [("differs_from_stored", 2, "F")]


def test_second_row_for_a_variant_is_a_problem(import_catalog):
    report = import_catalog("Product,Price\nNeem oil,300\nNeem oil,550")

    assert list_problems(report) == [("duplicate_variant", 3, "A")]


def test_product_named_total_is_imported(import_catalog):
    assert list_statuses(import_catalog("Product\nTotal")) == ["new"]


def test_row_without_a_product_is_a_problem(import_catalog):
    report = import_catalog("Type,Product\nFungicide,")

    assert list_problems(report) == [("value_required", 2, "B")]
