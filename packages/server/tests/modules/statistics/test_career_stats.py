import pytest

from featherline.modules.events.models import EventStatus
from featherline.rules.disciplines import Discipline
from featherline.rules.scoring import MatchStatus, Side
from tests.support.factories import MatchFactory, PlayerFactory


@pytest.fixture
def player(app):
    return PlayerFactory()


def create_result(player, *, is_win=True, **attributes):
    winner = Side.B if is_win else Side.A
    return MatchFactory(sides=([PlayerFactory()], [player]), finished=True, winner=winner, **attributes)


def get_career_stats(client, player):
    return client.get(f"/players/{player.id}/career-stats").json


def test_records_are_grouped_by_discipline(client, player):
    create_result(player, discipline=Discipline.XD)
    for is_win in (True, False, False):
        create_result(player, is_win=is_win, discipline=Discipline.WS)

    stats = get_career_stats(client, player)

    assert stats["items"] == [
        {"discipline": "WS", "played": 3, "won": 1, "lost": 2, "winPct": 33.3},
        {"discipline": "XD", "played": 1, "won": 1, "lost": 0, "winPct": 100.0},
    ]
    assert stats["totals"] == {"played": 4, "won": 2, "lost": 2, "winPct": 50.0}


def test_win_percentage_is_null_without_matches(client, player):
    assert get_career_stats(client, player)["totals"] == {"played": 0, "won": 0, "lost": 0, "winPct": None}


@pytest.mark.parametrize(
    ("attributes", "expected_count"),
    [
        ({"status": MatchStatus.RETIRED}, 1),
        ({"status": MatchStatus.WALKOVER}, 0),
        ({"is_published": False}, 0),
        ({"category__event__is_public": False}, 0),
        ({"category__event__status": EventStatus.DRAFT}, 0),
    ],
)
def test_only_listed_played_matches_count(client, player, attributes, expected_count):
    create_result(player, **attributes)

    stats = get_career_stats(client, player)

    assert (stats["totals"]["played"], len(stats["recentResults"])) == (expected_count, expected_count)


def test_recent_results_are_last_ten_newest_first(client, player):
    for is_win in [True] * 10 + [False]:
        create_result(player, is_win=is_win)

    results = get_career_stats(client, player)["recentResults"]

    assert [result["isWin"] for result in results] == [False] + [True] * 9
