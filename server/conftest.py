import pytest
from django.core.cache import caches
from rest_framework.test import APIClient

from accounts.models import Role
from accounts.sessions import start_session
from accounts.tests.factories import MemberFactory
from clinics.tests.factories import ClinicFactory

pytest_plugins = ["sync.tests.endpoints", "sync.tests.fixtures"]


@pytest.fixture(autouse=True)
def _isolate_state(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    for cache in caches.all():
        cache.clear()


@pytest.fixture
def clinic(db):
    return ClinicFactory()


@pytest.fixture
def admin(clinic):
    return MemberFactory(clinic=clinic, role=Role.ADMIN)


@pytest.fixture
def consultant(clinic):
    return MemberFactory(clinic=clinic)


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def create_client(db):
    """Return a function that signs a member in on a new device and returns its API client."""

    def create(member):
        client = APIClient()
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {start_session(member).access_token}")
        return client

    return create


@pytest.fixture
def admin_client(create_client, admin):
    return create_client(admin)


@pytest.fixture
def consultant_client(create_client, consultant):
    return create_client(consultant)
