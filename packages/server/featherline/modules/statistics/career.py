from uuid import UUID

from sqlalchemy import func, select

from featherline.core.database import db
from featherline.modules.matches.models import Match, MatchPlayer
from featherline.modules.matches.queries import IS_MATCH_COUNTED
from featherline.modules.player_directory.history import select_player_match_ids
from featherline.modules.statistics.schemas import CareerStatsResponse, DisciplineRecord, RecentResult, WinLossRecord
from featherline.rules.statistics import compute_win_percentage

RECENT_RESULT_COUNT = 10

IS_WIN = Match.winner == MatchPlayer.side


def load_career_stats(player_id: UUID) -> CareerStatsResponse:
    records = load_discipline_records(player_id)
    totals = build_record(sum(record.won for record in records), sum(record.played for record in records))
    return CareerStatsResponse(items=records, totals=totals, recent_results=load_recent_results(player_id))


def load_discipline_records(player_id: UUID) -> list[DisciplineRecord]:
    """Return the disciplines in which the player has a counted match, most played first."""
    statement = (
        select(Match.discipline, func.count().filter(IS_WIN), func.count())
        .join_from(MatchPlayer, Match)
        .where(MatchPlayer.player_id == player_id, IS_MATCH_COUNTED)
        .group_by(Match.discipline)
        .order_by(func.count().desc(), Match.discipline)
    )
    return [
        DisciplineRecord(discipline=discipline, **dict(build_record(won_count, played_count)))
        for discipline, won_count, played_count in db.session.execute(statement)
    ]


def load_recent_results(player_id: UUID) -> list[RecentResult]:
    statement = select_player_match_ids(player_id, IS_MATCH_COUNTED).add_columns(IS_WIN).limit(RECENT_RESULT_COUNT)
    return [RecentResult(match_id=match_id, is_win=is_win) for match_id, is_win in db.session.execute(statement)]


def build_record(won_count: int, played_count: int) -> WinLossRecord:
    win_pct = compute_win_percentage(won_count, played_count)
    return WinLossRecord(played=played_count, won=won_count, lost=played_count - won_count, win_pct=win_pct)
