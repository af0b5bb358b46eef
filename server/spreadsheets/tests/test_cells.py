from datetime import date
from decimal import Decimal

import pytest

from spreadsheets.importing import cells
from spreadsheets.importing.problems import CellError


@pytest.mark.parametrize(
    "text",
    [
        *("9876543210", "+91 98765 43210", "919876543210", "098765-43210", "(+91) 9876543210"),
        *("0091 9876543210", "9876543210.0", "'9876543210", '="9876543210"', "९८७६५४३२१०"),
    ],
)
def test_phone_forms(text):
    assert cells.parse_phone(text) == "9876543210"


@pytest.mark.parametrize(
    "text",
    [
        *("124670.50", "1,24,670.50", "124,670.5", "₹1,24,670.50", "₹ 1,24,670.50"),
        *("Rs. 1,24,670.50/-", "INR 124670.5", "१,२४,६७०.५०", "124 670.50", "124670.50 Dr"),
        "１２４６７０.５",
    ],
)
def test_amount_forms(text):
    assert cells.parse_amount(text) == Decimal("124670.50")


@pytest.mark.parametrize(
    "text",
    [
        *("05/03/2025", "5/3/25", "05-03-2025", "5.3.2025", "2025-03-05", "2025/03/05"),
        *("5 Mar 2025", "05-Mar-25", "5th March, 2025", "March 5, 2025", "०५/०३/२०२५"),
        *("05/03/2025 00:00", "2025-03-05T00:00:00", "45721"),
    ],
)
def test_date_forms(text):
    assert cells.parse_date(text) == date(2025, 3, 5)


@pytest.mark.parametrize("text", ["mr", "Marathi", "MARATHI", "मराठी"])
def test_language_forms(text):
    assert cells.parse_language(text) == "mr"


@pytest.mark.parametrize("text", ["-", "–", "Nil", "N/A", "₹ -"])
def test_placeholder_is_no_amount(text):
    assert cells.parse_amount(text) is None


def test_area_may_name_its_unit():
    assert cells.parse_area("2.5 acres") == Decimal("2.5")


@pytest.mark.parametrize(
    ("parse", "text", "expected_code"),
    [
        (cells.parse_phone, "9.87654E+09", "scientific_notation"),
        (cells.parse_phone, "987654321", "invalid_phone"),
        (cells.parse_phone, "9876543210/9123456789", "invalid_phone"),
        (cells.parse_amount, "1.2E+05", "scientific_notation"),
        (cells.parse_amount, "2,5", "bad_grouping"),
        (cells.parse_amount, "1.234,50", "bad_grouping"),
        (cells.parse_amount, "-500", "negative_number"),
        (cells.parse_amount, "-₹500", "negative_number"),
        (cells.parse_amount, "(500)", "negative_number"),
        (cells.parse_amount, "500 Cr", "negative_number"),
        (cells.parse_amount, "2 lakh", "not_a_number"),
        (cells.parse_amount, "NaN", "not_a_number"),
        (cells.parse_area, "2 ha", "not_a_number"),
        (cells.parse_area, "2,500", "bad_grouping"),
        (cells.parse_count, "2.5", "not_a_whole_number"),
        (cells.parse_count, "2.000", "not_a_whole_number"),
        (cells.parse_date, "03/25/2025", "month_first_date"),
        (cells.parse_date, "31/02/2025", "invalid_date"),
        (cells.parse_date, "5/3", "invalid_date"),
        (cells.parse_language, "Kannada", "unknown_language"),
        (cells.check_cell, "#REF!", "formula_error"),
        (cells.check_cell, "???? ?????", "damaged_text"),
        (cells.check_cell, "à¤°à¤®à¥‡à¤¶", "damaged_text"),
    ],
)
def test_unreadable_cell_names_its_cause(parse, text, expected_code):
    with pytest.raises(CellError) as caught:
        parse(text)

    assert caught.value.code == expected_code
