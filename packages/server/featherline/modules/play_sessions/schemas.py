from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from featherline.core.pagination import Page, PageQuery
from featherline.core.realtime import SocketPayload
from featherline.core.schemas import Name, RequestSchema, ResponseSchema, ShortText, Timestamp, TimeZoneName, Venue
from featherline.modules.play_sessions.models import SessionStatus
from featherline.modules.players.schemas import PlayerSummary
from featherline.modules.scoring.schemas import ScoringInput, ScoringResponse

MAX_COURT_COUNT = 64


def round_coordinate(degrees: float) -> float:
    """Six decimal places are about 10 cm. Smaller values would underflow in PostgreSQL's distance arithmetic."""
    return round(degrees, 6)


Capacity = Annotated[int, Field(ge=2, le=200)]
CourtCount = Annotated[int, Field(ge=1, le=MAX_COURT_COUNT)]
Latitude = Annotated[float, Field(ge=-90, le=90), AfterValidator(round_coordinate)]
Longitude = Annotated[float, Field(ge=-180, le=180), AfterValidator(round_coordinate)]


class SessionAttendanceState(StrEnum):
    NONE = auto()
    WAITLISTED = auto()
    ATTENDING = auto()
    HOSTING = auto()


class OptionalCoordinates(RequestSchema):
    lat: Latitude | None = None
    lng: Longitude | None = None


class SessionListQuery(PageQuery, OptionalCoordinates):
    pass


class OptionalSessionFields(OptionalCoordinates):
    """The fields that a null clears."""

    time_zone: TimeZoneName | None = None
    court_count: CourtCount | None = None


class CreateSessionRequest(OptionalSessionFields):
    title: Name
    venue: Venue
    start_at: Timestamp
    end_at: Timestamp
    capacity: Capacity
    level_note: ShortText = ""
    fee_note: ShortText = ""
    scoring: ScoringInput | None = None


class UpdateSessionRequest(OptionalSessionFields):
    title: Name | None = None
    venue: Venue | None = None
    start_at: Timestamp | None = None
    end_at: Timestamp | None = None
    capacity: Capacity | None = None
    level_note: ShortText | None = None
    fee_note: ShortText | None = None
    scoring: ScoringInput | None = None


class RepeatSessionRequest(RequestSchema):
    time_zone: TimeZoneName | None = Field(default=None, description="Used when the session has no time zone.")


class AddGuestRequest(RequestSchema):
    name: Name


class UpdateAttendeeRequest(RequestSchema):
    is_sitting_out: bool


class AttendeeResponse(ResponseSchema):
    session_id: UUID
    player_id: UUID
    user_id: UUID | None
    player: PlayerSummary
    joined_at: datetime
    is_guest: bool
    is_sitting_out: bool


class StoredSessionFields(ResponseSchema):
    id: UUID
    host_id: UUID
    title: str
    venue: str
    lat: float | None
    lng: float | None
    start_at: datetime
    end_at: datetime
    time_zone: str | None
    capacity: int
    court_count: int | None
    level_note: str
    fee_note: str
    scoring: ScoringResponse


class SessionListItem(StoredSessionFields):
    status: SessionStatus
    attendee_count: int
    waitlist_count: int
    my_attendance: SessionAttendanceState
    distance_metres: int | None = Field(default=None, description="Set in lists, given a location and a map pin.")


class SessionResponse(SessionListItem):
    attendees: list[AttendeeResponse]
    waitlist: list[AttendeeResponse]


class SessionPage(Page[SessionListItem]):
    pass


class SessionUpdate(SocketPayload):
    event_name = "session:update"

    session_id: UUID
    status: SessionStatus
    attendee_count: int
