from datetime import date, datetime
from uuid import UUID

from featherline.core.pagination import Page, PageQuery
from featherline.core.schemas import CalendarDate, ResponseSchema, ShortText
from featherline.modules.events.models import CategoryFormat, EventStatus
from featherline.modules.players.models import Source
from featherline.modules.scoring.schemas import ScoringResponse
from featherline.rules.disciplines import Discipline


class EventListQuery(PageQuery):
    source: Source | None = None
    status: EventStatus | None = None
    date_from: CalendarDate | None = None
    date_to: CalendarDate | None = None
    query: ShortText | None = None


class CategoryResponse(ResponseSchema):
    id: UUID
    event_id: UUID
    name: str
    discipline: Discipline
    max_entries: int
    format: CategoryFormat
    scoring: ScoringResponse
    rubbers: list[Discipline]
    match_minutes: int
    entry_count: int = 0
    has_published_draw: bool = False


class EventSummary(ResponseSchema):
    id: UUID
    source: Source
    external_id: str | None
    name: str
    venue: str
    city: str | None
    level: str | None
    start_date: date
    end_date: date
    time_zone: str | None
    status: EventStatus
    is_public: bool
    eligibility_text: str
    registration_closes_at: datetime | None
    revision: int
    category_count: int = 0
    live_match_count: int = 0


class EventResponse(EventSummary):
    categories: list[CategoryResponse]
    player_count: int


class EventPage(Page[EventSummary]):
    pass
