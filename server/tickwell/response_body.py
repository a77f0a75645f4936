"""Reads the body of a streamed `requests` response, bounded in size and time."""

import time

import requests

CHUNK_BYTES = 64 * 1024


class BodyTooLargeError(Exception):
    """The decoded body exceeds `max_bytes`."""


def read_body(response: requests.Response, *, deadline: float, max_bytes: int) -> bytes:
    """Raises BodyTooLargeError, or TimeoutError after `deadline`, a time.monotonic() value."""
    body = bytearray()
    # read1 returns as soon as any byte arrives; iter_content would block for a full chunk.
    while chunk := response.raw.read1(CHUNK_BYTES, decode_content=True):
        body += chunk
        if len(body) > max_bytes:
            raise BodyTooLargeError(f"The response body exceeds max_bytes={max_bytes}")
        if time.monotonic() > deadline:
            raise TimeoutError("The response body was incomplete at the deadline")
    return bytes(body)
