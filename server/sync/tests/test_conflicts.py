import pytest

from sync.tests.payloads import build_farmer, build_visit
from sync.tests.phone import build_edit_op, build_op, format_minutes_ago, get_error_code

YEAR_IN_MINUTES = 365 * 24 * 60


def edit_village(phone, farmer, village, minutes_ago):
    return phone.edit(
        "farmer", farmer, {"village": village}, updatedAt=format_minutes_ago(minutes_ago)
    )


def list_logged_villages(phone):
    return [entry["losingVersion"]["village"] for entry in phone.read_log()]


def test_op_based_on_the_stored_version_is_applied_whatever_its_time(phone, farmer):
    result = phone.edit("farmer", farmer, {"village": "Jat"}, updatedAt="2001-01-01T00:00:00Z")

    assert result["record"]["village"] == "Jat"
    assert phone.read_log() == []


def test_earlier_edit_loses_and_is_logged(phone, admin_phone, farmer):
    edit_village(admin_phone, farmer, "Later", minutes_ago=5)

    result = edit_village(phone, farmer, "Earlier", minutes_ago=10)

    assert (result["status"], result["record"]["village"]) == ("conflict", "Later")
    assert list_logged_villages(phone) == ["Earlier"]


def test_later_edit_wins_and_the_stored_version_is_logged(phone, admin_phone, farmer):
    edit_village(admin_phone, farmer, "Earlier", minutes_ago=10)

    result = edit_village(phone, farmer, "Later", minutes_ago=5)

    assert (result["status"], result["record"]["village"]) == ("accepted", "Later")
    assert list_logged_villages(phone) == ["Earlier"]


def test_tie_keeps_the_stored_record(phone, admin_phone, farmer):
    updated_at = format_minutes_ago(5)
    admin_phone.edit("farmer", farmer, {"village": "First"}, updatedAt=updated_at)

    result = phone.edit("farmer", farmer, {"village": "Second"}, updatedAt=updated_at)

    assert (result["status"], result["record"]["village"]) == ("conflict", "First")


def test_failure_case_7_clock_a_year_ahead_does_not_win(phone, admin_phone, farmer):
    edit_village(admin_phone, farmer, "From B", minutes_ago=10)
    op = build_edit_op(
        "farmer", farmer, {"village": "From A"}, updatedAt=format_minutes_ago(20 - YEAR_IN_MINUTES)
    )

    result = phone.push(op, sentAt=format_minutes_ago(-YEAR_IN_MINUTES))

    assert (result["status"], result["record"]["village"]) == ("conflict", "From B")
    assert list_logged_villages(phone) == ["From A"]
    assert phone.edit("farmer", result["record"], {"village": "Again"})["status"] == "accepted"


def test_clock_a_year_behind_does_not_lose(phone, admin_phone, farmer):
    edit_village(admin_phone, farmer, "Earlier", minutes_ago=10)
    op = build_edit_op(
        "farmer", farmer, {"village": "Later"}, updatedAt=format_minutes_ago(5 + YEAR_IN_MINUTES)
    )

    assert phone.push(op, sentAt=format_minutes_ago(YEAR_IN_MINUTES))["status"] == "accepted"


def test_future_time_is_capped_at_the_server_time(phone):
    farmer = phone.create("farmer", build_farmer(), updatedAt=format_minutes_ago(-YEAR_IN_MINUTES))

    assert farmer["updatedAt"] <= format_minutes_ago(0)


def test_failure_case_22_both_queued_edits_lose(phone, admin_phone, farmer):
    first_op = build_edit_op("farmer", farmer, {"village": "A1"}, updatedAt=format_minutes_ago(30))
    second_op = build_edit_op(
        "farmer",
        farmer,
        {"village": "A2"},
        updatedAt=format_minutes_ago(20),
        baseOpId=first_op["id"],
    )
    edit_village(admin_phone, farmer, "B", minutes_ago=10)

    results = phone.push_all([first_op, second_op])

    assert [result["status"] for result in results] == ["conflict", "conflict"]
    assert phone.pull_record("farmer", farmer)["village"] == "B"
    assert list_logged_villages(phone) == ["A2", "A1"]


@pytest.mark.parametrize(
    "base_payload", [{"lastRemindedAt": "2025-03-01T00:00:00.000Z"}, {"phone": "rejected"}]
)
def test_edit_based_on_an_op_that_wrote_no_version_is_no_conflict(phone, farmer, base_payload):
    base_op = build_edit_op("farmer", farmer, base_payload)
    op = build_edit_op("farmer", farmer, {"village": "Jat"}, baseOpId=base_op["id"])

    results = phone.push_all([base_op, op])

    assert results[1]["record"]["village"] == "Jat"
    assert phone.read_log() == []


def test_one_field_op_does_not_let_a_stale_edit_win(phone, admin_phone, farmer):
    edit_village(admin_phone, farmer, "Later", minutes_ago=5)
    base_op = build_edit_op("farmer", farmer, {"lastRemindedAt": format_minutes_ago(20)})
    stale_op = build_edit_op(
        "farmer",
        farmer,
        {"village": "Earlier"},
        updatedAt=format_minutes_ago(10),
        baseOpId=base_op["id"],
    )

    results = phone.push_all([base_op, stale_op])

    assert [result["status"] for result in results] == ["accepted", "conflict"]


@pytest.mark.parametrize("minutes_ago", [5, 15])
def test_create_repeated_under_a_new_op_id_is_accepted_and_not_logged(phone, minutes_ago):
    farmer = phone.create("farmer", build_farmer(), updatedAt=format_minutes_ago(10))
    op = build_op("farmer", build_farmer(), farmer["id"], updatedAt=format_minutes_ago(minutes_ago))

    assert get_error_code(phone.push(op)) == "accepted"
    assert phone.read_log() == []


def test_edit_of_a_deleted_record_is_a_logged_conflict(phone, admin_phone, farmer, visit):
    admin_phone.delete("visit", visit)

    result = phone.edit("visit", visit, build_visit(farmer["id"], observations="Late"))

    assert (result["status"], result["record"]) == ("conflict", None)
    assert phone.read_log()[0]["losingVersion"]["observations"] == "Late"


def test_delete_loses_to_a_later_edit(phone, admin_phone, visit):
    admin_phone.edit("visit", visit, {"observations": "Later"}, updatedAt=format_minutes_ago(5))

    result = phone.delete("visit", visit, updatedAt=format_minutes_ago(10))

    assert (result["status"], result["record"]["observations"]) == ("conflict", "Later")


def test_delete_logs_the_unseen_edit_that_it_removes(phone, admin_phone, visit):
    admin_phone.edit("visit", visit, {"observations": "Unseen"}, updatedAt=format_minutes_ago(10))

    assert phone.delete("visit", visit)["status"] == "accepted"
    assert admin_phone.read_log()[0]["losingVersion"]["observations"] == "Unseen"
