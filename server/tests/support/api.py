import json
from contextlib import contextmanager, suppress

import requests
from websockets import ConnectionClosed
from websockets.sync.client import connect

from tests.support.processes import LOOPBACK, TIMEOUT_SECONDS


class ApiConnection:
    """Calls an API server on a loopback port with the header that a TLS proxy adds."""

    def __init__(self, port):
        self.port = port

    def send(self, method, path, body=None, *, access_token=None, headers=None, **options):
        headers = {"X-Forwarded-Proto": "https", **(headers or {})}
        if access_token:
            headers["Authorization"] = f"Bearer {access_token}"
        with requests.Session() as session:
            session.trust_env = False
            return session.request(
                method,
                f"http://{LOOPBACK}:{self.port}{path}",
                json=body,
                headers=headers,
                timeout=TIMEOUT_SECONDS,
                allow_redirects=False,
                **options,
            )

    def is_reachable(self):
        try:
            return self.send("GET", "/health").ok
        except requests.ConnectionError:
            return False

    def open_socket(self, path="/sync/events"):
        url = f"ws://{LOOPBACK}:{self.port}{path}"
        return connect(url, proxy=None, open_timeout=TIMEOUT_SECONDS)

    @contextmanager
    def subscribe(self, access_token):
        """Open the events socket and wait until it is ready."""
        with self.open_socket() as socket:
            socket.send(json.dumps({"accessToken": access_token}))
            assert receive_event(socket) == {"type": "ready"}
            yield socket


def receive_event(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))


def wait_for_close_code(socket):
    """Skip the remaining events and return the code with which the server closed the socket."""
    with suppress(ConnectionClosed):
        while True:
            receive_event(socket)
    return socket.close_code
