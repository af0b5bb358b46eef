from unittest.mock import Mock

import pytest
from rest_framework.exceptions import ValidationError

from common.error_codes import ErrorCode
from common.errors import ApiError

JSON = "application/json"


@pytest.mark.parametrize(
    ("method", "path", "body", "content_type", "expected_status", "expected_code"),
    [
        pytest.param("POST", "/auth/login", "{", JSON, 400, "bad_request", id="malformed"),
        pytest.param("POST", "/auth/login", "[" * 100_000, JSON, 400, "bad_request", id="deep"),
        pytest.param("POST", "/auth/login", b"\xff", JSON, 400, "bad_request", id="not-utf-8"),
        pytest.param("POST", "/auth/login", "[]", JSON, 400, "invalid_field", id="array"),
        pytest.param("POST", "/auth/login", "null", JSON, 400, "invalid_field", id="null"),
        pytest.param(
            "POST",
            "/auth/login",
            '{"email": "\\ud800"}',
            JSON,
            400,
            "invalid_field",
            id="surrogate",
        ),
        pytest.param("GET", "/team", "", JSON, 401, "not_authenticated", id="no-token"),
        pytest.param("GET", "/unknown", "", JSON, 404, "not_found", id="unknown-path"),
        pytest.param("GET", "/health/", "", JSON, 404, "not_found", id="trailing-slash"),
        pytest.param("GET", "/auth/login", "", JSON, 405, "method_not_allowed", id="method"),
        pytest.param(
            "POST", "/auth/login", " " * 2**21 + "{}", JSON, 413, "payload_too_large", id="size"
        ),
        pytest.param(
            "POST", "/auth/login", "a", "text/plain", 415, "unsupported_media_type", id="type"
        ),
    ],
)
def test_every_refusal_has_the_error_body(
    anonymous_client, method, path, body, content_type, expected_status, expected_code
):
    response = anonymous_client.generic(method, path, body, content_type)

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert response.json().keys() == {"code", "field", "message"}


def test_an_unknown_host_has_the_error_body(anonymous_client):
    response = anonymous_client.get("/health", headers={"Host": "other.example.com"})

    assert (response.status_code, response.json()["code"]) == (400, "bad_request")


def test_an_unhandled_exception_is_not_disclosed(anonymous_client, monkeypatch):
    monkeypatch.setattr("common.views.HealthView.get", Mock(side_effect=RuntimeError("secret")))
    anonymous_client.raise_request_exception = False

    response = anonymous_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (500, "server_error")
    assert b"secret" not in response.content


@pytest.mark.parametrize(
    ("detail", "expected_field"),
    [
        ({"name": ["Wrong."]}, "name"),
        ({"lines": [{}, {"dose": ["Wrong."]}]}, "lines.1.dose"),
        ({"lines": {1: {"dose": ["Wrong."]}}}, "lines.1.dose"),
        ({"lines": {"non_field_errors": ["Wrong."]}}, "lines"),
        ("Wrong.", None),
    ],
)
def test_a_validation_error_names_its_field_path(detail, expected_field):
    error = ApiError.from_validation_error(ValidationError(detail))

    assert error.to_body() == {
        "code": "invalid_field",
        "field": expected_field,
        "message": "Wrong.",
    }


def test_a_validation_error_keeps_its_error_code():
    error = ApiError.from_validation_error(ValidationError("Weak.", code=ErrorCode.WEAK_PASSWORD))

    assert error.code == ErrorCode.WEAK_PASSWORD
