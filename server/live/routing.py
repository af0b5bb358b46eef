from channels.generic.websocket import AsyncWebsocketConsumer
from channels.routing import URLRouter
from django.urls import path, re_path

from live.consumers import EventsConsumer


class NotFoundConsumer(AsyncWebsocketConsumer):
    """Refuses the handshake, where URLRouter would raise for an unknown path."""

    async def connect(self) -> None:
        await self.close()


websocket_router = URLRouter(
    [
        path("sync/events", EventsConsumer.as_asgi()),
        re_path("", NotFoundConsumer.as_asgi()),
    ]
)
