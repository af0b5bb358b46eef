"""Files as people save them read like clean ones, or get a problem that names the cause."""

from datetime import datetime

import pytest
from openpyxl import Workbook

from spreadsheets.tests.files import (
    build_xlsx,
    list_problems,
    list_statuses,
    list_values,
    replace_in_sheet,
    save_workbook,
)

HEADINGS = ["Name", "Phone", "Opening balance", "Balance date"]
CLEAN_CSV = "Name,Phone,Opening balance,Balance date\nकिरण शिंदे,9876543210,124670.5,05/03/2025\n"
DATA_LINE = CLEAN_CSV.splitlines()[1]
TYPED_CELLS = ["किरण शिंदे", 9876543210, 124670.5, datetime(2025, 3, 5)]  # noqa: DTZ001
EXPECTED_VALUES = {
    "name": "किरण शिंदे",
    "phone": "9876543210",
    "openingBalance": "124670.5",
    "balanceDate": "2025-03-05",
}
FILE_FORMS = {
    "clean": CLEAN_CSV,
    "bom": "\ufeff" + CLEAN_CSV,
    "crlf": CLEAN_CSV.replace("\n", "\r\n"),
    "semicolons": CLEAN_CSV.replace(",", ";"),
    "semicolons with grouping": CLEAN_CSV.replace(",", ";").replace("124670.5", "1,24,670.50"),
    "tabs": CLEAN_CSV.replace(",", "\t"),
    "separator line": "sep=;\n" + CLEAN_CSV.replace(",", ";"),
    "title": "Patil Agro, Sangola, dues, March, 2025\nFarmers\n\n" + CLEAN_CSV,
    "empty rows": CLEAN_CSV.replace("\n", "\n\n,,,\n"),
    "trailing delimiters": CLEAN_CSV.replace("\n", ",,\n"),
    "padding": CLEAN_CSV.replace(",", " , "),
    "upper case": CLEAN_CSV.upper(),
    "other headings": f"farmer_name,Mobile No.,Old Dues (Rs.),As on\n{DATA_LINE}",
    "marathi headings": f"शेतकऱ्याचे नाव,मोबाईल नंबर,थकबाकी,बाकी दिनांक\n{DATA_LINE}",
    "bilingual headings": f"नाव (Name),फोन / Phone,बाकी (₹),Balance date\n{DATA_LINE}",
    "country code": CLEAN_CSV.replace("9876543210", "\u202a+91 98765 43210\u202c"),
    "rupee sign": CLEAN_CSV.replace("124670.5", '"₹1,24,670.50"'),
    "xlsx with typed cells": build_xlsx(HEADINGS, TYPED_CELLS),
    "xlsx with text cells": build_xlsx(HEADINGS, DATA_LINE.split(",")),
    "xlsx with a title": build_xlsx(["Dues 2025"], [], [None, *HEADINGS], [], [None, *TYPED_CELLS]),
    "xlsx with a wrong dimension": replace_in_sheet(
        build_xlsx(HEADINGS, TYPED_CELLS), b'ref="A1:D2"', b'ref="A1:A1"'
    ),
}


@pytest.mark.parametrize("form", FILE_FORMS)
def test_file_reads_like_the_clean_one(preview_file, form):
    report = preview_file(FILE_FORMS[form])

    assert (list_values(report), report["problems"]) == ([EXPECTED_VALUES], [])


def test_problem_has_the_row_number_and_column_letter_of_the_spreadsheet(preview_file):
    report = preview_file("Dues\n\nName,Phone\n\nRamesh,9.87654E+09")

    assert report["problems"] == [
        {
            "code": "scientific_notation",
            "row": 5,
            "column": "B",
            "field": "phone",
            "value": "9.87654E+09",
            "otherRow": None,
        }
    ]


@pytest.mark.parametrize(
    ("heading", "text", "expected_code"),
    [
        ("Opening balance", "1.500", "too_many_decimals"),
        ("Opening balance", "1000000000", "number_too_large"),
        ("Village", "x" * 201, "text_too_long"),
        ("Village", "a\x00b", "invalid_value"),
        ("Defoliation date", "01/01/1025", "invalid_date"),
    ],
)
def test_rules_of_the_records_apply(preview_file, heading, text, expected_code):
    report = preview_file(f"Name,{heading}\nRamesh,{text}")

    assert list_problems(report) == [(expected_code, 2, "B")]


def test_unquoted_grouping_is_a_problem_instead_of_a_smaller_balance(preview_file):
    report = preview_file("Name,Balance,Notes\nA,500,\nB,1,500,\nC,700,")

    assert list_problems(report) == [("extra_cells", 3, None)]


def test_month_first_date_makes_the_other_dates_ambiguous(preview_file):
    report = preview_file("Name,Pruning date\nA,03/04/2025\nB,03/25/2025\nC,2025-03-04")

    assert list_problems(report) == [("ambiguous_date", 2, "B"), ("month_first_date", 3, "B")]


@pytest.mark.parametrize(
    "last_row", ["Total,,500", "Sangola Total,,500", ",एकूण,500", "-----", "Name,Village,Balance"]
)
def test_total_separator_or_repeated_header_is_ignored(preview_file, last_row):
    report = preview_file(f"Name,Village,Balance\nRamesh,Sangola,500\n{last_row}")

    assert list_statuses(report) == ["new", "ignored"]


def test_area_in_another_unit_is_not_mapped_to_acres(preview_file):
    report = preview_file("Name,Area (hectares)\nRamesh,2")

    assert [column["field"] for column in report["columns"]] == ["name", None]


def test_file_without_a_name_heading_asks_for_the_column(preview_file):
    assert list_problems(preview_file("Who,Phone\nRamesh,")) == [("column_missing", 1, None)]


def test_mapping_replaces_the_headings(preview_file):
    report = preview_file("Name,Who,Owes\nx,Ramesh,500", mapping=",name,treeCount")

    assert list_values(report) == [{"name": "Ramesh", "treeCount": "500"}]


def test_file_without_a_header_keeps_its_first_row(preview_file):
    report = preview_file("Ramesh,9876543210\nSunita,9123456789", mapping="name,phone")

    assert [values["name"] for values in list_values(report)] == ["Ramesh", "Sunita"]


def test_float_error_of_a_number_cell_is_dropped(preview_file):
    report = preview_file(build_xlsx(["Name", "Balance"], ["Ramesh", 100000.1 - 100000]))

    assert report["summary"]["openingBalanceTotal"] == "0.10"


FORMULA_WORKBOOK = build_xlsx(["Name", "Balance"], ["Ramesh", "=200+300"])


def test_formula_gives_its_saved_result(preview_file):
    report = preview_file(replace_in_sheet(FORMULA_WORKBOOK, b"<v />", b"<v>500</v>"))

    assert report["summary"]["openingBalanceTotal"] == "500.00"


def test_formula_without_a_saved_result_is_a_problem(preview_file):
    assert list_problems(preview_file(FORMULA_WORKBOOK)) == [("formula_error", 2, "B")]


@pytest.fixture
def workbook_with_three_sheets():
    workbook = Workbook()
    workbook.active.append(["Read this first"])
    for sheet_name, farmer_name in [("Sangola", "Ramesh"), ("Jat", "Sunita")]:
        sheet = workbook.create_sheet(sheet_name)
        sheet.append(["Name"])
        sheet.append([farmer_name])
    return save_workbook(workbook)


def test_first_sheet_with_known_headings_is_read(preview_file, workbook_with_three_sheets):
    report = preview_file(workbook_with_three_sheets)

    assert (report["sheetName"], report["sheetNames"]) == ("Sangola", ["Sheet", "Sangola", "Jat"])


def test_another_sheet_can_be_chosen(preview_file, workbook_with_three_sheets):
    report = preview_file(workbook_with_three_sheets, sheetName="Jat")

    assert list_values(report) == [{"name": "Sunita"}]
