"""Builds the Flask configuration from environment variables."""

from collections.abc import Mapping
from datetime import timedelta
from pathlib import Path
from typing import Any
from zoneinfo import available_timezones

from socketio import RedisManager
from sqlalchemy import make_url

MEGABYTE = 1024 * 1024
MIN_SECRET_KEY_LENGTH = 32

# Nothing in Redis is worth delaying a request for.
REDIS_TIMEOUTS = {"socket_timeout": 0.3, "socket_connect_timeout": 0.3}


class ConfigurationError(Exception):
    pass


def read_config(environ: Mapping[str, str]) -> dict[str, Any]:
    """Return the complete production configuration."""
    return read_core_config(environ) | read_redis_config(environ) | read_mail_config(environ)


def read_core_config(environ: Mapping[str, str]) -> dict[str, Any]:
    """Return the configuration that does not concern Redis or SMTP."""
    database_url = make_url(read_required(environ, "DATABASE_URL"))
    domains = read_required(environ, "ORGANIZATION_EMAIL_DOMAINS").lower().split(",")
    web_directory = environ.get("WEB_DIRECTORY")
    return {
        "SECRET_KEY": read_secret_key(environ),
        "PUBLIC_URL": read_required(environ, "PUBLIC_URL").rstrip("/"),
        "ORGANIZATION_EMAIL_DOMAINS": {domain.strip() for domain in domains},
        "ORGANIZATION_NAME": environ.get("ORGANIZATION_NAME") or "Daymark",
        "ORGANIZATION_TIME_ZONE": read_time_zone(environ),
        "PHOTO_DIRECTORY": Path(read_required(environ, "PHOTO_DIRECTORY")).resolve(),
        "FONT_DIRECTORY": Path(environ.get("FONT_DIRECTORY") or "/usr/share/fonts"),
        "WEB_DIRECTORY": Path(web_directory).resolve() if web_directory else None,
        "MAPBOX_TOKEN": read_mapbox_token(environ),
        "VALHALLA_URL": environ.get("VALHALLA_URL", "").rstrip("/") or None,
        "AVERAGE_SPEED_KMH": read_integer(environ, "AVERAGE_SPEED_KMH", default=35, minimum=1),
        "PROXY_COUNT": read_integer(environ, "PROXY_COUNT", default=0, minimum=0),
        "MAX_CONTENT_LENGTH": MEGABYTE,
        "JWT_ACCESS_TOKEN_EXPIRES": timedelta(minutes=15),
        # The session row decides when a refresh token expires.
        "JWT_REFRESH_TOKEN_EXPIRES": False,
        "SQLALCHEMY_DATABASE_URI": database_url.set(drivername="postgresql+psycopg"),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            "pool_timeout": 10,
            # Parameters contain coordinates and personal text, which must not reach the log.
            "hide_parameters": True,
            "connect_args": {
                "connect_timeout": 5,
                # JIT compilation takes longer than the queries that it would speed up, and the
                # default random_page_cost of 4 describes a spinning disk.
                "options": "-c timezone=UTC -c jit=off -c random_page_cost=1.1",
            },
        },
    }


def read_redis_config(environ: Mapping[str, str]) -> dict[str, Any]:
    redis_url = read_required(environ, "REDIS_URL")
    publisher = RedisManager(redis_url, write_only=True, redis_options=REDIS_TIMEOUTS)
    return {
        "REDIS_URL": redis_url,
        "CELERY": {
            "broker_url": redis_url,
            "broker_transport_options": {**REDIS_TIMEOUTS, "max_retries": 0},
            "task_publish_retry": False,
        },
        "SOCKETIO": {"async_mode": "threading", "client_manager": publisher},
        "RATELIMIT_STORAGE_URI": redis_url,
        "RATELIMIT_STORAGE_OPTIONS": REDIS_TIMEOUTS,
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
    }


def read_mail_config(environ: Mapping[str, str]) -> dict[str, Any]:
    security = environ.get("SMTP_SECURITY") or "starttls"
    if security not in ("starttls", "tls", "none"):
        raise ConfigurationError(f"SMTP_SECURITY must be starttls, tls or none, not {security!r}")
    return {
        "MAIL_SERVER": read_required(environ, "SMTP_HOST"),
        "MAIL_PORT": read_integer(environ, "SMTP_PORT", default=587, minimum=1),
        "MAIL_USE_TLS": security == "starttls",
        "MAIL_USE_SSL": security == "tls",
        "MAIL_USERNAME": environ.get("SMTP_USERNAME") or None,
        "MAIL_PASSWORD": environ.get("SMTP_PASSWORD") or None,
        "MAIL_DEFAULT_SENDER": read_required(environ, "MAIL_SENDER"),
    }


def read_required(environ: Mapping[str, str], name: str) -> str:
    value = environ.get(name, "").strip()
    if not value:
        raise ConfigurationError(f"The environment variable {name} is required")
    return value


def read_integer(environ: Mapping[str, str], name: str, *, default: int, minimum: int) -> int:
    value = environ.get(name, "").strip() or str(default)
    if not value.isdecimal() or int(value) < minimum:
        raise ConfigurationError(f"{name} must be an integer of at least {minimum}, not {value!r}")
    return int(value)


def read_secret_key(environ: Mapping[str, str]) -> str:
    secret_key = read_required(environ, "SECRET_KEY")
    if len(secret_key) < MIN_SECRET_KEY_LENGTH:
        raise ConfigurationError(f"SECRET_KEY needs at least {MIN_SECRET_KEY_LENGTH} characters")
    return secret_key


def read_time_zone(environ: Mapping[str, str]) -> str:
    name = read_required(environ, "ORGANIZATION_TIME_ZONE")
    if name not in available_timezones():
        raise ConfigurationError(f"ORGANIZATION_TIME_ZONE is not an IANA time zone: {name!r}")
    return name


def read_mapbox_token(environ: Mapping[str, str]) -> str | None:
    token = environ.get("MAPBOX_TOKEN", "").strip()
    if token and not token.startswith("pk."):
        raise ConfigurationError("MAPBOX_TOKEN is sent to clients and must be a public pk. token")
    return token or None
