import json

import pytest

from sync.tests.payloads import (
    build_bill,
    build_bill_line,
    build_farmer,
    build_prescription_line,
    build_visit,
)
from sync.tests.phone import build_op, get_error_code
from sync.tests.records import create_record_of_each_entity

WRONG_VALUES = [
    None,
    True,
    -1,
    10**40,
    1.5,
    "",
    "a\x00b",
    "\ud800",
    "1e999999999",
    "-1e999999999",
    "1e-999999999",
    "NaN",
    "0001-01-01",
    "9999-12-31T23:59:59-23:59",
    [],
    [None],
    [{"id": []}],
    {"\x00": "\ud800"},
]


def nest_list(depth):
    return [nest_list(depth - 1)] if depth else []


@pytest.mark.parametrize(
    "malformed_op",
    [
        None,
        "text",
        [],
        {},
        build_op("farmer", build_farmer(), id="\ud800\x00"),
        build_op("farmer", build_farmer(), entityId="7"),
        build_op("farmer", build_farmer(), op="\ud800"),
        build_op("farmer", build_farmer(), baseOpId={}),
        build_op("farmer", build_farmer(), updatedAt="0001-01-01T00:00:00+23:00"),
        build_op("farmer", build_farmer(), updatedAt="9999-12-31T23:59:59Z"),
        build_op("farmer", []),
        build_op("farmer", None),
        build_op("visit", {"status": nest_list(200)}),
        build_op(["farmer"], build_farmer()),
    ],
    ids=lambda _: "",
)
def test_malformed_op_rejects_only_itself(phone, malformed_op):
    results = phone.push_all([malformed_op, build_op("farmer", build_farmer())])

    assert [result["status"] for result in results] == ["rejected", "accepted"]


def test_unknown_entity_has_its_own_code(phone):
    assert get_error_code(phone.try_create("soilTest", {})) == "unknown_entity"


def test_no_value_in_any_field_fails_the_request(admin_phone, phone, colleague_phone):
    records = create_record_of_each_entity(admin_phone, phone, colleague_phone)
    for entity, record in records.items():
        for field in record.keys() - {"id", "clinicId", "updatedAt", "lastOpId"}:
            ops = [
                build_op(entity, {**record, field: value}, record["id"]) for value in WRONG_VALUES
            ]

            assert admin_phone.post_ops(ops).status_code == 200, (entity, field)


@pytest.mark.parametrize("observations", ["a\x00b", "\ud800"], ids=["nul", "surrogate"])
def test_unstorable_text_is_rejected_and_still_logged(phone, farmer, observations):
    result = phone.try_create("visit", build_visit(farmer["id"], observations=observations))

    assert result["error"]["field"] == "observations"
    assert "\ufffd" in phone.read_log()[0]["losingVersion"]["observations"]


def test_number_that_overflows_a_float_is_rejected_and_still_logged(phone, farmer):
    op = build_op("visit", build_visit(farmer["id"], treatedAreaAcres="NUMBER"))
    body = json.dumps({"ops": [op]}).replace('"NUMBER"', "1e999")

    response = phone.client.post("/sync/ops", body, content_type="application/json")

    assert response.json()["results"][0]["error"]["field"] == "treatedAreaAcres"
    assert len(phone.read_log()) == 1


@pytest.mark.parametrize("issue_date", ["0001-01-01", "9999-12-31", "2025-02-29"])
def test_extreme_date_is_rejected(phone, farmer, issue_date):
    result = phone.try_create("bill", build_bill(farmer["id"], issueDate=issue_date))

    assert result["error"]["field"] == "issueDate"


@pytest.mark.parametrize(("field", "limit"), [("name", 200), ("notes", 10_000)])
def test_text_is_accepted_up_to_its_limit(phone, field, limit):
    results = [
        phone.try_create("farmer", build_farmer(**{field: "क" * length}))
        for length in (limit, limit + 1)
    ]

    assert [get_error_code(result) for result in results] == ["accepted", "text_too_long"]


def test_visit_is_accepted_up_to_300_lines(phone, farmer, variant):
    lines = [build_prescription_line(variant["id"]) for _ in range(301)]

    results = [
        phone.try_create("visit", build_visit(farmer["id"], lines=lines[:count]))
        for count in (300, 301)
    ]

    assert [get_error_code(result) for result in results] == ["accepted", "too_many_lines"]


def test_bill_with_301_lines_is_rejected(phone, farmer):
    payload = build_bill(farmer["id"], lines=[build_bill_line() for _ in range(301)])

    assert get_error_code(phone.try_create("bill", payload)) == "too_many_lines"


@pytest.mark.parametrize("rate", ["1000000000.00", "1e999999999"])
def test_amount_above_the_limit_is_rejected(phone, farmer, rate):
    error = phone.try_create("bill", build_bill(farmer["id"], rate=rate))["error"]

    assert (error["code"], error["field"]) == ("amount_too_large", "lines.0.rate")


def test_request_with_201_ops_is_refused(phone):
    response = phone.post_ops([build_op("farmer", build_farmer()) for _ in range(201)])

    assert (response.status_code, response.json()["code"]) == (400, "too_many_ops")


def test_request_above_2_mb_is_refused(phone):
    response = phone.post_ops([build_op("farmer", build_farmer(notes="x" * 2_100_000))])

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


@pytest.mark.parametrize("body", ["[]", "null", '{"ops": {}}', '{"ops": [], "sentAt": "x"}', "{"])
def test_malformed_request_is_refused(phone, body):
    response = phone.client.post("/sync/ops", body, content_type="application/json")

    assert response.status_code == 400
