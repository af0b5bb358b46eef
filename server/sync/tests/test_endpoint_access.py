"""Who may call which endpoint. A new URL needs a row here."""

import pytest

from accounts.models import Member
from accounts.tests.factories import MemberFactory
from sync.tests.endpoints import list_endpoints
from sync.tests.phone import Phone

ACTORS = ("no token", "another clinic", "unshared", "shared", "admin", "deactivated")

# The status for each of ACTORS. The path and the body name records of the admin's clinic.
# The actor "another clinic" is an admin too, so a 2xx there concerns its own clinic.
PROTECTED_ENDPOINTS = {
    "GET clinic": (401, 200, 200, 200, 200, 401),
    "GET sync/catalog": (401, 200, 200, 200, 200, 401),
    "GET sync/changes": (401, 200, 200, 200, 200, 401),
    "GET sync/log": (401, 200, 200, 200, 200, 401),
    "POST sync/ops": (401, 200, 200, 200, 200, 401),
    "POST media": (401, 404, 404, 200, 200, 401),
    "GET media/<uuid:key>": (401, 404, 404, 200, 200, 401),
    "DELETE media/<uuid:key>": (401, 404, 404, 204, 204, 401),
    "POST auth/change-password": (401, 204, 204, 204, 204, 401),
    "GET team": (401, 200, 403, 403, 200, 401),
    "POST team/transfer": (401, 400, 403, 403, 200, 401),
    "PATCH team/members/<uuid:member_id>": (401, 404, 403, 403, 200, 401),
    "DELETE team/members/<uuid:member_id>/sessions": (401, 404, 403, 403, 204, 401),
    "POST team/invitations": (401, 201, 403, 403, 201, 401),
    "DELETE team/invitations/<uuid:invitation_id>": (401, 404, 403, 403, 204, 401),
    "POST team/invitations/<uuid:invitation_id>/resend": (401, 404, 403, 403, 200, 401),
    "POST imports/farmers": (401, 200, 403, 403, 200, 401),
    "POST imports/catalog": (401, 200, 403, 403, 200, 401),
    "GET imports/farmers/template": (401, 200, 403, 403, 200, 401),
    "GET imports/catalog/template": (401, 200, 403, 403, 200, 401),
    "GET exports/records": (401, 200, 200, 200, 200, 401),
}

# The status of an empty request, which is the same with any token and with none.
PUBLIC_ENDPOINTS = {
    "GET health": 204,
    "POST auth/login": 400,
    "POST auth/refresh": 400,
    "POST auth/logout": 400,
    "POST auth/forgot": 400,
    "POST auth/reset": 400,
    "POST auth/accept-invitation": 400,
}


@pytest.fixture
def clients(anonymous_client, foreign_phone, colleague_phone, admin_phone, phone, clinic, farmer):
    shared_phone, deactivated_phone = (Phone(MemberFactory(clinic=clinic)) for _ in range(2))
    phone.share(farmer, shared_phone)
    phone.share(farmer, deactivated_phone)
    Member.objects.filter(id=deactivated_phone.member_id).update(active=False)
    phones = (foreign_phone, colleague_phone, shared_phone, admin_phone, deactivated_phone)
    return dict(zip(ACTORS, [anonymous_client, *(each.client for each in phones)], strict=True))


def test_tables_cover_every_endpoint():
    assert list_endpoints() == PROTECTED_ENDPOINTS.keys() | PUBLIC_ENDPOINTS.keys()


@pytest.mark.parametrize("actor", ACTORS)
@pytest.mark.parametrize("endpoint", PROTECTED_ENDPOINTS)
def test_protected_endpoint(clients, send_request, endpoint, actor):
    response = send_request(clients[actor], endpoint)

    assert response.status_code == PROTECTED_ENDPOINTS[endpoint][ACTORS.index(actor)]


@pytest.mark.parametrize("endpoint", PUBLIC_ENDPOINTS)
def test_public_endpoint(clients, send_request, endpoint):
    statuses = {send_request(client, endpoint).status_code for client in clients.values()}

    assert statuses == {PUBLIC_ENDPOINTS[endpoint]}


def test_only_an_admin_uploads_a_logo(phone, admin_phone):
    responses = [each.upload(purpose="logo") for each in (phone, admin_phone)]

    assert [response.status_code for response in responses] == [403, 200]


@pytest.mark.parametrize(
    ("method", "expected"),
    [("get", (401, 404, 200, 200, 200, 401)), ("delete", (401, 404, 403, 403, 204, 401))],
)
def test_logo_access(clients, admin_phone, method, expected):
    path = f"/media/{admin_phone.upload(purpose='logo').json()['key']}"

    statuses = tuple(getattr(client, method)(path).status_code for client in clients.values())

    assert statuses == expected
