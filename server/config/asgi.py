import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
django_application = get_asgi_application()

# These modules import models and settings, which the call above loads.
from common.body_limit import BodyLimitMiddleware  # noqa: E402
from live.consumers import EventsConsumer  # noqa: E402

application = ProtocolTypeRouter(
    {"http": BodyLimitMiddleware(django_application), "websocket": EventsConsumer.as_asgi()}
)
