"""Every endpoint, named by method and route, and a valid request to each protected one."""

import re

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.urls import URLResolver, get_resolver

from accounts.tests.factories import PASSWORD
from sync.tests.payloads import build_image, create_id


def list_endpoints():
    return set(_walk_patterns(get_resolver().url_patterns))


def _walk_patterns(patterns, prefix=""):
    for pattern in patterns:
        route = f"{prefix}{pattern.pattern}"
        if isinstance(pattern, URLResolver):
            yield from _walk_patterns(pattern.url_patterns, route)
            continue
        methods = set(pattern.callback.view_class().allowed_methods) - {"HEAD", "OPTIONS"}
        yield from (f"{method} {route}" for method in methods)


@pytest.fixture
def send_request(admin_phone, phone, visit):
    """Return a function that sends a valid request to an endpoint."""
    invitation = admin_phone.client.post(
        "/team/invitations", {"name": "A", "email": "a@example.com"}
    )
    path_values = {
        "key": phone.upload_photo(visit),
        "member_id": phone.member_id,
        "invitation_id": invitation.json()["id"],
    }
    image = SimpleUploadedFile("photo.jpg", build_image())
    spreadsheet = SimpleUploadedFile("rows.csv", b"Name\nNeem")
    json_bodies = {
        "GET exports/records": {"startDate": "2025-01-01", "endDate": "2025-12-31"},
        "POST sync/ops": {"ops": []},
        "POST auth/change-password": {"currentPassword": PASSWORD, "newPassword": "guava-season"},
        "POST team/transfer": {
            "fromMemberId": phone.member_id,
            "toMemberId": admin_phone.member_id,
        },
        "PATCH team/members/<uuid:member_id>": {"role": "admin"},
        "POST team/invitations": {"name": "B", "email": "b@example.com"},
    }
    multipart_bodies = {
        "POST media": {"id": create_id(), "visitId": visit["id"], "file": image},
        "POST imports/farmers": {"file": spreadsheet},
        "POST imports/catalog": {"file": spreadsheet},
    }

    def send(client, endpoint):
        method, route = endpoint.split()
        path = "/" + re.sub(r"<uuid:(\w+)>", lambda match: path_values[match.group(1)], route)
        if endpoint in multipart_bodies:
            return client.post(path, multipart_bodies[endpoint], format="multipart")
        return getattr(client, method.lower())(path, json_bodies.get(endpoint))

    return send
