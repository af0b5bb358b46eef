from django.utils import timezone

from accounts.models import Member


def record_sync_time(member: Member) -> None:
    Member.objects.filter(id=member.id).update(last_sync_at=timezone.now())
