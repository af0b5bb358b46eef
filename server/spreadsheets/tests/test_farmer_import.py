from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, date, datetime

import pytest
from django.db import connection
from django.utils import timezone

from accounts.tests.factories import MemberFactory
from billing.models import Bill
from clinics.models import Clinic
from farmers.models import Farmer
from spreadsheets.tests.files import list_problems, list_statuses, post_import
from sync.tests.payloads import build_bill

BALANCES = "Name,Balance,Balance date\nRamesh,1500.50,31/03/2024\nSunita,,\nBalu,700,01/04/2024"
STORED_FARMER = "Name,Phone,Village,Balance\nganesh  PAWAR,+91 9876543210,Sangola,"


def pick_fields(record, *names):
    return tuple(record[name] for name in names)


def test_preview_stores_nothing(preview_file, admin_phone):
    admin_phone.pull()

    preview_file(BALANCES)

    assert admin_phone.pull() == []


def test_preview_totals_the_opening_balances(preview_file):
    summary = preview_file(BALANCES)["summary"]

    assert pick_fields(summary, "newCount", "billCount", "openingBalanceTotal") == (3, 2, "2200.50")


def test_form_fields_are_stored(import_file, admin_phone):
    import_file(
        "Name,Phone,Village,Plot,Crop,Area,Trees,Language,Notes\n"
        'Ramesh,9876543210,Jat,East,Grape,2.50,"1,200",Marathi,"Line 1\nLine 2"'
    )

    [farmer] = admin_phone.pull_records("farmer")
    assert pick_fields(farmer, "name", "phone", "village", "plotName", "crop") == (
        ("Ramesh", "9876543210", "Jat", "East", "Grape")
    )
    assert pick_fields(farmer, "areaAcres", "treeCount", "language", "notes") == (
        ("2.5", 1200, "mr", "Line 1\nLine 2")
    )


def test_opening_balance_becomes_a_backdated_bill(import_file, admin_phone):
    import_file(BALANCES)

    bill = admin_phone.pull_records("bill")[0]
    assert pick_fields(bill, "issueDate", "dueDate", "total", "status") == (
        ("2024-03-31", "2024-03-31", "1500.50", "unpaid")
    )
    assert [line["description"] for line in bill["lines"]] == ["Opening balance"]


def test_balance_without_a_date_is_dated_today_on_the_phone(import_file, monkeypatch):
    monkeypatch.setattr(timezone, "now", lambda: datetime(2025, 3, 4, 12, tzinfo=UTC))

    import_file("Name,Balance\nRamesh,500", timeZone="Pacific/Kiritimati")

    assert Bill.objects.get().issue_date == date(2025, 3, 5)


def test_balance_dated_in_the_future_is_a_problem(preview_file):
    report = preview_file("Name,Balance,As on\nRamesh,500,01/01/2199")

    assert list_problems(report) == [("future_date", 2, "C")]


def test_bill_numbers_stay_gapless_around_an_import(import_file, phone, bill):
    import_file(BALANCES)
    phone.create("bill", build_bill(bill["farmerId"]))

    assert sorted(Bill.objects.values_list("number", flat=True)) == ["B-1", "B-2", "B-3", "B-4"]


@pytest.mark.parametrize("anchor_type", ["defoliation", "pruning"])
def test_season_date_starts_an_active_cycle(import_file, admin_phone, anchor_type):
    import_file(f"Name,Crop,{anchor_type} date\nRamesh,Grape,10/01/2025")

    [cycle] = admin_phone.pull_records("seasonCycle")
    assert pick_fields(cycle, "label", "crop", "anchorType", "defoliationDate", "status") == (
        ("Season 2025", "Grape", anchor_type, "2025-01-10", "active")
    )


def test_two_season_dates_are_a_problem(preview_file):
    report = preview_file("Name,Defoliation,Pruning\nRamesh,10/01/2025,11/01/2025")

    assert list_problems(report) == [("two_season_dates", 2, "C")]


def test_farmer_reaches_only_the_named_consultant(import_file, phone, colleague_phone):
    phone.pull()

    import_file(f"Name,Consultant,Balance\nRamesh,{phone.member.email.upper()},500\nSunita,,700")

    assert [farmer["name"] for farmer in phone.pull_records("farmer")] == ["Ramesh"]
    assert [bill["total"] for bill in phone.pull_records("bill")] == ["500.00"]
    assert colleague_phone.pull_records("farmer") == []


def test_pull_in_small_pages_misses_no_imported_record(import_file, admin_phone):
    import_file(BALANCES)

    entities = [change["entity"] for change in admin_phone.pull(limit=1)]

    assert (entities.count("farmer"), entities.count("bill")) == (3, 2)


def test_member_of_another_clinic_or_a_deactivated_one_is_unknown(preview_file, clinic):
    foreign, deactivated = MemberFactory(), MemberFactory(clinic=clinic, active=False)

    report = preview_file(f"Name,Consultant\nA,{foreign.email}\nB,{deactivated.email}")

    assert list_problems(report) == [("unknown_consultant", 2, "B"), ("unknown_consultant", 3, "B")]


def test_every_problem_of_a_row_is_reported_at_once(preview_file):
    report = preview_file("Name,Phone,Consultant\nRamesh,123,nobody@example.com")

    assert list_problems(report) == [("invalid_phone", 2, "B"), ("unknown_consultant", 2, "C")]


def test_file_with_a_problem_stores_nothing(admin_client):
    response = post_import(admin_client, "Name,Phone\nRamesh,\nSunita,123")

    assert (response.json()["code"], Farmer.objects.count()) == ("import_has_problems", 0)


def test_skipped_rows_are_reported_with_their_balances(import_file):
    report = import_file("Name,Phone,Balance\nRamesh,,500\nSunita,123,700", skipsInvalidRows=True)

    assert pick_fields(report["summary"], "invalidCount", "skippedBalanceTotal") == (1, "700.00")
    assert Farmer.objects.get().name == "Ramesh"


def test_failure_while_numbering_bills_stores_no_farmer(admin_client, clinic):
    Clinic.objects.filter(id=clinic.id).update(bill_prefix="A" * 15, next_bill_no=9)

    response = post_import(admin_client, BALANCES)

    assert (response.json()["code"], Farmer.objects.count()) == ("bill_number_too_long", 0)


def test_same_file_twice_adds_nothing(import_file, admin_phone):
    import_file(BALANCES)
    admin_phone.pull()

    report = import_file(BALANCES)

    assert (list_statuses(report), admin_phone.pull()) == (["existing"] * 3, [])


def test_same_file_adds_nothing_after_its_farmer_was_renamed(import_file, admin_phone):
    import_file(BALANCES)
    admin_phone.edit("farmer", admin_phone.pull_records("farmer")[0], {"name": "Ramesh Patil"})

    assert import_file(BALANCES)["summary"]["newCount"] == 0


@pytest.mark.django_db(transaction=True)
def test_retry_that_overlaps_the_first_request_adds_nothing(create_client, admin):
    def send(client):
        try:
            return post_import(client, BALANCES).json()["summary"]["newCount"]
        finally:
            connection.close()

    with ThreadPoolExecutor() as executor:
        new_counts = executor.map(send, [create_client(admin), create_client(admin)])

    assert (sorted(new_counts), Bill.objects.count()) == ([0, 3], 2)


def test_deleted_farmer_can_be_imported_again(import_file, admin_phone):
    import_file("Name\nRamesh")
    admin_phone.delete("farmer", admin_phone.pull_records("farmer")[0])

    assert list_statuses(import_file("Name\nRamesh")) == ["new"]


def test_another_clinic_can_import_the_same_file(import_file, foreign_phone):
    import_file(BALANCES)

    assert post_import(foreign_phone.client, BALANCES).json()["summary"]["newCount"] == 3


def test_shared_phone_number_alone_is_not_a_duplicate(import_file, farmer):
    report = import_file(f"Name,Phone\nRamesh,{farmer['phone']}\nSunita,{farmer['phone']}")

    assert list_statuses(report) == ["new", "new"]


def test_second_row_for_a_farmer_is_a_problem_instead_of_a_merge(preview_file):
    [problem] = preview_file("Name,Village,Balance\nRamesh,Jat,500\nramesh,Jat,700")["problems"]

    assert pick_fields(problem, "code", "row", "otherRow") == ("duplicate_farmer", 3, 2)


def test_plots_of_one_farmer_are_linked(import_file, admin_phone):
    import_file("Name,Village,Plot\nRamesh,Jat,East\nRamesh,Jat,West")

    east, west = admin_phone.pull_records("farmer")
    assert (east["plotGroupId"], west["plotGroupId"]) == (None, east["id"])


def test_farmer_entered_in_the_app_is_recognised(import_file, farmer):
    assert list_statuses(import_file(STORED_FARMER)) == ["existing"]


def test_farmer_typed_with_a_curly_apostrophe_is_recognised(import_file, phone):
    phone.create("farmer", {"name": "Sunita D’Souza"})

    assert list_statuses(import_file("Name\nSunita D'Souza")) == ["existing"]


def test_namesake_with_another_crop_is_a_problem(import_file, preview_file):
    import_file("Name,Crop\nRamesh,Grape")

    report = preview_file("Name,Crop\nRamesh,Pomegranate")

    assert list_problems(report) == [("differs_from_stored", 2, "B")]


def test_stored_farmer_without_bills_gains_the_opening_balance_once(import_file, phone, farmer):
    reports = [import_file(STORED_FARMER + "500") for _ in range(2)]

    assert [list_statuses(report) for report in reports] == [["new_balance"], ["existing"]]
    assert [bill["farmerId"] for bill in phone.pull_records("bill")] == [farmer["id"]]


def test_balance_for_a_farmer_with_bills_is_a_problem(preview_file, bill):
    assert list_problems(preview_file(STORED_FARMER + "500")) == [("balance_conflict", 2, "D")]


def test_changed_balance_of_an_imported_farmer_is_a_problem(import_file, preview_file):
    import_file("Name,Balance\nRamesh,500")

    assert list_problems(preview_file("Name,Balance\nRamesh,900")) == [("balance_conflict", 2, "B")]


def test_edited_row_with_the_same_balance_adds_no_second_bill(import_file):
    import_file("Name,Balance\nRamesh,500")

    assert list_statuses(import_file("Name,Balance,Notes\nRamesh,500,Call first")) == ["existing"]
