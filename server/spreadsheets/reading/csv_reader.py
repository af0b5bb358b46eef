import csv
import io
from collections.abc import Iterator
from itertools import islice

from common.error_codes import ErrorCode
from common.errors import ApiError
from spreadsheets.reading.headings import HeadingIndex, score_best_header
from spreadsheets.reading.sheets import HEADER_SEARCH_ROW_COUNT, Sheet, SheetRow, collect_rows

DELIMITERS = (",", ";", "\t", "|")
SAMPLE_CHARACTER_COUNT = 20_000


def read_csv(content: bytes, heading_index: HeadingIndex) -> Sheet:
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        message = f'Byte {error.start} is not UTF-8. Save the file as .xlsx or as "CSV UTF-8".'
        raise ApiError(ErrorCode.FILE_NOT_UTF8, message, field="file") from error

    # csv.Sniffer is misled by a title above the header and by the commas in amounts.
    delimiter = max(
        DELIMITERS, key=lambda each: score_best_header(_sample_rows(text, each), heading_index)
    )
    return Sheet(collect_rows(_parse_rows(text, delimiter)), is_delimited=True)


def _sample_rows(text: str, delimiter: str) -> list[SheetRow]:
    lines = io.StringIO(text[:SAMPLE_CHARACTER_COUNT], newline=None)
    rows = enumerate(csv.reader(lines, delimiter=delimiter), start=1)
    filled_rows = (SheetRow(number, cells) for number, cells in rows if any(cells))
    return list(islice(filled_rows, HEADER_SEARCH_ROW_COUNT))


def _parse_rows(text: str, delimiter: str) -> Iterator[tuple[int, list[str]]]:
    # Without `strict`, an unclosed quote would merge all later rows into one cell.
    lines = io.StringIO(text, newline=None)
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    number = 0
    try:
        for number, cells in enumerate(reader, start=1):
            if any(cells):
                yield number, cells
    except csv.Error as error:
        message = f"Row {number + 1} is not valid CSV: {error}."
        raise ApiError(ErrorCode.MALFORMED_CSV, message, field=f"rows.{number + 1}") from error
