from functools import partial

import pytest

from spreadsheets.tests.files import post_import


@pytest.fixture
def import_file(admin_client):
    """Return a function that imports a file as the admin and returns the report."""

    def send(content, **options):
        response = post_import(admin_client, content, **options)
        assert response.status_code == 200, response.content
        return response.json()

    return send


@pytest.fixture
def preview_file(import_file):
    return partial(import_file, is_dry_run=True)
