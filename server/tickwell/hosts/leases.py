"""One lease per bot. Each grant increments its token, which fences off the previous holder."""

from dataclasses import dataclass

from sqlalchemy import select

from tickwell.bots.models import Bot, BotState, HostType
from tickwell.errors import ApiError
from tickwell.extensions import db
from tickwell.hosts import notices
from tickwell.hosts.models import Device, DeviceKind, Lease
from tickwell.hosts.presence import is_ready_for_handback, is_silent


@dataclass(frozen=True)
class Host:
    type: HostType
    device: Device | None = None
    has_server_cover: bool = False


SERVER = Host(HostType.SERVER)


def lock_bot(bot_id: str) -> Bot:
    return db.session.get_one(Bot, bot_id, with_for_update=True, populate_existing=True)


def find_lease(bot_id: str) -> Lease | None:
    return db.session.get(Lease, bot_id, populate_existing=True)


def get_lease_token(bot_id: str | None) -> int | None:
    return db.session.scalar(select(Lease.token).where(Lease.bot_id == bot_id))


def is_paused(bot: Bot) -> bool:
    """Return whether the bot is started but makes no decisions, because its host is silent."""
    lease = find_lease(bot.id) if bot.state == BotState.RUNNING else None
    return lease is not None and lease.silent_since is not None


def list_running_leases(user_id: str) -> list[Lease]:
    query = select(Lease).join(Bot).where(Lease.user_id == user_id, Bot.state == BotState.RUNNING)
    return list(db.session.scalars(query))


def grant_lease(lease: Lease, device_id: str | None) -> None:
    """Give the lease to a device, or to the server if `device_id` is None."""
    lease.device_id = device_id
    lease.is_on_server = device_id is None
    lease.token += 1
    lease.silent_since = None


def assign_host(bot: Bot, host: Host) -> None:
    """Make `host` the bot's host and give it the lease. The caller has locked the bot's row."""
    lease = find_lease(bot.id) or Lease(bot_id=bot.id, user_id=bot.user_id, token=0)
    bot.host_type = host.type
    bot.host_device_id = host.device.id if host.device else None
    bot.backup_device_id = host.device.backup_device_id if host.device else None
    lease.has_server_cover = host.has_server_cover
    grant_lease(lease, bot.host_device_id)
    db.session.add(lease)


def move_bot(bot: Bot, host: Host) -> None:
    """Move a running bot, which keeps its run and its schedule. The caller has locked its row."""
    device_id = host.device.id if host.device else None
    lease = find_lease(bot.id)
    if lease is not None and bot.host_device_id == lease.device_id == device_id:
        # A new token would invalidate the cycle in progress for no reason.
        lease.has_server_cover = host.has_server_cover
        return
    assign_host(bot, host)
    notices.record_move(bot)


def replace_backup(bot: Bot, phone_id: str | None) -> None:
    """A backup that is replaced while it runs the bot gives the lease back to the computer."""
    lease = find_lease(bot.id)
    if lease is not None and lease.device_id not in (None, bot.host_device_id, phone_id):
        grant_lease(lease, bot.host_device_id)
        if bot.state == BotState.RUNNING:
            notices.record_handback(bot)
    bot.backup_device_id = phone_id


def may_claim(bot: Bot, lease: Lease, device: Device) -> bool:
    """Return whether `device`, which does not hold the lease, may take it now."""
    if device.id == bot.host_device_id and is_ready_for_handback(device):
        return True
    if lease.is_on_server:
        return False
    if lease.device_id is None:
        return device.kind != DeviceKind.BROWSER
    is_host_or_backup = device.id in (bot.host_device_id, bot.backup_device_id)
    return is_host_or_backup and is_silent(db.session.get_one(Device, lease.device_id))


def claim_lease(bot_id: str, device: Device) -> Lease:
    """Grant the lease to `device`. For its holder, a repeat returns the same token."""
    bot = lock_bot(bot_id)
    require_running(bot)
    lease = find_lease(bot.id)
    if lease is None or (lease.device_id != device.id and not may_claim(bot, lease, device)):
        raise ApiError(409, "lease_held", "This bot is running somewhere else.")
    if lease.device_id != device.id:
        if device.id == bot.backup_device_id:
            notices.record_takeover(bot, db.session.get_one(Device, bot.host_device_id), device)
        elif device.id != bot.host_device_id:
            notices.record_claim_by_other_device(bot)
        elif lease.is_on_server or lease.device_id is not None:
            notices.record_handback(bot)
        grant_lease(lease, device.id)
    db.session.commit()
    return lease


def release_lease(bot_id: str, device: Device, token: int | None) -> None:
    """Release the lease, if `device` holds it and `token`, where given, is current.

    A host leaves it vacant, so that its backup or the server need not wait for the timeout.
    """
    bot = lock_bot(bot_id)
    lease = find_lease(bot.id)
    if lease is None or lease.device_id != device.id or token not in (None, lease.token):
        return
    if bot.state == BotState.RUNNING:
        if device.id == bot.host_device_id:
            lease.device_id = None
            device.online_since = None
        else:
            grant_lease(lease, bot.host_device_id)
            notices.record_handback(bot)
    db.session.commit()


def require_running(bot: Bot) -> None:
    if bot.state != BotState.RUNNING:
        raise ApiError(409, "bot_not_running", "This bot is not running.")


def require_lease(bot: Bot, device: Device, token: int) -> None:
    """Raise unless `device` holds the current `token`. The caller has locked the bot's row."""
    require_running(bot)
    lease = find_lease(bot.id)
    if lease is None or (lease.device_id, lease.token) != (device.id, token):
        raise ApiError(409, "lease_stale", "This bot is now running somewhere else.")
