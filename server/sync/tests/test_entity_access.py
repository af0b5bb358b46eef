"""Who may read and write which entity. A new entity needs a row here.

test_endpoint_access.py shows that no request passes without a token or from a deactivated member.
"""

import pytest

from accounts.tests.factories import MemberFactory
from sync.registry import HANDLERS
from sync.tests.payloads import build_payment
from sync.tests.phone import Phone, build_op, get_error_code
from sync.tests.records import create_record_of_each_entity

ACTORS = ("another clinic", "unshared", "shared", "admin")

OK = "accepted"
DENIED = "permission_denied"
HIDDEN = "farmer_not_shared"
UNKNOWN = "parent_missing"
IN_USE = "id_conflict"
NEVER = "op_not_supported"

# The outcome for each of ACTORS. The records belong to a farmer that another consultant created.
# A create copies the stored record, with its references, under a new id.
CREATES = {
    "clinic": (DENIED, DENIED, DENIED, DENIED),
    "member": (NEVER, NEVER, NEVER, NEVER),
    "productType": (OK, DENIED, DENIED, OK),
    "product": (UNKNOWN, DENIED, DENIED, OK),
    "subProduct": (UNKNOWN, DENIED, DENIED, OK),
    "variant": (UNKNOWN, DENIED, DENIED, OK),
    "farmer": (OK, OK, OK, OK),
    "farmerShare": (UNKNOWN, HIDDEN, DENIED, OK),
    "seasonCycle": (UNKNOWN, HIDDEN, OK, OK),
    "consultancy": (UNKNOWN, HIDDEN, OK, OK),
    "visit": (UNKNOWN, HIDDEN, OK, OK),
    "scheduleTemplate": (UNKNOWN, DENIED, DENIED, OK),
    "bill": (UNKNOWN, HIDDEN, OK, OK),
    "payment": (UNKNOWN, HIDDEN, OK, OK),
}
UPDATES = {
    "clinic": (DENIED, DENIED, DENIED, OK),
    "member": (NEVER, NEVER, NEVER, NEVER),
    "productType": (IN_USE, DENIED, DENIED, OK),
    "product": (IN_USE, DENIED, DENIED, OK),
    "subProduct": (IN_USE, DENIED, DENIED, OK),
    "variant": (IN_USE, DENIED, DENIED, OK),
    "farmer": (IN_USE, HIDDEN, OK, OK),
    "farmerShare": (IN_USE, HIDDEN, DENIED, OK),
    "seasonCycle": (IN_USE, HIDDEN, OK, OK),
    "consultancy": (IN_USE, HIDDEN, OK, OK),
    "visit": (IN_USE, HIDDEN, OK, OK),
    "scheduleTemplate": (IN_USE, DENIED, DENIED, OK),
    "bill": (IN_USE, HIDDEN, OK, OK),
    "payment": (IN_USE, HIDDEN, OK, OK),
}
DELETES = {
    "clinic": (NEVER, NEVER, NEVER, NEVER),
    "member": (NEVER, NEVER, NEVER, NEVER),
    "productType": (NEVER, NEVER, NEVER, NEVER),
    "product": (NEVER, NEVER, NEVER, NEVER),
    "subProduct": (NEVER, NEVER, NEVER, NEVER),
    "variant": (NEVER, NEVER, NEVER, NEVER),
    "farmer": (IN_USE, HIDDEN, DENIED, "farmer_has_bills"),
    "farmerShare": (IN_USE, HIDDEN, DENIED, OK),
    "seasonCycle": (NEVER, NEVER, NEVER, NEVER),
    "consultancy": (NEVER, NEVER, NEVER, NEVER),
    "visit": (IN_USE, HIDDEN, OK, OK),
    "scheduleTemplate": (IN_USE, DENIED, DENIED, OK),
    "bill": (NEVER, NEVER, NEVER, NEVER),
    "payment": (IN_USE, HIDDEN, DENIED, OK),
}
CLINIC_WIDE_ENTITIES = {
    "clinic",
    "member",
    "productType",
    "product",
    "subProduct",
    "variant",
    "scheduleTemplate",
}
READABLE_ENTITIES = (set(), CLINIC_WIDE_ENTITIES, set(HANDLERS), set(HANDLERS))


@pytest.fixture
def phones(foreign_phone, colleague_phone, admin_phone, clinic):
    shared_phone = Phone(MemberFactory(clinic=clinic))
    return dict(
        zip(ACTORS, (foreign_phone, colleague_phone, shared_phone, admin_phone), strict=True)
    )


@pytest.fixture
def records(admin_phone, phone, phones):
    return create_record_of_each_entity(admin_phone, phone, phones["shared"])


def get_outcomes(table, actor):
    return {entity: outcomes[ACTORS.index(actor)] for entity, outcomes in table.items()}


@pytest.mark.parametrize("actor", ACTORS)
def test_create(phones, records, actor):
    outcomes = {
        entity: get_error_code(phones[actor].try_create(entity, records[entity]))
        for entity in HANDLERS
    }

    assert outcomes == get_outcomes(CREATES, actor)


@pytest.mark.parametrize("actor", ACTORS)
def test_update(phones, records, actor):
    outcomes = {
        entity: get_error_code(phones[actor].edit(entity, records[entity], records[entity]))
        for entity in HANDLERS
    }

    assert outcomes == get_outcomes(UPDATES, actor)


@pytest.mark.parametrize("actor", ACTORS)
def test_delete(phones, records, actor):
    outcomes = {
        entity: get_error_code(phones[actor].delete(entity, records[entity])) for entity in HANDLERS
    }

    assert outcomes == get_outcomes(DELETES, actor)


@pytest.mark.parametrize("actor", ACTORS)
def test_pull(phones, records, actor):
    pulled_ids = {change["entityId"] for change in phones[actor].pull()}

    entities = {entity for entity, record in records.items() if record["id"] in pulled_ids}

    assert entities == READABLE_ENTITIES[ACTORS.index(actor)]


def test_log(phone, phones, records):
    phone.try_create("payment", build_payment(records["bill"]["id"], "9999.00"))

    assert [len(phones[actor].read_log()) for actor in ACTORS] == [0, 0, 1, 1]


@pytest.mark.parametrize("path", ["/clinic", "/sync/catalog", "/team"])
def test_reply_to_another_clinic_holds_none_of_the_records(foreign_phone, records, path):
    text = foreign_phone.client.get(path).content.decode()

    assert [entity for entity, record in records.items() if record["id"] in text] == []


def test_rejected_edit_of_another_clinics_record_logs_nothing_of_it(foreign_phone, visit):
    foreign_phone.edit("visit", visit, {})

    [entry] = foreign_phone.read_log()

    assert (entry["winningRecord"], entry["farmerId"]) == (None, None)


def test_op_id_of_another_clinic_is_not_a_replay(phone, foreign_phone):
    op = build_op("farmer", {"name": "First clinic"})
    phone.push(op)

    result = foreign_phone.push(build_op("farmer", {"name": "Second clinic"}, id=op["id"]))

    assert result["record"]["name"] == "Second clinic"


@pytest.mark.parametrize(
    ("entity", "field", "foreign_entity", "expected"),
    [
        ("farmerShare", "memberId", "member", "invalid_field"),
        ("consultancy", "cycleId", "seasonCycle", UNKNOWN),
        ("visit", "cycleId", "seasonCycle", UNKNOWN),
        ("visit", "consultancyId", "consultancy", UNKNOWN),
        ("visit", "memberId", "member", "invalid_field"),
        ("bill", "consultancyId", "consultancy", UNKNOWN),
        ("scheduleTemplate", "ownerId", "member", DENIED),
    ],
)
def test_reference_to_another_clinic(
    admin_phone, foreign_phone, records, entity, field, foreign_entity, expected
):
    foreign_records = create_record_of_each_entity(foreign_phone, foreign_phone, foreign_phone)
    payload = {**records[entity], field: foreign_records[foreign_entity]["id"]}

    assert get_error_code(admin_phone.try_create(entity, payload)) == expected


def test_line_cannot_use_a_variant_of_another_clinic(admin_phone, foreign_phone, records):
    visit = records["visit"]
    line = {**visit["lines"][0], "variantId": foreign_phone.create_variant()["id"]}

    assert get_error_code(admin_phone.edit("visit", visit, {"lines": [line]})) == UNKNOWN


def test_logo_of_another_clinic_cannot_be_used(admin_phone, foreign_phone):
    key = foreign_phone.upload(purpose="logo").json()["key"]

    assert get_error_code(admin_phone.edit_clinic(logoUrl=f"/media/{key}")) == UNKNOWN
