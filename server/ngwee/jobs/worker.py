"""Entry point of the worker and the scheduler: `celery -A ngwee.jobs.worker worker` or `beat`."""

import logging.config
from typing import Any

from celery import signals

from ngwee import create_app
from ngwee.logging_config import LOGGING_CONFIG

celery = create_app().extensions["celery"]


@signals.setup_logging.connect
def configure_logging(**_arguments: Any) -> None:
    logging.config.dictConfig(LOGGING_CONFIG)
    logging.captureWarnings(True)
