from io import BytesIO

import pytest
from openpyxl import load_workbook

from spreadsheets.importing.fields import CATALOG_SCHEMA, FARMER_SCHEMA
from spreadsheets.tests.files import save_workbook


def download_template(client, kind, language="en"):
    response = client.get(f"/imports/{kind}/template", {"language": language})
    return load_workbook(BytesIO(response.content))


@pytest.mark.parametrize("language", ["en", "mr", "hi"])
@pytest.mark.parametrize("schema", [FARMER_SCHEMA, CATALOG_SCHEMA], ids=["farmers", "catalog"])
def test_every_template_column_is_recognised(admin_client, preview_file, schema, language):
    workbook = download_template(admin_client, schema.kind, language)
    workbook.active.append(["Ramesh"])

    report = preview_file(save_workbook(workbook), kind=schema.kind)

    assert [column["field"] for column in report["columns"]] == list(schema.fields)


def test_phone_column_is_formatted_as_text(admin_client):
    sheet = download_template(admin_client, "farmers").active

    assert (sheet["B1"].value, sheet.column_dimensions["B"].number_format) == ("Phone", "@")
