from accounts.models import Member, Role
from clinics.models import Clinic
from sync.tests.payloads import build_farmer, build_visit
from sync.tests.phone import Phone, build_op


def create_farmers(phone, count):
    ops = [build_op("farmer", build_farmer()) for _ in range(count)]
    phone.push_all(ops)
    return [op["entityId"] for op in ops]


def test_first_pull_delivers_the_clinic_and_its_members(phone, admin, clinic):
    changes = phone.pull()

    assert {(change["entity"], change["entityId"]) for change in changes} == {
        ("clinic", str(clinic.id)),
        ("member", str(admin.id)),
        ("member", phone.member_id),
    }


def test_pull_delivers_only_what_changed_after_the_cursor(phone, farmer, visit):
    phone.pull()
    edited = phone.edit("visit", visit, {"observations": "Thrips"})["record"]

    assert phone.pull() == [{"entity": "visit", "entityId": visit["id"], "record": edited}]


def test_pages_deliver_each_record_once_in_write_order(phone):
    phone.pull()
    farmer_ids = create_farmers(phone, 3)
    visit_ids = [phone.create("visit", build_visit(farmer_id))["id"] for farmer_id in farmer_ids]

    assert [change["entityId"] for change in phone.pull(limit=2)] == farmer_ids + visit_ids


def test_pages_of_a_single_entity_hold_the_limit(phone):
    phone.pull()
    phone.push_all([build_op("farmer", build_farmer()) for _ in range(3)])

    pages = [phone.pull_page(limit=2) for _ in range(2)]

    assert [(len(page["changes"]), page["remainingCount"]) for page in pages] == [(2, 1), (1, 0)]


def test_page_keeps_the_records_of_an_entity_and_farmer_together(phone):
    first_id, second_id = create_farmers(phone, 2)
    phone.pull()
    phone.push_all(
        [build_op("visit", build_visit(each)) for each in (first_id, second_id, first_id)]
    )

    farmer_ids = [change["record"]["farmerId"] for change in phone.pull()]

    assert farmer_ids == [first_id, first_id, second_id]


def test_record_edited_between_pages_arrives_in_its_new_state(phone, farmer):
    create_farmers(phone, 3)
    phone.pull_page(limit=3)
    phone.edit("farmer", farmer, {"village": "Jat"})

    assert phone.pull_record("farmer", farmer)["village"] == "Jat"


def test_remaining_count_falls_to_zero(phone):
    phone.pull()
    create_farmers(phone, 5)

    pages = [phone.pull_page(limit=2) for _ in range(3)]

    assert [(page["remainingCount"], page["hasMore"]) for page in pages] == [
        (3, True),
        (1, True),
        (0, False),
    ]


def test_cursor_passes_changes_that_the_member_does_not_see(phone, colleague_phone):
    colleague_phone.pull()
    old_cursor = colleague_phone.cursor
    create_farmers(phone, 2)

    assert colleague_phone.pull() == []
    assert colleague_phone.cursor != old_cursor


def test_deleted_record_arrives_as_null(phone, admin_phone, visit):
    phone.pull()
    admin_phone.delete("visit", visit)

    assert phone.pull() == [{"entity": "visit", "entityId": visit["id"], "record": None}]


def test_deletion_is_hidden_from_a_member_who_never_saw_the_record(phone, colleague_phone, visit):
    colleague_phone.pull()
    phone.delete("visit", visit)

    assert colleague_phone.pull() == []


def test_role_change_expires_the_cursor(phone):
    phone.pull()
    Member.objects.filter(id=phone.member_id).update(role=Role.ADMIN)

    response = phone.request_changes()

    assert response.status_code == 410
    assert (response.json()["code"], response.json()["field"]) == ("cursor_expired", "role")


def test_restore_outranks_a_role_change_as_the_reason_for_expiry(phone, finish_restore):
    phone.pull()
    Member.objects.filter(id=phone.member_id).update(role=Role.ADMIN)
    finish_restore()

    response = phone.request_changes()

    assert (response.status_code, response.json()["field"]) == (410, "epoch")


def test_cursor_ahead_of_the_database_is_expired(phone, clinic, farmer):
    phone.pull()
    Clinic.objects.filter(id=clinic.id).update(change_version=1)

    assert phone.request_changes().status_code == 410


def test_cursor_of_another_clinic_is_expired(phone, foreign_phone):
    foreign_phone.pull()

    assert phone.request_changes(cursor=foreign_phone.cursor).status_code == 410


def test_malformed_cursor_is_refused(phone):
    response = phone.request_changes(cursor="अ-not-a-cursor")

    assert (response.status_code, response.json()["code"]) == (400, "invalid_cursor")


def test_page_limit_above_2000_is_refused(phone):
    response = phone.request_changes(limit=2001)

    assert (response.status_code, response.json()["field"]) == (400, "limit")


def test_second_phone_of_a_member_receives_the_same_records(phone, consultant, visit):
    assert Phone(consultant).pull() == phone.pull()


def test_pull_records_the_time_of_the_last_sync(phone):
    phone.pull()

    assert Member.objects.get(id=phone.member_id).last_sync_at is not None
