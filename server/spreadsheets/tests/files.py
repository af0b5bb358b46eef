"""Builds spreadsheet files and sends them to the API."""

from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

from django.core.files.uploadedfile import SimpleUploadedFile
from openpyxl import Workbook

SHEET_ENTRY = "xl/worksheets/sheet1.xml"


def save_workbook(workbook):
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def build_xlsx(*rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return save_workbook(workbook)


def replace_in_sheet(content, old, new):
    """Edit a workbook's XML, for the forms that openpyxl does not write."""
    buffer = BytesIO()
    with ZipFile(BytesIO(content)) as source, ZipFile(buffer, "w", ZIP_DEFLATED) as target:
        assert old in source.read(SHEET_ENTRY)
        for name in source.namelist():
            entry = source.read(name)
            target.writestr(name, entry.replace(old, new, 1) if name == SHEET_ENTRY else entry)
    return buffer.getvalue()


def post_import(client, content, kind="farmers", is_dry_run=False, **fields):
    file = SimpleUploadedFile("file", content.encode() if isinstance(content, str) else content)
    path = f"/imports/{kind}?dryRun=true" if is_dry_run else f"/imports/{kind}"
    return client.post(path, {"file": file, **fields}, format="multipart")


def request_export(client, **query):
    return client.get(
        "/exports/records", {"startDate": "2025-01-01", "endDate": "2025-12-31", **query}
    )


def list_values(report):
    return [row["values"] for row in report["rows"]]


def list_statuses(report):
    return [row["status"] for row in report["rows"]]


def list_problems(report):
    return [(problem["code"], problem["row"], problem["column"]) for problem in report["problems"]]
