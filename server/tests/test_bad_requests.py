"""Input that Schemathesis does not generate. sync/tests/test_bad_input.py covers ops."""

import json
import sys
import tracemalloc
import zlib

import pytest
from django.core.cache import cache
from django.core.files.uploadedfile import SimpleUploadedFile

from accounts.tests.factories import PASSWORD
from sync.tests.payloads import build_visit, create_id
from sync.tests.phone import build_op, get_error_code
from sync.tests.test_bad_input import WRONG_VALUES

MEBIBYTE = 1024 * 1024
EMAIL = "kiran@example.com"
REDEEM_BODY = {"email": EMAIL, "code": "123456", "password": PASSWORD}
INVITATION_BODY = {"name": "Kiran Shinde", "email": EMAIL, "role": "admin"}
JSON_REQUESTS = [
    ("POST", "/auth/login", {"email": EMAIL, "password": PASSWORD}),
    ("POST", "/auth/refresh", {"refreshToken": "token"}),
    ("POST", "/auth/logout", {"refreshToken": "token"}),
    ("POST", "/auth/forgot", {"email": EMAIL}),
    ("POST", "/auth/reset", REDEEM_BODY),
    ("POST", "/auth/accept-invitation", REDEEM_BODY),
    ("POST", "/auth/change-password", {"currentPassword": PASSWORD, "newPassword": PASSWORD}),
    ("POST", "/team/invitations", INVITATION_BODY),
    ("PATCH", "/team/members/{member_id}", {"role": "admin", "active": True}),
    ("POST", "/team/transfer", {"fromMemberId": create_id(), "toMemberId": create_id()}),
    ("POST", "/sync/ops", {"sentAt": None, "ops": []}),
]


def send_json(client, method, path, text):
    # The throttles count in the cache.
    cache.clear()
    return client.generic(method, path, text, content_type="application/json")


def measure_peak_memory(function):
    """Return the result of `function` and the most bytes that Python had allocated for it."""
    tracemalloc.start()
    try:
        return function(), tracemalloc.get_traced_memory()[1]
    finally:
        tracemalloc.stop()


@pytest.mark.parametrize(
    ("method", "path", "body"), JSON_REQUESTS, ids=[path for _, path, _ in JSON_REQUESTS]
)
def test_no_value_in_any_field_causes_a_server_error(admin_client, consultant, method, path, body):
    path = path.format(member_id=consultant.id)
    for field in body:
        for value in [*WRONG_VALUES, "long-enough-\ud800", "long-enough-\x00"]:
            response = send_json(admin_client, method, path, json.dumps({**body, field: value}))

            assert response.status_code < 500, (field, value)


@pytest.mark.parametrize("field", ["mapping", "sheetName", "timeZone", "language"])
def test_no_value_in_an_import_option_causes_a_server_error(admin_client, field):
    for text in ["", "\x00", "..", "Asia", "x" * 100_000, ",,,,,,name", "name,name"]:
        cache.clear()
        data = {"file": SimpleUploadedFile("farmers.csv", b"Name\nKiran\n"), field: text}

        response = admin_client.post("/imports/farmers", data, format="multipart")

        assert response.status_code < 500, text


@pytest.mark.parametrize("value", ["1e999", "9" * 5000, "NaN", "-Infinity"], ids=lambda v: v[:9])
def test_a_number_that_json_cannot_hold_is_refused(admin_client, value):
    text = f'{{"fromMemberId": {value}, "toMemberId": {value}}}'

    assert send_json(admin_client, "POST", "/team/transfer", text).status_code == 400


def test_json_that_is_nested_close_to_the_recursion_limit_is_refused(admin_client):
    for depth in range(sys.getrecursionlimit() - 200, sys.getrecursionlimit()):
        text = json.dumps({**INVITATION_BODY, "role": []}).replace("[]", "[" * depth + "]" * depth)

        assert send_json(admin_client, "POST", "/team/invitations", text).status_code == 400


def test_a_refusal_does_not_echo_a_long_value(admin_client):
    response = admin_client.post("/team/invitations", {**INVITATION_BODY, "role": "x" * MEBIBYTE})

    assert len(response.content) < 1000


@pytest.mark.parametrize("charset", ["zlib", "hex", "rot13", "idna", "undefined"])
def test_a_charset_does_not_select_a_decoder(asgi_api, charset):
    body = zlib.compress(json.dumps({"email": EMAIL}).encode())
    headers = {"Content-Type": f"application/json; charset={charset}"}

    response = asgi_api.send("POST", "/auth/forgot?a=%FF", data=body, headers=headers)

    assert 400 <= response.status_code < 500


def test_the_longest_list_that_fits_a_body_is_refused_in_bounded_memory(phone, farmer):
    op = build_op("visit", build_visit(farmer["id"], lines=[{}] * 500_000))

    result, peak_size = measure_peak_memory(lambda: phone.push(op))

    assert get_error_code(result) == "too_many_lines"
    assert peak_size < 128 * MEBIBYTE


@pytest.mark.parametrize(
    "body",
    [b"", b"--x\r\n", b"--x\r\nContent-Disposition: form-data; name=a\r\n\r\n\r\n" * 2000],
    ids=["empty", "truncated", "too many fields"],
)
def test_a_malformed_multipart_body_is_refused(admin_client, body):
    response = admin_client.generic("POST", "/media", body, "multipart/form-data; boundary=x")

    assert (response.status_code, response.json().keys()) == (400, {"code", "field", "message"})
