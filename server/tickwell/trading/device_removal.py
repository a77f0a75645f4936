"""Removes a device, and stops or moves the bots that it hosts."""

from sqlalchemy import select

from tickwell.accounts.models import UserSession
from tickwell.accounts.sessions import revoke_sessions
from tickwell.bots.models import BotState
from tickwell.extensions import db
from tickwell.hosts import devices, leases
from tickwell.hosts.models import Device
from tickwell.trading.states import stop_bot_row
from tickwell.trading.stopping import finish_stop

STOP_REASON = "The device that ran it was removed or signed out."


def remove_device(session: UserSession, device: Device, move_bots_to_server: bool) -> None:
    """Also sign the device out, unless it is the caller, or it would register again."""
    backed_up = select(Device).where(Device.backup_device_id == device.id)
    for computer in db.session.scalars(backed_up).all():
        devices.set_backup(computer, None)

    stopped_bots = []
    for bot in devices.lock_hosted_bots(device):
        if bot.state == BotState.RUNNING and move_bots_to_server:
            leases.move_bot(bot, leases.SERVER)
            continue
        if bot.state == BotState.RUNNING:
            stop_bot_row(bot, STOP_REASON)
            stopped_bots.append(bot)
        leases.assign_host(bot, leases.SERVER)

    db.session.flush()
    devices.publish_device(device)
    db.session.delete(device)
    db.session.commit()
    if device.session_id not in (None, session.id):
        revoke_sessions(UserSession.id == device.session_id)
    for bot in stopped_bots:
        finish_stop(bot)
