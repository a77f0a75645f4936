"""The owner's devices. Removing one can stop bots, so that belongs to `trading`."""

from typing import Any

from sqlalchemy import select

from tickwell.accounts.models import UserSession
from tickwell.bots.models import Bot
from tickwell.database import utc_now
from tickwell.errors import ApiError
from tickwell.extensions import db
from tickwell.hosts import leases
from tickwell.hosts.models import DEVICE_RESOURCE, Device, DeviceKind
from tickwell.hosts.presence import is_silent
from tickwell.live import Change, publish_after_commit

MAX_DEVICE_COUNT = 100


def publish_device(device: Device) -> None:
    publish_after_commit(Change(device.user_id, DEVICE_RESOURCE, device.id))


def get_owned_device(user_id: str, device_id: str) -> Device:
    device = db.session.get(Device, device_id)
    if device is None or device.user_id != user_id:
        raise ApiError.for_missing("device")
    return device


def list_devices(user_id: str) -> list[Device]:
    query = select(Device).where(Device.user_id == user_id)
    return list(db.session.scalars(query.order_by(Device.created_at.desc())))


def describe_devices(devices: list[Device]) -> list[dict[str, Any]]:
    """Add to one user's `devices` whether each is online and which bots it runs."""
    running_leases = leases.list_running_leases(devices[0].user_id) if devices else []
    return [
        {
            **{column.key: getattr(device, column.key) for column in Device.__table__.columns},
            "is_online": device.online_since is not None and not is_silent(device),
            "running_bot_ids": [
                lease.bot_id for lease in running_leases if lease.device_id == device.id
            ],
        }
        for device in devices
    ]


def register_device(session: UserSession, columns: dict[str, Any]) -> Device:
    """Add a device. A repeat within one session returns the first, so a retry is safe."""
    devices = list_devices(session.user_id)
    identity = (session.id, columns["kind"], columns["name"])
    for device in devices:
        if (device.session_id, device.kind, device.name) == identity:
            return device
    if len(devices) >= MAX_DEVICE_COUNT:
        reason = f"You can have up to {MAX_DEVICE_COUNT} devices. Remove one in Settings first."
        raise ApiError(422, "too_many_devices", reason)

    now = utc_now()
    device = Device(
        user_id=session.user_id,
        session_id=session.id,
        last_heartbeat_at=now,
        online_since=now,
        **columns,
    )
    db.session.add(device)
    db.session.flush()
    publish_device(device)
    db.session.commit()
    return device


def update_device(device: Device, changes: dict[str, Any]) -> Device:
    if "backup_device_id" in changes:
        set_backup(device, changes["backup_device_id"])
    device.name = changes.get("name", device.name)
    device.push_token = changes.get("push_token", device.push_token)
    publish_device(device)
    db.session.commit()
    return device


def validate_backup(computer: Device, phone_id: str) -> None:
    phone = get_owned_device(computer.user_id, phone_id)
    if computer.kind != DeviceKind.COMPUTER:
        raise ApiError.for_field("backupDeviceId", "Only a computer can have a backup")
    if phone.kind != DeviceKind.PHONE or not phone.runs_in_background:
        raise ApiError.for_field(
            "backupDeviceId", "Only an Android phone can be a backup: it must run in the background"
        )


def set_backup(computer: Device, phone_id: str | None) -> None:
    """Set the backup of the computer and of all its bots. The caller commits."""
    if phone_id is not None:
        validate_backup(computer, phone_id)
    for bot in lock_hosted_bots(computer):
        leases.replace_backup(bot, phone_id)
    computer.backup_device_id = phone_id


def lock_hosted_bots(device: Device) -> list[Bot]:
    """Return the bots whose chosen host is `device`, in any state, locked until the commit."""
    query = select(Bot.id).where(Bot.user_id == device.user_id, Bot.host_device_id == device.id)
    bots = [leases.lock_bot(bot_id) for bot_id in db.session.scalars(query.order_by(Bot.id)).all()]
    return [bot for bot in bots if bot.host_device_id == device.id]
