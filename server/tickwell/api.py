"""What routes and schemas share: camelCase keys, strict field types and list envelopes."""

import re
from decimal import Decimal
from functools import cache
from typing import Any

import flask_smorest
import marshmallow
from marshmallow import fields
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import BadRequest

from tickwell.errors import ErrorSchema

# Lone surrogates cannot be encoded as UTF-8; control characters other than tab and line breaks.
UNSTORABLE_CHARACTERS = re.compile("[\ud800-\udfff\x00-\x08\x0b\x0c\x0e-\x1f\x7f]")
# Zero-width and direction marks that arrive with pasted text.
INVISIBLE_CHARACTERS = re.compile("[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]")


class ArgumentsParser(FlaskParser):
    def load_json(self, req: Any, schema: marshmallow.Schema) -> Any:
        try:
            return super().load_json(req, schema)
        except RecursionError:
            raise BadRequest("The JSON body is nested too deeply") from None
        except ValueError:
            raise BadRequest("The JSON body holds an integer with too many digits") from None


class Blueprint(flask_smorest.Blueprint):
    ARGUMENTS_PARSER = ArgumentsParser()


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema


def to_camel_case(name: str) -> str:
    first, *rest = name.split("_")
    return first + "".join(part.capitalize() for part in rest)


class Schema(marshmallow.Schema):
    """Fields are snake_case in Python and camelCase in JSON."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field) -> None:
        field_obj.data_key = field_obj.data_key or to_camel_case(field_name)


class Text(fields.String):
    """Free text, without surrounding whitespace and with LF line breaks."""

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        return UNSTORABLE_CHARACTERS.sub("", text).replace("\r\n", "\n").strip()


class Token(Text):
    """A pasted identifier, address or key, without invisible characters or surrounding quotes."""

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        return INVISIBLE_CHARACTERS.sub("", text).strip().strip("\"'`“”‘’<>").strip()


class LowercaseToken(Token):
    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> str:
        return super()._deserialize(value, attr, data, **kwargs).lower()


class Number(fields.Decimal):
    """A Decimal in Python and a number in JSON."""

    default_error_messages = {  # noqa: RUF012
        "invalid": "Enter a number, such as 2.5",
        "special": "Enter a number, such as 2.5",
    }

    def _serialize(self, value: Decimal | None, attr: Any, obj: Any, **kwargs: Any) -> Any:
        return None if value is None else float(value)


class NumberList(fields.List):
    """`fields.List(Number())` without a field call for each item."""

    def __init__(self, **options: Any) -> None:
        super().__init__(Number(), **options)

    def _serialize(self, value: Any, attr: Any, obj: Any, **kwargs: Any) -> Any:
        return None if value is None else list(map(float, value))


class WholeNumber(fields.Integer):
    """An integer. Unlike `fields.Integer`, it refuses 2.5 instead of truncating it."""

    default_error_messages = {  # noqa: RUF012
        "invalid": "Enter a whole number"
    }

    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> int:
        if isinstance(value, float) and not value.is_integer():
            raise self.make_error("invalid")
        return super()._deserialize(value, attr, data, **kwargs)


@cache
def create_list_schema(item_schema: type[Schema]) -> type[marshmallow.Schema]:
    """Return the schema of {"items": [...], "nextCursor": ...}."""
    return Schema.from_dict(
        {
            "items": fields.List(fields.Nested(item_schema), required=True),
            "next_cursor": fields.String(required=True, allow_none=True, dump_default=None),
        },
        name=f"{item_schema.__name__.removesuffix('Schema')}ListSchema",
    )
