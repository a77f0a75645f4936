"""Production entry: `gunicorn tickwell.wsgi:app` and `celery -A tickwell.wsgi:celery`."""

from tickwell.app import create_app
from tickwell.config import Settings

app = create_app(Settings.from_environment())
celery = app.extensions["celery"]
