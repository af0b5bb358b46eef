from unittest.mock import Mock

import pytest
from redis import ConnectionError as RedisConnectionError
from rest_framework.throttling import SimpleRateThrottle

from accounts.tests.factories import PASSWORD


@pytest.fixture(autouse=True)
def _freeze_throttle_clock(monkeypatch):
    monkeypatch.setattr(SimpleRateThrottle, "timer", Mock(return_value=0))


def post_credentials(client, path, email="kiran@example.com", **request_options):
    body = {"email": email, "code": "000000", "password": PASSWORD}
    return client.post(path, body, **request_options)


@pytest.mark.parametrize(
    ("path", "limit"),
    [
        ("/auth/login", 10),
        ("/auth/forgot", 5),
        ("/auth/reset", 10),
        ("/auth/accept-invitation", 10),
    ],
)
def test_an_email_is_limited_across_client_addresses(anonymous_client, path, limit):
    statuses = [
        post_credentials(anonymous_client, path, REMOTE_ADDR=f"192.0.2.{index}").status_code
        for index in range(limit + 1)
    ]

    assert statuses.index(429) == limit


def test_the_case_of_an_email_does_not_reset_its_limit(anonymous_client):
    for _ in range(10):
        post_credentials(anonymous_client, "/auth/login")

    response = post_credentials(anonymous_client, "/auth/login", " KIRAN@example.com")

    assert response.status_code == 429


def test_a_throttled_reply_names_the_delay(anonymous_client):
    for _ in range(11):
        response = post_credentials(anonymous_client, "/auth/login")

    assert (response.json()["code"], response["Retry-After"]) == ("throttled", "60")


def test_a_client_address_is_limited_whatever_it_forwards(anonymous_client):
    statuses = [
        post_credentials(
            anonymous_client,
            "/auth/login",
            f"member{index}@example.com",
            HTTP_X_FORWARDED_FOR=f"192.0.2.{index}",
        ).status_code
        for index in range(61)
    ]

    assert statuses.index(429) == 60


def test_password_changes_are_limited_per_member(admin_client):
    body = {"currentPassword": "wrong-password", "newPassword": PASSWORD}

    statuses = [admin_client.post("/auth/change-password", body).status_code for _ in range(11)]

    assert statuses.index(429) == 10


def test_the_limit_holds_while_redis_is_unreachable(anonymous_client, monkeypatch):
    monkeypatch.setattr(
        SimpleRateThrottle, "cache", Mock(get=Mock(side_effect=RedisConnectionError))
    )

    statuses = [post_credentials(anonymous_client, "/auth/login").status_code for _ in range(11)]

    assert statuses == [401] * 10 + [429]
