from http.client import HTTPConnection

import pytest

from tests.support.processes import LOOPBACK, TIMEOUT_SECONDS

MEBIBYTE = 1024 * 1024


@pytest.mark.parametrize(
    ("content_type", "max_size"),
    [("application/json", 2 * MEBIBYTE), ("multipart/form-data; boundary=x", 16 * MEBIBYTE)],
)
def test_a_declared_length_past_the_limit_is_refused_before_the_body_arrives(
    asgi_api, content_type, max_size
):
    connection = HTTPConnection(LOOPBACK, asgi_api.port, timeout=TIMEOUT_SECONDS)
    headers = {"Content-Type": content_type, "Content-Length": max_size + 1}

    connection.request("POST", "/auth/login", headers=headers)

    assert connection.getresponse().status == 413
    connection.close()


def test_a_chunked_body_past_the_limit_is_refused(asgi_api):
    chunks = (b" " * MEBIBYTE for _ in range(3))

    response = asgi_api.send("POST", "/auth/login", data=chunks)

    assert response.status_code == 413
    assert response.json() == {
        "code": "payload_too_large",
        "field": None,
        "message": "The request body exceeds the limit of 2097152 bytes.",
    }


def test_a_body_at_the_limit_reaches_the_view(asgi_api):
    body = b"{}".ljust(2 * MEBIBYTE)

    response = asgi_api.send(
        "POST", "/auth/login", data=body, headers={"Content-Type": "application/json"}
    )

    assert response.json()["field"] == "email"
