import pytest

from farmers.phones import normalize_phone
from sync.tests.payloads import build_consultancy, build_cycle, build_farmer, build_visit
from sync.tests.phone import format_minutes_ago, get_error_code


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("9100012345", "9100012345"),
        ("+91 81234 56789", "8123456789"),
        ("91-8123456789", "8123456789"),
        ("08123456789", "8123456789"),
        (" ", ""),
        ("812345678", None),
        ("18123456789", None),
        ("+9181234567", None),
    ],
)
def test_phone_is_normalized_to_ten_digits(text, expected):
    assert normalize_phone(text) == expected


def test_farmer_needs_only_a_name(phone):
    farmer = phone.create("farmer", {"name": "किरण शिंदे"})

    assert (farmer["name"], farmer["phone"], farmer["archived"]) == ("किरण शिंदे", "", False)


@pytest.mark.parametrize(("sent", "expected"), [("2.500", "2.5"), ("10", "10"), (0.125, "0.125")])
def test_area_has_no_trailing_zeros(phone, sent, expected):
    assert phone.create("farmer", build_farmer(areaAcres=sent))["areaAcres"] == expected


def test_reminder_time_bypasses_the_conflict_rule(phone, admin_phone, farmer):
    edited = admin_phone.edit("farmer", farmer, {"village": "Jat"})["record"]
    payload = {"lastRemindedAt": "2025-03-01T00:00:00.000Z"}

    result = phone.edit("farmer", farmer, payload, updatedAt=format_minutes_ago(10))

    assert result["record"] == {**edited, **payload}


def test_reminder_time_only_moves_forward(phone, farmer):
    phone.edit("farmer", farmer, {"lastRemindedAt": "2025-03-02T00:00:00.000Z"})

    result = phone.edit("farmer", farmer, {"lastRemindedAt": "2025-03-01T00:00:00.000Z"})

    assert result["record"]["lastRemindedAt"] == "2025-03-02T00:00:00.000Z"


def test_delete_removes_the_whole_history_from_every_phone(phone, colleague_phone, farmer):
    cycle = phone.create("seasonCycle", build_cycle(farmer["id"]))
    consultancy = phone.create("consultancy", build_consultancy(farmer["id"], cycleId=cycle["id"]))
    links = {"cycleId": cycle["id"], "consultancyId": consultancy["id"]}
    phone.create("visit", build_visit(farmer["id"], **links))
    phone.share(farmer, colleague_phone)
    colleague_phone.pull()

    assert phone.delete("farmer", farmer)["status"] == "accepted"
    assert {change["entity"]: change["record"] for change in colleague_phone.pull()} == {
        "farmer": None,
        "farmerShare": None,
        "seasonCycle": None,
        "consultancy": None,
        "visit": None,
    }


def test_cancelled_bill_blocks_the_delete(phone, farmer, bill):
    phone.edit("bill", bill, {"status": "cancelled"})

    assert get_error_code(phone.delete("farmer", farmer)) == "farmer_has_bills"


def test_unseen_visit_of_a_colleague_blocks_the_delete(phone, admin_phone, farmer):
    phone.pull()
    admin_phone.create("visit", build_visit(farmer["id"]))

    assert get_error_code(phone.delete("farmer", farmer)) == "farmer_changed"


def test_unseen_photo_of_a_colleague_blocks_the_delete(phone, admin_phone, farmer, visit):
    phone.pull()
    admin_phone.upload_photo(visit)

    assert get_error_code(phone.delete("farmer", farmer)) == "farmer_changed"


def test_own_later_edit_does_not_hide_the_change_of_a_colleague(phone, admin_phone, farmer, visit):
    phone.pull()
    admin_phone.edit("visit", visit, {"observations": "A"}, updatedAt=format_minutes_ago(5))
    phone.edit("visit", visit, {"observations": "B"})

    assert get_error_code(phone.delete("farmer", farmer)) == "farmer_changed"


def test_delete_is_accepted_once_the_changes_are_pulled(phone, admin_phone, farmer):
    admin_phone.create("visit", build_visit(farmer["id"]))
    phone.pull()

    assert get_error_code(phone.delete("farmer", farmer)) == "accepted"


def test_cursor_from_before_a_restore_proves_nothing(phone, admin_phone, farmer, finish_restore):
    admin_phone.create("visit", build_visit(farmer["id"]))
    phone.pull()
    finish_restore()

    assert get_error_code(phone.delete("farmer", farmer)) == "farmer_changed"


def test_create_under_a_deleted_farmer_is_logged_for_the_admin(phone, admin_phone, farmer):
    phone.delete("farmer", farmer)

    result = phone.try_create("seasonCycle", build_cycle(farmer["id"]))

    assert get_error_code(result) == "farmer_deleted"
    assert admin_phone.read_log()[0]["error"]["code"] == "farmer_deleted"
