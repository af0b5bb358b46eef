"""Production settings with real processes, Redis and SMTP."""

import re
from concurrent.futures import ThreadPoolExecutor

from django.db import connection
from django.utils import timezone

from accounts.sessions import start_session
from outbox.models import Job
from tests.support.api import receive_event, wait_for_close_code
from tests.support.processes import TIMEOUT_SECONDS, wait_until

ADMIN_EMAIL = "asha@example.com"
CONSULTANT_EMAIL = "kiran@example.com"
FIRST_PASSWORD = "pomegranate-season"
SECOND_PASSWORD = "grape-pruning-day"


def redeem_code(api, smtp, path, email, password):
    body = {"email": email, "code": smtp.receive_code(email), "password": password}
    api.send("POST", path, body).raise_for_status()


def log_in(api, email, password):
    return api.send("POST", "/auth/login", {"email": email, "password": password})


def invite_consultant(api, access_token):
    body = {"name": "Kiran Shinde", "email": CONSULTANT_EMAIL}
    return api.send("POST", "/team/invitations", body, access_token=access_token)


def promote_member(api, admin, member):
    access_token = start_session(admin).access_token
    return api.send(
        "PATCH", f"/team/members/{member.id}", {"role": "admin"}, access_token=access_token
    )


def test_a_clinic_is_created_staffed_and_recovers_a_password_by_mail(deployment):
    api = deployment.start_api(worker_count=2)
    deployment.start_worker()
    smtp = deployment.smtp

    deployment.run_command(
        "create_clinic", "--name=Sahyadri", "--admin-name=Asha", f"--admin-email={ADMIN_EMAIL}"
    )
    redeem_code(api, smtp, "/auth/accept-invitation", ADMIN_EMAIL, FIRST_PASSWORD)
    admin_session = log_in(api, ADMIN_EMAIL, FIRST_PASSWORD).json()
    invite_consultant(api, admin_session["accessToken"]).raise_for_status()
    redeem_code(api, smtp, "/auth/accept-invitation", CONSULTANT_EMAIL, FIRST_PASSWORD)
    api.send("POST", "/auth/forgot", {"email": CONSULTANT_EMAIL}).raise_for_status()
    redeem_code(api, smtp, "/auth/reset", CONSULTANT_EMAIL, SECOND_PASSWORD)

    member = log_in(api, CONSULTANT_EMAIL, SECOND_PASSWORD).json()["member"]
    assert member["clinicId"] == admin_session["member"]["clinicId"]
    assert log_in(api, CONSULTANT_EMAIL, FIRST_PASSWORD).status_code == 401


def test_a_write_through_one_process_reaches_a_socket_on_another(deployment, admin, consultant):
    first_api, second_api = deployment.start_api(), deployment.start_api()

    with second_api.subscribe(start_session(consultant).access_token) as socket:
        promote_member(first_api, admin, consultant).raise_for_status()

        assert receive_event(socket) == {"type": "changes"}


def test_processes_share_the_throttle_counts(deployment):
    first_api, second_api = deployment.start_api(), deployment.start_api()
    for _ in range(5):
        first_api.send("POST", "/auth/forgot", {"email": ADMIN_EMAIL}).raise_for_status()

    response = second_api.send("POST", "/auth/forgot", {"email": ADMIN_EMAIL})

    assert response.status_code == 429


def test_requests_succeed_after_postgresql_drops_every_pooled_connection(deployment, admin):
    api = deployment.start_api()
    access_token = start_session(admin).access_token

    def get_team_status(_index=0):
        return api.send("GET", "/team", access_token=access_token).status_code

    with ThreadPoolExecutor(20) as executor:
        assert set(executor.map(get_team_status, range(100))) == {200}
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT pg_terminate_backend(pid, timeout => %s) FROM pg_stat_activity "
            "WHERE datname = current_database() AND pid <> pg_backend_pid() "
            "AND backend_type = 'client backend'",
            [TIMEOUT_SECONDS * 1000],
        )

    assert get_team_status() == 200


def test_live_updates_resume_after_a_redis_outage(deployment, admin, consultant):
    api = deployment.start_api()
    access_token = start_session(consultant).access_token
    with api.subscribe(access_token) as socket:
        deployment.redis_proxy.start_outage()
        wait_for_close_code(socket)
    deployment.redis_proxy.end_outage()

    with api.subscribe(access_token) as socket:
        promote_member(api, admin, consultant).raise_for_status()

        assert receive_event(socket) == {"type": "changes"}


def test_an_invitation_made_during_a_redis_outage_is_delivered_later(deployment, admin):
    api = deployment.start_api()
    worker = deployment.start_worker()
    deployment.redis_proxy.start_outage()
    worker.wait_for_log("Cannot connect to redis")
    invite_consultant(api, start_session(admin).access_token).raise_for_status()

    deployment.redis_proxy.end_outage()
    deployment.sweep_outbox()

    assert len(deployment.smtp.receive_code(CONSULTANT_EMAIL)) == 6


def test_an_invitation_made_during_an_smtp_outage_is_delivered_later(deployment, admin):
    api = deployment.start_api()
    deployment.start_worker()
    deployment.smtp.is_available = False
    invite_consultant(api, start_session(admin).access_token).raise_for_status()
    wait_until(Job.objects.filter(last_error="SMTPDataError").exists, "the first attempt to fail")

    deployment.smtp.is_available = True
    Job.objects.update(run_after=timezone.now())
    deployment.sweep_outbox()

    assert len(deployment.smtp.receive_code(CONSULTANT_EMAIL)) == 6


def test_logs_hold_no_token_code_password_or_address(deployment, admin):
    api = deployment.start_api()
    deployment.start_worker()
    access_token = start_session(admin).access_token

    with api.subscribe(access_token):
        invite_consultant(api, access_token).raise_for_status()
    code = deployment.smtp.receive_code(CONSULTANT_EMAIL)
    body = {"email": CONSULTANT_EMAIL, "code": code, "password": FIRST_PASSWORD}
    api.send("POST", "/auth/accept-invitation", body).raise_for_status()

    logs = deployment.read_logs()
    assert "/auth/accept-invitation" in logs
    assert [text for text in (access_token, FIRST_PASSWORD, CONSULTANT_EMAIL) if text in logs] == []
    assert code not in re.findall(r"[\w.-]+", logs)
