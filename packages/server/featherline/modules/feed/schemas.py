from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from featherline.core.pagination import Page
from featherline.core.realtime import SocketPayload
from featherline.core.schemas import ResponseSchema
from featherline.modules.matches.schemas import MatchPage, MatchResponse
from featherline.rules.scoring import MatchStatus


class FeedReason(StrEnum):
    FOLLOWED_PLAYER = auto()
    FOLLOWED_EVENT = auto()


class FeedSection(StrEnum):
    """In display order."""

    LIVE = auto()
    RECENT = auto()
    UPCOMING = auto()
    EARLIER = auto()


class FeedItemResponse(ResponseSchema):
    """A feed has one item per match, so `id` is the match's id."""

    id: UUID
    match_id: UUID
    reason: FeedReason
    section: FeedSection
    created_at: datetime
    match: MatchResponse


class FeedPage(Page[FeedItemResponse]):
    pass


class LiveMatchPage(MatchPage):
    total_count: int


class FeedItemUpdate(SocketPayload):
    event_name = "feed:item"

    match_id: UUID
    status: MatchStatus
