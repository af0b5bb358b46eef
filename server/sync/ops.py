from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from accounts.models import Member
from clinics.locking import ClinicLock
from common.fields import truncate_to_milliseconds
from common.records import JsonObject
from sync.models import OpType

# A smaller difference between sentAt and the server's time is the request's transit time.
CLOCK_TOLERANCE = timedelta(seconds=5)


@dataclass(frozen=True)
class Op:
    """A well-formed op, with the member who sent it and the lock under which it is applied."""

    lock: ClinicLock
    member: Member
    id: UUID
    entity: str
    entity_id: UUID
    type: str
    payload: JsonObject
    # Corrected to the server's clock.
    updated_at: datetime
    base_op_id: UUID | None

    @property
    def is_delete(self) -> bool:
        return self.type == OpType.DELETE


@dataclass(frozen=True)
class ClockCorrection:
    """Converts a phone's timestamps by the clock error that its request reveals."""

    received_at: datetime
    sent_at: datetime | None

    def correct_instant(self, instant: datetime) -> datetime:
        clock_error = (self.sent_at or self.received_at) - self.received_at
        if abs(clock_error) > CLOCK_TOLERANCE:
            instant -= clock_error
        return truncate_to_milliseconds(min(instant, self.received_at))
