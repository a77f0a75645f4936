"""The production entry, loaded after this package has registered its dialect."""

from tickwell.wsgi import app, celery

__all__ = ["app", "celery"]
