from typing import Any
from urllib.parse import urlencode

from flask import Response, render_template

from tickwell.accounts import service, sessions
from tickwell.accounts.authentication import get_current_session, get_current_user, require_sign_in
from tickwell.accounts.models import User
from tickwell.accounts.schemas import (
    SignInRequestSchema,
    SignInResultSchema,
    SignInTokenSchema,
    UserSchema,
    UserUpdateSchema,
)
from tickwell.api import Blueprint
from tickwell.config import get_settings
from tickwell.extensions import limiter

blueprint = Blueprint("accounts", __name__, template_folder="templates")


@blueprint.route("/auth/request", methods=["POST"])
@limiter.limit(lambda: get_settings().sign_in_address_rate_limit)
@blueprint.arguments(SignInRequestSchema, as_kwargs=True)
@blueprint.response(204)
def request_sign_in_link(email: str) -> None:
    """Mail a one-time sign-in link."""
    # The hash keeps the address out of Redis.
    email_hash = service.hash_token(email)
    with limiter.limit(get_settings().sign_in_email_rate_limit, key_func=lambda: email_hash):
        service.send_sign_in_link(email)


@blueprint.route("/auth/link")
@blueprint.arguments(SignInTokenSchema, location="query", as_kwargs=True)
@blueprint.response(200, {"type": "string"}, content_type="text/html")
def show_sign_in_page(token: str) -> Response:
    """Show the page behind the mailed link. It leaves the token unused: mail scanners load it."""
    query = urlencode({"token": token})
    page = render_template(
        "sign_in_link.html",
        token=token,
        app_link=f"tickwell://sign-in?{query}",
        web_link=f"{get_settings().web_app_url.rstrip('/')}/sign-in?{query}",
    )
    return Response(page, mimetype="text/html")


@blueprint.route("/auth/verify", methods=["POST"])
@blueprint.arguments(SignInTokenSchema, as_kwargs=True)
@blueprint.response(200, SignInResultSchema)
def verify_sign_in_link(token: str) -> dict[str, Any]:
    """Exchange a link's token for a session token."""
    user, is_new_user = service.get_or_create_user(service.consume_sign_in_link(token))
    return {"session_token": sessions.create_session_token(user), "is_new_user": is_new_user}


@blueprint.route("/auth/session", methods=["DELETE"])
@require_sign_in
@blueprint.response(204)
def sign_out() -> None:
    """Sign out on this device."""
    sessions.revoke_session(get_current_session())


@blueprint.route("/auth/sessions", methods=["DELETE"])
@require_sign_in
@blueprint.response(204)
def sign_out_everywhere() -> None:
    """Sign out on every device."""
    sessions.revoke_user_sessions(get_current_user())


@blueprint.route("/me")
@require_sign_in
@blueprint.response(200, UserSchema)
def get_user() -> User:
    """Get the signed-in user."""
    return get_current_user()


@blueprint.route("/me", methods=["PATCH"])
@require_sign_in
@blueprint.arguments(UserUpdateSchema)
@blueprint.response(200, UserSchema)
def update_user(body: dict[str, bool]) -> User:
    """Accept the risk warning."""
    service.accept_risk(get_current_user())
    return get_current_user()
