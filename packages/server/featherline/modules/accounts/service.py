from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from featherline.core.database import db
from featherline.modules.accounts.models import User, UserBlock
from featherline.modules.players.models import Player

DEFAULT_PLAYER_NAME = "New player"


def get_or_create_user(email: str) -> User:
    """Return the account of the lower-case `email`.

    An invite or a staff role for an unknown address creates the account, which then waits for its first sign-in.
    """
    created_id = db.session.scalar(insert(User).values(email=email).on_conflict_do_nothing().returning(User.id))
    if created_id:
        db.session.add(Player(user_id=created_id, name=DEFAULT_PLAYER_NAME))
    return db.session.scalars(select(User).where(User.email == email)).one()


def has_blocked(blocker_id: UUID, blocked_id: UUID) -> bool:
    return db.session.get(UserBlock, (blocker_id, blocked_id)) is not None
