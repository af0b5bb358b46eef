import pytest

from accounts.models import Member
from sync.tests.payloads import build_farmer, build_visit


@pytest.fixture
def transfer(admin_phone, phone, colleague_phone):
    """Return a function that transfers from `phone`, by default to `colleague_phone`."""

    def post_transfer(**fields):
        body = {"fromMemberId": phone.member_id, "toMemberId": colleague_phone.member_id, **fields}
        return admin_phone.client.post("/team/transfer", body)

    return post_transfer


@pytest.fixture
def shared_farmer(admin_phone, phone):
    """Return a farmer of the admin's that is shared with `phone`."""
    farmer = admin_phone.create("farmer", build_farmer())
    admin_phone.share(farmer, phone)
    return farmer


def test_receiver_pulls_the_farmer_with_its_history(transfer, colleague_phone, farmer, visit):
    colleague_phone.pull()

    assert transfer().json() == {"farmerCount": 1, "visitCount": 0}
    assert colleague_phone.pull_record("farmer", farmer)["createdBy"] == colleague_phone.member_id
    assert colleague_phone.pull_record("visit", visit) == visit


def test_sender_loses_the_farmer_with_its_history(transfer, phone, farmer, visit):
    phone.pull()

    transfer()

    assert phone.pull_records("farmer") == phone.pull_records("visit") == []


def test_sender_keeps_a_farmer_that_is_also_shared_with_them(transfer, phone, farmer):
    phone.share(farmer, phone)

    transfer()

    assert phone.pull_record("farmer", farmer) is not None


def test_planned_visit_is_reassigned(transfer, phone, colleague_phone, farmer):
    visit = phone.create("visit", build_visit(farmer["id"], status="planned"))

    assert transfer().json()["visitCount"] == 1
    assert colleague_phone.pull_record("visit", visit)["memberId"] == colleague_phone.member_id


def test_receiver_pulls_a_shared_farmer_with_its_history(
    transfer, phone, colleague_phone, shared_farmer
):
    visit = phone.create("visit", build_visit(shared_farmer["id"]))
    colleague_phone.pull()

    assert transfer().json() == {"farmerCount": 1, "visitCount": 0}
    assert colleague_phone.pull_record("farmer", shared_farmer) == shared_farmer
    assert colleague_phone.pull_record("visit", visit) == visit


def test_sender_can_still_send_work_under_a_shared_farmer(transfer, phone, shared_farmer):
    transfer()

    assert phone.try_create("visit", build_visit(shared_farmer["id"]))["status"] == "accepted"


def test_repeated_transfer_adds_no_share(transfer, colleague_phone, shared_farmer):
    transfer()

    assert transfer().json() == {"farmerCount": 0, "visitCount": 0}
    assert len(colleague_phone.pull_records("farmerShare")) == 2


def test_planned_visit_to_an_unshared_farmer_shares_it_with_the_receiver(
    transfer, admin_phone, phone, colleague_phone
):
    farmer = admin_phone.create("farmer", build_farmer())
    payload = build_visit(farmer["id"], status="planned", memberId=phone.member_id)
    visit = admin_phone.create("visit", payload)
    colleague_phone.pull()

    transfer()

    assert colleague_phone.pull_record("visit", visit)["memberId"] == colleague_phone.member_id


def test_deactivated_member_can_be_the_sender(transfer, phone, farmer):
    Member.objects.filter(id=phone.member_id).update(active=False)

    assert transfer().json()["farmerCount"] == 1


def test_deactivated_member_cannot_be_the_receiver(transfer, colleague_phone):
    Member.objects.filter(id=colleague_phone.member_id).update(active=False)

    assert transfer().json()["field"] == "toMemberId"


def test_sender_cannot_be_the_receiver(transfer, phone):
    assert transfer(toMemberId=phone.member_id).json()["field"] == "toMemberId"


@pytest.mark.parametrize("field", ["fromMemberId", "toMemberId"])
def test_member_of_another_clinic_is_refused(transfer, foreign_phone, field):
    response = transfer(**{field: foreign_phone.member_id})

    assert (response.status_code, response.json()["field"]) == (400, field)
