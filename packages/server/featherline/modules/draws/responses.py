"""Builds the responses of a category's draws, platform or BWF, in a fixed number of queries."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload

from featherline.core.database import db
from featherline.modules.draws.models import Draw, DrawSlot, DrawType
from featherline.modules.draws.schemas import DrawEntryResponse, DrawResponse, DrawSlotResponse, StandingResponse
from featherline.modules.draws.state import load_groups
from featherline.modules.entries.models import Entry, EntryStatus
from featherline.modules.matches.models import Match
from featherline.modules.matches.queries import load_matches
from featherline.modules.matches.schemas import MatchResponse
from featherline.modules.players.schemas import PlayerSummary
from featherline.rules.advancement import THIRD_PLACE_POSITION
from featherline.rules.knockout import compute_round_count
from featherline.rules.round_names import format_qualifier_label
from featherline.rules.standings import Group, compute_standings

SLOT_LOAD_OPTION = selectinload(Draw.slots).options(
    joinedload(DrawSlot.source_draw), joinedload(DrawSlot.entry).selectinload(Entry.members)
)


def load_draw_responses(draw_ids: Sequence[UUID]) -> list[DrawResponse]:
    statement = select(Draw).where(Draw.id.in_(draw_ids)).order_by(Draw.position, Draw.id).options(SLOT_LOAD_OPTION)
    draws = db.session.scalars(statement.execution_options(populate_existing=True)).all()
    groups = load_groups([draw for draw in draws if draw.draw_type is DrawType.GROUP])

    match_ids = select(Match.id).where(Match.draw_id.in_(draw_ids)).order_by(Match.round_number, Match.position)
    matches_by_draw_id = defaultdict(list)
    for match in load_matches(db.session.scalars(match_ids).all()):
        matches_by_draw_id[match.draw_id].append(match)

    return [build_draw_response(draw, matches_by_draw_id[draw.id], groups.get(draw.id)) for draw in draws]


def build_draw_response(draw: Draw, matches: list[MatchResponse], group: Group | None) -> DrawResponse:
    # A qualifying draw stops before a final, so only its matches tell how many rounds it has.
    round_count = max((match.round_number for match in matches), default=0)
    if draw.draw_type is DrawType.KNOCKOUT:
        round_count = max(round_count, compute_round_count(len(draw.slots)))
    match_ids = {(match.round_number, match.position): match.id for match in matches}

    return DrawResponse(
        id=draw.id,
        category_id=draw.category_id,
        name=draw.name,
        draw_type=draw.draw_type,
        published_at=draw.published_at,
        round_count=round_count,
        qualifier_count=draw.qualifier_count,
        third_place_match_id=match_ids.get((round_count, THIRD_PLACE_POSITION)) if draw.has_third_place_match else None,
        slots=[build_slot_response(slot) for slot in draw.slots],
        matches=matches,
        standings=build_standing_responses(draw, group) if group else [],
    )


def build_draw_entry(entry: Entry | None, seed: int | None) -> DrawEntryResponse:
    if entry is None:
        return DrawEntryResponse()
    return DrawEntryResponse(
        entry_id=entry.id,
        seed=seed,
        team_name=entry.team_name,
        players=[PlayerSummary.model_validate(member.player) for member in entry.members],
        is_withdrawn=entry.status is EntryStatus.WITHDRAWN,
    )


def build_slot_response(slot: DrawSlot) -> DrawSlotResponse:
    source_draw, source_rank = slot.source_draw, slot.source_rank
    return DrawSlotResponse(
        **dict(build_draw_entry(slot.entry, slot.seed)),
        position=slot.position,
        is_bye=slot.is_bye,
        placeholder=format_qualifier_label(source_draw.name, source_rank) if source_draw and source_rank else None,
    )


def build_standing_responses(draw: Draw, group: Group) -> list[StandingResponse]:
    entries_by_id = {slot.entry_id: build_draw_entry(slot.entry, slot.seed) for slot in draw.slots}
    return [
        StandingResponse(
            **dict(entries_by_id[standing.entry_id]),
            **standing.totals._asdict(),
            rank=rank,
            played=standing.played,
            won=standing.won,
            lost=standing.played - standing.won,
            decided_by=standing.decided_by,
            is_excluded=standing.is_excluded,
            is_qualified=rank <= draw.qualifier_count and group.is_complete,
        )
        for rank, standing in enumerate(compute_standings(group), start=1)
    ]
