from collections.abc import Sequence

from sqlalchemy import select, update

from featherline.core.database import db
from featherline.modules.accounts.models import User
from featherline.modules.accounts.service import get_or_create_user


def add_platform_admin(email: str) -> None:
    get_or_create_user(email).is_platform_admin = True


def remove_platform_admin(email: str) -> bool:
    """Return whether `email` belonged to a platform admin."""
    statement = update(User).where(User.email == email, User.is_platform_admin).values(is_platform_admin=False)
    return db.session.scalar(statement.returning(User.id)) is not None


def list_platform_admins() -> Sequence[User]:
    return db.session.scalars(select(User).where(User.is_platform_admin).order_by(User.email)).all()
