from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import DeviceSession, Member
from accounts.sessions import find_session


class AuthenticatedRequest(Request):
    """The type of `request` in a view that BearerAuthentication protects."""

    user: Member
    auth: DeviceSession


class BearerAuthentication(TokenAuthentication):
    """Reads the session, the role and `active` from the database on every request."""

    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[Member, DeviceSession]:
        session = find_session(AccessToken, key)
        if session is None:
            raise AuthenticationFailed("The access token is invalid, expired or revoked.")
        return session.member, session
