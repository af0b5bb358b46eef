"""Recognises a column's field by its heading, and a header row by its headings."""

import re
import unicodedata
from collections.abc import Mapping, Sequence

from spreadsheets.reading.sheets import HEADER_SEARCH_ROW_COUNT, SheetRow

# The field of each known heading, keyed by `normalize_heading`.
HeadingIndex = Mapping[str, str]

MAX_HEADING_LENGTH = 100
# Qualifiers that leave a column's meaning unchanged. "Area (hectares)" matches no field.
NEUTRAL_QUALIFIERS = {"", "rs", "inr", "inrs", "रु", "रुपये", "optional", "dd", "mm", "yy", "yyyy"}
DEVANAGARI_NUKTA = "\u093c"


def normalize_heading(text: str) -> str:
    """Keep letters, vowel signs and digits: "Mobile No." and "mobile_no" both give "mobileno"."""
    characters = unicodedata.normalize("NFKC", text[:MAX_HEADING_LENGTH]).casefold()
    return "".join(
        character
        for character in characters
        if unicodedata.category(character)[0] in "LMN" and character != DEVANAGARI_NUKTA
    )


def match_heading(heading: str, index: HeadingIndex) -> str | None:
    """Return the field of a heading such as "Name", "नाव / Name" or "Dues (Rs.)"."""
    if field := index.get(normalize_heading(heading)):
        return field
    parts = {normalize_heading(part) for part in re.split(r"[()\[\]/\n]", heading, maxsplit=9)}
    fields = {index.get(part) for part in parts - NEUTRAL_QUALIFIERS}
    return fields.pop() if len(fields) == 1 else None


def score_header(row: SheetRow, index: HeadingIndex) -> tuple[int, int]:
    """Return the number of fields that the row names, then the number of its filled cells."""
    headings = [cell for cell in row.cells if cell]
    return len({match_heading(heading, index) for heading in headings} - {None}), len(headings)


def score_best_header(rows: Sequence[SheetRow], index: HeadingIndex) -> tuple[int, int]:
    scores = (score_header(row, index) for row in rows[:HEADER_SEARCH_ROW_COUNT])
    return max(scores, default=(0, 0))


def find_header(rows: Sequence[SheetRow], index: HeadingIndex) -> SheetRow | None:
    """Return the row with the best score, or None if that row holds data."""
    header = max(rows[:HEADER_SEARCH_ROW_COUNT], key=lambda row: score_header(row, index))
    field_count, _ = score_header(header, index)
    has_number = any(re.search(r"^\d|\d{3}", cell) for cell in header.cells)
    return None if field_count == 0 and has_number else header
