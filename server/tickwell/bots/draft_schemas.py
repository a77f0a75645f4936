import json
from typing import Any

from marshmallow import ValidationError, fields

from tickwell.api import Schema, WholeNumber, to_camel_case
from tickwell.bots.schemas import MAX_PROMPT_LENGTH, BotSchema
from tickwell.bots.settings import SETTING_NAMES

FIELD_NAMES = frozenset(to_camel_case(name) for name in SETTING_NAMES)
# A prompt that is too long to save still syncs while its owner shortens it.
MAX_PROMPT_JSON_LENGTH = 4 * MAX_PROMPT_LENGTH
MAX_VALUE_JSON_LENGTH = 1000
MAX_VALUE_DEPTH = 2


def is_too_deep(value: Any, max_depth: int) -> bool:
    if not isinstance(value, dict | list):
        return False
    children = value.values() if isinstance(value, dict) else value
    return max_depth == 0 or any(is_too_deep(child, max_depth - 1) for child in children)


def validate_form_values(values: dict[str, Any]) -> None:
    for name, value in values.items():
        if name not in FIELD_NAMES or is_too_deep(value, MAX_VALUE_DEPTH):
            raise ValidationError("A draft holds only a bot's settings")
        try:
            value_json = json.dumps(value, ensure_ascii=False, allow_nan=False)
            # MySQL's JSON type refuses NaN and lone surrogates.
            value_json.encode()
        except ValueError as error:
            raise ValidationError("The draft contains a value that cannot be stored") from error
        max_length = MAX_PROMPT_JSON_LENGTH if name == "prompt" else MAX_VALUE_JSON_LENGTH
        if len(value_json) > max_length:
            raise ValidationError("The draft is too long to sync. Shorten it.")


class DraftUpdateSchema(Schema):
    base_version = WholeNumber(
        load_default=None, metadata={"description": "The bot's version. A stale one gives 409."}
    )
    base_values = fields.Dict(
        fields.String(),
        load_default=dict,
        metadata={"description": "The draft's `values` as this device last read them."},
    )
    values = fields.Dict(fields.String(), required=True, validate=validate_form_values)


class DraftConflictSchema(Schema):
    """A field that both sides changed. Null also stands for a field removed from the draft."""

    field_name = fields.String(required=True)
    stored_value = fields.Raw(required=True, allow_none=True)
    submitted_value = fields.Raw(required=True, allow_none=True)


class DraftSchema(Schema):
    bot = fields.Nested(BotSchema, required=True, allow_none=True)
    revision = fields.Integer(required=True)
    base_version = fields.Integer(required=True, allow_none=True)
    values = fields.Dict(
        fields.String(), required=True, metadata={"description": "The edited fields, as typed."}
    )
    outdated_fields = fields.List(
        fields.String(),
        required=True,
        metadata={"description": "Edited fields whose saved value changed after `baseVersion`."},
    )
    created_bot_id = fields.String(required=True, allow_none=True)
    conflicts = fields.List(fields.Nested(DraftConflictSchema), required=True)
