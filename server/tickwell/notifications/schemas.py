from marshmallow import fields, validate

from tickwell.api import Schema, Token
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


class NotificationBatchSchema(Schema):
    items = fields.List(fields.Nested(NotificationSchema), required=True)
    cursor = fields.String(required=True)
