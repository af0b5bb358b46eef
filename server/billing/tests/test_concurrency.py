"""Simultaneous requests, each in its own thread with its own PostgreSQL connection."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from django.db import connection

from sync.tests.payloads import build_bill, build_payment
from sync.tests.phone import Phone, build_op, get_error_code

pytestmark = pytest.mark.django_db(transaction=True)

REQUEST_COUNT = 8


def push_concurrently(member, ops):
    """Send each op from its own phone at the same moment."""
    phones = [Phone(member) for _ in ops]
    barrier = Barrier(len(ops))

    def push_op(phone, op):
        barrier.wait()
        try:
            return phone.push(op)
        finally:
            connection.close()

    with ThreadPoolExecutor(len(ops)) as executor:
        return list(executor.map(push_op, phones, ops))


def test_concurrent_bills_get_gapless_unique_numbers(consultant, farmer):
    ops = [build_op("bill", build_bill(farmer["id"])) for _ in range(REQUEST_COUNT)]

    results = push_concurrently(consultant, ops)

    numbers = sorted(result["record"]["number"] for result in results)
    assert numbers == [f"B-{number}" for number in range(1, REQUEST_COUNT + 1)]


def test_concurrent_payments_never_overpay(consultant, phone, bill):
    ops = [build_op("payment", build_payment(bill["id"], "300.00")) for _ in range(REQUEST_COUNT)]

    results = push_concurrently(consultant, ops)

    assert (
        sorted(map(get_error_code, results)) == ["accepted"] * 3 + ["payment_exceeds_balance"] * 5
    )
    assert phone.pull_record("bill", bill)["paidAmount"] == "900.00"


def test_concurrent_replays_apply_the_op_once(consultant, phone, farmer):
    op = build_op("bill", build_bill(farmer["id"]))

    results = push_concurrently(consultant, [op] * REQUEST_COUNT)

    assert {result["record"]["number"] for result in results} == {"B-1"}
    assert phone.get_clinic()["nextBillNo"] == 2
