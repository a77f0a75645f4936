"""Decorators that protect routes."""

from collections.abc import Callable
from functools import wraps
from typing import Any

from flask import g, request

from tickwell.accounts.models import User, UserSession
from tickwell.accounts.sessions import resume_session
from tickwell.api import Blueprint
from tickwell.config import get_settings
from tickwell.errors import ApiError
from tickwell.extensions import limiter

View = Callable[..., Any]


def require_sign_in(view: View) -> View:
    """Answer 401 without a valid session token. Place it directly below the route decorator."""

    @wraps(view)
    def authenticate_request(*args: Any, **kwargs: Any) -> Any:
        token = request.authorization.token if request.authorization else None
        session = resume_session(token) if token else None
        if session is None:
            raise ApiError(401, "signed_out", "Sign in to continue.")
        g.user_session = session
        return view(*args, **kwargs)

    return Blueprint.doc(security=[{"sessionToken": []}])(authenticate_request)


def limit_outbound_calls(view: View) -> View:
    """Apply OUTBOUND_RATE_LIMIT per user and route. Place it below `require_sign_in`."""

    @wraps(view)
    def apply_limit(*args: Any, **kwargs: Any) -> Any:
        rate_limit = get_settings().outbound_rate_limit
        with limiter.limit(rate_limit, key_func=lambda: get_current_user().id):
            return view(*args, **kwargs)

    return apply_limit


def get_current_session() -> UserSession:
    return g.user_session


def get_current_user() -> User:
    return get_current_session().user
