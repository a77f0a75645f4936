"""Operator settings. Each field is read from the environment variable of the same name."""

import os
from collections.abc import Callable, Mapping
from dataclasses import MISSING, dataclass, field, fields
from typing import Any, Self

from cryptography.fernet import Fernet
from flask import current_app
from limits import parse_many

from tickwell.providers import DEFAULT_BASE_URLS, Provider

MIN_SECRET_LENGTH = 32


class ConfigurationError(Exception):
    """A setting is missing or invalid."""


def split_list(value: str) -> tuple[str, ...]:
    return tuple(item.strip() for item in value.split(",") if item.strip())


PARSERS: dict[Any, Callable[[str], Any]] = {
    str: str,
    int: int,
    float: float,
    tuple[str, ...]: split_list,
}


@dataclass(frozen=True, kw_only=True)
class Settings:
    database_url: str = field(repr=False)
    redis_url: str = field(repr=False)
    session_secret: str = field(repr=False)
    # Fernet keys. The first encrypts; all of them decrypt.
    encryption_keys: tuple[str, ...] = field(repr=False)

    api_url: str
    web_app_url: str
    extra_allowed_origins: tuple[str, ...] = ()
    trusted_proxy_count: int = 0
    database_pool_size: int = 10
    log_level: str = "INFO"
    metrics_token: str = field(default="", repr=False)

    smtp_host: str
    smtp_port: int = 587
    smtp_security: str = "starttls"
    smtp_username: str = ""
    smtp_password: str = field(default="", repr=False)
    mail_sender: str

    exchange_url: str
    exchange_network: str
    exchange_weight_limit: int = 1200
    egress_name: str = "default"

    openai_url: str = DEFAULT_BASE_URLS[Provider.OPENAI]
    anthropic_url: str = DEFAULT_BASE_URLS[Provider.ANTHROPIC]
    gemini_url: str = DEFAULT_BASE_URLS[Provider.GEMINI]
    deepseek_url: str = DEFAULT_BASE_URLS[Provider.DEEPSEEK]
    xai_url: str = DEFAULT_BASE_URLS[Provider.XAI]
    openrouter_url: str = DEFAULT_BASE_URLS[Provider.OPENROUTER]

    news_feed_urls: tuple[str, ...] = ()
    calendar_feed_urls: tuple[str, ...] = ()
    contact_email: str = ""

    telegram_bot_token: str = field(default="", repr=False)
    telegram_bot_username: str = ""
    telegram_url: str = "https://api.telegram.org"

    request_rate_limit: str = "600 per minute"
    # For routes that call a model provider or spend the exchange's request budget.
    outbound_rate_limit: str = "10 per minute"
    sign_in_address_rate_limit: str = "30 per hour"
    sign_in_email_rate_limit: str = "2 per minute; 10 per hour"
    socket_rate_limit: str = "120 per minute"
    max_bots_per_user: int = 50

    heartbeat_interval_seconds: float = 30
    takeover_after_seconds: float = 90
    handback_after_seconds: float = 60

    def __post_init__(self) -> None:
        if len(self.session_secret) < MIN_SECRET_LENGTH:
            raise ConfigurationError(
                f"SESSION_SECRET must have at least {MIN_SECRET_LENGTH} characters"
            )
        if not 0 < self.heartbeat_interval_seconds < self.takeover_after_seconds:
            raise ConfigurationError(
                "HEARTBEAT_INTERVAL_SECONDS must be above 0 and below TAKEOVER_AFTER_SECONDS"
            )
        if self.telegram_bot_token and not self.telegram_bot_username:
            raise ConfigurationError("TELEGRAM_BOT_TOKEN requires TELEGRAM_BOT_USERNAME")
        if 0 < len(self.metrics_token) < MIN_SECRET_LENGTH:
            raise ConfigurationError(
                f"METRICS_TOKEN must have at least {MIN_SECRET_LENGTH} characters"
            )
        validate_choice("LOG_LEVEL", self.log_level, ("DEBUG", "INFO", "WARNING", "ERROR"))
        validate_rate_limits(self)
        validate_encryption_keys(self.encryption_keys)
        validate_choice("EXCHANGE_NETWORK", self.exchange_network, ("mainnet", "testnet"))
        validate_choice("SMTP_SECURITY", self.smtp_security, ("starttls", "tls", "none"))

    @classmethod
    def from_environment(cls, environment: Mapping[str, str] = os.environ) -> Self:
        values: dict[str, Any] = {}
        missing_names = []
        for setting in fields(cls):
            name = setting.name.upper()
            text = environment.get(name, "").strip()
            if text:
                try:
                    values[setting.name] = PARSERS[setting.type](text)
                except ValueError:
                    raise ConfigurationError(f"{name} must be a number, got {text!r}") from None
            elif setting.default is MISSING:
                missing_names.append(name)
        if missing_names:
            raise ConfigurationError(f"Missing required settings: {', '.join(missing_names)}")
        return cls(**values)

    @property
    def secret_values(self) -> list[str]:
        """The values of the fields that are declared with `repr=False`."""
        secrets: list[str] = []
        for setting in fields(self):
            if not setting.repr:
                value = getattr(self, setting.name)
                secrets += value if isinstance(value, tuple) else [value]
        return secrets

    @property
    def provider_urls(self) -> dict[str, str]:
        return {provider: getattr(self, f"{provider}_url") for provider in Provider}


def validate_choice(name: str, value: str, choices: tuple[str, ...]) -> None:
    if value not in choices:
        raise ConfigurationError(f"{name} must be one of {', '.join(choices)}, got {value!r}")


def validate_rate_limits(settings: Settings) -> None:
    """Flask-Limiter would only log a malformed limit and then apply none."""
    for name, value in vars(settings).items():
        if name.endswith("_rate_limit"):
            try:
                parse_many(value)
            except ValueError:
                raise ConfigurationError(
                    f"{name.upper()} must have the form '10 per minute', got {value!r}"
                ) from None


def validate_encryption_keys(keys: tuple[str, ...]) -> None:
    if not keys:
        raise ConfigurationError("ENCRYPTION_KEYS must hold at least one key")
    for index, key in enumerate(keys):
        try:
            Fernet(key)
        except ValueError:
            raise ConfigurationError(
                f"ENCRYPTION_KEYS entry {index} is not 32 bytes in URL-safe base64"
            ) from None


def get_settings() -> Settings:
    return current_app.extensions["settings"]
