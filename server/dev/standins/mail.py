"""An SMTP server that keeps what it receives, and a page that shows it."""

import asyncio
import email.policy
import socket
import threading
from dataclasses import dataclass
from datetime import UTC, datetime
from email import message_from_bytes

from aiosmtpd.smtp import SMTP, Envelope, Session
from flask import Blueprint, render_template, request


@dataclass(frozen=True)
class Mail:
    to: list[str]
    sender: str
    subject: str
    text: str
    html: str | None
    received_at: datetime


class Mailbox:
    def __init__(self) -> None:
        self.reset()

    def reset(self) -> None:
        self._messages: list[Mail] = []
        self._is_down = False

    def set_down(self, is_down: bool = True) -> None:
        """Refuse messages with a temporary SMTP error."""
        self._is_down = is_down

    def list_messages(self, to: str | None = None) -> list[Mail]:
        """Return messages, newest first."""
        return [mail for mail in reversed(self._messages) if not to or to.lower() in mail.to]

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        if self._is_down:
            return "451 Service unavailable"
        message = message_from_bytes(envelope.original_content or b"", policy=email.policy.default)
        text, html = message.get_body(("plain",)), message.get_body(("html",))
        self._messages.append(
            Mail(
                to=[recipient.lower() for recipient in envelope.rcpt_tos],
                sender=str(message["From"]),
                subject=str(message["Subject"]),
                text=text.get_content().replace("\r\n", "\n") if text else "",
                html=html.get_content() if html else None,
                received_at=datetime.now(UTC),
            )
        )
        return "250 Message accepted"


class SmtpServer:
    """Runs aiosmtpd on its own event loop; aiosmtpd's Controller cannot bind port 0."""

    def __init__(self, host: str, port: int, mailbox: Mailbox) -> None:
        self._socket = socket.create_server((host, port))
        self.port: int = self._socket.getsockname()[1]
        self._mailbox = mailbox
        self._loop = asyncio.new_event_loop()
        self._stopped = asyncio.Event()
        self._thread = threading.Thread(target=self._run_loop, daemon=True)

    def start(self) -> None:
        self._thread.start()

    def stop(self) -> None:
        self._loop.call_soon_threadsafe(self._stopped.set)
        self._thread.join()

    def _run_loop(self) -> None:
        with asyncio.Runner(loop_factory=lambda: self._loop) as runner:
            runner.run(self._serve_until_stopped())

    async def _serve_until_stopped(self) -> None:
        server = await self._loop.create_server(
            lambda: SMTP(self._mailbox, hostname="localhost", enable_SMTPUTF8=True),
            sock=self._socket,
        )
        await self._stopped.wait()
        server.close()


def create_inbox_blueprint(mailbox: Mailbox) -> Blueprint:
    blueprint = Blueprint("inbox", __name__)

    @blueprint.get("/inbox")
    def show_inbox() -> str:
        return render_template("inbox.html", messages=mailbox.list_messages(request.args.get("to")))

    return blueprint
