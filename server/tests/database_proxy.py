"""A TCP proxy to the test database, whose connections a test can break."""

import select
import socket
from contextlib import suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer

from sqlalchemy import make_url


class DatabaseProxy(ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, database_url):
        super().__init__(("127.0.0.1", 0), ForwardingHandler)
        url = make_url(database_url)
        self.upstream_address = (url.host or "127.0.0.1", url.port or 5432)
        proxy_url = url.set(host="127.0.0.1", port=self.server_address[1])
        self.database_url = proxy_url.render_as_string(hide_password=False)
        self.is_available = True
        self.client_sockets = set()
        self.half_open_sockets = set()

    def verify_request(self, request, client_address):
        return self.is_available

    def start_outage(self):
        self.is_available = False
        for client_socket in list(self.client_sockets):
            with suppress(OSError):
                client_socket.shutdown(socket.SHUT_RDWR)

    def end_outage(self):
        self.is_available = True

    def make_connections_half_open(self):
        """Discard the traffic of the current connections without closing them."""
        self.half_open_sockets = set(self.client_sockets)


class ForwardingHandler(BaseRequestHandler):
    def handle(self):
        self.server.client_sockets.add(self.request)
        with socket.create_connection(self.server.upstream_address) as upstream, suppress(OSError):
            peers = {self.request: upstream, upstream: self.request}
            while True:
                readable_sockets, _, _ = select.select(list(peers), [], [])
                for source in readable_sockets:
                    data = source.recv(65_536)
                    if not data:
                        return
                    if self.request not in self.server.half_open_sockets:
                        peers[source].sendall(data)
