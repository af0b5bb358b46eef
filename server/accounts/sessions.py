"""Device sessions and the tokens that name them."""

from dataclasses import dataclass
from functools import partial

from django.contrib.auth import authenticate
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework import status
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import RefreshToken, Token

from accounts.models import DeviceSession, Member
from clinics.notifications import notify_sessions_ended
from common.error_codes import ErrorCode
from common.errors import ApiError

SESSION_ID_CLAIM = "sid"


@dataclass(frozen=True)
class SessionTokens:
    access_token: str
    refresh_token: str
    member: Member


def filter_valid_sessions() -> QuerySet[DeviceSession]:
    return DeviceSession.objects.filter(member__active=True)


def find_session(token_class: type[Token], encoded_token: str) -> DeviceSession | None:
    """Return the token's session, or None if the token, the session or the member is not valid."""
    try:
        # simplejwt annotates this parameter as Token, but it takes the encoded string.
        token = token_class(encoded_token)  # type: ignore[arg-type]
    except TokenError:
        return None
    sessions = filter_valid_sessions().select_related("member")
    return sessions.filter(id=token.get(SESSION_ID_CLAIM)).first()


def start_session(member: Member) -> SessionTokens:
    return _create_tokens(DeviceSession.objects.create(member=member))


def log_in(email: str, password: str) -> SessionTokens:
    member = authenticate(email=email, password=password)
    if member is None or not member.active:
        raise ApiError(
            ErrorCode.INVALID_CREDENTIALS,
            "Wrong email or password",
            status_code=status.HTTP_401_UNAUTHORIZED,
        )
    return start_session(member)


def refresh_session(refresh_token: str) -> SessionTokens:
    """Issue new tokens. `refresh_token` stays valid, so a lost reply does not end the session."""
    session = find_session(RefreshToken, refresh_token)
    if session is None:
        raise ApiError(
            ErrorCode.NOT_AUTHENTICATED,
            "refreshToken is invalid, expired or revoked.",
            status_code=status.HTTP_401_UNAUTHORIZED,
        )
    DeviceSession.objects.filter(id=session.id).update(refreshed_at=timezone.now())
    return _create_tokens(session)


def log_out(refresh_token: str) -> None:
    if session := find_session(RefreshToken, refresh_token):
        session.delete()
        transaction.on_commit(partial(notify_sessions_ended, session.member.clinic_id))


def end_sessions(member: Member, *, kept_session: DeviceSession | None = None) -> None:
    """Revoke the member's tokens and close their sockets, except those of `kept_session`."""
    member.sessions.exclude(id__in=[kept_session.id] if kept_session else []).delete()
    transaction.on_commit(partial(notify_sessions_ended, member.clinic_id))


def _create_tokens(session: DeviceSession) -> SessionTokens:
    refresh_token = RefreshToken()
    refresh_token[SESSION_ID_CLAIM] = str(session.id)
    return SessionTokens(str(refresh_token.access_token), str(refresh_token), session.member)
