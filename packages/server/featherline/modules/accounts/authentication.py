"""Identifies the user of an HTTP request."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar
from uuid import UUID

from flask import Flask, g
from flask_jwt_extended import JWTManager, get_jwt, verify_jwt_in_request
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from featherline.core.access import declare_access
from featherline.core.errors import ForbiddenError, UnauthorizedError
from featherline.modules.accounts.models import User
from featherline.modules.accounts.tokens import find_token_user

TOKEN_ERRORS = (JWTExtendedException, PyJWTError)

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")


def init_authentication(app: Flask) -> None:
    JWTManager(app)


def get_optional_user() -> User | None:
    """Return the signed-in user, or `None` without a token. An invalid or revoked token is a 401."""
    if "user" not in g:
        g.user = authenticate_request()
    user: User | None = g.user
    return user


def get_current_user() -> User:
    user = get_optional_user()
    if user is None:
        raise UnauthorizedError
    return user


def get_platform_admin() -> User:
    user = get_current_user()
    if not user.is_platform_admin:
        raise ForbiddenError
    return user


def get_current_token_id() -> UUID:
    return UUID(get_jwt()["jti"])


def authenticate_request() -> User | None:
    try:
        if verify_jwt_in_request(optional=True) is None:
            return None
    except TOKEN_ERRORS:
        raise UnauthorizedError from None

    user = find_token_user(get_current_token_id())
    if user is None:
        raise UnauthorizedError
    return user


def require_sign_in(view: Callable[Parameters, ResultT]) -> Callable[Parameters, ResultT]:
    @wraps(view)
    def run_authenticated(*arguments: Parameters.args, **keyword_arguments: Parameters.kwargs) -> ResultT:
        get_current_user()
        return view(*arguments, **keyword_arguments)

    return declare_access(run_authenticated, "user")
