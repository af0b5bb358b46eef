"""Writes .xlsx files in which a text is never a formula."""

import io
import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, time
from decimal import Decimal
from typing import Any

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.cell.cell import Cell
from openpyxl.styles import Font, PatternFill
from openpyxl.utils import get_column_letter

from spreadsheets.labels import get_label

CellValue = str | int | Decimal | date | time | None
# openpyxl's stubs do not type the sheets of a write-only workbook.
Worksheet = Any

GENERAL_FORMAT = "General"
TEXT_FORMAT = "@"
DATE_FORMAT = "dd/mm/yyyy"
TIME_FORMAT = "hh:mm"
AMOUNT_FORMAT = "#,##0.00"

# A leading "#" makes openpyxl write texts such as "#N/A" as error values.
FORMULA_PREFIXES = ("=", "+", "-", "@", "#", "\t", "\r")
CHARACTERS_ILLEGAL_IN_XML = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
HEADER_FONT = Font(bold=True, color="FFFFFF")
HEADER_FILL = PatternFill("solid", fgColor="1B5E3A")


@dataclass(frozen=True)
class OutputColumn:
    label_key: str
    number_format: str = GENERAL_FORMAT
    width: int = 18


@dataclass(frozen=True)
class OutputSheet:
    label_key: str
    columns: Sequence[OutputColumn]
    rows: Iterable[Sequence[CellValue]]


def write_workbook(sheets: Iterable[OutputSheet], language: str) -> bytes:
    workbook = Workbook(write_only=True)
    for sheet in sheets:
        worksheet = workbook.create_sheet(get_label(sheet.label_key, language))
        _write_header(worksheet, sheet.columns, language)
        for row in sheet.rows:
            pairs = zip(row, sheet.columns, strict=True)
            worksheet.append([_create_cell(worksheet, value, column) for value, column in pairs])
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def _write_header(worksheet: Worksheet, columns: Sequence[OutputColumn], language: str) -> None:
    worksheet.freeze_panes = "A2"
    cells = []
    for number, column in enumerate(columns, start=1):
        # The column's own format applies to the cells that a person fills in later.
        dimension = worksheet.column_dimensions[get_column_letter(number)]
        dimension.width = column.width
        dimension.number_format = column.number_format
        cell = WriteOnlyCell(worksheet, get_label(column.label_key, language))
        cell.font = HEADER_FONT
        cell.fill = HEADER_FILL
        cells.append(cell)
    worksheet.append(cells)


def _create_cell(worksheet: Worksheet, value: CellValue, column: OutputColumn) -> Cell | CellValue:
    if value is None or value == "":
        return None
    if isinstance(value, str):
        return _create_text_cell(worksheet, CHARACTERS_ILLEGAL_IN_XML.sub(" ", value))
    cell = WriteOnlyCell(worksheet)
    cell.value = value
    cell.number_format = column.number_format
    return cell


def _create_text_cell(worksheet: Worksheet, text: str) -> Cell | str:
    if not text.startswith(FORMULA_PREFIXES):
        return text
    cell = WriteOnlyCell(worksheet, text)
    cell.data_type = "s"
    # Keeps the cell a text after a person has edited it in Excel.
    cell.quotePrefix = True
    return cell
