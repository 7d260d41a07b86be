from datetime import UTC, date, datetime

import pytest
from sqlalchemy import func, select

from featherline.core.database import db
from featherline.modules.bwf_import.records import MatchRecord
from featherline.modules.bwf_import.results import read_result
from featherline.modules.events.models import Event
from featherline.modules.matches.models import Match
from featherline.modules.matches.queries import IS_MATCH_COUNTED
from featherline.rules.scoring import GameScore, MatchStatus, Side
from tests.support.bwf import build_knockout, build_match, build_score, get_only_row, import_documents, list_rows


def read_match_result(**fields):
    return read_result(MatchRecord.model_validate(build_match(**fields)))


def test_retirement_keeps_winner_who_trails():
    result = read_match_result(scoreStatus=2, winner=2, score=build_score((21, 15), (7, 4)))

    assert (result.status, result.winner, result.warning) == (MatchStatus.RETIRED, Side.B, None)


def test_impossible_score_is_kept_with_warning():
    result = read_match_result(winner=1, score=build_score((3, 2)))

    assert (result.games, result.warning) == ((GameScore(3, 2),), "has an impossible result (3–2), which was kept")


def test_status_name_is_used_without_status_code():
    assert read_match_result(scoreStatus=None, scoreStatusValue="No Match").status is MatchStatus.WALKOVER


@pytest.mark.parametrize(
    ("year", "games", "expected_target"),
    [(2026, [(21, 19)] * 2, 21), (2027, [(21, 19)] * 2, 15), (2026, [(15, 9)] * 2, 15), (2027, [(21, 9)] * 2, 21)],
)
def test_scoring_format_follows_score_then_date(year, games, expected_target):
    result = read_match_result(winner=1, score=build_score(*games), matchTimeUtc=f"{year}-03-01 10:00:00")

    assert result.scoring.game_target == expected_target


@pytest.mark.parametrize(("score_status", "expected_count"), [(0, 1), (1, 0), (2, 1), (4, 0), (21, 0)])
def test_only_played_matches_count_in_statistics(app, score_status, expected_count):
    import_documents([build_match(scoreStatus=score_status)])

    assert db.session.scalar(select(func.count(Match.id)).where(IS_MATCH_COUNTED)) == expected_count


def test_result_without_score_is_reported(app):
    report = import_documents([build_match(id=7, score=[])])

    assert [warning.message for warning in report.warnings] == ["Match 7 (MS Final) has no score"]


def test_finish_time_is_utc_time_plus_duration(app):
    import_documents([build_match(matchTime="2026-03-03 02:00:00", matchTimeUtc="2026-03-03 10:00:00", duration=45)])

    assert get_only_row(Match).finished_at == datetime(2026, 3, 3, 10, 45, tzinfo=UTC)


def test_match_without_utc_time_has_only_date(app):
    import_documents([build_match(matchTime="2026-03-04 23:30:00", matchTimeUtc=None)])

    match = get_only_row(Match)
    assert (match.scheduled_at, match.started_at, match.scheduled_date) == (None, None, date(2026, 3, 4))


def test_walkover_without_time_takes_date_of_its_round(app):
    draw = build_knockout()
    draw["matches"][0].update(scoreStatus=1, score=[], matchTime=None, matchTimeUtc=None)

    import_documents(draw)

    assert list_rows(Match, Match.external_id)[0].activity_at.date() == date(2026, 3, 3)


def test_decided_tie_lists_only_played_rubbers(client):
    tie = build_match("team", winner=1, score=build_score((3, 0)))
    for index, rubber in enumerate(tie["matches"]):
        is_played = index < 3
        rubber.update(winner=int(is_played), matchStatus="F" if is_played else "N")
    import_documents([tie, tie["matches"][0]])

    (item,) = client.get(f"/events/{get_only_row(Event).id}/team-ties").json["items"]

    assert (item["teamA"], item["scoreA"], item["scoreB"], item["teamB"]) == ("Korea", 3, 0, "Denmark")
    assert [rubber["discipline"] for rubber in item["rubbers"]] == ["MS", "WS", "MD"]
