from datetime import datetime

import pytest

from featherline.modules.play_sessions.attendance import add_guest, leave_session
from featherline.modules.play_sessions.service import cancel_session
from tests.support.clubs import create_club
from tests.support.factories import UserFactory
from tests.support.notifications import list_notification_kinds
from tests.support.play_sessions import create_attendee, create_session

STRAIGHT_WIN = [(21, 10), (21, 12)]


@pytest.fixture
def put_match(client, host, path, build_match_body):
    def send_update(match, *scores, **fields):
        body = build_match_body(*scores, version=match["version"], **fields)
        return client.put(f"{path}/matches/{match['id']}", user=host, json=body)

    return send_update


@pytest.mark.parametrize(
    ("scores", "expected_field"),
    [([(21, 20)], "games.0"), ([(21, 10), (23, 20)], "games.1"), ([*STRAIGHT_WIN, (21, 5)], "games.2")],
)
def test_invalid_score_names_offending_game_and_stores_nothing(client, path, post_match, scores, expected_field):
    response = post_match(*scores)

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])
    assert client.get(f"{path}/matches").json["items"] == []


@pytest.mark.parametrize(
    ("scores", "expected_result"),
    [([], ("live", None)), ([(22, 20)], ("live", None)), (STRAIGHT_WIN, ("finished", "A"))],
)
def test_games_decide_status_and_winner(post_match, scores, expected_result):
    match = post_match(*scores).json

    assert (match["status"], match["winner"]) == expected_result


def test_match_uses_session_scoring(play_session, post_match):
    play_session.best_of = 1

    assert post_match((19, 21)).json["winner"] == "B"


def test_request_overrides_session_scoring(post_match):
    assert post_match((15, 13), scoring={"gameTarget": 15, "pointCap": 21, "bestOf": 1}).json["winner"] == "A"


def test_guests_can_play_3v3(play_session, post_match):
    player_ids = [add_guest(play_session.id, f"Guest {index}").attendees[-1].player_id for index in range(6)]

    assert post_match(discipline="3v3", sideA=player_ids[:3], sideB=player_ids[3:]).status_code == 201


@pytest.mark.parametrize(
    ("discipline", "expected_fields"),
    [("WD", {"sideA": "Choose 2 players"}), ("team", {"discipline": "Choose singles, doubles or 3v3"})],
)
def test_discipline_must_fit_sides(post_match, discipline, expected_fields):
    assert post_match(discipline=discipline).json["fields"] == expected_fields


def test_player_cannot_be_on_both_sides(host, post_match):
    assert post_match(sideB=[host.player_id]).json["fields"] == {"sideB": "A player can only be in the match once"}


def test_waitlisted_user_cannot_be_in_match(play_session, post_match):
    play_session.capacity = 2

    assert list(post_match(sideB=[create_attendee(play_session).player_id]).json["fields"]) == ["sideB"]


def test_cancelled_session_accepts_no_match(play_session, post_match):
    cancel_session(play_session.id)

    assert post_match().json["code"] == "session_cancelled"


def test_match_added_after_session_carries_its_end(play_session, post_match, time_machine):
    time_machine.move_to(play_session.end_at)

    assert datetime.fromisoformat(post_match((22, 20)).json["sessionEndAt"]) == play_session.end_at


@pytest.mark.parametrize(("scores", "expected_kinds"), [([], ["session_match_started"]), (STRAIGHT_WIN, [])])
def test_only_starting_a_match_notifies_players(opponent, post_match, scores, expected_kinds):
    post_match(*scores)

    assert list_notification_kinds(opponent) == expected_kinds


def test_start_on_occupied_court_returns_409(post_match):
    post_match(court="Court 1")

    assert post_match(court="Court 1").json["message"] == "Court 1 already has a match in play"


def test_finish_as_one_game_changes_format(client, host, path, post_match):
    match = post_match((22, 20)).json

    body = client.post(f"{path}/matches/{match['id']}/finish-as-one-game", user=host, json=match).json

    assert (body["status"], body["winner"], body["scoring"]["bestOf"]) == ("finished", "A", 1)


@pytest.mark.parametrize("scores", [[], [(21, 10), (10, 21)]])
def test_finish_as_one_game_requires_one_game(client, host, path, post_match, scores):
    match = post_match(*scores).json

    response = client.post(f"{path}/matches/{match['id']}/finish-as-one-game", user=host, json=match)

    assert response.json["code"] == "not_one_game"


def test_edit_swaps_sides_and_keeps_court(host, opponent, post_match, put_match):
    match = post_match(court="Court 2").json

    body = put_match(match, *STRAIGHT_WIN, sideA=[opponent.player_id], sideB=[host.player_id]).json

    assert (body["sideA"][0]["name"], body["winner"], body["court"]) == ("Ada Lund", "A", "Court 2")


def test_edit_with_stale_version_returns_409(post_match, put_match):
    match = post_match().json
    put_match(match, (21, 10))

    assert put_match(match, (21, 11)).json["code"] == "stale_version"


def test_edit_keeps_player_who_has_left(play_session, opponent, post_match, put_match):
    match = post_match().json
    leave_session(play_session.id, opponent)

    assert put_match(match, *STRAIGHT_WIN).json["status"] == "finished"


def test_edit_rejects_player_outside_session(post_match, put_match):
    assert list(put_match(post_match().json, sideA=[UserFactory().player_id]).json["fields"]) == ["sideA"]


def test_replacing_winner_moves_club_win(client, host, play_session, post_match, put_match):
    substitute = create_attendee(play_session)
    create_club(host, name="Previous")
    create_club(substitute, name="Substitute")
    match = post_match(*STRAIGHT_WIN).json
    client.get("/clubs")

    put_match(match, *STRAIGHT_WIN, sideA=[substitute.player_id])

    win_counts = {club["name"]: club["winCount"] for club in client.get("/clubs").json["items"]}
    assert win_counts == {"Substitute": 1, "Previous": 0}


def test_delete_removes_match_and_its_club_win(client, host, path, post_match):
    club_path = f"/clubs/{create_club(host).id}"
    match = post_match(*STRAIGHT_WIN).json
    assert client.get(club_path).json["winCount"] == 1

    client.delete(f"{path}/matches/{match['id']}", user=host)

    assert (client.get(f"{path}/matches").json["items"], client.get(club_path).json["winCount"]) == ([], 0)


@pytest.mark.parametrize(
    ("method", "suffix"), [("POST", ""), ("PUT", "/{}"), ("DELETE", "/{}"), ("POST", "/{}/finish-as-one-game")]
)
def test_attendee_cannot_write_matches(client, path, opponent, post_match, build_match_body, method, suffix):
    url = f"{path}/matches{suffix.format(post_match().json['id'])}"

    assert client.open(url, method=method, user=opponent, json=build_match_body(version=2)).status_code == 403


def test_host_of_another_session_cannot_delete_match(client, opponent, post_match):
    url = f"/sessions/{create_session(opponent).id}/matches/{post_match().json['id']}"

    assert client.delete(url, user=opponent).status_code == 404


def test_list_shows_latest_match_first(client, path, post_match):
    match_ids = [post_match().json["id"] for _ in range(2)]

    assert [match["id"] for match in client.get(f"{path}/matches").json["items"]] == match_ids[::-1]


def test_summary_counts_finished_matches_across_pages(client, play_session, path, opponent, post_match):
    create_attendee(play_session, display_name="Abe Cole")
    post_match(*STRAIGHT_WIN)
    post_match((21, 10))
    leave_session(play_session.id, opponent)

    first_page = client.get(f"{path}/summary?limit=1").json
    rows = first_page["items"] + client.get(f"{path}/summary?cursor={first_page['nextCursor']}").json["items"]

    expected_rows = [("Mina Park", 1, 1), ("Ada Lund", 1, 0), ("Abe Cole", 0, 0)]
    assert [(row["player"]["name"], row["played"], row["won"]) for row in rows] == expected_rows


@pytest.mark.parametrize(("resource", "expected_query_count"), [("matches", 3), ("summary", 2)])
def test_list_uses_fixed_query_count(client, path, post_match, record_queries, resource, expected_query_count):
    for _ in range(3):
        post_match(*STRAIGHT_WIN)

    with record_queries() as statements:
        client.get(f"{path}/{resource}")

    assert len(statements) == expected_query_count
