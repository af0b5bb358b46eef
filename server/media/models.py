from django.db import models
from django.db.models import Q
from django.utils import timezone

from clinics.models import Clinic
from visits.models import Visit


class MediaPurpose(models.TextChoices):
    PHOTO = "photo"
    LOGO = "logo"


class MediaFile(models.Model):
    """A visit's photo or a clinic's logo. Its key is the id that the phone gave it."""

    key = models.UUIDField(primary_key=True)
    clinic = models.ForeignKey(Clinic, on_delete=models.PROTECT, related_name="+")
    purpose = models.CharField(max_length=16, choices=MediaPurpose.choices)
    visit = models.ForeignKey(
        Visit, on_delete=models.PROTECT, related_name="photos", null=True, blank=True
    )
    content_type = models.CharField(max_length=32)
    # Names in Django's file storage.
    image_name = models.CharField(max_length=255)
    thumbnail_name = models.CharField(max_length=255)
    created_at = models.DateTimeField(default=timezone.now)
    # The row outlives its files, so that a delayed upload does not bring the image back.
    is_deleted = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="media_only_photo_has_visit",
                condition=Q(purpose=MediaPurpose.PHOTO, visit__isnull=False)
                | Q(purpose=MediaPurpose.LOGO, visit__isnull=True),
            )
        ]

    def __str__(self) -> str:
        return str(self.key)
