"""Users and HTTP clients."""

from itertools import count

import pytest
from flask.testing import FlaskClient

from tickwell.accounts.models import User
from tickwell.accounts.sessions import create_session_token
from tickwell.database import utc_now
from tickwell.extensions import db


class IsolatedClient(FlaskClient):
    """Gives each request its own database session, as in production."""

    def open(self, *args, **kwargs):
        db.session.commit()
        with self.application.app_context():
            response = super().open(*args, buffered=True, **kwargs)
        db.session.expire_all()
        return response


@pytest.fixture
def create_user(app):
    numbers = count(1)

    def create_user(**columns):
        defaults = {"email": f"owner{next(numbers)}@tickwell.test", "risk_accepted_at": utc_now()}
        user = User(**defaults | columns)
        db.session.add(user)
        db.session.commit()
        return user

    return create_user


@pytest.fixture
def create_client(app):
    def create_client(user=None):
        client = IsolatedClient(app, app.response_class)
        if user is not None:
            client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_session_token(user)}"
        return client

    return create_client


@pytest.fixture
def user(create_user):
    return create_user()


@pytest.fixture
def client(create_client, user):
    """A client signed in as `user`."""
    return create_client(user)


@pytest.fixture
def other_client(create_client, create_user):
    """A client signed in as somebody else."""
    return create_client(create_user())


@pytest.fixture
def visitor_client(create_client):
    return create_client()
