"""The result of a team tie, from its rubbers."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from featherline.rules.score_totals import ScoreTotals, compute_game_totals
from featherline.rules.scoring import GameScore, MatchStatus, ScoringFormat, Side, get_game_winner


@dataclass(frozen=True)
class MatchResult:
    status: MatchStatus = MatchStatus.SCHEDULED
    games: tuple[GameScore, ...] = ()
    winner: Side | None = None


def count_rubbers_won(rubbers: Iterable[MatchResult]) -> GameScore:
    winners = [rubber.winner for rubber in rubbers]
    return GameScore(winners.count(Side.A), winners.count(Side.B))


def compute_tie_totals(rubbers: Sequence[MatchResult], scoring: ScoringFormat) -> ScoreTotals:
    """Return side A's totals. The unfinished game of a retired or live rubber is left out."""
    finished_games = [game for rubber in rubbers for game in rubber.games if get_game_winner(game, scoring)]
    rubber_score = count_rubbers_won(rubbers)
    return compute_game_totals(finished_games)._replace(rubbers_won=rubber_score.a, rubbers_lost=rubber_score.b)


def compute_tie_result(
    rubbers: Sequence[MatchResult], scoring: ScoringFormat, *, stops_when_decided: bool
) -> MatchResult:
    """A tie that ends level on rubbers is decided by games, then points, then its first rubber with a winner."""
    if all(rubber.status is MatchStatus.SCHEDULED for rubber in rubbers):
        return MatchResult()

    totals = compute_tie_totals(rubbers, scoring)
    games = (count_rubbers_won(rubbers),)
    remaining_count = sum(not rubber.status.is_complete for rubber in rubbers)
    is_decided = abs(totals.rubbers_won - totals.rubbers_lost) > remaining_count
    if remaining_count and not (stops_when_decided and is_decided):
        return MatchResult(MatchStatus.LIVE, games)

    leaders = [Side.A if difference > 0 else Side.B for difference in totals.differences if difference]
    leaders += [rubber.winner for rubber in rubbers if rubber.winner]
    return MatchResult(MatchStatus.FINISHED, games, leaders[0]) if leaders else MatchResult(MatchStatus.WALKOVER)
