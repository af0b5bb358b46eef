"""Phones and records for the tests of every app that syncs."""

import pytest
from django.core.management import call_command

from accounts.models import Role
from accounts.tests.factories import MemberFactory
from sync.tests.payloads import build_bill, build_farmer, build_visit
from sync.tests.phone import Phone


@pytest.fixture
def admin_phone(admin):
    return Phone(admin)


@pytest.fixture
def phone(consultant):
    return Phone(consultant)


@pytest.fixture
def colleague_phone(clinic):
    """Another consultant of the clinic, with whom nothing is shared yet."""
    return Phone(MemberFactory(clinic=clinic))


@pytest.fixture
def foreign_phone(db):
    """The admin of another clinic."""
    return Phone(MemberFactory(role=Role.ADMIN))


@pytest.fixture
def farmer(phone):
    return phone.create("farmer", build_farmer(), updatedAt="2025-01-01T00:00:00.000Z")


@pytest.fixture
def visit(phone, farmer):
    return phone.create("visit", build_visit(farmer["id"]), updatedAt="2025-01-01T00:00:00.000Z")


@pytest.fixture
def bill(phone, farmer):
    """An unpaid bill of 1000.00."""
    return phone.create("bill", build_bill(farmer["id"]), updatedAt="2025-01-01T00:00:00.000Z")


@pytest.fixture
def variant(admin_phone):
    return admin_phone.create_variant()


@pytest.fixture
def finish_restore():
    """Return a function that runs the operator's step after a database restore."""
    return lambda *arguments: call_command("finish_restore", *arguments)
