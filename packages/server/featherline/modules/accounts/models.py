from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from featherline.core.clock import get_current_time
from featherline.core.models import Base, Entity
from featherline.modules.players.models import Player


class Gender(StrEnum):
    MALE = "m"
    FEMALE = "f"
    OTHER = "other"


class User(Entity):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("(email IS NULL) = (deleted_at IS NOT NULL)", name="email_unless_deleted"),)

    # The subject of the user's tokens.
    auth_uid: Mapped[str] = mapped_column(unique=True, default=lambda: uuid4().hex)
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    gender: Mapped[Gender | None]
    birth_year: Mapped[int | None]
    phone: Mapped[str | None]
    club_id: Mapped[UUID | None] = mapped_column(ForeignKey("clubs.id", ondelete="SET NULL"), index=True)
    club_joined_at: Mapped[datetime | None]
    is_platform_admin: Mapped[bool] = mapped_column(default=False)
    deleted_at: Mapped[datetime | None]

    player: Mapped[Player] = relationship(foreign_keys=Player.user_id, lazy="joined")

    @property
    def player_id(self) -> UUID:
        return self.player.id

    @property
    def avatar_url(self) -> str | None:
        return self.player.avatar_url

    @property
    def club_name(self) -> str | None:
        return self.player.club_name


class SessionToken(Entity):
    """A token is valid while its row exists; `id` is the JWT's `jti` claim."""

    __tablename__ = "session_tokens"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # The app's token that opened the workspace. Revoking the parent revokes this token.
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("session_tokens.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]


class HandoffCode(Base):
    __tablename__ = "handoff_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    token_id: Mapped[UUID] = mapped_column(ForeignKey("session_tokens.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class UserBlock(Base):
    __tablename__ = "user_blocks"

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
