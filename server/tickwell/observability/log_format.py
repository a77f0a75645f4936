"""One JSON object per log record.

gunicorn's master imports this module before gevent patches `ssl`, so it must not import Flask.
"""

import re
from collections.abc import Iterable
from typing import Any

from pythonjsonlogger.json import JsonFormatter

REDACTED = "[redacted]"
# Sign-in tokens travel in query strings, and libraries quote URLs in their error messages.
QUERY_STRING = re.compile(r"\?[\w%.-]+=[^\s'\"]*")


class LogFormatter(JsonFormatter):
    """Removes query strings and each value of `secrets` from messages and tracebacks."""

    def __init__(self, secrets: Iterable[str] = ()) -> None:
        super().__init__(
            ["levelname", "name", "message", "process"],
            rename_fields={"levelname": "level", "name": "logger", "exc_info": "traceback"},
            timestamp="time",
        )
        self._secrets = [secret for secret in secrets if secret]

    def process_log_record(self, log_data: dict[str, Any]) -> dict[str, Any]:
        for name in ("message", "traceback"):
            if isinstance(log_data.get(name), str):
                log_data[name] = self._redact_text(log_data[name])
        return log_data

    def _redact_text(self, text: str) -> str:
        for secret in self._secrets:
            text = text.replace(secret, REDACTED)
        return QUERY_STRING.sub(f"?{REDACTED}", text)
