from flask import Blueprint, Response

from featherline.core.error_handlers import build_error_response
from featherline.core.errors import InvalidFieldsError
from featherline.rules.scoring import InvalidResultError

blueprint = Blueprint("scoring", __name__)


@blueprint.app_errorhandler(InvalidResultError)
def handle_invalid_result(error: InvalidResultError) -> Response:
    return build_error_response(InvalidFieldsError({error.field_path: error.message}))
