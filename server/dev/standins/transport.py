"""A threaded WSGI server with keep-alive and dropped connections, which Werkzeug's lacks."""

import contextlib
import socket
import threading
from http.server import BaseHTTPRequestHandler
from socketserver import ThreadingTCPServer
from typing import Any

from flask import Flask, Response, request
from werkzeug.test import EnvironBuilder, run_wsgi_app

DROP_CONNECTION_KEY = "standins.drop_connection"
SHUTDOWN_POLL_SECONDS = 0.05


class Delays:
    """Waits of request handlers, which a reset or a stop ends early."""

    def __init__(self) -> None:
        self._released = threading.Event()

    def wait_seconds(self, seconds: float) -> None:
        self._released.wait(seconds)

    def release_waits(self) -> None:
        released, self._released = self._released, threading.Event()
        released.set()


def drop_connection(delays: Delays, delay_seconds: float = 0) -> Response:
    """Make the server close the current connection without sending the returned response."""
    delays.wait_seconds(delay_seconds)
    request.environ[DROP_CONNECTION_KEY].set()
    return Response()


class HttpServer(ThreadingTCPServer):
    """Not based on HTTPServer, which resolves its own host name when it binds."""

    allow_reuse_address = True
    daemon_threads = True
    request_queue_size = 4096

    def __init__(self, host: str, port: int, app: Flask) -> None:
        self.app = app
        self.connections: set[socket.socket] = set()
        super().__init__((host, port), RequestHandler)
        self.port = self.server_address[1]

    def start(self) -> None:
        arguments = [SHUTDOWN_POLL_SECONDS]
        threading.Thread(target=self.serve_forever, args=arguments, daemon=True).start()

    def stop(self) -> None:
        self.shutdown()
        self.server_close()
        for connection in list(self.connections):
            with contextlib.suppress(OSError):
                connection.shutdown(socket.SHUT_RDWR)


class RequestHandler(BaseHTTPRequestHandler):
    protocol_version = "HTTP/1.1"
    disable_nagle_algorithm = True
    server: HttpServer

    def handle(self) -> None:
        self.server.connections.add(self.connection)
        # Clients that time out close their connection; that is expected here.
        with contextlib.suppress(ConnectionError):
            super().handle()
        self.server.connections.discard(self.connection)

    def run_application(self) -> None:
        environ = EnvironBuilder(
            path=self.path,
            method=self.command,
            headers=list(self.headers.items()),
            data=self.rfile.read(int(self.headers.get("Content-Length", 0))),
            environ_base={"REMOTE_ADDR": self.client_address[0]},
        ).get_environ()
        dropped = environ[DROP_CONNECTION_KEY] = threading.Event()
        chunks, status, headers = run_wsgi_app(self.server.app, environ, buffered=True)
        if dropped.is_set():
            self.close_connection = True
            return
        self.send_response_only(int(status.split()[0]))
        for name, value in headers:
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(b"".join(chunks))

    do_GET = do_POST = do_PATCH = do_DELETE = do_OPTIONS = run_application  # noqa: N815

    def log_message(self, format: str, *args: Any) -> None:
        """Keep the output of `npm run dev` free of request lines."""
