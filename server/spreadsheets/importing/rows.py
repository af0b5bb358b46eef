"""Parses a table's rows into values and problems, without the database."""

import hashlib
import json
import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from enum import StrEnum
from typing import Any

from rest_framework.exceptions import ErrorDetail, ValidationError

from common.error_codes import ErrorCode
from spreadsheets.importing.cells import check_cell, is_ambiguous_date
from spreadsheets.importing.fields import ImportField, ImportSchema
from spreadsheets.importing.problems import CellError, Problem, ProblemCode
from spreadsheets.reading.sheets import SheetRow
from spreadsheets.reading.tables import Column, Table

MAX_QUOTED_LENGTH = 60
TOTAL_LABEL = re.compile(
    r"\b(sub|grand)?totals?\b|(^|\s)(एकूण|एकुण|बेरीज)|^(कुल|योग|कुल योग|कुल बकाया)[\s:]*$", re.IGNORECASE
)
SEPARATOR_CHARACTERS = "-=_*`. "
PROBLEM_CODES_BY_RULE: dict[str | None, ProblemCode] = {
    ErrorCode.TEXT_TOO_LONG: ProblemCode.TEXT_TOO_LONG,
    ErrorCode.AMOUNT_TOO_LARGE: ProblemCode.NUMBER_TOO_LARGE,
    "max_value": ProblemCode.NUMBER_TOO_LARGE,
    "max_digits": ProblemCode.NUMBER_TOO_LARGE,
    "max_whole_digits": ProblemCode.NUMBER_TOO_LARGE,
    "max_decimal_places": ProblemCode.TOO_MANY_DECIMALS,
}


class RowStatus(StrEnum):
    NEW = "new"
    # A stored farmer who gains only the opening balance.
    NEW_BALANCE = "new_balance"
    EXISTING = "existing"
    # A total, a separator line or a repeated header.
    IGNORED = "ignored"
    INVALID = "invalid"


@dataclass
class ImportRow:
    source: SheetRow
    columns: dict[str, Column]
    # The parsed values by field. A field whose cell is empty is absent.
    values: dict[str, Any] = field(default_factory=dict)
    status: RowStatus = RowStatus.NEW
    problems: list[Problem] = field(default_factory=list)
    # Identifies the values as the file gives them, before defaults are added.
    fingerprint: str = ""

    @property
    def number(self) -> int:
        return self.source.number

    @property
    def is_stored_by_import(self) -> bool:
        return self.status in (RowStatus.NEW, RowStatus.NEW_BALANCE)

    def get_text(self, field_name: str) -> str:
        column = self.columns.get(field_name)
        return self.source.get_cell(column.index) if column else ""

    def add_problem(
        self, code: ProblemCode, field_name: str | None, other_row_number: int | None = None
    ) -> None:
        column = self.columns.get(field_name or "")
        text = self.get_text(field_name or "")[:MAX_QUOTED_LENGTH]
        letter = column.letter if column else None
        self.problems.append(Problem(code, self.number, letter, field_name, text, other_row_number))
        self.status = RowStatus.INVALID


def parse_rows(table: Table, schema: ImportSchema) -> list[ImportRow]:
    columns = {column.field: column for column in table.columns if column.field}
    rows = [ImportRow(source, columns) for source in table.rows]
    for row in rows:
        if _is_decoration(row.source, table.header) or _is_total(row, schema):
            row.status = RowStatus.IGNORED
        elif row.number in table.overlong_row_numbers:
            row.add_problem(ProblemCode.EXTRA_CELLS, None)
        else:
            _parse_cells(row, schema)
    _report_ambiguous_dates(rows)
    return rows


def create_match_key(*texts: str) -> tuple[str, ...]:
    """Return a key that is equal for texts that differ only in case, spacing and apostrophes."""
    # A phone's keyboard types a curly apostrophe, and Excel a straight one.
    return tuple(" ".join(text.casefold().replace("\u2019", "'").split()) for text in texts)


def format_value(value: object) -> str:
    return f"{value.normalize():f}" if isinstance(value, Decimal) else str(value)


def sum_opening_balances(rows: Iterable[ImportRow]) -> Decimal:
    return sum((row.values.get("openingBalance", 0) for row in rows), Decimal(0))


def _is_decoration(source: SheetRow, header: SheetRow | None) -> bool:
    is_repeated_header = header is not None and source.cells == header.cells
    return is_repeated_header or not "".join(source.cells).strip(SEPARATOR_CHARACTERS)


def _is_total(row: ImportRow, schema: ImportSchema) -> bool:
    """A sum under the last row would otherwise be imported as a farmer who owes it."""
    # A catalog has no sums, and "Total" is a product's name there.
    if "openingBalance" not in schema.fields:
        return False
    name = row.get_text(schema.required_field)
    return any(TOTAL_LABEL.search(text) for text in ([name] if name else row.source.cells))


def _parse_cells(row: ImportRow, schema: ImportSchema) -> None:
    for name in row.columns:
        try:
            value = _parse_cell(row.get_text(name), schema.fields[name])
        except CellError as error:
            row.add_problem(error.code, name)
            continue
        if value is not None:
            row.values[name] = value
        elif name == schema.required_field:
            row.add_problem(ProblemCode.VALUE_REQUIRED, name)

    texts = {name: format_value(value) for name, value in row.values.items()}
    row.fingerprint = hashlib.sha256(json.dumps(texts, sort_keys=True).encode()).hexdigest()


def _parse_cell(text: str, import_field: ImportField) -> object:
    if not text:
        return None
    check_cell(text)
    value = import_field.parse(text)
    if value is None or import_field.rule is None:
        return value
    try:
        return import_field.rule.run_validation(value)
    except ValidationError as error:
        detail = error.detail[0] if isinstance(error.detail, list) else None
        rule_code = detail.code if isinstance(detail, ErrorDetail) else None
        is_date = isinstance(value, date)
        default_code = ProblemCode.INVALID_DATE if is_date else ProblemCode.INVALID_VALUE
        raise CellError(PROBLEM_CODES_BY_RULE.get(rule_code, default_code)) from error


def _report_ambiguous_dates(rows: Sequence[ImportRow]) -> None:
    """Once a file has a month-first date such as 03/25/2026, its 03/04/2026 is ambiguous."""
    problems = (problem for row in rows for problem in row.problems)
    evidence = next((each for each in problems if each.code == ProblemCode.MONTH_FIRST_DATE), None)
    if evidence is None:
        return
    for row in rows:
        for name, value in list(row.values.items()):
            if isinstance(value, date) and is_ambiguous_date(row.get_text(name)):
                del row.values[name]
                row.add_problem(ProblemCode.AMBIGUOUS_DATE, name, evidence.row_number)
