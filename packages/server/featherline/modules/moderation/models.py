from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from featherline.core.models import Entity
from featherline.modules.accounts.models import User
from featherline.modules.clubs.models import Club
from featherline.modules.play_sessions.models import PlaySession
from featherline.modules.players.models import Player
from featherline.modules.session_reports.models import SessionReport

FlagSubject = SessionReport | PlaySession | Club | Player

SUBJECT_COLUMNS_SQL = "report_id, session_id, club_id, player_id"


class FlagSubjectType(StrEnum):
    """`Flag` has a column `<value>_id` for each value."""

    REPORT = auto()
    SESSION = auto()
    CLUB = auto()
    PLAYER = auto()


class FlagReason(StrEnum):
    SPAM = auto()
    HARASSMENT = auto()
    INAPPROPRIATE = auto()
    IMPERSONATION = auto()
    OTHER = auto()


class Flag(Entity):
    """An open complaint about one subject. A platform admin's decision deletes all of the subject's flags."""

    __tablename__ = "flags"
    __table_args__ = (
        CheckConstraint(f"num_nonnulls({SUBJECT_COLUMNS_SQL}) = 1", name="one_subject"),
        UniqueConstraint("subject_id", "reporter_id"),
    )

    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    reason: Mapped[FlagReason]
    note: Mapped[str]

    report_id: Mapped[UUID | None] = mapped_column(ForeignKey("session_reports.id", ondelete="CASCADE"))
    session_id: Mapped[UUID | None] = mapped_column(ForeignKey("play_sessions.id", ondelete="CASCADE"))
    club_id: Mapped[UUID | None] = mapped_column(ForeignKey("clubs.id", ondelete="CASCADE"))
    player_id: Mapped[UUID | None] = mapped_column(ForeignKey("players.id", ondelete="CASCADE"))
    subject_id: Mapped[UUID] = mapped_column(Computed(f"COALESCE({SUBJECT_COLUMNS_SQL})", persisted=True))

    reporter: Mapped[User] = relationship()
    report: Mapped[SessionReport | None] = relationship(lazy="joined")
    session: Mapped[PlaySession | None] = relationship(lazy="joined")
    club: Mapped[Club | None] = relationship(lazy="joined")
    player: Mapped[Player | None] = relationship(lazy="joined")

    @property
    def subject(self) -> FlagSubject:
        subject = self.report or self.session or self.club or self.player
        assert subject, "ck_flags_one_subject requires one non-null subject column"
        return subject

    @property
    def reporter_name(self) -> str:
        return self.reporter.player.name
