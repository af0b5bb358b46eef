"""Caps on the SQL statements of a request, including its authentication and its savepoints."""

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from accounts.sessions import start_session
from accounts.tests.factories import PASSWORD
from outbox.runner import run_due_jobs
from spreadsheets.tests.files import post_import, request_export
from sync.registry import HANDLERS
from sync.tests.endpoints import list_endpoints
from sync.tests.payloads import (
    build_bill,
    build_bill_line,
    build_farmer,
    build_payment,
    build_prescription_line,
    build_visit,
)
from sync.tests.phone import Phone, build_op
from sync.tests.records import create_record_of_each_entity
from tests.support.smtp import extract_code

# For one valid request. A new URL needs a row here. The tests below add the large requests.
MAX_PROTECTED_COUNTS = {
    "GET clinic": 2,
    "GET sync/catalog": 5,
    "GET sync/changes": 18,
    "GET sync/log": 2,
    "POST sync/ops": 5,
    "POST media": 14,
    "GET media/<uuid:key>": 2,
    "DELETE media/<uuid:key>": 11,
    "POST auth/change-password": 6,
    "GET team": 4,
    "POST team/transfer": 40,
    "PATCH team/members/<uuid:member_id>": 8,
    "DELETE team/members/<uuid:member_id>/sessions": 4,
    "POST team/invitations": 11,
    "DELETE team/invitations/<uuid:invitation_id>": 4,
    "POST team/invitations/<uuid:invitation_id>/resend": 11,
    "POST imports/farmers": 12,
    "POST imports/catalog": 15,
    "GET imports/farmers/template": 1,
    "GET imports/catalog/template": 1,
    "GET exports/records": 8,
}
MAX_PUBLIC_COUNTS = {
    "POST auth/login": 2,
    "POST auth/refresh": 2,
    "POST auth/logout": 2,
    "POST auth/forgot": 7,
    "POST auth/reset": 10,
    "POST auth/accept-invitation": 13,
}


def count_queries(send_request):
    with CaptureQueriesContext(connection) as queries:
        response = send_request()
    assert response.status_code < 300
    return len(queries)


@pytest.fixture
def records(admin_phone, phone, colleague_phone):
    return create_record_of_each_entity(admin_phone, phone, colleague_phone)


@pytest.fixture
def long_visit(records):
    lines = [build_prescription_line(records["variant"]["id"]) for _ in range(20)]
    return build_visit(records["farmer"]["id"], lines=lines)


@pytest.fixture
def public_bodies(admin, admin_client, mailoutbox):
    def receive_code(path, body):
        admin_client.post(path, body)
        run_due_jobs()
        return extract_code(mailoutbox[-1].body)

    invitee = {"name": "Kiran Shinde", "email": "kiran@example.com"}
    credentials = {"email": admin.email, "password": PASSWORD}
    session = {"refreshToken": start_session(admin).refresh_token}
    return {
        "POST auth/login": credentials,
        "POST auth/refresh": session,
        "POST auth/logout": session,
        "POST auth/forgot": credentials,
        "POST auth/reset": {**credentials, "code": receive_code("/auth/forgot", credentials)},
        "POST auth/accept-invitation": {
            "email": invitee["email"],
            "password": PASSWORD,
            "code": receive_code("/team/invitations", invitee),
        },
    }


def test_every_endpoint_has_a_cap():
    assert list_endpoints() == {"GET health", *MAX_PROTECTED_COUNTS, *MAX_PUBLIC_COUNTS}


def test_health_sends_no_query(anonymous_client):
    assert count_queries(lambda: anonymous_client.get("/health")) == 0


@pytest.mark.parametrize(("endpoint", "max_count"), MAX_PROTECTED_COUNTS.items())
def test_protected_endpoint_query_count(admin_client, records, send_request, endpoint, max_count):
    assert count_queries(lambda: send_request(admin_client, endpoint)) <= max_count


@pytest.mark.parametrize(("endpoint", "max_count"), MAX_PUBLIC_COUNTS.items())
def test_public_endpoint_query_count(anonymous_client, public_bodies, endpoint, max_count):
    path, body = endpoint.replace("POST ", "/"), public_bodies[endpoint]

    assert count_queries(lambda: anonymous_client.post(path, body)) <= max_count


def test_pull_query_count_does_not_grow_with_the_page(colleague_phone, phone, long_visit):
    small_page_count = count_queries(colleague_phone.request_changes)
    phone.push_all([build_op("visit", long_visit) for _ in range(20)])

    assert count_queries(colleague_phone.request_changes) == small_page_count
    assert small_page_count <= len(HANDLERS) + 4


def test_empty_pull_reads_no_record_table(phone, records):
    assert count_queries(phone.request_changes) <= 3


def test_pull_of_one_change_reads_only_its_table(phone, records):
    phone.pull()
    phone.create("farmer", build_farmer())

    assert count_queries(phone.request_changes) <= 5


def test_pull_query_count_of_a_page_that_is_not_the_last(phone, records):
    limit = len(Phone(phone.member).pull()) - 1

    assert count_queries(lambda: phone.request_changes(limit=limit)) <= len(HANDLERS) + 7


def test_log_query_count(phone, records):
    payload = build_payment(records["bill"]["id"], "9999.00")
    phone.push_all([build_op("payment", payload) for _ in range(10)])

    assert count_queries(lambda: phone.client.get("/sync/log")) <= 3


def test_push_query_count_of_a_farmer(phone):
    assert count_queries(lambda: phone.post_ops([build_op("farmer", build_farmer())])) <= 17


def test_push_query_count_of_a_visit_with_20_lines(phone, long_visit):
    assert count_queries(lambda: phone.post_ops([build_op("visit", long_visit)])) <= 20


def test_push_query_count_of_a_bill_with_20_lines(phone, farmer):
    payload = build_bill(farmer["id"], lines=[build_bill_line() for _ in range(20)])

    assert count_queries(lambda: phone.post_ops([build_op("bill", payload)])) <= 21


def test_push_query_count_of_20_visits(phone, long_visit):
    ops = [build_op("visit", long_visit) for _ in range(20)]

    assert count_queries(lambda: phone.post_ops(ops)) <= 248


def test_query_count_of_a_replay_does_not_grow_with_the_batch(phone, long_visit):
    ops = [build_op("visit", long_visit) for _ in range(20)]
    phone.push_all(ops)

    assert count_queries(lambda: phone.post_ops(ops)) <= 7


def test_share_query_count_of_a_farmer_with_20_visits(phone, colleague_phone, farmer):
    phone.push_all([build_op("visit", build_visit(farmer["id"])) for _ in range(20)])
    op = build_op("farmerShare", {"farmerId": farmer["id"], "memberId": colleague_phone.member_id})

    assert count_queries(lambda: phone.post_ops([op])) <= 28


def test_transfer_query_count_does_not_grow_with_the_farmers(admin_phone, phone, colleague_phone):
    phone.push_all([build_op("farmer", build_farmer()) for _ in range(50)])
    body = {"fromMemberId": phone.member_id, "toMemberId": colleague_phone.member_id}

    assert count_queries(lambda: admin_phone.client.post("/team/transfer", body)) <= 28


def test_transfer_query_count_does_not_grow_with_the_shares(admin_phone, phone, colleague_phone):
    for _ in range(30):
        admin_phone.share(admin_phone.create("farmer", build_farmer()), phone)
    body = {"fromMemberId": phone.member_id, "toMemberId": colleague_phone.member_id}

    assert count_queries(lambda: admin_phone.client.post("/team/transfer", body)) <= 28


@pytest.mark.parametrize(("is_dry_run", "max_count"), [(True, 6), (False, 18)])
def test_farmer_import_query_count_of_300_rows(admin_client, is_dry_run, max_count):
    rows = [f"Farmer {index},500,10/01/2025" for index in range(300)]
    content = "\n".join(["Name,Opening balance,Defoliation date", *rows])

    query_count = count_queries(lambda: post_import(admin_client, content, is_dry_run=is_dry_run))

    assert query_count <= max_count


def test_catalog_import_query_count_of_300_rows(admin_client):
    content = "\n".join(["Product", *(f"Product {index}" for index in range(300))])

    assert count_queries(lambda: post_import(admin_client, content, kind="catalog")) <= 15


def test_export_query_count_of_20_visits(phone, long_visit):
    phone.push_all([build_op("visit", long_visit) for _ in range(20)])

    assert count_queries(lambda: request_export(phone.client)) <= 8


@pytest.mark.parametrize("entity", [entity for entity in HANDLERS if entity != "clinic"])
def test_table_has_an_index_for_the_pull(entity):
    indexes = HANDLERS[entity].model._meta.indexes

    assert ["clinic", "version"] in [index.fields for index in indexes]
