from datetime import timedelta

import jwt
import time_machine
from sqlalchemy import select

from tickwell.accounts.models import UserSession
from tickwell.accounts.tasks import purge_expired_sign_ins
from tickwell.database import utc_now
from tickwell.extensions import db


def advance_clock_by_days(day_count):
    return time_machine.travel(utc_now() + timedelta(days=day_count))


def test_route_needs_a_session(visitor_client):
    response = visitor_client.get("/me")
    assert (response.status_code, response.json["code"]) == (401, "signed_out")


def test_token_signed_with_another_secret_is_refused(client, visitor_client):
    token = jwt.encode(
        {"sid": db.session.scalar(select(UserSession.id))}, jwt.Key.load("x" * 32, "HS256")
    )
    response = visitor_client.get("/me", headers={"Authorization": f"Bearer {token}"})
    assert response.status_code == 401


def test_unused_session_expires_after_30_days(client):
    with advance_clock_by_days(31):
        assert client.get("/me").status_code == 401


def test_use_renews_the_session(client):
    with advance_clock_by_days(29):
        client.get("/me")
    with advance_clock_by_days(58):
        assert client.get("/me").status_code == 200


def test_sign_out_revokes_only_this_device(client, create_client, user):
    second_device = create_client(user)
    client.delete("/auth/session")
    assert (client.get("/me").status_code, second_device.get("/me").status_code) == (401, 200)


def test_sign_out_everywhere_revokes_only_this_user(client, create_client, user, other_client):
    second_device = create_client(user)
    client.delete("/auth/sessions")
    assert (second_device.get("/me").status_code, other_client.get("/me").status_code) == (401, 200)


def test_purge_deletes_only_expired_sessions(client, create_client, user):
    with advance_clock_by_days(31):
        current_client = create_client(user)
        purge_expired_sign_ins()
        assert len(db.session.scalars(select(UserSession)).all()) == 1
        assert current_client.get("/me").status_code == 200


def test_accepting_the_risk_warning_is_recorded(create_client, create_user):
    client = create_client(create_user(risk_accepted_at=None))
    assert client.patch("/me", json={"riskAccepted": True}).json["riskAcceptedAt"] is not None
