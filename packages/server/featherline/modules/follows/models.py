from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from featherline.core.clock import get_current_time
from featherline.core.models import Base


class FollowTargetType(StrEnum):
    PLAYER = auto()
    EVENT = auto()


class Follow(Base):
    """Each target type has its own table, so that `target_id` is a foreign key."""

    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, sort_order=-1)
    target_id: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class PlayerFollow(Follow):
    __tablename__ = "player_follows"

    target_id: Mapped[UUID] = mapped_column(ForeignKey("players.id", ondelete="CASCADE"), primary_key=True, index=True)


class EventFollow(Follow):
    __tablename__ = "event_follows"

    target_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), primary_key=True, index=True)


FOLLOW_MODELS: dict[FollowTargetType, type[Follow]] = {
    FollowTargetType.PLAYER: PlayerFollow,
    FollowTargetType.EVENT: EventFollow,
}
