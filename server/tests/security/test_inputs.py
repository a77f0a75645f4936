"""Boundary and malformed values, one location at a time, in requests that are otherwise valid.

Each run takes a seeded sample. INPUT_CASE_COUNT=100000 runs every case, in a few minutes.
"""

import logging
import os
import random

import pytest

from tests.security.description import (
    OPERATIONS,
    build_request,
    list_locations,
    replace_value,
    send_request,
)
from tests.security.storage import DatabaseSnapshot

CASE_COUNT_PER_OPERATION = int(os.environ.get("INPUT_CASE_COUNT", 15))
OTHER_TYPES = [None, True, 0, 1.5, "", "text", [], [None], [[]], {}, {"": {"": []}}]
NUMBERS = [-1, 2**31, 2**63, 10**400, 1e308, 5e-324, float("nan"), float("inf"), "1e999999", "٣"]
TEXTS = [" ", "\x00", "\ud800", "a\r\nb", "😀" * 32, "'\"\\%_{}<>", "..", "9" * 40, "x" * 70_000]
TIMES = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", "2026-01-01T00:00:00"]
CURSORS = [f"{'9' * 17}-{'f' * 32}", f"-{'9' * 18}.{'9' * 12}_{'f' * 32}", "-1", "²"]
MALFORMED_BODIES = [b"", b"{", b"\xff\xfe", b"[" * 100_000, b"1" * 5000, b'{"\\ud800": 1}']
MALFORMED_HEADERS = [
    ("Authorization", "Basic !"),
    ("Authorization", "Bearer"),
    ("Authorization", "Bearer a=b"),
    ("Authorization", "Bearer é.é.é"),
    ("Authorization", "Bearer e30.e30."),
    ("Content-Type", "application/json; charset=unknown"),
    ("Content-Type", "multipart/form-data"),
    ("Host", "é]:x"),
    ("Origin", "http://["),
    ("X-Request-Id", "é" * 100),
]


def list_values(location, schema):
    types = schema.get("type", [])
    values = [*OTHER_TYPES, *schema.get("enum", ())]
    if "string" in types:
        values += TEXTS + TIMES * (schema.get("format") == "date-time")
        values += CURSORS * str(location[-1]).lower().endswith("cursor")
        values += ["😀" * schema[name] for name in ("minLength", "maxLength") if name in schema]
    if "number" in types or "integer" in types:
        values += NUMBERS + [schema[name] for name in ("minimum", "maximum") if name in schema]
    if "object" in types:
        values += [{key: value} for key in ("name", "ema") for value in (*NUMBERS, NUMBERS, TEXTS)]
    return values


def sample_cases(operation):
    cases = [
        (location, value)
        for location, schema in list_locations(operation.schema)
        if len(location) > 1 or location == ("body",)
        for value in list_values(location, schema)
    ]
    return random.Random(str(operation)).sample(cases, min(len(cases), CASE_COUNT_PER_OPERATION))


@pytest.fixture
def account(create_account):
    return create_account("owner", is_public=True)


@pytest.fixture
def assert_handled(account, caplog):
    """Check a response, and undo what its request stored. A task's failure shows in the log."""
    snapshot = DatabaseSnapshot()

    def assert_handled(method, response):
        errors = [
            record.getMessage() for record in caplog.records if record.levelno >= logging.ERROR
        ]
        caplog.clear()
        if method != "GET" and response.status_code < 400:
            snapshot.restore()
        assert errors == []
        assert response.status_code < 500
        if response.status_code >= 400:
            assert response.json.keys() == {"code", "reason", "fields"}

    return assert_handled


def test_no_value_causes_a_server_error(account, assert_handled, subtests):
    for operation in OPERATIONS:
        request = build_request(operation.schema, account.values)
        with subtests.test(str(operation)):
            for location, value in sample_cases(operation):
                try:
                    changed_request = replace_value(request, location, value)
                    response = send_request(account.client, operation, changed_request)
                    assert_handled(operation.method, response)
                except Exception as error:
                    error.add_note(f"location={location} value={value!a:.100}")
                    raise


@pytest.mark.parametrize("body", MALFORMED_BODIES, ids=range(len(MALFORMED_BODIES)))
def test_a_malformed_body_is_refused(client, body):
    response = client.post("/bots", data=body, content_type="application/json")

    assert response.status_code in (400, 422)
    assert response.json.keys() == {"code", "reason", "fields"}


@pytest.mark.parametrize(("name", "value"), MALFORMED_HEADERS)
def test_a_malformed_header_causes_no_server_error(visitor_client, name, value):
    environment = {name.upper().replace("-", "_"): value}
    environment |= {f"HTTP_{key}": value for key in environment}

    statuses = [
        visitor_client.post(path, json={}, environ_overrides=environment).status_code
        for path in ("/bots", "/auth/verify")
    ]

    assert all(400 <= status < 500 for status in statuses)
