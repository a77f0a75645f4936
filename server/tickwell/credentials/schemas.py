"""Secrets appear only in the input schemas."""

from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from tickwell.api import LowercaseToken, Number, Schema, Text
from tickwell.credentials.fields import AccountAddress, ApiWalletPrivateKey, ProviderApiKey
from tickwell.credentials.models import (
    MAX_LABEL_LENGTH,
    CheckName,
    ConnectionStatus,
    ProviderKeyStatus,
)
from tickwell.providers import FailureReason, Provider, ReasoningEffort


class ExchangeConnectionInputSchema(Schema):
    account_address = AccountAddress(
        required=True, error_messages={"required": "Enter your account address."}
    )
    api_wallet_private_key = ApiWalletPrivateKey(
        required=True, load_only=True, error_messages={"required": "Enter the API wallet’s key."}
    )


class ConnectionCheckSchema(Schema):
    name = fields.String(required=True, validate=validate.OneOf([*map(str, CheckName)]))
    passed = fields.Boolean(required=True)
    title = fields.String(required=True)
    detail = fields.String(required=True)


class ExchangeConnectionSchema(Schema):
    status = fields.Enum(ConnectionStatus, by_value=True, required=True)
    is_saved = fields.Boolean(
        required=True,
        metadata={
            "description": "False if a failed check kept the submitted key from being stored. "
            "Any earlier connection is then unchanged."
        },
    )
    account_address = fields.String(required=True)
    api_wallet_address = fields.String(required=True)
    api_wallet_expires_at = fields.DateTime(required=True, allow_none=True)
    checks = fields.List(fields.Nested(ConnectionCheckSchema), required=True)
    last_error = fields.String(required=True, allow_none=True)
    equity_usd = Number(required=True, allow_none=True)
    taker_fee_rate = Number(required=True)
    maker_fee_rate = Number(required=True)
    verified_at = fields.DateTime(required=True, allow_none=True)


class ProviderKeyInputSchema(Schema):
    provider = LowercaseToken(
        required=True,
        validate=validate.OneOf([*map(str, Provider)], error="Choose one of {choices}"),
        error_messages={"required": "Choose a provider."},
    )
    label = Text(
        load_default="",
        validate=validate.Length(max=MAX_LABEL_LENGTH, error="Use at most {max} characters."),
        metadata={"description": "Defaults to the provider's name."},
    )
    key = ProviderApiKey(required=True, load_only=True, error_messages={"required": "Enter a key."})

    @validates_schema
    def validate_label(self, data: dict[str, Any], **kwargs: Any) -> None:
        if data["key"] in data["label"]:
            raise ValidationError("The label is not encrypted, so leave the key out.", "label")


class ProviderFailureSchema(Schema):
    reason = fields.Enum(FailureReason, by_value=True, required=True)
    message = fields.String(required=True)
    next_step = fields.String(required=True)


class ProviderKeySchema(Schema):
    id = fields.String(required=True)
    provider = fields.Enum(Provider, by_value=True, required=True)
    label = fields.String(required=True)
    last4 = fields.String(required=True)
    status = fields.Enum(ProviderKeyStatus, by_value=True, required=True)
    failure = fields.Nested(ProviderFailureSchema, required=True, allow_none=True)
    tested_at = fields.DateTime(required=True, allow_none=True)
    created_at = fields.DateTime(required=True)


class ModelPriceSchema(Schema):
    input_usd_per_million = Number(attribute="input_usd", required=True)
    output_usd_per_million = Number(attribute="output_usd", required=True)


class ProviderModelSchema(Schema):
    id = fields.String(required=True)
    name = fields.String(required=True)
    price = fields.Nested(ModelPriceSchema, required=True, allow_none=True)
    reasoning_efforts = fields.List(fields.Enum(ReasoningEffort, by_value=True), required=True)
    latency_ms = fields.Integer(
        required=True,
        allow_none=True,
        metadata={"description": "Moving average of this owner's calls. Null before the first."},
    )
