"""Every route that can start or stop a bot, touch an order, or run a cycle's steps."""

from typing import Any

from tickwell.accounts.authentication import get_current_user, limit_outbound_calls, require_sign_in
from tickwell.api import Blueprint
from tickwell.bots.models import Bot
from tickwell.bots.schemas import BotSchema, BotUpdateSchema
from tickwell.bots.service import get_owned_bot, list_bots
from tickwell.credentials.models import ExchangeConnection
from tickwell.credentials.schemas import ExchangeConnectionInputSchema, ExchangeConnectionSchema
from tickwell.hosts.choice import resolve_host
from tickwell.hosts.schemas import HostSchema
from tickwell.trading import bot_changes, credential_changes, schemas, starting, stopping
from tickwell.trading.dry_runs import start_dry_run
from tickwell.trading.preview import build_preview

blueprint = Blueprint("trading", __name__)

Body = dict[str, Any]


def get_own_bot(bot_id: str) -> Bot:
    return get_owned_bot(get_current_user(), bot_id)


@blueprint.route("/bots/<bot_id>", methods=["PATCH"])
@require_sign_in
@blueprint.arguments(BotUpdateSchema)
@blueprint.response(200, BotSchema)
def update_bot(body: Body, bot_id: str) -> Bot:
    """Save settings as a new version. A change of a risk setting stops a running bot."""
    base_version = body.pop("version")
    return bot_changes.edit_bot(get_own_bot(bot_id), base_version, body)


@blueprint.route("/bots/<bot_id>", methods=["DELETE"])
@require_sign_in
@blueprint.response(204)
def delete_bot(bot_id: str) -> None:
    """Delete a bot that is not running and holds no position."""
    bot_changes.delete_bot(get_own_bot(bot_id))


@blueprint.route("/bots/<bot_id>/start", methods=["POST"])
@require_sign_in
@blueprint.arguments(HostSchema, required=False)
@blueprint.response(200, BotSchema)
def start_bot(body: Body, bot_id: str) -> Bot:
    """Start a bot. A repeat changes nothing."""
    user = get_current_user()
    return starting.start_bot(user, get_own_bot(bot_id), resolve_host(user.id, **body))


@blueprint.route("/bots/<bot_id>/stop", methods=["POST"])
@require_sign_in
@blueprint.arguments(schemas.StopSchema, required=False)
@blueprint.response(200, BotSchema)
def stop_bot(body: Body, bot_id: str) -> Bot:
    """Stop a bot and cancel its resting entries. No entry order is sent after the answer."""
    bot = get_own_bot(bot_id)
    stopping.stop_by_owner([bot], **body)
    return bot


@blueprint.route("/bots/stop-all", methods=["POST"])
@require_sign_in
@blueprint.arguments(schemas.StopSchema, required=False)
@blueprint.response(200, schemas.RemainingTradesSchema)
def stop_all_bots(body: Body) -> Body:
    """Stop all of the user's bots."""
    return {"open_trades": stopping.stop_by_owner(list_bots(get_current_user()), **body)}


@blueprint.route("/bots/<bot_id>/positions/<symbol>/close", methods=["POST"])
@require_sign_in
@blueprint.response(200, schemas.RemainingTradesSchema)
def close_position(bot_id: str, symbol: str) -> Body:
    """Close one of a bot's positions at the market price, and cancel its resting entry."""
    return {"open_trades": stopping.close_position(get_own_bot(bot_id), symbol)}


@blueprint.route("/bots/<bot_id>/dry-run", methods=["POST"])
@require_sign_in
@limit_outbound_calls
@blueprint.arguments(schemas.DryRunSchema, required=False)
@blueprint.response(202, schemas.DryRunStartedSchema)
def start_bot_dry_run(body: Body, bot_id: str) -> Body:
    """Run one decision without placing orders."""
    return {"decision_ids": start_dry_run(get_current_user().id, get_own_bot(bot_id), **body)}


@blueprint.route("/dry-runs", methods=["POST"])
@require_sign_in
@limit_outbound_calls
@blueprint.arguments(schemas.DryRunSchema)
@blueprint.response(202, schemas.DryRunStartedSchema)
def start_unsaved_dry_run(body: Body) -> Body:
    """Run one decision for a bot that is not saved yet."""
    return {"decision_ids": start_dry_run(get_current_user().id, None, **body)}


@blueprint.route("/bots/preview", methods=["POST"])
@require_sign_in
@limit_outbound_calls
@blueprint.arguments(schemas.PreviewInputSchema)
@blueprint.response(200, schemas.PreviewSchema)
def preview_model_input(body: Body) -> Body:
    """Get the text that the model would receive now, and its estimated cost."""
    bot = get_own_bot(body["bot_id"]) if body["bot_id"] else None
    return build_preview(get_current_user().id, bot, body["changes"])


@blueprint.route("/provider-keys/<key_id>", methods=["DELETE"])
@require_sign_in
@blueprint.response(204)
def delete_provider_key(key_id: str) -> None:
    """Delete an AI key and stop the bots that use it."""
    credential_changes.remove_provider_key(get_current_user().id, key_id)


@blueprint.route("/exchange-connection", methods=["PUT"])
@require_sign_in
@limit_outbound_calls
@blueprint.arguments(ExchangeConnectionInputSchema)
@blueprint.response(200, ExchangeConnectionSchema)
def save_exchange_connection(body: Body) -> ExchangeConnection:
    """Verify and store the connection. Another address stops all bots."""
    return credential_changes.replace_connection(get_current_user().id, **body)


@blueprint.route("/exchange-connection", methods=["DELETE"])
@require_sign_in
@blueprint.response(200, schemas.DisconnectionSchema)
def delete_exchange_connection() -> Body:
    """Stop all bots, try once to cancel entries and confirm stops, and delete the key."""
    return {"notes": credential_changes.remove_connection(get_current_user().id)}
