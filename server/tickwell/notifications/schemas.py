from marshmallow import fields, validate

from tickwell.api import Schema, Token
from tickwell.database import ID_LENGTH
from tickwell.notifications.messenger.links import MessengerStatus
from tickwell.notifications.models import NotificationEvent


class NotificationCursor(Token):
    def __init__(self) -> None:
        super().__init__(load_default=None, validate=validate.Length(max=64))


class NotificationSchema(Schema):
    id = fields.String(required=True)
    event = fields.Enum(NotificationEvent, by_value=True, required=True)
    title = fields.String(required=True)
    body = fields.String(required=True)
    bot_id = fields.String(required=True, allow_none=True)
    decision_id = fields.String(required=True, allow_none=True)
    created_at = fields.DateTime(required=True)
    is_read = fields.Boolean(required=True)


class FeedQuerySchema(Schema):
    cursor = NotificationCursor()


class NotificationBatchSchema(Schema):
    items = fields.List(fields.Nested(NotificationSchema), required=True)
    cursor = fields.String(required=True)


class UnreadCountSchema(Schema):
    unread_count = fields.Integer(required=True)


class ReadMarkSchema(Schema):
    newest_id = Token(required=True, validate=validate.Length(equal=ID_LENGTH))


class NotificationPreferenceSchema(Schema):
    event = fields.Enum(NotificationEvent, by_value=True, required=True)
    push = fields.Boolean(required=True)
    messenger = fields.Boolean(required=True)


class NotificationPreferenceUpdateSchema(NotificationPreferenceSchema):
    push = fields.Boolean()
    messenger = fields.Boolean()


class MessengerSchema(Schema):
    status = fields.Enum(MessengerStatus, by_value=True, required=True)


class MessengerCodeSchema(Schema):
    code = fields.String(required=True)
    expires_in_seconds = fields.Integer(required=True)
    bot_username = fields.String(required=True)
    chat_url = fields.String(required=True)
