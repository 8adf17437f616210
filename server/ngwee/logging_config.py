"""Production logs: one JSON object per line on standard error, with no client address."""

import re
from datetime import timedelta
from typing import Any

import structlog
from gunicorn import glogging
from structlog.typing import EventDict

# gunicorn's own warnings quote the peer address and the whole request URI.
PRIVATE_TEXT = re.compile(r"(?<=ip=)\S*?(?=: )|(?<=\?)\S+=\S*")
ACCESS_FIELDS = ("method", "path", "status", "duration_ms", "bytes")


def redact_message(_logger: Any, _method_name: str, event: EventDict) -> EventDict:
    event["event"] = PRIVATE_TEXT.sub("[removed]", event["event"])
    return event


LOGGING_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "json": {
            "()": structlog.stdlib.ProcessorFormatter,
            "processors": [
                structlog.processors.TimeStamper(fmt="iso"),
                structlog.stdlib.add_log_level,
                structlog.stdlib.add_logger_name,
                structlog.stdlib.ExtraAdder(allow=ACCESS_FIELDS),
                structlog.processors.format_exc_info,
                redact_message,
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.JSONRenderer(),
            ],
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"level": "INFO", "handlers": ["stderr"]},
    "loggers": {
        name: {"level": "INFO", "handlers": [], "propagate": True}
        for name in ("gunicorn.access", "gunicorn.error")
    },
}


class GunicornLogger(glogging.Logger):
    """Logs each request as fields, without its address, query string or headers."""

    def access(self, resp: Any, req: Any, environ: Any, request_time: timedelta) -> None:
        fields = {
            "method": req.method,
            "path": req.path,
            "status": getattr(resp, "status_code", None),
            "duration_ms": round(request_time.total_seconds() * 1000, 1),
            "bytes": resp.sent,
        }
        self.access_log.info("request", extra=fields)
