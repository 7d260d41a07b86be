import limits
from flask import Blueprint, request

from featherline.core.access import allow_guests
from featherline.core.api import api_endpoint
from featherline.core.database import get_or_404
from featherline.core.rate_limits import consume_rate_limit
from featherline.modules.accounts import handoff, sign_in, tokens
from featherline.modules.accounts.authentication import get_current_token_id, require_sign_in
from featherline.modules.accounts.models import User
from featherline.modules.accounts.schemas import (
    HandoffResponse,
    RedeemHandoffRequest,
    SignInCodeRequest,
    SignInCodeResponse,
    SignInResponse,
    UserResponse,
    VerifyCodeRequest,
)

# Allows 500 people behind one hall's router several requests each.
IP_ADDRESS_LIMIT = limits.parse("4000 per 15 minutes")

blueprint = Blueprint("accounts", __name__, url_prefix="/auth")


@blueprint.post("/code")
@allow_guests
@api_endpoint()
def request_sign_in_code(json: SignInCodeRequest) -> SignInCodeResponse:
    consume_ip_address_limit()
    sign_in.send_sign_in_code(json.email)
    return SignInCodeResponse(expires_in_seconds=int(sign_in.CODE_LIFETIME.total_seconds()))


@blueprint.post("/verify")
@allow_guests
@api_endpoint()
def verify_sign_in_code(json: VerifyCodeRequest) -> SignInResponse:
    consume_ip_address_limit()
    user = sign_in.verify_sign_in_code(json.email, json.code)
    return SignInResponse(token=tokens.issue_token(user), user=UserResponse.model_validate(user))


@blueprint.post("/sign-out")
@require_sign_in
@api_endpoint()
def revoke_current_token() -> None:
    tokens.revoke_token(get_current_token_id())


@blueprint.post("/handoff")
@require_sign_in
@api_endpoint()
def create_handoff_code() -> HandoffResponse:
    return HandoffResponse(code=handoff.create_handoff_code(get_current_token_id()))


@blueprint.post("/handoff/redeem")
@allow_guests
@api_endpoint()
def redeem_handoff_code(json: RedeemHandoffRequest) -> SignInResponse:
    parent_token = handoff.redeem_handoff_code(json.code)
    user = get_or_404(User, parent_token.user_id)
    return SignInResponse(token=tokens.issue_token(user, parent_token.id), user=UserResponse.model_validate(user))


def consume_ip_address_limit() -> None:
    consume_rate_limit(IP_ADDRESS_LIMIT, f"sign-in-ip:{request.remote_addr}", "Too many sign-ins from this network")
