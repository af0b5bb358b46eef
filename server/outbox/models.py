from django.db import models
from django.utils import timezone


class Job(models.Model):
    """A function call that must happen after a commit. The row is deleted when it succeeds."""

    handler_path = models.CharField(max_length=200)
    args = models.JSONField(default=list)
    kwargs = models.JSONField(default=dict)
    created_at = models.DateTimeField(default=timezone.now)
    run_after = models.DateTimeField(default=timezone.now, db_index=True)
    attempt_count = models.PositiveIntegerField(default=0)
    # The exception's class name only, since its message may quote an address.
    last_error = models.CharField(max_length=200, blank=True, default="")

    def __str__(self) -> str:
        return f"{self.handler_path} #{self.pk}"
