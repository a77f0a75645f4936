"""Compares the models with the migrations, in a temporary database."""

from collections.abc import Iterator
from contextlib import contextmanager

import click
import flask_migrate

from dev.databases import create_temporary_database
from dev.settings import build_command_settings, read_environment
from tickwell.migrate import create_app


@contextmanager
def use_temporary_database() -> Iterator[None]:
    with (
        create_temporary_database(read_environment()["DATABASE_URL"]) as database_url,
        create_app(build_command_settings(DATABASE_URL=database_url)).app_context(),
    ):
        yield


@click.group()
def commands() -> None:
    """Check and generate database migrations."""


@commands.command("check")
def check_migrations() -> None:
    """Fail if a model has no migration or a migration cannot be reverted."""
    with use_temporary_database():
        flask_migrate.upgrade()
        flask_migrate.check()
        flask_migrate.downgrade(revision="base")


@commands.command("generate")
@click.argument("message")
def generate_migration(message: str) -> None:
    """Write a migration for the changes to the models."""
    with use_temporary_database():
        flask_migrate.upgrade()
        flask_migrate.migrate(message=message)


if __name__ == "__main__":
    commands()
