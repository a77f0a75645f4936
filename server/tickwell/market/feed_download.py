"""Conditional download of an operator's feed, bounded in size and time."""

import time
from dataclasses import dataclass

import requests
import urllib3

from tickwell.market.shared_cache import FeedError
from tickwell.response_body import BodyTooLargeError, read_body

MAX_FEED_BYTES = 2 * 1024 * 1024
TIMEOUT_SECONDS = 5
_CONDITION_BY_VALIDATOR = {"ETag": "If-None-Match", "Last-Modified": "If-Modified-Since"}


@dataclass(frozen=True)
class Download:
    document: bytes
    conditions: dict[str, str]  # Request headers that make the next download conditional.


def download_feed(url: str, conditions: dict[str, str], contact_email: str) -> Download | None:
    """Return None if the feed is unchanged since the download that gave conditions."""
    # The Bureau of Labor Statistics answers 403 without a contact address.
    user_agent = f"Tickwell/1.0 (contact: {contact_email})" if contact_email else "Tickwell/1.0"
    headers = {"User-Agent": user_agent, **conditions}
    deadline = time.monotonic() + TIMEOUT_SECONDS
    try:
        with requests.get(url, headers=headers, timeout=TIMEOUT_SECONDS, stream=True) as response:
            if response.status_code == 304 and conditions:
                return None
            if response.status_code != 200:
                raise FeedError(f"The feed answered HTTP {response.status_code}")
            next_conditions = {
                condition: response.headers[validator]
                for validator, condition in _CONDITION_BY_VALIDATOR.items()
                if validator in response.headers
            }
            document = read_body(response, deadline=deadline, max_bytes=MAX_FEED_BYTES)
            return Download(document, next_conditions)
    except BodyTooLargeError:
        raise FeedError(f"The feed exceeds {MAX_FEED_BYTES} bytes") from None
    except TimeoutError:
        raise FeedError(f"The download exceeded {TIMEOUT_SECONDS} s") from None
    except (requests.RequestException, urllib3.exceptions.HTTPError) as error:
        # The error's text contains the URL, which can hold an access key.
        raise FeedError(f"The download failed with {type(error).__name__}") from None
