import re
from datetime import timedelta

import pytest
import requests
import time_machine
from sqlalchemy import select

from tickwell.accounts.models import SignInLink
from tickwell.database import utc_now
from tickwell.extensions import db

EMAIL = "ada@tickwell.test"


@pytest.fixture
def request_link(visitor_client, standins):
    def request_link(typed_email=EMAIL):
        assert visitor_client.post("/auth/request", json={"email": typed_email}).status_code == 204
        mail = requests.get(f"{standins.url}/control/mail", params={"to": EMAIL}, timeout=5)
        return re.search(r"http\S+", mail.json()["items"][0]["text"])[0]

    return request_link


def verify_link(client, link):
    return client.post("/auth/verify", json={"token": link})


def test_mailed_token_gives_a_working_session(visitor_client, request_link):
    token = request_link().partition("token=")[2]
    session_token = verify_link(visitor_client, token).json["sessionToken"]
    response = visitor_client.get("/me", headers={"Authorization": f"Bearer {session_token}"})
    assert response.json["email"] == EMAIL


def test_pasted_link_with_a_line_break_signs_in(visitor_client, request_link):
    link = request_link()
    assert verify_link(visitor_client, f" <{link[:-9]}\r\n{link[-9:]}> ").status_code == 200


@pytest.mark.parametrize(
    "typed_email", [" Ada@Tickwell.test ", f"Ada <{EMAIL}>", f"mailto:{EMAIL}", f"\u200b{EMAIL}"]
)
def test_untidy_address_reaches_the_same_user(
    visitor_client, create_user, request_link, typed_email
):
    create_user(email=EMAIL)
    assert verify_link(visitor_client, request_link(typed_email)).json["isNewUser"] is False


@pytest.mark.parametrize(
    "email",
    ["ada", f"{EMAIL}\nBcc: eve@tickwell.test", "a" * 300 + "@b.co", "=?utf-8?q?a=0Ab?=@b.co"],
)
def test_invalid_address_is_refused_at_the_field(visitor_client, email):
    response = visitor_client.post("/auth/request", json={"email": email})
    assert (response.status_code, list(response.json["fields"])) == (422, ["email"])


def test_link_works_once(visitor_client, request_link):
    link = request_link()
    verify_link(visitor_client, link)
    response = verify_link(visitor_client, link)
    assert (response.status_code, response.json["code"]) == (401, "link_used")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (15, 401)])
def test_link_lasts_15_minutes(visitor_client, request_link, age_minutes, expected_status):
    link = request_link()
    with time_machine.travel(utc_now() + timedelta(minutes=age_minutes)):
        assert verify_link(visitor_client, link).status_code == expected_status


def test_loading_the_link_does_not_consume_it(visitor_client, request_link):
    link = request_link()
    assert "tickwell://sign-in?token=" in visitor_client.get(link).text
    assert verify_link(visitor_client, link).status_code == 200


def test_link_page_escapes_its_token(visitor_client):
    page = visitor_client.get("/auth/link", query_string={"token": "a<b>c"})
    assert "a&lt;b&gt;c" in page.text


def test_token_is_stored_hashed(request_link):
    link = request_link()
    assert db.session.scalars(select(SignInLink.token_hash)).one() not in link


def test_known_and_unknown_addresses_get_the_same_answer(visitor_client, user):
    known = visitor_client.post("/auth/request", json={"email": user.email})
    unknown = visitor_client.post("/auth/request", json={"email": EMAIL})
    assert (known.status_code, known.data) == (unknown.status_code, unknown.data)


def test_requests_are_rate_limited_per_email_address(visitor_client, override_settings):
    override_settings(sign_in_email_rate_limit="1 per minute")
    statuses = [
        visitor_client.post("/auth/request", json={"email": email}).status_code
        for email in (EMAIL, EMAIL.upper(), "grace@tickwell.test")
    ]
    assert statuses == [204, 429, 204]


def test_mail_server_failure_is_reported(visitor_client, override_settings):
    # The stand-in offers no STARTTLS, so the message must not be sent.
    override_settings(smtp_security="starttls")
    response = visitor_client.post("/auth/request", json={"email": EMAIL})
    assert (response.status_code, response.json["code"]) == (503, "mail_unavailable")
