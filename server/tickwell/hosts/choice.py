"""The host that an owner chooses for a bot."""

from tickwell.bots.models import Bot, HostType
from tickwell.errors import ApiError
from tickwell.extensions import db
from tickwell.hosts.devices import get_owned_device
from tickwell.hosts.leases import SERVER, Host, lock_bot, move_bot, require_running
from tickwell.hosts.models import DeviceKind
from tickwell.hosts.presence import is_silent

HOST_TYPES = {DeviceKind.PHONE: HostType.CLIENT, DeviceKind.COMPUTER: HostType.COMPUTER}


def resolve_host(
    user_id: str, host_type: HostType | None, host_device_id: str | None, has_server_cover: bool
) -> Host:
    """Without `host_type`, the host is the device, or the server if there is none."""
    if host_type == HostType.SERVER or (host_type is None and host_device_id is None):
        return SERVER
    if host_device_id is None:
        raise ApiError.for_field("hostDeviceId", "Choose the device that runs this bot")
    device = get_owned_device(user_id, host_device_id)
    if device.kind not in HOST_TYPES:
        raise ApiError.for_field("hostDeviceId", "A browser cannot run bots. Choose the server.")
    if host_type not in (None, HOST_TYPES[device.kind]):
        raise ApiError.for_field("hostType", f"{device.name} is a {device.kind}")
    if is_silent(device):
        reason = f"{device.name} is offline. Open Tickwell on it, or run this bot elsewhere."
        raise ApiError(409, "host_offline", reason)
    return Host(HOST_TYPES[device.kind], device, has_server_cover)


def change_host(bot_id: str, host: Host) -> Bot:
    bot = lock_bot(bot_id)
    require_running(bot)
    move_bot(bot, host)
    db.session.commit()
    return bot
