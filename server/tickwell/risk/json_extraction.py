"""Finds the JSON objects in a reply that also has reasoning, code fences or prose."""

import json
import re
import unicodedata

REASONING_TAG = r"(?:think|thinking|thought|reasoning)"
# Matches where reasoning opens or closes, or where an object starts. Inside an object the
# search does not run, so a tag that is quoted in a string stays text.
TOKEN_PATTERN = re.compile(
    rf"(?P<reasoning><{REASONING_TAG}>.*?(?:</{REASONING_TAG}>|\Z))"
    rf"|(?P<reasoning_end></{REASONING_TAG}>)"
    r"|(?P<object>[{｛]\s*[\"＂“])",
    re.IGNORECASE | re.DOTALL,
)
TOKEN = re.compile(
    r'(?P<string>"(?:\\.|[^"\\])*+")'
    r"|[＂“](?P<full_width_string>[^＂“”]*+)[＂”]"
    r"|(?P<unclosed_string>[\"＂“])"
    r"|.",
    re.DOTALL,
)


class UnreadableReplyError(Exception):
    """The reply is not a decision. The message is a sentence for the bot's owner."""


def extract_json_objects(reply: str) -> list[str]:
    """Returns the text of each outermost object, with ASCII punctuation outside its strings."""
    text = "".join(character for character in reply if unicodedata.category(character) != "Cf")
    objects: list[str] = []
    position = 0
    while token := TOKEN_PATTERN.search(text, position):
        position = token.end()
        if token.lastgroup == "reasoning_end":
            # Some chat templates omit the opening tag: everything so far was reasoning.
            objects.clear()
        elif token.lastgroup == "object":
            object_text, position = read_object(text, token.start())
            objects.append(object_text)
    return objects


def read_object(text: str, start_index: int) -> tuple[str, int]:
    """Returns the balanced object at `start_index` and the index after it."""
    parts = []
    depth = 0
    for token in TOKEN.finditer(text, start_index):
        if token.lastgroup == "unclosed_string":
            break
        part = normalize_token(token)
        parts.append(part)
        depth += {"{": 1, "}": -1}.get(part, 0)
        if depth == 0:
            return "".join(parts), token.end()
    raise UnreadableReplyError("The answer ends in the middle of its JSON.")


def normalize_token(token: re.Match[str]) -> str:
    if token.lastgroup == "string":
        return token.group()
    if token.lastgroup == "full_width_string":
        return json.dumps(token.group("full_width_string"))
    return convert_full_width(token.group())


def convert_full_width(text: str) -> str:
    """Maps full-width forms to ASCII. Unlike NFKC, it does not turn "10²" into "102"."""
    return "".join(
        unicodedata.normalize("NFKC", character)
        if unicodedata.east_asian_width(character) == "F"
        else character
        for character in text
    )
