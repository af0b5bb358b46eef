from spreadsheets.importing import cells
from spreadsheets.importing.fields import ImportSchema
from spreadsheets.writing.workbooks import (
    AMOUNT_FORMAT,
    DATE_FORMAT,
    GENERAL_FORMAT,
    TEXT_FORMAT,
    OutputColumn,
    OutputSheet,
    write_workbook,
)

# Every other column is text, so that Excel neither shortens a phone nor reads "1-2" as a date.
FORMATS_BY_PARSER: dict[object, str] = {
    cells.parse_amount: AMOUNT_FORMAT,
    cells.parse_area: GENERAL_FORMAT,
    cells.parse_count: GENERAL_FORMAT,
    cells.parse_date: DATE_FORMAT,
}


def write_template(schema: ImportSchema, language: str) -> bytes:
    """Return a workbook with the header only, since an example row would be imported."""
    columns = [
        OutputColumn(name, FORMATS_BY_PARSER.get(field.parse, TEXT_FORMAT), width=22)
        for name, field in schema.fields.items()
    ]
    return write_workbook([OutputSheet(schema.kind, columns, rows=[])], language)
