"""Records a heartbeat and tells the device what to do. Times go out as delays, never as dates."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import exists, select

from tickwell.accounts.models import UserSession
from tickwell.bots.models import Bot, BotState
from tickwell.database import utc_now
from tickwell.decisions.progress import has_cycle_in_progress
from tickwell.extensions import db
from tickwell.hosts import leases, presence
from tickwell.hosts.devices import publish_device
from tickwell.hosts.models import Device, Lease
from tickwell.notifications.feed import NotificationBatch, read_notifications_after

# While a takeover or handback is due, the devices involved report this many times per interval.
FAST_HEARTBEAT_FACTOR = 6


@dataclass(frozen=True)
class Assignment:
    bot_id: str
    lease_token: int | None
    due_in: timedelta


@dataclass(frozen=True)
class HeartbeatReply:
    next_heartbeat_in: timedelta
    bots: list[Assignment]
    is_backup: bool
    notifications: NotificationBatch


def handle_heartbeat(
    session: UserSession, device: Device, notification_cursor: str | None
) -> HeartbeatReply:
    record_heartbeat(session, device)
    rows = list_hosted_bots(device)
    for _, lease in rows:
        if lease.device_id == device.id and lease.silent_since is not None:
            resume_bot(lease.bot_id, device)
    return HeartbeatReply(
        next_heartbeat_in=compute_heartbeat_delay(device, rows),
        bots=[
            build_assignment(bot, lease, device)
            for bot, lease in rows
            if should_hold(bot, lease, device)
        ],
        is_backup=bool(
            db.session.scalar(select(exists().where(Device.backup_device_id == device.id)))
        ),
        notifications=read_notifications_after(device.user_id, notification_cursor),
    )


def record_heartbeat(session: UserSession, device: Device) -> None:
    now = utc_now()
    if device.online_since is None or presence.is_silent(device):
        device.online_since = now
        publish_device(device)
    device.last_heartbeat_at = now
    device.session_id = session.id
    db.session.commit()


def list_hosted_bots(device: Device) -> list[tuple[Bot, Lease]]:
    """Return the running bots of which `device` is the host, the backup or the holder."""
    query = (
        select(Bot, Lease)
        .join(Lease)
        .where(Bot.user_id == device.user_id, Bot.state == BotState.RUNNING)
        .where(
            (Bot.host_device_id == device.id)
            | (Bot.backup_device_id == device.id)
            | (Lease.device_id == device.id)
        )
    )
    return [(bot, lease) for bot, lease in db.session.execute(query)]


def resume_bot(bot_id: str, device: Device) -> None:
    leases.lock_bot(bot_id)
    lease = leases.find_lease(bot_id)
    if lease is not None and lease.device_id == device.id:
        lease.silent_since = None
    db.session.commit()


def should_hold(bot: Bot, lease: Lease, device: Device) -> bool:
    """A claim would invalidate the cycle in progress, so it is not advised until that has ended."""
    if lease.device_id == device.id:
        return True
    return leases.may_claim(bot, lease, device) and not has_cycle_in_progress(bot)


def build_assignment(bot: Bot, lease: Lease, device: Device) -> Assignment:
    token = lease.token if lease.device_id == device.id else None
    return Assignment(bot.id, token, compute_tick_delay(bot))


def compute_tick_delay(bot: Bot) -> timedelta:
    now = utc_now()
    return max(bot.next_tick_at or now, now) - now


def compute_heartbeat_delay(device: Device, rows: list[tuple[Bot, Lease]]) -> timedelta:
    """Return the interval, or less if a lease can change hands before it has passed."""
    interval, now = presence.get_heartbeat_interval(), utc_now()
    transfer_times = (compute_transfer_time(bot, lease, device) for bot, lease in rows)
    delay = min([interval, *(at - now for at in transfer_times if at is not None)])
    return max(delay, interval / FAST_HEARTBEAT_FACTOR)


def compute_transfer_time(bot: Bot, lease: Lease, device: Device) -> datetime | None:
    """Return when the lease can next pass to or from `device`, if the heartbeats are unchanged."""
    host = db.session.get_one(Device, bot.host_device_id)
    if lease.device_id != host.id:
        return presence.compute_handback_time(host)
    return None if device.id == host.id else presence.compute_takeover_time(host)
