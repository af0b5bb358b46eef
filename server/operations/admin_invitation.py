"""The part that the create_clinic and invite_admin commands share."""

from argparse import ArgumentParser
from uuid import UUID

from django.core.management import CommandError
from rest_framework.exceptions import ValidationError

from accounts.models import Invitation, Role
from accounts.serializers import InviteSerializer
from accounts.team import invite_member
from common.errors import ApiError
from common.serializers import validate_data


def add_admin_arguments(parser: ArgumentParser) -> None:
    parser.add_argument("--admin-name", required=True)
    parser.add_argument("--admin-email", required=True)


def invite_admin(clinic_id: UUID, name: str, email: str) -> Invitation:
    """Validate and invite as the Team endpoint does, and report a refusal as a CommandError."""
    try:
        fields = validate_data(InviteSerializer, {"name": name, "email": email, "role": Role.ADMIN})
        return invite_member(clinic_id, **fields)
    except ValidationError as validation_error:
        error = ApiError.from_validation_error(validation_error)
        raise CommandError(f"--admin-{error.field}: {error.message}") from validation_error
    except ApiError as error:
        raise CommandError(f"--admin-{error.field}: {error.message}") from error
