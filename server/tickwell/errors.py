"""The API's one error shape: {"code", "reason", "fields"}. `reason` is text for the user."""

import logging
from collections.abc import Iterator
from typing import Any, Self

import kombu.exceptions
import redis
import sqlalchemy.exc
from flask import Flask
from flask.typing import ResponseReturnValue
from marshmallow import Schema, fields
from werkzeug.exceptions import HTTPException

from tickwell.exchange.errors import ExchangeError

logger = logging.getLogger(__name__)

HTTP_ERRORS = {
    400: ("bad_request", "The request could not be read."),
    404: ("not_found", "There is nothing at this address."),
    405: ("method_not_allowed", "This action is not available here."),
    413: ("too_large", "The request is too large."),
    429: ("rate_limited", "Too many requests. Wait a moment and try again."),
}
SERVER_ERROR = ("server_error", "Something went wrong on our side. Try again.")
# MySQL or Redis is unreachable or has no free connection. kombu wraps the broker's Redis errors.
OUTAGE_ERRORS = (
    sqlalchemy.exc.OperationalError,
    sqlalchemy.exc.InterfaceError,
    sqlalchemy.exc.TimeoutError,
    redis.ConnectionError,
    redis.TimeoutError,
    kombu.exceptions.OperationalError,
)


class ErrorSchema(Schema):
    code = fields.String(required=True)
    reason = fields.String(required=True)
    field_messages = fields.Dict(fields.String(), fields.String(), data_key="fields", required=True)


class ApiError(Exception):
    def __init__(
        self, status: int, code: str, reason: str, fields: dict[str, str] | None = None
    ) -> None:
        super().__init__(f"{status} {code}: {reason}")
        self.status = status
        self.code = code
        self.reason = reason
        self.fields = fields or {}

    @classmethod
    def for_field(cls, field_name: str, reason: str) -> Self:
        """Return a 422 that the app shows at the camelCase field `field_name`."""
        return cls(422, "invalid_input", reason, {field_name: reason})

    @classmethod
    def for_missing(cls, resource_name: str) -> Self:
        return cls(404, "not_found", f"This {resource_name} does not exist.")


def flatten_messages(messages: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield (dotted field name, first message). An error in a list item belongs to the list."""
    if not isinstance(messages, dict):
        yield ".".join(path), str(messages[0])
        return
    for key, nested in messages.items():
        is_field_name = isinstance(key, str) and key != "_schema"
        yield from flatten_messages(nested, (*path, key) if is_field_name else path)


def convert_validation_messages(messages: dict[Any, Any]) -> ApiError:
    entries = list(flatten_messages(messages))
    field_messages = {name: message for name, message in entries if name}
    return ApiError(422, "invalid_input", entries[0][1], field_messages)


def handle_api_error(error: ApiError) -> ResponseReturnValue:
    return {"code": error.code, "reason": error.reason, "fields": error.fields}, error.status


def handle_http_exception(error: HTTPException) -> ResponseReturnValue:
    status = error.code or 500
    if status == 422:
        # webargs attaches its messages, keyed by location ("json", "query").
        (messages,) = vars(error)["data"]["messages"].values()
        return handle_api_error(convert_validation_messages(messages))
    fallback = SERVER_ERROR if status >= 500 else HTTP_ERRORS[400]
    return handle_api_error(ApiError(status, *HTTP_ERRORS.get(status, fallback)))


def handle_outage(error: Exception) -> ResponseReturnValue:
    logger.error("Storage is unavailable: %s: %s", type(error).__name__, error)
    reason = "The service is temporarily unavailable. Try again in a moment."
    return handle_api_error(ApiError(503, "unavailable", reason))


def handle_exchange_error(error: ExchangeError) -> ResponseReturnValue:
    reason = "The exchange is busy or not answering. Try again in a minute."
    return handle_api_error(ApiError(503, "exchange_unavailable", reason))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(ExchangeError, handle_exchange_error)
    for error_class in OUTAGE_ERRORS:
        app.register_error_handler(error_class, handle_outage)
