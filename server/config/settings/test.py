"""Settings for pytest, mypy and schema generation. They use PostgreSQL and never Redis."""

from config.settings.base import *  # noqa: F403
from config.settings.base import LOCAL_CACHE

SECRET_KEY = "test-secret-key-that-signs-nothing-outside-the-tests"  # noqa: S105
ALLOWED_HOSTS = ["testserver", "localhost", "127.0.0.1"]
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

CACHES = {"default": LOCAL_CACHE, "local": LOCAL_CACHE}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
# It also bounds the in-memory channel layer, which a loaded machine can stall.
REDIS_TIMEOUT_SECONDS = 90
CELERY_TASK_ALWAYS_EAGER = True
CELERY_BROKER_URL = "memory://"
