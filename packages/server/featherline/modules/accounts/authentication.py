"""Identifies the user of an HTTP request.

A write holds a shared advisory lock on its account, and account deletion holds the exclusive one. A write therefore
either commits before the deletion starts or gets a 401, and cannot restore personal data.
"""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar
from uuid import UUID

from flask import Flask, g, request
from flask_jwt_extended import JWTManager, get_jwt, verify_jwt_in_request
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import func, select

from featherline.core.access import declare_access
from featherline.core.database import db
from featherline.core.errors import ForbiddenError, UnauthorizedError
from featherline.modules.accounts.models import User
from featherline.modules.accounts.tokens import find_token_user

TOKEN_ERRORS = (JWTExtendedException, PyJWTError)
READ_METHODS = ("GET", "HEAD")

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


def lock_current_user() -> User:
    """Wait for the user's other writes, and block new ones until the transaction ends. Call it before any write."""
    # Releases this request's shared lock: two requests that both upgraded theirs would deadlock.
    db.session.rollback()
    acquire_account_lock(is_exclusive=True)
    return get_token_user()


def acquire_account_lock(*, is_exclusive: bool) -> None:
    lock_function = func.pg_advisory_xact_lock if is_exclusive else func.pg_advisory_xact_lock_shared
    db.session.execute(select(lock_function(func.hashtextextended(get_jwt()["sub"], 0))))


def get_current_token_id() -> UUID:
    return UUID(get_jwt()["jti"])


def authenticate_request() -> User | None:
    try:
        if verify_jwt_in_request(optional=True) is None:
            return None
    except TOKEN_ERRORS:
        raise UnauthorizedError from None

    if request.method not in READ_METHODS:
        acquire_account_lock(is_exclusive=False)
    return get_token_user()


def get_token_user() -> User:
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
