"""Outbox handlers. Each generates its code as it sends, so no table or queue holds one in clear."""

from datetime import timedelta

from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.utils import timezone

from accounts.codes import INVITATION_LIFETIME, PASSWORD_RESET_LIFETIME, generate_code
from accounts.models import Invitation, PasswordReset

# Ends the retries for an address that the SMTP server always refuses.
DELIVERY_TIMEOUT = timedelta(days=7)


def send_invitation_mail(invitation_id: str) -> None:
    invitation = Invitation.objects.filter(
        id=invitation_id, created_at__gt=timezone.now() - DELIVERY_TIMEOUT
    ).first()
    if invitation is None:
        return
    context = {
        "invitation": invitation,
        "code": generate_code(invitation, INVITATION_LIFETIME),
        "lifetime_days": INVITATION_LIFETIME.days,
    }
    body = render_to_string("accounts/invitation.txt", context)
    send_mail("Your invitation to Baagmitra", body, None, [invitation.email])


def send_password_reset_mail(reset_id: str) -> None:
    reset = PasswordReset.objects.filter(
        id=reset_id, created_at__gt=timezone.now() - DELIVERY_TIMEOUT
    ).first()
    if reset is None or reset != reset.member.password_resets.latest("created_at"):
        return
    context = {
        "member": reset.member,
        "code": generate_code(reset, PASSWORD_RESET_LIFETIME),
        "lifetime_minutes": PASSWORD_RESET_LIFETIME // timedelta(minutes=1),
    }
    body = render_to_string("accounts/password_reset.txt", context)
    send_mail("Your Baagmitra password reset code", body, None, [reset.member.email])
