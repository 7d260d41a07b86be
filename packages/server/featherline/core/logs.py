import sys
from uuid import uuid4

import structlog
from flask import Flask, Response, g


def init_logging(app: Flask) -> None:
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.format_exc_info,
            structlog.processors.JSONRenderer(),
        ],
        logger_factory=structlog.PrintLoggerFactory(sys.stderr),
    )
    app.before_request(bind_request_id)
    app.after_request(add_request_id_header)


def bind_request_id() -> None:
    g.request_id = uuid4().hex
    structlog.contextvars.bind_contextvars(request_id=g.request_id)


def add_request_id_header(response: Response) -> Response:
    response.headers["X-Request-Id"] = g.request_id
    return response
