"""What the sync engine derives from a model: its entity name and who may see its rows."""

from dataclasses import dataclass
from uuid import UUID

from django.apps import apps

from common.models import SyncedModel
from farmers.models import FarmerRecord


@dataclass(frozen=True)
class Scope:
    """Who sees a record: its farmer's members, its owner alone, or with neither the clinic."""

    farmer_id: UUID | None = None
    owner_id: UUID | None = None


def get_entity_name(model: type[SyncedModel]) -> str:
    """Return the name on the wire: FarmerShare becomes "farmerShare"."""
    return model.__name__[0].lower() + model.__name__[1:]


def list_farmer_record_models() -> list[type[FarmerRecord]]:
    return [model for model in apps.get_models() if issubclass(model, FarmerRecord)]
