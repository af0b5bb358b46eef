"""Settings for `npm run dev`. Without REDIS_URL, tasks run in process. Mail goes to stdout."""

from config.settings.base import *  # noqa: F403
from config.settings.base import BASE_DIR, MIDDLEWARE, env

SECRET_KEY = "dev-secret-key-that-signs-nothing-outside-development"  # noqa: S105
# A phone reaches the server by this computer's address on the local network.
ALLOWED_HOSTS = ["*"]
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR.parent / "dev" / "data" / "media"))

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "handlers": {"console": {"class": "logging.StreamHandler"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="WARNING")},
    "loggers": {"django": {"level": env.str("LOG_LEVEL", default="WARNING")}},
}

# The browser preview calls the API from another loopback port.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1)(:\d+)?$"]
CORS_ALLOW_HEADERS = ["authorization", "content-type", "if-none-match"]
CORS_EXPOSE_HEADERS = ["ETag", "Retry-After"]
