"""structlog processors that keep credentials and personal data out of the log."""

import re
import traceback
from smtplib import SMTPResponseException

import psycopg
from structlog.typing import EventDict

MAX_CAUSE_COUNT = 5

SENSITIVE_TEXT_PATTERN = re.compile(
    r"""
    \bip=.*                       # Gunicorn's client address, followed by the malformed request
    | \?\S+                       # query string
    | (?<!\S)[^\s@]*@\S+          # email address, or URL with credentials
    | \beyJ[\w.-]+                # JWT
    """,
    re.VERBOSE,
)


def redact_library_message(_logger: object, _method_name: str, event: EventDict) -> EventDict:
    """Keep only the first line: Celery appends the body of a message that it cannot handle."""
    first_line = event["event"].strip().partition("\n")[0]
    event["event"] = SENSITIVE_TEXT_PATTERN.sub("[redacted]", first_line)
    return event


def redact_exception(_logger: object, _method_name: str, event: EventDict) -> EventDict:
    """Replace `exc_info` with the type and stack of the exception and its causes. Messages can quote any input."""
    exc_info = event.pop("exc_info", None)
    error = exc_info[1] if isinstance(exc_info, tuple) else exc_info

    exceptions: list[dict[str, object]] = []
    while isinstance(error, BaseException) and len(exceptions) <= MAX_CAUSE_COUNT:
        exceptions.append({"error": describe_error(error), "stack": list_stack_frames(error)})
        error = error.__cause__ or error.__context__
    if exceptions:
        event["exceptions"] = exceptions
    return event


def describe_error(error: BaseException) -> str:
    """Return the type of `error`, followed by those of its details that cannot hold input."""
    details: list[object] = []
    if isinstance(error, psycopg.Error):
        details = [error.sqlstate, error.diag.constraint_name]
    elif isinstance(error, SMTPResponseException):
        details = [error.smtp_code]
    elif isinstance(error, OSError):
        details = [error.strerror]
    elif isinstance(error, ImportError | NameError | AttributeError):
        details = [error.name]

    type_name = f"{type(error).__module__}.{type(error).__name__}"
    return " ".join(str(part) for part in (type_name, *details) if part)


def list_stack_frames(error: BaseException) -> list[str]:
    return [
        f"{frame.f_globals.get('__name__')}:{line_number} {frame.f_code.co_name}"
        for frame, line_number in traceback.walk_tb(error.__traceback__)
    ]
