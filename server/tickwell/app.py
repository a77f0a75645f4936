"""The application factory."""

from urllib.parse import urlsplit

from flask import Flask, Response
from flask_cors import CORS
from redis import BlockingConnectionPool, Redis
from sqlalchemy import make_url
from werkzeug.middleware.proxy_fix import ProxyFix

from tickwell import health
from tickwell.accounts import routes as account_routes
from tickwell.accounts.sockets import register_socket_handlers
from tickwell.api import Api
from tickwell.bots import routes as bot_routes
from tickwell.config import Settings
from tickwell.connection_pool import build_engine_options, ping_idle_connections
from tickwell.credentials import routes as credential_routes
from tickwell.decisions import routes as decision_routes
from tickwell.errors import register_error_handlers
from tickwell.exports import routes as export_routes
from tickwell.extensions import db, limiter, socketio
from tickwell.hosts import routes as host_routes
from tickwell.leaderboard import routes as leaderboard_routes
from tickwell.market import routes as market_routes
from tickwell.notifications import routes as notification_routes
from tickwell.observability import metrics
from tickwell.observability.logs import configure_logging
from tickwell.request_limit import apply_request_limit
from tickwell.results import routes as result_routes
from tickwell.socket_limits import MAX_MESSAGE_BYTES, SocketLimitMiddleware
from tickwell.socket_queue import BackgroundRedisManager
from tickwell.trading import host_routes as hosted_trading_routes
from tickwell.trading import routes as trading_routes
from tickwell.trading.deletion import routes as deletion_routes
from tickwell.worker import create_celery

BLUEPRINTS = [
    health.blueprint,
    account_routes.blueprint,
    bot_routes.blueprint,
    market_routes.blueprint,
    credential_routes.blueprint,
    decision_routes.blueprint,
    trading_routes.blueprint,
    host_routes.blueprint,
    hosted_trading_routes.blueprint,
    result_routes.blueprint,
    leaderboard_routes.blueprint,
    export_routes.blueprint,
    notification_routes.blueprint,
    deletion_routes.blueprint,
]

MAX_BODY_BYTES = 512 * 1024
REDIS_POOL_SIZE = 50
# The second is how WebView2, on Windows, presents the first.
DESKTOP_ORIGINS = ["app://localhost", "http://app.localhost"]


def create_app(settings: Settings) -> Flask:
    app = Flask("tickwell", static_folder=None)
    app.extensions["settings"] = settings
    configure_logging(app, settings)
    configure_storage(app, settings)
    configure_api(app, settings)
    configure_sockets(app, settings)
    app.extensions["celery"] = create_celery(app, settings)
    if settings.trusted_proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count)  # type: ignore[method-assign]
    return app


def configure_storage(app: Flask, settings: Settings) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = settings.database_url
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = build_engine_options(settings.database_pool_size)
    db.init_app(app)
    with app.app_context():
        ping_idle_connections(db.engine)
    pool = BlockingConnectionPool.from_url(
        settings.redis_url, max_connections=REDIS_POOL_SIZE, socket_timeout=5
    )
    app.extensions["redis"] = Redis(connection_pool=pool)


def configure_api(app: Flask, settings: Settings) -> None:
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        API_TITLE="Tickwell API",
        API_VERSION="0.1.0",
        OPENAPI_VERSION="3.1.0",
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={"connection_pool": app.extensions["redis"].connection_pool},
        # Stop must work while Redis is down.
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    limiter.init_app(app)
    app.before_request(apply_request_limit)
    CORS(app, origins=get_allowed_origins(settings), max_age=7200)
    api = Api(app)
    api.spec.components.security_scheme("sessionToken", {"type": "http", "scheme": "bearer"})
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    app.register_blueprint(metrics.blueprint)
    register_error_handlers(app)
    app.after_request(add_security_headers)


def configure_sockets(app: Flask, settings: Settings) -> None:
    # Redis channels span its numbered databases, so the name separates installations.
    channel = f"tickwell:{make_url(settings.database_url).database}"
    socketio.init_app(
        app,
        async_mode="gevent",
        transports=["websocket"],
        client_manager=BackgroundRedisManager(settings.redis_url, channel),
        # A socket is authorized by its session token, never by a cookie, and phones send an
        # Origin header of their own.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )
    app.wsgi_app = SocketLimitMiddleware(app)  # type: ignore[method-assign]
    register_socket_handlers()


def get_allowed_origins(settings: Settings) -> list[str]:
    web_app = urlsplit(settings.web_app_url)
    return [
        f"{web_app.scheme}://{web_app.netloc}",
        *DESKTOP_ORIGINS,
        *settings.extra_allowed_origins,
    ]


def add_security_headers(response: Response) -> Response:
    response.headers.setdefault("Cache-Control", "no-store")
    response.headers.setdefault(
        "Content-Security-Policy",
        "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
    )
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers["Referrer-Policy"] = "no-referrer"
    return response
