"""Issues and revokes session tokens, and closes the sockets of revoked ones."""

from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID, uuid4

from flask_jwt_extended import create_access_token
from sqlalchemy import ColumnElement, bindparam, delete, select

from featherline.core.clock import get_current_time
from featherline.core.database import db, run_after_commit
from featherline.core.error_handlers import DEPENDENCY_ERRORS, log_unexpected_error
from featherline.core.realtime import list_local_rooms, socketio
from featherline.modules.accounts.models import SessionToken, User

TOKEN_LIFETIME = timedelta(days=90)
TOKEN_ROOM_PREFIX = "token:"

# A sign-in that is concurrent with the deletion of the account can insert a token after the others were revoked.
SELECT_TOKEN_USER = (
    select(User).join(SessionToken).where(SessionToken.id == bindparam("token_id"), User.deleted_at.is_(None))
)


def issue_token(user: User, parent_id: UUID | None = None) -> str:
    token_id = uuid4()
    expires_at = get_current_time() + TOKEN_LIFETIME
    db.session.add(SessionToken(id=token_id, user_id=user.id, parent_id=parent_id, expires_at=expires_at))
    token: str = create_access_token(
        user.auth_uid, expires_delta=TOKEN_LIFETIME, additional_claims={"jti": str(token_id)}
    )
    return token


def find_token_user(token_id: UUID) -> User | None:
    return db.session.scalar(SELECT_TOKEN_USER, {"token_id": token_id})


def revoke_token(token_id: UUID) -> None:
    """Revoke the token and all that descend from it by handoff. The foreign key's cascade would close no socket."""
    root = select(SessionToken.id).where(SessionToken.id == token_id).cte(recursive=True)
    tree = root.union_all(select(SessionToken.id).where(SessionToken.parent_id == root.c.id))
    revoke_tokens(SessionToken.id.in_(select(tree.c.id)))


def revoke_user_tokens(user_id: UUID) -> None:
    revoke_tokens(SessionToken.user_id == user_id)


def revoke_tokens(condition: ColumnElement[bool]) -> None:
    token_ids = db.session.scalars(delete(SessionToken).where(condition).returning(SessionToken.id)).all()
    run_after_commit(lambda: disconnect_sockets(token_ids))


def build_token_room(token_id: UUID) -> str:
    """Return the room of the sockets that authenticated with the token. Clients can neither join nor leave it."""
    return f"{TOKEN_ROOM_PREFIX}{token_id}"


def disconnect_sockets(token_ids: Iterable[UUID]) -> None:
    for token_id in token_ids:
        socketio.close_room(build_token_room(token_id))


def disconnect_revoked_sockets() -> None:
    """Close this process's sockets whose token was revoked, or cannot be checked."""
    token_ids = {UUID(room.removeprefix(TOKEN_ROOM_PREFIX)) for room in list_local_rooms(TOKEN_ROOM_PREFIX)}
    try:
        token_ids -= set(db.session.scalars(select(SessionToken.id).where(SessionToken.id.in_(token_ids))))
    except DEPENDENCY_ERRORS as error:
        log_unexpected_error(error)
    disconnect_sockets(token_ids)
