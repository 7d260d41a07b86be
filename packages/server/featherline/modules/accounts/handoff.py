"""Signs the workspace in from the app without putting the session token in a URL."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from featherline.core.clock import get_current_time
from featherline.core.database import db
from featherline.core.errors import ApiError
from featherline.modules.accounts.hashing import compute_keyed_hash
from featherline.modules.accounts.models import HandoffCode, SessionToken

HANDOFF_LIFETIME = timedelta(seconds=60)


def create_handoff_code(token_id: UUID) -> str:
    code = secrets.token_urlsafe(32)
    expires_at = get_current_time() + HANDOFF_LIFETIME
    db.session.add(HandoffCode(code_hash=compute_keyed_hash(code), token_id=token_id, expires_at=expires_at))
    return code


def redeem_handoff_code(code: str) -> SessionToken:
    """Consume `code` and return the token that created it."""
    token_id = db.session.scalar(
        delete(HandoffCode)
        .where(HandoffCode.code_hash == compute_keyed_hash(code), HandoffCode.expires_at > get_current_time())
        .returning(HandoffCode.token_id)
    )
    if token_id is None:
        raise ApiError("invalid_code", "This link has expired. Sign in with your email instead.")
    return db.session.get_one(SessionToken, token_id)
