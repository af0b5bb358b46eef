import io
import warnings
from collections.abc import Iterator
from datetime import datetime
from itertools import islice
from typing import Any

from openpyxl import load_workbook
from openpyxl.cell.read_only import EmptyCell

from common.errors import ApiError
from spreadsheets.reading.archive_limits import check_archive
from spreadsheets.reading.headings import HeadingIndex, score_best_header
from spreadsheets.reading.sheets import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    Sheet,
    collect_rows,
    create_format_error,
)

# openpyxl's stubs describe its read-only classes as if they were the editable ones.
Worksheet = Any
Cell = Any

EXCEL_ROW_COUNT = 1_048_576
# A sheet counts as empty when it has no value down to this row.
MAX_HEADER_ROW_NUMBER = 1_000
# Stands for a formula whose result was not saved, in the form of Excel's error values.
MISSING_RESULT = "#FORMULA!"
FORMULA_TYPE = "f"
TEXT_RESULT_TYPE = "str"

# openpyxl warns about each feature of Excel that it does not keep. Nothing here is saved again.
warnings.filterwarnings("ignore", category=UserWarning, module="openpyxl")


def read_xlsx(content: bytes, heading_index: HeadingIndex, sheet_name: str | None) -> Sheet:
    """Read the sheet named `sheet_name`, or else the visible sheet with the best header."""
    try:
        check_archive(content)
        return _read_sheet(content, heading_index, sheet_name)
    except ApiError:
        raise
    # zipfile, zlib and openpyxl raise a dozen unrelated exception types for a damaged file.
    except Exception as error:
        raise create_format_error() from error


def _read_sheet(content: bytes, heading_index: HeadingIndex, sheet_name: str | None) -> Sheet:
    worksheets = _load_worksheets(content, data_only=False)
    scores = {name: _score_worksheet(each, heading_index) for name, each in worksheets.items()}
    names = tuple(name for name, (_, cell_count) in scores.items() if cell_count > 0)
    if not names:
        return Sheet([])
    name = sheet_name if sheet_name in names else max(names, key=lambda each: scores[each][0])

    rows = collect_rows(_iterate_texts(worksheets[name]))
    formula_positions = {
        (row.number, index)
        for row in rows
        for index, text in enumerate(row.cells)
        if text == MISSING_RESULT
    }
    # openpyxl gives either the formulas or their results, and an unsaved result looks empty.
    if formula_positions:
        results = _load_worksheets(content, data_only=True)[name]
        rows = collect_rows(_iterate_results(results, formula_positions))
    return Sheet(rows, name=name, available_names=names)


def _load_worksheets(content: bytes, *, data_only: bool) -> dict[str, Worksheet]:
    file = io.BytesIO(content)
    workbook = load_workbook(file, read_only=True, data_only=data_only, keep_links=False)
    return {each.title: each for each in workbook.worksheets if each.sheet_state == "visible"}


def _score_worksheet(worksheet: Worksheet, heading_index: HeadingIndex) -> tuple[int, int]:
    first_rows = islice(_iterate_texts(worksheet, MAX_HEADER_ROW_NUMBER), HEADER_SEARCH_ROW_COUNT)
    return score_best_header(collect_rows(first_rows), heading_index)


def _iterate_cells(
    worksheet: Worksheet, max_row: int | None = None
) -> Iterator[tuple[int, tuple[Cell, ...]]]:
    # Some programs declare too small a range, at which openpyxl would stop.
    worksheet.reset_dimensions()
    rows = worksheet.iter_rows(max_row=max_row, max_col=MAX_COLUMN_COUNT + 1)
    previous_cells = None
    for number, cells in enumerate(rows, start=1):
        if number > EXCEL_ROW_COUNT:
            raise create_format_error()
        # openpyxl repeats one tuple for the rows of a gap, which may be a million long.
        if cells is not previous_cells and set(map(type, cells)) != {EmptyCell}:
            yield number, cells
        previous_cells = cells


def _iterate_texts(
    worksheet: Worksheet, max_row: int | None = None
) -> Iterator[tuple[int, list[str]]]:
    for number, cells in _iterate_cells(worksheet, max_row):
        texts = ["" if cell.value is None else _format_cell(cell) for cell in cells]
        if any(texts):
            yield number, texts


def _iterate_results(
    worksheet: Worksheet, formula_positions: set[tuple[int, int]]
) -> Iterator[tuple[int, list[str]]]:
    def format_result(cell: Cell, position: tuple[int, int]) -> str:
        if cell.value is not None:
            return _format_cell(cell)
        is_missing = position in formula_positions and cell.data_type != TEXT_RESULT_TYPE
        return MISSING_RESULT if is_missing else ""

    for number, cells in _iterate_cells(worksheet):
        yield number, [format_result(cell, (number, index)) for index, cell in enumerate(cells)]


def _format_cell(cell: Cell) -> str:
    value = cell.value
    if cell.data_type == FORMULA_TYPE:
        return MISSING_RESULT
    if isinstance(value, datetime):
        return value.date().isoformat()
    if isinstance(value, bool) or not isinstance(value, int | float):
        return str(value)
    if "%" in cell.number_format:
        return f"{_format_number(value * 100)}%"
    return _format_number(value)


def _format_number(value: float) -> str:
    """Excel stores binary floats. Six decimals drop their error: 670.1999999999999 is 670.2."""
    return f"{value:z.6f}".rstrip("0").rstrip(".")
