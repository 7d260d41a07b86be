from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from featherline.core.pagination import Page, PageQuery
from featherline.core.schemas import Name, RequestSchema, ResponseSchema, ShortText
from featherline.modules.clubs.models import ClubApplicationStatus
from featherline.modules.media.schemas import MediaUrl
from featherline.modules.players.schemas import PlayerSummary


class ClubMembership(StrEnum):
    NONE = auto()
    PENDING = auto()
    MEMBER = auto()
    ADMIN = auto()


class ClubListQuery(PageQuery):
    query: ShortText | None = None


class CreateClubRequest(RequestSchema):
    name: Name
    city: Name
    logo_url: MediaUrl | None = None


class UpdateClubRequest(RequestSchema):
    name: Name | None = None
    city: Name | None = None
    logo_url: MediaUrl | None = None


class CreateClubApplicationRequest(RequestSchema):
    message: Annotated[str, Field(max_length=1000)] | None = None


class ClubSummary(ResponseSchema):
    id: UUID
    name: str
    city: str
    logo_url: str | None
    admin_ids: list[UUID]
    member_count: int
    rank: int
    win_count: int
    win_count_year: int
    my_membership: ClubMembership


class ClubResponse(ClubSummary):
    club_count: int
    pending_application_count: int | None = Field(description="Null unless the user is an admin of the club.")


class ClubPage(Page[ClubSummary]):
    pass


class ClubMemberResponse(ResponseSchema):
    user_id: UUID
    player: PlayerSummary
    is_admin: bool
    joined_at: datetime


class ClubMemberPage(Page[ClubMemberResponse]):
    pass


class ClubRankingRow(ResponseSchema):
    rank: int
    player: PlayerSummary
    played: int
    won: int


class ClubRankingPage(Page[ClubRankingRow]):
    pass


class ClubApplicationResponse(ResponseSchema):
    id: UUID
    club_id: UUID
    user_id: UUID
    player: PlayerSummary
    message: str | None
    status: ClubApplicationStatus
    created_at: datetime
    decided_at: datetime | None


class ClubApplicationPage(Page[ClubApplicationResponse]):
    pass
