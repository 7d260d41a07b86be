from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, Text, and_, event
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from featherline.core.clock import get_current_time
from featherline.core.models import Base, Entity
from featherline.core.search import build_search_index, normalize_search_text
from featherline.modules.accounts.models import User
from featherline.modules.players.models import Source
from featherline.modules.scoring.models import ScoringColumns
from featherline.rules.disciplines import Discipline


class EventStatus(StrEnum):
    DRAFT = auto()
    REGISTRATION_OPEN = auto()
    REGISTRATION_CLOSED = auto()
    IN_PROGRESS = auto()
    FINISHED = auto()


class CategoryFormat(StrEnum):
    KNOCKOUT = auto()
    GROUPS = auto()
    GROUPS_KNOCKOUT = auto()


class StaffRole(StrEnum):
    """In ascending order of permissions."""

    SCORER = auto()
    ORGANISER = auto()
    OWNER = auto()

    def includes_role(self, role: "StaffRole") -> bool:
        roles = list(StaffRole)
        return roles.index(self) >= roles.index(role)


# In play, open for entries, then upcoming, each soonest first; finished events last, newest first.
SORT_KEY_SQL = """CASE status
    WHEN 'in_progress' THEN 1000000 + (start_date - DATE '2000-01-01')
    WHEN 'registration_open' THEN 2000000 + (start_date - DATE '2000-01-01')
    WHEN 'finished' THEN 4000000 - (start_date - DATE '2000-01-01')
    ELSE 3000000 + (start_date - DATE '2000-01-01')
END"""


class Event(Entity):
    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("start_date <= end_date", name="date_order"),
        Index(None, "sort_key", "id"),
        Index(None, "status", postgresql_where="status <> 'finished'"),
        build_search_index("events"),
    )

    source: Mapped[Source] = mapped_column(default=Source.PLATFORM)
    # BWF's numeric id, and its GUID in upper case.
    external_id: Mapped[str | None] = mapped_column(unique=True)
    external_code: Mapped[str | None] = mapped_column(unique=True)

    name: Mapped[str]
    venue: Mapped[str]
    city: Mapped[str | None]
    # BWF's grade, such as "Super 1000".
    level: Mapped[str | None]
    start_date: Mapped[date]
    end_date: Mapped[date]
    # An IANA name. Null for BWF events, whose times are shown in the viewer's zone.
    time_zone: Mapped[str | None]
    status: Mapped[EventStatus] = mapped_column(default=EventStatus.DRAFT)
    is_public: Mapped[bool] = mapped_column(default=True)
    eligibility_text: Mapped[str] = mapped_column(default="")
    registration_closes_at: Mapped[datetime | None]

    # Incremented by every write; see `locking.py`.
    revision: Mapped[int] = mapped_column(default=1)
    # How many of the latest revisions changed nothing but the scores of live matches.
    score_revision_count: Mapped[int] = mapped_column(server_default="0")
    search_text: Mapped[str]
    sort_key: Mapped[int] = mapped_column(Computed(SORT_KEY_SQL, persisted=True))

    categories: Mapped[list["Category"]] = relationship(
        back_populates="event", order_by="Category.position", cascade="all, delete-orphan", passive_deletes=True
    )
    staff: Mapped[list["EventStaff"]] = relationship(cascade="all, delete-orphan", passive_deletes=True)

    @property
    def is_listed(self) -> bool:
        return self.is_public and self.status is not EventStatus.DRAFT

    @property
    def is_registration_open(self) -> bool:
        """Judged by the clock, whether or not the periodic task has closed registration yet."""
        is_past_deadline = self.registration_closes_at and self.registration_closes_at <= get_current_time()
        return self.status is EventStatus.REGISTRATION_OPEN and not is_past_deadline


IS_EVENT_LISTED = and_(Event.is_public, Event.status != EventStatus.DRAFT)


@event.listens_for(Event, "before_insert")
@event.listens_for(Event, "before_update")
def update_search_text(_mapper: object, _connection: object, target: Event) -> None:
    target.search_text = normalize_search_text(target.name, target.venue, target.city)


class EventStaff(Base):
    __tablename__ = "event_staff"
    __table_args__ = (Index("uq_event_staff_owner", "event_id", unique=True, postgresql_where="role = 'owner'"),)

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True)
    role: Mapped[StaffRole]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped[User] = relationship()


class Category(ScoringColumns, Entity):
    __tablename__ = "categories"
    __table_args__ = (CheckConstraint("max_entries BETWEEN 1 AND 512", name="max_entries_range"),)

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), index=True)
    position: Mapped[int]
    name: Mapped[str]
    discipline: Mapped[Discipline]
    max_entries: Mapped[int]
    format: Mapped[CategoryFormat]
    # For a team category, the `Discipline` value of each rubber in playing order.
    rubbers: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    match_minutes: Mapped[int] = mapped_column(default=30)

    event: Mapped[Event] = relationship(back_populates="categories")
