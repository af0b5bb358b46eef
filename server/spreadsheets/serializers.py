from collections import Counter
from typing import Any
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

from rest_framework import serializers

from common.fields import CalendarDateField, check_date_range
from common.records import JsonObject, ValidatedData
from farmers.models import Language
from spreadsheets.importing.fields import ImportSchema
from spreadsheets.importing.rows import ImportRow, RowStatus, format_value, sum_opening_balances
from spreadsheets.reading.sheets import MAX_COLUMN_COUNT
from spreadsheets.services import ImportReport

DEFAULT_TIME_ZONE = "Asia/Kolkata"
MAX_MAPPING_LENGTH = 20 * MAX_COLUMN_COUNT


class LanguageSerializer(serializers.Serializer[Any]):
    language = serializers.ChoiceField(Language.choices, default=Language.ENGLISH.value)


class LocaleSerializer(LanguageSerializer):
    timeZone = serializers.CharField(
        source="time_zone", max_length=64, default=DEFAULT_TIME_ZONE, help_text="An IANA name."
    )

    def validate_timeZone(self, name: str) -> ZoneInfo:  # noqa: N802
        try:
            return ZoneInfo(name)
        except (ZoneInfoNotFoundError, ValueError, OSError) as error:
            raise serializers.ValidationError("timeZone is not an IANA time zone.") from error


class ExportQuerySerializer(LocaleSerializer):
    startDate = CalendarDateField(source="start_date")
    endDate = CalendarDateField(source="end_date", help_text="Inclusive.")

    def validate(self, attrs: ValidatedData) -> ValidatedData:
        check_date_range(attrs["start_date"], attrs["end_date"])
        return attrs


class ImportQuerySerializer(serializers.Serializer[Any]):
    dryRun = serializers.BooleanField(
        source="is_dry_run", default=False, help_text="Report without storing."
    )


class ImportUploadSerializer(LocaleSerializer):
    file = serializers.FileField(allow_empty_file=True)
    sheetName = serializers.CharField(source="sheet_name", required=False, trim_whitespace=False)
    mapping = serializers.CharField(
        required=False,
        allow_blank=True,
        max_length=MAX_MAPPING_LENGTH,
        help_text="Each column's field, from column A. An empty item skips its column: ,name,phone",
    )
    skipsInvalidRows = serializers.BooleanField(
        source="skips_invalid_rows",
        default=False,
        help_text="Store the valid rows of a file that has problems, instead of refusing it.",
    )


def parse_mapping(text: str | None, schema: ImportSchema) -> list[str] | None:
    if text is None:
        return None
    mapping = text.split(",")
    fields = [field for field in mapping if field]
    if len(set(fields)) != len(fields) or not schema.fields.keys() >= set(fields):
        message = f"mapping may name each of these fields once: {', '.join(schema.fields)}."
        raise serializers.ValidationError({"mapping": message})
    return mapping


class ImportColumnSerializer(serializers.Serializer[Any]):
    index = serializers.IntegerField()
    letter = serializers.CharField()
    heading = serializers.CharField()
    sample = serializers.CharField(help_text="The first value, or empty if the column has none.")
    field = serializers.CharField(allow_null=True)


class ImportRowSerializer(serializers.Serializer[Any]):
    row = serializers.IntegerField(source="number")
    status = serializers.ChoiceField([status.value for status in RowStatus])
    values = serializers.SerializerMethodField()

    def get_values(self, row: ImportRow) -> dict[str, str]:
        """The filled fields as they are stored. An ignored row has its cells' text."""
        if row.status == RowStatus.IGNORED:
            return {name: text for name in row.columns if (text := row.get_text(name))}
        return {name: format_value(value) for name, value in row.values.items()}


class ImportProblemSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(help_text="A stable identifier. Clients must accept new values.")
    row = serializers.IntegerField(source="row_number", allow_null=True)
    column = serializers.CharField(source="column_letter", allow_null=True)
    field = serializers.CharField(allow_null=True)
    value = serializers.CharField()
    otherRow = serializers.IntegerField(source="other_row_number", allow_null=True)


class ImportSummarySerializer(serializers.Serializer[Any]):
    newCount = serializers.IntegerField(help_text="The rows that add a record or a balance.")
    existingCount = serializers.IntegerField()
    ignoredCount = serializers.IntegerField()
    invalidCount = serializers.IntegerField()
    billCount = serializers.IntegerField()
    openingBalanceTotal = serializers.DecimalField(max_digits=None, decimal_places=2)
    skippedBalanceTotal = serializers.DecimalField(
        max_digits=None, decimal_places=2, help_text="The readable balances of the invalid rows."
    )


class ImportReportSerializer(serializers.Serializer[Any]):
    sheetName = serializers.CharField(allow_null=True)
    sheetNames = serializers.ListField(child=serializers.CharField())
    headerRow = serializers.IntegerField(allow_null=True)
    columns = ImportColumnSerializer(many=True)
    rows = ImportRowSerializer(many=True)
    problems = ImportProblemSerializer(many=True)
    summary = ImportSummarySerializer()


def serialize_report(report: ImportReport) -> JsonObject:
    table = report.table
    counts = Counter(row.status for row in report.rows)
    new_rows = [row for row in report.rows if row.is_stored_by_import]
    invalid_rows = [row for row in report.rows if row.status == RowStatus.INVALID]
    body = {
        "sheetName": table.sheet.name,
        "sheetNames": table.sheet.available_names,
        "headerRow": table.header.number if table.header else None,
        "columns": table.columns,
        "rows": report.rows,
        "problems": report.problems,
        "summary": {
            "newCount": len(new_rows),
            "existingCount": counts[RowStatus.EXISTING],
            "ignoredCount": counts[RowStatus.IGNORED],
            "invalidCount": len(invalid_rows),
            "billCount": sum("openingBalance" in row.values for row in new_rows),
            "openingBalanceTotal": sum_opening_balances(new_rows),
            "skippedBalanceTotal": sum_opening_balances(invalid_rows),
        },
    }
    return ImportReportSerializer(body).data
