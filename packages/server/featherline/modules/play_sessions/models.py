from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from featherline.core.clock import get_current_time
from featherline.core.models import Base, Entity
from featherline.modules.players.models import Player
from featherline.modules.scoring.models import ScoringColumns

MAX_DURATION = timedelta(days=7)


class SessionStatus(StrEnum):
    OPEN = auto()
    FULL = auto()
    CANCELLED = auto()
    DONE = auto()


class PlaySession(ScoringColumns, Entity):
    __tablename__ = "play_sessions"
    __table_args__ = (
        CheckConstraint("capacity BETWEEN 2 AND 200", name="capacity_range"),
        CheckConstraint("start_at < end_at", name="time_order"),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="complete_coordinates"),
        Index(None, "start_at", "lat"),
    )

    host_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    title: Mapped[str]
    venue: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    # An IANA name.
    time_zone: Mapped[str | None]
    capacity: Mapped[int]
    court_count: Mapped[int | None]
    level_note: Mapped[str] = mapped_column(default="")
    fee_note: Mapped[str] = mapped_column(default="")
    cancelled_at: Mapped[datetime | None]

    attendances: Mapped[list["Attendance"]] = relationship(
        order_by="(Attendance.joined_at, Attendance.player_id)", cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def attendees(self) -> list["Attendance"]:
        return [attendance for attendance in self.attendances if not attendance.is_waitlisted]

    @property
    def waitlist(self) -> list["Attendance"]:
        return [attendance for attendance in self.attendances if attendance.is_waitlisted]

    @property
    def user_ids(self) -> set[UUID]:
        """The users who attend or are on the waitlist."""
        return {attendance.user_id for attendance in self.attendances if attendance.user_id}

    @property
    def remaining_capacity(self) -> int:
        return self.capacity - len(self.attendees)

    @property
    def has_started(self) -> bool:
        return self.start_at <= get_current_time()

    @property
    def has_ended(self) -> bool:
        return self.end_at <= get_current_time()

    def get_status(self, attendee_count: int) -> SessionStatus:
        if self.cancelled_at:
            return SessionStatus.CANCELLED
        if self.has_ended:
            return SessionStatus.DONE
        return SessionStatus.FULL if attendee_count >= self.capacity else SessionStatus.OPEN

    def find_attendance(self, player_id: UUID) -> "Attendance | None":
        return next((attendance for attendance in self.attendances if attendance.player_id == player_id), None)


class Attendance(Base):
    """A user or guest who attends a session, or a user on its waitlist."""

    __tablename__ = "attendances"

    session_id: Mapped[UUID] = mapped_column(ForeignKey("play_sessions.id", ondelete="CASCADE"), primary_key=True)
    player_id: Mapped[UUID] = mapped_column(ForeignKey("players.id"), primary_key=True, index=True)
    joined_at: Mapped[datetime] = mapped_column(default=get_current_time)
    is_waitlisted: Mapped[bool] = mapped_column(default=False)
    is_sitting_out: Mapped[bool] = mapped_column(default=False)
    # When the player joined, or last returned from sitting out.
    available_since: Mapped[datetime] = mapped_column(default=get_current_time)

    player: Mapped[Player] = relationship(lazy="joined", innerjoin=True)

    @property
    def user_id(self) -> UUID | None:
        return self.player.user_id

    @property
    def is_guest(self) -> bool:
        return self.player.user_id is None and not self.player.anonymised
