from dataclasses import asdict
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, select
from sqlalchemy.orm import aliased

from featherline.core.database import db
from featherline.core.errors import NotFoundError
from featherline.modules.matches.models import Match, MatchPlayer
from featherline.modules.matches.queries import IS_MATCH_COUNTED, IS_MATCH_LISTED, paginate_matches
from featherline.modules.player_directory.history import select_player_match_ids
from featherline.modules.players.models import Player
from featherline.modules.statistics.schemas import HeadToHeadQuery, HeadToHeadResponse
from featherline.rules.scoring import Side
from featherline.rules.statistics import CountedResult, compute_head_to_head_tally

Participant = aliased(MatchPlayer)
Opponent = aliased(MatchPlayer)


def load_head_to_head(query: HeadToHeadQuery) -> HeadToHeadResponse:
    require_players_exist([*query.side_a, *query.side_b])
    player_id = query.side_a[0]
    has_line_ups = build_line_up_filter(query.side_a, query.side_b)

    tally = compute_head_to_head_tally(load_counted_results(player_id, has_line_ups))
    page = paginate_matches(select_player_match_ids(player_id, IS_MATCH_LISTED).where(has_line_ups), query)
    return HeadToHeadResponse(**asdict(tally), matches=page.items, next_cursor=page.next_cursor)


def require_players_exist(player_ids: list[UUID]) -> None:
    if db.session.scalar(select(func.count()).where(Player.id.in_(player_ids))) != len(player_ids):
        raise NotFoundError("One of these players can’t be found")


def build_line_up_filter(side_a: list[UUID], side_b: list[UUID]) -> ColumnElement[bool]:
    """Match the `MatchPlayer` rows whose own side is exactly `side_a` and whose opponents are exactly `side_b`."""
    is_on_expected_side = and_(
        Participant.player_id.in_([*side_a, *side_b]),
        (Participant.side == MatchPlayer.side) == Participant.player_id.in_(side_a),
    )
    has_line_ups = (
        select(and_(func.bool_and(is_on_expected_side), func.count() == len(side_a) + len(side_b)))
        .where(Participant.match_id == Opponent.match_id)
        .correlate(MatchPlayer, Opponent)
        .scalar_subquery()
    )
    # The two players' index ranges are intersected first, so only shared matches have their line-ups read.
    return exists().where(Opponent.player_id == side_b[0], Opponent.match_id == MatchPlayer.match_id, has_line_ups)


def load_counted_results(player_id: UUID, condition: ColumnElement[bool]) -> list[CountedResult]:
    """Return the results with the side of `player_id` as side A."""
    statement = select_player_match_ids(player_id, IS_MATCH_COUNTED).where(condition)
    results = []
    for _, match, side in db.session.execute(statement.add_columns(Match, MatchPlayer.side)):
        result = CountedResult(match.status, match.winner, match.game_scores, match.scoring)
        results.append(result if side is Side.A else result.swap_sides())
    return results
