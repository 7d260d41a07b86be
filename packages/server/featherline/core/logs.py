"""JSON logs on standard error, and one line for each failed or slow request."""

import logging
import sys
import time
from http import HTTPStatus
from uuid import uuid4

import structlog
from flask import Flask, Response, g, request
from structlog.typing import Processor

from featherline.core.log_redaction import redact_exception, redact_library_message

SLOW_REQUEST_MS = 1000

SHARED_PROCESSORS: list[Processor] = [
    structlog.contextvars.merge_contextvars,
    structlog.processors.add_log_level,
    structlog.processors.TimeStamper(fmt="iso"),
    redact_exception,
]

logger = structlog.get_logger()


def init_logging(app: Flask) -> None:
    structlog.configure(
        processors=[*SHARED_PROCESSORS, structlog.processors.JSONRenderer()],
        logger_factory=structlog.WriteLoggerFactory(sys.stderr),
    )
    configure_library_logging()
    app.before_request(bind_request_id)
    app.after_request(log_response)


def configure_library_logging() -> None:
    formatter = structlog.stdlib.ProcessorFormatter(
        structlog.processors.JSONRenderer(),
        foreign_pre_chain=[structlog.stdlib.add_logger_name, redact_library_message, *SHARED_PROCESSORS],
    )
    root_handler = logging.StreamHandler()
    logging.basicConfig(handlers=[root_handler])

    # Gunicorn's logger does not propagate to the root logger.
    for handler in (root_handler, *logging.getLogger("gunicorn.error").handlers):
        handler.setFormatter(formatter)


def bind_request_id() -> None:
    g.request_id = uuid4().hex
    g.request_start_time = time.perf_counter()
    structlog.contextvars.bind_contextvars(request_id=g.request_id)


def get_request_id() -> str | None:
    """Return the id of the current request, or of the request that queued the current task."""
    return structlog.contextvars.get_contextvars().get("request_id")


def log_response(response: Response) -> Response:
    """Log the route's pattern and never the URL, whose query can hold a location or a search term."""
    response.headers["X-Request-Id"] = g.request_id
    duration_ms = round(1000 * (time.perf_counter() - g.request_start_time))
    status = response.status_code

    if status >= HTTPStatus.INTERNAL_SERVER_ERROR:
        level, event_name = logging.ERROR, "request_failed"
    elif status >= HTTPStatus.BAD_REQUEST:
        level, event_name = logging.INFO, "request_refused"
    elif duration_ms >= SLOW_REQUEST_MS:
        level, event_name = logging.WARNING, "request_slow"
    else:
        return response

    route = request.url_rule.rule if request.url_rule else None
    logger.log(level, event_name, method=request.method, route=route, status=status, duration_ms=duration_ms)
    return response
