from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import ForeignKey, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from featherline.core.clock import get_current_time
from featherline.core.models import Base, Entity

JOB_PROGRESS_TIMEOUT = timedelta(seconds=60)


class SavedScheduleSettings(Base):
    """Read through `settings.get_schedule_settings`, which supplies the defaults."""

    __tablename__ = "schedule_settings"

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), primary_key=True)
    court_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    rest_minutes: Mapped[int]
    # Maps an ISO date to its local start and end times, or to null for a day without play.
    hours_by_date: Mapped[dict[str, list[str] | None]] = mapped_column(JSONB)


class DraftAssignment(Base):
    """An unpublished time and court. A match without a row is drafted as it is published."""

    __tablename__ = "draft_assignments"

    match_id: Mapped[UUID] = mapped_column(ForeignKey("matches.id", ondelete="CASCADE"), primary_key=True)
    scheduled_at: Mapped[datetime | None]
    court: Mapped[str | None]


class MatchPin(Base):
    """Marks a match that auto-schedule must not move."""

    __tablename__ = "match_pins"

    match_id: Mapped[UUID] = mapped_column(ForeignKey("matches.id", ondelete="CASCADE"), primary_key=True)


class ScheduleJobStatus(StrEnum):
    QUEUED = auto()
    RUNNING = auto()
    READY = auto()
    APPLIED = auto()
    FAILED = auto()


PENDING_JOB_STATUSES = (ScheduleJobStatus.QUEUED, ScheduleJobStatus.RUNNING)


class ScheduleJob(Entity):
    """An event's latest auto-schedule run. Starting another deletes it."""

    __tablename__ = "schedule_jobs"

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id", ondelete="CASCADE"), unique=True)
    status: Mapped[ScheduleJobStatus] = mapped_column(default=ScheduleJobStatus.QUEUED)
    random_seed: Mapped[int]
    earliest_start_at: Mapped[datetime]
    progress_percent: Mapped[int] = mapped_column(default=0)
    result: Mapped[dict[str, JsonValue] | None] = mapped_column(JSONB)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time, onupdate=get_current_time)

    @property
    def has_timed_out(self) -> bool:
        """Whether no worker has started the job, or its worker has stopped reporting progress."""
        return self.status in PENDING_JOB_STATUSES and get_current_time() - self.updated_at > JOB_PROGRESS_TIMEOUT
