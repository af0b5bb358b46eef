from abc import ABC, abstractmethod
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import ClassVar
from uuid import UUID

from accounts.models import Member
from clinics.locking import ClinicLock
from common.models import INSERT_BATCH_SIZE
from spreadsheets.importing.fields import ImportSchema
from spreadsheets.importing.rows import ImportRow
from spreadsheets.models import ImportedRow


@dataclass(frozen=True)
class ImportContext:
    admin: Member
    # The language of generated names, and the date on the admin's phone.
    language: str
    today: date


class Importer(ABC):
    """Compares rows with the clinic's records, and holds the unsaved records of the new ones."""

    schema: ClassVar[ImportSchema]

    def __init__(self, context: ImportContext) -> None:
        self.context = context
        self.clinic_id = context.admin.clinic_id
        self.imported_rows: list[ImportedRow] = []

    @abstractmethod
    def plan_row(self, row: ImportRow) -> None:
        """Set the status of a row whose cells are valid, and add its defaults to its values."""

    def check_row(self, row: ImportRow) -> None:  # noqa: B027
        """Add the problems that depend on more than one cell, also to a row that has others."""

    @abstractmethod
    def save_records(self, lock: ClinicLock) -> None: ...

    def list_earlier_rows(self) -> Sequence[tuple[str, UUID]]:
        """Return the fingerprint and the record id of each row that the clinic has imported."""
        rows = ImportedRow.objects.filter(clinic_id=self.clinic_id)
        return list(rows.values_list("fingerprint", "record_id"))

    def add_imported_row(self, row: ImportRow, record_id: UUID) -> None:
        self.imported_rows.append(
            ImportedRow(
                clinic_id=self.clinic_id,
                fingerprint=row.fingerprint,
                record_id=record_id,
                opening_balance=row.values.get("openingBalance"),
            )
        )

    def save(self, lock: ClinicLock) -> None:
        self.save_records(lock)
        # A row whose farmer was deleted is imported again under the same fingerprint.
        ImportedRow.objects.bulk_create(
            self.imported_rows,
            batch_size=INSERT_BATCH_SIZE,
            update_conflicts=True,
            unique_fields=["clinic", "fingerprint"],
            update_fields=["record_id"],
        )
