import pytest

from sync.tests.payloads import create_id
from sync.tests.phone import get_error_code


def test_catalog_holds_all_four_levels(phone, variant):
    catalog = phone.client.get("/sync/catalog").json()

    assert catalog["variants"] == [variant]
    assert variant["subProductId"] == catalog["subProducts"][0]["id"]
    assert catalog["subProducts"][0]["productId"] == catalog["products"][0]["id"]
    assert catalog["products"][0]["typeId"] == catalog["productTypes"][0]["id"]


def test_deactivated_variant_stays_in_the_catalog(admin_phone, phone, variant):
    admin_phone.edit("variant", variant, {"active": False})

    assert phone.client.get("/sync/catalog").json()["variants"][0]["active"] is False


@pytest.mark.parametrize("encoding", ["identity", "gzip"])
def test_unchanged_catalog_answers_304(phone, variant, encoding):
    headers = {"Accept-Encoding": encoding}
    etag = phone.client.get("/sync/catalog", headers=headers)["ETag"]

    response = phone.client.get("/sync/catalog", headers={**headers, "If-None-Match": etag})

    assert response.status_code == 304


def test_changed_catalog_answers_200(admin_phone, phone, variant):
    etag = phone.client.get("/sync/catalog")["ETag"]
    admin_phone.edit("variant", variant, {"price": "450"})

    response = phone.client.get("/sync/catalog", headers={"If-None-Match": etag})

    assert response.json()["variants"][0]["price"] == "450.00"


def test_pre_harvest_intervals_are_stored_in_order(admin_phone, variant):
    [sub_product] = admin_phone.pull_records("subProduct")
    intervals = [{"crop": "Pomegranate", "days": 21}, {"crop": "Grape", "days": 0}]

    result = admin_phone.edit("subProduct", sub_product, {"preHarvestIntervals": intervals})

    assert result["record"]["preHarvestIntervals"] == intervals


def test_negative_price_is_rejected(admin_phone, variant):
    assert admin_phone.edit("variant", variant, {"price": "-1"})["error"]["field"] == "price"


def test_product_waits_for_its_type(admin_phone):
    result = admin_phone.try_create("product", {"typeId": create_id(), "name": "Mancozeb"})

    assert get_error_code(result) == "parent_missing"
