import asyncio
import logging
from uuid import UUID

from asgiref.sync import async_to_sync
from channels import DEFAULT_CHANNEL_LAYER
from channels.layers import channel_layers
from django.conf import settings

logger = logging.getLogger(__name__)


def get_group_name(clinic_id: UUID) -> str:
    return f"clinic.{clinic_id}"


def notify_changes(clinic_id: UUID) -> None:
    """Tell the clinic's sockets to pull. A phone that misses it pulls later."""
    _broadcast_event(clinic_id, "clinic.changed")


def notify_sessions_ended(clinic_id: UUID) -> None:
    """Make the clinic's sockets check their sessions now, ahead of their periodic check."""
    _broadcast_event(clinic_id, "sessions.ended")


def _broadcast_event(clinic_id: UUID, event_type: str) -> None:
    """Never raises, because the write that it reports has already committed."""
    try:
        async_to_sync(_send_to_group)(clinic_id, event_type)
    except Exception as error:
        logger.warning("Notification for clinic %s failed: %s", clinic_id, type(error).__name__)


async def _send_to_group(clinic_id: UUID, event_type: str) -> None:
    channel_layer = channel_layers[DEFAULT_CHANNEL_LAYER]
    async with asyncio.timeout(settings.REDIS_TIMEOUT_SECONDS):
        await channel_layer.group_send(get_group_name(clinic_id), {"type": event_type})
