import re

from billing.models import BILL_NUMBER_PATTERN, MAX_BILL_NUMBER_LENGTH, Bill
from clinics.locking import ClinicLock
from clinics.models import Clinic
from common.error_codes import ErrorCode
from common.errors import ApiError

# Marks the provisional number of a bill that has not reached the server.
DRAFT_PREFIX = "DRAFT-"


def format_next_bill_number(clinic: Clinic) -> str:
    """Return the clinic's next number, or raise ApiError if it would be too long."""
    number = f"{clinic.bill_prefix}{clinic.next_bill_no}"
    if len(number) > MAX_BILL_NUMBER_LENGTH:
        raise ApiError(
            ErrorCode.BILL_NUMBER_TOO_LONG,
            f"billPrefix and nextBillNo exceed the limit of {MAX_BILL_NUMBER_LENGTH} characters.",
            field="billPrefix",
        )
    return number


def allocate_bill_number(lock: ClinicLock) -> str:
    return allocate_bill_numbers(lock, 1)[0]


def allocate_bill_numbers(lock: ClinicLock, count: int) -> list[str]:
    """Take the clinic's next `count` numbers.

    It passes over a number that a bill already has: prefix A with 11 equals prefix A1 with 1.
    """
    numbers: list[str] = []
    while len(numbers) < count:
        candidates = []
        for _ in range(count - len(numbers)):
            candidates.append(format_next_bill_number(lock.clinic))
            lock.clinic.next_bill_no += 1
        bills = Bill.objects.filter(clinic=lock.clinic, number__in=candidates)
        taken_numbers = set(bills.values_list("number", flat=True))
        numbers += [number for number in candidates if number not in taken_numbers]
    if numbers:
        lock.save_record(lock.clinic)
    return numbers


def reclaim_bill_number(lock: ClinicLock, number: str) -> bool:
    """Reserve the number of a bill that a restore lost. Return False if it is not available."""
    clinic = lock.clinic
    if not re.fullmatch(BILL_NUMBER_PATTERN, number) or _is_number_taken(clinic, number):
        return False
    match = re.fullmatch(rf"{re.escape(clinic.bill_prefix)}([0-9]{{1,8}})", number)
    if match and int(match.group(1)) >= clinic.next_bill_no:
        clinic.next_bill_no = int(match.group(1)) + 1
        lock.save_record(clinic)
    return True


def _is_number_taken(clinic: Clinic, number: str) -> bool:
    return Bill.objects.filter(clinic=clinic, number=number).exists()
