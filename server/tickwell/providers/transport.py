"""HTTP with a total deadline, a response size limit and no redirects."""

import ssl
import time
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from functools import lru_cache
from http.cookiejar import DefaultCookiePolicy
from typing import Any

import certifi
import requests
import urllib3
from requests.adapters import HTTPAdapter

from tickwell.providers.errors import FailureReason
from tickwell.providers.types import JsonObject
from tickwell.response_body import BodyTooLargeError, read_body

CONNECTIONS_PER_HOST = 100


class TransportError(Exception):
    def __init__(self, reason: FailureReason) -> None:
        super().__init__(reason)
        self.reason = reason


@dataclass(frozen=True)
class HttpResponse:
    status_code: int
    has_retry_after: bool
    content: bytes


class _SharedTlsContextAdapter(HTTPAdapter):
    """Loads the CA bundle once. By default each connection loads it, at about 10 ms and 700 KiB."""

    def init_poolmanager(self, *args: Any, **kwargs: Any) -> None:
        ssl_context = ssl.create_default_context(cafile=certifi.where())
        super().init_poolmanager(*args, ssl_context=ssl_context, **kwargs)

    def cert_verify(self, conn: Any, url: str, verify: Any, cert: Any) -> None:
        conn.cert_reqs = "CERT_REQUIRED"


class _NoRedirectSession(requests.Session):
    """A redirect would forward the API key. allow_redirects=False still reads its body in full."""

    def get_redirect_target(self, resp: requests.Response) -> None:
        return None


_session = _NoRedirectSession()
_session.mount("https://", _SharedTlsContextAdapter(pool_maxsize=CONNECTIONS_PER_HOST))
_session.mount("http://", HTTPAdapter(pool_maxsize=CONNECTIONS_PER_HOST))
# All owners share the session, so it must not store cookies.
_session.cookies.set_policy(DefaultCookiePolicy(allowed_domains=[]))
# Otherwise each request scans the environment, and a .netrc entry would replace the owner's key.
_session.trust_env = False


@lru_cache(maxsize=64)
def _read_environment_options(url: str) -> dict[str, Any]:
    """Return the request options that HTTPS_PROXY, NO_PROXY and REQUESTS_CA_BUNDLE give `url`."""
    options = requests.Session().merge_environment_settings(url, {}, None, None, None)
    return {"proxies": options["proxies"], "verify": options["verify"]}


def send_request(
    url: str, headers: dict[str, str], body: JsonObject | None, *, deadline: float, max_bytes: int
) -> HttpResponse:
    """POST `body`, or GET if it is None. `deadline` is a time.monotonic() value."""
    timeout_seconds = deadline - time.monotonic()
    if timeout_seconds <= 0:
        raise TransportError(FailureReason.TIMEOUT)

    def fetch_response() -> HttpResponse:
        with _session.request(
            "GET" if body is None else "POST",
            url,
            headers=headers,
            json=body,
            timeout=timeout_seconds,
            stream=True,
            **_read_environment_options(url),
        ) as response:
            content = read_body(response, deadline=deadline, max_bytes=max_bytes)
            return HttpResponse(response.status_code, "Retry-After" in response.headers, content)

    # The timeout of requests applies to each socket read, so keep-alive bytes reset it. Waiting on
    # a thread (a greenlet under gevent) bounds the whole call, DNS lookup and headers included.
    executor = ThreadPoolExecutor(max_workers=1)
    try:
        return executor.submit(fetch_response).result(timeout_seconds)
    except BodyTooLargeError:
        raise TransportError(FailureReason.RESPONSE_TOO_LARGE) from None
    except (TimeoutError, requests.Timeout, urllib3.exceptions.ReadTimeoutError):
        raise TransportError(FailureReason.TIMEOUT) from None
    except (requests.RequestException, urllib3.exceptions.HTTPError):
        raise TransportError(FailureReason.UNREACHABLE) from None
    finally:
        executor.shutdown(wait=False)
