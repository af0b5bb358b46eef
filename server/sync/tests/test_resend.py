"""After a database restore, phones send again the whole records that the server has lost."""

from datetime import timedelta

import pytest
from django.utils import timezone

from clinics.models import Clinic
from sync.tests.payloads import build_bill, build_farmer, build_payment


@pytest.fixture(autouse=True)
def _restore_database(clinic, finish_restore):
    finish_restore()


def test_resent_bill_keeps_its_number(phone, farmer):
    assert phone.create("bill", build_bill(farmer["id"], number="B-8"))["number"] == "B-8"


def test_new_bill_is_numbered_after_a_resent_one(phone, farmer):
    phone.create("bill", build_bill(farmer["id"], number="B-8"))

    assert phone.create("bill", build_bill(farmer["id"], number="DRAFT-7F3K"))["number"] == "B-9"


@pytest.mark.parametrize("number", ["B-8", "OLD/2024/17"])
def test_resent_bill_uses_no_new_number_after_the_operator_raised_it(
    phone, farmer, finish_restore, number
):
    finish_restore("--skip-bill-numbers=20")

    bill = phone.create("bill", build_bill(farmer["id"], number=number))

    assert (bill["number"], phone.get_clinic()["nextBillNo"]) == (number, 21)


def test_resent_bill_whose_number_is_taken_is_renumbered_and_logged(phone, farmer, bill):
    resent_bill = phone.create("bill", build_bill(farmer["id"], number=bill["number"]))

    [entry] = phone.read_log()
    assert resent_bill["number"] == "B-2"
    assert (entry["losingVersion"]["number"], entry["winningRecord"]["number"]) == ("B-1", "B-2")


def test_resent_bill_stays_cancelled(phone, farmer):
    payload = build_bill(farmer["id"], number="B-8", status="cancelled")

    assert phone.create("bill", payload)["status"] == "cancelled"


def test_resent_bill_is_paid_by_its_resent_payment_alone(phone, farmer):
    payload = build_bill(farmer["id"], number="B-8", status="paid", paidAmount="1000.00")
    bill = phone.create("bill", payload)

    phone.create("payment", build_payment(bill["id"], "1000.00"))

    assert phone.pull_record("bill", bill)["paidAmount"] == "1000.00"


def test_number_is_ignored_long_after_the_restore(phone, clinic, farmer):
    Clinic.objects.filter(id=clinic.id).update(restored_at=timezone.now() - timedelta(days=91))

    assert phone.create("bill", build_bill(farmer["id"], number="B-8"))["number"] == "B-1"


def test_farmer_resent_by_an_admin_keeps_its_creator(admin_phone, phone):
    farmer = admin_phone.create("farmer", build_farmer(createdBy=phone.member_id))

    assert farmer["createdBy"] == phone.member_id


def test_consultant_cannot_name_another_creator(phone, colleague_phone):
    farmer = phone.create("farmer", build_farmer(createdBy=colleague_phone.member_id))

    assert farmer["createdBy"] == phone.member_id


def test_creator_of_another_clinic_is_ignored(admin_phone, foreign_phone):
    farmer = admin_phone.create("farmer", build_farmer(createdBy=foreign_phone.member_id))

    assert farmer["createdBy"] == admin_phone.member_id
