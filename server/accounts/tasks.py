from celery import shared_task
from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from accounts.mail import DELIVERY_TIMEOUT
from accounts.models import DeviceSession, PasswordReset


@shared_task
def delete_expired_credentials() -> None:
    now = timezone.now()
    DeviceSession.objects.filter(refreshed_at__lt=now - RefreshToken.lifetime).delete()
    PasswordReset.objects.filter(expires_at__lt=now - DELIVERY_TIMEOUT).delete()
