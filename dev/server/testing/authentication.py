from datetime import datetime
from uuid import UUID

from rest_framework.exceptions import AuthenticationFailed

from accounts.authentication import BearerAuthentication
from accounts.models import DeviceSession, Member

expiry_by_member_id: dict[UUID, datetime] = {}


class ExpirableAuthentication(BearerAuthentication):
    """Refuses a session that has not been refreshed since a test expired its member's tokens."""

    def authenticate_credentials(self, key: str) -> tuple[Member, DeviceSession]:
        member, session = super().authenticate_credentials(key)
        expiry = expiry_by_member_id.get(member.id)
        if expiry is not None and session.refreshed_at < expiry:
            raise AuthenticationFailed("The access token has expired.")
        return member, session
