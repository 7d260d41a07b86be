from uuid import UUID

from featherline.core.pagination import Page
from featherline.core.schemas import ResponseSchema
from featherline.modules.players.schemas import PlayerSummary


class FollowedIdsResponse(ResponseSchema):
    player_ids: list[UUID]
    event_ids: list[UUID]


class FollowedPlayerPage(Page[PlayerSummary]):
    pass
