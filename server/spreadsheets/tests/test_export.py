from datetime import date, time
from io import BytesIO

import pytest
from openpyxl import load_workbook

from billing.models import PaymentMethod
from spreadsheets.labels import LABELS
from spreadsheets.tests.files import list_statuses, request_export
from sync.tests.payloads import (
    build_bill,
    build_farmer,
    build_payment,
    build_prescription_line,
    build_visit,
)
from visits.models import ApplicationMethod, VisitStatus, VisitType


def download_export(phone, **query):
    response = request_export(phone.client, **query)
    assert response.status_code == 200, response.content
    return load_workbook(BytesIO(response.content))


def read_rows(phone, sheet_name, **query):
    header, *rows = download_export(phone, **query)[sheet_name].values
    return [dict(zip(header, row, strict=True)) for row in rows]


def count_rows(phone):
    return [sheet.max_row - 1 for sheet in download_export(phone)]


@pytest.fixture
def payment(phone, bill):
    return phone.create("payment", build_payment(bill["id"], "400.25", method="UPI"))


def test_sheets_are_named_in_the_requested_language(phone):
    assert download_export(phone, language="mr").sheetnames == ["शेतकरी", "भेटी", "बिले", "भरणा"]


@pytest.mark.parametrize("choices", [PaymentMethod, ApplicationMethod, VisitStatus, VisitType])
def test_every_choice_has_a_label(choices):
    assert set(choices.values) <= LABELS.keys()


def test_export_holds_only_what_the_member_sees(
    phone, admin_phone, colleague_phone, foreign_phone, visit, payment
):
    counts = [count_rows(each) for each in (phone, admin_phone, colleague_phone, foreign_phone)]

    assert counts == [[1, 1, 1, 1], [1, 1, 1, 1], [0, 0, 0, 0], [0, 0, 0, 0]]


def test_shared_farmer_is_exported_with_their_records(
    phone, colleague_phone, farmer, visit, payment
):
    phone.share(farmer, colleague_phone)

    assert count_rows(colleague_phone) == [1, 1, 1, 1]


@pytest.mark.parametrize("text", ["=1+1", "+91 98765", "-2+3", "@SUM(A1)"])
def test_text_that_looks_like_a_formula_stays_text(phone, text):
    phone.create("farmer", build_farmer(name=text))

    cell = download_export(phone)["Farmers"]["A2"]

    assert (cell.value, cell.data_type, cell.quotePrefix) == (text, "s", True)


@pytest.mark.parametrize("text", ["#N/A", "{=1+1}", "https://example.com", "<r><t>a</t><f></r>"])
def test_text_that_looks_like_another_kind_of_cell_stays_text(phone, text):
    phone.create("farmer", build_farmer(name=text))

    cell = download_export(phone)["Farmers"]["A2"]

    assert (cell.value, cell.data_type, cell.hyperlink) == (text, "s", None)


def test_control_character_does_not_break_the_file(phone):
    phone.create("farmer", build_farmer(notes="a\x0bb"))

    assert read_rows(phone, "Farmers")[0]["Notes"] == "a b"


@pytest.mark.parametrize(
    ("time_zone", "expected_date", "expected_time"),
    [
        ("Asia/Kolkata", date(2025, 3, 1), time(0, 10)),
        ("Asia/Calcutta", date(2025, 3, 1), time(0, 10)),
        ("America/Los_Angeles", date(2025, 2, 28), time(10, 40)),
    ],
)
def test_visit_is_dated_in_the_time_zone_of_the_phone(
    phone, farmer, time_zone, expected_date, expected_time
):
    phone.create("visit", build_visit(farmer["id"], scheduledAt="2025-02-28T18:40:00.000Z"))

    [row] = read_rows(
        phone, "Visits", startDate=expected_date, endDate=expected_date, timeZone=time_zone
    )

    assert (row["Date"].date(), row["Time"]) == (expected_date, expected_time)


def test_visit_after_local_midnight_is_outside_the_range(phone, farmer):
    phone.create("visit", build_visit(farmer["id"], scheduledAt="2025-02-28T18:30:00.000Z"))

    assert read_rows(phone, "Visits", endDate="2025-02-28", timeZone="Asia/Kolkata") == []


def test_visit_lists_its_schedule_by_date(phone, farmer, variant):
    lines = [build_prescription_line(variant["id"], doseBasis="1L")]
    instructions = [{"scheduledDate": "2025-03-02", "text": "Stop watering"}]
    phone.create("visit", build_visit(farmer["id"], lines=lines, instructions=instructions))

    assert read_rows(phone, "Visits")[0]["Schedule"].splitlines() == [
        "02/03/2025: Stop watering",
        "05/03/2025: Mancozeb 75% WP 500 g, 2.5 ml/1L, Spray",
    ]


def test_range_includes_both_ends(phone, farmer):
    for day in ("09", "10", "12", "13"):
        phone.create("bill", build_bill(farmer["id"], issueDate=f"2025-03-{day}"))

    rows = read_rows(phone, "Bills", startDate="2025-03-10", endDate="2025-03-12")

    assert [row["Date"].day for row in rows] == [10, 12]


def test_bills_of_one_date_follow_their_numbers(admin_phone, phone, farmer):
    admin_phone.edit_clinic(nextBillNo=9)
    for _ in range(2):
        phone.create("bill", build_bill(farmer["id"]))

    assert [row["Bill no."] for row in read_rows(phone, "Bills")] == ["B-9", "B-10"]


def test_bill_amounts_are_numbers(phone, payment):
    [row] = read_rows(phone, "Bills")

    assert (row["Total"], row["Paid"], row["Balance due"]) == (1000, 400.25, 599.75)


def test_cancelled_bill_is_listed_without_amounts(phone, bill):
    phone.edit("bill", bill, {"status": "cancelled"})

    [row] = read_rows(phone, "Bills")

    assert (row["Status"], row["Total"], row["Balance due"]) == ("Cancelled", None, None)


def test_payment_is_exported_by_its_own_date(phone, bill, payment):
    [row] = read_rows(phone, "Payments", startDate="2025-03-02")

    assert (row["Bill no."], row["Amount"], row["Method"]) == (bill["number"], 400.25, "UPI")


def test_exported_farmers_are_recognised_by_the_import(admin_client, preview_file, bill):
    assert list_statuses(preview_file(request_export(admin_client).content)) == ["existing"]


def test_reversed_range_is_refused(phone):
    response = request_export(phone.client, endDate="2024-12-31")

    assert response.json()["code"] == "invalid_date_range"
