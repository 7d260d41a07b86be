from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from featherline.core.pagination import Page, PageQuery
from featherline.core.schemas import Name, RequestSchema, ResponseSchema, ShortText
from featherline.modules.entrants.schemas import Entrants, Seed
from featherline.modules.entries.forms import BlankAsNone, EntryForm, RequiredFormField
from featherline.modules.entries.models import EntryStatus
from featherline.modules.entries.schemas import EntryFormResponse, EntryMemberResponse, EntryResponse
from featherline.modules.events.limits import MAX_CATEGORY_ENTRY_COUNT
from featherline.modules.players.schemas import PlayerSummary

EntryIds = Annotated[list[UUID], Field(max_length=MAX_CATEGORY_ENTRY_COUNT)]


class ReviewEntryRequest(RequestSchema):
    reason: Annotated[Annotated[str, Field(max_length=500)] | None, BlankAsNone] = None


class BulkReviewRequest(ReviewEntryRequest):
    entry_ids: EntryIds


class BulkPaidRequest(RequestSchema):
    entry_ids: EntryIds
    is_paid: bool


class SetSeedsRequest(RequestSchema):
    entry_ids: EntryIds


class EditEntryRequest(RequestSchema):
    players: Entrants | None = None
    seed: Seed | None = None
    team_name: Name | None = None
    is_paid: bool | None = None


class EditEntrantRequest(EntryForm):
    pass


class MoveEntryRequest(RequestSchema):
    category_id: UUID


class EntrySort(StrEnum):
    OLDEST = auto()
    NEWEST = auto()
    NAME = auto()
    SEED = auto()


class EntryTableQuery(PageQuery):
    query: ShortText | None = None
    category_id: UUID | None = None
    status: EntryStatus | None = None
    is_paid: bool | None = None
    has_gender_mismatch: bool | None = None
    sort: EntrySort = EntrySort.OLDEST


class EventPlayerQuery(PageQuery):
    query: ShortText | None = None


class ManagedMemberResponse(EntryMemberResponse):
    has_account: bool
    email: str | None
    missing_fields: list[RequiredFormField]


class ManagedEntryResponse(EntryResponse):
    members: list[ManagedMemberResponse]  # type: ignore[assignment]
    seed: int | None
    is_paid: bool
    has_gender_mismatch: bool
    is_in_published_draw: bool


class EntryTotals(ResponseSchema):
    """`status_counts` ignores the status filter, so that each status tab can show its count."""

    entry_count: int
    paid_count: int
    status_counts: dict[EntryStatus, int]


class ManagedEntryPage(Page[ManagedEntryResponse]):
    totals: EntryTotals


class SkippedEntry(ResponseSchema):
    entry_id: UUID
    message: str


class BulkEntryResult(ResponseSchema):
    succeeded_count: int
    skipped: list[SkippedEntry]


class EventPlayerResponse(ResponseSchema):
    player: PlayerSummary
    has_account: bool
    form_data: EntryFormResponse


class EventPlayerPage(Page[EventPlayerResponse]):
    pass
