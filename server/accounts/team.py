"""Writes to a clinic's members and invitations."""

from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.db import IntegrityError, transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework import status

from accounts.codes import INVITATION_LIFETIME, consume_code, verify_code
from accounts.mail import send_invitation_mail
from accounts.models import Invitation, Member, Role
from accounts.sessions import SessionTokens, end_sessions, start_session
from clinics.locking import lock_clinic
from clinics.models import Clinic
from common.error_codes import ErrorCode
from common.errors import ApiError
from outbox.services import enqueue_job


def create_clinic(name: str) -> Clinic:
    return Clinic.objects.create(name=name, version=1, change_version=1)


def create_member(clinic_id: UUID, *, name: str, email: str, role: str, password: str) -> Member:
    # Hashing is slow by design, so it happens before the clinic is locked.
    member = Member(
        clinic_id=clinic_id, name=name, email=email, role=role, password=make_password(password)
    )
    try:
        with lock_clinic(clinic_id) as lock:
            lock.save_record(member)
    except IntegrityError as error:
        raise _create_email_taken_error() from error
    return member


def update_member(
    clinic_id: UUID, member_id: UUID, *, role: str | None = None, active: bool | None = None
) -> Member:
    """Change the fields that are not None. Deactivation ends the member's sessions."""
    with lock_clinic(clinic_id) as lock:
        member = get_object_or_404(lock.clinic.members, id=member_id)
        member.role = member.role if role is None else role
        member.active = member.active if active is None else active
        member.updated_at = timezone.now()
        member.version = lock.allocate_version()
        member.save(update_fields=["role", "active", "updated_at", "version"])
        if not lock.clinic.members.filter(role=Role.ADMIN, active=True).exists():
            raise ApiError(
                ErrorCode.LAST_ADMIN,
                "A clinic must keep one active admin.",
                status_code=status.HTTP_409_CONFLICT,
            )
        if not member.active:
            end_sessions(member)
    return member


@transaction.atomic
def invite_member(clinic_id: UUID, *, name: str, email: str, role: str) -> Invitation:
    """Mail an invitation. It replaces the clinic's pending one for `email`, and that one's code."""
    if Member.objects.filter(email=email).exists():
        raise _create_email_taken_error()
    now = timezone.now()
    invitation, _ = Invitation.objects.update_or_create(
        clinic_id=clinic_id,
        email=email,
        defaults={
            "name": name,
            "role": role,
            "code_hash": "",
            "failed_attempt_count": 0,
            "created_at": now,
            "expires_at": now + INVITATION_LIFETIME,
        },
    )
    enqueue_job(send_invitation_mail, str(invitation.id))
    return invitation


def resend_invitation(invitation: Invitation) -> Invitation:
    return invite_member(
        invitation.clinic_id, name=invitation.name, email=invitation.email, role=invitation.role
    )


def accept_invitation(email: str, code: str, password: str) -> SessionTokens:
    invitation = verify_code(Invitation.objects.filter(email=email), code)
    with transaction.atomic():
        consume_code(invitation)
        member = create_member(
            invitation.clinic_id,
            name=invitation.name,
            email=email,
            role=invitation.role,
            password=password,
        )
        # An email belongs to one clinic, so the other clinics' invitations end here.
        Invitation.objects.filter(email=email).delete()
        return start_session(member)


def _create_email_taken_error() -> ApiError:
    return ApiError(
        ErrorCode.EMAIL_TAKEN,
        "email already belongs to a member.",
        field="email",
        status_code=status.HTTP_409_CONFLICT,
    )
