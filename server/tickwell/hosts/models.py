from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from tickwell.database import BotId, CreatedAt, Identifier, Model, PrimaryKey, UserId
from tickwell.live import Change, LiveResource

MAX_DEVICE_NAME_LENGTH = 60
MAX_PUSH_TOKEN_LENGTH = 255
DEVICE_RESOURCE = "device"


class DeviceKind(StrEnum):
    PHONE = "phone"
    COMPUTER = "computer"
    BROWSER = "browser"


class Device(Model):
    """Not a LiveResource, because every heartbeat updates the row. See `publish_device`."""

    __tablename__ = "devices"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    # The session of the last heartbeat. Removing the device revokes it.
    session_id: Mapped[Identifier | None] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="SET NULL")
    )
    kind: Mapped[DeviceKind]
    name: Mapped[str] = mapped_column(String(MAX_DEVICE_NAME_LENGTH))
    # False on iOS and in Expo Go, where the runner works only while the app is open.
    runs_in_background: Mapped[bool] = mapped_column(default=True)
    push_token: Mapped[str | None] = mapped_column(String(MAX_PUSH_TOKEN_LENGTH))
    # Computers only: the phone that takes over this computer's bots.
    backup_device_id: Mapped[Identifier | None] = mapped_column(
        ForeignKey("devices.id", ondelete="SET NULL")
    )
    created_at: Mapped[CreatedAt]
    last_heartbeat_at: Mapped[datetime]
    # The first heartbeat after the last silence. None once the device has released a lease.
    online_since: Mapped[datetime | None]


class Lease(LiveResource, Model):
    """Who may start a bot's cycles: the server, one device, or nobody after a release.

    It is changed only while the bot's row is locked. A bot without one runs on the server.
    """

    __tablename__ = "leases"
    resource_name = DEVICE_RESOURCE

    bot_id: Mapped[BotId] = mapped_column(primary_key=True)
    user_id: Mapped[UserId]
    is_on_server: Mapped[bool]
    device_id: Mapped[Identifier | None] = mapped_column(
        ForeignKey("devices.id", ondelete="SET NULL")
    )
    # The fencing token. Each grant increments it.
    token: Mapped[int]
    # Whether the server runs the bot while its host is away.
    has_server_cover: Mapped[bool]
    # The holder's last heartbeat, set while the bot is paused because the holder is silent.
    silent_since: Mapped[datetime | None]

    def describe_change(self) -> Change:
        return Change(self.user_id, self.resource_name, self.device_id)
