from datetime import timedelta
from math import ceil
from typing import Any

from marshmallow import fields, validate

from tickwell.api import Schema, Token, WholeNumber
from tickwell.bots.models import HostType
from tickwell.bots.schemas import Name
from tickwell.decisions.schemas import NULLABLE, build_description
from tickwell.hosts.models import MAX_DEVICE_NAME_LENGTH, MAX_PUSH_TOKEN_LENGTH, DeviceKind
from tickwell.notifications.schemas import NotificationBatchSchema, NotificationCursor

NAME_LENGTH = validate.Length(
    1, MAX_DEVICE_NAME_LENGTH, error="Name must be {min} to {max} characters"
)
PUSH_TOKEN_LENGTH = validate.Length(1, MAX_PUSH_TOKEN_LENGTH)


class Milliseconds(fields.Integer):
    """A timedelta, rounded up so that a device that waits this long is not early."""

    def _serialize(self, value: Any, attr: Any, obj: Any, **kwargs: Any) -> Any:
        return ceil(value / timedelta(milliseconds=1))


class DeviceCreateSchema(Schema):
    kind = fields.Enum(DeviceKind, by_value=True, required=True)
    name = Name(required=True, validate=NAME_LENGTH)
    runs_in_background = fields.Boolean(load_default=True)
    push_token = Token(load_default=None, validate=PUSH_TOKEN_LENGTH)


class DeviceUpdateSchema(Schema):
    name = Name(validate=NAME_LENGTH)
    push_token = Token(allow_none=True, validate=PUSH_TOKEN_LENGTH)
    backup_device_id = Token(
        allow_none=True, **build_description("The phone that backs up this computer.")
    )


class DeviceSchema(Schema):
    id = fields.String(required=True)
    kind = fields.Enum(DeviceKind, by_value=True, required=True)
    name = fields.String(required=True)
    runs_in_background = fields.Boolean(required=True)
    push_token = fields.String(**NULLABLE)
    backup_device_id = fields.String(**NULLABLE)
    created_at = fields.DateTime(required=True)
    last_heartbeat_at = fields.DateTime(required=True)
    is_online = fields.Boolean(required=True)
    running_bot_ids = fields.List(fields.String(), required=True)


class DeviceRemovalSchema(Schema):
    move_bots_to_server = fields.Boolean(
        load_default=False, **build_description("Otherwise the bots that it hosts are stopped.")
    )


class HeartbeatSchema(Schema):
    kind = fields.Enum(
        DeviceKind, by_value=True, **build_description("Ignored: fixed at registration.")
    )
    name = Name(**build_description("Ignored, so that a heartbeat does not undo a rename."))
    notification_cursor = NotificationCursor()


class AssignmentSchema(Schema):
    bot_id = fields.String(required=True)
    lease_token = fields.Integer(
        **NULLABLE, **build_description("Null until the device claims the lease.")
    )
    due_in = Milliseconds(data_key="dueInMs", required=True)


class HeartbeatReplySchema(Schema):
    next_heartbeat_in = Milliseconds(data_key="nextHeartbeatInMs", required=True)
    bots = fields.List(
        fields.Nested(AssignmentSchema),
        required=True,
        **build_description("What the device should run."),
    )
    is_backup = fields.Boolean(
        required=True, **build_description("Whether it backs up a computer.")
    )
    notifications = fields.Nested(NotificationBatchSchema, required=True)


class HostSchema(Schema):
    host_type = fields.Enum(HostType, by_value=True, load_default=None)
    host_device_id = Token(load_default=None)
    has_server_cover = fields.Boolean(
        load_default=False, **build_description("The server runs the bot while the device is away.")
    )


class LeaseClaimSchema(Schema):
    device_id = Token(required=True)


class LeaseReleaseSchema(LeaseClaimSchema):
    lease_token = WholeNumber(
        load_default=None, **build_description("If stale, nothing is released.")
    )


class LeaseGrantSchema(Schema):
    token = fields.Integer(data_key="leaseToken", required=True)


class LeaseSchema(Schema):
    bot_id = fields.String(required=True)
    is_on_server = fields.Boolean(required=True)
    device_id = fields.String(
        **NULLABLE, **build_description("Null on the server and after a release.")
    )
    has_server_cover = fields.Boolean(required=True)
    silent_since = fields.DateTime(**NULLABLE, **build_description("Set while the bot is paused."))


class CycleRequestSchema(LeaseClaimSchema):
    lease_token = WholeNumber(required=True)


class CycleReplySchema(Schema):
    decision_id = fields.String(**NULLABLE, **build_description("Null if no cycle was started."))
    due_in = Milliseconds(
        data_key="dueInMs", required=True, **build_description("Until the next tick.")
    )
