from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from accounts.codes import PASSWORD_RESET_LIFETIME, consume_code, verify_code
from accounts.mail import send_password_reset_mail
from accounts.models import DeviceSession, Member, PasswordReset
from accounts.sessions import SessionTokens, end_sessions, start_session
from common.error_codes import ErrorCode
from common.errors import ApiError
from outbox.services import enqueue_job

# With MAX_FAILED_ATTEMPTS, this bounds the guesses per day without relying on the cache.
MAX_RESETS_PER_DAY = 5


@transaction.atomic
def request_password_reset(email: str) -> None:
    """Mail a reset code if `email` belongs to an active member. The caller cannot tell."""
    member = Member.objects.select_for_update(no_key=True).filter(email=email, active=True).first()
    if member is None:
        return
    now = timezone.now()
    resets_today = member.password_resets.filter(created_at__gt=now - timedelta(days=1))
    if resets_today.count() >= MAX_RESETS_PER_DAY:
        return
    member.password_resets.update(code_hash="")
    reset = PasswordReset.objects.create(member=member, expires_at=now + PASSWORD_RESET_LIFETIME)
    enqueue_job(send_password_reset_mail, str(reset.id))


def reset_password(email: str, code: str, password: str) -> SessionTokens:
    """Set `password`, end every session of the member and start a new one."""
    candidates = PasswordReset.objects.filter(member__email=email, member__active=True)
    reset = verify_code(candidates, code)
    with transaction.atomic():
        _save_password(reset.member, password)
        consume_code(reset)
        end_sessions(reset.member)
        return start_session(reset.member)


def change_password(session: DeviceSession, current_password: str, new_password: str) -> None:
    """Set `new_password`, and end the member's reset codes and sessions other than `session`."""
    member = session.member
    if not member.check_password(current_password):
        raise ApiError(
            ErrorCode.WRONG_PASSWORD, "currentPassword is wrong.", field="currentPassword"
        )
    with transaction.atomic():
        _save_password(member, new_password)
        member.password_resets.all().delete()
        end_sessions(member, kept_session=session)


def _save_password(member: Member, password: str) -> None:
    member.set_password(password)
    member.save(update_fields=["password"])
