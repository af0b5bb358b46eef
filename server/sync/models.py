from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from accounts.models import Member
from clinics.models import Clinic

MAX_ENTITY_NAME_LENGTH = 64


class OpType(models.TextChoices):
    UPSERT = "upsert"
    DELETE = "delete"


class OpStatus(models.TextChoices):
    ACCEPTED = "accepted"
    CONFLICT = "conflict"
    REJECTED = "rejected"


class LogKind(models.TextChoices):
    LOSING_VERSION = "losing_version"
    REJECTED = "rejected"
    REMOVED_PAYMENT = "removed_payment"


class RecordReference(models.Model):
    """A row about a synced record, which may no longer exist."""

    clinic = models.ForeignKey(Clinic, on_delete=models.PROTECT, related_name="+", db_index=False)
    entity = models.CharField(max_length=MAX_ENTITY_NAME_LENGTH)
    entity_id = models.UUIDField()

    class Meta:
        abstract = True

    def __str__(self) -> str:
        return f"{self.entity} {self.entity_id}"


class ProcessedOp(RecordReference):
    """The outcome of an op, which every replay of its id receives."""

    op_id = models.UUIDField()
    member = models.ForeignKey(Member, on_delete=models.PROTECT, related_name="+", db_index=False)
    status = models.CharField(max_length=16, choices=OpStatus.choices)
    error = models.JSONField(null=True, blank=True)
    # The version that a later op has seen if it names this op as its base: `op_id` if this op
    # became the record's last_op_id, otherwise the version that this op was based on.
    resulting_op_id = models.UUIDField(null=True, blank=True)

    class Meta:
        constraints = [models.UniqueConstraint(name="op_applied_once", fields=["clinic", "op_id"])]


class Removal(RecordReference):
    """Tells phones to drop a record, because it is deleted or their member no longer sees it."""

    version = models.BigIntegerField()
    is_tombstone = models.BooleanField()
    # The record's scope: a farmer, the owner of a private record, or neither for the clinic.
    farmer_id = models.UUIDField(null=True, blank=True)
    owner_id = models.UUIDField(null=True, blank=True)
    # The members who saw the record through its farmer until this version.
    member_ids = ArrayField(models.UUIDField(), default=list)

    class Meta:
        indexes = [models.Index(fields=["clinic", "version"], name="removal_version")]
        constraints = [
            models.UniqueConstraint(
                name="one_tombstone_per_record",
                fields=["entity_id", "entity", "clinic"],
                condition=Q(is_tombstone=True),
            )
        ]


class LogEntry(RecordReference):
    """A version of a record that the server did not keep."""

    kind = models.CharField(max_length=16, choices=LogKind.choices)
    op_id = models.UUIDField(null=True, blank=True)
    op_type = models.CharField(max_length=16, choices=OpType.choices)
    # Who wrote the losing version or removed the payment. Null if the server wrote it.
    member = models.ForeignKey(
        Member, on_delete=models.PROTECT, related_name="+", null=True, blank=True, db_index=False
    )
    edited_at = models.DateTimeField()
    logged_at = models.DateTimeField(default=timezone.now)
    error = models.JSONField(null=True, blank=True)

    losing_version = models.JSONField()
    # True if losing_version is the member's own payload, which they may always read.
    is_payload = models.BooleanField()
    farmer_id = models.UUIDField(null=True, blank=True)
    owner_id = models.UUIDField(null=True, blank=True)

    winning_record = models.JSONField(null=True, blank=True)
    # Differs from farmer_id if the winning edit moved the record.
    winning_farmer_id = models.UUIDField(null=True, blank=True)

    class Meta:
        indexes = [models.Index(fields=["clinic", "id"], name="log_entry_clinic")]
