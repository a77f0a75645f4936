"""Logging for every process. A record carries the ids of its request, task or cycle."""

import logging
import re
import secrets
import time
from typing import Any

from celery.signals import setup_logging
from flask import Flask, Response, g, has_app_context, request

from tickwell.config import Settings
from tickwell.observability.log_format import LogFormatter

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9-]{8,64}")
# At INFO, Celery logs every periodic task and Flask-Limiter the e-mail address of a refusal.
QUIET_LOGGER_NAMES = ("celery", "flask-limiter")


def bind_log_fields(**fields: Any) -> None:
    """Add `fields` to every later record of the current request or task."""
    g.setdefault("log_fields", {}).update(fields)


def add_bound_fields(record: logging.LogRecord) -> bool:
    if has_app_context():
        vars(record).update(g.get("log_fields", {}))
    return True


def create_log_handler(settings: Settings) -> logging.StreamHandler:
    handler = logging.StreamHandler()
    handler.addFilter(add_bound_fields)
    handler.setFormatter(LogFormatter(settings.secret_values))
    return handler


def configure_logging(app: Flask, settings: Settings) -> None:
    logging.basicConfig(level=settings.log_level, handlers=[create_log_handler(settings)])
    logging.captureWarnings(True)
    for name in QUIET_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)
    app.before_request(start_request_log)
    app.after_request(finish_request_log)


@setup_logging.connect
def keep_logging_configuration(**arguments: Any) -> None:
    """Celery replaces the log level and redirects stdout unless this signal has a receiver."""


def start_request_log() -> None:
    forwarded_id = request.headers.get(REQUEST_ID_HEADER, "")
    is_valid = REQUEST_ID_PATTERN.fullmatch(forwarded_id)
    g.request_id = forwarded_id if is_valid else secrets.token_hex(8)
    g.request_started_at = time.perf_counter()
    bind_log_fields(request_id=g.request_id)


def finish_request_log(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    fields = {
        "method": request.method,
        "path": request.path,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.request_started_at) * 1000, 1),
    }
    logger.info("Request finished", extra=fields)
    return response
