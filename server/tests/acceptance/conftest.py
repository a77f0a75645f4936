"""The whole stack, with gunicorn, a Celery worker and beat, used through HTTP only."""

import pytest

from dev.databases import create_temporary_database
from dev.settings import read_environment
from dev.stack import DevelopmentStack, StackOptions
from dev.stack_client import Owner


@pytest.fixture(scope="module")
def stack_settings():
    """Environment variables for the stack. A test module overrides this fixture to add some."""
    return {}


@pytest.fixture(scope="module")
def stack(stack_settings):
    with create_temporary_database(read_environment()["DATABASE_URL"]) as database_url:
        overrides = {"DATABASE_URL": database_url, "EXCHANGE_WEIGHT_LIMIT": "1000000"}
        overrides |= stack_settings
        with DevelopmentStack(StackOptions(has_private_redis=True, overrides=overrides)) as stack:
            yield stack


@pytest.fixture
def owner(stack):
    """A signed-in user with a tested AI key and no exchange connection."""
    owner = Owner(stack)
    owner.sign_in()
    owner.add_provider_key()
    return owner


@pytest.fixture
def connected_owner(owner):
    owner.connect_exchange()
    return owner
