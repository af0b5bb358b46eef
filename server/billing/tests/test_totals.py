import json
from decimal import Decimal
from fractions import Fraction

import pytest
from django.conf import settings
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st

from billing.totals import calculate_line_amount, calculate_totals
from sync.tests.payloads import build_bill, build_bill_line, build_payment
from sync.tests.phone import get_error_code

VECTORS = json.loads((settings.BASE_DIR.parent / "tests/vectors/money.json").read_text())

seeded = hypothesis_settings(
    derandomize=True, database=None, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)
quantities = st.decimals(min_value="0.001", max_value="999.999", places=3)
amounts = st.decimals(min_value="0", max_value="99999.99", places=2)
percentages = st.decimals(min_value="0", max_value="100", places=2)
amount_lists = st.lists(amounts, min_size=1, max_size=20)


def parametrize_vectors(group):
    return pytest.mark.parametrize("vector", VECTORS[group], ids=lambda vector: vector["name"])


def push_vector_bill(phone, farmer, vector):
    payload = build_bill(
        farmer["id"],
        lines=[build_bill_line(line["qty"], line["rate"]) for line in vector["lines"]],
        discountType=vector["discountType"],
        discountValue=vector["discountValue"],
    )
    return phone.try_create("bill", payload)


def create_vector_payments(phone, farmer, vector):
    bill = phone.create("bill", build_bill(farmer["id"], rate=vector["total"]))
    for amount in vector["payments"]:
        phone.create("payment", build_payment(bill["id"], amount))
    return phone.pull_record("bill", bill)


def round_half_up(value):
    """An independent reference in exact fractions."""
    return Fraction(int(value * 100 + Fraction(1, 2)), 100)


@parametrize_vectors("totals")
def test_totals_vector(phone, farmer, vector):
    bill = push_vector_bill(phone, farmer, vector)["record"]

    assert [line["amount"] for line in bill["lines"]] == [
        line["amount"] for line in vector["lines"]
    ]
    for field in ("subtotal", "total", "status"):
        assert bill[field] == vector[field]


@parametrize_vectors("invalidTotals")
def test_invalid_totals_vector(phone, farmer, vector):
    assert get_error_code(push_vector_bill(phone, farmer, vector)) == vector["error"]


@parametrize_vectors("payments")
def test_payments_vector(phone, farmer, vector):
    bill = create_vector_payments(phone, farmer, vector)

    assert (bill["paidAmount"], bill["status"]) == (vector["paidAmount"], vector["status"])


@parametrize_vectors("invalidPayments")
def test_invalid_payments_vector(phone, farmer, vector):
    bill = create_vector_payments(phone, farmer, vector)

    result = phone.try_create("payment", build_payment(bill["id"], vector["amount"]))

    assert get_error_code(result) == vector["error"]


def test_failure_case_13_full_discount_leaves_a_paid_bill(phone, farmer):
    discount = {"discountType": "percent", "discountValue": "100"}
    payload = build_bill(farmer["id"], lines=[build_bill_line("2.25", "64.22")], **discount)

    bill = phone.create("bill", payload)

    assert (bill["subtotal"], bill["total"], bill["status"]) == ("144.50", "0.00", "paid")


def test_failure_case_14_line_rounds_half_up():
    assert calculate_line_amount(Decimal("0.5"), Decimal("200.01")) == Decimal("100.01")


def test_failure_case_14_discount_rounds_half_up():
    assert calculate_totals([Decimal("100.05")], "percent", Decimal(10)).total == Decimal("90.04")


@seeded
@given(quantities, amounts)
def test_line_amount_is_the_exact_product_rounded_half_up(qty, rate):
    assert calculate_line_amount(qty, rate) == round_half_up(Fraction(qty) * Fraction(rate))


@seeded
@given(amount_lists, percentages)
def test_total_is_the_subtotal_less_the_rounded_percentage(line_amounts, percentage):
    subtotal = sum(map(Fraction, line_amounts))

    totals = calculate_totals(line_amounts, "percent", percentage)

    assert totals.total == subtotal - round_half_up(subtotal * Fraction(percentage) / 100)


@seeded
@given(amount_lists, percentages)
def test_total_lies_between_zero_and_the_subtotal(line_amounts, percentage):
    totals = calculate_totals(line_amounts, "percent", percentage)

    assert 0 <= totals.total <= totals.subtotal


@seeded
@given(amount_lists, amounts)
def test_amount_discount_is_subtracted_exactly(line_amounts, discount):
    totals = calculate_totals([*line_amounts, discount], "amount", discount)

    assert totals.total == sum(line_amounts)
