from dataclasses import dataclass
from enum import StrEnum


class ProblemCode(StrEnum):
    """Why a row cannot be imported. The app selects its translated text by this value."""

    COLUMN_MISSING = "column_missing"
    EXTRA_CELLS = "extra_cells"
    VALUE_REQUIRED = "value_required"
    INVALID_VALUE = "invalid_value"
    FORMULA_ERROR = "formula_error"
    DAMAGED_TEXT = "damaged_text"
    TEXT_TOO_LONG = "text_too_long"
    INVALID_PHONE = "invalid_phone"
    SCIENTIFIC_NOTATION = "scientific_notation"
    NOT_A_NUMBER = "not_a_number"
    NOT_A_WHOLE_NUMBER = "not_a_whole_number"
    BAD_GROUPING = "bad_grouping"
    NEGATIVE_NUMBER = "negative_number"
    TOO_MANY_DECIMALS = "too_many_decimals"
    NUMBER_TOO_LARGE = "number_too_large"
    INVALID_DATE = "invalid_date"
    MONTH_FIRST_DATE = "month_first_date"
    AMBIGUOUS_DATE = "ambiguous_date"
    FUTURE_DATE = "future_date"
    TWO_SEASON_DATES = "two_season_dates"
    UNKNOWN_LANGUAGE = "unknown_language"
    UNKNOWN_CONSULTANT = "unknown_consultant"
    DUPLICATE_FARMER = "duplicate_farmer"
    DUPLICATE_VARIANT = "duplicate_variant"
    DIFFERS_FROM_STORED = "differs_from_stored"
    BALANCE_CONFLICT = "balance_conflict"


class CellError(Exception):
    def __init__(self, code: ProblemCode) -> None:
        super().__init__(code)
        self.code = code


@dataclass(frozen=True)
class Problem:
    code: ProblemCode
    row_number: int | None
    column_letter: str | None = None
    field: str | None = None
    # The cell's text.
    value: str = ""
    # The row that this one repeats or contradicts.
    other_row_number: int | None = None
