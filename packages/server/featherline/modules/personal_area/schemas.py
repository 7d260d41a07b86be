from enum import StrEnum, auto
from uuid import UUID

from featherline.core.pagination import Page, PageQuery
from featherline.core.schemas import ResponseSchema
from featherline.modules.entries.schemas import EntryResponse, InviteResponse


class MatchPeriod(StrEnum):
    UPCOMING = auto()
    PAST = auto()


class TodoKind(StrEnum):
    """In display order."""

    INVITE_RECEIVED = auto()
    PICK_PLAYER = auto()
    MISSING_FIELDS = auto()
    INVITE_SENT = auto()
    AWAITING_REVIEW = auto()


class OwnEntriesQuery(PageQuery):
    event_id: UUID | None = None


class OwnMatchesQuery(PageQuery):
    event_id: UUID | None = None
    period: MatchPeriod = MatchPeriod.UPCOMING


class OwnEntryPage(Page[EntryResponse]):
    total_count: int


class ReceivedInviteResponse(InviteResponse):
    entry: EntryResponse


class ReceivedInvitePage(Page[ReceivedInviteResponse]):
    pass


class TodoResponse(ResponseSchema):
    id: str
    kind: TodoKind
    # False when the user only waits for someone else.
    needs_action: bool
    entry_id: UUID
    entry: EntryResponse
    # The invite that was received or sent; for `pick_player`, the one that was declined or expired, if any.
    invite: InviteResponse | None


class TodoPage(Page[TodoResponse]):
    # The number of to-dos with `needs_action`, over all pages.
    action_count: int
