"""The test server's settings on the DATABASE_URL and MEDIA_ROOT that the caller manages."""

from config.settings.base import DATABASES, env
from dev.server.testing.settings import *  # noqa: F403

DATABASES["default"]["NAME"] = env.db("DATABASE_URL")["NAME"]
MEDIA_ROOT = env.str("MEDIA_ROOT")
