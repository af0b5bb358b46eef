"""A bill's arithmetic. The app has the same rules; tests/vectors/money.json checks both."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from billing.models import BillStatus, DiscountType
from common.error_codes import ErrorCode
from common.errors import ApiError
from common.fields import MAX_AMOUNT

MINOR_UNIT = Decimal("0.01")


@dataclass(frozen=True)
class BillTotals:
    subtotal: Decimal
    total: Decimal


def calculate_line_amount(qty: Decimal, rate: Decimal) -> Decimal:
    return _round_amount(qty * rate)


def calculate_totals(
    line_amounts: Iterable[Decimal], discount_type: str, discount_value: Decimal
) -> BillTotals:
    """Return the totals, or raise ApiError if the subtotal or the discount is out of range."""
    subtotal = sum(line_amounts, Decimal("0.00"))
    if subtotal > MAX_AMOUNT:
        raise ApiError(
            ErrorCode.AMOUNT_TOO_LARGE,
            f"The subtotal exceeds the limit of {MAX_AMOUNT}.",
            field="lines",
        )
    discount = _calculate_discount(subtotal, discount_type, discount_value)
    return BillTotals(subtotal=subtotal, total=subtotal - discount)


def derive_status(total: Decimal, paid_amount: Decimal) -> BillStatus:
    if paid_amount >= total:
        return BillStatus.PAID
    return BillStatus.PARTIAL if paid_amount > 0 else BillStatus.UNPAID


def _calculate_discount(subtotal: Decimal, discount_type: str, discount_value: Decimal) -> Decimal:
    if discount_type == DiscountType.PERCENT:
        if discount_value > 100:
            raise ApiError(
                ErrorCode.DISCOUNT_PERCENT_OUT_OF_RANGE,
                "A percent discountValue must be from 0 to 100.",
                field="discountValue",
            )
        return _round_amount(subtotal * discount_value / 100)
    if discount_type == DiscountType.AMOUNT:
        if discount_value > subtotal:
            raise ApiError(
                ErrorCode.DISCOUNT_EXCEEDS_SUBTOTAL,
                f"discountValue exceeds the subtotal of {subtotal}.",
                field="discountValue",
            )
        return discount_value
    return Decimal(0)


def _round_amount(amount: Decimal) -> Decimal:
    return amount.quantize(MINOR_UNIT, rounding=ROUND_HALF_UP)
