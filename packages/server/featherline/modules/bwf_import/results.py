"""Translates BWF's result fields into a status, games, a winner and a scoring format."""

from dataclasses import dataclass
from datetime import UTC, datetime
from enum import IntEnum
from functools import lru_cache

from featherline.modules.bwf_import.records import MatchRecord
from featherline.rules.scoring import GameScore, InvalidResultError, MatchStatus, ScoringFormat, Side, validate_result

SCORING_TO_21 = ScoringFormat()
SCORING_TO_15 = ScoringFormat(game_target=15, point_cap=21)
SCORING_TO_15_ADOPTED_AT = datetime(2027, 1, 4, tzinfo=UTC)

SIDES_BY_WINNER_CODE = {1: Side.A, 2: Side.B}
IN_PROGRESS_MATCH_STATUS = "P"
FINISHED_MATCH_STATUS = "F"


class ScoreStatus(IntEnum):
    NORMAL = 0
    WALKOVER = 1
    RETIRED = 2
    DISQUALIFIED = 3
    NO_MATCH = 4
    PROMOTED = 21


@dataclass(frozen=True)
class ImportedResult:
    status: MatchStatus
    games: tuple[GameScore, ...]
    winner: Side | None
    scoring: ScoringFormat
    # Completes the sentence "Match 123 …".
    warning: str | None = None


def get_score_status(record: MatchRecord) -> int:
    """Some files have only the name of the status."""
    name = (record.score_status_value or "").upper().replace(" ", "_")
    return record.score_status or ScoreStatus.__members__.get(name, ScoreStatus.NORMAL)


def get_match_status(record: MatchRecord) -> MatchStatus:
    score_status = get_score_status(record)
    if score_status in (ScoreStatus.RETIRED, ScoreStatus.DISQUALIFIED):
        return MatchStatus.RETIRED
    # "No match" and "promoted" are listed and count in no statistic, exactly like a walkover.
    if score_status != ScoreStatus.NORMAL:
        return MatchStatus.WALKOVER
    if record.winner or record.match_status == FINISHED_MATCH_STATUS:
        return MatchStatus.FINISHED
    return MatchStatus.LIVE if record.match_status == IN_PROGRESS_MATCH_STATUS else MatchStatus.SCHEDULED


def read_result(record: MatchRecord) -> ImportedResult:
    """BWF's `winner` is trusted. A score that contradicts it or the rules is kept, with a warning."""
    status = get_match_status(record)
    winner = SIDES_BY_WINNER_CODE.get(record.winner or 0)
    games = tuple(GameScore(game.home or 0, game.away or 0) for game in record.score if game.home or game.away)
    scorings = list_scoring_formats(record)

    if record.is_team_match:
        return ImportedResult(status, games, winner, scorings[0])
    if record.is_bye or status in (MatchStatus.SCHEDULED, MatchStatus.WALKOVER):
        reason = "has only one side" if record.is_bye else "is marked as not played"
        warning = f"{reason}, so its score ({format_games(games)}) was left out" if games else None
        return ImportedResult(status, (), winner, scorings[0], warning)

    for scoring in scorings:
        if is_valid_result(status, games, winner, scoring):
            return ImportedResult(status, games, winner, scoring)
    warning = f"has an impossible result ({format_games(games)}), which was kept" if games else "has no score"
    return ImportedResult(status, games, winner, scorings[0], warning)


def list_scoring_formats(record: MatchRecord) -> tuple[ScoringFormat, ScoringFormat]:
    """The files name no format. The one in force on the match's date comes first; some events trialled the other."""
    played_at = record.approximate_time
    if played_at and played_at >= SCORING_TO_15_ADOPTED_AT:
        return SCORING_TO_15, SCORING_TO_21
    return SCORING_TO_21, SCORING_TO_15


# A result is checked when its file is read and again when it is stored, and the same scores recur.
@lru_cache(maxsize=10_000)
def is_valid_result(
    status: MatchStatus, games: tuple[GameScore, ...], winner: Side | None, scoring: ScoringFormat
) -> bool:
    try:
        return validate_result(status, games, winner, scoring) is winner
    except InvalidResultError:
        return False


def format_games(games: tuple[GameScore, ...]) -> str:
    return ", ".join(f"{game.a}–{game.b}" for game in games)
