"""Writes .xlsx files in which a text is never a formula.

XlsxWriter does the writing, because it is three times as fast at it as openpyxl.
"""

import io
import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, time
from decimal import Decimal

from xlsxwriter import Workbook

from spreadsheets.labels import get_label

CellValue = str | int | Decimal | date | time | None

GENERAL_FORMAT = "General"
TEXT_FORMAT = "@"
DATE_FORMAT = "dd/mm/yyyy"
TIME_FORMAT = "hh:mm"
# Indian grouping, whatever the computer's locale: 1,24,670.00.
AMOUNT_FORMAT = r"[>=10000000]##\,##\,##\,##0.00;[>=100000]##\,##\,##0.00;#,##0.00"

FORMULA_PREFIXES = ("=", "+", "-", "@")
CONTROL_CHARACTERS = re.compile("[\x00-\x08\x0b-\x1f\ufffe\uffff]")
HEADER_STYLE = {"bold": True, "font_color": "#FFFFFF", "bg_color": "#1B5E3A"}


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
    buffer = io.BytesIO()
    with Workbook(buffer, {"constant_memory": True}) as workbook:
        for sheet in sheets:
            _write_sheet(workbook, sheet, language)
    return buffer.getvalue()


def _write_sheet(workbook: Workbook, sheet: OutputSheet, language: str) -> None:
    worksheet = workbook.add_worksheet(get_label(sheet.label_key, language))
    header_format = workbook.add_format(HEADER_STYLE)
    # Keeps a cell a text even after a person has edited it in Excel.
    quoted_format = workbook.add_format({"quote_prefix": True})
    column_formats = [
        workbook.add_format({"num_format": column.number_format}) for column in sheet.columns
    ]

    worksheet.freeze_panes(1, 0)
    for index, column in enumerate(sheet.columns):
        worksheet.set_column(index, index, column.width, column_formats[index])
        worksheet.write_string(0, index, get_label(column.label_key, language), header_format)

    for row_index, row in enumerate(sheet.rows, start=1):
        for index, value in enumerate(row):
            if isinstance(value, str) and value:
                text = CONTROL_CHARACTERS.sub(" ", value)
                text_format = quoted_format if value.startswith(FORMULA_PREFIXES) else None
                worksheet.write_string(row_index, index, text, text_format)
            elif value not in (None, ""):
                worksheet.write(row_index, index, value, column_formats[index])
