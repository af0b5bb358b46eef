from sync.tests.payloads import build_bill, build_payment, create_id
from sync.tests.phone import build_op, get_error_code


def test_failure_case_15_removing_both_payments_restores_the_balance(phone, farmer):
    bill = phone.create("bill", build_bill(farmer["id"], rate="1170.30"))
    payments = [
        phone.create("payment", build_payment(bill["id"], amount))
        for amount in ("500.10", "670.20")
    ]
    assert phone.pull_record("bill", bill)["status"] == "paid"

    for payment in payments:
        phone.delete("payment", payment)

    assert phone.pull_record("bill", bill) == bill


def test_payment_changes_only_the_derived_fields_of_its_bill(phone, bill):
    phone.create("payment", build_payment(bill["id"], "500.00"))

    assert phone.pull_record("bill", bill) == {**bill, "paidAmount": "500.00", "status": "partial"}


def test_payment_is_recorded_by_its_sender(phone, admin_phone, bill):
    payload = build_payment(bill["id"], recordedBy=phone.member_id, receiptId=create_id())

    payment = admin_phone.create("payment", payload)

    assert payment["recordedBy"] == admin_phone.member_id
    assert payment["receiptId"] == payload["receiptId"]


def test_later_of_two_offline_payments_is_rejected(phone, admin_phone, bill):
    admin_phone.create("payment", build_payment(bill["id"], "600.00"))

    result = phone.try_create("payment", build_payment(bill["id"], "600.00"))

    assert get_error_code(result) == "payment_exceeds_balance"


def test_rejected_payment_is_accepted_after_an_edit(phone, bill):
    rejected_op = build_op("payment", build_payment(bill["id"], "1200.00"))
    edited_op = build_op("payment", build_payment(bill["id"], "1000.00"), rejected_op["entityId"])

    results = phone.push_all([rejected_op, edited_op])

    assert [result["status"] for result in results] == ["rejected", "accepted"]


def test_cancelled_bill_takes_no_payment(phone, bill):
    phone.edit("bill", bill, {"status": "cancelled"})

    result = phone.try_create("payment", build_payment(bill["id"]))

    assert get_error_code(result) == "bill_cancelled"


def test_stored_payment_cannot_be_edited(phone, bill):
    payment = phone.create("payment", build_payment(bill["id"]))

    assert get_error_code(phone.edit("payment", payment, {"amount": "1.00"})) == "immutable_field"


def test_payment_repeated_under_a_new_op_id_counts_once(phone, bill):
    payload = build_payment(bill["id"], "1000.00")
    payment = phone.create("payment", payload)

    result = phone.push(build_op("payment", payload, payment["id"]))

    assert result["status"] == "accepted"
    assert phone.pull_record("bill", bill)["paidAmount"] == "1000.00"


def test_removed_payment_does_not_return(phone, admin_phone, bill):
    payment = phone.create("payment", build_payment(bill["id"]))
    admin_phone.delete("payment", payment)

    result = phone.push(build_op("payment", payment, payment["id"]))

    assert (result["status"], result["record"]) == ("conflict", None)
