"""The decorator that gives a route validation, its OpenAPI entry and its transaction."""

from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from typing import Any, get_type_hints

import spectree
from flask import Response, request
from pydantic import BaseModel, ValidationError
from werkzeug.exceptions import RequestEntityTooLarge

from featherline.core.database import commit_transaction, db
from featherline.core.errors import InvalidFieldsError
from featherline.core.schemas import ErrorResponse
from featherline.core.validation_messages import build_field_messages

View = Callable[..., Response]
Handler = Callable[..., BaseModel | None]


def raise_validation_error(_request: object, _response: object, error: Exception | None, *_: object) -> None:
    if isinstance(error, ValidationError):
        raise InvalidFieldsError(build_field_messages(error))


api = spectree.SpecTree(
    "flask",
    title="Featherline API",
    version="1",
    mode="strict",
    page_templates={},
    before=raise_validation_error,
    validation_error_model=ErrorResponse,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent, child: child,
)


def api_endpoint(status: HTTPStatus = HTTPStatus.OK, *, max_body_bytes: int | None = None) -> Callable[[Handler], View]:
    """Validate the handler's `query`, `json` or `form` parameter, call it, commit, and serialise its result.

    The schemas come from the handler's annotations. A handler that returns `None` responds with 204.
    """

    def decorate(handler: Handler) -> View:
        annotations = get_type_hints(handler)
        response_model = None if annotations["return"] is type(None) else annotations["return"]
        status_code = int(status if response_model else HTTPStatus.NO_CONTENT)
        responses: dict[str, Any] = {f"HTTP_{status_code}": response_model}

        @wraps(handler)
        def run_transaction(**arguments: object) -> tuple[BaseModel | str, int]:
            result = handler(**arguments)
            # The session ends with the request, so expiring its objects would be wasted work.
            db.session().expire_on_commit = False
            commit_transaction()
            return result or "", status_code

        validate = api.validate(resp=spectree.Response(**responses), operation_id=handler.__name__)
        run_validated: View = validate(run_transaction)

        @wraps(run_validated)
        def handle_request(**arguments: object) -> Response:
            if max_body_bytes:
                request.max_content_length = max_body_bytes
            if "json" in annotations:
                require_json_body()
            if "form" in annotations and request.mimetype != "multipart/form-data":
                raise InvalidFieldsError({"body": "Send the body as multipart/form-data"})
            return run_validated(**arguments)

        return handle_request

    return decorate


def require_json_body() -> None:
    """Reject what SpecTree would read as `{}` or `None`. A request without a body stands for `{}`."""
    if request.content_length == 0:
        # Some HTTP clients label an empty body as a form.
        request.environ.pop("CONTENT_TYPE", None)
    is_form = request.mimetype in ("multipart/form-data", "application/x-www-form-urlencoded")
    try:
        is_valid = not is_form and (not read_request_body() or isinstance(request.get_json(silent=True), dict))
    except RecursionError:
        is_valid = False
    if not is_valid:
        raise InvalidFieldsError({"body": "Send the body as a JSON object"})


def read_request_body() -> bytes:
    """Werkzeug truncates a chunked body at `max_content_length` instead of refusing it."""
    body = request.get_data()
    if request.content_length is None and len(body) == request.max_content_length and request.input_stream.read(1):
        raise RequestEntityTooLarge
    return body
