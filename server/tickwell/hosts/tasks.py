"""Finds running bots whose device is away, and covers them or tells their owners."""

from celery import shared_task
from sqlalchemy import false, func, select

from tickwell.bots.models import Bot, BotState
from tickwell.database import utc_now
from tickwell.decisions.progress import has_cycle_in_progress
from tickwell.extensions import db
from tickwell.hosts import leases, notices, presence
from tickwell.hosts.models import Device, Lease


@shared_task
def check_hosts() -> None:
    is_silent = Device.last_heartbeat_at <= utc_now() - presence.get_silence_timeout()
    query = (
        select(Lease.bot_id)
        .join(Bot)
        .join(Device, Device.id == func.coalesce(Lease.device_id, Bot.host_device_id))
        .where(Bot.state == BotState.RUNNING, Lease.is_on_server == false())
        .where(Lease.silent_since.is_(None) | Lease.has_server_cover)
        .where(is_silent | Lease.device_id.is_(None))
    )
    for bot_id in db.session.scalars(query).all():
        check_host(leases.lock_bot(bot_id))
        db.session.commit()


def check_host(bot: Bot) -> None:
    lease = leases.find_lease(bot.id)
    if bot.state != BotState.RUNNING or lease is None or lease.is_on_server:
        return
    device_id = lease.device_id or bot.host_device_id
    device = db.session.get_one(Device, device_id, populate_existing=True)

    if lease.has_server_cover:
        is_away = lease.device_id is None or presence.is_silent(device)
        if is_away and not has_cycle_in_progress(bot):
            leases.grant_lease(lease, None)
            notices.record_server_cover(bot)
    elif lease.silent_since is None and is_unattended(bot, device):
        lease.silent_since = device.last_heartbeat_at
        notices.record_silence(bot, device)


def is_unattended(bot: Bot, device: Device) -> bool:
    """A backup gets one heartbeat interval to take over before the bot counts as paused."""
    deadline = presence.compute_takeover_time(device)
    if bot.backup_device_id not in (None, device.id):
        deadline += presence.get_heartbeat_interval()
    return deadline <= utc_now()
