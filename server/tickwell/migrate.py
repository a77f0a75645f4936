"""Migration entry: `flask --app tickwell.migrate db upgrade`.

It is separate because importing Alembic would add 7 MB to every API and worker process.
"""

from pathlib import Path

from flask import Flask
from flask_migrate import Migrate

from tickwell import app as application
from tickwell.config import Settings
from tickwell.extensions import db

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(settings: Settings | None = None) -> Flask:
    app = application.create_app(settings or Settings.from_environment())
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    return app
