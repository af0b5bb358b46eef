"""Test server routes that save and restore all of its data, so that each scene starts alike."""

import shutil
from pathlib import Path
from uuid import UUID

from django.apps import apps
from django.conf import settings
from django.core import mail
from django.core.cache import caches
from django.core.management.color import no_style
from django.db import connection, transaction
from django.http import HttpRequest, HttpResponse
from django.urls import path
from django.views.decorators.csrf import csrf_exempt

from dev.server.testing.authentication import expiry_by_member_id

SNAPSHOTS_DIRECTORY = Path(__file__).parents[2] / "artifacts" / "samples"


def save_snapshot(request: HttpRequest, snapshot_id: UUID) -> HttpResponse:
    directory = SNAPSHOTS_DIRECTORY / str(snapshot_id)
    shutil.copytree(settings.MEDIA_ROOT, directory / "media")
    with connection.cursor() as cursor:
        for table in connection.introspection.django_table_names():
            with cursor.copy(f'COPY "{table}" TO STDOUT') as rows:
                (directory / table).write_bytes(b"".join(rows))
    return HttpResponse(status=204)


def restore_snapshot(request: HttpRequest, snapshot_id: UUID) -> HttpResponse:
    directory = SNAPSHOTS_DIRECTORY / str(snapshot_id)
    tables = connection.introspection.django_table_names()
    # Django's foreign keys are checked at commit, so the order of the tables does not matter.
    with transaction.atomic(), connection.cursor() as cursor:
        for statement in connection.ops.sql_flush(no_style(), tables):
            cursor.execute(statement)
        for table in tables:
            with cursor.copy(f'COPY "{table}" FROM STDIN') as rows:
                rows.write((directory / table).read_bytes())
        for statement in connection.ops.sequence_reset_sql(no_style(), apps.get_models()):
            cursor.execute(statement)

    shutil.rmtree(settings.MEDIA_ROOT, ignore_errors=True)
    shutil.copytree(directory / "media", settings.MEDIA_ROOT)
    # The throttle counters. Without REDIS_URL the default cache shares this storage.
    caches["local"].clear()
    mail.outbox = []
    expiry_by_member_id.clear()
    return HttpResponse(status=204)


urlpatterns = [
    path("<uuid:snapshot_id>/save", csrf_exempt(save_snapshot)),
    path("<uuid:snapshot_id>/restore", csrf_exempt(restore_snapshot)),
]
