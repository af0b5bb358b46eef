from collections import defaultdict
from decimal import Decimal
from uuid import UUID

from accounts.models import Member
from billing.models import Bill, BillLine
from billing.services import create_bills
from clinics.locking import ClinicLock
from farmers.models import AnchorType, CycleStatus, Farmer, SeasonCycle
from spreadsheets.importing.base import ImportContext, Importer
from spreadsheets.importing.fields import FARMER_RULES, FARMER_SCHEMA
from spreadsheets.importing.problems import ProblemCode
from spreadsheets.importing.rows import ImportRow, RowStatus, create_match_key
from spreadsheets.labels import get_label
from spreadsheets.models import ImportedRow

MatchKey = tuple[str, ...]

# Two rows name the same farmer only when all of these are equal. The plot comes last.
IDENTITY_FIELDS = ("name", "phone", "village", "plotName")
# A difference in one of these suggests a namesake or another plot.
ORCHARD_FIELDS = ("crop", "areaAcres", "treeCount")
ANCHOR_TYPES = {"defoliationDate": AnchorType.DEFOLIATION, "pruningDate": AnchorType.PRUNING}
MODEL_ATTRIBUTES = {
    name: str(FARMER_RULES[name].source) for name in FARMER_SCHEMA.fields if name in FARMER_RULES
}


class FarmerImporter(Importer):
    schema = FARMER_SCHEMA

    def __init__(self, context: ImportContext) -> None:
        super().__init__(context)
        self.new_farmers: list[Farmer] = []
        self.new_cycles: list[SeasonCycle] = []
        self.new_bills: list[tuple[Bill, list[BillLine]]] = []
        self.row_numbers_by_key: dict[MatchKey, int] = {}

        members = Member.objects.filter(clinic_id=self.clinic_id, active=True)
        self.member_ids_by_email = dict(members.values_list("email", "id"))
        bills = Bill.objects.filter(clinic_id=self.clinic_id)
        self.billed_farmer_ids = set(bills.values_list("farmer_id", flat=True).distinct())
        earlier_rows = ImportedRow.objects.filter(clinic_id=self.clinic_id)
        self.imported_balances = set(earlier_rows.values_list("record_id", "opening_balance"))

        farmers = list(Farmer.objects.filter(clinic_id=self.clinic_id).defer("notes"))
        farmer_ids = {farmer.id for farmer in farmers}
        self.stored_fingerprints = {
            fingerprint
            for fingerprint, farmer_id in self.list_earlier_rows()
            if farmer_id in farmer_ids
        }
        self.stored_farmers_by_key: defaultdict[MatchKey, list[Farmer]] = defaultdict(list)
        self.plot_group_ids: dict[MatchKey, UUID] = {}
        for farmer in farmers:
            key = create_match_key(farmer.name, farmer.phone, farmer.village, farmer.plot_name)
            self.stored_farmers_by_key[key].append(farmer)
            self.plot_group_ids.setdefault(key[:-1], farmer.plot_group_id or farmer.id)

    def plan_row(self, row: ImportRow) -> None:
        key = create_match_key(*(row.values.get(name, "") for name in IDENTITY_FIELDS))
        first_row_number = self.row_numbers_by_key.setdefault(key, row.number)
        if first_row_number != row.number:
            row.add_problem(ProblemCode.DUPLICATE_FARMER, "name", first_row_number)
        elif row.fingerprint in self.stored_fingerprints:
            row.status = RowStatus.EXISTING
        elif key in self.stored_farmers_by_key:
            self._plan_stored_farmer(row, self.stored_farmers_by_key[key])
        else:
            self._plan_new_farmer(row, key)

    def check_row(self, row: ImportRow) -> None:
        email = row.values.get("consultantEmail")
        if email is not None and email not in self.member_ids_by_email:
            row.add_problem(ProblemCode.UNKNOWN_CONSULTANT, "consultantEmail")
        if ANCHOR_TYPES.keys() <= row.values.keys():
            row.add_problem(ProblemCode.TWO_SEASON_DATES, "pruningDate")
        self._check_balance_date(row)

    def save_records(self, lock: ClinicLock) -> None:
        lock.create_records(Farmer, self.new_farmers)
        lock.create_records(SeasonCycle, self.new_cycles)
        create_bills(lock, self.new_bills)

    def _plan_new_farmer(self, row: ImportRow, key: MatchKey) -> None:
        self.check_row(row)
        if row.problems:
            return

        email = row.values.get("consultantEmail")
        profile_fields = MODEL_ATTRIBUTES.keys() & row.values.keys()
        farmer = Farmer(
            clinic_id=self.clinic_id,
            created_by_id=self.member_ids_by_email[email] if email else self.context.admin.id,
            **{MODEL_ATTRIBUTES[name]: row.values[name] for name in profile_fields},
        )
        # A name alone is too little to link two plots.
        if farmer.phone or farmer.village:
            group_id = self.plot_group_ids.setdefault(key[:-1], farmer.id)
            farmer.plot_group_id = None if group_id == farmer.id else group_id
        self.new_farmers.append(farmer)
        self._plan_cycle(row, farmer)
        self._plan_bill(row, farmer)
        self.add_imported_row(row, farmer.id)

    def _plan_stored_farmer(self, row: ImportRow, namesakes: list[Farmer]) -> None:
        """An import never edits a farmer. It may give a farmer without bills their first one."""
        farmers = [farmer for farmer in namesakes if not _list_differences(row, farmer)]
        balance = row.values.get("openingBalance")
        if not farmers:
            row.add_problem(
                ProblemCode.DIFFERS_FROM_STORED, _list_differences(row, namesakes[0])[0]
            )
        elif not balance or any((each.id, balance) in self.imported_balances for each in farmers):
            row.status = RowStatus.EXISTING
        elif len(farmers) > 1 or farmers[0].id in self.billed_farmer_ids:
            row.add_problem(ProblemCode.BALANCE_CONFLICT, "openingBalance")
        else:
            self._check_balance_date(row)
            if not row.problems:
                self._plan_balance_only(row, farmers[0])

    def _plan_balance_only(self, row: ImportRow, farmer: Farmer) -> None:
        kept_fields = (*IDENTITY_FIELDS, "openingBalance", "balanceDate")
        row.values = {name: value for name, value in row.values.items() if name in kept_fields}
        row.status = RowStatus.NEW_BALANCE
        self._plan_bill(row, farmer)
        self.add_imported_row(row, farmer.id)

    def _check_balance_date(self, row: ImportRow) -> None:
        today = self.context.today
        if row.values.get("openingBalance") and row.values.get("balanceDate", today) > today:
            row.add_problem(ProblemCode.FUTURE_DATE, "balanceDate")

    def _plan_cycle(self, row: ImportRow, farmer: Farmer) -> None:
        for name in ANCHOR_TYPES.keys() & row.values.keys():
            self.new_cycles.append(
                SeasonCycle(
                    clinic_id=self.clinic_id,
                    farmer_id=farmer.id,
                    label=f"{self._get_label('season', farmer)} {row.values[name].year}",
                    crop=farmer.crop,
                    anchor_type=ANCHOR_TYPES[name],
                    defoliation_date=row.values[name],
                    status=CycleStatus.ACTIVE,
                )
            )

    def _plan_bill(self, row: ImportRow, farmer: Farmer) -> None:
        if not row.values.get("openingBalance"):
            row.values.pop("openingBalance", None)
            row.values.pop("balanceDate", None)
            return
        issue_date = row.values.setdefault("balanceDate", self.context.today)
        bill = Bill(
            clinic_id=self.clinic_id,
            farmer_id=farmer.id,
            created_by_id=farmer.created_by_id,
            issue_date=issue_date,
            due_date=issue_date,
        )
        line = BillLine(
            line_id=str(bill.id),
            description=self._get_label("openingBalance", farmer),
            qty=Decimal(1),
            rate=row.values["openingBalance"],
        )
        self.new_bills.append((bill, [line]))

    def _get_label(self, key: str, farmer: Farmer) -> str:
        return get_label(key, farmer.language or self.context.language)


def _list_differences(row: ImportRow, farmer: Farmer) -> list[str]:
    """Return the orchard fields to which the row and the farmer give different values."""
    return [
        name
        for name in ORCHARD_FIELDS
        if _are_different(row.values.get(name), getattr(farmer, MODEL_ATTRIBUTES[name]))
    ]


def _are_different(value: object, stored_value: object) -> bool:
    if not value or not stored_value:
        return False
    if isinstance(value, str):
        return create_match_key(value) != create_match_key(str(stored_value))
    return value != stored_value
