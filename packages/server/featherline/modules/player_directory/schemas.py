from uuid import UUID

from featherline.core.pagination import Page, PageQuery
from featherline.core.schemas import ShortText
from featherline.modules.players.models import Source
from featherline.modules.players.schemas import PlayerSummary


class PlayerListQuery(PageQuery):
    query: ShortText | None = None
    external_id: ShortText | None = None


class PlayerResponse(PlayerSummary):
    user_id: UUID | None
    source: Source
    bio_text: str | None
    anonymised: bool
    club_id: UUID | None = None


class PlayerPage(Page[PlayerResponse]):
    pass
