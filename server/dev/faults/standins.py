"""Stand-ins that report each request before they answer it, so its sender is still waiting."""

from collections.abc import Callable
from wsgiref.types import WSGIApplication

from flask import Flask, request
from werkzeug.middleware.dispatcher import DispatcherMiddleware

from dev.faults.stack import SENDER_NAMES
from dev.ports import LOOPBACK
from dev.standins import Standins
from dev.standins.exchange.gateway import Call


class ObservedStandins(Standins):
    def __init__(self) -> None:
        # The first argument of both is the name of the process that sent the request.
        self.on_exchange_call: Callable[[str, Call], None] = lambda sender, call: None
        self.on_model_call: Callable[[str, str], None] = lambda sender, api_key: None
        super().__init__(LOOPBACK, http_port=0, smtp_port=0, state_file=None)
        self.exchange.set_options(weight_limit=None)

    def _create_app(self) -> Flask:
        app = super()._create_app()
        app.before_request(self._report_request)
        mounts: dict[str, WSGIApplication] = {f"/{name}": app.wsgi_app for name in SENDER_NAMES}
        app.wsgi_app = DispatcherMiddleware(app.wsgi_app, mounts)  # type: ignore[method-assign]
        return app

    def _report_request(self) -> None:
        sender = request.script_root.removeprefix("/")
        if request.blueprint == "exchange":
            with self.exchange.lock:
                call = self.exchange.gateway.parse_call(request.path[1:], request.get_json(), "")
            self.on_exchange_call(sender, call)
        elif request.endpoint == "providers.generate_reply":
            self.on_model_call(sender, request.headers["Authorization"].removeprefix("Bearer "))
