import pytest

from featherline.core.database import db
from featherline.modules.draw_changes.withdrawal import withdraw_entry
from featherline.modules.draws.ties import list_tie_rubbers
from featherline.modules.entries.models import Entry
from featherline.modules.events.models import CategoryFormat
from featherline.rules.disciplines import Discipline
from featherline.rules.scoring import MatchStatus, Side
from tests.support.draws import create_published_draw
from tests.support.results import B_WINS, delete_result, put_result


def get_roster(entry_id):
    return db.session.get(Entry, entry_id).player_ids


def put_lineup(client, drawn, rubber, **sides):
    body = {"version": rubber.version, **sides}
    return client.put(f"/organiser/matches/{rubber.id}/lineup", user=drawn.organiser, json=body)


@pytest.fixture
def create_tie(client):
    def create(entry_count=4, *, has_lineups=True, **fields):
        drawn = create_published_draw(entry_count, discipline=Discipline.TEAM, rubbers=["MS", "WS", "XD"], **fields)
        tie = drawn.get_match(1, 1, draw_index=0)
        rubbers = list_tie_rubbers(tie)
        for rubber in rubbers if has_lineups else []:
            player_count = rubber.discipline.min_player_count
            side_a, side_b = (get_roster(entry_id)[:player_count] for entry_id in (tie.entry_a_id, tie.entry_b_id))
            put_lineup(client, drawn, rubber, sideA=side_a, sideB=side_b)
        return drawn, tie, rubbers

    return create


def test_knockout_tie_stops_once_decided_and_advances_the_team(client, create_tie):
    drawn, tie, (first, second, third) = create_tie()

    drawn.finish_match(first)
    drawn.finish_match(second)

    assert (tie.status, tie.games) == (MatchStatus.FINISHED, [{"a": 2, "b": 0}])
    assert drawn.get_match(2, 1).label_a == db.session.get(Entry, tie.entry_a_id).team_name
    assert put_result(client, drawn.organiser, third).json["code"] == "tie_decided"


def test_correction_reopens_the_last_rubber_with_its_lineup(client, create_tie):
    drawn, tie, (first, second, third) = create_tie()
    drawn.finish_match(first)
    drawn.finish_match(second)

    put_result(client, drawn.organiser, second, games=B_WINS)

    assert (tie.status, drawn.get_match(2, 1).entry_a_id) == (MatchStatus.LIVE, None)
    assert (third.status, third.is_published, len(third.participants)) == (MatchStatus.SCHEDULED, True, 4)


def test_clearing_the_only_result_returns_the_tie_to_scheduled(client, create_tie):
    drawn, tie, rubbers = create_tie()

    delete_result(client, drawn.organiser, drawn.finish_match(rubbers[0]))

    assert (tie.status, tie.games) == (MatchStatus.SCHEDULED, [])


def test_group_tie_plays_every_rubber_and_counts_them_in_the_table(client, create_tie):
    drawn, _, rubbers = create_tie(2, format=CategoryFormat.GROUPS_KNOCKOUT)

    for rubber, winner in zip(rubbers, [Side.A, Side.A, Side.B], strict=True):
        drawn.finish_match(rubber, winner)

    group, knockout = client.get(f"/categories/{drawn.category.id}/draws").json["items"]
    leader = group["standings"][0]
    assert [leader[name] for name in ("won", "rubbersWon", "rubbersLost", "gamesWon", "gamesLost")] == [1, 2, 1, 4, 2]
    assert knockout["matches"][0]["labelA"] == leader["teamName"]


def test_rubber_needs_lineups_before_a_score(client, create_tie):
    drawn, _, rubbers = create_tie(has_lineups=False)

    assert put_result(client, drawn.organiser, rubbers[0]).json["code"] == "lineup_missing"


def test_lineup_refuses_a_player_of_the_other_team(client, create_tie):
    drawn, tie, rubbers = create_tie(has_lineups=False)

    response = put_lineup(client, drawn, rubbers[0], sideA=get_roster(tie.entry_b_id)[:1])

    assert response.json["fields"] == {"sideA": f"Choose players from {tie.label_a}"}


def test_doubles_lineup_needs_two_different_players(client, create_tie):
    drawn, tie, rubbers = create_tie(has_lineups=False)

    response = put_lineup(client, drawn, rubbers[2], sideB=get_roster(tie.entry_b_id)[:1] * 2)

    assert response.json["fields"] == {"sideB": "Choose 2 different players"}


def test_tie_takes_no_games_of_its_own(client, create_tie):
    drawn, tie, _ = create_tie(has_lineups=False)

    assert put_result(client, drawn.organiser, tie).json["code"] == "result_from_rubbers"


def test_walkover_of_a_tie_cancels_its_rubbers_until_it_is_cleared(client, create_tie):
    drawn, tie, rubbers = create_tie(has_lineups=False)

    put_result(client, drawn.organiser, tie, status="walkover", games=[], winner="B")
    assert {rubber.status for rubber in rubbers} == {MatchStatus.WALKOVER}

    delete_result(client, drawn.organiser, tie)
    assert {rubber.status for rubber in rubbers} == {MatchStatus.SCHEDULED}


def test_team_that_withdraws_during_a_tie_retires_from_it(create_tie):
    drawn, tie, rubbers = create_tie()
    drawn.finish_match(rubbers[0])
    drawn.start_match(rubbers[1])

    withdraw_entry(tie.entry_a_id, drawn.organiser)

    assert (tie.status, tie.winner, tie.games) == (MatchStatus.RETIRED, Side.B, [{"a": 1, "b": 1}])
    assert [rubber.status for rubber in rubbers] == ["finished", "retired", "walkover"]
