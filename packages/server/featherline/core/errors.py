"""Errors that reach the client as `{code, message, fields?}`. Each `message` is shown to the user."""

from http import HTTPStatus

from kombu.exceptions import OperationalError as BrokerError
from pydantic import BaseModel
from redis import RedisError

REDIS_ERRORS = (RedisError, BrokerError)


class ApiError(Exception):
    status = HTTPStatus.BAD_REQUEST

    def __init__(
        self, code: str, message: str, *, fields: dict[str, str] | None = None, details: BaseModel | None = None
    ) -> None:
        """`fields` maps camelCase field paths to messages; the fields of `details` are added to the body."""
        super().__init__(message)
        self.code = code
        self.message = message
        self.fields = fields
        self.details = details
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED

    def __init__(self) -> None:
        super().__init__("unauthorized", "Sign in to continue")


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN

    def __init__(self, message: str = "You don’t have permission to do this") -> None:
        super().__init__("forbidden", message)


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND

    def __init__(self, message: str = "It may have been removed, or the link may be wrong") -> None:
        super().__init__("not_found", message)


class ConflictError(ApiError):
    status = HTTPStatus.CONFLICT


class TooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE

    def __init__(self, message: str) -> None:
        super().__init__("too_large", message)


class InvalidFieldsError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, fields: dict[str, str]) -> None:
        message = next(iter(fields.values())) if len(fields) == 1 else "Check the highlighted fields"
        super().__init__("invalid_fields", message, fields=fields)


class RateLimitError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS

    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", message)
        self.headers["Retry-After"] = str(retry_after_seconds)


class InternalError(ApiError):
    status = HTTPStatus.INTERNAL_SERVER_ERROR

    def __init__(self) -> None:
        super().__init__("internal_error", "Something went wrong on our side. Try again.")


class UnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE

    def __init__(self) -> None:
        super().__init__("unavailable", "Featherline is unavailable right now. Try again in a moment.")
