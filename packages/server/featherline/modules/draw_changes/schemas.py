from typing import Annotated
from uuid import UUID

from pydantic import Field

from featherline.core.schemas import RequestSchema, ResponseSchema
from featherline.modules.entrants.schemas import EntrantInput
from featherline.modules.events.limits import MAX_CATEGORY_ENTRY_COUNT
from featherline.modules.matches.schemas import MatchResponse
from featherline.modules.players.schemas import PlayerSummary


class SlotReference(RequestSchema):
    draw_id: UUID
    position: Annotated[int, Field(ge=1, le=MAX_CATEGORY_ENTRY_COUNT)]


class SwapSlotsRequest(RequestSchema):
    first: SlotReference
    second: SlotReference


class PromoteReserveRequest(RequestSchema):
    slot: SlotReference


class ReplacePlayerRequest(RequestSchema):
    player_id: UUID
    replacement: EntrantInput


class DrawMatchChange(ResponseSchema):
    """`before` is null for a new match, and `after` for one that becomes a bye."""

    before: MatchResponse | None
    after: MatchResponse | None


class DrawChangePreview(ResponseSchema):
    match_changes: list[DrawMatchChange]
    notified_players: list[PlayerSummary]
    # The replacement has an account, so nothing changes until they accept the invite.
    requires_acceptance: bool
