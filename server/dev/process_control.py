"""HTTP control of the stack's processes, for end-to-end tests of outages."""

from collections.abc import Mapping
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread

from dev.processes import ManagedProcess

ACTIONS = {
    "start": ManagedProcess.start,
    "stop": ManagedProcess.stop,
    "kill": ManagedProcess.kill,
    "restart": ManagedProcess.restart,
}


def start_control_server(processes: Mapping[str, ManagedProcess], port: int) -> None:
    """Serve `POST /<process name>/<action>` on loopback. It answers once the action is done."""

    class ControlHandler(BaseHTTPRequestHandler):
        def do_POST(self) -> None:
            name, _, action = self.path.strip("/").partition("/")
            if name not in processes or action not in ACTIONS:
                self.send_error(HTTPStatus.NOT_FOUND)
                return
            ACTIONS[action](processes[name])
            self.send_response(HTTPStatus.NO_CONTENT)
            self.end_headers()

    server = HTTPServer(("127.0.0.1", port), ControlHandler)
    Thread(target=server.serve_forever, daemon=True).start()
