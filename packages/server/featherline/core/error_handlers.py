import structlog
from flask import Flask, Response, jsonify, request
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, NotFound, RequestEntityTooLarge

from featherline.core.errors import (
    REDIS_ERRORS,
    ApiError,
    InternalError,
    NotFoundError,
    TooLargeError,
    UnavailableError,
)
from featherline.core.http import MEGABYTE
from featherline.core.log_redaction import describe_error

DEPENDENCY_ERRORS = (OperationalError, PoolTimeoutError, *REDIS_ERRORS)

logger = structlog.get_logger()


def init_error_handlers(app: Flask) -> None:
    app.register_error_handler(Exception, handle_error)


def handle_error(error: Exception) -> Response:
    if isinstance(error, ApiError):
        return build_error_response(error)
    if isinstance(error, HTTPException):
        return handle_http_error(error)

    log_unexpected_error(error)
    return build_error_response(UnavailableError() if isinstance(error, DEPENDENCY_ERRORS) else InternalError())


def log_unexpected_error(error: BaseException) -> None:
    if isinstance(error, DEPENDENCY_ERRORS):
        logger.error("dependency_unavailable", error=describe_error(error.__cause__ or error))
    else:
        logger.error("unhandled_error", exc_info=error)


def handle_http_error(error: HTTPException) -> Response:
    if isinstance(error, NotFound):
        return build_error_response(NotFoundError())
    if isinstance(error, RequestEntityTooLarge):
        limit_megabytes = (request.max_content_length or 0) // MEGABYTE
        return build_error_response(TooLargeError(f"That is too large. The limit is {limit_megabytes} MB."))

    response = jsonify(code=error.name.lower().replace(" ", "_"), message=error.description)
    response.status_code = error.code or 500
    response.headers.extend((name, value) for name, value in error.get_headers() if name != "Content-Type")
    return response


def build_error_response(error: ApiError) -> Response:
    body: dict[str, object] = {"code": error.code, "message": error.message}
    if error.fields:
        body["fields"] = error.fields
    if error.details:
        body |= error.details.model_dump(mode="json")

    response = jsonify(body)
    response.status_code = error.status
    response.headers.update(error.headers)
    return response
