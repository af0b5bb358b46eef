"""Turns an uploaded file into columns and data rows."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass

from django.core.files.uploadedfile import UploadedFile
from openpyxl.utils import get_column_letter

from common.error_codes import ErrorCode
from common.errors import ApiError
from spreadsheets.reading.csv_reader import read_csv
from spreadsheets.reading.headings import (
    MAX_HEADING_LENGTH,
    HeadingIndex,
    find_header,
    match_heading,
)
from spreadsheets.reading.sheets import (
    MAX_FILE_SIZE,
    Sheet,
    SheetRow,
    check_row_count,
    create_format_error,
    create_size_error,
)
from spreadsheets.reading.xlsx_reader import read_xlsx

ZIP_SIGNATURE = b"PK\x03\x04"
# Begins an .xls file, and an .xlsx file that has a password.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"


@dataclass(frozen=True)
class Column:
    index: int
    heading: str
    # The first value below the heading, or "" if the column has none.
    sample: str
    # None for a column that is not imported.
    field: str | None

    @property
    def letter(self) -> str:
        return get_column_letter(self.index + 1)


@dataclass(frozen=True)
class Table:
    sheet: Sheet
    header: SheetRow | None
    columns: list[Column]
    rows: list[SheetRow]
    # CSV rows with more cells than the header, as an unquoted 1,24,000 gives.
    overlong_row_numbers: set[int]


def read_table(
    file: UploadedFile,
    heading_index: HeadingIndex,
    mapping: Sequence[str] | None,
    sheet_name: str | None,
) -> Table:
    """`mapping` holds each column's field or "". Without it, the headings decide."""
    sheet = _read_sheet(file, heading_index, sheet_name)
    header = find_header(sheet.rows, heading_index) if sheet.rows else None
    rows = [row for row in sheet.rows if header is None or row.number > header.number]
    if not rows:
        raise ApiError(ErrorCode.FILE_EMPTY, "The file has no data rows.", field="file")
    check_row_count(len(rows))

    headings = header.cells if header else []
    if mapping is None:
        mapping = _suggest_mapping(headings, heading_index)
    has_delimited_header = sheet.is_delimited and header is not None
    overlong_row_numbers = _find_overlong_rows(headings, rows) if has_delimited_header else set()
    return Table(sheet, header, _list_columns(headings, rows, mapping), rows, overlong_row_numbers)


def _read_sheet(file: UploadedFile, heading_index: HeadingIndex, sheet_name: str | None) -> Sheet:
    content = file.read(MAX_FILE_SIZE + 1)
    if len(content) > MAX_FILE_SIZE:
        raise create_size_error(f"{MAX_FILE_SIZE} bytes")
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        raise create_format_error()
    if content.startswith(ZIP_SIGNATURE):
        return read_xlsx(content, heading_index, sheet_name)
    return read_csv(content, heading_index)


def _suggest_mapping(headings: Sequence[str], heading_index: HeadingIndex) -> list[str]:
    mapping: list[str] = []
    for heading in headings:
        field = match_heading(heading, heading_index)
        mapping.append(field if field is not None and field not in mapping else "")
    return mapping


def _list_columns(
    headings: Sequence[str], rows: Sequence[SheetRow], mapping: Sequence[str]
) -> list[Column]:
    samples: dict[int, str] = {}
    for row in reversed(rows):
        samples.update((index, cell) for index, cell in enumerate(row.cells) if cell)
    headings_by_index = {index: heading for index, heading in enumerate(headings) if heading}
    fields = {index: field for index, field in enumerate(mapping) if field}
    return [
        Column(
            index=index,
            heading=headings_by_index.get(index, "")[:MAX_HEADING_LENGTH],
            sample=samples.get(index, "")[:MAX_HEADING_LENGTH],
            field=fields.get(index),
        )
        for index in sorted(samples.keys() | headings_by_index.keys())
    ]


def _find_overlong_rows(headings: Sequence[str], rows: Sequence[SheetRow]) -> set[int]:
    """Empty extra cells are harmless only when most rows have them."""
    [(usual_cell_count, _)] = Counter(len(row.cells) for row in rows).most_common(1)
    max_cell_count = max(len(headings), usual_cell_count)
    return {
        row.number
        for row in rows
        if len(row.cells) > max_cell_count or any(row.cells[len(headings) :])
    }
