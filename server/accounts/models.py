import uuid

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

from clinics.models import Clinic
from common.models import MAX_NAME_LENGTH, SyncedModel


class Role(models.TextChoices):
    ADMIN = "admin"
    CONSULTANT = "consultant"


class Member(SyncedModel, AbstractBaseUser):
    clinic = models.ForeignKey(Clinic, on_delete=models.PROTECT, related_name="members")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    email = models.EmailField(unique=True)
    role = models.CharField(max_length=16, choices=Role.choices)
    active = models.BooleanField(default=True)
    # Not synced: write it with QuerySet.update(), without the clinic lock or a new version.
    last_sync_at = models.DateTimeField(null=True, blank=True)

    objects = BaseUserManager["Member"]()

    USERNAME_FIELD = "email"

    class Meta:
        indexes = [models.Index(fields=["clinic", "version"], name="member_clinic_version")]
        constraints = [
            models.CheckConstraint(
                name="member_email_is_lowercase", condition=models.Q(email=Lower("email"))
            ),
            models.CheckConstraint(
                name="member_role_is_known", condition=models.Q(role__in=Role.values)
            ),
        ]

    @property
    def is_admin(self) -> bool:
        return self.role == Role.ADMIN


class DeviceSession(models.Model):
    """One sign-in on one phone. Deleting the row revokes every token that names it."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    member = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="sessions")
    refreshed_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return str(self.id)


class OneTimeCode(models.Model):
    """A mailed six-digit code. `code_hash` is empty until the mail job generates the code."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    code_hash = models.CharField(max_length=64, blank=True, default="")
    created_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField()
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        abstract = True


class Invitation(OneTimeCode):
    """An offer to join a clinic. Accepting it creates the Member and deletes this row."""

    clinic = models.ForeignKey(Clinic, on_delete=models.CASCADE, related_name="invitations")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    email = models.EmailField()
    role = models.CharField(max_length=16, choices=Role.choices)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="invitation_email_clinic", fields=["email", "clinic"])
        ]

    def __str__(self) -> str:
        return str(self.id)


class PasswordReset(OneTimeCode):
    """A request for a new password. Only the member's latest request is redeemable."""

    member = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="password_resets")

    def __str__(self) -> str:
        return str(self.id)
