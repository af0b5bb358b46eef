import hashlib
import logging

from django.core.cache import caches
from redis import RedisError
from rest_framework.request import Request
from rest_framework.throttling import AnonRateThrottle, ScopedRateThrottle, SimpleRateThrottle
from rest_framework.views import APIView

logger = logging.getLogger(__name__)


class CacheFallbackThrottle(SimpleRateThrottle):
    """Counts in the shared cache, and in this process's memory while Redis is unreachable."""

    def allow_request(self, request: Request, view: APIView) -> bool:
        try:
            return super().allow_request(request, view)
        except RedisError as error:
            logger.warning("Throttling uses the local cache: %s", type(error).__name__)
            self.cache = caches["local"]
            return super().allow_request(request, view)


class ClientAddressThrottle(CacheFallbackThrottle, AnonRateThrottle):
    scope = "client_address"


class MemberThrottle(CacheFallbackThrottle, ScopedRateThrottle):
    """Limits each signed-in member to the rate of the view's `throttle_scope`."""


class EmailThrottle(CacheFallbackThrottle, ScopedRateThrottle):
    """Limits each `email` in the body, registered or not, to the view's `throttle_scope` rate."""

    def get_cache_key(self, request: Request, view: APIView) -> str | None:
        email = request.data.get("email") if isinstance(request.data, dict) else None
        if not isinstance(email, str):
            return None
        digest = hashlib.sha256(email.strip().lower().encode(errors="replace")).hexdigest()
        return self.cache_format % {"scope": self.scope, "ident": digest}
