"""Application configuration: fixed defaults, and the settings read from the environment."""

from collections.abc import Mapping
from typing import Any

import click
import limits
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

REQUIRED_SETTINGS = (
    "DATABASE_URL",
    "REDIS_URL",
    "DATA_SECRET_KEY",
    "JWT_SECRET_KEY",
    "PUBLIC_URL",
    "MAIL_SERVER",
    "MAIL_DEFAULT_SENDER",
)
MIN_SECRET_LENGTH = 32
REDIS_TIMEOUTS = {"socket_connect_timeout": 1, "socket_timeout": 1}

DEFAULT_RATE_LIMITS = {
    "AUTH_IP_RATE_LIMIT": "30/minute;300/hour",
    "AUTH_ADDRESS_RATE_LIMIT": "10/minute;50/hour",
    "MAIL_ADDRESS_RATE_LIMIT": "5/hour;10/day",
    "SEARCH_RATE_LIMIT": "120/minute",
}

DEFAULT_CONFIG: dict[str, Any] = {
    **DEFAULT_RATE_LIMITS,
    "API_TITLE": "Milepost API",
    "API_VERSION": "1",
    "OPENAPI_VERSION": "3.0.3",
    # A token is valid for as long as its auth_tokens row exists.
    "JWT_ACCESS_TOKEN_EXPIRES": False,
    "JWT_ENCODE_NBF": False,
    "MAX_CONTENT_LENGTH": 4 * 1024 * 1024,
    "MAX_POSITIONS_PER_ACCOUNT": 1_000_000,
    "MAX_SUBSCRIPTIONS_PER_ACCOUNT": 20_000,
    "SOCKETIO_MESSAGE_QUEUE": None,
    "TRUSTED_PROXY_COUNT": 0,
}


class ConfigError(click.ClickException):
    """Names an invalid setting. The flask command prints it without a traceback."""


def load_config(environ: Mapping[str, str]) -> dict[str, Any]:
    """Build the production configuration from environment variables."""
    missing_names = [name for name in REQUIRED_SETTINGS if not environ.get(name)]
    if missing_names:
        raise ConfigError(f"Missing required settings: {', '.join(missing_names)}")

    return {
        **{
            name: _read_rate_limit(environ, name)
            for name in DEFAULT_RATE_LIMITS
            if environ.get(name)
        },
        **_read_mail_settings(environ),
        **_build_redis_settings(environ["REDIS_URL"]),
        "DATA_SECRET_KEY": _read_secret(environ, "DATA_SECRET_KEY"),
        "JWT_SECRET_KEY": _read_secret(environ, "JWT_SECRET_KEY"),
        "PUBLIC_URL": _read_public_url(environ),
        "SQLALCHEMY_DATABASE_URI": parse_database_url(environ["DATABASE_URL"]),
        "TRUSTED_PROXY_COUNT": _read_integer(environ, "TRUSTED_PROXY_COUNT", default=1),
    }


def parse_database_url(database_url: str) -> URL:
    """Parse a postgresql:// or postgres:// URL and select the psycopg 3 driver."""
    error = ConfigError("DATABASE_URL must have the form postgresql://user:password@host/database")
    try:
        url = make_url(database_url)
    except (ArgumentError, ValueError):
        raise error from None
    if url.get_backend_name() not in ("postgres", "postgresql"):
        raise error
    return url.set(drivername="postgresql+psycopg")


def _read_mail_settings(environ: Mapping[str, str]) -> dict[str, Any]:
    security = environ.get("MAIL_SECURITY") or "starttls"
    if security not in ("starttls", "tls", "none"):
        raise ConfigError(f"MAIL_SECURITY must be starttls, tls or none, not {security!r}")
    return {
        "MAIL_DEFAULT_SENDER": environ["MAIL_DEFAULT_SENDER"],
        "MAIL_PASSWORD": environ.get("MAIL_PASSWORD"),
        "MAIL_PORT": _read_integer(environ, "MAIL_PORT", default=587),
        "MAIL_SERVER": environ["MAIL_SERVER"],
        "MAIL_USE_SSL": security == "tls",
        "MAIL_USE_TLS": security == "starttls",
        "MAIL_USERNAME": environ.get("MAIL_USERNAME"),
    }


def _build_redis_settings(redis_url: str) -> dict[str, Any]:
    if not redis_url.startswith(("redis://", "rediss://")):
        raise ConfigError("REDIS_URL must start with redis:// or rediss://")
    return {
        "CELERY": {
            "broker_url": redis_url,
            "broker_transport_options": {**REDIS_TIMEOUTS, "max_retries": 0},
        },
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "RATELIMIT_STORAGE_OPTIONS": dict(REDIS_TIMEOUTS),
        "RATELIMIT_STORAGE_URI": redis_url,
        # Only the first request that meets an outage falls back. Concurrent ones would answer 500.
        "RATELIMIT_SWALLOW_ERRORS": True,
        "SOCKETIO_MESSAGE_QUEUE": redis_url,
    }


def _read_secret(environ: Mapping[str, str], name: str) -> str:
    if len(environ[name]) < MIN_SECRET_LENGTH:
        raise ConfigError(f"{name} must have at least {MIN_SECRET_LENGTH} characters")
    return environ[name]


def _read_rate_limit(environ: Mapping[str, str], name: str) -> str:
    # Flask-Limiter would only log a malformed limit, and then apply none.
    try:
        limits.parse_many(environ[name])
    except ValueError:
        raise ConfigError(f"{name} must have the form 10/minute;50/hour") from None
    return environ[name]


def _read_public_url(environ: Mapping[str, str]) -> str:
    if not environ["PUBLIC_URL"].startswith("https://"):
        raise ConfigError("PUBLIC_URL must start with https://")
    return environ["PUBLIC_URL"].rstrip("/")


def _read_integer(environ: Mapping[str, str], name: str, *, default: int) -> int:
    value = environ.get(name) or str(default)
    if not value.isdecimal():
        raise ConfigError(f"{name} must be a non-negative integer, not {value!r}")
    return int(value)
