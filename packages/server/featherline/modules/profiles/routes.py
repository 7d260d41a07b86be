from flask import Blueprint

from featherline.core.api import api_endpoint
from featherline.modules.accounts.authentication import get_current_user, require_sign_in
from featherline.modules.accounts.schemas import UserResponse
from featherline.modules.profiles import service
from featherline.modules.profiles.schemas import UpdateProfileRequest

blueprint = Blueprint("profiles", __name__)


@blueprint.get("/me")
@require_sign_in
@api_endpoint()
def get_profile() -> UserResponse:
    return UserResponse.model_validate(get_current_user())


@blueprint.patch("/me")
@require_sign_in
@api_endpoint()
def update_profile(json: UpdateProfileRequest) -> UserResponse:
    return UserResponse.model_validate(service.update_profile(get_current_user(), json))
