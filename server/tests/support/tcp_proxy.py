import select
import socket
import socketserver
import threading
from contextlib import suppress

from tests.support.processes import LOOPBACK, wait_until


class TcpProxy(socketserver.ThreadingTCPServer):
    """Forwards a loopback port to `target_address`, a (host, port) pair or a Unix socket's path.

    Set `drops_data` to leave the connections open and unanswered.
    """

    daemon_threads = True

    def __init__(self, target_address):
        super().__init__((LOOPBACK, 0), _ForwardingHandler)
        self.target_address = target_address
        self.port = self.server_address[1]
        self.is_available = True
        self.drops_data = False
        self.open_connections = set()
        threading.Thread(target=self.serve_forever, args=(0.05,), daemon=True).start()

    def start_outage(self):
        """Refuse new connections, and return when every open one is closed."""
        self.is_available = False
        connections = self.open_connections.copy()
        wait_until(lambda: not connections & self.open_connections, "the connections to close")

    def end_outage(self):
        self.is_available = True

    def process_request(self, request, client_address):
        self.open_connections.add(request)
        super().process_request(request, client_address)

    def close_request(self, request):
        super().close_request(request)
        self.open_connections.discard(request)

    def stop(self):
        self.is_available = False
        self.shutdown()
        self.server_close()


class _ForwardingHandler(socketserver.BaseRequestHandler):
    def handle(self):
        with suppress(OSError), _connect(self.server.target_address) as upstream:
            peers = {self.request: upstream, upstream: self.request}
            while self.server.is_available:
                for source in select.select(peers, [], [], 0.05)[0]:
                    data = source.recv(65536)
                    if not data or not self.server.is_available:
                        return
                    if not self.server.drops_data:
                        peers[source].sendall(data)


def _connect(address):
    if isinstance(address, tuple):
        return socket.create_connection(address)
    unix_socket = socket.socket(socket.AF_UNIX)
    unix_socket.connect(address)
    return unix_socket
