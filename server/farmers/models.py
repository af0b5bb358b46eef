from django.db import models
from django.db.models import F, Q

from accounts.models import Member
from clinics.models import ClinicRecord
from common.fields import AMOUNT_DIGITS, QUANTITY_DIGITS
from common.models import MAX_NAME_LENGTH


class Language(models.TextChoices):
    ENGLISH = "en"
    MARATHI = "mr"
    HINDI = "hi"


class AnchorType(models.TextChoices):
    DEFOLIATION = "defoliation"
    PRUNING = "pruning"


class CycleStatus(models.TextChoices):
    PLANNED = "planned"
    ACTIVE = "active"
    CLOSED = "closed"


class ConsultancyStatus(models.TextChoices):
    DRAFT = "draft"
    ACTIVE = "active"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


class Farmer(ClinicRecord):
    created_by = models.ForeignKey(Member, on_delete=models.PROTECT, related_name="+")
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    phone = models.CharField(max_length=10, blank=True, default="")
    village = models.CharField(max_length=MAX_NAME_LENGTH, blank=True, default="")
    crop = models.CharField(max_length=MAX_NAME_LENGTH, blank=True, default="")
    area_acres = models.DecimalField(
        max_digits=QUANTITY_DIGITS, decimal_places=3, null=True, blank=True
    )
    tree_count = models.PositiveIntegerField(null=True, blank=True)
    notes = models.TextField(blank=True, default="")
    archived = models.BooleanField(default=False)
    language = models.CharField(max_length=2, choices=Language.choices, null=True, blank=True)  # noqa: DJ001
    plot_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True, default="")
    # Not a foreign key: the group outlives the plot whose id it took.
    plot_group_id = models.UUIDField(null=True, blank=True)
    last_reminded_at = models.DateTimeField(null=True, blank=True)

    class Meta(ClinicRecord.Meta):
        constraints = [
            models.CheckConstraint(
                name="farmer_phone_has_ten_digits", condition=Q(phone__regex=r"^([0-9]{10})?$")
            ),
            models.CheckConstraint(name="farmer_area_not_negative", condition=Q(area_acres__gte=0)),
        ]


class FarmerRecord(ClinicRecord):
    """A synced record that is visible to exactly the members who see its farmer."""

    farmer = models.ForeignKey(Farmer, on_delete=models.CASCADE, related_name="+")

    class Meta(ClinicRecord.Meta):
        abstract = True


class FarmerShare(FarmerRecord):
    """Two offline phones can each share the same pair, so a pair may have several rows."""

    member = models.ForeignKey(Member, on_delete=models.PROTECT, related_name="+")


class SeasonCycle(FarmerRecord):
    label = models.CharField(max_length=MAX_NAME_LENGTH)
    crop = models.CharField(max_length=MAX_NAME_LENGTH, blank=True, default="")
    anchor_type = models.CharField(
        max_length=16, choices=AnchorType.choices, default=AnchorType.DEFOLIATION
    )
    defoliation_date = models.DateField()
    expected_harvest_date = models.DateField(null=True, blank=True)
    status = models.CharField(
        max_length=16, choices=CycleStatus.choices, default=CycleStatus.PLANNED
    )

    class Meta(FarmerRecord.Meta):
        constraints = [
            models.UniqueConstraint(
                name="one_active_cycle_per_farmer",
                fields=["farmer"],
                condition=Q(status=CycleStatus.ACTIVE),
            )
        ]


class Consultancy(FarmerRecord):
    cycle = models.ForeignKey(
        SeasonCycle, on_delete=models.RESTRICT, related_name="+", null=True, blank=True
    )
    created_by = models.ForeignKey(Member, on_delete=models.PROTECT, related_name="+")
    start_date = models.DateField()
    end_date = models.DateField()
    fee = models.DecimalField(max_digits=AMOUNT_DIGITS, decimal_places=2)
    visits_included = models.PositiveIntegerField(null=True, blank=True)
    status = models.CharField(
        max_length=16, choices=ConsultancyStatus.choices, default=ConsultancyStatus.DRAFT
    )
    notes = models.TextField(blank=True, default="")

    class Meta(FarmerRecord.Meta):
        constraints = [
            models.CheckConstraint(
                name="consultancy_ends_after_start", condition=Q(end_date__gte=F("start_date"))
            ),
            models.CheckConstraint(name="consultancy_fee_not_negative", condition=Q(fee__gte=0)),
        ]


class FarmerActivity(models.Model):
    """The clinic's change version when a member last changed anything under a farmer."""

    farmer = models.ForeignKey(Farmer, on_delete=models.CASCADE, related_name="+", db_index=False)
    member = models.ForeignKey(Member, on_delete=models.PROTECT, related_name="+", db_index=False)
    version = models.BigIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="activity_farmer_member", fields=["farmer", "member"])
        ]

    def __str__(self) -> str:
        return f"{self.farmer_id} {self.member_id}"
