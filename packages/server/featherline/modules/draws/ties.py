"""Keeps a team tie and its rubbers consistent. The caller holds the event's lock."""

from collections.abc import Sequence

from sqlalchemy import select

from featherline.core.database import db
from featherline.modules.draws.models import Draw, DrawType
from featherline.modules.draws.state import get_match_result
from featherline.modules.matches.models import Match
from featherline.modules.matches.service import apply_score
from featherline.rules.disciplines import Discipline
from featherline.rules.scoring import MatchStatus
from featherline.rules.team_ties import MatchResult, compute_tie_result, count_rubbers_won


def list_tie_rubbers(tie: Match) -> Sequence[Match]:
    return db.session.scalars(select(Match).where(Match.tie_id == tie.id).order_by(Match.position)).all()


def is_cancelled_rubber(match: Match) -> bool:
    """A rubber that its tie no longer needs is an unpublished walkover without a winner.

    It leaves every match list and schedule, and keeps its line-up in case a correction reopens the tie.
    """
    return match.tie_id is not None and match.status is MatchStatus.WALKOVER and not match.is_published


def store_result(match: Match, result: MatchResult) -> None:
    """Store `result`. For a tie, also cancel or restore its unplayed rubbers."""
    rubbers = list_tie_rubbers(match) if match.discipline is Discipline.TEAM else []
    for rubber in rubbers:
        update_rubber_status(rubber, result)

    # A team that retires also concedes the rubbers in play.
    is_retired_tie = rubbers and result.status is MatchStatus.RETIRED
    games = (count_rubbers_won(map(get_match_result, rubbers)),) if is_retired_tie else result.games
    apply_score(match, result.status, games, result.winner)


def update_rubber_status(rubber: Match, tie: MatchResult) -> None:
    if tie.status is MatchStatus.RETIRED and rubber.status is MatchStatus.LIVE:
        apply_score(rubber, MatchStatus.RETIRED, rubber.game_scores, tie.winner)
    elif tie.status.is_complete and rubber.status is MatchStatus.SCHEDULED:
        rubber.is_published = False
        apply_score(rubber, MatchStatus.WALKOVER, [], None)
    elif not tie.status.is_complete and is_cancelled_rubber(rubber):
        rubber.is_published = True
        apply_score(rubber, MatchStatus.SCHEDULED, [], None)


def recompute_tie(tie: Match, draw: Draw) -> None:
    rubbers = [
        MatchResult() if is_cancelled_rubber(rubber) else get_match_result(rubber) for rubber in list_tie_rubbers(tie)
    ]
    result = compute_tie_result(rubbers, tie.scoring, stops_when_decided=draw.draw_type is not DrawType.GROUP)
    if result != get_match_result(tie) or result.status.is_complete:
        store_result(tie, result)
