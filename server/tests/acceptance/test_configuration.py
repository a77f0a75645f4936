"""The production entry's settings."""

import io
import re
import subprocess
import sys
from dataclasses import MISSING, fields

import pytest
from dotenv import dotenv_values

from dev.processes import SERVER_DIRECTORY
from dev.settings import DEFAULTS, SECRETS, UNUSED_ADDRESSES
from tickwell.config import Settings

EXAMPLE_TEXT = (SERVER_DIRECTORY.parent / ".env.example").read_text()
REQUIRED_SETTINGS = {
    "DATABASE_URL": DEFAULTS["DATABASE_URL"],
    "REDIS_URL": DEFAULTS["REDIS_URL"],
    **SECRETS,
    **UNUSED_ADDRESSES,
}


def parse_example(include_commented):
    text = re.sub(r"(?m)^# (?=[A-Z_]+=)", "", EXAMPLE_TEXT) if include_commented else EXAMPLE_TEXT
    return dotenv_values(stream=io.StringIO(text))


def import_production_entry(environment):
    command = [sys.executable, "-c", "import tickwell.wsgi"]
    return subprocess.run(
        command, cwd=SERVER_DIRECTORY, env=environment, capture_output=True, text=True
    )


def test_env_example_lists_every_setting():
    expected = {setting.name.upper() for setting in fields(Settings)}

    assert set(parse_example(include_commented=True)) == expected


def test_env_example_leaves_exactly_the_required_settings_empty():
    expected = {
        setting.name.upper(): "" for setting in fields(Settings) if setting.default is MISSING
    }

    assert parse_example(include_commented=False) == expected


def test_env_example_shows_the_real_defaults():
    documented = {**parse_example(include_commented=True), **REQUIRED_SETTINGS}

    assert Settings.from_environment(documented) == Settings.from_environment(REQUIRED_SETTINGS)


def test_production_entry_loads_with_only_the_required_settings():
    result = import_production_entry(REQUIRED_SETTINGS)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize("name", sorted(SECRETS))
def test_production_entry_refuses_to_start_without_a_secret(name):
    environment = {key: value for key, value in REQUIRED_SETTINGS.items() if key != name}

    result = import_production_entry(environment)

    assert result.returncode != 0
    assert f"Missing required settings: {name}" in result.stderr
