"""Settings, and their translation to Flask configuration."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any
from urllib.parse import urlsplit

from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

REQUIRED_VARIABLES = (
    "DATABASE_URL",
    "REDIS_URL",
    "SECRET_KEY",
    "PUBLIC_URL",
    "MAIL_SERVER",
    "MAIL_DEFAULT_SENDER",
)
MAIL_SECURITY_MODES = ("starttls", "tls", "none")
MIN_SECRET_KEY_LENGTH = 32
CONNECT_TIMEOUT_SECONDS = 3
DEFAULT_MAX_REQUEST_BYTES = 500_000


class SettingsError(Exception):
    """An environment variable is missing or invalid."""


@dataclass(frozen=True, kw_only=True)
class Settings:
    """Everything that differs between deployments.

    `load_settings` requires `redis_url` and `mail_server`. Without `redis_url`, tasks run eagerly
    and rate limits are per process. Without `mail_server`, mail is not sent.
    """

    database_url: str = field(repr=False)
    secret_key: str = field(repr=False)
    public_url: str
    mail_default_sender: str
    redis_url: str | None = field(default=None, repr=False)
    mail_server: str | None = None
    mail_port: int = 587
    mail_security: str = "starttls"
    mail_username: str | None = None
    mail_password: str | None = field(default=None, repr=False)
    trusted_proxy_count: int = 0
    feed_cache_seconds: float = 5


def load_settings(environment: Mapping[str, str]) -> Settings:
    """Read production settings from `environment`, or raise SettingsError."""
    missing_names = [name for name in REQUIRED_VARIABLES if not environment.get(name)]
    if missing_names:
        raise SettingsError(f"Missing environment variables: {', '.join(missing_names)}.")
    if len(environment["SECRET_KEY"]) < MIN_SECRET_KEY_LENGTH:
        raise SettingsError(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters.")
    public_url = environment["PUBLIC_URL"].rstrip("/")
    url_parts = urlsplit(public_url)
    if url_parts.scheme != "https" or not url_parts.netloc or url_parts.path:
        raise SettingsError(f"PUBLIC_URL must be an https origin with no path, not {public_url!r}.")
    return Settings(
        database_url=environment["DATABASE_URL"],
        redis_url=environment["REDIS_URL"],
        secret_key=environment["SECRET_KEY"],
        public_url=public_url,
        trusted_proxy_count=_read_integer(environment, "TRUSTED_PROXY_COUNT", default=1),
        **load_mail_settings(environment),
    )


def load_mail_settings(environment: Mapping[str, str]) -> dict[str, Any]:
    """Read the `mail_*` arguments of Settings from `environment`."""
    mail_security = environment.get("MAIL_SECURITY") or "starttls"
    if mail_security not in MAIL_SECURITY_MODES:
        raise SettingsError(
            f"MAIL_SECURITY must be one of {', '.join(MAIL_SECURITY_MODES)}, not {mail_security!r}."
        )
    return {
        "mail_server": environment.get("MAIL_SERVER") or None,
        "mail_default_sender": environment["MAIL_DEFAULT_SENDER"],
        "mail_port": _read_integer(environment, "MAIL_PORT", default=587),
        "mail_security": mail_security,
        "mail_username": environment.get("MAIL_USERNAME"),
        "mail_password": environment.get("MAIL_PASSWORD"),
    }


def _read_integer(environment: Mapping[str, str], name: str, default: int) -> int:
    text = environment.get(name) or str(default)
    if not text.isdecimal():
        raise SettingsError(f"{name} must be a non-negative integer, not {text!r}.")
    return int(text)


def parse_database_url(database_url: str) -> URL:
    """Parse a PostgreSQL URL and select the psycopg 3 driver."""
    message = "DATABASE_URL must have the form postgresql://user:password@host/database."
    try:
        url = make_url(database_url)
    except (ArgumentError, ValueError) as error:
        raise SettingsError(message) from error
    if url.get_backend_name() not in ("postgres", "postgresql") or not url.database:
        raise SettingsError(message)
    return url.set(drivername="postgresql+psycopg")


def build_flask_config(settings: Settings) -> dict[str, Any]:
    is_https = settings.public_url.startswith("https://")
    return {
        "SECRET_KEY": settings.secret_key,
        "PUBLIC_URL": settings.public_url,
        "REDIS_URL": settings.redis_url,
        "FEED_CACHE_SECONDS": settings.feed_cache_seconds,
        "MAX_CONTENT_LENGTH": DEFAULT_MAX_REQUEST_BYTES,
        "MAX_FORM_PARTS": 5_000,
        "SQLALCHEMY_DATABASE_URI": parse_database_url(settings.database_url),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            "pool_timeout": CONNECT_TIMEOUT_SECONDS,
            "hide_parameters": True,
            "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        },
        "SESSION_COOKIE_NAME": "__Host-ngwee-session" if is_https else "ngwee-session",
        "SESSION_COOKIE_SECURE": is_https,
        "SESSION_COOKIE_SAMESITE": "Lax",
        # The console checks the token itself, after its session check and its size limit.
        "WTF_CSRF_CHECK_DEFAULT": False,
        "WTF_CSRF_TIME_LIMIT": None,
        "RATELIMIT_STORAGE_URI": settings.redis_url or "memory://",
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "MAIL_SUPPRESS_SEND": settings.mail_server is None,
        "MAIL_SERVER": settings.mail_server,
        "MAIL_PORT": settings.mail_port,
        "MAIL_USE_TLS": settings.mail_security == "starttls",
        "MAIL_USE_SSL": settings.mail_security == "tls",
        "MAIL_USERNAME": settings.mail_username,
        "MAIL_PASSWORD": settings.mail_password,
        "MAIL_DEFAULT_SENDER": settings.mail_default_sender,
        "API_TITLE": "Ngwee feed",
        "API_VERSION": "1",
        "OPENAPI_VERSION": "3.1.0",
    }
