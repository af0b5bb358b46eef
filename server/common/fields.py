"""Serializer fields for synced records, with the limits that every entity shares."""

from datetime import date, datetime
from decimal import Decimal
from typing import Any

from rest_framework import serializers

from common.error_codes import ErrorCode
from common.models import MAX_NAME_LENGTH, MAX_TEXT_LENGTH

MAX_AMOUNT = Decimal("999999999.99")
AMOUNT_DIGITS = 11
QUANTITY_DIGITS = 12
MIN_QUANTITY = Decimal("0.001")
MAX_COUNT = 999_999_999
MIN_YEAR = 1900
MAX_YEAR = 2200

# The keyword arguments that DRF passes on to its base Field, such as `source` and `required`.
FieldOption = Any


class TextField(serializers.CharField):
    """Free text, which may be empty and is stored as typed."""

    def __init__(self, **options: FieldOption) -> None:
        defaults = {"max_length": MAX_TEXT_LENGTH, "allow_blank": True, "trim_whitespace": False}
        super().__init__(**{**defaults, **options})

    def to_internal_value(self, data: str) -> str:
        text = super().to_internal_value(data)
        if self.max_length is not None and len(text) > self.max_length:
            raise serializers.ValidationError(
                f"The text exceeds the limit of {self.max_length} characters.",
                code=ErrorCode.TEXT_TOO_LONG,
            )
        return text


class NameField(TextField):
    """A short, trimmed text."""

    def __init__(self, **options: FieldOption) -> None:
        defaults = {"max_length": MAX_NAME_LENGTH, "allow_blank": False, "trim_whitespace": True}
        super().__init__(**{**defaults, **options})


class CountField(serializers.IntegerField):
    def __init__(self, **options: FieldOption) -> None:
        super().__init__(**{"min_value": 0, "max_value": MAX_COUNT, **options})


class AmountField(serializers.DecimalField):
    """An amount of money, written with two decimals: "1170.00"."""

    def __init__(self, **options: FieldOption) -> None:
        defaults = {"max_digits": AMOUNT_DIGITS, "decimal_places": 2, "min_value": Decimal(0)}
        super().__init__(**{**defaults, **options})

    def validate_precision(self, value: Decimal) -> Decimal:
        if value > MAX_AMOUNT:
            raise serializers.ValidationError(
                f"The amount exceeds the limit of {MAX_AMOUNT}.", code=ErrorCode.AMOUNT_TOO_LARGE
            )
        return super().validate_precision(value)


class QuantityField(serializers.DecimalField):
    """A dose, quantity or area, written without trailing zeros: "2.5"."""

    def __init__(self, **options: FieldOption) -> None:
        defaults = {"max_digits": QUANTITY_DIGITS, "decimal_places": 3, "min_value": Decimal(0)}
        super().__init__(**{**defaults, "normalize_output": True, **options})


class CalendarDateField(serializers.DateField):
    def to_internal_value(self, value: date | str) -> date:
        calendar_date = super().to_internal_value(value)
        _check_year(calendar_date.year)
        return calendar_date


class InstantField(serializers.DateTimeField):
    """An instant with the precision and format of JavaScript's Date.toISOString."""

    def to_internal_value(self, value: datetime | str) -> datetime:
        instant = super().to_internal_value(value)
        _check_year(instant.year)
        return truncate_to_milliseconds(instant)

    def to_representation(self, value: datetime) -> str:
        return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def check_date_range(start_date: date, end_date: date) -> None:
    if end_date < start_date:
        raise serializers.ValidationError(
            {"endDate": "endDate is before startDate."}, code=ErrorCode.INVALID_DATE_RANGE
        )


def truncate_to_milliseconds(instant: datetime) -> datetime:
    return instant.replace(microsecond=instant.microsecond // 1000 * 1000)


def _check_year(year: int) -> None:
    if not MIN_YEAR <= year <= MAX_YEAR:
        raise serializers.ValidationError(f"The year must be from {MIN_YEAR} to {MAX_YEAR}.")
