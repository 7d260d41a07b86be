from enum import StrEnum, auto
from uuid import UUID

from featherline.core.schemas import ResponseSchema
from featherline.rules.disciplines import Discipline


class NextStep(StrEnum):
    ADD_CATEGORIES = auto()
    OPEN_REGISTRATION = auto()
    ADD_ENTRIES = auto()
    REVIEW_ENTRIES = auto()
    CLOSE_REGISTRATION = auto()
    MAKE_DRAWS = auto()
    PUBLISH_DRAWS = auto()
    SCHEDULE_MATCHES = auto()
    START_EVENT = auto()
    ENTER_RESULTS = auto()
    FINISH_EVENT = auto()
    EXPORT_RESULTS = auto()


class AttentionKind(StrEnum):
    PENDING_REVIEW = auto()
    PENDING_PARTNER = auto()
    GENDER_MISMATCH = auto()
    UNPAID = auto()
    UNSCHEDULED_MATCHES = auto()
    NOT_IN_DRAW = auto()
    TOO_FEW_ENTRIES = auto()


class AttentionItem(ResponseSchema):
    kind: AttentionKind
    count: int
    category_id: UUID | None = None


class CategoryOverview(ResponseSchema):
    id: UUID
    name: str
    discipline: Discipline
    max_entries: int
    has_draw: bool
    has_published_draw: bool

    entry_count: int
    approved_count: int
    pending_review_count: int
    pending_partner_count: int
    paid_count: int
    # Approved entries without a slot in a draft or published draw.
    undrawn_count: int

    match_count: int
    completed_match_count: int
    unscheduled_match_count: int


class EventOverview(ResponseSchema):
    next_step: NextStep
    attention: list[AttentionItem]
    categories: list[CategoryOverview]
