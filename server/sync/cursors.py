from base64 import urlsafe_b64decode, urlsafe_b64encode
from dataclasses import dataclass
from uuid import UUID

from common.error_codes import ErrorCode
from common.errors import ApiError


@dataclass(frozen=True)
class Cursor:
    """A phone's position in the clinic's changes. It expires with the epoch or a role change."""

    epoch: UUID
    role: str
    # The version of the member's own row, which reveals a role that changed and changed back.
    member_version: int
    version: int
    # The count from the start of a pull, carried along so that later pages do not count again.
    remaining_count: int = 0

    def encode(self) -> str:
        parts = [self.epoch.hex, self.role, self.member_version, self.version, self.remaining_count]
        text = ":".join(map(str, parts))
        return urlsafe_b64encode(text.encode()).decode().rstrip("=")

    @classmethod
    def decode(cls, encoded_cursor: str) -> "Cursor":
        try:
            text = urlsafe_b64decode(f"{encoded_cursor}==").decode()
            epoch, role, member_version, version, remaining_count = text.split(":")
            return cls(UUID(epoch), role, int(member_version), int(version), int(remaining_count))
        except ValueError as error:
            raise ApiError(
                ErrorCode.INVALID_CURSOR, "cursor was not issued by this server.", field="cursor"
            ) from error
