import uuid

from django.db import models
from django.utils import timezone

MAX_NAME_LENGTH = 200
MAX_TEXT_LENGTH = 10_000
MAX_LINE_ID_LENGTH = 64
INSERT_BATCH_SIZE = 1000


class SyncedModel(models.Model):
    """A record that phones pull. Write it inside `clinics.locking.lock_clinic`."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # The time of the user's edit, which decides conflicts. It is not the time of the write.
    updated_at = models.DateTimeField(default=timezone.now)
    last_op_id = models.UUIDField(null=True, blank=True)
    # The clinic's change_version at the last write, which orders the pull.
    version = models.BigIntegerField(default=0)

    class Meta:
        abstract = True


class Line(models.Model):
    """A row that travels inside its parent's record."""

    # The phone's id, which is unique only within the parent.
    line_id = models.CharField(max_length=MAX_LINE_ID_LENGTH)
    position = models.PositiveSmallIntegerField()

    class Meta:
        abstract = True
