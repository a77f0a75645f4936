import re
from typing import Any

from marshmallow import ValidationError, fields, post_load, validate

from tickwell.accounts.models import MAX_EMAIL_LENGTH
from tickwell.api import Schema, Token

INVALID_EMAIL = "Enter an e-mail address, such as name@example.com"
TOKEN_IN_LINK = re.compile(r"token(?:=|%3D)([0-9a-f]{48})", re.IGNORECASE)


class EmailAddress(Token):
    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        # Mail programs copy addresses as "Name <address>" or "mailto:address".
        address = text.rpartition("<")[2].lower().removeprefix("mailto:")
        # A mail header would decode "=?" as the start of an RFC 2047 encoded word.
        if len(address) > MAX_EMAIL_LENGTH or "=?" in address:
            raise ValidationError(INVALID_EMAIL)
        return validate.Email(error=INVALID_EMAIL)(address)


class SignInRequestSchema(Schema):
    email = EmailAddress(required=True, error_messages={"required": INVALID_EMAIL})


class SignInTokenSchema(Schema):
    token = Token(required=True, metadata={"description": "The token, or the whole link."})

    @post_load
    def extract_token(self, data: dict[str, str], **kwargs: Any) -> dict[str, str]:
        # Mail programs break long lines, so a pasted link can hold whitespace.
        text = "".join(data["token"].split())
        match = TOKEN_IN_LINK.search(text)
        return {"token": (match[1] if match else text).lower()}


class SignInResultSchema(Schema):
    session_token = fields.String(required=True)
    is_new_user = fields.Boolean(required=True)


class UserSchema(Schema):
    id = fields.String(required=True)
    email = fields.String(required=True)
    created_at = fields.DateTime(required=True)
    risk_accepted_at = fields.DateTime(required=True, allow_none=True)


class UserUpdateSchema(Schema):
    risk_accepted = fields.Boolean(
        required=True, validate=validate.Equal(True, error="Accept the risk warning to continue")
    )
