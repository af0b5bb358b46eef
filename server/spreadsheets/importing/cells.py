"""Parsers for a cell's text as people type it. Each returns None for a cell that means "none"."""

import re
import unicodedata
from contextlib import suppress
from datetime import date, datetime, timedelta
from decimal import Decimal

from farmers.models import Language
from farmers.phones import normalize_phone
from spreadsheets.importing.problems import CellError, ProblemCode
from spreadsheets.labels import LABELS
from spreadsheets.reading.headings import normalize_heading

# No number, date or phone is longer. The limit also bounds the cost of the patterns below.
MAX_SCALAR_LENGTH = 60
LATIN_DIGITS = str.maketrans("०१२३४५६७८९", "0123456789")
DASHES = re.compile("[\u2010-\u2015\u2212]")

PLACEHOLDER = re.compile(r"(₹ ?)?-+|nil|none|null|n/?a|n\.a\.?|नाही|नहीं|निरंक", re.IGNORECASE)
FORMULA_ERROR = re.compile(r"#(N/A|NAME\?|[A-Z/0]+!|#+)")
# What Devanagari becomes when Excel saves it as ANSI, or reads UTF-8 as ANSI.
DAMAGED_TEXT = re.compile(r"\A\?\?[?\s.]*\Z|\ufffd|à[¤¥]")
# The two ways in which people stop Excel from reading a phone as a number.
TEXT_MARKERS = re.compile(r"""^'|^="|"$""")

SCIENTIFIC_NUMBER = re.compile(r"\d([.,]\d+)?e[+-]?\d+", re.IGNORECASE)
CURRENCY_MARKS = re.compile(r"^(₹|rs\.?|inr|रु\.?|रू\.?)|(/-|₹|rs\.?|inr|रु\.?|dr\.?)$", re.I)
AREA_UNITS = re.compile(r"(acres?|ac\.?|एकर|एकड़)$", re.IGNORECASE)
NEGATIVE_NUMBER = re.compile(r"-.*\d.*|\(.*\d.*\)|.*\d ?(-|cr\.?)", re.IGNORECASE)
PLAIN_NUMBER = re.compile(r"[0-9]+\.?[0-9]*|\.[0-9]+")
GROUPED_NUMBER = re.compile(r"([1-9]\d?(,\d{2})*|[1-9]\d{0,2}(,\d{3})*),\d{3}(\.\d*)?", re.ASCII)

TIME_SUFFIX = re.compile(r",?[ T]\d{1,2}:\d\d.*")
ORDINAL_SUFFIX = re.compile(r"(?<=\d)(st|nd|rd|th)\b", re.IGNORECASE)
DAY_FIRST_FORMATS = ("%d %m %Y", "%d %m %y")
MONTH_FIRST_FORMATS = ("%m %d %Y", "%m %d %y")
UNAMBIGUOUS_FORMATS = (
    *("%Y %m %d", "%d %b %Y", "%d %b %y", "%d %B %Y", "%d %B %y"),
    *("%b %d %Y", "%B %d %Y"),
)
# A date cell that has lost its format shows its day count. This range is the years 2000 to 2099.
EXCEL_EPOCH = date(1899, 12, 30)
EXCEL_DAY_COUNTS = range(36_526, 73_051)

LANGUAGES_BY_NAME = {
    normalize_heading(name): code for code in Language.values for name in (code, *LABELS[code])
}


def check_cell(text: str) -> None:
    """Raise CellError if the value was lost before the file was saved."""
    if FORMULA_ERROR.fullmatch(text):
        raise CellError(ProblemCode.FORMULA_ERROR)
    if DAMAGED_TEXT.search(text):
        raise CellError(ProblemCode.DAMAGED_TEXT)


def parse_name(text: str) -> str | None:
    return " ".join(text.split()) if text.strip("-") else None


def parse_notes(text: str) -> str:
    return text


def parse_email(text: str) -> str | None:
    return None if PLACEHOLDER.fullmatch(text) else text.lower()


def parse_language(text: str) -> str | None:
    if PLACEHOLDER.fullmatch(text):
        return None
    if language := LANGUAGES_BY_NAME.get(normalize_heading(text)):
        return language
    raise CellError(ProblemCode.UNKNOWN_LANGUAGE)


def parse_phone(text: str) -> str | None:
    scalar = _normalize_scalar(text, ProblemCode.INVALID_PHONE)
    if scalar is None or scalar == "0":
        return None
    if phone := normalize_phone(re.sub(r"\.0+$|[().]|^00(?=91)", "", scalar)):
        return phone
    raise CellError(ProblemCode.INVALID_PHONE)


def parse_amount(text: str) -> Decimal | None:
    return _parse_number(text, CURRENCY_MARKS)


def parse_area(text: str) -> Decimal | None:
    # No orchard has thousands of acres, so the comma of "2,500" is probably a decimal comma.
    if "," in text:
        raise CellError(ProblemCode.BAD_GROUPING)
    return _parse_number(text, AREA_UNITS) or None


def parse_count(text: str) -> int | None:
    number = _parse_number(text, None)
    if number is None:
        return None
    # "2.000" may mean 2,000.
    if number != number.to_integral_value() or str(number).endswith(".000"):
        raise CellError(ProblemCode.NOT_A_WHOLE_NUMBER)
    return int(number)


def parse_date(text: str) -> date | None:
    scalar = _normalize_scalar(text, ProblemCode.INVALID_DATE)
    if scalar is None:
        return None
    if scalar.isdecimal() and int(scalar) in EXCEL_DAY_COUNTS:
        return EXCEL_EPOCH + timedelta(days=int(scalar))
    if parsed_date := _match_date(scalar, DAY_FIRST_FORMATS + UNAMBIGUOUS_FORMATS):
        return parsed_date
    is_month_first = _match_date(scalar, MONTH_FIRST_FORMATS) is not None
    raise CellError(ProblemCode.MONTH_FIRST_DATE if is_month_first else ProblemCode.INVALID_DATE)


def is_ambiguous_date(text: str) -> bool:
    """Whether a valid date is another date when its month is read first."""
    scalar = _normalize_scalar(text, ProblemCode.INVALID_DATE) or ""
    month_first_date = _match_date(scalar, MONTH_FIRST_FORMATS)
    return month_first_date not in (None, _match_date(scalar, DAY_FIRST_FORMATS))


def _normalize_scalar(text: str, error_code: ProblemCode) -> str | None:
    if len(text) > MAX_SCALAR_LENGTH:
        raise CellError(error_code)
    unmarked_text = TEXT_MARKERS.sub("", unicodedata.normalize("NFKC", text)).translate(
        LATIN_DIGITS
    )
    scalar = DASHES.sub("-", " ".join(unmarked_text.split()))
    if SCIENTIFIC_NUMBER.fullmatch(scalar):
        raise CellError(ProblemCode.SCIENTIFIC_NOTATION)
    return None if not scalar or PLACEHOLDER.fullmatch(scalar) else scalar


def _parse_number(text: str, unit_marks: re.Pattern[str] | None) -> Decimal | None:
    """A comma or space between digits must be valid grouping, so "2,5" is never 25."""
    scalar = _normalize_scalar(text, ProblemCode.NOT_A_NUMBER)
    if scalar is None:
        return None
    bare_text = unit_marks.sub("", scalar).strip() if unit_marks else scalar
    if NEGATIVE_NUMBER.fullmatch(bare_text):
        raise CellError(ProblemCode.NEGATIVE_NUMBER)

    digits = bare_text.removeprefix("+").replace(" ", ",")
    if PLAIN_NUMBER.fullmatch(digits) or GROUPED_NUMBER.fullmatch(digits):
        # Trailing zeros stay: the amount "1.500" may mean 1,500, and fails its field's rule.
        return Decimal(digits.replace(",", ""))
    has_only_separators = re.fullmatch(r"[0-9][0-9.,]*", digits)
    raise CellError(ProblemCode.BAD_GROUPING if has_only_separators else ProblemCode.NOT_A_NUMBER)


def _match_date(scalar: str, formats: tuple[str, ...]) -> date | None:
    date_text = ORDINAL_SUFFIX.sub("", TIME_SUFFIX.sub("", scalar))
    spaced_text = " ".join(re.split(r"[-/., ]+", date_text)).strip()
    for date_format in formats:
        with suppress(ValueError):
            return datetime.strptime(spaced_text, date_format).date()  # noqa: DTZ007
    return None
