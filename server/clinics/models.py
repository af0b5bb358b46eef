import uuid
from datetime import timedelta

from django.db import models
from django.utils import timezone

from common.models import MAX_NAME_LENGTH, SyncedModel

RESEND_PERIOD = timedelta(days=90)


class Clinic(SyncedModel):
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    # The API path "/media/<key>".
    logo_url = models.CharField(max_length=64, null=True, blank=True)  # noqa: DJ001
    address = models.TextField(blank=True, default="")
    phone = models.CharField(max_length=32, blank=True, default="")
    primary_color = models.CharField(max_length=7, default="#1B5E3A")
    currency = models.CharField(max_length=3, default="INR")
    bill_prefix = models.CharField(max_length=16, blank=True, default="B-")
    next_bill_no = models.PositiveIntegerField(default=1)
    reminder_template = models.TextField(blank=True, default="")
    reminder_template_marathi = models.TextField(blank=True, default="")
    reminder_template_hindi = models.TextField(blank=True, default="")
    upi_id = models.CharField(max_length=MAX_NAME_LENGTH, blank=True, default="")

    # The highest version that any record of this clinic has taken.
    change_version = models.BigIntegerField(default=0)
    # Part of every pull cursor. The restore procedure replaces it to expire them all.
    sync_epoch = models.UUIDField(default=uuid.uuid4)
    restored_at = models.DateTimeField(null=True, blank=True)

    def __str__(self) -> str:
        return self.name

    @property
    def accepts_resent_records(self) -> bool:
        """Whether phones may still hold records that a database restore has lost."""
        return self.restored_at is not None and timezone.now() - self.restored_at < RESEND_PERIOD


class ClinicRecord(SyncedModel):
    """A synced record that belongs to one clinic. A subclass's Meta extends this one."""

    clinic = models.ForeignKey(Clinic, on_delete=models.PROTECT, related_name="+", db_index=False)

    class Meta:
        abstract = True
        indexes = [models.Index(fields=["clinic", "version"], name="%(class)s_version")]
