"""Metered HTTP requests to the exchange. Nothing here retries."""

from typing import Any

import requests
from requests.adapters import HTTPAdapter
from urllib3.exceptions import ConnectTimeoutError, MaxRetryError

from tickwell.exchange.errors import (
    NotSentError,
    OutcomeUnknownError,
    RateLimitedError,
    RejectedError,
)
from tickwell.exchange.rate_limiter import BACKOFF_SECONDS, PRIORITY_BACKOFF_SECONDS, RateLimiter

DEFAULT_TIMEOUT_SECONDS = 5.0
MAX_IDLE_CONNECTION_COUNT = 100


class Transport:
    """One connection pool for a process. It is safe to share between threads and greenlets."""

    def __init__(
        self,
        base_url: str,
        rate_limiter: RateLimiter,
        timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
    ) -> None:
        self.rate_limiter = rate_limiter
        self._base_url = base_url.rstrip("/")
        self._timeout_seconds = timeout_seconds
        self._session = requests.Session()
        self._session.headers["Content-Type"] = "application/json"
        self._session.mount(self._base_url, HTTPAdapter(pool_maxsize=MAX_IDLE_CONNECTION_COUNT))
        # The proxy and CA bundle variables are read once, instead of for each request.
        options = self._session.merge_environment_settings(self._base_url, {}, None, None, None)
        self._session.proxies, self._session.verify = options["proxies"], options["verify"]
        self._session.trust_env = False

    def post_json(self, path: str, body: str, *, weight: int, is_priority: bool) -> Any:
        self.rate_limiter.acquire_weight(weight, is_priority=is_priority)
        try:
            response = self._session.post(
                self._base_url + path,
                data=body.encode(),
                timeout=self._timeout_seconds,
                allow_redirects=False,
            )
        except requests.RequestException as error:
            error_class = NotSentError if _is_connect_failure(error) else OutcomeUnknownError
            raise error_class(f"POST {path} failed with {type(error).__name__}") from error

        if response.status_code == 429:
            self.rate_limiter.start_backoff()
            raise RateLimitedError(PRIORITY_BACKOFF_SECONDS if is_priority else BACKOFF_SECONDS)
        if 400 <= response.status_code < 500:
            raise RejectedError(f"HTTP {response.status_code}: {response.text[:200]}")
        if response.status_code != 200:
            raise OutcomeUnknownError(f"POST {path} answered HTTP {response.status_code}")
        try:
            return response.json()
        except ValueError as error:
            raise OutcomeUnknownError(f"POST {path} answered with invalid JSON") from error


def _is_connect_failure(error: requests.RequestException) -> bool:
    cause = error.args[0] if error.args else None
    # urllib3 derives its errors for refused connections and DNS from ConnectTimeoutError.
    return isinstance(cause, MaxRetryError) and isinstance(cause.reason, ConnectTimeoutError)
