"""Fields for pasted addresses and secrets. No error message quotes the input."""

import re
from typing import Any

from marshmallow import ValidationError

from tickwell.api import Token
from tickwell.exchange.signing import derive_address
from tickwell.providers.client import API_KEY_PATTERN

MIN_RECOVERY_PHRASE_WORDS = 12
MIN_API_KEY_LENGTH = 5
MAX_API_KEY_LENGTH = 512

ADDRESS_DIGITS = re.compile("[0-9a-f]{40}")
PRIVATE_KEY_DIGITS = re.compile("[0-9a-f]{64}")
# Wallets export phrases with spaces, commas or numbering ("1. word").
WORD_SEPARATORS = re.compile(r"[\s,;.:)\-]+")

RECOVERY_PHRASE_REASON = (
    "This looks like a recovery phrase. Never share it. Only an API wallet key is accepted."
)


def normalize_hex(text: str) -> str:
    """Return the lowercase digits of `text`, without whitespace and without 0x."""
    return "".join(text.split()).lower().removeprefix("0x")


def refuse_recovery_phrase(text: str) -> None:
    words = [part for part in WORD_SEPARATORS.split(text) if part.isalpha()]
    if len(words) >= MIN_RECOVERY_PHRASE_WORDS:
        raise ValidationError(RECOVERY_PHRASE_REASON)


class AccountAddress(Token):
    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        digits = normalize_hex(text)
        if ADDRESS_DIGITS.fullmatch(digits):
            return f"0x{digits}"
        refuse_recovery_phrase(text)
        if PRIVATE_KEY_DIGITS.fullmatch(digits):
            raise ValidationError("This looks like a private key. Enter your public address here.")
        raise ValidationError("An account address is 0x followed by 40 letters and digits.")


class ApiWalletPrivateKey(Token):
    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs)
        digits = normalize_hex(text)
        try:
            derive_address(digits)
        except ValueError:
            refuse_recovery_phrase(text)
            if ADDRESS_DIGITS.fullmatch(digits):
                reason = "This is an address. Enter the API wallet’s private key here."
            else:
                reason = "An API wallet key is 0x followed by 64 letters and digits."
            raise ValidationError(reason) from None
        return f"0x{digits}"


class ProviderApiKey(Token):
    def _deserialize(self, value: Any, attr: Any, data: Any, **kwargs: Any) -> str:
        key = super()._deserialize(value, attr, data, **kwargs).removeprefix("Bearer ")
        # A wallet key entered here would be sent to the provider.
        if PRIVATE_KEY_DIGITS.fullmatch(normalize_hex(key)):
            raise ValidationError("This looks like a wallet key. Enter your AI provider’s key.")
        if not MIN_API_KEY_LENGTH <= len(key) <= MAX_API_KEY_LENGTH:
            raise ValidationError("Paste the whole key, and nothing else.")
        if not API_KEY_PATTERN.fullmatch(key):
            raise ValidationError("A key has no spaces or special characters. Copy it again.")
        return key
