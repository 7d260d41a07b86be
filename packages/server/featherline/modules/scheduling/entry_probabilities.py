"""How likely each entry is to play in each match of a draw, if every side wins half of its matches."""

from collections import Counter, defaultdict
from collections.abc import Mapping, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from featherline.core.database import db
from featherline.modules.draws.models import Draw, DrawType
from featherline.modules.matches.models import Match
from featherline.rules.scoring import MatchStatus


class DrawMatch(NamedTuple):
    """A match or a team tie, but not a rubber."""

    id: UUID
    draw_id: UUID | None
    draw_type: DrawType | None
    status: MatchStatus
    entry_a_id: UUID | None
    entry_b_id: UUID | None


def load_draw_matches(event_id: UUID) -> dict[UUID, DrawMatch]:
    """Return the matches by id, each after its feeders."""
    rows = db.session.execute(
        select(Match.id, Match.draw_id, Draw.draw_type, Match.status, Match.entry_a_id, Match.entry_b_id)
        .outerjoin(Draw, Draw.id == Match.draw_id)
        .where(Match.event_id == event_id, Match.tie_id.is_(None))
        .order_by(Draw.draw_type == DrawType.KNOCKOUT, Match.round_number)
    )
    return {row.id: DrawMatch(*row) for row in rows}


def compute_entry_probabilities(
    matches: Mapping[UUID, DrawMatch], feeder_ids: Mapping[UUID, Sequence[UUID]]
) -> dict[UUID, dict[UUID, float]]:
    """Return the probability of each entry id, by match id."""
    shares = compute_advancing_shares(list(matches.values()))
    probabilities_by_match: dict[UUID, dict[UUID, float]] = {}
    for match in matches.values():
        probabilities: dict[UUID, float] = defaultdict(float)
        for feeder_id in filter(shares.__contains__, feeder_ids.get(match.id, ())):
            for entry_id, probability in probabilities_by_match[feeder_id].items():
                probabilities[entry_id] += probability * shares[feeder_id]
        known_entry_ids = filter(None, (match.entry_a_id, match.entry_b_id))
        probabilities_by_match[match.id] = probabilities | dict.fromkeys(known_entry_ids, 1.0)
    return probabilities_by_match


def compute_advancing_shares(matches: Sequence[DrawMatch]) -> dict[UUID, float]:
    """Return, for each undecided feeder, the share of its entries' probability that passes to the side it feeds.

    A group's matches feed a side together, and their shares add up to 1 / group size for each entry.
    """
    match_counts = Counter(match.draw_id for match in matches)
    undecided_draw_ids = {match.draw_id for match in matches if not match.status.is_complete}
    shares = {}
    for match in matches:
        if match.draw_type is DrawType.GROUP and match.draw_id in undecided_draw_ids:
            shares[match.id] = 0.5 / match_counts[match.draw_id]
        elif not match.status.is_complete:
            shares[match.id] = 0.5
    return shares
