"""Replacing the connection and deleting a secret can stop bots, so those routes are in trading."""

from typing import Any

from flask import Response, jsonify

from tickwell.accounts.authentication import get_current_user, limit_outbound_calls, require_sign_in
from tickwell.api import Blueprint, create_list_schema
from tickwell.credentials import exchange_connections, model_cache, provider_keys
from tickwell.credentials.commands import rotate_keys
from tickwell.credentials.models import ExchangeConnection, ProviderKey
from tickwell.credentials.schemas import (
    ExchangeConnectionSchema,
    ProviderKeyInputSchema,
    ProviderKeySchema,
    ProviderModelSchema,
)
from tickwell.errors import ApiError
from tickwell.paging import Page
from tickwell.providers import ProviderError

blueprint = Blueprint("credentials", __name__, cli_group=None)
blueprint.cli.add_command(rotate_keys)


@blueprint.route("/exchange-connection")
@require_sign_in
@blueprint.response(200, {"anyOf": [ExchangeConnectionSchema, {"type": "null"}]})
def get_connection() -> Response:
    """Get the exchange connection, or null while there is none."""
    connection = exchange_connections.find_connection(get_current_user().id)
    return jsonify(connection and ExchangeConnectionSchema().dump(connection))


@blueprint.route("/exchange-connection/verify", methods=["POST"])
@require_sign_in
@limit_outbound_calls
@blueprint.response(200, ExchangeConnectionSchema)
def verify_connection() -> ExchangeConnection:
    """Repeat the three checks on the stored connection."""
    connection = exchange_connections.get_connection(get_current_user().id)
    return exchange_connections.verify_connection(connection)


@blueprint.route("/provider-keys")
@require_sign_in
@blueprint.response(200, create_list_schema(ProviderKeySchema))
def list_provider_keys() -> Page:
    """List the user's AI keys."""
    return Page(provider_keys.list_provider_keys(get_current_user().id))


@blueprint.route("/provider-keys", methods=["POST"])
@require_sign_in
@blueprint.arguments(ProviderKeyInputSchema)
@blueprint.response(201, ProviderKeySchema)
def create_provider_key(body: dict[str, Any]) -> ProviderKey:
    """Store an AI key, untested."""
    return provider_keys.create_provider_key(get_current_user().id, **body)


@blueprint.route("/provider-keys/<key_id>/test", methods=["POST"])
@require_sign_in
@limit_outbound_calls
@blueprint.response(200, ProviderKeySchema)
def verify_provider_key(key_id: str) -> ProviderKey:
    """Test a key with a minimal generation. A failed test is reported in `failure`."""
    provider_key = provider_keys.get_provider_key(get_current_user().id, key_id)
    return provider_keys.verify_provider_key(provider_key)


@blueprint.route("/provider-keys/<key_id>/models")
@require_sign_in
@limit_outbound_calls
@blueprint.response(200, create_list_schema(ProviderModelSchema))
def list_models(key_id: str) -> Page:
    """List the models that a key can use. A provider failure answers 424."""
    provider_key = provider_keys.get_provider_key(get_current_user().id, key_id)
    try:
        models = provider_keys.list_models(provider_key)
    except ProviderError as error:
        raise ApiError(424, error.reason, f"{error.message} {error.next_step}") from None
    latencies = model_cache.get_latencies(provider_key)
    return Page([{**vars(model), "latency_ms": latencies.get(model.id)} for model in models])
