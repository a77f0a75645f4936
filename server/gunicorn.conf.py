"""gunicorn's settings for the API and the web app. gunicorn reads them from its directory."""

from gunicorn.config import Config
from gunicorn.glogging import Logger

from tickwell.observability.log_format import LogFormatter


class JsonLogger(Logger):
    def setup(self, cfg: Config) -> None:
        super().setup(cfg)
        for handler in self.error_log.handlers:
            handler.setFormatter(LogFormatter())


# There is no access log: it would hold query strings, and the application logs each request.
logger_class = JsonLogger

worker_class = "gevent"
# Each open app holds one WebSocket.
worker_connections = 5000
# Longer than the idle timeout of common proxies, so that none reuses a closing connection.
keepalive = 75
# Stop can wait 20 seconds for an account's lock.
graceful_timeout = 30
# Its default path is the same for every gunicorn of one user.
control_socket_disable = True
