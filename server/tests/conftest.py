import os
import shutil
import socket
import threading

import pytest
import uvicorn
from channels.layers import channel_layers

from config.asgi import application
from tests.support.api import ApiConnection
from tests.support.deployment import Deployment
from tests.support.processes import LOOPBACK, BackgroundProcess, find_free_port, wait_until


@pytest.fixture(scope="session")
def redis_url(tmp_path_factory):
    """Return REDIS_URL, or else the URL of a private Redis server."""
    if url := os.environ.get("REDIS_URL"):
        yield url
        return
    if not shutil.which("redis-server"):
        pytest.skip("The production processes need REDIS_URL or redis-server.")
    directory, port = tmp_path_factory.mktemp("redis"), find_free_port()
    command = ["redis-server", "--bind", LOOPBACK, "--port", str(port), "--save", ""]
    server = BackgroundProcess(command, directory / "redis.log", cwd=directory)
    try:
        server.wait_for_log("Ready to accept connections")
        yield f"redis://{LOOPBACK}:{port}"
    finally:
        server.kill()


@pytest.fixture
def deployment(redis_url, transactional_db, tmp_path):
    with Deployment(redis_url, tmp_path) as deployment:
        yield deployment


@pytest.fixture
def asgi_api(transactional_db):
    """Serve the ASGI application from a thread of the test process, on the test settings."""
    # The in-memory channel layer belongs to the event loop that first uses it.
    channel_layers.backends.clear()
    server = uvicorn.Server(uvicorn.Config(application, lifespan="off", log_config=None))
    with socket.create_server((LOOPBACK, 0)) as listener:
        thread = threading.Thread(target=server.run, args=([listener],))
        thread.start()
        wait_until(lambda: server.started, "uvicorn to start")
        yield ApiConnection(listener.getsockname()[1])
        server.should_exit = True
        thread.join()
