import pytest
from django.db import IntegrityError

from farmers.models import SeasonCycle
from sync.tests.payloads import build_consultancy, build_cycle, build_farmer
from sync.tests.phone import format_minutes_ago, get_error_code


def activate_cycle(phone, farmer, label, minutes_ago):
    payload = build_cycle(farmer["id"], label=label, status="active")
    return phone.create("seasonCycle", payload, updatedAt=format_minutes_ago(minutes_ago))


def pull_statuses(phone):
    return {cycle["label"]: cycle["status"] for cycle in phone.pull_records("seasonCycle")}


def test_later_activation_closes_the_stored_cycle(phone, admin_phone, farmer):
    activate_cycle(phone, farmer, "Earlier", minutes_ago=10)
    phone.pull()

    activate_cycle(admin_phone, farmer, "Later", minutes_ago=5)

    assert pull_statuses(phone) == {"Earlier": "closed", "Later": "active"}


def test_earlier_activation_that_arrives_late_is_stored_closed(phone, admin_phone, farmer):
    activate_cycle(admin_phone, farmer, "Later", minutes_ago=5)

    activate_cycle(phone, farmer, "Earlier", minutes_ago=10)

    assert pull_statuses(phone) == {"Earlier": "closed", "Later": "active"}


@pytest.mark.parametrize("minutes_ago", [5, 15])
def test_cycle_closed_by_the_server_is_logged(phone, admin_phone, farmer, minutes_ago):
    activate_cycle(admin_phone, farmer, "First", minutes_ago=10)
    activate_cycle(phone, farmer, "Second", minutes_ago)

    [entry] = phone.read_log()

    assert entry["entityId"] == entry["winningRecord"]["id"]
    assert entry["losingVersion"]["status"] == "active"
    assert entry["winningRecord"]["status"] == "closed"


def test_each_farmer_has_their_own_active_cycle(phone, farmer):
    activate_cycle(phone, farmer, "First farmer", minutes_ago=10)
    activate_cycle(phone, phone.create("farmer", build_farmer()), "Second farmer", minutes_ago=5)

    assert set(pull_statuses(phone).values()) == {"active"}


def test_database_refuses_two_active_cycles(phone, farmer):
    phone.create("seasonCycle", build_cycle(farmer["id"]))
    phone.create("seasonCycle", build_cycle(farmer["id"]))

    with pytest.raises(IntegrityError, match="one_active_cycle_per_farmer"):
        SeasonCycle.objects.update(status="active")


@pytest.mark.parametrize(
    ("entity", "build_payload"), [("seasonCycle", build_cycle), ("consultancy", build_consultancy)]
)
def test_record_cannot_move_to_another_farmer(phone, farmer, entity, build_payload):
    record = phone.create(entity, build_payload(farmer["id"]))
    other_farmer = phone.create("farmer", build_farmer())

    result = phone.edit(entity, record, {"farmerId": other_farmer["id"]})

    assert get_error_code(result) == "immutable_field"


def test_consultancy_cannot_end_before_it_starts(phone, farmer):
    result = phone.try_create("consultancy", build_consultancy(farmer["id"], endDate="2025-01-09"))

    assert (get_error_code(result), result["error"]["field"]) == ("invalid_date_range", "endDate")


def test_consultancy_cannot_use_the_cycle_of_another_farmer(phone, farmer):
    cycle = phone.create("seasonCycle", build_cycle(phone.create("farmer", build_farmer())["id"]))

    result = phone.try_create("consultancy", build_consultancy(farmer["id"], cycleId=cycle["id"]))

    assert get_error_code(result) == "farmer_mismatch"
