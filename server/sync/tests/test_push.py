import pytest

from accounts.models import Member
from farmers.models import Farmer
from sync.tests.payloads import build_farmer, build_prescription_line, build_visit, create_id
from sync.tests.phone import build_edit_op, build_op, get_error_code


def test_accepted_op_returns_the_stored_record(phone):
    op = build_op("farmer", build_farmer(), updatedAt="2025-03-01T10:00:00.123+05:30")

    result = phone.push(op)

    assert (result["id"], result["status"], result["error"]) == (op["id"], "accepted", None)
    assert result["record"]["id"] == op["entityId"]
    assert result["record"]["lastOpId"] == op["id"]
    assert result["record"]["updatedAt"] == "2025-03-01T04:30:00.123Z"


def test_parent_and_child_are_accepted_in_one_batch(phone):
    farmer_op = build_op("farmer", build_farmer())

    results = phone.push_all([farmer_op, build_op("visit", build_visit(farmer_op["entityId"]))])

    assert [result["status"] for result in results] == ["accepted", "accepted"]


def test_failure_case_2_invalid_farmer_does_not_block_an_unrelated_visit(phone, farmer):
    invalid_op = build_op("farmer", build_farmer(phone="987654321"))

    results = phone.push_all([invalid_op, build_op("visit", build_visit(farmer["id"]))])

    assert [get_error_code(result) for result in results] == ["invalid_phone", "accepted"]
    assert results[0]["error"]["field"] == "phone"


def test_replayed_op_does_not_undo_a_later_edit(phone, farmer):
    op = build_edit_op("farmer", farmer, {"village": "Atpadi"})
    edited = phone.push(op)["record"]
    phone.edit("farmer", edited, {"village": "Jat"})

    result = phone.push(op)

    assert (result["status"], result["record"]["village"]) == ("accepted", "Jat")


def test_op_repeated_within_a_batch_is_applied_once(phone):
    op = build_op("farmer", build_farmer())

    results = phone.push_all([op, op])

    assert results[0] == results[1]
    assert Farmer.objects.count() == 1


def test_each_result_holds_the_record_as_the_batch_leaves_it(phone):
    create = build_op("farmer", build_farmer())
    edit = build_op("farmer", {"village": "Jath"}, create["entityId"], baseOpId=create["id"])

    results = phone.push_all([create, edit])

    assert [result["record"]["village"] for result in results] == ["Jath", "Jath"]


def test_rejected_op_has_no_record_beside_an_accepted_op_of_that_record(phone, farmer):
    ops = [build_edit_op("farmer", farmer, {"name": name}) for name in ("", "Ramesh Patil")]

    results = phone.push_all(ops)

    assert [result["record"] is None for result in results] == [True, False]


def test_op_without_its_parent_is_applied_when_repeated_in_the_batch(phone):
    farmer_op = build_op("farmer", build_farmer())
    visit_op = build_op("visit", build_visit(farmer_op["entityId"]))

    results = phone.push_all([visit_op, farmer_op, visit_op])

    assert [get_error_code(each) for each in results] == ["parent_missing", "accepted", "accepted"]


def test_replayed_rejection_has_the_same_result_and_one_log_entry(phone, farmer):
    op = build_op("visit", build_visit(farmer["id"], status="unknown"))

    assert phone.push(op) == phone.push(op)
    assert len(phone.read_log()) == 1


def test_replay_carries_no_record_after_an_unshare(phone, colleague_phone, farmer):
    share = phone.share(farmer, colleague_phone)
    op = build_op("visit", build_visit(farmer["id"]))
    colleague_phone.push(op)
    phone.delete("farmerShare", share)

    result = colleague_phone.push(op)

    assert (result["status"], result["record"]) == ("accepted", None)


def test_same_op_is_accepted_after_its_missing_parent_arrives(phone):
    farmer_op = build_op("farmer", build_farmer())
    visit_op = build_op("visit", build_visit(farmer_op["entityId"]))

    results = phone.push_all([visit_op, farmer_op, visit_op])

    assert [get_error_code(result) for result in results] == [
        "parent_missing",
        "accepted",
        "accepted",
    ]
    assert phone.read_log() == []


def test_one_field_op_waits_for_its_record(phone):
    assert get_error_code(phone.try_create("bill", {"status": "cancelled"})) == "parent_missing"


def test_omitted_field_keeps_its_stored_value(phone):
    farmer = phone.create("farmer", build_farmer(language="mr"))

    result = phone.edit("farmer", farmer, build_farmer(village="Jat"))

    assert (result["record"]["village"], result["record"]["language"]) == ("Jat", "mr")


def test_unedited_line_keeps_its_omitted_fields(phone, farmer, variant):
    line = build_prescription_line(variant["id"])
    visit = phone.create("visit", build_visit(farmer["id"], lines=[{**line, "doseBasis": "1L"}]))

    result = phone.edit("visit", visit, {"observations": "Thrips", "lines": [line]})

    assert result["record"]["lines"][0]["doseBasis"] == "1L"


def test_edited_dose_does_not_inherit_the_old_basis(phone, farmer, variant):
    line = build_prescription_line(variant["id"])
    visit = phone.create("visit", build_visit(farmer["id"], lines=[{**line, "doseBasis": "1L"}]))

    result = phone.edit("visit", visit, {"lines": [{**line, "dose": "500"}]})

    assert result["record"]["lines"][0]["doseBasis"] is None


def test_unknown_field_is_ignored(phone):
    assert "soilType" not in phone.create("farmer", build_farmer(soilType="black"))


def test_server_owned_fields_are_ignored(phone, admin, clinic):
    payload = build_farmer(id=create_id(), clinicId=create_id(), createdBy=str(admin.id))

    farmer = phone.create("farmer", payload)

    assert (farmer["clinicId"], farmer["createdBy"]) == (str(clinic.id), phone.member_id)
    assert farmer["id"] != payload["id"]


def test_delete_of_a_record_that_never_arrived_is_accepted(phone):
    result = phone.push(build_op("visit", {}, op="delete"))

    assert (result["status"], result["record"]) == ("accepted", None)


@pytest.mark.parametrize(
    "entity", ["clinic", "member", "seasonCycle", "consultancy", "bill", "product", "variant"]
)
def test_entity_that_is_kept_cannot_be_deleted(admin_phone, entity):
    assert get_error_code(admin_phone.push(build_op(entity, {}, op="delete"))) == "op_not_supported"


def test_push_records_the_time_of_the_last_sync(phone):
    phone.push_all([])

    assert Member.objects.get(id=phone.member_id).last_sync_at is not None
