"""Every synced entity. A new one needs a model, a serializer, a handler and a line here."""

from typing import Any

from sync.handlers.base import EntityHandler
from sync.handlers.bill import BillHandler
from sync.handlers.catalog import (
    ProductHandler,
    ProductTypeHandler,
    SubProductHandler,
    VariantHandler,
)
from sync.handlers.clinic import ClinicHandler
from sync.handlers.consultancy import ConsultancyHandler
from sync.handlers.farmer import FarmerHandler
from sync.handlers.farmer_share import FarmerShareHandler
from sync.handlers.member import MemberHandler
from sync.handlers.payment import PaymentHandler
from sync.handlers.schedule_template import ScheduleTemplateHandler
from sync.handlers.season_cycle import SeasonCycleHandler
from sync.handlers.visit import VisitHandler

_ALL_HANDLERS: list[EntityHandler[Any]] = [
    ClinicHandler(),
    MemberHandler(),
    ProductTypeHandler(),
    ProductHandler(),
    SubProductHandler(),
    VariantHandler(),
    FarmerHandler(),
    FarmerShareHandler(),
    SeasonCycleHandler(),
    ConsultancyHandler(),
    VisitHandler(),
    ScheduleTemplateHandler(),
    BillHandler(),
    PaymentHandler(),
]

HANDLERS = {handler.entity: handler for handler in _ALL_HANDLERS}
