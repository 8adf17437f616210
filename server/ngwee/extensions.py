"""Flask extension instances, bound to an application in `create_app`."""

import hmac
from datetime import datetime

from flask import current_app, request
from flask_limiter import Limiter
from flask_login import LoginManager
from flask_mail import Mail
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from flask_wtf import CSRFProtect
from sqlalchemy import DateTime, MetaData, Text
from sqlalchemy.orm import DeclarativeBase

from ngwee.settings import CONNECT_TIMEOUT_SECONDS


class Base(DeclarativeBase):
    """Base class of every model."""

    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(column_0_label)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s_%(referred_table_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {str: Text, datetime: DateTime(timezone=True)}  # noqa: RUF012


def hash_rate_limit_key(value: str) -> str:
    """Return a keyed hash of `value`, so that rate limit storage holds no address."""
    return hmac.new(current_app.config["SECRET_KEY"].encode(), value.encode(), "sha256").hexdigest()


def get_client_key() -> str:
    return hash_rate_limit_key(request.remote_addr or "")


db = SQLAlchemy(metadata=Base.metadata)
migrate = Migrate()
mail = Mail()
csrf = CSRFProtect()
login_manager = LoginManager()
limiter = Limiter(
    get_client_key,
    storage_options={
        "socket_connect_timeout": CONNECT_TIMEOUT_SECONDS,
        "socket_timeout": CONNECT_TIMEOUT_SECONDS,
    },
)
