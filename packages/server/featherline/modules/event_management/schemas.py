from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from featherline.core.pagination import Page
from featherline.core.schemas import CalendarDate, LongText, Name, RequestSchema, Timestamp, TimeZoneName, Venue
from featherline.modules.entries.forms import BlankAsNone
from featherline.modules.event_listing.schemas import EventResponse, EventSummary
from featherline.modules.events.limits import MAX_CATEGORY_COUNT, MAX_CATEGORY_ENTRY_COUNT
from featherline.modules.events.models import CategoryFormat, EventStatus, StaffRole
from featherline.modules.scoring.schemas import ScoringInput
from featherline.rules.disciplines import Discipline

MaxEntries = Annotated[int, Field(ge=1, le=MAX_CATEGORY_ENTRY_COUNT)]
MatchMinutes = Annotated[int, Field(ge=5, le=240)]
Rubbers = Annotated[list[Literal["MS", "WS", "MD", "WD", "XD", "3v3"]], Field(max_length=15)]


class CreateEventRequest(RequestSchema):
    name: Name
    venue: Venue
    city: Annotated[Name | None, BlankAsNone] = None
    start_date: CalendarDate
    end_date: CalendarDate
    time_zone: TimeZoneName
    eligibility_text: LongText = ""
    is_public: bool = True
    registration_closes_at: Timestamp | None = None


class UpdateEventRequest(RequestSchema):
    name: Name | None = None
    venue: Venue | None = None
    city: Annotated[Name | None, BlankAsNone] = None
    start_date: CalendarDate | None = None
    end_date: CalendarDate | None = None
    time_zone: TimeZoneName | None = None
    eligibility_text: LongText | None = None
    is_public: bool | None = None
    registration_closes_at: Timestamp | None = None
    status: EventStatus | None = None


class DuplicateEventRequest(RequestSchema):
    name: Name
    start_date: CalendarDate


class CreateCategoryRequest(RequestSchema):
    name: Name
    discipline: Discipline
    max_entries: MaxEntries
    format: CategoryFormat
    scoring: ScoringInput | None = None
    rubbers: Rubbers | None = None
    match_minutes: MatchMinutes = 30


class UpdateCategoryRequest(RequestSchema):
    name: Name | None = None
    discipline: Discipline | None = None
    max_entries: MaxEntries | None = None
    format: CategoryFormat | None = None
    scoring: ScoringInput | None = None
    rubbers: Rubbers | None = None
    match_minutes: MatchMinutes | None = None


class ReorderCategoriesRequest(RequestSchema):
    category_ids: Annotated[list[UUID], Field(max_length=MAX_CATEGORY_COUNT)]


class ManagedEventSummary(EventSummary):
    role: StaffRole


class ManagedEventResponse(EventResponse):
    role: StaffRole


class ManagedEventPage(Page[ManagedEventSummary]):
    pass
