from datetime import date, datetime, time
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator, model_validator

from featherline.core.schemas import (
    CalendarDate,
    RequestSchema,
    ResponseSchema,
    StorableInteger,
    Timestamp,
    collapse_whitespace,
)
from featherline.modules.events.limits import MAX_DAY_COUNT
from featherline.modules.players.schemas import PlayerSummary
from featherline.modules.scheduling.models import ScheduleJobStatus
from featherline.rules.disciplines import Discipline
from featherline.rules.scheduling.conflicts import ConflictKind
from featherline.rules.scoring import MatchStatus

MAX_COURT_COUNT = 64
MAX_SCHEDULED_MATCH_COUNT = 5_000

CourtName = Annotated[str, Field(min_length=1, max_length=40), AfterValidator(collapse_whitespace)]
LocalTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
StartTimestamp = Annotated[Timestamp, AfterValidator(lambda value: value.replace(second=0, microsecond=0))]


class PlayingDayRequest(RequestSchema):
    date: CalendarDate
    start_time: LocalTime
    end_time: LocalTime

    @field_validator("end_time")
    @classmethod
    def validate_time_order(cls, end_time: str, info: ValidationInfo) -> str:
        if time.fromisoformat(end_time) != time.min and end_time <= info.data.get("start_time", ""):
            raise ValueError("Play must end after it starts")
        return end_time


class ScheduleSettingsRequest(RequestSchema):
    court_names: list[CourtName] = Field(min_length=1, max_length=MAX_COURT_COUNT)
    rest_minutes: int = Field(ge=0, le=240)
    days: list[PlayingDayRequest] = Field(min_length=1, max_length=MAX_DAY_COUNT)

    @field_validator("court_names")
    @classmethod
    def validate_distinct_names(cls, names: list[str]) -> list[str]:
        if len({name.casefold() for name in names}) < len(names):
            raise ValueError("Give each court a different name")
        return names

    @field_validator("days")
    @classmethod
    def validate_distinct_dates(cls, days: list[PlayingDayRequest]) -> list[PlayingDayRequest]:
        if len({day.date for day in days}) < len(days):
            raise ValueError("List each day once")
        return days


class PlayingDayResponse(ResponseSchema):
    date: date
    start_time: str
    end_time: str
    start_at: datetime
    end_at: datetime


class ScheduleSettingsResponse(ResponseSchema):
    court_names: list[str]
    rest_minutes: int
    time_zone: str
    days: list[PlayingDayResponse]


class CapacityQuery(RequestSchema):
    # Count the active entries, or assume that every category without a draw fills.
    basis: Literal["entries", "max_entries"] = "entries"


class CategoryCapacity(ResponseSchema):
    category_id: UUID
    name: str
    entry_count: int
    match_count: int
    match_minutes: int


class CapacityResponse(ResponseSchema):
    match_count: int
    required_minutes: int
    available_minutes: int
    # Negative when the matches do not fit.
    spare_minutes: int
    # The fewest courts on which the matches fit; null if no number of courts is enough.
    required_court_count: int | None
    categories: list[CategoryCapacity]


class MatchScheduleRequest(RequestSchema):
    scheduled_at: StartTimestamp | None
    court: CourtName | None


class DraftChange(MatchScheduleRequest):
    match_id: UUID
    # Null keeps the current pin.
    is_pinned: bool | None = None

    @model_validator(mode="after")
    def validate_pin(self) -> Self:
        if self.is_pinned and not (self.scheduled_at and self.court):
            raise ValueError("Give the match a time and a court before pinning it")
        return self


class DraftChangesRequest(RequestSchema):
    changes: list[DraftChange] = Field(min_length=1, max_length=MAX_SCHEDULED_MATCH_COUNT)


class BoardMatch(ResponseSchema):
    id: UUID
    category_id: UUID
    category_name: str
    tie_id: UUID | None
    discipline: Discipline
    round: str
    round_number: int
    position: int
    side_a: list[PlayerSummary]
    side_b: list[PlayerSummary]
    label_a: str | None
    label_b: str | None
    status: MatchStatus
    called_at: datetime | None
    started_at: datetime | None
    finished_at: datetime | None
    duration_minutes: int

    # The draft's values, which equal the published ones unless the match has an unpublished change.
    scheduled_at: datetime | None
    court: str | None
    is_changed: bool
    is_pinned: bool

    @property
    def has_started(self) -> bool:
        """A call to court counts as the start, since it occupies the court and the players."""
        return self.status is not MatchStatus.SCHEDULED or self.called_at is not None


class SuggestedSlot(ResponseSchema):
    scheduled_at: datetime
    court: str


class BoardConflict(ResponseSchema):
    kind: ConflictKind
    match_id: UUID
    other_match_id: UUID | None
    player: PlayerSummary | None
    message: str
    suggestion: SuggestedSlot | None


class BoardDaySummary(ResponseSchema):
    date: date
    match_count: int
    finishes_at: datetime | None
    court_use_percent: int | None


class BoardSummary(ResponseSchema):
    match_count: int
    scheduled_count: int
    unpublished_change_count: int
    conflict_count: int
    rest_warning_count: int
    days: list[BoardDaySummary]


class ScheduleBoardResponse(ResponseSchema):
    settings: ScheduleSettingsResponse
    slot_minutes: int
    summary: BoardSummary
    matches: list[BoardMatch]
    conflicts: list[BoardConflict]


class ScheduleJobRequest(RequestSchema):
    # Defaults to the current time, so that no match is scheduled in the past.
    earliest_start_at: Timestamp | None = None
    seed: StorableInteger = 0


class ProposedAssignment(ResponseSchema):
    match_id: UUID
    scheduled_at: datetime | None
    court: str | None


class ScheduleJobResult(ResponseSchema):
    moved_count: int
    unscheduled_count: int
    overflow_minutes: int
    expected_conflict_count: float
    infeasible_pin_match_ids: list[UUID]
    assignments: list[ProposedAssignment]


class ScheduleJobResponse(ResponseSchema):
    id: UUID
    status: ScheduleJobStatus
    progress_percent: int
    result: ScheduleJobResult | None
