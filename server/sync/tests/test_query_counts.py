"""Caps on the SQL statements of a request, including its authentication and its savepoints."""

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from spreadsheets.tests.files import post_import, request_export
from sync.registry import HANDLERS
from sync.tests.payloads import (
    build_bill,
    build_bill_line,
    build_farmer,
    build_payment,
    build_prescription_line,
    build_visit,
)
from sync.tests.phone import build_op
from sync.tests.records import create_record_of_each_entity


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


def test_pull_query_count_does_not_grow_with_the_page(colleague_phone, phone, long_visit):
    small_page_count = count_queries(colleague_phone.request_changes)
    phone.push_all([build_op("visit", long_visit) for _ in range(20)])

    assert count_queries(colleague_phone.request_changes) == small_page_count
    assert small_page_count <= len(HANDLERS) + 4


def test_empty_pull_reads_no_record_table(phone, records):
    assert count_queries(phone.request_changes) <= 3


@pytest.mark.parametrize(("path", "max_count"), [("/clinic", 2), ("/sync/catalog", 5)])
def test_cache_fill_query_count(phone, records, path, max_count):
    assert count_queries(lambda: phone.client.get(path)) <= max_count


def test_log_query_count(phone, records):
    payload = build_payment(records["bill"]["id"], "9999.00")
    phone.push_all([build_op("payment", payload) for _ in range(10)])

    assert count_queries(lambda: phone.client.get("/sync/log")) <= 3


def test_push_query_count_of_a_farmer(phone):
    assert count_queries(lambda: phone.post_ops([build_op("farmer", build_farmer())])) <= 17


def test_push_query_count_of_a_visit_with_20_lines(phone, long_visit):
    assert count_queries(lambda: phone.post_ops([build_op("visit", long_visit)])) <= 21


def test_push_query_count_of_a_bill_with_20_lines(phone, farmer):
    payload = build_bill(farmer["id"], lines=[build_bill_line() for _ in range(20)])

    assert count_queries(lambda: phone.post_ops([build_op("bill", payload)])) <= 22


def test_transfer_query_count_does_not_grow_with_the_farmers(admin_phone, phone, colleague_phone):
    phone.push_all([build_op("farmer", build_farmer()) for _ in range(50)])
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


def test_template_query_count(admin_client):
    assert count_queries(lambda: admin_client.get("/imports/farmers/template")) <= 1


def test_export_query_count_of_20_visits(phone, long_visit):
    phone.push_all([build_op("visit", long_visit) for _ in range(20)])

    assert count_queries(lambda: request_export(phone.client)) <= 8


def test_upload_query_count(phone, visit):
    assert count_queries(lambda: phone.upload(visitId=visit["id"])) <= 14


@pytest.mark.parametrize(("method", "max_count"), [("get", 2), ("delete", 10)])
def test_media_query_count(phone, visit, method, max_count):
    path = f"/media/{phone.upload_photo(visit)}"

    assert count_queries(lambda: getattr(phone.client, method)(path)) <= max_count


@pytest.mark.parametrize("entity", [entity for entity in HANDLERS if entity != "clinic"])
def test_table_has_an_index_for_the_pull(entity):
    indexes = HANDLERS[entity].model._meta.indexes

    assert ["clinic", "version"] in [index.fields for index in indexes]
