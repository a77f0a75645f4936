import gzip
import time

import pytest

from tests.providers.replies import build_request, build_responses_body, capture_failure
from tickwell.providers.client import MAX_GENERATION_BYTES


@pytest.mark.parametrize(
    "prefix",
    [b"HTTP/1.0 200 OK\r\n\r\n", b"HTTP/1.0 200 OK\r\nX-Padding:"],
    ids=["body", "headers"],
)
def test_a_slow_response_cannot_extend_the_deadline(server, create_provider_client, prefix):
    server.queue_slow_response(prefix)
    started_at = time.monotonic()

    error = capture_failure(create_provider_client(), timeout_seconds=0.3)

    assert error.reason == "timeout"
    assert time.monotonic() - started_at < 5


def test_refuses_a_response_above_the_size_limit(server, create_provider_client):
    server.queue_response(build_responses_body("x" * MAX_GENERATION_BYTES))

    assert capture_failure(create_provider_client()).reason == "response_too_large"


def test_the_size_limit_applies_after_decompression(server, create_provider_client):
    content = gzip.compress(b" " * (MAX_GENERATION_BYTES + 1))
    server.queue_response(content, headers={"Content-Encoding": "gzip"})

    assert capture_failure(create_provider_client()).reason == "response_too_large"


def test_does_not_follow_a_redirect(server, create_provider_client):
    server.queue_response(b"", status=307, headers={"Location": f"{server.url}/moved"})

    assert capture_failure(create_provider_client()).reason == "invalid_response"
    assert len(server.requests) == 1


def test_a_dropped_connection_is_unreachable_and_not_retried(server, create_provider_client):
    server.queue_disconnect()

    assert capture_failure(create_provider_client()).reason == "unreachable"
    assert len(server.requests) == 1


def test_a_body_shorter_than_its_content_length_is_unreachable(server, create_provider_client):
    server.queue_response(b'{"status":', headers={"Content-Length": 500})

    assert capture_failure(create_provider_client()).reason == "unreachable"


def test_a_cookie_set_for_one_key_is_not_sent_with_another(server, create_provider_client):
    server.queue_response(build_responses_body(), headers={"Set-Cookie": "session=first"})
    server.queue_response(build_responses_body())

    create_provider_client(api_key="first-key").generate_text(build_request())
    create_provider_client(api_key="second-key").generate_text(build_request())

    assert "Cookie" not in server.requests[1].headers
