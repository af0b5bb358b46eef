"""The production processes of docs/deployment.md, on the test database."""

import os
import re
import sys
from contextlib import ExitStack
from urllib.parse import urlsplit
from uuid import uuid4

from django.conf import settings
from django.db import connection
from redis import Redis

from tests.support.api import ApiConnection
from tests.support.processes import (
    LOOPBACK,
    TIMEOUT_SECONDS,
    BackgroundProcess,
    find_free_port,
    run_python,
    wait_until,
)
from tests.support.smtp import SmtpServer
from tests.support.tcp_proxy import TcpProxy


def create_environment(**variables):
    """Return a complete production environment. Its tokens are valid in the test process too."""
    inherited = {key: value for key, value in os.environ.items() if key != "DJANGO_SETTINGS_MODULE"}
    return {
        **inherited,
        "PYTHONUNBUFFERED": "1",
        "SECRET_KEY": settings.SECRET_KEY,
        "ALLOWED_HOSTS": LOOPBACK,
        "DATABASE_URL": get_test_database_url(),
        "REDIS_URL": f"redis://{LOOPBACK}:{find_free_port()}",
        "EMAIL_URL": f"smtp://{LOOPBACK}:{find_free_port()}",
        "DEFAULT_FROM_EMAIL": "Baagmitra <no-reply@example.com>",
        "MEDIA_ROOT": str(settings.MEDIA_ROOT),
        **variables,
    }


def get_test_database_url():
    url = urlsplit(os.environ.get("DATABASE_URL", "postgres://"))
    return f"{url.scheme}://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}"


class Deployment(ExitStack):
    """Starts API processes and workers, which reach Redis through `redis_proxy` and mail `smtp`."""

    def __init__(self, redis_url, log_directory):
        super().__init__()
        self.log_directory = log_directory
        self.processes = []

        key_prefix = f"test-{uuid4()}"
        self.callback(_delete_keys, redis_url, key_prefix)
        url = urlsplit(redis_url)
        self.redis_proxy = TcpProxy((url.hostname, url.port or 6379))
        self.callback(self.redis_proxy.stop)
        credentials, separator, _ = url.netloc.rpartition("@")
        proxy_address = f"{credentials}{separator}{LOOPBACK}:{self.redis_proxy.port}"

        self.smtp = SmtpServer()
        self.callback(self.smtp.stop)

        self.environment = create_environment(
            REDIS_URL=url._replace(netloc=proxy_address).geturl(),
            REDIS_KEY_PREFIX=key_prefix,
            # With the default, a loaded machine drops live events and leaves jobs to the sweep.
            REDIS_TIMEOUT_SECONDS=str(TIMEOUT_SECONDS),
            EMAIL_URL=f"smtp://{LOOPBACK}:{self.smtp.port}",
        )

    def start_api(self, worker_count=1):
        """Return an ApiConnection whose `process` attribute is the uvicorn process."""
        process = self._start_module(
            f"uvicorn config.asgi:application --port 0 --workers {worker_count} --lifespan off "
            f"--timeout-worker-healthcheck {TIMEOUT_SECONDS}"
        )
        process.wait_for_log("Started server process", worker_count)
        process.wait_for_log("Uvicorn running on")
        api = ApiConnection(int(re.search(r"running on \S+:(\d+)", process.read_log())[1]))
        api.process = process
        wait_until(api.is_reachable, "the API to accept connections")
        return api

    def start_worker(self):
        process = self._start_module(
            "celery --app config worker --loglevel INFO --concurrency 1 --without-mingle"
        )
        process.wait_for_log(" ready.")
        return process

    def run_command(self, *arguments):
        self._run_to_completion(["manage.py", *arguments])

    def sweep_outbox(self):
        """Send the task that Celery beat sends periodically."""
        self._run_to_completion(
            ["-m", "celery", "--app", "config", "call", "outbox.tasks.sweep_outbox"]
        )

    def read_logs(self):
        return "\n".join(process.read_log() for process in self.processes)

    def _run_to_completion(self, arguments):
        result = run_python(arguments, self.environment)
        assert result.returncode == 0, result.stderr

    def _start_module(self, command):
        log_path = self.log_directory / f"process-{len(self.processes)}.log"
        process = BackgroundProcess(
            [sys.executable, "-m", *command.split()],
            log_path,
            cwd=settings.BASE_DIR,
            env=self.environment,
        )
        self.processes.append(process)
        self.callback(process.kill)
        return process


def _delete_keys(redis_url, key_prefix):
    with Redis.from_url(redis_url) as client:
        for key in client.scan_iter(f"{key_prefix}*"):
            client.delete(key)
