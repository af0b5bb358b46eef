from argparse import ArgumentParser
from uuid import UUID

from django.core.management import BaseCommand, CommandError

from clinics.models import Clinic
from operations.admin_invitation import add_admin_arguments, invite_admin


class Command(BaseCommand):
    help = "Mail an admin invitation for an existing clinic, such as when the first one expired."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--clinic-id", required=True, type=UUID)
        add_admin_arguments(parser)

    def handle(
        self, *, clinic_id: UUID, admin_name: str, admin_email: str, **options: object
    ) -> None:
        if not Clinic.objects.filter(id=clinic_id).exists():
            raise CommandError(f"--clinic-id: no clinic has the id {clinic_id}.")
        invitation = invite_admin(clinic_id, admin_name, admin_email)
        self.stdout.write(f"Invited {invitation.email}.")
