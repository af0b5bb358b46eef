import pytest

from sync.tests.payloads import build_template, create_id
from sync.tests.phone import get_error_code

ENTITY = "scheduleTemplate"


@pytest.fixture
def private_template(phone):
    return phone.create(ENTITY, build_template(ownerId=phone.member_id))


def test_line_is_stored_complete_with_a_negative_day(admin_phone, variant):
    line = {"id": create_id(), "variantId": variant["id"], "unit": "g", "method": "drip"}

    template = admin_phone.create(
        ENTITY, build_template(lines=[{**line, "dose": "2.50", "dayNumber": -7}])
    )

    assert template["lines"] == [
        {**line, "dose": "2.5", "dayNumber": -7, "doseBasis": None, "mixGroup": None, "note": ""}
    ]


def test_private_template_reaches_only_its_owner(phone, admin_phone, private_template):
    assert phone.pull_records(ENTITY) == [private_template]
    assert admin_phone.pull_records(ENTITY) == []


def test_deletion_of_a_private_template_reaches_only_its_owner(
    phone, admin_phone, colleague_phone, private_template
):
    for other_phone in (phone, admin_phone, colleague_phone):
        other_phone.pull()

    phone.delete(ENTITY, private_template)

    assert phone.pull_records(ENTITY) == admin_phone.pull() == colleague_phone.pull() == []


def test_deletion_of_a_clinic_template_reaches_a_consultant(phone, admin_phone):
    template = admin_phone.create(ENTITY, build_template())
    phone.pull()

    admin_phone.delete(ENTITY, template)

    assert phone.pull_records(ENTITY) == []


def test_admin_cannot_edit_a_private_template(admin_phone, private_template):
    result = admin_phone.edit(ENTITY, private_template, {"name": "Taken"})

    assert get_error_code(result) == "permission_denied"


def test_template_cannot_be_created_for_another_member(admin_phone, phone):
    result = admin_phone.try_create(ENTITY, build_template(ownerId=phone.member_id))

    assert get_error_code(result) == "permission_denied"


def test_owner_cannot_change(phone, private_template):
    result = phone.edit(ENTITY, private_template, {"ownerId": None})

    assert get_error_code(result) == "immutable_field"
