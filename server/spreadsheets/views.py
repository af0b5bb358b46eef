from django.http import HttpResponse
from django.utils import timezone
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.parsers import MultiPartParser
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import AuthenticatedRequest
from accounts.permissions import IsAdmin
from accounts.throttles import MemberThrottle
from common.negotiation import JsonErrorNegotiation
from common.serializers import validate_data
from spreadsheets.importing.base import ImportContext, Importer
from spreadsheets.importing.catalog import CatalogImporter
from spreadsheets.importing.farmers import FarmerImporter
from spreadsheets.importing.fields import CATALOG_SCHEMA, FARMER_SCHEMA, ImportSchema
from spreadsheets.reading.tables import read_table
from spreadsheets.serializers import (
    ExportQuerySerializer,
    ImportQuerySerializer,
    ImportReportSerializer,
    ImportUploadSerializer,
    LanguageSerializer,
    parse_mapping,
    serialize_report,
)
from spreadsheets.services import preview_import, run_import
from spreadsheets.writing.export import ExportRequest, write_export
from spreadsheets.writing.templates import write_template

XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
WORKBOOK_RESPONSES = {(200, XLSX_CONTENT_TYPE): OpenApiTypes.BINARY}


class SpreadsheetView(APIView):
    content_negotiation_class = JsonErrorNegotiation
    throttle_classes = (MemberThrottle,)
    throttle_scope = "spreadsheet"


class ImportView(SpreadsheetView):
    importer_class: type[Importer]
    permission_classes = (IsAdmin,)
    parser_classes = (MultiPartParser,)

    @extend_schema(
        parameters=[ImportQuerySerializer],
        request=ImportUploadSerializer,
        responses=ImportReportSerializer,
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Store the new rows of an .xlsx or .csv file atomically. Idempotent on the rows."""
        query = validate_data(ImportQuerySerializer, request.query_params)
        upload = validate_data(ImportUploadSerializer, request.data)
        schema = self.importer_class.schema
        mapping = parse_mapping(upload.get("mapping"), schema)
        table = read_table(upload["file"], schema.heading_index, mapping, upload.get("sheet_name"))
        today = timezone.localdate(timezone=upload["time_zone"])
        context = ImportContext(request.user, upload["language"], today)

        if query["is_dry_run"]:
            report = preview_import(self.importer_class, table, context)
        else:
            report = run_import(
                self.importer_class, table, context, skips_invalid_rows=upload["skips_invalid_rows"]
            )
        return Response(serialize_report(report))


@extend_schema_view(post=extend_schema(operation_id="importFarmers"))
class FarmerImportView(ImportView):
    importer_class = FarmerImporter


@extend_schema_view(post=extend_schema(operation_id="importCatalog"))
class CatalogImportView(ImportView):
    importer_class = CatalogImporter


class TemplateView(SpreadsheetView):
    import_schema: ImportSchema
    permission_classes = (IsAdmin,)

    @extend_schema(parameters=[LanguageSerializer], responses=WORKBOOK_RESPONSES)
    def get(self, request: AuthenticatedRequest) -> HttpResponse:
        """Return an empty workbook with the import's columns."""
        language = validate_data(LanguageSerializer, request.query_params)["language"]
        content = write_template(self.import_schema, language)
        return _create_workbook_response(content, f"{self.import_schema.kind}-template.xlsx")


@extend_schema_view(get=extend_schema(operation_id="getFarmerTemplate"))
class FarmerTemplateView(TemplateView):
    import_schema = FARMER_SCHEMA


@extend_schema_view(get=extend_schema(operation_id="getCatalogTemplate"))
class CatalogTemplateView(TemplateView):
    import_schema = CATALOG_SCHEMA


class ExportView(SpreadsheetView):
    @extend_schema(
        operation_id="exportRecords",
        parameters=[ExportQuerySerializer],
        responses=WORKBOOK_RESPONSES,
    )
    def get(self, request: AuthenticatedRequest) -> HttpResponse:
        """Return the member's farmers, and their visits, bills and payments in the range."""
        query = validate_data(ExportQuerySerializer, request.query_params)
        export = ExportRequest(member=request.user, **query)
        file_name = f"baagmitra-{export.start_date}-{export.end_date}.xlsx"
        return _create_workbook_response(write_export(export), file_name)


def _create_workbook_response(content: bytes, file_name: str) -> HttpResponse:
    headers = {"Content-Disposition": content_disposition_header(True, file_name)}
    return HttpResponse(content, content_type=XLSX_CONTENT_TYPE, headers=headers)
