from django.db import models
from django.db.models import Q

from accounts.models import Member
from catalog.models import Variant
from clinics.models import ClinicRecord
from common.fields import QUANTITY_DIGITS
from common.models import MAX_NAME_LENGTH, Line
from farmers.models import AnchorType, Consultancy, FarmerRecord, SeasonCycle


class VisitStatus(models.TextChoices):
    PLANNED = "planned"
    DONE = "done"
    CANCELLED = "cancelled"


class VisitType(models.TextChoices):
    FIELD = "field"
    CALL = "call"


class DoseUnit(models.TextChoices):
    MILLILITRE = "ml"
    GRAM = "g"
    KILOGRAM = "kg"
    LITRE = "L"
    PER_ACRE = "per acre"
    PPM = "ppm"


class DoseBasis(models.TextChoices):
    ONE_LITRE = "1L"
    PUMP = "15L"
    HUNDRED_LITRES = "100L"
    BARREL = "200L"
    ACRE = "acre"
    TREE = "tree"


class ApplicationMethod(models.TextChoices):
    SPRAY = "spray"
    DRENCH = "drench"
    DRIP = "drip"
    SOIL = "soil"
    OTHER = "other"


UNITS_WITHOUT_BASIS = [DoseUnit.PER_ACRE, DoseUnit.PPM]


class Visit(FarmerRecord):
    consultancy = models.ForeignKey(
        Consultancy, on_delete=models.RESTRICT, related_name="+", null=True, blank=True
    )
    cycle = models.ForeignKey(
        SeasonCycle, on_delete=models.RESTRICT, related_name="+", null=True, blank=True
    )
    member = models.ForeignKey(Member, on_delete=models.PROTECT, related_name="+")
    scheduled_at = models.DateTimeField()
    status = models.CharField(
        max_length=16, choices=VisitStatus.choices, default=VisitStatus.PLANNED
    )
    visit_type = models.CharField(max_length=16, choices=VisitType.choices, default=VisitType.FIELD)
    observations = models.TextField(blank=True, default="")
    instructions = models.JSONField(default=list)
    treated_area_acres = models.DecimalField(
        max_digits=QUANTITY_DIGITS, decimal_places=3, null=True, blank=True
    )
    treated_tree_count = models.PositiveIntegerField(null=True, blank=True)
    water_volumes = models.JSONField(default=list)
    pdf_generated_at = models.DateTimeField(null=True, blank=True)
    revised_at = models.DateTimeField(null=True, blank=True)


class PrescriptionLine(Line):
    visit = models.ForeignKey(Visit, on_delete=models.CASCADE, related_name="lines", db_index=False)
    variant = models.ForeignKey(Variant, on_delete=models.PROTECT, related_name="+")
    dose = models.DecimalField(max_digits=QUANTITY_DIGITS, decimal_places=3)
    unit = models.CharField(max_length=16, choices=DoseUnit.choices)
    dose_basis = models.CharField(max_length=16, choices=DoseBasis.choices, null=True, blank=True)  # noqa: DJ001
    method = models.CharField(max_length=16, choices=ApplicationMethod.choices)
    scheduled_date = models.DateField()
    note = models.TextField(blank=True, default="")
    mix_group = models.PositiveIntegerField(null=True, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="prescription_position", fields=["visit", "position"]),
            models.CheckConstraint(name="prescription_dose_positive", condition=Q(dose__gt=0)),
            models.CheckConstraint(
                name="prescription_basis_fits_unit",
                condition=Q(dose_basis__isnull=True) | ~Q(unit__in=UNITS_WITHOUT_BASIS),
            ),
        ]


class ScheduleTemplate(ClinicRecord):
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    crop = models.CharField(max_length=MAX_NAME_LENGTH, blank=True, default="")
    anchor_type = models.CharField(
        max_length=16, choices=AnchorType.choices, default=AnchorType.DEFOLIATION
    )
    # The member whose private template this is. Null for a template of the whole clinic.
    owner = models.ForeignKey(
        Member, on_delete=models.PROTECT, related_name="+", null=True, blank=True
    )
    lines = models.JSONField(default=list)
    instructions = models.JSONField(default=list)
