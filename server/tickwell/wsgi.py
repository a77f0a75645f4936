"""Production entry: `gunicorn tickwell.wsgi:app` and `celery -A tickwell.wsgi:celery`."""

import gc

from tickwell.app import create_app
from tickwell.config import Settings

app = create_app(Settings.from_environment())
celery = app.extensions["celery"]

# A full collection would otherwise scan every imported module, which pauses a request for 100 ms.
gc.freeze()
# At the default of 700, one large response causes several collections.
gc.set_threshold(20_000)
