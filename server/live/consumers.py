import asyncio
import json
import logging
from typing import Any
from uuid import UUID

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer
from rest_framework_simplejwt.tokens import AccessToken

from accounts.models import DeviceSession
from accounts.sessions import filter_valid_sessions, find_session
from clinics.notifications import get_group_name

logger = logging.getLogger(__name__)

EVENTS_PATH = "/sync/events"
AUTHENTICATION_TIMEOUT_SECONDS = 10
SESSION_CHECK_INTERVAL_SECONDS = 60

CLOSE_UNAUTHORIZED = 4401
CLOSE_AUTHENTICATION_TIMEOUT = 4408
CLOSE_SERVER_ERROR = 4500


class EventsConsumer(AsyncJsonWebsocketConsumer):
    """Tells a phone that changes are available. It sends no record data: the phone pulls.

    The phone's first message is `{"accessToken": ...}`, which keeps the token out of URLs and logs.
    The server replies `{"type": "ready"}`, then sends `{"type": "changes"}` after each write.
    """

    session: DeviceSession | None = None
    timer: asyncio.Task[None] | None = None

    async def __call__(self, *args: Any, **kwargs: Any) -> None:  # noqa: ANN401
        # disconnect() does not run when the channel layer raises.
        try:
            await super().__call__(*args, **kwargs)
        finally:
            self._cancel_timer()

    async def connect(self) -> None:
        if self.scope["path"] != EVENTS_PATH:
            await self.close()
            return
        await self.accept()
        self.timer = asyncio.create_task(self._close_after_timeout())

    async def receive(
        self,
        text_data: str | None = None,
        bytes_data: bytes | None = None,
        **kwargs: Any,  # noqa: ANN401
    ) -> None:
        if self.session is not None:
            return
        self._cancel_timer()
        access_token = _parse_access_token(text_data)
        self.session = await database_sync_to_async(find_session)(AccessToken, access_token)
        if self.session is None:
            await self.close(CLOSE_UNAUTHORIZED)
            return
        # Channels leaves the groups in this list on disconnect.
        self.groups = [get_group_name(self.session.member.clinic_id)]
        await self._join_groups()
        await self.send_json({"type": "ready"})
        self.timer = asyncio.create_task(self._check_session_periodically())

    async def clinic_changed(self, event: dict[str, str]) -> None:
        if self.session is not None:
            await self.send_json({"type": "changes"})

    async def sessions_ended(self, event: dict[str, str]) -> None:
        await self._close_if_session_ended()

    async def _close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(CLOSE_AUTHENTICATION_TIMEOUT)

    async def _check_session_periodically(self) -> None:
        """The channel layer delivers at most once, and group membership expires or is lost."""
        try:
            while self.session is not None:
                await asyncio.sleep(SESSION_CHECK_INTERVAL_SECONDS)
                await self._join_groups()
                await self._close_if_session_ended()
        except Exception:
            logger.exception("The periodic session check failed")
            await self.close(CLOSE_SERVER_ERROR)

    async def _close_if_session_ended(self) -> None:
        if self.session is not None and not await _is_session_valid(self.session.id):
            self.session = None
            await self.close(CLOSE_UNAUTHORIZED)

    async def _join_groups(self) -> None:
        for group in self.groups:
            await self.channel_layer.group_add(group, self.channel_name)

    def _cancel_timer(self) -> None:
        if self.timer is not None:
            self.timer.cancel()


@database_sync_to_async
def _is_session_valid(session_id: UUID) -> bool:
    return filter_valid_sessions().filter(id=session_id).exists()


def _parse_access_token(text_data: str | None) -> str:
    """Return the message's `accessToken`, or an empty string if the message is malformed."""
    try:
        return str(json.loads(text_data or "")["accessToken"])
    except (ValueError, KeyError, TypeError, RecursionError):
        return ""
