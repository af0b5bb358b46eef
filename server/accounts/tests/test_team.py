from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, suppress
from datetime import UTC, datetime

import pytest
from django.db import connection

from accounts.models import Member, Role
from accounts.team import invite_member, update_member
from accounts.tests.factories import PASSWORD, MemberFactory
from common.errors import ApiError

ENDPOINTS_WITH_IDS = [
    ("patch", "/team/members/{member_id}"),
    ("delete", "/team/members/{member_id}/sessions"),
    ("delete", "/team/invitations/{invitation_id}"),
    ("post", "/team/invitations/{invitation_id}/resend"),
]
ENDPOINTS = [("get", "/team"), ("post", "/team/invitations"), *ENDPOINTS_WITH_IDS]


@pytest.fixture
def invitation(clinic):
    return invite_member(clinic.id, name="Kiran", email="kiran@example.com", role=Role.CONSULTANT)


@pytest.fixture
def call_endpoint(consultant, invitation):
    def call(client, method, path):
        return getattr(client, method)(
            path.format(member_id=consultant.id, invitation_id=invitation.id)
        )

    return call


def patch_member(client, member, **changes):
    return client.patch(f"/team/members/{member.id}", changes)


@pytest.mark.parametrize(("method", "path"), ENDPOINTS)
def test_team_endpoints_require_a_token(call_endpoint, anonymous_client, method, path):
    assert call_endpoint(anonymous_client, method, path).status_code == 401


@pytest.mark.parametrize(("method", "path"), ENDPOINTS)
def test_team_endpoints_refuse_a_consultant(call_endpoint, consultant_client, method, path):
    assert call_endpoint(consultant_client, method, path).status_code == 403


@pytest.mark.parametrize(("method", "path"), ENDPOINTS)
def test_team_endpoints_refuse_a_deactivated_admin(
    call_endpoint, create_client, clinic, method, path
):
    client = create_client(MemberFactory(clinic=clinic, role=Role.ADMIN, active=False))

    assert call_endpoint(client, method, path).status_code == 401


@pytest.mark.parametrize(("method", "path"), ENDPOINTS_WITH_IDS)
def test_ids_of_another_clinic_are_not_found(call_endpoint, create_client, method, path):
    client = create_client(MemberFactory(role=Role.ADMIN))

    assert call_endpoint(client, method, path).status_code == 404


def test_the_team_lists_only_the_clinics_members_and_invitations(admin_client, admin, invitation):
    other_clinic_id = MemberFactory().clinic_id
    invite_member(other_clinic_id, name="Other", email="other@example.com", role=Role.ADMIN)

    team = admin_client.get("/team").json()

    assert [member["id"] for member in team["members"]] == [str(admin.id)]
    assert [item["id"] for item in team["invitations"]] == [str(invitation.id)]


def test_the_team_shows_the_last_sync(admin_client):
    Member.objects.update(last_sync_at=datetime(2026, 3, 5, 9, 30, tzinfo=UTC))

    assert admin_client.get("/team").json()["members"][0]["lastSyncAt"] == "2026-03-05T09:30:00Z"


def test_the_team_takes_a_constant_number_of_queries(
    admin_client, clinic, django_assert_num_queries
):
    MemberFactory.create_batch(5, clinic=clinic)

    with django_assert_num_queries(4):
        admin_client.get("/team")


def test_a_role_change_keeps_the_member_active(admin_client, consultant):
    member = patch_member(admin_client, consultant, role="admin").json()

    assert (member["role"], member["active"]) == ("admin", True)


def test_a_member_change_takes_the_next_version(admin_client, clinic, consultant):
    clinic.refresh_from_db()

    patch_member(admin_client, consultant, role="admin")

    consultant.refresh_from_db()
    assert consultant.version == clinic.change_version + 1


def test_deactivation_applies_at_the_next_request(admin_client, consultant, consultant_client):
    patch_member(admin_client, consultant, active=False)

    assert consultant_client.get("/team").status_code == 401


def test_reactivation_does_not_restore_sessions(admin_client, consultant, consultant_client):
    patch_member(admin_client, consultant, active=False)
    patch_member(admin_client, consultant, active=True)

    assert consultant_client.get("/team").status_code == 401


def test_a_reactivated_member_can_log_in(admin_client, anonymous_client, clinic):
    member = MemberFactory(clinic=clinic, active=False)
    patch_member(admin_client, member, active=True)

    response = anonymous_client.post("/auth/login", {"email": member.email, "password": PASSWORD})

    assert response.status_code == 200


@pytest.mark.parametrize("changes", [{"role": "consultant"}, {"active": False}])
def test_the_last_active_admin_stays(admin_client, admin, clinic, changes):
    MemberFactory(clinic=clinic, role=Role.ADMIN, active=False)

    response = patch_member(admin_client, admin, **changes)

    admin.refresh_from_db()
    assert (response.status_code, response.json()["code"]) == (409, "last_admin")
    assert (admin.role, admin.active) == (Role.ADMIN, True)


def test_concurrent_demotions_leave_one_admin(transactional_db, clinic):
    admins = MemberFactory.create_batch(2, clinic=clinic, role=Role.ADMIN)

    def demote(member):
        with closing(connection), suppress(ApiError):
            update_member(clinic.id, member.id, role=Role.CONSULTANT)

    with ThreadPoolExecutor() as executor:
        list(executor.map(demote, admins))

    assert clinic.members.filter(role=Role.ADMIN).count() == 1


def test_ending_sessions_signs_the_member_out_on_every_device(
    admin_client, consultant, create_client
):
    devices = [create_client(consultant), create_client(consultant)]

    admin_client.delete(f"/team/members/{consultant.id}/sessions")

    assert [device.get("/team").status_code for device in devices] == [401, 401]
