import os
import threading

import pytest
import uvicorn
from channels.layers import channel_layers

from config.asgi import application
from tests.support.api import ApiConnection
from tests.support.deployment import Deployment
from tests.support.processes import find_free_port, wait_until


@pytest.fixture
def deployment(transactional_db, tmp_path):
    redis_url = os.environ.get("REDIS_URL")
    if not redis_url:
        pytest.skip("REDIS_URL is not set, and the production processes need a Redis server.")
    with Deployment(redis_url, tmp_path) as deployment:
        yield deployment


@pytest.fixture
def asgi_api(transactional_db):
    """Serve the ASGI application from a thread of the test process, on the test settings."""
    # The in-memory channel layer belongs to the event loop that first uses it.
    channel_layers.backends.clear()
    api = ApiConnection(find_free_port())
    server = uvicorn.Server(
        uvicorn.Config(application, port=api.port, lifespan="off", log_config=None)
    )
    thread = threading.Thread(target=server.run)
    thread.start()
    wait_until(lambda: server.started, "uvicorn to start")
    yield api
    server.should_exit = True
    thread.join()
