"""Which matches must end before another can start."""

from collections import defaultdict
from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import select

from featherline.core.database import db
from featherline.modules.draws.models import Draw, DrawSlot, DrawType
from featherline.modules.matches.models import Match
from featherline.rules.advancement import THIRD_PLACE_POSITION, MatchKey


def load_feeder_match_ids(*category_ids: UUID) -> dict[UUID, list[UUID]]:
    """Return the direct feeders of every match of the categories, drafts included, in three queries.

    A side that a group decides is fed by all of that group's matches. A rubber has its tie's feeders, which are ties.
    """
    match_rows = db.session.execute(
        select(Match.id, Match.draw_id, Match.tie_id, Match.round_number, Match.position)
        .where(Match.category_id.in_(category_ids))
        .order_by(Match.round_number, Match.position)
    ).all()
    match_ids_by_draw_id: dict[UUID | None, dict[MatchKey, UUID]] = defaultdict(dict)
    for row in match_rows:
        match_ids_by_draw_id[row.draw_id][row.round_number, row.position] = row.id

    is_bracket = Draw.category_id.in_(category_ids) & (Draw.draw_type != DrawType.GROUP)
    qualifier_slots = select(DrawSlot).join(Draw.slots).where(is_bracket, DrawSlot.source_draw_id.is_not(None))
    slot_feeders_by_draw_id: dict[UUID, dict[int, list[UUID]]] = defaultdict(dict)
    for slot in db.session.scalars(qualifier_slots):
        slot_feeders_by_draw_id[slot.draw_id][slot.position] = list(match_ids_by_draw_id[slot.source_draw_id].values())

    feeders: dict[UUID, list[UUID]] = {}
    for draw in db.session.scalars(select(Draw).where(is_bracket)):
        feeders |= compute_bracket_feeders(draw, match_ids_by_draw_id[draw.id], slot_feeders_by_draw_id[draw.id])
    return {row.id: feeders.get(row.tie_id or row.id, []) for row in match_rows}


def compute_bracket_feeders(
    draw: Draw, match_ids: Mapping[MatchKey, UUID], slot_feeders: Mapping[int, list[UUID]]
) -> dict[UUID, list[UUID]]:
    def list_match_feeders(round_number: int, position: int) -> list[UUID]:
        previous_round = round_number - 1
        return list_side_feeders(previous_round, 2 * position - 1) + list_side_feeders(previous_round, 2 * position)

    def list_side_feeders(round_number: int, position: int) -> list[UUID]:
        """Round 0 stands for the slots. A bye has no match, so its own feeders apply."""
        if round_number == 0:
            return slot_feeders.get(position, [])
        match_id = match_ids.get((round_number, position))
        return [match_id] if match_id else list_match_feeders(round_number, position)

    feeders = {match_id: list_match_feeders(*key) for key, match_id in match_ids.items()}
    final_round = max((round_number for round_number, _ in match_ids), default=0)
    if draw.has_third_place_match and (third_place_id := match_ids.get((final_round, THIRD_PLACE_POSITION))):
        feeders[third_place_id] = list_match_feeders(final_round, 1)
    return feeders
