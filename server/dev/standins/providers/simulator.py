"""Queued replies, default behaviour and the request log of the model providers."""

import threading
import time
from collections import defaultdict, deque
from dataclasses import dataclass, replace
from typing import Any

from ..validation import validate_fields
from .catalog import MODELS
from .completions import CHARACTERS_PER_TOKEN, Completion, Finish, count_tokens
from .errors import Failure, ProviderError
from .prompts import Prompt
from .strategy import write_reply

VALID_KEY_PREFIX = "dev-"
MAX_LOGGED_REQUEST_COUNT = 1000
MAX_LOGGED_REPLY_COUNT = 50_000


@dataclass(frozen=True)
class Reply:
    """A `status` sends `body` verbatim and a `failure` the provider's own error."""

    text: str | None = None
    finish: Finish = "complete"
    failure: Failure | None = None
    status: int | None = None
    body: object = None
    headers: dict | None = None
    delay_ms: int | float | None = None
    drops_connection: bool = False

    def __post_init__(self) -> None:
        validate_fields(self)


@dataclass(frozen=True)
class Defaults:
    latency_ms: int | float = 0
    # Replaces the rule-based strategy for requests without a queued reply.
    text: str | None = None
    # Makes the strategy trade in this fraction of cycles and hold in the rest.
    trade_probability: int | float | None = None

    def __post_init__(self) -> None:
        validate_fields(self)


@dataclass(frozen=True)
class SentReply:
    api_key: str
    time_ms: int


class Providers:
    def __init__(self) -> None:
        self._lock = threading.Lock()
        self.reset()

    def reset(self) -> None:
        with self._lock:
            self._defaults = Defaults()
            self._replies: defaultdict[str, deque[Reply]] = defaultdict(deque)
            self._requests: deque[Prompt] = deque(maxlen=MAX_LOGGED_REQUEST_COUNT)
            self._sent_replies: deque[SentReply] = deque(maxlen=MAX_LOGGED_REPLY_COUNT)

    def queue_reply(
        self, api_key: str, text: str | None = None, *, count: int = 1, **fields: Any
    ) -> None:
        """Queue a `Reply` for the next `count` generations that use `api_key`."""
        with self._lock:
            self._replies[api_key].extend([Reply(text, **fields)] * count)

    def configure_defaults(self, **changes: Any) -> Defaults:
        """Change the named fields of `Defaults`."""
        self._defaults = replace(self._defaults, **changes)
        return self._defaults

    def list_requests(self, api_key: str | None = None) -> list[Prompt]:
        """Return generation requests, oldest first. A request is listed before its delay."""
        with self._lock:
            return [prompt for prompt in self._requests if api_key in (None, prompt.api_key)]

    def list_sent_replies(self) -> list[SentReply]:
        """Return when each completion was produced, after its delay, oldest first."""
        with self._lock:
            return list(self._sent_replies)

    def take_reply(self, prompt: Prompt) -> Reply:
        with self._lock:
            self._requests.append(prompt)
            queue = self._replies.get(prompt.api_key)
            reply = queue.popleft() if queue else None
        if reply is None:
            validate_key(prompt.api_key)
            if prompt.model not in MODELS[prompt.provider]:
                raise ProviderError("modelNotFound", prompt.model)
            reply = Reply(self._defaults.text)
        if reply.delay_ms is None:
            return replace(reply, delay_ms=self._defaults.latency_ms)
        return reply

    def complete_prompt(self, prompt: Prompt, reply: Reply) -> Completion:
        with self._lock:
            self._sent_replies.append(SentReply(prompt.api_key, int(time.time() * 1000)))
        if reply.text is not None:
            return Completion(prompt, reply.text, reply.finish)
        text = write_reply(prompt, self._defaults.trade_probability)
        limit = prompt.max_output_tokens
        if limit and count_tokens(text) > limit:
            return Completion(prompt, text[: (limit - 1) * CHARACTERS_PER_TOKEN], "truncated")
        return Completion(prompt, text, reply.finish)


def validate_key(api_key: str) -> None:
    if not api_key.startswith(VALID_KEY_PREFIX):
        raise ProviderError("invalidKey")
