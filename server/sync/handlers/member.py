from accounts.models import Member
from accounts.serializers import MemberSerializer
from sync.handlers.base import EntityHandler


class MemberHandler(EntityHandler[Member]):
    """Pull-only: the Team endpoints write members."""

    model = Member
    serializer_class = MemberSerializer
    is_writable = False
