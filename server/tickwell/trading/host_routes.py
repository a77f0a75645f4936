"""The routes for hosts that can run a cycle or stop a bot. The others are in `hosts`."""

from typing import Any

from tickwell.accounts.authentication import get_current_session, get_current_user, require_sign_in
from tickwell.api import Blueprint
from tickwell.bots.service import get_owned_bot
from tickwell.hosts import schemas
from tickwell.hosts.heartbeats import compute_tick_delay
from tickwell.hosts.routes import get_own_device
from tickwell.trading.device_removal import remove_device
from tickwell.trading.scheduling import dispatch_for_device

blueprint = Blueprint("hosted_trading", __name__)


@blueprint.route("/bots/<bot_id>/cycles", methods=["POST"])
@require_sign_in
@blueprint.arguments(schemas.CycleRequestSchema, as_kwargs=True)
@blueprint.response(202, schemas.CycleReplySchema)
def request_cycle(bot_id: str, device_id: str, lease_token: int) -> dict[str, Any]:
    """Start the cycle of the tick that is due. A repeat within one tick starts nothing."""
    bot = get_owned_bot(get_current_user(), bot_id)
    decision_id = dispatch_for_device(bot, get_own_device(device_id), lease_token)
    return {"decision_id": decision_id, "due_in": compute_tick_delay(bot)}


@blueprint.route("/devices/<device_id>", methods=["DELETE"])
@require_sign_in
@blueprint.arguments(schemas.DeviceRemovalSchema, location="query", as_kwargs=True)
@blueprint.response(204)
def delete_device(device_id: str, move_bots_to_server: bool) -> None:
    """Remove a device and sign it out. Its bots stop, or move to the server."""
    remove_device(get_current_session(), get_own_device(device_id), move_bots_to_server)
