import tracemalloc

import pytest

from spreadsheets.reading.sheets import MAX_FILE_SIZE, MAX_ROW_COUNT
from spreadsheets.tests.files import build_xlsx, post_import, replace_in_sheet

WORKBOOK = build_xlsx(["Name"], ["Ramesh"])
END_OF_ROWS = b"</sheetData>"


def append_rows(xml):
    return replace_in_sheet(WORKBOOK, END_OF_ROWS, xml + END_OF_ROWS)


REFUSED_FILES = {
    "no bytes": (b"", "file_empty"),
    "header only": ("Name,Phone\n", "file_empty"),
    "empty workbook": (build_xlsx(), "file_empty"),
    "windows-1252": ("Name\nD’Souza".encode("cp1252"), "file_not_utf8"),
    "utf-16": ("Name\nRamesh".encode("utf-16"), "file_not_utf8"),
    "xls": (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "unsupported_file"),
    "truncated workbook": (WORKBOOK[:900], "unsupported_file"),
    "invalid xml": (append_rows(b"<row>"), "unsupported_file"),
    "row beyond excel's last": (append_rows(b'<row r="999999999"/>'), "unsupported_file"),
    "xml entity": (
        replace_in_sheet(WORKBOOK, b"<worksheet", b'<!DOCTYPE a [<!ENTITY b "c">]><worksheet'),
        "unsupported_file",
    ),
    "over the size limit": (b"x" * (MAX_FILE_SIZE + 1), "file_too_large"),
    "one row too many": ("Name\n" + "A\n" * (MAX_ROW_COUNT + 1), "too_many_rows"),
    "workbook with too many rows": (
        append_rows(b"<row><c><v>1</v></c></row>" * 2 * MAX_ROW_COUNT),
        "too_many_rows",
    ),
    "too many columns": ("Name\n" + "a," * 101, "too_many_columns"),
}


@pytest.mark.parametrize("form", REFUSED_FILES)
def test_refusal_names_the_cause(admin_client, form):
    content, expected_code = REFUSED_FILES[form]

    assert post_import(admin_client, content).json()["code"] == expected_code


def test_unclosed_quote_is_refused_with_its_row(admin_client):
    error = post_import(admin_client, 'Name\nRamesh\n"Sunita\nBalu\n').json()

    assert (error["code"], error["field"]) == ("malformed_csv", "rows.3")


def test_file_at_the_row_limit_is_read(preview_file):
    content = "\n".join(["Title", "Name", *(f"Farmer {index}" for index in range(MAX_ROW_COUNT))])

    assert preview_file(content)["summary"]["newCount"] == MAX_ROW_COUNT


@pytest.mark.parametrize(
    ("xml", "count"),
    [(b" ", 40_000_000), (b"<c/>", 1_000_000), (b"<row/>", 1_000_000)],
    ids=["bytes", "cells", "rows"],
)
def test_small_workbook_that_inflates_is_refused_in_bounded_memory(admin_client, xml, count):
    content = append_rows(xml * count)

    tracemalloc.start()
    response = post_import(admin_client, content)
    _, peak_size = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")
    assert peak_size < 30_000_000


@pytest.mark.parametrize(
    ("field", "value"),
    [("mapping", "name,name"), ("mapping", "price"), ("timeZone", "Asia"), ("timeZone", "../x")],
)
def test_invalid_option_is_refused(admin_client, field, value):
    response = post_import(admin_client, "Name\nRamesh", **{field: value})

    assert (response.status_code, response.json()["field"]) == (400, field)
