import pytest

from sync.tests.payloads import (
    build_consultancy,
    build_cycle,
    build_farmer,
    build_prescription_line,
    build_visit,
    create_id,
)
from sync.tests.phone import format_minutes_ago, get_error_code


def test_every_field_of_a_visit_is_stored(phone, admin_phone, farmer, variant):
    line = build_prescription_line(variant["id"], doseBasis="15L", mixGroup=2, note=" evening ")
    payload = build_visit(
        farmer["id"],
        cycleId=phone.create("seasonCycle", build_cycle(farmer["id"]))["id"],
        consultancyId=phone.create("consultancy", build_consultancy(farmer["id"]))["id"],
        memberId=admin_phone.member_id,
        visitType="call",
        observations="<b>pH < 7 & falling\n",
        lines=[line],
        instructions=[{"id": create_id(), "scheduledDate": "2024-02-29", "text": "Irrigate"}],
        treatedAreaAcres="1.125",
        treatedTreeCount=400,
        waterVolumes=[{"method": "spray", "litresPerAcre": "400.5"}],
        pdfGeneratedAt="2025-03-01T05:00:00.000Z",
        revisedAt="2025-03-02T05:00:00.000Z",
    )

    visit = phone.create("visit", payload)

    assert {field: visit[field] for field in payload} == payload


def test_lines_keep_their_entry_order(phone, farmer, variant):
    dates = ["2025-03-10", "2025-03-05", "2025-03-07"]
    lines = [build_prescription_line(variant["id"], scheduledDate=date) for date in dates]

    visit = phone.create("visit", build_visit(farmer["id"], lines=lines))

    assert [line["scheduledDate"] for line in visit["lines"]] == dates


def test_edit_replaces_the_lines(phone, farmer, variant):
    lines = [build_prescription_line(variant["id"]) for _ in range(2)]
    visit = phone.create("visit", build_visit(farmer["id"], lines=lines))

    result = phone.edit("visit", visit, {"lines": lines[1:]})

    assert result["record"]["lines"] == visit["lines"][1:]


def test_two_visits_may_use_the_same_line_id(phone, farmer, variant):
    payload = build_visit(farmer["id"], lines=[build_prescription_line(variant["id"])])

    assert phone.create("visit", payload)["lines"] == phone.create("visit", payload)["lines"]


def test_line_id_is_unique_within_a_visit(phone, farmer, variant):
    lines = [build_prescription_line(variant["id"])] * 2

    result = phone.try_create("visit", build_visit(farmer["id"], lines=lines))

    assert result["error"]["field"] == "lines"


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"dose": "0"}, "dose"),
        ({"dose": "0.0005"}, "dose"),
        ({"unit": "spoon"}, "unit"),
        ({"scheduledDate": None}, "scheduledDate"),
        ({"unit": "ppm", "doseBasis": "1L"}, "doseBasis"),
        ({"unit": "per acre", "doseBasis": "acre"}, "doseBasis"),
        ({"variantId": create_id()}, "variantId"),
    ],
)
def test_error_names_the_invalid_line(phone, farmer, variant, fields, invalid_field):
    valid_line = build_prescription_line(variant["id"])
    lines = [valid_line, {**valid_line, "id": create_id(), **fields}]

    result = phone.try_create("visit", build_visit(farmer["id"], lines=lines))

    assert result["error"]["field"] == f"lines.1.{invalid_field}"


def test_variant_deactivated_meanwhile_is_accepted(phone, admin_phone, farmer, variant):
    admin_phone.edit("variant", variant, {"active": False})
    payload = build_visit(farmer["id"], lines=[build_prescription_line(variant["id"])])

    assert get_error_code(phone.try_create("visit", payload)) == "accepted"


def test_visit_belongs_to_its_sender_by_default(phone, visit):
    assert visit["memberId"] == phone.member_id


def test_edit_by_a_colleague_keeps_the_member(phone, admin_phone, visit):
    result = admin_phone.edit("visit", visit, {"observations": "Checked"})

    assert result["record"]["memberId"] == phone.member_id


@pytest.mark.parametrize(
    ("field", "entity", "build_payload"),
    [("cycleId", "seasonCycle", build_cycle), ("consultancyId", "consultancy", build_consultancy)],
)
def test_link_to_another_farmer_is_rejected(phone, visit, field, entity, build_payload):
    record = phone.create(entity, build_payload(phone.create("farmer", build_farmer())["id"]))

    assert get_error_code(phone.edit("visit", visit, {field: record["id"]})) == "farmer_mismatch"


def test_pdf_time_bypasses_the_conflict_rule(phone, admin_phone, visit):
    edited = admin_phone.edit("visit", visit, {"observations": "Later"})["record"]
    payload = {"pdfGeneratedAt": "2025-03-01T05:00:00.000Z"}

    result = phone.edit("visit", visit, payload, updatedAt=format_minutes_ago(10))

    assert result["record"] == {**edited, **payload}


@pytest.mark.parametrize(
    "payload",
    [{"pdfGeneratedAt": "2025-03-01T05:00:00Z"}, {"pdfGeneratedAt": None, "observations": "New"}],
)
def test_pdf_time_only_moves_forward(phone, visit, payload):
    phone.edit("visit", visit, {"pdfGeneratedAt": "2025-03-02T05:00:00.000Z"})

    result = phone.edit("visit", visit, payload)

    assert result["record"]["pdfGeneratedAt"] == "2025-03-02T05:00:00.000Z"


def test_moved_visit_leaves_the_phones_that_lack_the_new_farmer(phone, admin_phone, visit):
    phone.pull()
    other_farmer = admin_phone.create("farmer", build_farmer())

    admin_phone.edit("visit", visit, {"farmerId": other_farmer["id"]})

    assert phone.pull_records("visit") == []
    assert len(admin_phone.pull_records("visit")) == 1


def test_visit_cannot_move_to_an_unshared_farmer(phone, admin_phone, visit):
    other_farmer = admin_phone.create("farmer", build_farmer())

    result = phone.edit("visit", visit, {"farmerId": other_farmer["id"]})

    assert get_error_code(result) == "farmer_not_shared"
