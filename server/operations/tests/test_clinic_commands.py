from uuid import uuid4

import pytest
from django.core.management import CommandError, call_command

from accounts.models import Invitation, Role
from accounts.tests.factories import MemberFactory
from clinics.models import Clinic
from outbox.runner import run_due_jobs

pytestmark = pytest.mark.django_db

ADMIN_OPTIONS = {"admin_name": "Asha Patil", "admin_email": "Asha@example.com"}


def create_clinic(**options):
    call_command("create_clinic", **{"name": "Sahyadri Agro", **ADMIN_OPTIONS, **options})


def test_create_clinic_invites_the_first_admin(mailoutbox):
    create_clinic()
    run_due_jobs()

    invitation = Invitation.objects.get()
    assert (invitation.clinic.name, invitation.role) == ("Sahyadri Agro", Role.ADMIN)
    assert mailoutbox[0].to == ["asha@example.com"]


@pytest.mark.parametrize(
    ("options", "expected_message"),
    [
        ({"name": " "}, "--name must have 1 to 200 characters"),
        ({"admin_name": ""}, "--admin-name: This field may not be blank"),
        ({"admin_email": "asha"}, "--admin-email: Enter a valid email address"),
        ({"admin_email": "taken@example.com"}, "--admin-email: email already belongs to a member"),
    ],
)
def test_create_clinic_creates_nothing_from_invalid_options(options, expected_message):
    existing_clinic = MemberFactory(email="taken@example.com").clinic

    with pytest.raises(CommandError, match=expected_message):
        create_clinic(**options)

    assert list(Clinic.objects.all()) == [existing_clinic]


def test_invite_admin_invites_to_an_existing_clinic(clinic):
    call_command("invite_admin", clinic_id=clinic.id, **ADMIN_OPTIONS)

    assert clinic.invitations.get().role == Role.ADMIN


def test_invite_admin_refuses_an_unknown_clinic():
    with pytest.raises(CommandError, match="no clinic has the id"):
        call_command("invite_admin", clinic_id=uuid4(), **ADMIN_OPTIONS)


def test_list_clinics_prints_the_id_next_bill_number_and_name(clinic, capsys):
    call_command("list_clinics")

    assert capsys.readouterr().out == f"{clinic.id}\t1\t{clinic.name}\n"
