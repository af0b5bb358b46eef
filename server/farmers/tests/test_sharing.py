from accounts.models import Member, Role
from sync.tests.payloads import build_cycle, build_payment, build_visit
from sync.tests.phone import get_error_code


def test_failure_case_6_share_delivers_the_old_visits(phone, colleague_phone, farmer):
    visits = [phone.create("visit", build_visit(farmer["id"])) for _ in range(3)]
    colleague_phone.pull()

    share = phone.share(farmer, colleague_phone)

    records = [change["record"] for change in colleague_phone.pull(limit=1)]
    assert sorted(records, key=str) == sorted([farmer, share, *visits], key=str)


def test_share_delivers_bills_and_payments(phone, colleague_phone, farmer, bill):
    payment = phone.create("payment", build_payment(bill["id"]))
    colleague_phone.pull()

    phone.share(farmer, colleague_phone)

    assert colleague_phone.pull_record("payment", payment) == payment
    assert colleague_phone.pull_record("bill", bill)["paidAmount"] == payment["amount"]


def test_unshare_removes_the_history_from_that_phone(phone, colleague_phone, farmer, visit):
    share = phone.share(farmer, colleague_phone)
    colleague_phone.pull()

    phone.delete("farmerShare", share)

    assert {change["entityId"]: change["record"] for change in colleague_phone.pull()} == {
        share["id"]: None,
        farmer["id"]: None,
        visit["id"]: None,
    }


def test_unshare_removes_only_the_share_from_other_phones(
    phone, admin_phone, colleague_phone, farmer, visit
):
    share = phone.share(farmer, colleague_phone)
    phone.pull()
    admin_phone.pull()

    phone.delete("farmerShare", share)

    expected = [{"entity": "farmerShare", "entityId": share["id"], "record": None}]
    assert phone.pull() == admin_phone.pull() == expected


def test_unshare_removes_every_share_of_the_pair(phone, admin_phone, colleague_phone, farmer):
    share = phone.share(farmer, colleague_phone)
    admin_phone.share(farmer, colleague_phone)

    phone.delete("farmerShare", share)

    assert admin_phone.pull_records("farmerShare") == colleague_phone.pull_records("farmer") == []


def test_unshare_does_not_take_the_farmer_from_its_creator(phone, farmer):
    phone.delete("farmerShare", phone.share(farmer, phone))

    assert phone.pull_record("farmer", farmer) == farmer


def test_second_share_leaves_out_what_was_deleted_meanwhile(phone, colleague_phone, farmer, visit):
    share = phone.share(farmer, colleague_phone)
    colleague_phone.pull()
    phone.delete("farmerShare", share)
    phone.delete("visit", visit)

    phone.share(farmer, colleague_phone)

    assert colleague_phone.pull_records("farmer") == [farmer]
    assert colleague_phone.pull_records("visit") == []


def test_record_appears_once_in_a_page_after_a_second_share(phone, colleague_phone, farmer):
    phone.delete("farmerShare", phone.share(farmer, colleague_phone))
    phone.share(farmer, colleague_phone)

    changes = colleague_phone.pull_page()["changes"]

    assert [change["record"] for change in changes if change["entity"] == "farmer"] == [farmer]


def test_unshare_during_a_temporary_admin_role_still_arrives(phone, colleague_phone, farmer):
    share = phone.share(farmer, colleague_phone)
    colleague_phone.pull()
    colleague = Member.objects.filter(id=colleague_phone.member_id)
    colleague.update(role=Role.ADMIN)
    phone.delete("farmerShare", share)
    colleague.update(role=Role.CONSULTANT)

    assert colleague_phone.pull_records("farmer") == []


def test_create_under_an_unshared_farmer_is_logged_for_the_admin(
    colleague_phone, admin_phone, farmer
):
    result = colleague_phone.try_create("seasonCycle", build_cycle(farmer["id"]))

    assert get_error_code(result) == "farmer_not_shared"
    assert admin_phone.read_log()[0]["memberId"] == colleague_phone.member_id


def test_share_cannot_be_redirected(phone, admin_phone, colleague_phone, farmer):
    share = phone.share(farmer, admin_phone)

    result = phone.edit("farmerShare", share, {"memberId": colleague_phone.member_id})

    assert get_error_code(result) == "immutable_field"
