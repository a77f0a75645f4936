import json
import re
import time
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from decimal import Decimal
from typing import Any

from tickwell.providers import catalog, model_lists
from tickwell.providers.classification import classify_error
from tickwell.providers.errors import FailureReason, ProviderError
from tickwell.providers.formats import WIRE_FORMATS
from tickwell.providers.transport import TransportError, send_request
from tickwell.providers.types import Generation, GenerationRequest, JsonObject, ModelInfo, Provider

MAX_GENERATION_BYTES = 1024 * 1024
MAX_MODEL_LIST_BYTES = 8 * 1024 * 1024
MAX_MODEL_ID_LENGTH = 128
MODEL_LIST_TIMEOUT_SECONDS = 10
KEY_TEST_TIMEOUT_SECONDS = 25
KEY_TEST_MODEL_COUNT = 3
# OpenAI's minimum.
KEY_TEST_OUTPUT_TOKENS = 16

API_KEY_PATTERN = re.compile(r"[!-~]+")

_MODEL_SPECIFIC_FAILURES = {
    FailureReason.MODEL_NOT_FOUND,
    FailureReason.FORBIDDEN,
    FailureReason.BAD_REQUEST,
}


class ProviderClient:
    """Calls one provider with one API key. Every failure raises ProviderError."""

    def __init__(self, provider: Provider, api_key: str, base_url: str) -> None:
        self._provider = provider
        self._api_key = api_key
        self._base_url = base_url.rstrip("/")
        self._wire_format = WIRE_FORMATS[provider]

    def generate_text(self, request: GenerationRequest) -> Generation:
        """Return a complete, non-empty reply. The call is never retried: each one is billed."""
        started_at = time.monotonic()
        path, request_body = self._wire_format.build_request(request)
        deadline = started_at + request.timeout_seconds
        body = self._fetch_json(path, request_body, deadline, MAX_GENERATION_BYTES)

        with self._reject_malformed_body():
            reply = self._wire_format.parse_reply(body)
            text = _replace_surrogates(reply.text)
            served_model = _replace_surrogates(reply.served_model or request.model)
        cost_usd = reply.reported_cost_usd
        if cost_usd is None and reply.usage:
            now = datetime.now(UTC)
            cost_usd = catalog.compute_cost(self._provider, served_model, reply.usage, now)
        generation = Generation(
            text=text,
            served_model=served_model[:MAX_MODEL_ID_LENGTH],
            usage=reply.usage,
            cost_usd=cost_usd,
            latency_ms=round((time.monotonic() - started_at) * 1000),
        )

        if reply.failure or not text.strip():
            raise ProviderError(self._provider, reply.failure or FailureReason.EMPTY, generation)
        return generation

    def list_models(self) -> list[ModelInfo]:
        deadline = time.monotonic() + MODEL_LIST_TIMEOUT_SECONDS
        with self._reject_malformed_body():
            return model_lists.list_models(
                self._provider,
                lambda path: self._fetch_json(path, None, deadline, MAX_MODEL_LIST_BYTES),
            )

    def verify_key(self) -> None:
        """Run a minimal generation on the cheapest model. A model list does not prove credit."""
        deadline = time.monotonic() + KEY_TEST_TIMEOUT_SECONDS
        last_error = ProviderError(self._provider, FailureReason.FORBIDDEN)
        for model in sorted(self.list_models(), key=_get_test_price)[:KEY_TEST_MODEL_COUNT]:
            request = GenerationRequest(
                model=model.id,
                system_prompt="Reply with one word.",
                user_prompt="Hello",
                max_output_tokens=KEY_TEST_OUTPUT_TOKENS,
                timeout_seconds=deadline - time.monotonic(),
            )
            try:
                self.generate_text(request)
            except ProviderError as error:
                # Providers list models that a key cannot call, so the next one is tried.
                if error.reason in _MODEL_SPECIFIC_FAILURES:
                    last_error = error
                    continue
                # A billed reply, even a truncated one, proves the key.
                if error.generation is None:
                    raise
            return
        raise last_error

    def _fetch_json(
        self, path: str, request_body: JsonObject | None, deadline: float, max_bytes: int
    ) -> JsonObject:
        # requests would quote an illegal header value, and so the key, in its exception.
        if not API_KEY_PATTERN.fullmatch(self._api_key):
            raise ProviderError(self._provider, FailureReason.INVALID_KEY)
        try:
            response = send_request(
                self._base_url + path,
                self._wire_format.build_headers(self._api_key),
                request_body,
                deadline=deadline,
                max_bytes=max_bytes,
            )
        except TransportError as error:
            raise ProviderError(self._provider, error.reason) from None

        body = _parse_json(response.content)
        if reason := classify_error(response.status_code, body, response.has_retry_after):
            raise ProviderError(self._provider, reason)
        return body

    @contextmanager
    def _reject_malformed_body(self) -> Iterator[None]:
        """Convert the errors of reading JSON with an unexpected shape, whose text may quote it."""
        try:
            yield
        except (ArithmeticError, AttributeError, LookupError, TypeError, ValueError):
            raise ProviderError(self._provider, FailureReason.INVALID_RESPONSE) from None


def _parse_json(content: bytes) -> Any:
    """Return None for content that is not JSON, such as a proxy's error page."""
    try:
        return json.loads(content, parse_float=Decimal)
    except (ArithmeticError, RecursionError, ValueError):
        return None


def _replace_surrogates(text: str) -> str:
    """JSON can escape a lone surrogate, which cannot be stored as UTF-8."""
    return text.encode(errors="replace").decode()


def _get_test_price(model: ModelInfo) -> Decimal:
    """Free models sort last, with those of unknown price: they do not prove credit."""
    if model.price is None or model.price.output_usd == 0:
        return Decimal("Infinity")
    return model.price.output_usd
