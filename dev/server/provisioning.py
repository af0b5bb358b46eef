from collections.abc import Iterable, Mapping

from django.db import transaction

from accounts.models import Member
from accounts.team import create_clinic, create_member


@transaction.atomic
def provision_clinic(name: str, accounts: Iterable[Mapping[str, str]]) -> list[Member]:
    """Create a clinic whose members already have their passwords, without invitations."""
    clinic = create_clinic(name)
    return [
        create_member(
            clinic.id,
            name=account["name"],
            email=account["email"],
            role=account["role"],
            password=account["password"],
        )
        for account in accounts
    ]
