import pytest
from django.db import IntegrityError

from billing.models import Bill
from sync.tests.payloads import (
    build_bill,
    build_bill_line,
    build_consultancy,
    build_farmer,
    build_payment,
)
from sync.tests.phone import build_op, format_minutes_ago, get_error_code

CANCEL = {"status": "cancelled"}


def test_failure_case_1_resent_batch_makes_one_bill_and_one_payment(admin_phone, phone, farmer):
    admin_phone.edit_clinic(nextBillNo=7)
    bill_op = build_op("bill", build_bill(farmer["id"], number="DRAFT-7F3K"))
    ops = [bill_op, build_op("payment", build_payment(bill_op["entityId"], "500.00"))]
    phone.push_all(ops)

    results = phone.push_all(ops)

    [bill] = phone.pull_records("bill")
    assert [result["status"] for result in results] == ["accepted", "accepted"]
    assert (bill["number"], bill["paidAmount"]) == ("B-7", "500.00")
    assert phone.get_clinic()["nextBillNo"] == 8


@pytest.mark.parametrize("field", ["number", "draftNumber"])
def test_draft_number_is_kept_beside_the_real_one(phone, farmer, field):
    bill = phone.create("bill", build_bill(farmer["id"], **{field: "DRAFT-7F3K"}))

    assert (bill["number"], bill["draftNumber"]) == ("B-1", "DRAFT-7F3K")


def test_server_owned_figures_are_ignored(phone, farmer):
    line = {**build_bill_line(), "amount": "1.00"}
    figures = {"number": "B-99", "total": "1.00", "paidAmount": "1.00", "status": "paid"}

    bill = phone.create("bill", build_bill(farmer["id"], lines=[line], **figures))

    assert [bill[field] for field in figures] == ["B-1", "1000.00", "0.00", "unpaid"]


def test_edit_keeps_the_number(phone, bill):
    result = phone.edit("bill", bill, {"number": "DRAFT-7F3K", "dueDate": "2025-04-01"})

    assert (result["record"]["number"], phone.get_clinic()["nextBillNo"]) == ("B-1", 2)


def test_rejected_bill_leaves_no_gap(phone, farmer):
    invalid_op = build_op("bill", build_bill(farmer["id"], lines=[]))

    results = phone.push_all([invalid_op, build_op("bill", build_bill(farmer["id"]))])

    assert results[1]["record"]["number"] == "B-1"


def test_each_clinic_numbers_its_own_bills(foreign_phone, bill):
    farmer = foreign_phone.create("farmer", build_farmer())

    assert foreign_phone.create("bill", build_bill(farmer["id"]))["number"] == bill["number"]


def test_number_taken_under_an_earlier_prefix_is_passed_over(admin_phone, farmer):
    admin_phone.edit_clinic(billPrefix="A1")
    admin_phone.create("bill", build_bill(farmer["id"]))
    admin_phone.edit_clinic(billPrefix="A", nextBillNo=11)

    assert admin_phone.create("bill", build_bill(farmer["id"]))["number"] == "A12"


def test_number_that_outgrows_16_characters_is_rejected(admin_phone, farmer):
    admin_phone.edit_clinic(billPrefix="KRUSHI/2025-26/", nextBillNo=9)

    results = admin_phone.push_all([build_op("bill", build_bill(farmer["id"])) for _ in range(2)])

    assert [get_error_code(result) for result in results] == ["accepted", "bill_number_too_long"]


def test_due_date_cannot_precede_the_issue_date(phone, bill):
    result = phone.edit("bill", bill, {"dueDate": "2025-02-28"})

    assert (get_error_code(result), result["error"]["field"]) == ("invalid_date_range", "dueDate")


def test_consultancy_of_another_farmer_is_rejected(phone, bill):
    other_farmer = phone.create("farmer", build_farmer())
    consultancy = phone.create("consultancy", build_consultancy(other_farmer["id"]))

    result = phone.edit("bill", bill, {"consultancyId": consultancy["id"]})

    assert get_error_code(result) == "farmer_mismatch"


def test_zero_total_bill_stays_editable(phone, farmer):
    bill = phone.create("bill", build_bill(farmer["id"], rate="0.00"))

    result = phone.edit("bill", bill, {"lines": [build_bill_line()]})

    assert (bill["status"], result["record"]["status"]) == ("paid", "unpaid")


def test_paid_bill_cannot_be_edited(phone, bill):
    phone.create("payment", build_payment(bill["id"], "1000.00"))

    assert get_error_code(phone.edit("bill", bill, {"dueDate": "2025-04-01"})) == "bill_paid"


def test_create_of_a_paid_bill_repeated_under_a_new_op_id_is_accepted(phone, farmer):
    payload = build_bill(farmer["id"], number="DRAFT-7F3K", status="unpaid")
    bill = phone.create("bill", payload)
    phone.create("payment", build_payment(bill["id"], "1000.00"))

    result = phone.push(build_op("bill", payload, bill["id"]))

    assert (result["status"], result["record"]["number"]) == ("accepted", "B-1")


def test_partial_bill_lowered_to_its_paid_amount_is_paid(phone, bill):
    phone.create("payment", build_payment(bill["id"], "500.00"))

    result = phone.edit("bill", bill, {"lines": [build_bill_line(rate="500.00")]})

    assert result["record"]["status"] == "paid"


def test_total_cannot_fall_below_the_paid_amount(phone, bill):
    phone.create("payment", build_payment(bill["id"], "500.00"))

    result = phone.edit("bill", bill, {"lines": [build_bill_line(rate="499.99")]})

    assert get_error_code(result) == "total_below_paid"


def test_bill_with_a_payment_keeps_its_farmer(phone, bill):
    phone.create("payment", build_payment(bill["id"]))

    result = phone.edit("bill", bill, {"farmerId": phone.create("farmer", build_farmer())["id"]})

    assert get_error_code(result) == "bill_farmer_locked"


def test_bill_without_payments_moves_with_its_visibility(phone, admin_phone, colleague_phone, bill):
    other_farmer = colleague_phone.create("farmer", build_farmer())
    phone.pull()
    colleague_phone.pull()

    moved_bill = admin_phone.edit("bill", bill, {"farmerId": other_farmer["id"]})["record"]

    assert (phone.pull_records("bill"), colleague_phone.pull_records("bill")) == ([], [moved_bill])


def test_failure_case_24_cancel_outranks_a_later_edit(phone, admin_phone, bill):
    admin_phone.edit("bill", bill, {"dueDate": "2025-04-01"})

    result = phone.edit("bill", bill, CANCEL, updatedAt=format_minutes_ago(10))

    assert (result["record"]["status"], result["record"]["number"]) == ("cancelled", "B-1")


def test_bill_with_a_payment_cannot_be_cancelled(phone, bill):
    phone.create("payment", build_payment(bill["id"]))

    assert get_error_code(phone.edit("bill", bill, CANCEL)) == "bill_has_payments"


def test_second_cancel_is_accepted(phone, admin_phone, bill):
    admin_phone.edit("bill", bill, CANCEL)

    assert get_error_code(phone.edit("bill", bill, CANCEL)) == "accepted"


@pytest.mark.parametrize("payload", [{"dueDate": "2025-04-01"}, {"status": "unpaid"}])
def test_edit_of_a_cancelled_bill_is_a_conflict(phone, bill, payload):
    cancelled_bill = phone.edit("bill", bill, CANCEL)["record"]

    result = phone.edit("bill", cancelled_bill, payload)

    assert (result["status"], result["record"]) == ("conflict", cancelled_bill)


@pytest.mark.parametrize(
    ("columns", "constraint"),
    [
        ({"paid_amount": 1001, "status": "paid"}, "bill_amounts_in_order"),
        ({"status": "paid"}, "bill_status_matches_amounts"),
        ({"number": "B 1"}, "bill_number_format"),
        ({"number": "B-2"}, "bill_number_unique"),
    ],
)
def test_database_holds_the_invariant(phone, farmer, bill, columns, constraint):
    phone.create("bill", build_bill(farmer["id"]))

    with pytest.raises(IntegrityError, match=constraint):
        Bill.objects.filter(id=bill["id"]).update(**columns)
