"""A loopback HTTP server that answers with queued responses and records the requests."""

import json
import threading
from collections import deque
from contextlib import suppress
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

API_KEY = "sk-secret-0123456789abcdef"
SLOW_BYTE_INTERVAL_SECONDS = 0.02


@dataclass(frozen=True)
class RecordedRequest:
    path: str
    headers: dict[str, str]
    body: dict | None


class ScriptedServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), _Handler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.requests = []
        self.responders = deque()
        self.finished = threading.Event()

    def queue_response(self, body, status=200, headers=None):
        content = body if isinstance(body, bytes) else json.dumps(body).encode()

        def respond(handler):
            handler.send_response(status)
            for name, value in {"Content-Length": len(content), **(headers or {})}.items():
                handler.send_header(name, value)
            handler.end_headers()
            handler.wfile.write(content)

        self.responders.append(respond)

    def queue_slow_response(self, prefix):
        """Send `prefix`, then one space at a time until the test ends."""

        def respond(handler):
            handler.wfile.write(prefix)
            while not self.finished.wait(SLOW_BYTE_INTERVAL_SECONDS):
                handler.wfile.write(b" ")

        self.responders.append(respond)

    def queue_disconnect(self):
        self.responders.append(lambda handler: None)


class _Handler(BaseHTTPRequestHandler):
    def do_GET(self):
        self._respond(None)

    def do_POST(self):
        self._respond(json.loads(self.rfile.read(int(self.headers["Content-Length"]))))

    def _respond(self, body):
        self.server.requests.append(RecordedRequest(self.path, dict(self.headers), body))
        with suppress(ConnectionError):
            self.server.responders.popleft()(self)

    def log_message(self, *args):
        pass
