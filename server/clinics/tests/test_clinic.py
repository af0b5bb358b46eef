import pytest

from sync.tests.payloads import build_bill, create_id
from sync.tests.phone import build_edit_op, build_op, get_error_code


def test_admin_edit_reaches_a_consultant(admin_phone, phone):
    admin_phone.edit_clinic(name="Krushi Clinic", upiId="krushi@okbank")

    [clinic] = phone.pull_records("clinic")

    assert (clinic["name"], clinic["upiId"]) == ("Krushi Clinic", "krushi@okbank")


def test_unchanged_clinic_answers_304(phone):
    etag = phone.client.get("/clinic")["ETag"]

    assert phone.client.get("/clinic", headers={"If-None-Match": etag}).status_code == 304


def test_changed_clinic_answers_200(admin_phone, phone):
    etag = phone.client.get("/clinic")["ETag"]
    admin_phone.edit_clinic(name="Krushi Clinic")

    assert phone.client.get("/clinic", headers={"If-None-Match": etag}).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("primaryColor", "green"),
        ("currency", "Rs"),
        ("billPrefix", "B #"),
        ("billPrefix", "draft-"),
        ("nextBillNo", 0),
        ("upiId", "no-handle"),
        ("logoUrl", "https://example.com/logo.png"),
    ],
)
def test_invalid_setting_is_rejected(admin_phone, field, value):
    assert admin_phone.edit_clinic(**{field: value})["error"]["field"] == field


def test_stale_edit_does_not_lower_the_next_bill_number(admin_phone, phone, farmer):
    stale_clinic = admin_phone.get_clinic()
    phone.create("bill", build_bill(farmer["id"]))

    result = admin_phone.edit("clinic", stale_clinic, {**stale_clinic, "name": "Renamed"})

    assert (result["record"]["name"], result["record"]["nextBillNo"]) == ("Renamed", 2)


def test_numbering_a_bill_publishes_the_clinic_without_editing_it(phone, farmer):
    [clinic] = phone.pull_records("clinic")

    phone.create("bill", build_bill(farmer["id"]))

    assert phone.pull_record("clinic", clinic) == {**clinic, "nextBillNo": 2}


def test_prefix_and_number_above_16_characters_are_rejected(admin_phone):
    result = admin_phone.edit_clinic(billPrefix="KRUSHI/2025-26/", nextBillNo=10)

    assert get_error_code(result) == "bill_number_too_long"


def test_number_that_outgrew_16_characters_does_not_fail_other_edits(admin_phone, farmer):
    admin_phone.edit_clinic(billPrefix="KRUSHI/2025-26/", nextBillNo=9)
    admin_phone.create("bill", build_bill(farmer["id"]))

    assert get_error_code(admin_phone.edit_clinic(name="Renamed")) == "accepted"


def test_new_prefix_applies_to_a_bill_of_the_same_batch(admin_phone, farmer):
    clinic_op = build_edit_op("clinic", admin_phone.get_clinic(), {"billPrefix": "KC/"})

    results = admin_phone.push_all([clinic_op, build_op("bill", build_bill(farmer["id"]))])

    assert results[1]["record"]["number"] == "KC/1"
    assert admin_phone.get_clinic()["billPrefix"] == "KC/"


def test_logo_url_waits_for_its_upload(admin_phone):
    key = create_id()
    op = build_edit_op("clinic", admin_phone.get_clinic(), {"logoUrl": f"/media/{key}"})

    assert get_error_code(admin_phone.push(op)) == "parent_missing"
    admin_phone.upload(id=key, purpose="logo")
    assert admin_phone.push(op)["record"]["logoUrl"] == f"/media/{key}"


def test_photo_cannot_become_the_logo(admin_phone, visit):
    result = admin_phone.edit_clinic(logoUrl=f"/media/{admin_phone.upload_photo(visit)}")

    assert result["error"]["field"] == "logoUrl"


def test_deleted_logo_leaves_the_clinic_and_does_not_return(admin_phone):
    logo_url = f"/media/{admin_phone.upload(purpose='logo').json()['key']}"
    stale_clinic = admin_phone.edit_clinic(logoUrl=logo_url)["record"]
    admin_phone.client.delete(logo_url)

    result = admin_phone.edit("clinic", stale_clinic, {**stale_clinic, "name": "Renamed"})

    assert (result["record"]["name"], result["record"]["logoUrl"]) == ("Renamed", None)
