from collections.abc import Sequence
from dataclasses import dataclass

from clinics.locking import lock_clinic
from common.error_codes import ErrorCode
from common.errors import ApiError
from spreadsheets.importing.base import ImportContext, Importer
from spreadsheets.importing.problems import Problem, ProblemCode
from spreadsheets.importing.rows import ImportRow, RowStatus, parse_rows
from spreadsheets.reading.tables import Table


@dataclass(frozen=True)
class ImportReport:
    table: Table
    rows: list[ImportRow]
    problems: list[Problem]


def preview_import(
    importer_class: type[Importer], table: Table, context: ImportContext
) -> ImportReport:
    """Report what `run_import` would store now. Nothing is written and no lock is taken."""
    if problem := _find_missing_column(importer_class, table):
        return ImportReport(table, [], [problem])
    rows = parse_rows(table, importer_class.schema)
    return ImportReport(table, rows, _plan_rows(importer_class(context), rows))


def run_import(
    importer_class: type[Importer],
    table: Table,
    context: ImportContext,
    *,
    skips_invalid_rows: bool,
) -> ImportReport:
    """Store the new rows in one transaction, or raise ApiError and store none."""
    if problem := _find_missing_column(importer_class, table):
        raise _create_problem_error([problem])
    rows = parse_rows(table, importer_class.schema)
    with lock_clinic(context.admin.clinic_id) as lock:
        importer = importer_class(context)
        problems = _plan_rows(importer, rows)
        if problems and not skips_invalid_rows:
            raise _create_problem_error(problems)
        importer.save(lock)
    return ImportReport(table, rows, problems)


def _find_missing_column(importer_class: type[Importer], table: Table) -> Problem | None:
    field = importer_class.schema.required_field
    if any(column.field == field for column in table.columns):
        return None
    row_number = table.header.number if table.header else None
    return Problem(ProblemCode.COLUMN_MISSING, row_number, field=field)


def _plan_rows(importer: Importer, rows: Sequence[ImportRow]) -> list[Problem]:
    for row in rows:
        if row.status == RowStatus.NEW:
            importer.plan_row(row)
        elif row.status == RowStatus.INVALID:
            importer.check_row(row)
    return [problem for row in rows for problem in row.problems]


def _create_problem_error(problems: Sequence[Problem]) -> ApiError:
    first = problems[0]
    return ApiError(
        ErrorCode.IMPORT_HAS_PROBLEMS,
        f"The file has {len(problems)} problems, the first being {first.code} in row "
        f"{first.row_number}. dryRun=true lists them.",
        field="file",
    )
