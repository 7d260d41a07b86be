from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, event
from sqlalchemy.orm import Mapped, mapped_column, relationship

from featherline.core.clock import get_current_time
from featherline.core.models import Base, Entity
from featherline.core.search import build_search_index, normalize_search_text
from featherline.modules.accounts.models import User
from featherline.modules.players.models import Player


class ClubApplicationStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()


class Club(Entity):
    __tablename__ = "clubs"
    __table_args__ = (build_search_index("clubs"),)

    name: Mapped[str]
    city: Mapped[str]
    logo_url: Mapped[str | None]
    search_text: Mapped[str]

    # The current members' wins in `win_count_year`, maintained by `win_counts.py`.
    win_count: Mapped[int] = mapped_column(default=0, index=True)
    win_count_year: Mapped[int] = mapped_column(default=lambda: get_current_time().year, index=True)


@event.listens_for(Club, "before_insert")
@event.listens_for(Club, "before_update")
def update_search_text(_mapper: object, _connection: object, club: Club) -> None:
    club.search_text = normalize_search_text(club.name, club.city)


class ClubAdmin(Base):
    __tablename__ = "club_admins"

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, unique=True)


class ClubApplication(Entity):
    __tablename__ = "club_applications"
    __table_args__ = (
        Index("uq_club_applications_pending", "club_id", "user_id", unique=True, postgresql_where="status = 'pending'"),
    )

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    message: Mapped[str | None]
    status: Mapped[ClubApplicationStatus] = mapped_column(default=ClubApplicationStatus.PENDING)
    decided_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def player(self) -> Player:
        return self.user.player


class WinCountInvalidation(Entity):
    """Marks `Club.win_count` as stale. Inserting a row does not wait for the club's lock, unlike setting a flag."""

    __tablename__ = "club_win_count_invalidations"

    club_id: Mapped[UUID] = mapped_column(ForeignKey("clubs.id", ondelete="CASCADE"))


IS_APPLICATION_PENDING = ClubApplication.status == ClubApplicationStatus.PENDING
