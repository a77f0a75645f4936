"""Limits on Socket.IO connections. They bypass Flask's routing, and so `request_limit.py`."""

from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask
from limits import parse_many
from redis import RedisError

from tickwell.config import get_settings
from tickwell.errors import HTTP_ERRORS, ApiError, handle_api_error
from tickwell.extensions import limiter, socketio

SOCKET_PATH = "/socket.io"
# A client sends only its session token.
MAX_MESSAGE_BYTES = 4096
# Socket.IO keeps a connection without a session open for as long as it answers pings.
AUTHENTICATION_TIMEOUT_SECONDS = 10


def consume_socket_allowance(client_key: str) -> bool:
    """Count one attempt against SOCKET_RATE_LIMIT and return whether it is within the limit."""
    limits = parse_many(get_settings().socket_rate_limit)
    try:
        return all(limiter.limiter.hit(limit, "socket", client_key) for limit in limits)
    except RedisError:
        # A socket that is already connected receives events again as soon as Redis is back.
        return True


class SocketLimitMiddleware:
    """Limits handshakes per client address, and closes connections that have no session."""

    def __init__(self, app: Flask) -> None:
        self._app = app
        self._wsgi_app: WSGIApplication = app.wsgi_app
        self._is_monitoring = False

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if not environ["PATH_INFO"].startswith(SOCKET_PATH):
            return self._wsgi_app(environ, start_response)

        with self._app.app_context():
            if not consume_socket_allowance(f"address:{environ.get('REMOTE_ADDR')}"):
                refusal = handle_api_error(ApiError(429, *HTTP_ERRORS[429]))
                return self._app.make_response(refusal)(environ, start_response)

        # Started here, so that it runs in each API process and in no Celery worker.
        if not self._is_monitoring:
            self._is_monitoring = True
            socketio.start_background_task(close_unauthenticated_connections)
        return self._wsgi_app(environ, start_response)


def list_unauthenticated_connections() -> set[str]:
    """Return the Engine.IO ids of this process's connections that have no admitted socket."""
    manager = socketio.server.manager
    return {
        connection_id
        for connection_id in list(socketio.server.eio.sockets)
        # A socket has an id while its attempt is checked, but is not connected yet.
        if not manager.is_connected(manager.sid_from_eio_sid(connection_id, "/"), "/")
    }


def close_unauthenticated_connections() -> None:
    while True:
        earlier_ids = list_unauthenticated_connections()
        socketio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        for connection_id in earlier_ids & list_unauthenticated_connections():
            # `disconnect` waits until the close packet is written.
            socketio.start_background_task(socketio.server.eio.disconnect, connection_id)
