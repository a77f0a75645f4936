"""REQUEST_RATE_LIMIT, which applies to all routes together."""

from flask import request
from flask_limiter.util import get_remote_address

from tickwell.accounts.sessions import decode_session_id
from tickwell.config import get_settings
from tickwell.extensions import limiter

EXEMPT_ENDPOINTS = {"health.get_health"}
# These have an allowance of their own, so that other requests cannot use up an owner's Stop.
STOP_ENDPOINTS = {"trading.stop_bot", "trading.stop_all_bots", "trading.close_position"}


def get_client_key() -> str:
    """Identify the session, because many users can share one address. This reads no database."""
    token = request.authorization.token if request.authorization else None
    session_id = decode_session_id(token) if token else None
    return f"session:{session_id}" if session_id else f"address:{get_remote_address()}"


def apply_request_limit() -> None:
    # A CORS preflight carries no token, so it would count against the address.
    if request.method == "OPTIONS" or request.endpoint in EXEMPT_ENDPOINTS:
        return
    scope = "stop" if request.endpoint in STOP_ENDPOINTS else "general"
    with limiter.shared_limit(get_settings().request_rate_limit, scope, key_func=get_client_key):
        return
