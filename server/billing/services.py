from collections.abc import Sequence
from decimal import Decimal

from django.db.models import Sum

from billing.models import Bill, BillLine, BillStatus, Payment
from billing.numbering import allocate_bill_number, allocate_bill_numbers
from billing.totals import calculate_line_amount, calculate_totals, derive_status
from clinics.locking import ClinicLock
from common.error_codes import ErrorCode
from common.errors import ApiError
from common.models import INSERT_BATCH_SIZE


def save_bill(lock: ClinicLock, bill: Bill, lines: Sequence[BillLine]) -> None:
    """Compute the bill's figures, number it if it has no number, and replace its lines."""
    _compute_figures(bill, lines)
    bill.number = bill.number or allocate_bill_number(lock)
    if not bill._state.adding:
        bill.lines.all().delete()
    lock.save_record(bill)
    BillLine.objects.bulk_create(lines)


def create_bills(lock: ClinicLock, new_bills: Sequence[tuple[Bill, Sequence[BillLine]]]) -> None:
    """Do what `save_bill` does for many new bills, which take their numbers in order."""
    numbers = allocate_bill_numbers(lock, len(new_bills))
    for (bill, lines), number in zip(new_bills, numbers, strict=True):
        _compute_figures(bill, lines)
        bill.number = number
    lock.create_records(Bill, [bill for bill, _ in new_bills])
    all_lines = [line for _, lines in new_bills for line in lines]
    BillLine.objects.bulk_create(all_lines, batch_size=INSERT_BATCH_SIZE)


def _compute_figures(bill: Bill, lines: Sequence[BillLine]) -> None:
    if not lines:
        raise ApiError(ErrorCode.BILL_HAS_NO_LINES, "A bill needs a line.", field="lines")
    for position, line in enumerate(lines):
        line.bill = bill
        line.position = position
        line.amount = calculate_line_amount(line.qty, line.rate)

    line_amounts = [line.amount for line in lines]
    totals = calculate_totals(line_amounts, bill.discount_type, bill.discount_value)
    if totals.total < bill.paid_amount:
        raise ApiError(
            ErrorCode.TOTAL_BELOW_PAID,
            f"The total {totals.total} is below the paidAmount {bill.paid_amount}.",
            field="lines",
        )

    bill.subtotal = totals.subtotal
    bill.total = totals.total
    bill.status = derive_status(bill.total, bill.paid_amount)


def check_bill_edit(stored_bill: Bill, edited_bill: Bill) -> None:
    """Refuse an edit that the bill's payments forbid."""
    if stored_bill.paid_amount == 0:
        return
    if stored_bill.status == BillStatus.PAID:
        raise ApiError(ErrorCode.BILL_PAID, "A paid bill cannot be edited.")
    if edited_bill.farmer_id != stored_bill.farmer_id:
        raise ApiError(
            ErrorCode.BILL_FARMER_LOCKED,
            "farmerId cannot change while the bill has payments.",
            field="farmerId",
        )


def cancel_bill(lock: ClinicLock, bill: Bill) -> None:
    if bill.paid_amount > 0:
        raise ApiError(ErrorCode.BILL_HAS_PAYMENTS, "A bill with payments cannot be cancelled.")
    bill.status = BillStatus.CANCELLED
    lock.save_record(bill)


def record_payment(lock: ClinicLock, payment: Payment) -> None:
    bill = payment.bill
    if bill.status == BillStatus.CANCELLED:
        raise ApiError(ErrorCode.BILL_CANCELLED, "A cancelled bill takes no payments.")
    balance = bill.total - bill.paid_amount
    if payment.amount > balance:
        raise ApiError(
            ErrorCode.PAYMENT_EXCEEDS_BALANCE,
            f"The amount {payment.amount} exceeds the balance {balance}.",
            field="amount",
        )
    payment.farmer_id = bill.farmer_id
    lock.save_record(payment)
    update_paid_amount(lock, bill)


def update_paid_amount(lock: ClinicLock, bill: Bill) -> None:
    """Recompute `paid_amount` and `status` from the bill's payments."""
    bill.paid_amount = bill.payments.aggregate(sum=Sum("amount", default=Decimal(0)))["sum"]
    bill.status = derive_status(bill.total, bill.paid_amount)
    lock.save_record(bill)
