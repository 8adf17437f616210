"""The rate feed and operator console of the Ngwee app."""

from ngwee.factory import create_app

__all__ = ["create_app"]
