from django.db import models

from clinics.models import Clinic
from common.fields import AMOUNT_DIGITS


class ImportedRow(models.Model):
    """Recognises a stored row in a later file, even after its record has been edited."""

    clinic = models.ForeignKey(Clinic, on_delete=models.PROTECT, related_name="+", db_index=False)
    # The SHA-256 digest of the row's parsed values.
    fingerprint = models.CharField(max_length=64)
    # The id of a farmer or a variant. The farmer may have been deleted since.
    record_id = models.UUIDField()
    opening_balance = models.DecimalField(
        max_digits=AMOUNT_DIGITS, decimal_places=2, null=True, blank=True
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(name="imported_row_unique", fields=["clinic", "fingerprint"])
        ]

    def __str__(self) -> str:
        return self.fingerprint
