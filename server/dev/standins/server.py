"""Assembly and lifecycle of all stand-ins."""

import threading
from pathlib import Path

from flask import Flask

from . import feeds
from .controls import create_control_blueprint
from .exchange.routes import create_exchange_blueprint
from .exchange.simulator import Exchange
from .mail import Mailbox, SmtpServer, create_inbox_blueprint
from .messenger import Messenger, create_messenger_blueprint
from .providers.routes import create_provider_blueprint
from .providers.simulator import Providers
from .transport import Delays, HttpServer

SETTLEMENT_INTERVAL_SECONDS = 1


class Standins:
    def __init__(self, host: str, http_port: int, smtp_port: int, state_file: Path | None) -> None:
        self.exchange = Exchange()
        self.providers = Providers()
        self.mailbox = Mailbox()
        self.messenger = Messenger()
        self._state_file = state_file
        if state_file:
            self.exchange.load_records(state_file)
        self._delays = Delays()
        self._stopped = threading.Event()
        self._settlement_thread = threading.Thread(target=self._settle_periodically, daemon=True)
        # SMTP binds first, so an open HTTP port means that everything is listening.
        self._smtp_server = SmtpServer(host, smtp_port, self.mailbox)
        self._http_server = HttpServer(host, http_port, self._create_app())
        self.url = f"http://{host}:{self._http_server.port}"
        self.smtp_port = self._smtp_server.port

    def start(self) -> None:
        self._http_server.start()
        self._smtp_server.start()
        self._settlement_thread.start()

    def reset(self) -> None:
        """Discard all accounts, prices, options, faults, replies, messages and counters."""
        for standin in (self.exchange, self.providers, self.mailbox, self.messenger):
            standin.reset()
        self._delays.release_waits()

    def stop(self) -> None:
        self._stopped.set()
        self._http_server.stop()
        self._smtp_server.stop()
        self._delays.release_waits()
        self._settlement_thread.join()
        self._save_state()

    def _create_app(self) -> Flask:
        app = Flask(__name__)
        app.register_blueprint(create_exchange_blueprint(self.exchange, self._delays))
        app.register_blueprint(create_provider_blueprint(self.providers, self._delays))
        app.register_blueprint(create_messenger_blueprint(self.messenger, self._delays))
        app.register_blueprint(create_inbox_blueprint(self.mailbox))
        app.register_blueprint(feeds.blueprint)
        app.register_blueprint(create_control_blueprint(self))
        return app

    def _settle_periodically(self) -> None:
        while not self._stopped.wait(SETTLEMENT_INTERVAL_SECONDS):
            self.exchange.settle_accounts()
            self._save_state()

    def _save_state(self) -> None:
        if self._state_file:
            self.exchange.save_records(self._state_file)


def start_standins(
    http_port: int = 0,
    smtp_port: int = 0,
    host: str = "127.0.0.1",
    state_file: Path | None = None,
) -> Standins:
    """Serve the stand-ins from background threads. Port 0 selects a free port."""
    standins = Standins(host, http_port, smtp_port, state_file)
    standins.start()
    return standins
