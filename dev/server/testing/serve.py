"""Serves the API on a free loopback port and a new database, until standard input closes.

The first line of standard output is the server's URL.
"""

import shutil
import signal
import socket
import sys
import threading

import django
import uvicorn
from django.conf import settings
from django.core.management import call_command
from django.db import connection

from dev.server.database import create_missing_database, drop_database


def stop_at_end_of_input(server: uvicorn.Server) -> None:
    sys.stdin.read()
    server.should_exit = True


def serve_api() -> None:
    config = uvicorn.Config(
        "config.asgi:application",
        lifespan="off",
        log_level="error",
        timeout_keep_alive=600,
        timeout_graceful_shutdown=2,
    )
    config.load()
    server = uvicorn.Server(config)
    threading.Thread(target=stop_at_end_of_input, args=[server], daemon=True).start()
    with socket.create_server(("127.0.0.1", 0)) as listener:
        sys.stdout.write(f"http://127.0.0.1:{listener.getsockname()[1]}\n")
        sys.stdout.flush()
        server.run(sockets=[listener])


if __name__ == "__main__":
    # The default action of SIGTERM would skip the finally block.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    django.setup()
    create_missing_database()
    try:
        call_command("migrate", verbosity=0, skip_checks=True)
        connection.close()
        serve_api()
    finally:
        drop_database()
        shutil.rmtree(settings.MEDIA_ROOT, ignore_errors=True)
