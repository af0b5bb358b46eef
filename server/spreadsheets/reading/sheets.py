"""The text of a sheet's cells, which is the same for every file format, and its limits."""

import re
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass

from rest_framework import status

from common.error_codes import ErrorCode
from common.errors import ApiError

MAX_FILE_SIZE = 5 * 1024 * 1024
MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 100
# The header is one of this many first rows that are not empty.
HEADER_SEARCH_ROW_COUNT = 30
# A workbook stores a repeated text once, so its file size does not bound the text of its cells.
MAX_CHARACTER_COUNT = 2 * MAX_FILE_SIZE

# Zero-width spaces and direction marks. The joiners U+200C and U+200D shape Devanagari and stay.
INVISIBLE_CHARACTERS = re.compile("[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]")


@dataclass(frozen=True)
class SheetRow:
    # The 1-based number that a spreadsheet program shows.
    number: int
    cells: list[str]

    def get_cell(self, index: int) -> str:
        return self.cells[index] if index < len(self.cells) else ""


@dataclass(frozen=True)
class Sheet:
    # The rows that are not empty.
    rows: list[SheetRow]
    # A CSV file has neither names nor fixed columns.
    name: str | None = None
    available_names: tuple[str, ...] = ()
    is_delimited: bool = False


def collect_rows(numbered_rows: Iterable[tuple[int, list[str]]]) -> list[SheetRow]:
    """Return the rows that are not empty. Raise ApiError as soon as a limit is passed."""
    rows: list[SheetRow] = []
    character_count = 0
    for number, cells in numbered_rows:
        character_count += sum(map(len, cells))
        if character_count > MAX_CHARACTER_COUNT:
            raise create_size_error(f"{MAX_CHARACTER_COUNT} characters")
        if any(cells[MAX_COLUMN_COUNT:]):
            message = f"Row {number} exceeds the limit of {MAX_COLUMN_COUNT} columns."
            raise ApiError(ErrorCode.TOO_MANY_COLUMNS, message, field="file")

        texts = [cell and _clean_text(cell) for cell in cells[:MAX_COLUMN_COUNT]]
        if any(texts):
            rows.append(SheetRow(number, texts))
            check_row_count(len(rows) - HEADER_SEARCH_ROW_COUNT)
    return rows


def check_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        message = f"The file exceeds the limit of {MAX_ROW_COUNT} rows."
        raise ApiError(ErrorCode.TOO_MANY_ROWS, message, field="file")


def create_size_error(limit: str) -> ApiError:
    return ApiError(
        ErrorCode.FILE_TOO_LARGE,
        f"The file exceeds the limit of {limit}.",
        field="file",
        status_code=status.HTTP_413_REQUEST_ENTITY_TOO_LARGE,
    )


def create_format_error() -> ApiError:
    message = "The file is damaged, encrypted or in another format. Save it as .xlsx or .csv."
    return ApiError(ErrorCode.UNSUPPORTED_FILE, message, field="file")


def _clean_text(text: str) -> str:
    return INVISIBLE_CHARACTERS.sub("", unicodedata.normalize("NFC", text)).strip()
