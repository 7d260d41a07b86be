"""Describes each match to the scheduler: its length, its feeders and who may play in it."""

from collections import defaultdict
from collections.abc import Hashable, Mapping, Sequence
from uuid import UUID

from sqlalchemy import select

from featherline.core.database import db
from featherline.modules.draws.feeders import load_feeder_match_ids
from featherline.modules.draws.models import DrawType
from featherline.modules.entries.models import Entry, EntryMember
from featherline.modules.scheduling.entry_probabilities import (
    DrawMatch,
    compute_entry_probabilities,
    load_draw_matches,
)
from featherline.modules.scheduling.schemas import BoardMatch
from featherline.rules.scheduling.problem import MatchSpec


def build_match_specs(event_id: UUID, matches: Sequence[BoardMatch]) -> list[MatchSpec]:
    """`matches` must be in playing order."""
    draw_matches = load_draw_matches(event_id)
    feeder_ids = load_feeder_match_ids(*{match.category_id for match in matches})
    entry_probabilities = compute_entry_probabilities(draw_matches, feeder_ids)
    rosters = load_rosters(event_id)

    specs = []
    indexes_by_draw_match: dict[UUID, list[int]] = defaultdict(list)
    for index, match in enumerate(matches):
        draw_match = draw_matches.get(match.tie_id or match.id)
        if draw_match is None or match.id not in feeder_ids:
            # Its draw was deleted after `matches` was read.
            specs.append(MatchSpec(match.duration_minutes, {}))
            continue

        own_indexes = indexes_by_draw_match[draw_match.id]
        probabilities = compute_player_probabilities(match, draw_match, entry_probabilities[draw_match.id], rosters)
        feeder_indexes = (other for feeder_id in feeder_ids[match.id] for other in indexes_by_draw_match[feeder_id])
        specs.append(
            MatchSpec(
                duration_minutes=match.duration_minutes,
                probability_by_player=probabilities,
                feeder_indexes=tuple(feeder_indexes),
                previous_rubber_index=own_indexes[-1] if own_indexes else None,
                bracket_key=None if draw_match.draw_type is DrawType.GROUP else draw_match.draw_id,
                tie_key=match.tie_id,
            )
        )
        own_indexes.append(index)
    return specs


def load_rosters(event_id: UUID) -> dict[UUID, list[UUID]]:
    """Return the player ids of each entry id."""
    statement = select(EntryMember.entry_id, EntryMember.player_id).join(Entry).where(Entry.event_id == event_id)
    rosters = defaultdict(list)
    for entry_id, player_id in db.session.execute(statement):
        rosters[entry_id].append(player_id)
    return rosters


def compute_player_probabilities(
    match: BoardMatch,
    draw_match: DrawMatch,
    probability_by_entry: Mapping[UUID, float],
    rosters: Mapping[UUID, Sequence[UUID]],
) -> dict[Hashable, float]:
    """Until a rubber has a line-up, every member of the team is equally likely to play it."""
    named_players = {draw_match.entry_a_id: match.side_a, draw_match.entry_b_id: match.side_b}
    side_size = match.discipline.min_player_count
    probabilities: dict[Hashable, float] = {
        player_id: probability * min(side_size / len(rosters[entry_id]), 1)
        for entry_id, probability in probability_by_entry.items()
        if not named_players.get(entry_id)
        for player_id in rosters[entry_id]
    }
    return probabilities | {player.id: 1.0 for player in match.side_a + match.side_b}
