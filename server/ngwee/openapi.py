"""Prints the OpenAPI document: `python -m ngwee.openapi > openapi.json`."""

import json
import secrets
import sys

from ngwee.factory import create_app
from ngwee.settings import Settings


def render_openapi_document() -> str:
    # The document depends on the routes alone, so these settings are never used to connect.
    settings = Settings(
        database_url="postgresql:///unused",
        secret_key=secrets.token_hex(),
        public_url="https://unused.invalid",
        mail_default_sender="unused@unused.invalid",
    )
    document = create_app(settings).extensions["feed_api"].spec.to_dict()
    return json.dumps(document, indent=2) + "\n"


if __name__ == "__main__":
    sys.stdout.write(render_openapi_document())
