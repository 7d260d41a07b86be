from featherline.rules.disciplines import Discipline
from featherline.rules.scoring import MatchStatus, Side
from featherline.rules.team_ties import MatchResult
from tests.support.draws import create_draft_draw, create_published_draw
from tests.support.factories import CategoryFactory


def list_ready_ids(desk):
    return [match["id"] for match in desk["readyMatches"]]


def list_unavailable_players(desk):
    return [
        (player["name"], player["reason"], player["court"], player["availableAt"])
        for waiting_match in desk["waitingMatches"]
        for player in waiting_match["unavailablePlayers"]
    ]


def test_queue_holds_matches_with_known_sides_in_schedule_order(match_day):
    match_day.schedule_matches()
    match_day.match.scheduled_at = None

    assert list_ready_ids(match_day.get_desk()) == [str(match_day.other_match.id), str(match_day.match.id)]


def test_queue_excludes_draft_draws(match_day):
    create_draft_draw(category=CategoryFactory(event=match_day.event))

    assert match_day.get_desk()["readyCount"] == 2


def test_queue_filters_by_category(match_day):
    match = match_day.create_player_match()

    assert list_ready_ids(match_day.get_desk(categoryId=match.category_id)) == [str(match.id)]


def test_limit_truncates_queue_but_not_its_count(match_day):
    desk = match_day.get_desk(limit=1)

    assert (list_ready_ids(desk), desk["readyCount"]) == ([str(match_day.match.id)], 2)


def test_courts_show_their_state(match_day):
    match_day.start_match(match_day.match, court="Court 1")
    match_day.call_match(match_day.other_match, court="Court 3")

    assert [court["state"] for court in match_day.get_desk()["courts"]] == ["live", "free", "called", "free"]


def test_live_match_without_court_is_listed_separately(match_day):
    match_day.drawn.start_match(match_day.match)

    assert [match["id"] for match in match_day.get_desk()["otherActiveMatches"]] == [str(match_day.match.id)]


def test_match_waits_for_player_on_court(match_day):
    match_day.create_player_match()
    match_day.start_match(match_day.match, court="Court 2")

    assert list_unavailable_players(match_day.get_desk()) == [("Mina Park", "on_court", "Court 2", None)]


def test_match_waits_for_called_player(match_day):
    match_day.create_player_match()
    match_day.call_match(match_day.match, court="Court 2")

    assert list_unavailable_players(match_day.get_desk()) == [("Mina Park", "called", "Court 2", None)]


def test_match_waits_for_resting_player(match_day):
    match_day.create_player_match()
    match_day.move_to_minute(30)
    match_day.drawn.finish_match(match_day.match)

    match_day.move_to_minute(40)

    assert list_unavailable_players(match_day.get_desk()) == [("Mina Park", "resting", None, "2027-01-09T10:50:00Z")]


def test_match_is_ready_when_rest_ends(match_day):
    match = match_day.create_player_match()
    match_day.drawn.finish_match(match_day.match)

    match_day.move_to_minute(20)

    assert str(match.id) in list_ready_ids(match_day.get_desk())


def test_walkover_needs_no_rest(match_day):
    match = match_day.create_player_match()

    match_day.drawn.save_result(match_day.match, MatchResult(MatchStatus.WALKOVER, winner=Side.A))

    assert str(match.id) in list_ready_ids(match_day.get_desk())


def test_rubbers_wait_for_lineups(match_day):
    category = CategoryFactory(event=match_day.event, discipline=Discipline.TEAM, rubbers=["MS", "WS", "XD"])
    create_published_draw(2, category=category)

    assert [match["isLineupMissing"] for match in match_day.get_desk()["waitingMatches"]] == [True] * 3


def test_query_count_is_independent_of_queue_length(match_day, record_queries):
    def count_queries():
        match_day.get_desk()
        with record_queries() as statements:
            match_day.get_desk()
        return len(statements)

    initial_count = count_queries()
    match_day.create_player_draw(entry_count=16)

    assert count_queries() == initial_count
