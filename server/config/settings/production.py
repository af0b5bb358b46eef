"""The default settings. docs/deployment.md lists the environment variables."""

from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *  # noqa: F403
from config.settings.base import DATABASES, REST_FRAMEWORK, env

REQUIRED_VARIABLES = [
    "SECRET_KEY",
    "ALLOWED_HOSTS",
    "DATABASE_URL",
    "REDIS_URL",
    "EMAIL_URL",
    "DEFAULT_FROM_EMAIL",
    "MEDIA_ROOT",
]
MIN_SECRET_KEY_LENGTH = 50

if missing_variables := [name for name in REQUIRED_VARIABLES if not env.ENVIRON.get(name)]:
    raise ImproperlyConfigured(f"Set the environment variables {', '.join(missing_variables)}.")

SECRET_KEY = env.ENVIRON["SECRET_KEY"]
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters.")

ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")

DATABASES["default"]["ENGINE"] = "common.postgresql"
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    # In a burst, requests queue for a connection. The app waits 30 s for a reply.
    "timeout": 25,
    # Caps the reconnection backoff, which otherwise delays recovery by minutes after an outage.
    "reconnect_timeout": 10,
}
# A host that vanishes inside a transaction would hold its clinic's lock until TCP notices.
DATABASES["default"]["OPTIONS"].setdefault("options", "-c idle_in_transaction_session_timeout=2min")

vars().update(env.email("EMAIL_URL"))
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

# A reverse proxy terminates TLS and sets X-Forwarded-Proto and X-Forwarded-For.
REST_FRAMEWORK["NUM_PROXIES"] = env.int("NUM_PROXIES", default=1)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "common.log_formatter.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["stderr"], "level": "INFO"},
    # Their own handlers would print exception messages.
    "loggers": {name: {"handlers": [], "propagate": True} for name in ("django", "uvicorn")},
}
