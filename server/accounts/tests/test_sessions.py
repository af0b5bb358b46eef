from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken

from accounts.models import DeviceSession, Member, Role
from accounts.sessions import start_session
from accounts.tasks import delete_expired_credentials
from accounts.tests.factories import PASSWORD, MemberFactory


def log_in(client, email, password=PASSWORD):
    return client.post("/auth/login", {"email": email, "password": password})


def refresh(client, refresh_token):
    return client.post("/auth/refresh", {"refreshToken": refresh_token})


def get_team(client, access_token):
    return client.get("/team", headers={"Authorization": f"Bearer {access_token}"})


def backdate_token(token, age):
    token.set_exp(from_time=timezone.now() - age)
    return str(token)


def test_login_returns_the_member(anonymous_client, consultant):
    member = log_in(anonymous_client, consultant.email).json()["member"]

    assert (member["id"], member["clinicId"], member["role"]) == (
        str(consultant.id),
        str(consultant.clinic_id),
        "consultant",
    )


def test_login_returns_a_valid_access_token(anonymous_client, admin):
    access_token = log_in(anonymous_client, admin.email).json()["accessToken"]

    assert get_team(anonymous_client, access_token).status_code == 200


def test_login_ignores_the_case_and_padding_of_the_email(anonymous_client, consultant):
    assert log_in(anonymous_client, f" {consultant.email.upper()} ").status_code == 200


def test_login_ignores_a_stale_bearer_token(anonymous_client, consultant):
    anonymous_client.credentials(HTTP_AUTHORIZATION="Bearer stale")

    assert log_in(anonymous_client, consultant.email).status_code == 200


@pytest.mark.parametrize(
    ("email", "password"),
    [
        ("active@example.com", "wrong-password"),
        ("unknown@example.com", PASSWORD),
        ("deactivated@example.com", PASSWORD),
    ],
)
def test_every_refused_login_gets_the_same_reply(anonymous_client, email, password):
    MemberFactory(email="active@example.com")
    MemberFactory(email="deactivated@example.com", active=False)

    response = log_in(anonymous_client, email, password)

    assert response.status_code == 401
    assert response.json() == {
        "code": "invalid_credentials",
        "field": None,
        "message": "Wrong email or password",
    }


def test_refresh_returns_a_valid_access_token(anonymous_client, admin):
    response = refresh(anonymous_client, start_session(admin).refresh_token)

    assert get_team(anonymous_client, response.json()["accessToken"]).status_code == 200


def test_a_lost_refresh_reply_does_not_end_the_session(anonymous_client, consultant):
    refresh_token = start_session(consultant).refresh_token
    refresh(anonymous_client, refresh_token)

    assert refresh(anonymous_client, refresh_token).status_code == 200


@pytest.mark.parametrize(("age_days", "expected_status"), [(31, 200), (179, 200), (181, 401)])
def test_a_refresh_token_lasts_180_days(anonymous_client, consultant, age_days, expected_status):
    token = RefreshToken(start_session(consultant).refresh_token)

    response = refresh(anonymous_client, backdate_token(token, timedelta(days=age_days)))

    assert response.status_code == expected_status


def test_refresh_refuses_a_deactivated_member(anonymous_client):
    refresh_token = start_session(MemberFactory(active=False)).refresh_token

    assert refresh(anonymous_client, refresh_token).status_code == 401


def test_refresh_refuses_an_access_token(anonymous_client, consultant):
    assert refresh(anonymous_client, start_session(consultant).access_token).status_code == 401


def test_a_refresh_token_is_not_a_bearer_token(anonymous_client, admin):
    assert get_team(anonymous_client, start_session(admin).refresh_token).status_code == 401


def test_an_expired_access_token_is_refused(anonymous_client, admin):
    token = AccessToken(start_session(admin).access_token)

    response = get_team(anonymous_client, backdate_token(token, timedelta(hours=1)))

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a b", "Bearer a.b.c", "Bearer \xff"])
def test_a_malformed_authorization_header_gives_401(anonymous_client, header):
    assert anonymous_client.get("/team", headers={"Authorization": header}).status_code == 401


def test_a_role_change_applies_to_an_existing_token(admin_client, admin):
    Member.objects.filter(id=admin.id).update(role=Role.CONSULTANT)

    assert admin_client.get("/team").status_code == 403


def test_logout_revokes_both_tokens(anonymous_client, admin):
    tokens = start_session(admin)

    anonymous_client.post("/auth/logout", {"refreshToken": tokens.refresh_token})

    assert get_team(anonymous_client, tokens.access_token).status_code == 401
    assert refresh(anonymous_client, tokens.refresh_token).status_code == 401


def test_logout_keeps_the_sessions_of_other_devices(anonymous_client, admin, admin_client):
    anonymous_client.post("/auth/logout", {"refreshToken": start_session(admin).refresh_token})

    assert admin_client.get("/team").status_code == 200


def test_logout_of_an_ended_session_succeeds(anonymous_client):
    assert anonymous_client.post("/auth/logout", {"refreshToken": "ended"}).status_code == 204


def test_cleanup_deletes_only_sessions_past_the_refresh_lifetime(consultant):
    now = timezone.now()
    valid_session = consultant.sessions.create(refreshed_at=now - timedelta(days=179))
    consultant.sessions.create(refreshed_at=now - timedelta(days=181))

    delete_expired_credentials()

    assert list(DeviceSession.objects.all()) == [valid_session]
