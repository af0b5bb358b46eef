"""Settings for the server that Jest and the screenshots start. Each process has its own data."""

import tempfile
import uuid
from pathlib import Path

from config.settings.base import DATABASES, REST_FRAMEWORK
from dev.server.settings import *  # noqa: F403

RUN_ID = uuid.uuid4().hex[:12]

DATABASES["default"]["NAME"] = f"{DATABASES['default']['NAME'][:40]}_test_{RUN_ID}"
DATABASES["default"].setdefault("OPTIONS", {}).update(
    options="-c synchronous_commit=off", pool={"min_size": 1, "max_size": 8}
)
MEDIA_ROOT = str(Path(tempfile.gettempdir()) / f"baagmitra-media-{RUN_ID}")

ALLOWED_HOSTS = ["127.0.0.1", "localhost"]
ROOT_URLCONF = "dev.server.testing.urls"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
EMAIL_BACKEND = "django.core.mail.backends.locmem.EmailBackend"
CELERY_TASK_ALWAYS_EAGER = True
# A loaded machine must not drop a live event.
REDIS_TIMEOUT_SECONDS = 90

REST_FRAMEWORK["DEFAULT_AUTHENTICATION_CLASSES"] = [
    "dev.server.testing.authentication.ExpirableAuthentication"
]
# Every test calls from the same address.
REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"]["client_address"] = None
