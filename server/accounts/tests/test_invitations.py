from datetime import timedelta

import pytest
from django.utils import timezone

from accounts.codes import MAX_FAILED_ATTEMPTS
from accounts.models import Invitation, Member, Role
from accounts.tests.factories import PASSWORD, MemberFactory, create_wrong_code
from outbox.models import Job
from outbox.runner import run_due_jobs

EMAIL = "kiran@example.com"


def invite(client, **fields):
    return client.post("/team/invitations", {"name": "Kiran Shinde", "email": EMAIL, **fields})


def accept(client, code, email=EMAIL):
    return client.post(
        "/auth/accept-invitation", {"email": email, "code": code, "password": PASSWORD}
    )


@pytest.fixture
def invitation_path(admin_client):
    return f"/team/invitations/{invite(admin_client).json()['id']}"


@pytest.fixture
def code(invitation_path, receive_code):
    return receive_code()


def test_accepting_joins_the_clinic_as_a_consultant(anonymous_client, clinic, code):
    member = accept(anonymous_client, code).json()["member"]

    assert (member["name"], member["role"], member["clinicId"]) == (
        "Kiran Shinde",
        "consultant",
        str(clinic.id),
    )


def test_accepting_grants_the_invited_role(anonymous_client, admin_client, receive_code):
    invite(admin_client, role="admin")

    assert accept(anonymous_client, receive_code()).json()["member"]["role"] == "admin"


def test_the_new_member_takes_the_next_version(anonymous_client, clinic, admin, code):
    accept(anonymous_client, code)

    clinic.refresh_from_db()
    assert Member.objects.get(email=EMAIL).version == clinic.change_version == admin.version + 1


def test_the_email_is_trimmed_and_lowercased(admin_client):
    assert invite(admin_client, email=" Kiran@Example.COM ").json()["email"] == EMAIL


def test_an_invitation_code_is_single_use(anonymous_client, code):
    accept(anonymous_client, code)

    assert accept(anonymous_client, code).json()["code"] == "invalid_code"


def test_an_expired_invitation_is_refused(anonymous_client, code):
    Invitation.objects.update(expires_at=timezone.now())

    assert accept(anonymous_client, code).json()["code"] == "invalid_code"


def test_too_many_failed_attempts_end_the_code(anonymous_client, code):
    for _ in range(MAX_FAILED_ATTEMPTS):
        accept(anonymous_client, create_wrong_code(code))

    assert accept(anonymous_client, code).json()["code"] == "invalid_code"


def test_a_revoked_invitation_is_refused(anonymous_client, admin_client, invitation_path, code):
    admin_client.delete(invitation_path)

    assert accept(anonymous_client, code).json()["code"] == "invalid_code"


def test_an_invitation_revoked_before_delivery_is_not_mailed(
    admin_client, invitation_path, mailoutbox
):
    admin_client.delete(invitation_path)
    run_due_jobs()

    assert mailoutbox == []


def test_resending_ends_the_earlier_code(anonymous_client, admin_client, invitation_path, code):
    admin_client.post(f"{invitation_path}/resend")

    assert accept(anonymous_client, code).json()["code"] == "invalid_code"


def test_resending_renews_an_expired_and_exhausted_invitation(
    anonymous_client, admin_client, invitation_path, code, receive_code
):
    Invitation.objects.update(expires_at=timezone.now(), failed_attempt_count=MAX_FAILED_ATTEMPTS)

    admin_client.post(f"{invitation_path}/resend")

    assert accept(anonymous_client, receive_code()).status_code == 200


def test_inviting_an_address_again_replaces_its_invitation(admin_client, invitation_path):
    invite(admin_client, role="admin")

    assert Invitation.objects.get().role == Role.ADMIN


def test_the_address_of_a_member_of_any_clinic_is_refused(admin_client):
    response = invite(admin_client, email=MemberFactory().email)

    assert (response.status_code, response.json()["code"]) == (409, "email_taken")


def test_an_address_invited_by_two_clinics_joins_only_one(
    anonymous_client, clinic, code, create_client, receive_code
):
    invite(create_client(MemberFactory(role=Role.ADMIN)))
    other_code = receive_code()

    assert accept(anonymous_client, code).json()["member"]["clinicId"] == str(clinic.id)
    assert accept(anonymous_client, other_code).json()["code"] == "invalid_code"


def test_delivery_leaves_only_a_hash_of_the_code(code):
    assert len(Invitation.objects.get().code_hash) == 64
    assert not Job.objects.exists()


def test_delivery_is_abandoned_after_seven_days(invitation_path, mailoutbox):
    Invitation.objects.update(created_at=timezone.now() - timedelta(days=8))

    run_due_jobs()

    assert (mailoutbox, Job.objects.count()) == ([], 0)


def test_names_appear_as_typed_in_the_body_and_in_no_header(admin_client, clinic, mailoutbox):
    clinic.name = "Patil & <Sons>\nBcc: other@example.com"
    clinic.save(update_fields=["name"])

    invite(admin_client, name="किरण 'Shinde'")
    run_due_jobs()

    [mail] = mailoutbox
    assert clinic.name in mail.body
    assert "किरण 'Shinde'" in mail.body
    assert (mail.subject, mail.recipients()) == ("Your invitation to Baagmitra", [EMAIL])
