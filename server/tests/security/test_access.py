"""Every route, called signed out and with the resources of another user."""

import re

import pytest

from tests.security.description import (
    OPERATIONS,
    build_request,
    list_locations,
    replace_value,
    send_request,
)
from tests.security.storage import DatabaseSnapshot

PUBLIC_PATH = re.compile(
    r"/(health|markets|indicators|auth/(request|link|verify)|leaderboard(/models)?|public/.+)"
)
ID_NAME = re.compile(r"(_id|Ids?|draft_key)$")
MISSING_ID = "0" * 32
MARKER = "firstowner"


@pytest.fixture
def first_account(create_account):
    return create_account(MARKER)


def list_id_locations(operation):
    locations = (location for location, _ in list_locations(operation.schema))
    return [location for location in locations if ID_NAME.search(str(location[-1]))]


def filter_account_rows(account, rows):
    """Return the rows that refer to the user or to one of the user's resources."""
    ids = {account.user_id, *(str(v) for k, v in account.values.items() if ID_NAME.search(k))}
    return [row for row in rows if ids & set(map(str, row.values()))]


def get_outcome(response):
    return response.status_code, response.json["code"] if response.status_code >= 400 else None


def test_every_route_but_the_metrics_is_described(app):
    routes = {
        (method, re.sub(r"<(?:[^>]*:)?(\w+)>", r"{\1}", rule.rule))
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes - {(o.method, o.path) for o in OPERATIONS} == {("GET", "/metrics")}


def test_only_the_listed_routes_are_public():
    public_operations = [operation for operation in OPERATIONS if not operation.requires_sign_in]

    assert [str(o) for o in public_operations if not PUBLIC_PATH.fullmatch(o.path)] == []


@pytest.mark.parametrize("token", ["", "not-a-token", "revoked"])
def test_private_routes_refuse_a_request_without_a_session(first_account, visitor_client, token):
    client = first_account.client if token == "revoked" else visitor_client
    if token == "revoked":
        client.delete("/auth/session")
    elif token:
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"

    outcomes = {
        str(o): get_outcome(send_request(client, o, build_request(o.schema, first_account.values)))
        for o in OPERATIONS
        if o.requires_sign_in
    }

    assert outcomes == dict.fromkeys(outcomes, (401, "signed_out"))


def test_public_routes_show_nothing_of_a_private_bot(first_account, visitor_client):
    responses = {
        str(o): send_request(visitor_client, o, build_request(o.schema, first_account.values))
        for o in OPERATIONS
        if not o.requires_sign_in
    }

    assert [name for name, response in responses.items() if MARKER in response.text] == []


def test_an_id_of_another_user_is_treated_as_a_missing_one(first_account, create_account, subtests):
    second_account = create_account("secondowner")
    snapshot = DatabaseSnapshot()

    def send_with_id(operation, location, value):
        request = build_request(operation.schema, second_account.values)
        response = send_request(
            second_account.client, operation, replace_value(request, location, value)
        )
        assert filter_account_rows(first_account, snapshot.restore()) == []
        return response

    for operation in OPERATIONS:
        for location in list_id_locations(operation):
            with subtests.test(f"{operation} {location}"):
                foreign = send_with_id(operation, location, first_account.values[location[-1]])
                missing = send_with_id(operation, location, MISSING_ID)

                assert get_outcome(foreign) == get_outcome(missing)
                assert MARKER not in foreign.text


def test_the_requests_of_one_user_neither_show_nor_change_another(
    first_account, create_account, subtests
):
    """It also proves that the generated requests pass validation and find their resources."""
    second_account = create_account("secondowner", is_public=True)
    snapshot = DatabaseSnapshot()

    for operation in OPERATIONS:
        with subtests.test(str(operation)):
            request = build_request(operation.schema, second_account.values)
            response = send_request(second_account.client, operation, request)
            changed_rows = snapshot.restore()

            assert get_outcome(response)[1] not in ("invalid_input", "not_found"), response.text
            assert MARKER not in response.text
            assert filter_account_rows(first_account, changed_rows) == []
