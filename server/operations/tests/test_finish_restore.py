from uuid import uuid4

import pytest
from django.core.management import CommandError, call_command

from clinics.models import Clinic
from clinics.tests.factories import ClinicFactory

pytestmark = pytest.mark.django_db


def get_next_bill_no(clinic):
    return Clinic.objects.get(id=clinic.id).next_bill_no


def test_the_sync_epoch_is_replaced(clinic):
    call_command("finish_restore")

    assert Clinic.objects.get().sync_epoch != clinic.sync_epoch


def test_the_clinic_is_marked_as_restored(clinic):
    call_command("finish_restore")

    assert Clinic.objects.get().restored_at is not None


def test_a_named_clinic_takes_its_number_and_the_others_skip():
    named_clinic, other_clinic = ClinicFactory.create_batch(2, next_bill_no=7)

    call_command("finish_restore", f"--next-bill-no={named_clinic.id}=12", "--skip-bill-numbers=50")

    assert (get_next_bill_no(named_clinic), get_next_bill_no(other_clinic)) == (12, 57)


def test_a_bill_number_is_never_lowered():
    clinic = ClinicFactory(next_bill_no=7)

    call_command("finish_restore", f"--next-bill-no={clinic.id}=3")

    assert get_next_bill_no(clinic) == 7


def test_a_malformed_next_bill_no_is_refused():
    with pytest.raises(CommandError, match="expected CLINIC_ID=NUMBER"):
        call_command("finish_restore", "--next-bill-no=412")


def test_an_unknown_clinic_is_refused():
    with pytest.raises(CommandError, match="no clinic has the id"):
        call_command("finish_restore", f"--next-bill-no={uuid4()}=3")


def test_a_number_past_16_characters_changes_no_clinic():
    clinics = [ClinicFactory(), ClinicFactory(bill_prefix="SAHYADRI/2026/")]

    with pytest.raises(CommandError, match="limit of 16 characters"):
        call_command("finish_restore", "--skip-bill-numbers=100")

    assert [get_next_bill_no(clinic) for clinic in clinics] == [1, 1]
