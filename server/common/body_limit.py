import json
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from django.conf import settings

from common.exception_handler import create_body_size_error

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[[dict[str, Any], Receive, Send], Awaitable[None]]


class BodyLimitMiddleware:
    """Refuses an oversized body with 413 before Django's ASGI handler spools all of it to disk."""

    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        headers = dict(scope["headers"])
        max_size = _get_max_size(headers.get(b"content-type", b""))
        if int(headers.get(b"content-length", 0)) > max_size:
            await _send_size_error(send, max_size)
            return

        # A chunked body declares no length.
        received_size = 0

        async def receive_within_limit() -> Message:
            nonlocal received_size
            message = await receive()
            received_size += len(message.get("body", b""))
            if received_size <= max_size:
                return message
            await _send_size_error(send, max_size)
            return {"type": "http.disconnect"}

        await self.application(scope, receive_within_limit, send)


def _get_max_size(content_type: bytes) -> int:
    if content_type.lower().startswith(b"multipart/form-data"):
        return settings.MAX_MULTIPART_BODY_SIZE
    return settings.DATA_UPLOAD_MAX_MEMORY_SIZE


async def _send_size_error(send: Send, max_size: int) -> None:
    error = create_body_size_error(max_size)
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": error.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": json.dumps(error.to_body()).encode()})
