from typing import Any

from tickwell.accounts.authentication import get_current_session, get_current_user, require_sign_in
from tickwell.api import Blueprint, create_list_schema
from tickwell.bots.models import Bot
from tickwell.bots.schemas import BotSchema
from tickwell.bots.service import get_owned_bot
from tickwell.hosts import choice, devices, leases, schemas
from tickwell.hosts.heartbeats import HeartbeatReply, handle_heartbeat
from tickwell.hosts.models import Device, Lease
from tickwell.paging import Page

blueprint = Blueprint("hosts", __name__)

Body = dict[str, Any]


def get_own_device(device_id: str) -> Device:
    return devices.get_owned_device(get_current_user().id, device_id)


@blueprint.route("/devices")
@require_sign_in
@blueprint.response(200, create_list_schema(schemas.DeviceSchema))
def list_devices() -> Page:
    """List the user's devices."""
    return Page(devices.describe_devices(devices.list_devices(get_current_user().id)))


@blueprint.route("/devices", methods=["POST"])
@require_sign_in
@blueprint.arguments(schemas.DeviceCreateSchema)
@blueprint.response(201, schemas.DeviceSchema)
def register_device(body: Body) -> Body:
    """Register a device. A browser can receive notifications but cannot run bots."""
    return devices.describe_devices([devices.register_device(get_current_session(), body)])[0]


@blueprint.route("/devices/<device_id>", methods=["PATCH"])
@require_sign_in
@blueprint.arguments(schemas.DeviceUpdateSchema)
@blueprint.response(200, schemas.DeviceSchema)
def update_device(body: Body, device_id: str) -> Body:
    """Rename a device, or set its push token or its backup."""
    return devices.describe_devices([devices.update_device(get_own_device(device_id), body)])[0]


@blueprint.route("/devices/<device_id>/heartbeat", methods=["POST"])
@require_sign_in
@blueprint.arguments(schemas.HeartbeatSchema, required=False)
@blueprint.response(200, schemas.HeartbeatReplySchema)
def send_heartbeat(body: Body, device_id: str) -> HeartbeatReply:
    """Report that the device is online, and get its bots and new notifications."""
    device = get_own_device(device_id)
    return handle_heartbeat(get_current_session(), device, body["notification_cursor"])


@blueprint.route("/leases")
@require_sign_in
@blueprint.response(200, create_list_schema(schemas.LeaseSchema))
def list_leases() -> Page:
    """List where each running bot runs now."""
    return Page(leases.list_running_leases(get_current_user().id))


@blueprint.route("/bots/<bot_id>/lease", methods=["POST"])
@require_sign_in
@blueprint.arguments(schemas.LeaseClaimSchema, as_kwargs=True)
@blueprint.response(200, schemas.LeaseGrantSchema)
def claim_lease(bot_id: str, device_id: str) -> Lease:
    """Claim a bot for a phone or computer. Answers 409 while another host holds it."""
    bot = get_owned_bot(get_current_user(), bot_id)
    return leases.claim_lease(bot.id, get_own_device(device_id))


@blueprint.route("/bots/<bot_id>/lease", methods=["DELETE"])
@require_sign_in
@blueprint.arguments(schemas.LeaseReleaseSchema, as_kwargs=True)
@blueprint.response(204)
def release_lease(bot_id: str, device_id: str, lease_token: int | None) -> None:
    """Give up a bot's lease. The bot stays started."""
    bot = get_owned_bot(get_current_user(), bot_id)
    leases.release_lease(bot.id, get_own_device(device_id), lease_token)


@blueprint.route("/bots/<bot_id>/host", methods=["PUT"])
@require_sign_in
@blueprint.arguments(schemas.HostSchema)
@blueprint.response(200, BotSchema)
def move_bot(body: Body, bot_id: str) -> Bot:
    """Move a running bot to another host."""
    user = get_current_user()
    bot = get_owned_bot(user, bot_id)
    return choice.change_host(bot.id, choice.resolve_host(user.id, **body))
