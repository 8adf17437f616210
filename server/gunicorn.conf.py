"""gunicorn's settings. It reads this file when it starts in this directory."""

import logging
import os

from ngwee.logging_config import LOGGING_CONFIG, GunicornLogger
from ngwee.sockets import MAX_SOCKET_COUNT

REQUEST_THREAD_COUNT = 12

wsgi_app = "ngwee:create_app()"
bind = os.environ.get("WEB_BIND", "127.0.0.1:8000")
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_class = "gthread"
threads = MAX_SOCKET_COUNT + REQUEST_THREAD_COUNT
# Longer than the proxy's idle timeout, so the proxy never reuses a closing connection.
keepalive = 75
# Open sockets never finish by themselves; their clients reconnect.
graceful_timeout = 10
control_socket_disable = True
logger_class = GunicornLogger
logconfig_dict = LOGGING_CONFIG
logging.captureWarnings(True)
