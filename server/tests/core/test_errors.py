import pytest

from tickwell.app import MAX_BODY_BYTES


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [(b"{", 400), (b"\xff", 400), (b"[]", 422), (b"", 422), (b" " * (MAX_BODY_BYTES + 1), 413)],
    ids=["truncated", "not UTF-8", "array", "empty", "oversized"],
)
def test_unreadable_body_gets_the_error_shape(client, body, expected_status):
    response = client.post("/bots", data=body, content_type="application/json")
    assert response.status_code == expected_status
    assert set(response.json) == {"code", "reason", "fields"}


def test_unknown_route_gets_the_error_shape(visitor_client):
    assert visitor_client.get("/missing").json["code"] == "not_found"


def test_health_is_ok_when_storage_answers(visitor_client):
    assert visitor_client.get("/health").json == {"status": "ok"}
