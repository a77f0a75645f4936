"""The application under test, on its own database, its own Redis and the stand-ins.

Celery runs eagerly here: an enqueued task has finished when `delay` returns.
"""

from dataclasses import replace

import pytest
from cryptography.fernet import Fernet
from sqlalchemy import text

from tickwell.app import create_app
from tickwell.config import Settings
from tickwell.extensions import db, get_redis

UNLIMITED = "1000000 per minute"


@pytest.fixture(scope="session")
def base_settings(database_url, redis_url, standin_server):
    url = standin_server.url
    providers = ("openai", "anthropic", "gemini", "deepseek", "xai", "openrouter")
    return Settings(
        database_url=database_url,
        redis_url=redis_url,
        session_secret="test-session-secret-of-32-characters",
        encryption_keys=(Fernet.generate_key().decode(),),
        api_url="http://127.0.0.1:8000",
        web_app_url="http://127.0.0.1:8081",
        smtp_host="127.0.0.1",
        smtp_port=standin_server.smtp_port,
        smtp_security="none",
        mail_sender="Tickwell <sign-in@tickwell.test>",
        exchange_url=url,
        exchange_network="mainnet",
        exchange_weight_limit=1_000_000,
        telegram_url=f"{url}/telegram",
        telegram_bot_token="test-telegram-token",
        telegram_bot_username="tickwell_dev_bot",
        news_feed_urls=(f"{url}/feeds/news.rss",),
        calendar_feed_urls=(f"{url}/feeds/calendar.ics",),
        request_rate_limit=UNLIMITED,
        outbound_rate_limit=UNLIMITED,
        sign_in_address_rate_limit=UNLIMITED,
        sign_in_email_rate_limit=UNLIMITED,
        socket_rate_limit=UNLIMITED,
        **{f"{name}_url": f"{url}/providers/{name}" for name in providers},
    )


@pytest.fixture(scope="session")
def flask_app(base_settings):
    app = create_app(base_settings)
    app.testing = True
    celery = app.extensions["celery"]
    celery.conf.update(task_always_eager=True, task_eager_propagates=True)
    celery.loader.import_default_modules()
    with app.app_context():
        db.create_all()
    return app


def clear_storage():
    db.session.rollback()
    db.session.execute(text("SET FOREIGN_KEY_CHECKS = 0"))
    for table in db.metadata.tables.values():
        db.session.execute(table.delete())
    db.session.execute(text("SET FOREIGN_KEY_CHECKS = 1"))
    db.session.commit()
    db.session.expunge_all()
    get_redis().flushdb()


@pytest.fixture
def app(flask_app, base_settings, standins):
    """The application with empty storage, inside an application context."""
    flask_app.extensions["settings"] = base_settings
    flask_app.extensions["celery"].set_current()
    with flask_app.app_context():
        clear_storage()
        yield flask_app


@pytest.fixture
def override_settings(app):
    def override_settings(**changes):
        app.extensions["settings"] = replace(app.extensions["settings"], **changes)

    return override_settings
