"""What the development entry guarantees before it starts a process."""

import socket
from dataclasses import fields

import pytest

from dev.ports import reserve_port
from dev.processes import StackError
from dev.settings import SECRETS
from dev.stack import DevelopmentStack, StackOptions
from tickwell.config import Settings

SERVICE_ADDRESS_NAMES = [
    setting.name.upper()
    for setting in fields(Settings)
    if setting.name.endswith(("_url", "_urls", "_host"))
    and setting.name not in ("database_url", "redis_url")
]


def get_start_error(**options):
    with pytest.raises(StackError) as error, DevelopmentStack(StackOptions(**options)):
        pass
    return str(error.value)


@pytest.mark.parametrize("name", SERVICE_ADDRESS_NAMES)
def test_configured_service_address_is_replaced_with_a_loopback_one(monkeypatch, name):
    monkeypatch.setenv(name, "https://service.invalid")

    value = DevelopmentStack(StackOptions()).environment[name]

    assert "127.0.0.1" in value or "localhost" in value


@pytest.mark.parametrize("name", sorted(SECRETS))
def test_configured_secret_is_replaced_with_the_development_one(monkeypatch, name):
    monkeypatch.setenv(name, "a production secret")

    assert DevelopmentStack(StackOptions()).environment[name] == SECRETS[name]


def test_unreachable_mysql_gets_one_line_without_the_password():
    database_url = f"mysql+pymysql://root:hunter2@127.0.0.1:{reserve_port()}/tickwell"

    message = get_start_error(overrides={"DATABASE_URL": database_url})

    assert message.startswith("Start MySQL or set DATABASE_URL")
    assert "\n" not in message
    assert "hunter2" not in message


def test_unreachable_redis_gets_one_line():
    message = get_start_error(overrides={"REDIS_URL": f"redis://127.0.0.1:{reserve_port()}/0"})

    assert message.startswith("Start Redis or set REDIS_URL")
    assert "\n" not in message


def test_occupied_api_port_is_named():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]

        message = get_start_error(api_port=port, has_private_redis=True)

    assert message.startswith(f"Port {port} is in use")
