from datetime import datetime
from typing import Any

from marshmallow import fields

from tickwell.api import Schema
from tickwell.trading.deletion.purge import DELETED_BOT_RETENTION


class PurgeTime(fields.DateTime):
    def _serialize(self, value: datetime | None, attr: Any, obj: Any, **kwargs: Any) -> Any:
        return super()._serialize(value and value + DELETED_BOT_RETENTION, attr, obj, **kwargs)


class DeletedBotSchema(Schema):
    id = fields.String(required=True)
    name = fields.String(required=True)
    deleted_at = fields.DateTime(required=True)
    purge_at = PurgeTime(attribute="deleted_at", dump_only=True, required=True)
