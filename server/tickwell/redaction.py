"""Removes addresses and keys from free text that other people can read.

An owner can paste one into a prompt, and a model can repeat it in a summary.
"""

import re
from typing import Any

PLACEHOLDER = "[hidden]"
ADDRESS_OR_KEY = re.compile(
    r"0[xX][0-9a-fA-F]{32,}"  # An address, client order id, transaction id or private key.
    r"|\b[0-9a-fA-F]{40,}"
    r"|\b(?:sk-|xai-|AIza)[\w-]{20,}"
)
SENSITIVE_TEXT = re.compile(
    ADDRESS_OR_KEY.pattern
    + r"|(?<![\w.+-])[\w.+-]{1,64}@[\w-]{1,63}(?:\.[\w-]{1,63}){0,8}\.[A-Za-z]{2,}"
)


def redact_text(text: str) -> str:
    # The pattern of an e-mail address is the slowest, and few texts have an "@".
    return (SENSITIVE_TEXT if "@" in text else ADDRESS_OR_KEY).sub(PLACEHOLDER, text)


def redact_json(value: Any) -> Any:
    """Apply `redact_text` to every string in nested lists and dictionaries."""
    if isinstance(value, str):
        return redact_text(value)
    if isinstance(value, list):
        return [redact_json(item) for item in value]
    if isinstance(value, dict):
        return {key: redact_json(item) for key, item in value.items()}
    return value
