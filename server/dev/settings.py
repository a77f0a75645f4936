"""Settings of development runs, as environment variables for the production entry."""

import os

from dotenv import dotenv_values

from dev.processes import SERVER_DIRECTORY
from tickwell.config import Settings

DEFAULTS = {
    "DATABASE_URL": "mysql+pymysql://root@127.0.0.1:3306/tickwell_dev",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "LOG_LEVEL": "WARNING",
    "REQUEST_RATE_LIMIT": "1000000 per minute",
    "OUTBOUND_RATE_LIMIT": "100000 per minute",
    "SIGN_IN_ADDRESS_RATE_LIMIT": "100000 per minute",
    "SIGN_IN_EMAIL_RATE_LIMIT": "100000 per minute",
    "SOCKET_RATE_LIMIT": "100000 per minute",
}

# These override .env, so that a development run can neither decrypt real keys nor issue a session
# that a real server accepts.
SECRETS = {
    "SESSION_SECRET": "development-only-session-secret-0000",
    "ENCRYPTION_KEYS": "ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleTA=",
}

# For commands that build the application without serving it. Nothing connects to these.
UNUSED_ADDRESSES = {
    "API_URL": "http://127.0.0.1",
    "WEB_APP_URL": "http://127.0.0.1",
    "SMTP_HOST": "127.0.0.1",
    "MAIL_SENDER": "tickwell@example.com",
    "EXCHANGE_URL": "http://127.0.0.1",
    "EXCHANGE_NETWORK": "testnet",
}


def read_environment() -> dict[str, str]:
    """Merge DEFAULTS, .env, the process environment and SECRETS, in rising precedence."""
    configured = {**dotenv_values(SERVER_DIRECTORY.parent / ".env"), **os.environ}
    return {**DEFAULTS, **{name: value for name, value in configured.items() if value}, **SECRETS}


def build_command_settings(**overrides: str) -> Settings:
    return Settings.from_environment({**read_environment(), **UNUSED_ADDRESSES, **overrides})
