"""The workbook of the farmers, visits, bills and payments that a member sees."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import QuerySet
from django.db.models.functions import Length

from accounts.models import Member
from billing.models import Bill, BillLine, BillStatus, Payment
from catalog.models import Variant
from farmers.selectors import build_visibility_filter, select_visible_farmers
from spreadsheets.importing.rows import format_value
from spreadsheets.labels import get_label
from spreadsheets.writing.workbooks import (
    AMOUNT_FORMAT,
    DATE_FORMAT,
    TIME_FORMAT,
    CellValue,
    OutputColumn,
    OutputSheet,
    write_workbook,
)
from visits.models import PrescriptionLine, Visit

Rows = Iterator[Sequence[CellValue]]

FARMER_LOOKUPS = ("farmer__name", "farmer__plot_name", "farmer__village")
FARMER_REFERENCE_COLUMNS = (
    OutputColumn("farmer", width=28),
    *map(OutputColumn, ("plotName", "village")),
)
FARMER_COLUMNS = (
    OutputColumn("name", width=28),
    *map(OutputColumn, ("plotName", "phone", "village", "crop", "areaAcres", "treeCount")),
    OutputColumn("consultantEmail", width=28),
    *map(OutputColumn, ("language", "status")),
    OutputColumn("notes", width=50),
)
VISIT_COLUMNS = (
    OutputColumn("date", DATE_FORMAT, width=12),
    OutputColumn("time", TIME_FORMAT, width=8),
    *FARMER_REFERENCE_COLUMNS,
    *map(OutputColumn, ("consultant", "visitType", "status")),
    OutputColumn("observations", width=50),
    OutputColumn("schedule", width=70),
)
BILL_COLUMNS = (
    OutputColumn("billNumber"),
    *(OutputColumn(key, DATE_FORMAT, width=12) for key in ("date", "dueDate")),
    *FARMER_REFERENCE_COLUMNS,
    OutputColumn("status"),
    *(
        OutputColumn(key, AMOUNT_FORMAT, width=16)
        for key in ("subtotal", "discount", "total", "paidAmount", "balance")
    ),
    OutputColumn("lines", width=50),
)
PAYMENT_COLUMNS = (
    OutputColumn("date", DATE_FORMAT, width=12),
    OutputColumn("billNumber"),
    *FARMER_REFERENCE_COLUMNS,
    OutputColumn("amount", AMOUNT_FORMAT, width=16),
    *map(OutputColumn, ("method", "reference", "recordedBy")),
)


@dataclass(frozen=True)
class ExportRequest:
    member: Member
    # Both dates are inclusive, and are dates in `time_zone`.
    start_date: date
    end_date: date
    time_zone: ZoneInfo
    language: str

    def get_label(self, key: str | None) -> str:
        return get_label(key, self.language) if key else ""


def write_export(request: ExportRequest) -> bytes:
    sheets = [
        OutputSheet("farmers", FARMER_COLUMNS, _list_farmer_rows(request)),
        OutputSheet("visits", VISIT_COLUMNS, _list_visit_rows(request)),
        OutputSheet("bills", BILL_COLUMNS, _list_bill_rows(request)),
        OutputSheet("payments", PAYMENT_COLUMNS, _list_payment_rows(request)),
    ]
    return write_workbook(sheets, request.language)


def _list_farmer_rows(request: ExportRequest) -> Rows:
    """A farmer has no date, so the range does not apply."""
    farmers = select_visible_farmers(request.member).select_related("created_by")
    for farmer in farmers.order_by("name", "plot_name", "id"):
        yield (
            *(farmer.name, farmer.plot_name, farmer.phone, farmer.village, farmer.crop),
            *(farmer.area_acres, farmer.tree_count, farmer.created_by.email),
            request.get_label(farmer.language),
            request.get_label("archived" if farmer.archived else "active"),
            farmer.notes,
        )


def _list_visit_rows(request: ExportRequest) -> Rows:
    day_after_end = request.end_date + timedelta(days=1)
    visits = Visit.objects.filter(
        build_visibility_filter(request.member),
        scheduled_at__gte=datetime.combine(request.start_date, time.min, request.time_zone),
        scheduled_at__lt=datetime.combine(day_after_end, time.min, request.time_zone),
    )
    schedules = _describe_prescriptions(request, visits)
    lookups = ("id", "scheduled_at", "visit_type", "status", "observations", "instructions")
    for visit in visits.order_by("scheduled_at", "id").values(
        *lookups, *FARMER_LOOKUPS, "member__name"
    ):
        local_time = visit["scheduled_at"].astimezone(request.time_zone)
        instructions = [
            (date.fromisoformat(each["scheduledDate"]), each["text"])
            for each in visit["instructions"]
        ]
        entries = sorted(schedules.pop(visit["id"], []) + instructions, key=lambda each: each[0])
        yield (
            local_time.date(),
            time(local_time.hour, local_time.minute),
            *(visit[lookup] for lookup in (*FARMER_LOOKUPS, "member__name")),
            request.get_label(visit["visit_type"]),
            request.get_label(visit["status"]),
            visit["observations"],
            "\n".join(f"{entry_date:%d/%m/%Y}: {text}" for entry_date, text in entries),
        )


def _describe_prescriptions(
    request: ExportRequest, visits: QuerySet[Visit]
) -> dict[UUID, list[tuple[date, str]]]:
    variants = Variant.objects.filter(clinic_id=request.member.clinic_id).values_list(
        "id", "sub_product__product__name", "sub_product__name", "label"
    )
    # An omitted level repeats the product's name, which dict.fromkeys drops.
    names = {variant_id: " ".join(dict.fromkeys(levels)) for variant_id, *levels in variants}

    entries = defaultdict(list)
    lines = PrescriptionLine.objects.filter(visit__in=visits).order_by("position")
    lookups = ("visit_id", "variant_id", "scheduled_date", "dose", "unit", "dose_basis")
    for line in lines.values(*lookups, "method", "note").iterator():
        basis = f"/{line['dose_basis']}" if line["dose_basis"] else ""
        parts = (
            names.get(line["variant_id"]),
            f"{format_value(line['dose'])} {line['unit']}{basis}",
            request.get_label(line["method"]),
            line["note"],
        )
        entries[line["visit_id"]].append((line["scheduled_date"], ", ".join(filter(None, parts))))
    return entries


def _list_bill_rows(request: ExportRequest) -> Rows:
    bills = Bill.objects.filter(
        build_visibility_filter(request.member),
        issue_date__range=(request.start_date, request.end_date),
    )
    descriptions = defaultdict(list)
    lines = BillLine.objects.filter(bill__in=bills).order_by("position")
    for bill_id, description, qty, rate in lines.values_list("bill", "description", "qty", "rate"):
        descriptions[bill_id].append(f"{description}: {format_value(qty)} x {rate}")

    # By length first, so that B-9 precedes B-10.
    ordered_bills = bills.order_by("issue_date", Length("number"), "number")
    for bill in ordered_bills.select_related("farmer").iterator():
        is_cancelled = bill.status == BillStatus.CANCELLED
        amounts = (bill.subtotal, bill.subtotal - bill.total, bill.total, bill.paid_amount)
        yield (
            *(bill.number, bill.issue_date, bill.due_date),
            *(bill.farmer.name, bill.farmer.plot_name, bill.farmer.village),
            request.get_label(bill.status),
            # A cancelled bill has no amounts, so that a column's sum matches Reports.
            *(None if is_cancelled else amount for amount in amounts),
            None if is_cancelled else bill.total - bill.paid_amount,
            "\n".join(descriptions[bill.id]),
        )


def _list_payment_rows(request: ExportRequest) -> Rows:
    payments = Payment.objects.filter(
        build_visibility_filter(request.member),
        paid_on__range=(request.start_date, request.end_date),
    ).order_by("paid_on", "version")
    lookups = ("paid_on", "bill__number", *FARMER_LOOKUPS, "amount")
    for *values, method, reference, member_name in payments.values_list(
        *lookups, "method", "reference", "recorded_by__name"
    ):
        yield (*values, request.get_label(method), reference, member_name)
