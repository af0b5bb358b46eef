from argparse import ArgumentParser

from django.core.management import BaseCommand, CommandError
from django.db import transaction

from accounts.team import create_clinic
from common.models import MAX_NAME_LENGTH
from operations.admin_invitation import add_admin_arguments, invite_admin


class Command(BaseCommand):
    help = "Create a clinic and mail an invitation to its first admin."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--name", required=True)
        add_admin_arguments(parser)

    def handle(self, *, name: str, admin_name: str, admin_email: str, **options: object) -> None:
        if not 1 <= len(name.strip()) <= MAX_NAME_LENGTH:
            raise CommandError(f"--name must have 1 to {MAX_NAME_LENGTH} characters.")
        with transaction.atomic():
            clinic = create_clinic(name.strip())
            invitation = invite_admin(clinic.id, admin_name, admin_email)
        self.stdout.write(f"Created clinic {clinic.id} and invited {invitation.email}.")
