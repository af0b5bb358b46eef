from datetime import timedelta

import pytest
from django.core.cache import cache
from django.utils import timezone

from accounts.codes import MAX_FAILED_ATTEMPTS
from accounts.models import PasswordReset
from accounts.passwords import MAX_RESETS_PER_DAY, request_password_reset
from accounts.tests.factories import PASSWORD, MemberFactory, create_wrong_code
from outbox.runner import run_due_jobs

NEW_PASSWORD = "grape-pruning-day"


@pytest.fixture
def code(anonymous_client, admin, receive_code):
    anonymous_client.post("/auth/forgot", {"email": admin.email})
    return receive_code()


def reset(client, member, code, password=NEW_PASSWORD):
    return client.post("/auth/reset", {"email": member.email, "code": code, "password": password})


def change(client, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return client.post("/auth/change-password", body)


def has_password(member, password):
    member.refresh_from_db()
    return member.check_password(password)


def test_forgot_answers_alike_for_known_and_unknown_addresses(anonymous_client, admin):
    known = anonymous_client.post("/auth/forgot", {"email": admin.email})
    unknown = anonymous_client.post("/auth/forgot", {"email": "unknown@example.com"})

    assert (
        (known.status_code, known.content) == (unknown.status_code, unknown.content) == (204, b"")
    )


def test_forgot_mails_nothing_to_a_deactivated_member(anonymous_client, mailoutbox):
    anonymous_client.post("/auth/forgot", {"email": MemberFactory(active=False).email})
    run_due_jobs()

    assert mailoutbox == []


def test_forgot_mails_a_limited_number_of_codes_per_day(admin, mailoutbox):
    for _ in range(MAX_RESETS_PER_DAY + 1):
        request_password_reset(admin.email)
        run_due_jobs()

    assert len(mailoutbox) == MAX_RESETS_PER_DAY


def test_requests_that_await_delivery_produce_one_mail(admin, mailoutbox):
    request_password_reset(admin.email)
    request_password_reset(admin.email)
    run_due_jobs()

    assert len(mailoutbox) == 1


def test_a_code_that_is_delivered_late_is_valid(anonymous_client, admin, receive_code):
    request_password_reset(admin.email)
    PasswordReset.objects.update(expires_at=timezone.now() - timedelta(hours=2))

    assert reset(anonymous_client, admin, receive_code()).status_code == 200


def test_reset_sets_the_password(anonymous_client, admin, code):
    reset(anonymous_client, admin, code)

    assert has_password(admin, NEW_PASSWORD)


def test_reset_ends_every_earlier_session(anonymous_client, admin, admin_client, code):
    reset(anonymous_client, admin, code)

    assert admin_client.get("/team").status_code == 401


def test_reset_starts_a_new_session(anonymous_client, admin, code):
    access_token = reset(anonymous_client, admin, code).json()["accessToken"]

    response = anonymous_client.get("/team", headers={"Authorization": f"Bearer {access_token}"})

    assert response.status_code == 200


def test_a_reset_code_is_single_use(anonymous_client, admin, code):
    reset(anonymous_client, admin, code)

    assert reset(anonymous_client, admin, code).json()["code"] == "invalid_code"


def test_an_expired_reset_code_is_refused(anonymous_client, admin, code):
    PasswordReset.objects.update(expires_at=timezone.now())

    assert reset(anonymous_client, admin, code).json()["code"] == "invalid_code"


def test_a_new_request_ends_the_earlier_code(anonymous_client, admin, code):
    request_password_reset(admin.email)

    assert reset(anonymous_client, admin, code).json()["code"] == "invalid_code"


def test_a_code_does_not_reset_another_member(anonymous_client, consultant, code):
    assert reset(anonymous_client, consultant, code).json()["code"] == "invalid_code"


@pytest.mark.parametrize(
    ("failed_attempt_count", "expected_status"),
    [(MAX_FAILED_ATTEMPTS - 1, 200), (MAX_FAILED_ATTEMPTS, 400)],
)
def test_failed_attempts_are_counted_without_the_cache(
    anonymous_client, admin, code, failed_attempt_count, expected_status
):
    for _ in range(failed_attempt_count):
        reset(anonymous_client, admin, create_wrong_code(code))
        cache.clear()

    assert reset(anonymous_client, admin, code).status_code == expected_status


@pytest.mark.parametrize("password", ["short", "password123"])
def test_a_weak_password_is_refused(anonymous_client, admin, code, password):
    error = reset(anonymous_client, admin, code, password).json()

    assert (error["code"], error["field"]) == ("weak_password", "password")


def test_a_refused_password_leaves_the_code_valid(anonymous_client, admin, code):
    reset(anonymous_client, admin, code, "short")

    assert reset(anonymous_client, admin, code).status_code == 200


def test_change_sets_the_password(admin_client, admin):
    change(admin_client)

    assert has_password(admin, NEW_PASSWORD)


def test_change_refuses_a_wrong_current_password_without_a_401(admin_client):
    response = change(admin_client, current_password="wrong-password")

    assert (response.status_code, response.json()["code"]) == (400, "wrong_password")


def test_change_ends_only_the_other_sessions(admin_client, admin, create_client):
    other_device = create_client(admin)

    change(admin_client)

    assert admin_client.get("/team").status_code == 200
    assert other_device.get("/team").status_code == 401


def test_change_ends_a_pending_reset_code(anonymous_client, admin_client, admin, code):
    change(admin_client)

    assert reset(anonymous_client, admin, code).json()["code"] == "invalid_code"
