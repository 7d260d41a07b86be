"""Sign-in by a one-time code sent by email."""

import secrets
from datetime import timedelta

import limits
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.core.errors import ApiError
from featherline.core.jobs import enqueue_after_commit
from featherline.core.rate_limits import build_rate_limit_error, consume_rate_limit, limiter
from featherline.modules.accounts.hashing import compute_keyed_hash
from featherline.modules.accounts.models import SignInCode, User
from featherline.modules.accounts.service import get_or_create_user

CODE_LIFETIME = timedelta(minutes=10)
CODE_REQUEST_LIMIT = limits.parse("5 per 15 minutes")
ATTEMPT_LIMIT = limits.parse("5 per 15 minutes")
LOCKOUT_LIMIT = limits.parse("1 per 15 minutes")
LOCKOUT_REASON = "Too many wrong codes"


def send_sign_in_code(email: str) -> None:
    """Email a new code, which replaces any earlier one for the address."""
    email_hash = compute_keyed_hash(email)
    consume_rate_limit(CODE_REQUEST_LIMIT, f"sign-in-code:{email_hash}", "Too many codes requested")

    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {"code_hash": compute_keyed_hash(email, code), "expires_at": get_current_time() + CODE_LIFETIME}
    db.session.execute(
        insert(SignInCode)
        .values(email_hash=email_hash, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=values)
    )
    enqueue_after_commit("accounts.send_sign_in_email", email, code)


def verify_sign_in_code(email: str, code: str) -> User:
    email_hash = compute_keyed_hash(email)
    attempt_key, lockout_key = f"sign-in-attempt:{email_hash}", f"sign-in-lockout:{email_hash}"

    if not limiter.limiter.test(LOCKOUT_LIMIT, lockout_key):
        raise build_rate_limit_error(LOCKOUT_LIMIT, lockout_key, LOCKOUT_REASON)
    # The attempt is counted before the comparison, so parallel guesses cannot exceed the limit.
    consume_rate_limit(ATTEMPT_LIMIT, attempt_key, LOCKOUT_REASON)

    if not consume_code(email_hash, compute_keyed_hash(email, code)):
        if not limiter.limiter.test(ATTEMPT_LIMIT, attempt_key):
            limiter.limiter.hit(LOCKOUT_LIMIT, lockout_key)
        message = "That code isn’t right or has expired. Check it and try again."
        raise ApiError("invalid_code", message, fields={"code": message})

    limiter.limiter.clear(ATTEMPT_LIMIT, attempt_key)
    return get_or_create_user(email)


def consume_code(email_hash: str, code_hash: str) -> bool:
    statement = delete(SignInCode).where(
        SignInCode.email_hash == email_hash,
        SignInCode.code_hash == code_hash,
        SignInCode.expires_at > get_current_time(),
    )
    return db.session.scalar(statement.returning(SignInCode.email_hash)) is not None
