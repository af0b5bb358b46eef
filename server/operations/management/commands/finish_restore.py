from argparse import ArgumentParser, ArgumentTypeError
from uuid import UUID, uuid4

from django.core.management import BaseCommand, CommandError, call_command
from django.db import transaction
from django.utils import timezone

from billing.numbering import format_next_bill_number
from clinics.locking import lock_clinic
from clinics.models import Clinic
from common.errors import ApiError
from common.fields import MAX_COUNT


def parse_next_bill_no(argument: str) -> tuple[UUID, int]:
    clinic_id, _, number = argument.partition("=")
    try:
        return UUID(clinic_id), int(number)
    except ValueError as error:
        raise ArgumentTypeError(f"expected CLINIC_ID=NUMBER, got {argument!r}") from error


class Command(BaseCommand):
    help = (
        "Run after restoring a backup, before starting the API. Makes every phone pull from the "
        "start, and raises bill numbers past those that were issued after the backup."
    )

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument(
            "--next-bill-no",
            action="append",
            default=[],
            type=parse_next_bill_no,
            metavar="CLINIC_ID=NUMBER",
            help="The next bill number of one clinic. Repeatable. A lower number is ignored.",
        )
        parser.add_argument(
            "--skip-bill-numbers",
            default=0,
            type=int,
            metavar="COUNT",
            help="How many numbers to skip in each clinic that --next-bill-no does not name.",
        )

    @transaction.atomic
    def handle(
        self, *, next_bill_no: list[tuple[UUID, int]], skip_bill_numbers: int, **options: object
    ) -> None:
        numbers_by_clinic = dict(next_bill_no)
        clinic_ids = set(Clinic.objects.values_list("id", flat=True))
        if unknown_ids := numbers_by_clinic.keys() - clinic_ids:
            raise CommandError(f"--next-bill-no: no clinic has the id {unknown_ids.pop()}.")

        for clinic_id in clinic_ids:
            with lock_clinic(clinic_id) as lock:
                clinic = lock.clinic
                number = numbers_by_clinic.get(clinic_id, clinic.next_bill_no + skip_bill_numbers)
                _raise_next_bill_no(clinic, number)
                clinic.sync_epoch = uuid4()
                clinic.restored_at = timezone.now()
                lock.save_record(clinic)
        call_command("list_clinics", stdout=self.stdout)


def _raise_next_bill_no(clinic: Clinic, number: int) -> None:
    if number <= clinic.next_bill_no:
        return
    if number > MAX_COUNT:
        raise CommandError(f"Clinic {clinic.id}: nextBillNo exceeds the limit of {MAX_COUNT}.")
    clinic.next_bill_no = number
    try:
        format_next_bill_number(clinic)
    except ApiError as error:
        raise CommandError(f"Clinic {clinic.id}: {error.message}") from error
