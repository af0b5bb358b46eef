"""Creates and migrates the dev database, and creates the clinics of dev/accounts.json."""

import json
from pathlib import Path

import django
from django.core.management import call_command

from dev.server.database import create_missing_database

ACCOUNTS_PATH = Path(__file__).parents[1] / "accounts.json"


def create_missing_clinics() -> None:
    # Models can be imported only after django.setup().
    from accounts.models import Member
    from dev.server.provisioning import provision_clinic

    accounts_by_clinic: dict[str, list[dict[str, str]]] = {}
    for account in json.loads(ACCOUNTS_PATH.read_text(encoding="utf-8")):
        accounts_by_clinic.setdefault(account["clinic"], []).append(account)

    for clinic_name, accounts in accounts_by_clinic.items():
        emails = [account["email"] for account in accounts]
        if not Member.objects.filter(email__in=emails).exists():
            provision_clinic(clinic_name, accounts)


if __name__ == "__main__":
    django.setup()
    create_missing_database()
    call_command("migrate", verbosity=0)
    create_missing_clinics()
